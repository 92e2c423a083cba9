import {
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  readDir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs'

import type { FileStore } from '@/device'

export function toAbsolutePath(path: string): string {
  return `${DocumentDirectoryPath}/${path}`
}

export function toFileUri(path: string): string {
  return `file://${toAbsolutePath(path)}`
}

/** The server holds the durable copy, and a restored backup would not match the local database. */
export function createParentDirectory(path: string): Promise<void> {
  const absolutePath = toAbsolutePath(path)
  return mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')), {
    NSURLIsExcludedFromBackupKey: true,
  })
}

export async function removeIfExists(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) await unlink(absolutePath)
}

/** Moves a file from anywhere on the phone to the relative `path`. */
export async function importFile(
  absoluteSourcePath: string,
  path: string
): Promise<void> {
  // The destination may be the only copy when a move is repeated.
  if (!(await exists(absoluteSourcePath))) {
    throw new Error(`Cannot move a missing file to path "${path}"`)
  }
  await createParentDirectory(path)
  // iOS refuses to move onto an existing file.
  await removeIfExists(toAbsolutePath(path))
  await moveFile(absoluteSourcePath, toAbsolutePath(path))
}

export const files: FileStore = {
  getUri: async (path) => toFileUri(path),
  async getSize(path) {
    const absolutePath = toAbsolutePath(path)
    return (await exists(absolutePath)) ? (await stat(absolutePath)).size : null
  },
  async listFiles(directory) {
    const absolutePath = toAbsolutePath(directory)
    if (!(await exists(absolutePath))) return []
    return (await readDir(absolutePath))
      .filter((entry) => entry.isFile())
      .map(({ name, size, mtime }) => ({
        name,
        sizeBytes: size,
        modifiedAtMs: mtime?.getTime() ?? 0,
      }))
  },
  move: (sourcePath, destinationPath) =>
    importFile(toAbsolutePath(sourcePath), destinationPath),
  remove: (path) => removeIfExists(toAbsolutePath(path)),
  getFreeBytes: async () => (await getFSInfo()).freeSpace,
}
