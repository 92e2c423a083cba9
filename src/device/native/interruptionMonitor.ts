import { AppState, Platform } from 'react-native'

const CHECK_INTERVAL_MS = 500
const NO_SIGNAL_DECIBELS = -160

export interface InterruptionMonitor {
  reportTick(decibels: number): void
  isPaused(): boolean
  setPaused(isPaused: boolean): void
  stop(): void
}

/**
 * Infers interruptions, which the recording library does not report. During a call iOS stops the
 * ticks, while Android keeps ticking with no signal. Android also records silence in the
 * background, and on iOS resuming after an unseen interruption can overwrite the file.
 *
 * iOS also withholds the ticks while a list scrolls, so there `assertRecording` decides.
 */
export function monitorInterruptions(
  onInterruption: () => void,
  assertRecording: () => Promise<void>
): InterruptionMonitor {
  // Checks are counted rather than timed, so a blocked JavaScript thread is not taken for a stall.
  const maxSilentCheckCount = Platform.OS === 'ios' ? 4 : 10
  let silentCheckCount = 0
  let isPaused = false
  let isStopped = false

  const timer = setInterval(() => {
    silentCheckCount = isPaused ? 0 : silentCheckCount + 1
    if (silentCheckCount <= maxSilentCheckCount) return
    silentCheckCount = 0
    if (Platform.OS === 'ios') assertRecording().catch(interrupt)
    else interrupt()
  }, CHECK_INTERVAL_MS)

  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background' && (isPaused || Platform.OS === 'android'))
      interrupt()
  })

  function stop(): void {
    isStopped = true
    clearInterval(timer)
    subscription.remove()
  }

  function interrupt(): void {
    if (isStopped) return
    stop()
    onInterruption()
  }

  return {
    reportTick(decibels) {
      if (Platform.OS === 'ios' || decibels > NO_SIGNAL_DECIBELS)
        silentCheckCount = 0
    },
    isPaused: () => isPaused,
    setPaused(nextIsPaused) {
      isPaused = nextIsPaused
    },
    stop,
  }
}
