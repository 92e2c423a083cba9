import type { StoreApi } from 'zustand'

import { RequestError, toRequestError } from '@/api/requestError'
import type { UncheckedPage } from '@/api/syncApi'
import type { CrashReporter } from '@/device'

import type { RecordTable } from '../database/recordTable'
import { getBackoffDelayMs } from '../scheduling/backoff'
import { createSerialQueue } from '../scheduling/serialQueue'
import { createTimer } from '../scheduling/timer'
import type { SyncState } from '../types'
import type { Replicator } from './replicator'

/** Runs one synchronization at a time, and repeats a failed one with backoff. */
export interface SyncLoop {
  /** Settles with a synchronization that starts after this call. Concurrent calls share it. */
  synchronize(): Promise<void>
  /** Like `synchronize`, but a failure appears only in the store. */
  requestSync(): void
  stop(): void
}

interface Dependencies {
  store: StoreApi<SyncState>
  table: RecordTable
  replicator: Replicator
  crashReporter: CrashReporter
}

export function createSyncLoop(dependencies: Dependencies): SyncLoop {
  const { store, table, replicator, crashReporter } = dependencies
  const runSerially = createSerialQueue()
  const retryTimer = createTimer()
  let queuedRun: Promise<void> | undefined
  let failureCount = 0
  let isStopped = false

  function publishProgress(page: UncheckedPage): void {
    if (!page.hasMore) {
      return store.setState({ progress: null, lastSyncedAt: page.serverTime })
    }
    const loadedRecapCount =
      (store.getState().progress?.loadedRecapCount ?? 0) + page.recaps.length
    const totalRecapCount = loadedRecapCount + page.remainingRecapCount
    store.setState({ progress: { loadedRecapCount, totalRecapCount } })
  }

  /** Pushes before every page, so that a new recap does not wait for a long history. */
  async function exchangeChanges(): Promise<void> {
    let pushError: unknown
    let page: UncheckedPage
    do {
      pushError = await replicator.pushPendingChanges().catch((error) => {
        // A push that the server fails does not hold back the other phones' changes.
        if (toRequestError(error).status === null) throw error
        return error
      })
      page = await replicator.pullPage()
      publishProgress(page)
      if (!pushError) failureCount = 0
    } while (page.hasMore)
    if (pushError) throw pushError
  }

  async function runOnce(): Promise<void> {
    queuedRun = undefined
    retryTimer.cancel()
    store.setState({ isSyncing: true })
    try {
      await table.load()
      await exchangeChanges()
      store.setState({ isSyncing: false, lastFailure: null })
    } catch (cause) {
      const error = toRequestError(cause)
      const lastFailure = { code: error.code, message: error.message }
      store.setState({ isSyncing: false, lastFailure })
      if (!isStopped) {
        if (!(cause instanceof RequestError)) crashReporter.reportError(cause)
        const { isOnline } = store.getState()
        // Failures without a network must not lengthen the backoff after it returns.
        if (isOnline) failureCount += 1
        retryTimer.schedule(
          requestSync,
          getBackoffDelayMs(failureCount, isOnline)
        )
      }
      throw error
    }
  }

  function synchronize(): Promise<void> {
    queuedRun ??= runSerially(runOnce)
    return queuedRun
  }

  function requestSync(): void {
    if (!isStopped) synchronize().catch(() => undefined)
  }

  return {
    synchronize,
    requestSync,
    stop() {
      isStopped = true
      retryTimer.cancel()
    },
  }
}
