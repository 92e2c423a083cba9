import { useRecords, useSyncState } from '@/services/hooks'

/** True while an empty list proves nothing: the local copy or the first sync is still loading. */
export function useIsLoadingRecords(): boolean {
  const isLoaded = useRecords((state) => state.isLoaded)
  const isFirstSyncRunning = useSyncState(
    ({ isOnline, isSyncing, lastSyncedAt, lastFailure }) =>
      isOnline && isSyncing && lastSyncedAt === null && lastFailure === null
  )
  return !isLoaded || isFirstSyncRunning
}
