import { nanoid } from 'nanoid'

import { formatDayKey } from '@/i18n/formatters'

import type { RecordingMarker } from './markers'
import type {
  RecordingDependencies,
  RecordingOutcome,
  RecordingState,
} from './types'
import { parseVendorOrBooth } from './vendorOrBooth'
import { computeWaveformLevels } from './waveform'

/** The data of one recording that no screen displays. */
export interface RecordingSession {
  audioPath: string
  /** Fixed at the start, so that neither midnight nor a flight changes the recap's day. */
  identity: Pick<
    RecordingMarker['recap'],
    'id' | 'recordedAt' | 'dayKey' | 'utcOffsetMinutes'
  >
  durationMs: number
  levels: number[]
  onEnd(outcome: RecordingOutcome): void
}

export function createSession(
  { device, account }: RecordingDependencies,
  onEnd: RecordingSession['onEnd']
): RecordingSession {
  const id = nanoid()
  const now = new Date()
  return {
    audioPath: account.media.getUnsentPath(id, device.recorder.fileExtension),
    identity: {
      id,
      recordedAt: now.toISOString(),
      dayKey: formatDayKey(now),
      utcOffsetMinutes: 0 - now.getTimezoneOffset(),
    },
    durationMs: 0,
    levels: [],
    onEnd,
  }
}

/** Reads the settings on every call, because a recording can start before they are loaded. */
export function buildMarker(
  { account }: RecordingDependencies,
  session: RecordingSession,
  state: RecordingState
): RecordingMarker {
  const { settings } = account.database.store.getState()
  return {
    audioPath: session.audioPath,
    durationMs: null,
    recap: {
      ...session.identity,
      ...parseVendorOrBooth(state.vendorOrBooth),
      event: settings.currentEvent,
      language: state.chosenLanguage ?? settings.preferredLanguage,
      waveformLevels: computeWaveformLevels(session.levels),
    },
  }
}
