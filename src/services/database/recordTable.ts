import type { Settings } from '@/api/generated'
import type { KeyValueStorage } from '@/device'

import { createSerialQueue } from '../scheduling/serialQueue'
import {
  createEntry,
  getEntryKey,
  isItemEntry,
  isUnsent,
  SETTINGS_ID,
  validateEntry,
} from './entry'
import type { Collection, Entry, EntryOf, ItemEntry } from './entry'
import { readEntries, writeEntries } from './entryStorage'
import { readJson } from './jsonStorage'

/** One account's entries, held in memory and written through to storage. */
export interface RecordTable {
  /** Reads storage once. After a failure, the next call reads again. */
  load(): Promise<void>
  isLoaded(): boolean
  getEntry<C extends Collection>(
    collection: C,
    id: string
  ): EntryOf<C> | undefined
  /** Available before `load` finishes. */
  getSettings(): EntryOf<'settings'>
  getItems(recapId: string): readonly ItemEntry[]
  getAllEntries(): Entry[]
  getUnsentEntries(): Entry[]
  /** Stores `entry` unless its key exists. Does not wait for `load`. */
  insert(entry: Entry): Promise<void>
  /**
   * Stores the entries that `buildEntries` returns. It runs after every earlier write, so it sees
   * their results. Memory changes only after storage does.
   */
  write(buildEntries: () => Entry[]): Promise<void>
  /** Reports the entries of each write, and every entry after `load`. */
  subscribe(listener: (entries: readonly Entry[]) => void): void
  /** Resolves once the queued writes have settled. */
  flush(): Promise<void>
}

export async function openRecordTable(
  storage: KeyValueStorage,
  initialSettings: Settings
): Promise<RecordTable> {
  let entries = new Map<string, Entry>()
  const unsentEntries = new Map<string, Entry>()
  const itemsByRecapId = new Map<string, ItemEntry[]>()
  const listeners: ((entries: readonly Entry[]) => void)[] = []
  const runSerially = createSerialQueue()
  let loading: Promise<void> | undefined
  let isLoaded = false

  const defaultSettings = createEntry('settings', SETTINGS_ID, initialSettings)
  const settingsKey = getEntryKey(defaultSettings)
  const storedSettings = validateEntry(await readJson(storage, settingsKey))
  storeInMemory(storedSettings ?? defaultSettings)

  function indexEntry(key: string, entry: Entry, replacedEntry?: Entry): void {
    if (isUnsent(entry)) unsentEntries.set(key, entry)
    else if (replacedEntry) unsentEntries.delete(key)

    if (!isItemEntry(entry)) return
    const items = itemsByRecapId.get(entry.row.recapId)
    const index = items?.indexOf(replacedEntry as ItemEntry) ?? -1
    if (!items) itemsByRecapId.set(entry.row.recapId, [entry])
    else if (index === -1) items.push(entry)
    else items[index] = entry
  }

  function storeInMemory(entry: Entry): void {
    const key = getEntryKey(entry)
    indexEntry(key, entry, entries.get(key))
    entries.set(key, entry)
  }

  async function loadEntries(): Promise<void> {
    const loadedEntries = await readEntries(storage)
    // An entry that was written during the read is newer than the one that was read.
    entries.forEach((entry, key) => loadedEntries.set(key, entry))
    entries = loadedEntries
    itemsByRecapId.clear()
    entries.forEach((entry, key) => indexEntry(key, entry))
    isLoaded = true
    notifyListeners([...entries.values()])
  }

  function notifyListeners(changedEntries: readonly Entry[]): void {
    for (const listener of listeners) listener(changedEntries)
  }

  async function commitEntries(changedEntries: Entry[]): Promise<void> {
    if (changedEntries.length === 0) return
    await writeEntries(storage, changedEntries)
    changedEntries.forEach(storeInMemory)
    notifyListeners(changedEntries)
  }

  return {
    load() {
      loading ??= loadEntries().catch((error: unknown) => {
        loading = undefined
        throw error
      })
      return loading
    },
    isLoaded: () => isLoaded,
    getEntry: <C extends Collection>(collection: C, id: string) =>
      entries.get(getEntryKey({ collection, id })) as EntryOf<C> | undefined,
    getSettings: () => entries.get(settingsKey) as EntryOf<'settings'>,
    getItems: (recapId) => itemsByRecapId.get(recapId) ?? [],
    getAllEntries: () => [...entries.values()],
    getUnsentEntries: () => [...unsentEntries.values()],
    insert: (entry) =>
      runSerially(async () => {
        const storedValue = await readJson(storage, getEntryKey(entry))
        if (storedValue === null) await commitEntries([entry])
      }),
    write: (buildEntries) => runSerially(() => commitEntries(buildEntries())),
    subscribe: (listener) => listeners.push(listener),
    flush: () => runSerially(async () => undefined),
  }
}
