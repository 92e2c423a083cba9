import { z } from 'zod'

import type {
  ActionItem,
  Card,
  Highlight,
  Recap,
  Settings,
} from '@/api/generated'
import {
  zActionItem,
  zActionItemChange,
  zCard,
  zCardChange,
  zHighlight,
  zHighlightChange,
  zRecap,
  zRecapChange,
  zSettings,
  zSettingsChange,
} from '@/api/generated/zod.gen'

import type { FailureReason } from '../records'

export const FORMAT_VERSION = 1
export const RECORD_KEY_PREFIX = 'record/'
export const SETTINGS_ID = 'user'

export interface Rows {
  recaps: Recap
  highlights: Highlight
  actionItems: ActionItem
  cards: Card
  settings: Settings
}
export type Collection = keyof Rows
export type ItemCollection = 'highlights' | 'actionItems'

export const MEDIA_COLLECTIONS = { recap: 'recaps', card: 'cards' } as const

/** The upload and process request that a record still needs. */
export interface PendingUpload {
  /** Where the file was captured. Absent when only the process request is repeated. */
  path?: string
  nextStep: 'upload' | 'process'
  /** A permanent failure. The queue skips the record until the user retries. */
  failure?: FailureReason
}

/** One record with everything unsent about it, stored under one key. */
export interface EntryOf<C extends Collection> {
  version: typeof FORMAT_VERSION
  collection: C
  id: string
  /** The server's row, or the initial values while `isNew`. */
  row: Rows[C]
  /** The server has not confirmed the record's creation. */
  isNew?: boolean
  change?: Partial<Rows[C]> & { updatedAt: string }
  /** Why the server rejected `change`. */
  rejection?: FailureReason
  upload?: PendingUpload
}
/** An entry of any collection. Narrow it with `isInCollection`. */
export type Entry = EntryOf<Collection>
export type ItemEntry = EntryOf<ItemCollection>
export type MediaEntry = EntryOf<'recaps' | 'cards'>

const zFailureReason = z.object({ code: z.string(), message: z.string() })

const zUnsentState = z.object({
  isNew: z.boolean().optional(),
  rejection: zFailureReason.optional(),
  upload: z
    .object({
      path: z.string().optional(),
      nextStep: z.enum(['upload', 'process']),
      failure: zFailureReason.optional(),
    })
    .optional(),
})

function createSchemas(row: z.ZodType, change: z.ZodType) {
  return {
    // Compiled, because every row is validated at each launch.
    row: z.compile(row),
    change,
    unsentState: zUnsentState.extend({ change: change.optional() }),
  }
}

const WITHOUT_ID = { id: true } as const

const SCHEMAS = new Map<unknown, ReturnType<typeof createSchemas>>([
  ['recaps', createSchemas(zRecap, zRecapChange.omit(WITHOUT_ID))],
  ['highlights', createSchemas(zHighlight, zHighlightChange.omit(WITHOUT_ID))],
  [
    'actionItems',
    createSchemas(zActionItem, zActionItemChange.omit(WITHOUT_ID)),
  ],
  ['cards', createSchemas(zCard, zCardChange.omit(WITHOUT_ID))],
  ['settings', createSchemas(zSettings, zSettingsChange)],
])

/**
 * Returns undefined unless `value` is a valid entry of the current format version. It runs for
 * every record at launch, so the envelope is checked without a schema.
 */
export function validateEntry(value: unknown): Entry | undefined {
  const entry = value as Entry | null
  const schemas = SCHEMAS.get(entry?.collection)
  const isValid =
    entry?.version === FORMAT_VERSION &&
    typeof entry.id === 'string' &&
    schemas !== undefined &&
    z.validate(schemas.row, entry.row) &&
    (!isUnsent(entry) || z.validate(schemas.unsentState, entry))
  return isValid ? entry : undefined
}

/** Returns the fields of the entry's row that a push can carry. */
export function getPushableFields({ collection, row }: Entry): object {
  return SCHEMAS.get(collection)?.change.parse(row) as object
}

/** Returns undefined unless `row` is a valid row of `collection`. */
export function parseServerRow(
  collection: Collection,
  id: string,
  row: unknown
): Entry | undefined {
  return validateEntry({ version: FORMAT_VERSION, collection, id, row })
}

export function createEntry<C extends Collection>(
  collection: C,
  id: string,
  row: Rows[C]
): EntryOf<C> {
  return { version: FORMAT_VERSION, collection, id, row }
}

export function getEntryKey(entry: Pick<Entry, 'collection' | 'id'>): string {
  return `${RECORD_KEY_PREFIX}${entry.collection}/${entry.id}`
}

export function isItemEntry(entry: Entry): entry is ItemEntry {
  return entry.collection === 'highlights' || entry.collection === 'actionItems'
}

export function isMediaEntry(entry: Entry): entry is MediaEntry {
  return entry.collection === 'recaps' || entry.collection === 'cards'
}

export function isInCollection<C extends Collection>(
  entry: Entry,
  collection: C
): entry is EntryOf<C> {
  return entry.collection === collection
}

/** Returns the id of the recap that `entry` is or belongs to, or null for cards and settings. */
export function getRecapId(entry: Entry): string | null {
  if (isItemEntry(entry)) return entry.row.recapId
  return entry.collection === 'recaps' ? entry.id : null
}

export function getRemoteKey({ row }: MediaEntry): string | null {
  return 'audioRemoteKey' in row ? row.audioRemoteKey : row.imageRemoteKey
}

export function isUnsent(entry: Entry): boolean {
  return entry.change !== undefined || entry.upload !== undefined
}

export function isDeletionPending({ change }: Entry): boolean {
  return change !== undefined && 'deleted' in change && change.deleted === true
}

export function isDeleted(entry: Entry): boolean {
  if (isDeletionPending(entry)) return true
  // Re-extraction removes an item without erasing its text, and an edit restores such an item.
  if (isItemEntry(entry) && entry.change && entry.row.text !== '') return false
  return 'deleted' in entry.row && entry.row.deleted
}

/** Replaces an item of a deleted recap, dropping its pending change. */
export function createItemTombstone(item: ItemEntry): ItemEntry {
  const row = { ...item.row, text: '', deleted: true }
  return createEntry(item.collection, item.id, row)
}
