import type { DeviceServices, KeyValueStorage } from '@/device'

import { removeCheckpoint } from '../database/checkpoint'
import { getRecapId, isUnsent } from '../database/entry'
import type { Entry } from '../database/entry'
import { readEntries, removeKeys } from '../database/entryStorage'
import { isErasableValueKey } from '../database/localValues'
import { getMediaDirectories, getOwnerId } from '../upload/mediaPaths'

export function openAccountStorage(
  device: DeviceServices,
  userId: string
): KeyValueStorage {
  return device.openStorage(`account-${userId}`)
}

/** Erases what the server can restore. A recap with anything unsent stays with its items and audio. */
export async function eraseSyncedData(
  device: DeviceServices,
  userId: string
): Promise<void> {
  const storage = openAccountStorage(device, userId)
  const entries = await readEntries(storage)
  const unsentRecapIds = new Set(
    [...entries.values()].filter(isUnsent).map(getRecapId)
  )
  unsentRecapIds.delete(null)
  const isKept = (entry: Entry): boolean =>
    isUnsent(entry) || unsentRecapIds.has(getRecapId(entry))
  const erasedKeys = (await storage.getAllKeys()).filter((key) => {
    const entry = entries.get(key)
    return entry ? !isKept(entry) : isErasableValueKey(key)
  })

  // The cursor goes first: if the app is killed here, the next pull restores the erased rows.
  await removeCheckpoint(storage)
  await removeKeys(storage, erasedKeys)

  const directories = getMediaDirectories(userId)
  const keptIds = new Set(
    [...entries.values()].filter(isKept).map(({ id }) => id)
  )
  for (const { name } of await device.files.listFiles(directories.cache)) {
    if (!keptIds.has(getOwnerId(name))) {
      await device.files.remove(`${directories.cache}/${name}`)
    }
  }
  await device.files.remove(directories.export)
}

export async function eraseAllData(
  device: DeviceServices,
  userId: string
): Promise<void> {
  await openAccountStorage(device, userId).clear()
  await device.files.remove(getMediaDirectories(userId).root)
}
