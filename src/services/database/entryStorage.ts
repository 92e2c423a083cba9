import { z } from 'zod'

import { parseJson } from '@/api/parseJson'
import type { KeyValueStorage } from '@/device'

import { removeCheckpoint } from './checkpoint'
import {
  FORMAT_VERSION,
  getEntryKey,
  RECORD_KEY_PREFIX,
  validateEntry,
} from './entry'
import type { Entry } from './entry'

const MAX_BATCH_SIZE = 500
const INVALID_KEY_PREFIX = 'invalid/'

const zSentEntry = z.object({
  version: z.literal(FORMAT_VERSION),
  change: z.never().optional(),
  upload: z.never().optional(),
})

function splitIntoBatches<T>(values: readonly T[]): T[][] {
  const batchCount = Math.ceil(values.length / MAX_BATCH_SIZE)
  return Array.from({ length: batchCount }, (_, index) =>
    values.slice(index * MAX_BATCH_SIZE, (index + 1) * MAX_BATCH_SIZE)
  )
}

export async function removeKeys(
  storage: KeyValueStorage,
  keys: readonly string[]
): Promise<void> {
  for (const batch of splitIntoBatches(keys)) await storage.removeMany(batch)
}

export async function writeEntries(
  storage: KeyValueStorage,
  entries: readonly Entry[]
): Promise<void> {
  for (const batch of splitIntoBatches(entries)) {
    await storage.setMany(
      Object.fromEntries(
        batch.map((entry) => [getEntryKey(entry), JSON.stringify(entry)])
      )
    )
  }
}

/**
 * Removes an invalid entry and the sync cursor, so that the next pull brings the server's row.
 * An entry that may hold unsent data is first copied to a key that no pull overwrites.
 */
async function quarantineEntry(
  storage: KeyValueStorage,
  key: string,
  text: string
): Promise<void> {
  await removeCheckpoint(storage)
  if (!zSentEntry.safeParse(parseJson(text)).success) {
    await storage.setMany({ [INVALID_KEY_PREFIX + key]: text })
  }
  await storage.removeMany([key])
}

/** Returns every valid entry by its key, and quarantines the invalid ones. */
export async function readEntries(
  storage: KeyValueStorage
): Promise<Map<string, Entry>> {
  const allKeys = await storage.getAllKeys()
  const keys = allKeys.filter((key) => key.startsWith(RECORD_KEY_PREFIX))
  const entries = new Map<string, Entry>()
  for (const batch of splitIntoBatches(keys)) {
    const texts = await storage.getMany(batch)
    for (const key of batch) {
      const entry = validateEntry(parseJson(texts[key]))
      if (entry) entries.set(key, entry)
      // On a full disk the entry stays where it is, and the next launch tries again.
      else
        await quarantineEntry(storage, key, texts[key] ?? '').catch(
          () => undefined
        )
    }
  }
  return entries
}
