import {
  createItemTombstone,
  getPushableFields,
  getRemoteKey,
  isDeleted,
  isInCollection,
  isItemEntry,
  isMediaEntry,
} from '../database/entry'
import type { Entry, PendingUpload } from '../database/entry'
import type { RecordTable } from '../database/recordTable'
import { findDifferences } from './merge'

// The server never removes a record, lowers its `updatedAt` or undoes a deletion. If a pull shows
// one of these, the server was restored from a backup, and this phone may hold the only copy.

/** The queue finds the cached file by the extension of `path`. */
function buildRepeatedUpload(
  entry: Entry,
  unsentDirectory: string
): PendingUpload | undefined {
  if (!isMediaEntry(entry)) return undefined
  const key = getRemoteKey(entry)
  const path = entry.upload?.path ?? (key && `${unsentDirectory}/${key}`)
  return path ? { path, nextStep: 'upload' } : undefined
}

function recreateRecord(entry: Entry, unsentDirectory: string): Entry {
  // A push would mark the amount as verified. Extraction brings it back with its warning.
  const isUnverified =
    isInCollection(entry, 'highlights') && !entry.row.amountVerified
  if (isUnverified && !entry.change && isItemEntry(entry)) {
    return createItemTombstone(entry)
  }
  return {
    ...entry,
    isNew: true,
    change: { ...getPushableFields(entry), ...entry.change },
    rejection: undefined,
    upload: buildRepeatedUpload(entry, unsentDirectory),
  } as Entry
}

/** Returns the entries that make the records which the server no longer has new ones. */
export function recreateLostRecords(
  table: RecordTable,
  lostEntries: readonly Entry[],
  unsentDirectory: string
): Entry[] {
  const recreatedEntries = lostEntries
    .flatMap(({ collection, id }) => table.getEntry(collection, id) ?? [])
    .filter((entry) => !isDeleted(entry))
    .map((entry) => recreateRecord(entry, unsentDirectory))
  // The server refused these new items because it lacked their recap.
  const unblockedItems = table
    .getUnsentEntries()
    .filter(({ isNew, rejection }) => isNew && rejection?.code === 'not_found')
    .map((item) => ({ ...item, rejection: undefined }))
  return [...recreatedEntries, ...unblockedItems]
}

function findLostFields(entry: Entry, serverEntry: Entry): object | null {
  const { updatedAt } = entry.row
  const isNewer = Date.parse(updatedAt) > Date.parse(serverEntry.row.updatedAt)
  if ('deleted' in entry.row && entry.row.deleted) {
    return isNewer || isMediaEntry(entry) ? { deleted: true, updatedAt } : null
  }
  if (!isNewer) return null
  const fields = findDifferences(getPushableFields(entry), serverEntry.row)
  return Object.fromEntries(fields)
}

/** Queues what `entry` has and the server's row has lost. Returns `entry` itself if nothing is. */
export function requeueLostChanges(
  entry: Entry,
  serverEntry: Entry,
  unsentDirectory: string
): Entry {
  if (entry.isNew || isDeleted(serverEntry)) return entry
  const lostFields = findLostFields(entry, serverEntry)
  const hasLostFile =
    isMediaEntry(entry) &&
    isMediaEntry(serverEntry) &&
    !isDeleted(entry) &&
    getRemoteKey(entry) !== null &&
    getRemoteKey(serverEntry) === null
  if (!lostFields && !hasLostFile) return entry
  return {
    ...entry,
    change: lostFields ? { ...lostFields, ...entry.change } : entry.change,
    upload: hasLostFile
      ? buildRepeatedUpload(entry, unsentDirectory)
      : entry.upload,
  } as Entry
}
