import { createStore, type StoreApi } from 'zustand'

import type { AudioPlayer } from '@/device'

const SPEEDS = [1, 1.5, 2, 0.75]

export interface PlaybackState {
  phase: 'paused' | 'loading' | 'playing'
  positionMs: number
  speed: number
  /** The stage at which the last attempt to play failed. */
  failure: 'loading' | 'playing' | null
}

export interface Playback {
  store: StoreApi<PlaybackState>
  /** Loads the audio if needed. Never rejects: a failure is reported in `store`. */
  play(): Promise<void>
  /** Also cancels a `play` that is still loading. */
  pause(): Promise<void>
  seek(positionMs: number): Promise<void>
  cycleSpeed(): Promise<void>
}

/** Controls the playback of the one audio file whose path `loadPath` returns. */
export function createPlayback(
  player: AudioPlayer,
  loadPath: () => Promise<string>
): Playback {
  const store = createStore<PlaybackState>(() => ({
    phase: 'paused',
    positionMs: 0,
    speed: 1,
    failure: null,
  }))
  // Results and callbacks of an earlier attempt are ignored.
  let currentAttempt = 0

  async function play(): Promise<void> {
    const attempt = ++currentAttempt
    const updateState = (state: Partial<PlaybackState>) => {
      if (attempt === currentAttempt) store.setState(state)
    }
    updateState({ phase: 'loading', failure: null })
    try {
      const path = await loadPath()
      if (attempt !== currentAttempt) return
      updateState({ phase: 'playing' })
      const { positionMs, speed } = store.getState()
      await player.play(
        path,
        { positionMs, speed },
        {
          onProgress: (progressMs) => updateState({ positionMs: progressMs }),
          onEnd: () => updateState({ phase: 'paused', positionMs: 0 }),
        }
      )
    } catch {
      const isLoading = store.getState().phase === 'loading'
      updateState({
        phase: 'paused',
        failure: isLoading ? 'loading' : 'playing',
      })
    }
  }

  // The player is shared between screens, so only the playback that is using it may control it.
  const isPlaying = () => store.getState().phase === 'playing'

  async function pause(): Promise<void> {
    const wasPlaying = isPlaying()
    currentAttempt++
    store.setState({ phase: 'paused' })
    if (wasPlaying) await player.stop()
  }

  async function seek(positionMs: number): Promise<void> {
    store.setState({ positionMs })
    if (isPlaying()) await player.seek(positionMs)
  }

  async function cycleSpeed(): Promise<void> {
    const speed = SPEEDS[SPEEDS.indexOf(store.getState().speed) + 1] ?? 1
    store.setState({ speed })
    if (isPlaying()) await player.setSpeed(speed)
  }

  return { store, play, pause, seek, cycleSpeed }
}
