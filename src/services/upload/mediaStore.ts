import type { FileApi } from '@/api/fileApi'
import { RequestError } from '@/api/requestError'
import type { DeviceServices } from '@/device'

import {
  getRemoteKey,
  isDeleted,
  isMediaEntry,
  MEDIA_COLLECTIONS,
} from '../database/entry'
import type { MediaEntry } from '../database/entry'
import type { RecordTable } from '../database/recordTable'
import { createSerialQueue } from '../scheduling/serialQueue'
import type { MediaLibrary } from '../types'
import { getMediaKey, getOwnerId } from './mediaPaths'
import type { MediaDirectories } from './mediaPaths'

export const MAX_CACHE_BYTES = 200 * 1024 * 1024
const EXPORT_FILE_NAME = 'boothnote-export.zip'

export interface MediaStore extends MediaLibrary {
  /** Returns the record's file in the unsent directory or the cache, or null. */
  findFile(
    entry: MediaEntry
  ): Promise<{ path: string; sizeBytes: number } | null>
  /** Moves a file that the server has confirmed out of the unsent directory. */
  moveToCache(entry: MediaEntry): Promise<void>
}

interface Dependencies {
  device: DeviceServices
  directories: MediaDirectories
  table: RecordTable
  fileApi: FileApi
}

export function createMissingMediaError(): RequestError {
  return new RequestError({
    code: 'media_missing',
    message: 'The file isn’t on this phone and hasn’t been uploaded.',
  })
}

export function createMediaStore(dependencies: Dependencies): MediaStore {
  const { device, directories, table, fileApi } = dependencies
  const { files } = device
  // Orders lookups, moves and removals, so that a file is never missed while it moves.
  const runSerially = createSerialQueue()
  const downloads = new Map<string, Promise<void>>()

  function getCachePath(entry: MediaEntry): string | null {
    const capturePath = entry.upload?.path
    const key = capturePath
      ? getMediaKey(entry.id, capturePath)
      : getRemoteKey(entry)
    return key && `${directories.cache}/${key}`
  }

  function isOwnerDeleted(fileName: string): boolean {
    const id = getOwnerId(fileName)
    const entry = table.getEntry('recaps', id) ?? table.getEntry('cards', id)
    return entry !== undefined && isDeleted(entry)
  }

  async function removeDeletedFiles(): Promise<void> {
    for (const directory of [directories.unsent, directories.cache]) {
      for (const { name } of await files.listFiles(directory)) {
        if (isOwnerDeleted(name)) await files.remove(`${directory}/${name}`)
      }
    }
  }

  /** Evicts the oldest files, and the one at `addedPath` if its record was deleted meanwhile. */
  async function trimCache(addedPath: string): Promise<void> {
    const cachedFiles = await files.listFiles(directories.cache)
    cachedFiles.sort(
      (first, second) => second.modifiedAtMs - first.modifiedAtMs
    )
    let totalBytes = 0
    for (const { name, sizeBytes } of cachedFiles) {
      const path = `${directories.cache}/${name}`
      totalBytes += sizeBytes
      const isEvicted =
        path === addedPath ? isOwnerDeleted(name) : totalBytes > MAX_CACHE_BYTES
      if (isEvicted) await files.remove(path)
    }
  }

  const findFile: MediaStore['findFile'] = (entry) =>
    runSerially(async () => {
      for (const path of [entry.upload?.path, getCachePath(entry)]) {
        const sizeBytes = path ? await files.getSize(path) : null
        if (path && sizeBytes !== null) return { path, sizeBytes }
      }
      return null
    })

  /** A download that finishes after sign-out rejects, but has written its file. */
  async function removeOnFailure(
    download: Promise<void>,
    path: string
  ): Promise<void> {
    try {
      await download
    } catch (error) {
      await files.remove(path)
      throw error
    }
  }

  async function downloadToCache(key: string, path: string): Promise<void> {
    await removeOnFailure(fileApi.downloadMedia(key, path), path)
    await runSerially(() => trimCache(path))
  }

  table.subscribe((entries) => {
    if (entries.some((entry) => isMediaEntry(entry) && isDeleted(entry))) {
      runSerially(removeDeletedFiles).catch((error: unknown) =>
        device.crashReporter.reportError(error)
      )
    }
  })

  return {
    findFile,
    moveToCache: (entry) =>
      runSerially(async () => {
        const capturePath = entry.upload?.path
        const cachePath = getCachePath(entry)
        if (!capturePath || !cachePath) return
        if ((await files.getSize(capturePath)) === null) return
        await files.move(capturePath, cachePath)
        await trimCache(cachePath)
      }),
    getUnsentPath: (id, extension) =>
      `${directories.unsent}/${id}.${extension}`,
    async loadMedia(kind, id) {
      const collection = MEDIA_COLLECTIONS[kind]
      if (!table.getEntry(collection, id)) await table.load()
      const entry = table.getEntry(collection, id)
      if (!entry || isDeleted(entry)) throw createMissingMediaError()

      const file = await findFile(entry)
      if (file) return file.path

      const key = getRemoteKey(entry)
      if (!key) throw createMissingMediaError()
      const path = `${directories.cache}/${key}`
      const download =
        downloads.get(key) ??
        downloadToCache(key, path).finally(() => downloads.delete(key))
      downloads.set(key, download)
      await download
      return path
    },
    async downloadExport() {
      const path = `${directories.export}/${EXPORT_FILE_NAME}`
      await removeOnFailure(fileApi.downloadExport(path), path)
      return path
    },
  }
}
