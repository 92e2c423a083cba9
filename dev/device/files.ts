import { createStore, del, entries, get, set } from 'idb-keyval'

import type { FileStore, FileTransfer } from '@/device'

import { previewControls } from '../controls'

interface StoredFile {
  blob: Blob
  modifiedAtMs: number
  /** Set by the recorder, since a browser cannot measure an unfinished MP4 file. */
  durationMs?: number
}

const FREE_BYTES = 8e9

const fileTable = createStore('preview-files', 'files')

export async function writeFile(
  path: string,
  blob: Blob,
  durationMs?: number
): Promise<void> {
  if (previewControls.phone.getState().isDiskFull) {
    throw new Error(`No space left on device for path "${path}"`)
  }
  await set(path, { blob, modifiedAtMs: Date.now(), durationMs }, fileTable)
}

export function findFile(path: string): Promise<StoredFile | undefined> {
  return get<StoredFile>(path, fileTable)
}

export async function readFile(path: string): Promise<StoredFile> {
  const file = await findFile(path)
  if (!file) throw new Error(`No file at path "${path}"`)
  return file
}

async function listDescendants(
  directory: string
): Promise<[string, StoredFile][]> {
  const allFiles = await entries<string, StoredFile>(fileTable)
  return allFiles.filter(([path]) => path.startsWith(`${directory}/`))
}

export const files: FileStore = {
  getUri: async (path) => URL.createObjectURL((await readFile(path)).blob),
  getSize: async (path) => (await findFile(path))?.blob.size ?? null,
  async listFiles(directory) {
    return (await listDescendants(directory))
      .map(([path, file]) => ({
        name: path.slice(directory.length + 1),
        sizeBytes: file.blob.size,
        modifiedAtMs: file.modifiedAtMs,
      }))
      .filter(({ name }) => !name.includes('/'))
  },
  async move(sourcePath, destinationPath) {
    await set(destinationPath, await readFile(sourcePath), fileTable)
    await del(sourcePath, fileTable)
  },
  async remove(path) {
    await del(path, fileTable)
    for (const [descendantPath] of await listDescendants(path)) {
      await del(descendantPath, fileTable)
    }
  },
  getFreeBytes: async () =>
    previewControls.phone.getState().isDiskFull ? 0 : FREE_BYTES,
}

export const transfer: FileTransfer = {
  async upload({ url, path, headers }) {
    const { blob } = await readFile(path)
    const response = await fetch(url, { method: 'PUT', headers, body: blob })
    return { status: response.status, body: await response.text() }
  },
  async download({ url, path, headers }) {
    const response = await fetch(url, { headers })
    if (response.status === 200) await writeFile(path, await response.blob())
    return { status: response.status }
  },
}
