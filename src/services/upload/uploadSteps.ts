import type { FileApi } from '@/api/fileApi'
import { processCard, processRecap } from '@/api/generated'
import type { Client } from '@/api/generated/client'
import { MAX_MEDIA_BYTES } from '@/api/limits'
import { RequestError } from '@/api/requestError'

import { createEntry, getRemoteKey } from '../database/entry'
import type { Entry, MediaEntry, PendingUpload } from '../database/entry'
import type { RecordTable } from '../database/recordTable'
import type { Replicator } from '../sync/replicator'
import { getMediaKey } from './mediaPaths'
import { createMissingMediaError } from './mediaStore'
import type { MediaStore } from './mediaStore'

/**
 * Performs the remaining steps for a pushed record, storing progress after each. A permanent
 * failure is stored with the record; a transient one rejects.
 */
export type RunUploadSteps = (entry: MediaEntry) => Promise<void>

interface Dependencies {
  client: Client
  fileApi: FileApi
  table: RecordTable
  replicator: Replicator
  media: MediaStore
}

const TRANSIENT_CLIENT_STATUSES = [401, 408, 429]

function isPermanentFailure(error: unknown): error is RequestError {
  if (!(error instanceof RequestError)) return false
  const { code, status } = error
  if (code === 'media_missing' || code === 'payload_too_large') return true
  // `unavailable` also covers a captive portal's or a proxy's answer, whatever its status.
  if (code === 'unavailable' || status === null) return false
  return status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(status)
}

export function createUploadSteps(dependencies: Dependencies): RunUploadSteps {
  const { client, fileApi, table, replicator, media } = dependencies

  /** Does nothing if the record was deleted meanwhile. */
  function storeProgress(
    { collection, id }: MediaEntry,
    getProgress: (upload: PendingUpload) => PendingUpload | undefined
  ): Promise<void> {
    return table.write(() => {
      const entry = table.getEntry(collection, id)
      return entry?.upload
        ? [{ ...entry, upload: getProgress(entry.upload) }]
        : []
    })
  }

  async function uploadFile(entry: MediaEntry): Promise<void> {
    const file = await media.findFile(entry)
    if (!file) {
      if (getRemoteKey(entry)) return
      throw createMissingMediaError()
    }
    // The server closes the connection on an oversized body, which would look transient.
    if (file.sizeBytes > MAX_MEDIA_BYTES) {
      throw new RequestError({
        code: 'payload_too_large',
        message: 'The file is larger than 10 MB.',
      })
    }
    const key = getMediaKey(entry.id, file.path)
    if ((await fileApi.uploadMedia(key, file.path)) !== file.sizeBytes) {
      throw new RequestError({
        code: 'size_mismatch',
        message: 'The upload was incomplete. It will be sent again.',
      })
    }
  }

  async function requestProcessing(entry: MediaEntry): Promise<Entry> {
    const { collection, id } = entry
    const startProcessing = collection === 'recaps' ? processRecap : processCard
    const { data } = await startProcessing({ client, path: { id } })
    return createEntry(collection, id, data)
  }

  return async (entry) => {
    try {
      if (entry.upload?.nextStep === 'upload') {
        await uploadFile(entry)
        await storeProgress(entry, ({ path }) => ({
          path,
          nextStep: 'process',
        }))
      }
      if (!table.getEntry(entry.collection, entry.id)?.upload) return
      await media.moveToCache(entry)
      await replicator.fetchRow(() => requestProcessing(entry))
      await storeProgress(entry, () => undefined)
    } catch (error) {
      if (!isPermanentFailure(error)) throw error
      const failure = { code: error.code, message: error.message }
      await storeProgress(entry, (upload) => ({ ...upload, failure }))
    }
  }
}
