import { useEffect, useState, type ReactNode } from 'react'

const MODE_LABELS = {
  normal: 'Normal',
  slow: 'Slow',
  refuse: 'Refuse',
  noSpeech: 'No speech',
  invalidJsonOnce: 'Invalid JSON once',
  unverifiedPrice: 'Unverified price',
}

const COMMON_MODES = ['normal', 'slow', 'refuse'] as const

const FAKES = [
  {
    name: 'transcriber',
    label: 'Transcriber',
    modes: [...COMMON_MODES, 'noSpeech'],
  },
  { name: 'translator', label: 'Translator', modes: COMMON_MODES },
  {
    name: 'extractor',
    label: 'Extractor',
    modes: [...COMMON_MODES, 'invalidJsonOnce', 'unverifiedPrice'],
  },
  { name: 'cardReader', label: 'Card reader', modes: COMMON_MODES },
] as const

const POLL_INTERVAL_MS = 2000

/** Mirrors a control route of the dev server, which can start later than the preview. */
function useDevControl<State>(
  url: string
): [State | null, (change: Partial<State>) => void] {
  const [state, setState] = useState<State | null>(null)

  useEffect(() => {
    const loadState = (): Promise<void> =>
      fetch(url)
        .then((response) => response.json())
        .then(setState, () => setState(null))
    void loadState()
    const timer = setInterval(loadState, POLL_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [url])

  function updateState(change: Partial<State>): void {
    setState(
      (previousState) => previousState && { ...previousState, ...change }
    )
    void fetch(url, { method: 'PUT', body: JSON.stringify(change) })
  }

  return [state, updateState]
}

export function ServerControls(): ReactNode {
  const [modes, updateModes] =
    useDevControl<Record<string, string>>('/dev/fakes')
  const [smtp, updateSmtp] = useDevControl<{ refuse: boolean }>('/dev/smtp')

  if (!modes || !smtp) return <p>Waiting for the dev server…</p>
  return (
    <section>
      <h2>Server fakes</h2>
      {FAKES.map((fake) => (
        <label key={fake.name}>
          {fake.label}
          <select
            value={modes[fake.name]}
            onChange={(event) =>
              updateModes({ [fake.name]: event.target.value })
            }
          >
            {fake.modes.map((mode) => (
              <option key={mode} value={mode}>
                {MODE_LABELS[mode]}
              </option>
            ))}
          </select>
        </label>
      ))}
      <label>
        Mail server refuses
        <input
          type="checkbox"
          checked={smtp.refuse}
          onChange={(event) => updateSmtp({ refuse: event.target.checked })}
        />
      </label>
      <a href="/dev/inbox" target="_blank">
        Open the inbox
      </a>
    </section>
  )
}
