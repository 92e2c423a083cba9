import { nanoid } from 'nanoid'
import type { StoreApi } from 'zustand'

import type { RecordState } from '../records'
import type { ServerClock } from '../sync/serverClock'
import type { LocalDatabase } from '../types'
import {
  createEntry,
  createItemTombstone,
  isDeleted,
  isDeletionPending,
  isItemEntry,
} from './entry'
import type { Collection, Entry, EntryOf, ItemCollection, Rows } from './entry'
import {
  INITIAL_ACTION_ITEM,
  INITIAL_CARD,
  INITIAL_HIGHLIGHT,
  INITIAL_RECAP,
} from './initialRows'
import type { RecordTable } from './recordTable'

interface Dependencies {
  table: RecordTable
  store: StoreApi<RecordState>
  clock: ServerClock
  /** Called after each stored edit. */
  onEdit(): void
}

/** An undefined value would hide the stored one in the view, and JSON would drop it. */
function omitUndefined<T extends object>(fields: T): T {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined)
  ) as T
}

/** Turns the user's edits into pending changes. */
export function createLocalDatabase(dependencies: Dependencies): LocalDatabase {
  const { table, store, clock, onEdit } = dependencies

  function getEditTime(entry?: Entry): string {
    const earliestTimesMs = [entry?.row, entry?.change].map((previous) =>
      previous ? Date.parse(previous.updatedAt) + 1 : 0
    )
    return new Date(
      Math.max(clock.getTimeMs(), ...earliestTimesMs)
    ).toISOString()
  }

  function createNewEntry<C extends Collection, F extends Partial<Rows[C]>>(
    collection: C,
    id: string,
    fields: F,
    defaults: Omit<Rows[C], keyof F | 'id' | 'updatedAt'>
  ): EntryOf<C> {
    const change = { ...fields, updatedAt: getEditTime() }
    const row = { ...defaults, ...change, id } as unknown as Rows[C]
    return { ...createEntry(collection, id, row), isNew: true, change }
  }

  function addChange<C extends Collection>(
    entry: EntryOf<C>,
    fields: Partial<Rows[C]>
  ): EntryOf<C> {
    const updatedAt = getEditTime(entry)
    const change = { ...entry.change, ...omitUndefined(fields), updatedAt }
    return { ...entry, change, rejection: undefined }
  }

  function requireEntry<C extends Collection>(
    collection: C,
    id: string
  ): EntryOf<C> {
    const entry = table.getEntry(collection, id)
    if (!entry) throw new Error(`No record in ${collection} has the id ${id}`)
    return entry
  }

  /** An item that only the server marks deleted stays editable: the edit may restore it. */
  function isEditable(entry: Entry): boolean {
    if (!isItemEntry(entry)) return !isDeleted(entry)
    const recap = requireEntry('recaps', entry.row.recapId)
    return !isDeletionPending(entry) && !isDeleted(recap)
  }

  async function insertEntry(entry: Entry, path: string): Promise<void> {
    await table.insert({ ...entry, upload: { path, nextStep: 'upload' } })
    onEdit()
  }

  async function writeEdit(buildEntries: () => Entry[]): Promise<void> {
    await table.load()
    await table.write(buildEntries)
    onEdit()
  }

  function updateRecord<C extends Collection>(
    collection: C,
    id: string,
    fields: Partial<Rows[C]>
  ): Promise<void> {
    return writeEdit(() => {
      const entry = requireEntry(collection, id)
      return isEditable(entry) ? [addChange(entry, fields)] : []
    })
  }

  function deleteRecord(
    collection: Exclude<Collection, 'settings'>,
    id: string
  ): Promise<void> {
    return writeEdit(() => {
      const entry = requireEntry(collection, id)
      if (!isEditable(entry)) return []
      const change = { deleted: true, updatedAt: getEditTime(entry) }
      const items = collection === 'recaps' ? table.getItems(id) : []
      return [
        { ...createEntry(collection, id, entry.row), change },
        ...items.map(createItemTombstone),
      ]
    })
  }

  function createItem(
    recapId: string,
    buildEntry: (position: number) => EntryOf<ItemCollection>
  ): Promise<void> {
    return writeEdit(() => {
      if (isDeleted(requireEntry('recaps', recapId))) return []
      const positions = table.getItems(recapId).map(({ row }) => row.position)
      return [buildEntry(Math.max(-1, ...positions) + 1)]
    })
  }

  return {
    store,
    createRecap: ({ id, ...fields }, audioPath) =>
      insertEntry(
        createNewEntry('recaps', id, fields, INITIAL_RECAP),
        audioPath
      ),
    updateRecap: (id, fields) => updateRecord('recaps', id, fields),
    deleteRecap: (id) => deleteRecord('recaps', id),
    createHighlight: (recapId, fields) =>
      createItem(recapId, (position) =>
        createNewEntry(
          'highlights',
          nanoid(),
          { ...fields, recapId, position },
          INITIAL_HIGHLIGHT
        )
      ),
    updateHighlight: (id, fields) => updateRecord('highlights', id, fields),
    deleteHighlight: (id) => deleteRecord('highlights', id),
    createActionItem: (recapId, fields) =>
      createItem(recapId, (position) =>
        createNewEntry(
          'actionItems',
          nanoid(),
          { ...fields, recapId, position },
          INITIAL_ACTION_ITEM
        )
      ),
    updateActionItem: (id, fields) => updateRecord('actionItems', id, fields),
    deleteActionItem: (id) => deleteRecord('actionItems', id),
    createCard: (id, imagePath) =>
      insertEntry(
        createNewEntry('cards', id, { createdAt: getEditTime() }, INITIAL_CARD),
        imagePath
      ),
    updateCard: (id, fields) => updateRecord('cards', id, fields),
    deleteCard: (id) => deleteRecord('cards', id),
    async updateSettings(fields) {
      await table.write(() => [addChange(table.getSettings(), fields)])
      onEdit()
    },
  }
}
