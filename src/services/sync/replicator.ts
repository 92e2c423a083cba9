import { pullChanges, pushChanges } from '@/api/generated'
import type { ChangePage, PushResponse } from '@/api/generated'
import type { Client } from '@/api/generated/client'
import { createResponseError, RequestError } from '@/api/requestError'
import type { KeyValueStorage } from '@/device'

import { readCheckpoint, writeCheckpoint } from '../database/checkpoint'
import { createEntry, SETTINGS_ID } from '../database/entry'
import type { Entry } from '../database/entry'
import type { RecordTable } from '../database/recordTable'
import { createSerialQueue } from '../scheduling/serialQueue'
import {
  addItemTombstones,
  isEditLost,
  mergePushResult,
  mergeRow,
} from './merge'
import type { PushResult } from './merge'
import { buildPushRequest, selectPushBatch } from './pushBatch'
import type { ServerClock } from './serverClock'

/**
 * Exchanges rows with the server. A row carries no version that workers advance, so requests run
 * one at a time: each response is then at least as new as everything stored before it.
 */
export interface Replicator {
  /** Pushes until no pushable change remains. */
  pushPendingChanges(): Promise<void>
  /** Pulls and stores the page after the stored cursor. */
  pullPage(): Promise<ChangePage>
  /** Runs another request that returns a row, and stores that row. */
  fetchRow(sendRequest: () => Promise<Entry>): Promise<void>
}

interface Dependencies {
  client: Client
  storage: KeyValueStorage
  table: RecordTable
  clock: ServerClock
  onEditLost(): void
}

const LIST_COLLECTIONS = [
  'recaps',
  'highlights',
  'actionItems',
  'cards',
] as const

function listPageEntries(page: ChangePage): Entry[] {
  const entries = LIST_COLLECTIONS.flatMap((collection): Entry[] =>
    page[collection].map((row) => createEntry(collection, row.id, row))
  )
  return page.settings
    ? [...entries, createEntry('settings', SETTINGS_ID, page.settings)]
    : entries
}

function findPushResult(response: PushResponse, entry: Entry): PushResult {
  const result =
    entry.collection === 'settings'
      ? response.settings
      : response[entry.collection].find(({ id }) => id === entry.id)
  if (!result) throw createResponseError(200, null)
  return result
}

function isBatchRefusal(error: unknown): error is RequestError {
  return (
    error instanceof RequestError &&
    (error.status === 413 ||
      (error.status === 400 && error.code !== 'unavailable'))
  )
}

export function createReplicator(dependencies: Dependencies): Replicator {
  const { client, storage, table, clock, onEditLost } = dependencies
  const runSerially = createSerialQueue()

  function storeRows(serverEntries: Entry[]): Promise<void> {
    return table.write(() => {
      const changedEntries = serverEntries.flatMap((serverEntry) => {
        const entry = table.getEntry(serverEntry.collection, serverEntry.id)
        const merged = entry ? mergeRow(entry, serverEntry.row) : serverEntry
        return merged === entry ? [] : [merged]
      })
      return addItemTombstones(table, changedEntries)
    })
  }

  async function storeResults(
    batch: Entry[],
    getResult: (sentEntry: Entry) => PushResult
  ): Promise<void> {
    let hasLostEdit = false
    await table.write(() => {
      const mergedEntries = batch.map((sentEntry) => {
        const result = getResult(sentEntry)
        const entry =
          table.getEntry(sentEntry.collection, sentEntry.id) ?? sentEntry
        const merged = mergePushResult(entry, sentEntry, result)
        hasLostEdit ||= !merged.change && isEditLost(entry, result)
        return merged
      })
      return addItemTombstones(table, mergedEntries)
    })
    if (hasLostEdit) onEditLost()
  }

  async function pushBatch(batch: Entry[]): Promise<void> {
    try {
      const body = buildPushRequest(batch)
      const { data } = await pushChanges({ client, body })
      clock.setServerTime(data.serverTime)
      await storeResults(batch, (entry) => findPushResult(data, entry))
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

  async function pushPendingChanges(): Promise<void> {
    let batch = selectPushBatch(table)
    while (batch.length > 0) {
      await pushBatch(batch)
      batch = selectPushBatch(table)
    }
  }

  async function pullPage(): Promise<ChangePage> {
    const checkpoint = await readCheckpoint(storage)
    const query = { since: checkpoint?.cursor }
    const { data: page } = await pullChanges({ client, query })
    clock.setServerTime(page.serverTime)
    await storeRows(listPageEntries(page))
    // The cursor is written last: after a crash, the page is pulled again.
    await writeCheckpoint(storage, {
      cursor: page.cursor,
      clockOffsetMs: clock.getOffsetMs(),
      lastSyncedAt: page.hasMore
        ? (checkpoint?.lastSyncedAt ?? null)
        : page.serverTime,
    })
    return page
  }

  return {
    pushPendingChanges: () => runSerially(pushPendingChanges),
    pullPage: () => runSerially(pullPage),
    fetchRow: (sendRequest) =>
      runSerially(async () => storeRows([await sendRequest()])),
  }
}
