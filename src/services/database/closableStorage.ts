import type { KeyValueStorage } from '@/device'

import { createSerialQueue } from '../scheduling/serialQueue'

export interface ClosableStorage extends KeyValueStorage {
  /** Waits for the running writes and rejects later ones, so that none outlives an erasure. */
  close(): Promise<void>
}

export function createClosableStorage(
  storage: KeyValueStorage
): ClosableStorage {
  const runSerially = createSerialQueue()
  let isClosed = false

  function runWrite(write: () => Promise<void>): Promise<void> {
    return isClosed
      ? Promise.reject(new Error('The account storage is closed'))
      : runSerially(write)
  }

  return {
    getAllKeys: () => storage.getAllKeys(),
    getMany: (keys) => storage.getMany(keys),
    setMany: (entries) => runWrite(() => storage.setMany(entries)),
    removeMany: (keys) => runWrite(() => storage.removeMany(keys)),
    clear: () => runWrite(() => storage.clear()),
    close() {
      isClosed = true
      return runSerially(async () => undefined)
    },
  }
}
