import { shallow } from 'zustand/vanilla/shallow'

import type { PushOutcome } from '@/api/generated'

import {
  createEntry,
  createItemTombstone,
  getRemoteKey,
  isDeleted,
  isDeletionPending,
  isItemEntry,
  isMediaEntry,
} from '../database/entry'
import type { Collection, Entry, Rows } from '../database/entry'
import type { RecordTable } from '../database/recordTable'
import type { FailureReason } from '../records'

export interface PushResult {
  outcome: PushOutcome
  record?: Rows[Collection]
  error?: FailureReason
}

// The server reformats times, so they never count as a difference.
const TIME_FIELDS = ['updatedAt', 'recordedAt', 'createdAt']

const UNEXPLAINED_REJECTION = {
  code: 'invalid_request',
  message: 'This change could not be saved.',
}

/** Returns the fields of `fields` whose value differs in `reference`. */
export function findDifferences(
  fields: object,
  reference: object
): [string, unknown][] {
  const referenceValues = new Map(Object.entries(reference))
  return Object.entries(fields).filter(
    ([name, value]) => !shallow(value, referenceValues.get(name))
  )
}

/** Another phone has uploaded the file that this one lacks. */
function isUploadObsolete(entry: Entry, serverEntry: Entry): boolean {
  if (!isMediaEntry(entry) || !isMediaEntry(serverEntry)) return false
  return (
    entry.upload?.failure?.code === 'media_missing' &&
    getRemoteKey(entry) === null &&
    getRemoteKey(serverEntry) !== null
  )
}

/** Puts the server's row under the pending change. Returns `entry` itself if nothing changes. */
export function mergeRow(entry: Entry, serverRow: Rows[Collection]): Entry {
  // The server's tombstone of an item that it never stored names no recap.
  const row = isItemEntry(entry)
    ? { ...serverRow, recapId: entry.row.recapId }
    : serverRow
  const storedEntry = createEntry(entry.collection, entry.id, row)
  // Deleting a recap or card is final, so its change and upload are dropped.
  if (isMediaEntry(storedEntry) && storedEntry.row.deleted) return storedEntry

  const isUnchanged = findDifferences(row, entry.row).length === 0
  if (isUnchanged && !entry.isNew) return entry
  const upload = isUploadObsolete(entry, storedEntry) ? undefined : entry.upload
  return { ...entry, row, upload, isNew: undefined }
}

/** Applies the server's answer to the change that `sentEntry` held when it was pushed. */
export function mergePushResult(
  currentEntry: Entry,
  sentEntry: Entry,
  { outcome, record, error }: PushResult
): Entry {
  const entry = record ? mergeRow(currentEntry, record) : currentEntry
  if (!entry.change || !sentEntry.change) return entry

  const { updatedAt } = entry.change
  if (updatedAt !== sentEntry.change.updatedAt) {
    if (outcome !== 'applied') return entry
    // The user edited during the request. Sending the applied fields again could overwrite a
    // later value from a worker or another phone.
    const unsentFields = findDifferences(entry.change, sentEntry.change)
    return {
      ...entry,
      change: { ...Object.fromEntries(unsentFields), updatedAt },
    }
  }

  if (outcome === 'rejected') {
    const { code, message } = error ?? UNEXPLAINED_REJECTION
    return { ...entry, rejection: { code, message } }
  }
  const row = record
    ? entry.row
    : ({ ...entry.row, ...entry.change } as Rows[Collection])
  return {
    ...createEntry(entry.collection, entry.id, row),
    upload: entry.upload,
  }
}

/** Tells whether the pending edit of `entry` lost to a different one. */
export function isEditSuperseded(entry: Entry, result: PushResult): boolean {
  if (result.outcome !== 'superseded' || !result.record) return false
  if (!entry.change || isDeletionPending(entry)) return false
  // A value that the row already holds is an initial one, or was applied by an earlier push.
  const edits = Object.fromEntries(findDifferences(entry.change, entry.row))
  return findDifferences(edits, result.record).some(
    ([name]) => !TIME_FIELDS.includes(name)
  )
}

/** Precedes `entries` with tombstones for the items of each deleted recap among them. */
export function addItemTombstones(
  table: RecordTable,
  entries: Entry[]
): Entry[] {
  const tombstones = entries
    .filter((entry) => entry.collection === 'recaps' && isDeleted(entry))
    .flatMap(({ id }) => table.getItems(id))
    .filter((item) => item.change || !item.row.deleted)
    .map(createItemTombstone)
  return [...tombstones, ...entries]
}
