import type { FileStore, KeyValueStorage } from '@/device'

const MAX_BATCH_SIZE = 500

interface FakeFile {
  content: Uint8Array
  modifiedAtMs: number
}

/** The phone's databases and files. */
export interface FakeDisk {
  /** While true, every database write and file creation rejects. */
  isFull: boolean
  databases: Map<string, Map<string, string>>
  files: Map<string, FakeFile>
  writeFile(path: string, content?: Uint8Array): void
}

function assertWritable(disk: FakeDisk): void {
  if (disk.isFull) throw new Error('ENOSPC: no space left on device')
}

function assertBatchSize(keys: string[]): void {
  if (keys.length > MAX_BATCH_SIZE) {
    throw new Error(`A batch of ${keys.length} keys exceeds ${MAX_BATCH_SIZE}`)
  }
}

export function createFakeDisk(): FakeDisk {
  let writeCount = 0
  const disk: FakeDisk = {
    isFull: false,
    databases: new Map(),
    files: new Map(),
    writeFile(path, content = new Uint8Array(1000)) {
      assertWritable(disk)
      writeCount += 1
      disk.files.set(path, { content, modifiedAtMs: writeCount })
    },
  }
  return disk
}

export function openFakeStorage(disk: FakeDisk, name: string): KeyValueStorage {
  const values = disk.databases.get(name) ?? new Map<string, string>()
  disk.databases.set(name, values)
  return {
    getAllKeys: async () => [...values.keys()],
    async getMany(keys) {
      assertBatchSize(keys)
      const texts: Record<string, string | null> = {}
      for (const key of keys) texts[key] = values.get(key) ?? null
      return texts
    },
    async setMany(entries) {
      assertWritable(disk)
      assertBatchSize(Object.keys(entries))
      for (const [key, value] of Object.entries(entries)) values.set(key, value)
    },
    async removeMany(keys) {
      assertBatchSize(keys)
      for (const key of keys) values.delete(key)
    },
    clear: async () => values.clear(),
  }
}

export function createFakeFileStore(disk: FakeDisk): FileStore {
  return {
    getUri: async (path) => `file:///${path}`,
    getSize: async (path) => disk.files.get(path)?.content.length ?? null,
    listFiles: async (directory) =>
      [...disk.files]
        .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === directory)
        .map(([path, { content, modifiedAtMs }]) => ({
          name: path.slice(directory.length + 1),
          sizeBytes: content.length,
          modifiedAtMs,
        })),
    async move(sourcePath, destinationPath) {
      const file = disk.files.get(sourcePath)
      if (!file) throw new Error(`ENOENT: ${sourcePath} does not exist`)
      disk.files.delete(sourcePath)
      disk.files.set(destinationPath, file)
    },
    async remove(removedPath) {
      for (const path of disk.files.keys()) {
        if (`${path}/`.startsWith(`${removedPath}/`)) disk.files.delete(path)
      }
    },
    getFreeBytes: async () => (disk.isFull ? 0 : 8_000_000_000),
  }
}
