import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import { previewControls } from '../controls'

const SWITCHES = [
  ['isAirplaneMode', 'Airplane mode'],
  ['microphone', 'Microphone permission'],
  ['camera', 'Camera permission'],
  ['contacts', 'Contacts permission'],
  ['hasCamera', 'Camera present'],
  ['isDiskFull', 'Disk full'],
] as const

export function PhoneControls(): ReactNode {
  const phone = useStore(previewControls.phone)
  const recording = useStore(previewControls.recording)

  function setSwitch(name: (typeof SWITCHES)[number][0], isOn: boolean): void {
    previewControls.phone.setState({ [name]: isOn })
    // A real user changes these in the system's settings and then returns to the app.
    window.dispatchEvent(new Event('focus'))
  }

  return (
    <section>
      <h2>Phone</h2>
      {SWITCHES.map(([name, label]) => (
        <label key={name}>
          {label}
          <input
            type="checkbox"
            checked={phone[name]}
            onChange={(event) => setSwitch(name, event.target.checked)}
          />
        </label>
      ))}
      <div className="panel-buttons">
        <button disabled={!recording} onClick={() => recording?.advance(30)}>
          Skip 30 seconds
        </button>
        <button disabled={!recording} onClick={() => recording?.interrupt()}>
          Incoming call
        </button>
      </div>
    </section>
  )
}

/** Lists what the app has handed to the address book, the share sheet and other apps. */
export function PhoneOutput(): ReactNode {
  const { savedContacts, sharedTexts, openedUrls } = useStore(
    previewControls.phone
  )
  const contactLines = savedContacts.map((contact) =>
    Object.values(contact).flat().filter(Boolean).join('\n')
  )

  return (
    <>
      <OutputList title="Phone contacts" entries={contactLines} />
      <OutputList title="Last shared text" entries={sharedTexts.slice(-1)} />
      <OutputList title="Last opened link" entries={openedUrls.slice(-1)} />
    </>
  )
}

function OutputList({
  title,
  entries,
}: {
  title: string
  entries: string[]
}): ReactNode {
  if (entries.length === 0) return null
  return (
    <section>
      <h2>{title}</h2>
      {entries.map((entry, index) => (
        <pre key={index}>{entry}</pre>
      ))}
    </section>
  )
}
