import './panel.css'

import { useState, useSyncExternalStore, type ReactNode } from 'react'

import { PhoneControls, PhoneOutput } from './PhoneControls'
import { ServerControls } from './ServerControls'

const wideWindow = window.matchMedia('(min-width: 800px)')

function subscribeToWindowWidth(listener: () => void): () => void {
  wideWindow.addEventListener('change', listener)
  return () => wideWindow.removeEventListener('change', listener)
}

/** Sits beside the phone, or behind a button in the status bar when the window is narrow. */
export function ControlPanel(): ReactNode {
  const isWide = useSyncExternalStore(
    subscribeToWindowWidth,
    () => wideWindow.matches
  )
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      {!isWide && (
        <button className="panel-toggle" onClick={() => setIsOpen(!isOpen)}>
          Preview panel
        </button>
      )}
      {(isWide || isOpen) && (
        <aside className="panel" aria-label="Preview controls">
          <h1>Boothnote preview</h1>
          <p>
            Transcripts, translations and card details are samples in the
            recap’s language, not what you said, unless the dev server is given
            real model servers.
          </p>
          <p>
            Demo login: <code>demo@boothnote.example</code> /{' '}
            <code>boothnote-demo</code>
          </p>
          <PhoneControls />
          <ServerControls />
          <PhoneOutput />
        </aside>
      )}
    </>
  )
}
