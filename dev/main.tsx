import { createRoot } from 'react-dom/client'

import { App } from '@/App'

import { previewControls } from './controls'
import { createPreviewServices } from './device/createPreviewServices'
import { ControlPanel } from './panel/ControlPanel'

// Playwright drives the stand-ins through this object.
window.previewControls = previewControls

createRoot(document.getElementById('root')!).render(
  <App device={createPreviewServices()} />
)

// The body is the phone's screen, so the panel is mounted beside it.
const panelContainer = document.createElement('div')
document.documentElement.append(panelContainer)
createRoot(panelContainer).render(<ControlPanel />)
