import { z } from 'zod'

import type { KeyValueStorage } from '@/device'

import { readJson, writeJson } from './jsonStorage'

const CHECKPOINT_KEY = 'checkpoint'

const zCheckpoint = z.object({
  cursor: z.string(),
  /** The server's time minus the phone's. */
  clockOffsetMs: z.number(),
  lastSyncedAt: z.string().nullable(),
  /** The app version that skipped a row it could not read. */
  skippedByAppVersion: z.string().optional(),
})

/** How far the local copy has been pulled. */
export type Checkpoint = z.infer<typeof zCheckpoint>

export async function readCheckpoint(
  storage: KeyValueStorage
): Promise<Checkpoint | undefined> {
  return zCheckpoint.safeParse(await readJson(storage, CHECKPOINT_KEY)).data
}

export function writeCheckpoint(
  storage: KeyValueStorage,
  checkpoint: Checkpoint
): Promise<void> {
  return writeJson(storage, CHECKPOINT_KEY, checkpoint)
}

/** Makes the next pull start from the beginning. */
export function removeCheckpoint(storage: KeyValueStorage): Promise<void> {
  return storage.removeMany([CHECKPOINT_KEY])
}
