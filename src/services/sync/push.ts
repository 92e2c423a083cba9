import { createInvalidResponseError, RequestError } from '@/api/requestError'
import type { SyncApi, UncheckedPushResponse } from '@/api/syncApi'

import { parseServerRow } from '../database/entry'
import type { Entry } from '../database/entry'
import type { RecordTable } from '../database/recordTable'
import { addItemTombstones, isEditSuperseded, mergePushResult } from './merge'
import type { PushResult } from './merge'
import { buildPushRequest, selectPushBatch } from './pushBatch'
import type { ServerClock } from './serverClock'

export interface PushDependencies {
  syncApi: SyncApi
  table: RecordTable
  clock: ServerClock
  onEditSuperseded(): void
}

function findPushResult(
  response: UncheckedPushResponse,
  entry: Entry
): PushResult {
  const result =
    entry.collection === 'settings'
      ? response.settings
      : response[entry.collection].find(({ id }) => id === entry.id)
  if (!result) throw createInvalidResponseError()
  const record = parseServerRow(entry.collection, entry.id, result.record)?.row
  return { ...result, record }
}

function isBatchRefusal(error: unknown): error is RequestError {
  return (
    error instanceof RequestError &&
    (error.status === 413 ||
      (error.status === 400 && error.code !== 'unavailable'))
  )
}

/** Returns a function that pushes until no pushable change remains. */
export function createPusher(
  dependencies: PushDependencies
): () => Promise<void> {
  const { syncApi, table, clock, onEditSuperseded } = dependencies

  async function storeResults(
    batch: Entry[],
    getResult: (sentEntry: Entry) => PushResult
  ): Promise<void> {
    let hasSupersededEdit = false
    await table.write(() => {
      const mergedEntries = batch.map((sentEntry) => {
        const result = getResult(sentEntry)
        const entry =
          table.getEntry(sentEntry.collection, sentEntry.id) ?? sentEntry
        const merged = mergePushResult(entry, sentEntry, result)
        hasSupersededEdit ||= !merged.change && isEditSuperseded(entry, result)
        return merged
      })
      return addItemTombstones(table, mergedEntries)
    })
    if (hasSupersededEdit) onEditSuperseded()
  }

  async function pushBatch(batch: Entry[]): Promise<void> {
    try {
      const response = await syncApi.pushBatch(buildPushRequest(batch))
      clock.setServerTime(response.serverTime)
      await storeResults(batch, (entry) => findPushResult(response, entry))
    } catch (error) {
      if (!isBatchRefusal(error)) throw error
      // The server could not decode the batch. Bisection isolates the record that causes it.
      if (batch.length === 1) {
        return storeResults(batch, () => ({ outcome: 'rejected', error }))
      }
      const middleIndex = Math.floor(batch.length / 2)
      await pushBatch(batch.slice(0, middleIndex))
      await pushBatch(batch.slice(middleIndex))
    }
  }

  return async () => {
    let batch = selectPushBatch(table)
    while (batch.length > 0) {
      await pushBatch(batch)
      batch = selectPushBatch(table)
    }
  }
}
