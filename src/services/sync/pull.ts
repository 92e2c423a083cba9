import type { SyncApi, UncheckedPage } from '@/api/syncApi'
import type { DeviceServices, KeyValueStorage } from '@/device'

import { readCheckpoint, writeCheckpoint } from '../database/checkpoint'
import type { Checkpoint } from '../database/checkpoint'
import { getEntryKey, parseServerRow, SETTINGS_ID } from '../database/entry'
import type { Collection, Entry } from '../database/entry'
import type { RecordTable } from '../database/recordTable'
import { recreateLostRecords, requeueLostChanges } from './lostChanges'
import { addItemTombstones, mergeRow } from './merge'
import type { ServerClock } from './serverClock'

export interface Puller {
  /** Pulls and stores the page after the cursor. */
  pullPage(): Promise<UncheckedPage>
  /** Puts the server's rows under the pending changes. */
  storeRows(serverEntries: Entry[]): Promise<void>
}

export interface PullDependencies {
  device: Pick<DeviceServices, 'config' | 'crashReporter'>
  syncApi: SyncApi
  storage: KeyValueStorage
  table: RecordTable
  clock: ServerClock
  unsentDirectory: string
  /** Changes that the server has lost are waiting for a push. */
  onRequeue(): void
}

interface PageRow {
  collection: Collection
  id: string
  row: unknown
}

const LIST_COLLECTIONS = [
  'recaps',
  'highlights',
  'actionItems',
  'cards',
] as const

function listPageRows(page: UncheckedPage): PageRow[] {
  const rows = LIST_COLLECTIONS.flatMap((collection): PageRow[] =>
    page[collection].map((row) => ({ collection, id: row.id, row }))
  )
  if (page.settings) {
    rows.push({ collection: 'settings', id: SETTINGS_ID, row: page.settings })
  }
  return rows
}

export function createPuller(dependencies: PullDependencies): Puller {
  const { device, syncApi, storage, table, clock } = dependencies
  const { unsentDirectory, onRequeue } = dependencies
  const { appVersion } = device.config
  // The records that a pull from the beginning must still return, by key.
  let expectedEntries = new Map<string, Entry>()
  // Not stored while records are expected, so that a relaunch repeats the comparison.
  let unstoredCheckpoint: Checkpoint | undefined

  async function storeRows(serverEntries: Entry[]): Promise<void> {
    let hasRequeued = false
    await table.write(() => {
      const changedEntries = serverEntries.flatMap((serverEntry) => {
        const entry = table.getEntry(serverEntry.collection, serverEntry.id)
        if (!entry) return [serverEntry]
        const requeued = requeueLostChanges(entry, serverEntry, unsentDirectory)
        hasRequeued ||= requeued !== entry
        const merged = mergeRow(requeued, serverEntry.row)
        return merged === entry ? [] : [merged]
      })
      return addItemTombstones(table, changedEntries)
    })
    if (hasRequeued) onRequeue()
  }

  function expectConfirmedEntries(): void {
    const entries = table
      .getAllEntries()
      .filter((entry) => !entry.isNew && entry.collection !== 'settings')
    expectedEntries = new Map(
      entries.map((entry) => [getEntryKey(entry), entry])
    )
  }

  async function recreateMissingRecords(): Promise<void> {
    await table.write(() =>
      recreateLostRecords(table, [...expectedEntries.values()], unsentDirectory)
    )
    expectedEntries.clear()
    onRequeue()
  }

  /** A new app version pulls from the beginning, for the rows that an older one skipped. */
  async function loadCheckpoint(): Promise<Checkpoint | undefined> {
    const checkpoint = unstoredCheckpoint ?? (await readCheckpoint(storage))
    const skippingVersion = checkpoint?.skippedByAppVersion ?? appVersion
    return skippingVersion === appVersion ? checkpoint : undefined
  }

  async function pullPage(): Promise<UncheckedPage> {
    const previous = await loadCheckpoint()
    const page = await syncApi.pullPage(previous?.cursor)
    clock.setServerTime(page.serverTime)
    if (!previous) expectConfirmedEntries()

    const rows = listPageRows(page)
    const entries = rows.flatMap(
      ({ collection, id, row }) => parseServerRow(collection, id, row) ?? []
    )
    const skippedCount = rows.length - entries.length
    if (skippedCount > 0) {
      device.crashReporter.reportError(
        new Error(`Skipped ${skippedCount} invalid rows of a pulled page`)
      )
    }
    await storeRows(entries)
    for (const row of rows) expectedEntries.delete(getEntryKey(row))
    if (!page.hasMore && expectedEntries.size > 0)
      await recreateMissingRecords()

    // The cursor advances last: after a crash, the page is pulled again.
    const checkpoint = {
      cursor: page.cursor,
      clockOffsetMs: clock.getOffsetMs(),
      lastSyncedAt: page.hasMore
        ? (previous?.lastSyncedAt ?? null)
        : page.serverTime,
      skippedByAppVersion:
        skippedCount > 0 ? appVersion : previous?.skippedByAppVersion,
    }
    unstoredCheckpoint = expectedEntries.size > 0 ? checkpoint : undefined
    if (!unstoredCheckpoint) await writeCheckpoint(storage, checkpoint)
    return page
  }

  return { pullPage, storeRows }
}
