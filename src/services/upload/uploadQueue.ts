import type { StoreApi } from 'zustand'

import { RequestError, toRequestError } from '@/api/requestError'
import type { CrashReporter } from '@/device'

import { isDeleted, isMediaEntry, MEDIA_COLLECTIONS } from '../database/entry'
import type { MediaEntry } from '../database/entry'
import type { RecordStore } from '../database/recordStore'
import type { RecordTable } from '../database/recordTable'
import type { FailureReason } from '../records'
import { getBackoffDelayMs } from '../scheduling/backoff'
import { createTimer } from '../scheduling/timer'
import type { ServerClock } from '../sync/serverClock'
import type { SyncState, UploadQueue } from '../types'
import type { RunUploadSteps } from './uploadSteps'

/** Uploads one record at a time. Each record backs off on its own, so none blocks another. */
export interface UploadScheduler extends UploadQueue {
  /** Ends every backoff. A `retryAt` from the server still holds. */
  resume(): void
  stop(): void
}

interface Dependencies {
  table: RecordTable
  records: RecordStore
  syncStore: StoreApi<SyncState>
  clock: ServerClock
  crashReporter: CrashReporter
  runUploadSteps: RunUploadSteps
  /** Called after a retry is stored. */
  onRetry(): void
}

interface Backoff {
  error: RequestError
  failureCount: number
  failedAtMs: number
  delayMs: number
}

// Timers stop while the app is suspended, and overflow beyond 24 days.
const MAX_TIMER_DELAY_MS = 60_000

export function createUploadQueue(dependencies: Dependencies): UploadScheduler {
  const { table, records, syncStore, clock, crashReporter } = dependencies
  const backoffs = new Map<string, Backoff>()
  const timer = createTimer()
  let activeEntry: MediaEntry | null = null
  let isStopped = false

  function listQueuedEntries(): MediaEntry[] {
    return table
      .getUnsentEntries()
      .filter(isMediaEntry)
      .filter(({ upload }) => upload && !upload.failure)
  }

  /** The server must have the record and its edits before it processes the record. */
  function isPushed({ isNew, change, rejection }: MediaEntry): boolean {
    return !isNew && (!change || rejection !== undefined)
  }

  function getRemainingDelayMs({ id }: MediaEntry): number {
    const backoff = backoffs.get(id)
    if (!backoff) return 0
    const { error, failedAtMs, delayMs } = backoff
    const nowMs = clock.getTimeMs()
    // A clock that was set back must not lengthen the delay.
    const delayEndMs = nowMs < failedAtMs ? 0 : failedAtMs + delayMs
    const retryAtMs = error.retryAt ? Date.parse(error.retryAt) : 0
    return Math.max(delayEndMs, retryAtMs) - nowMs
  }

  function clearBackoffs(isCleared: (backoff: Backoff) => boolean): void {
    backoffs.forEach((backoff) => {
      if (!isCleared(backoff)) return
      backoff.failureCount = 0
      backoff.delayMs = 0
    })
  }

  function publishActivity(
    entry: MediaEntry,
    isUploading: boolean,
    error: FailureReason | undefined
  ): void {
    const delayReason = error
      ? { code: error.code, message: error.message }
      : null
    records.setUploadActivity([entry], { isUploading, delayReason })
  }

  function publishActiveEntry(): void {
    if (!activeEntry) return
    const isUploading =
      syncStore.getState().isOnline && activeEntry.upload?.path !== undefined
    publishActivity(
      activeEntry,
      isUploading,
      backoffs.get(activeEntry.id)?.error
    )
  }

  function recordFailure({ id }: MediaEntry, cause: unknown): void {
    if (!(cause instanceof RequestError)) crashReporter.reportError(cause)
    const failureCount = (backoffs.get(id)?.failureCount ?? 0) + 1
    backoffs.set(id, {
      error: toRequestError(cause),
      failureCount,
      failedAtMs: clock.getTimeMs(),
      delayMs: getBackoffDelayMs(failureCount, syncStore.getState().isOnline),
    })
  }

  async function uploadEntry(entry: MediaEntry): Promise<void> {
    activeEntry = entry
    publishActiveEntry()
    try {
      await dependencies.runUploadSteps(entry)
      backoffs.delete(entry.id)
      // The server answered, so the records that waited for the network need not wait longer.
      clearBackoffs(({ error }) => error.code === 'network')
    } catch (cause) {
      if (isStopped) return
      recordFailure(entry, cause)
    }
    activeEntry = null
    publishActivity(entry, false, backoffs.get(entry.id)?.error)
    startNextUpload()
  }

  function startNextUpload(): void {
    if (isStopped || activeEntry || !table.isLoaded()) return
    const getFailedAtMs = ({ id }: MediaEntry): number =>
      backoffs.get(id)?.failedAtMs ?? 0
    const entries = listQueuedEntries()
      .filter(isPushed)
      .sort((first, second) => getFailedAtMs(first) - getFailedAtMs(second))

    timer.cancel()
    const dueEntry = entries.find((entry) => getRemainingDelayMs(entry) <= 0)
    if (dueEntry) {
      void uploadEntry(dueEntry)
    } else if (entries.length > 0) {
      const delaysMs = entries.map(getRemainingDelayMs)
      timer.schedule(startNextUpload, Math.min(MAX_TIMER_DELAY_MS, ...delaysMs))
    }
  }

  table.subscribe(startNextUpload)
  syncStore.subscribe(({ lastFailure }) => {
    // A record without an attempt of its own is waiting for the push.
    const waitingEntries = listQueuedEntries().filter(
      (entry) =>
        entry.id !== activeEntry?.id &&
        !backoffs.has(entry.id) &&
        (!lastFailure || !isPushed(entry))
    )
    records.setUploadActivity(waitingEntries, {
      isUploading: false,
      delayReason: lastFailure,
    })
    publishActiveEntry()
  })

  return {
    async retryProcessing(kind, id) {
      await table.load()
      await table.write(() => {
        const entry = table.getEntry(MEDIA_COLLECTIONS[kind], id)
        if (!entry || isDeleted(entry)) return []
        backoffs.delete(id)
        const path = entry.upload?.path
        const nextStep = path ? 'upload' : 'process'
        return [{ ...entry, rejection: undefined, upload: { path, nextStep } }]
      })
      dependencies.onRetry()
    },
    resume() {
      clearBackoffs(() => true)
      startNextUpload()
    },
    stop() {
      isStopped = true
      timer.cancel()
    },
  }
}
