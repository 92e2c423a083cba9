import type { RecorderListener, VoiceRecorder } from '@/device'

import { previewControls } from '../controls'
import { openAudioSource, type AudioSource } from './audioSources'
import { findFile, writeFile } from './files'

const PROGRESS_INTERVAL_MS = 80
const SAVE_INTERVAL_MS = 500

interface Capture {
  setPaused(isPaused: boolean): void
  stop(): Promise<void>
}

function startCapture(
  source: AudioSource,
  path: string,
  listener: RecorderListener
): Capture {
  let durationMs = 0
  let isRunning = true
  let previousTickMs = performance.now()

  function advanceBy(elapsedMs: number): void {
    if (!isRunning) return
    durationMs += elapsedMs
    listener.onProgress({ durationMs, level: source.getLevel(durationMs) })
  }

  // Saving while recording lets a page reload stand in for a killed app.
  function saveAudio(): Promise<void> {
    return writeFile(path, source.getAudio(), durationMs).catch(interrupt)
  }

  function interrupt(): void {
    if (!isRunning) return
    isRunning = false
    listener.onInterruption()
  }

  const progressTimer = setInterval(() => {
    const nowMs = performance.now()
    advanceBy(nowMs - previousTickMs)
    previousTickMs = nowMs
  }, PROGRESS_INTERVAL_MS)
  const saveTimer = setInterval(saveAudio, SAVE_INTERVAL_MS)

  previewControls.recording.setState(
    {
      interrupt,
      async advance(seconds) {
        const tickCount = Math.round((seconds * 1000) / PROGRESS_INTERVAL_MS)
        for (let tick = 0; tick < tickCount; tick++)
          advanceBy(PROGRESS_INTERVAL_MS)
        if (isRunning) await saveAudio()
      },
    },
    true
  )

  return {
    setPaused(isPaused) {
      isRunning = !isPaused
      if (isPaused) source.pause()
      else source.resume()
    },
    async stop() {
      isRunning = false
      clearInterval(progressTimer)
      clearInterval(saveTimer)
      previewControls.recording.setState(null, true)
      await source.close()
      await saveAudio()
    },
  }
}

export function createRecorder(): VoiceRecorder {
  let capture: Capture | null = null
  return {
    fileExtension: 'm4a',
    async start(path, listener) {
      capture = startCapture(await openAudioSource(), path, listener)
    },
    pause: async () => capture?.setPaused(true),
    resume: async () => capture?.setPaused(false),
    async stop() {
      const stoppingCapture = capture
      capture = null
      await stoppingCapture?.stop()
    },
    measureDurationMs: async (path) =>
      (await findFile(path))?.durationMs ?? null,
  }
}
