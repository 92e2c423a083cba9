import type { StoreApi } from 'zustand'

import type { DeviceServices } from '@/device'
import type { AccountServices } from '@/services/types'

export interface RecordingDependencies {
  device: Pick<
    DeviceServices,
    | 'recorder'
    | 'player'
    | 'files'
    | 'permissions'
    | 'haptics'
    | 'crashReporter'
  >
  account: Pick<AccountServices, 'database' | 'media' | 'localValues'>
}

export interface RecordingState {
  phase: 'idle' | 'starting' | 'recording' | 'paused' | 'stopping'
  /** Whole seconds, so that a subscriber updates once a second. */
  elapsedSec: number
  /** The newest levels from 0 to 1, oldest first. */
  recentLevels: readonly number[]
  vendorOrBooth: string
  /** Overrides the preferred language for this recording. */
  chosenLanguage: string | null
}

/** `requested` covers the Stop button and the duration limit. */
export type StopReason = 'requested' | 'interrupted' | 'storageFull'

export type SaveResult =
  | { kind: 'saved'; recapId: string; durationSec: number }
  /** The audio and its marker are kept for `recover`. */
  | { kind: 'saveFailed'; recapId: string }
  | { kind: 'tooShort' }
  /** The file is missing, empty or undecodable. */
  | { kind: 'lost' }

export type RecordingOutcome =
  | (SaveResult & { stopReason: StopReason })
  | { kind: 'discarded' | 'microphoneDenied' | 'storageFull' | 'startFailed' }

/** Commands run one at a time, do nothing in a phase where they do not apply, and never reject. */
export interface RecordingController {
  store: StoreApi<RecordingState>
  /** Calls `onEnd` once, when the recording has ended or could not start. */
  start(onEnd: (outcome: RecordingOutcome) => void): Promise<void>
  pause(): Promise<void>
  resume(): Promise<void>
  stop(): Promise<void>
  discard(): Promise<void>
  updateDetails(
    details: Partial<Pick<RecordingState, 'vendorOrBooth' | 'chosenLanguage'>>
  ): Promise<void>
  /** Saves the recordings that a killed app or a failed save left behind. */
  recover(): Promise<SaveResult[]>
}
