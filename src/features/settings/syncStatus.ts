import type { FailureReason, RecordState } from '@/services/records'
import type { SyncState } from '@/services/types'

type UnsentCounts = RecordState['unsentCounts']

/** Recaps or cards when only that kind is unsent, otherwise changes of any kind. */
export interface UnsentSummary {
  kind: 'recaps' | 'cards' | 'changes'
  count: number
}

export function summarizeUnsent({
  recaps,
  cards,
  settings,
}: UnsentCounts): UnsentSummary | null {
  const count = recaps + cards + settings
  if (count === 0) return null
  if (count === recaps) return { kind: 'recaps', count }
  return { kind: count === cards ? 'cards' : 'changes', count }
}

export type SyncStatus =
  | { kind: 'synced' | 'starting' | 'offline' }
  | { kind: 'downloading'; progress: NonNullable<SyncState['progress']> }
  | { kind: 'failed'; failure: FailureReason }
  | { kind: 'sending' }

/** `uploadDelayReason` is why any upload is being retried. */
export function getSyncStatus(
  sync: SyncState,
  hasUnsentChanges: boolean,
  uploadDelayReason: FailureReason | null
): SyncStatus {
  // Connectivity is only a hint, so a pull in progress outranks it.
  if (sync.progress && sync.isSyncing)
    return { kind: 'downloading', progress: sync.progress }
  if (!sync.isOnline) return { kind: 'offline' }
  const failure = sync.lastFailure ?? uploadDelayReason
  if (failure) return { kind: 'failed', failure }
  if (hasUnsentChanges) return { kind: 'sending' }
  return { kind: sync.lastSyncedAt === null ? 'starting' : 'synced' }
}

export function findUploadDelayReason({
  recaps,
  cards,
}: RecordState): FailureReason | null {
  for (const records of [recaps.values(), cards.values()]) {
    for (const { uploadDelayReason } of records) {
      if (uploadDelayReason) return uploadDelayReason
    }
  }
  return null
}
