import { vi } from 'vitest'

// Stands in for @dr.pogodin/react-native-fs, with the stricter behaviour of the two platforms.

/** File contents by absolute path, one character per byte. */
export const fileContents = new Map<string, string>()

export const DocumentDirectoryPath = '/documents'
export const CachesDirectoryPath = '/caches'

export const mkdir = vi.fn(async () => {})
export const downloadFile = vi.fn()
export const stopDownload = vi.fn()

export async function exists(path: string) {
  return fileContents.has(path.replace('file://', ''))
}

export async function readFile(path: string) {
  const content = fileContents.get(path.replace('file://', ''))
  if (content === undefined) throw new Error(`ENOENT: ${path}`)
  return content
}

export async function stat(path: string) {
  return { size: (await readFile(path)).length }
}

export async function unlink(path: string) {
  if (!fileContents.delete(path.replace('file://', '')))
    throw new Error(`ENOENT: ${path}`)
}

export async function moveFile(sourcePath: string, destinationPath: string) {
  if (fileContents.has(destinationPath))
    throw new Error(`EEXIST: ${destinationPath}`)
  fileContents.set(destinationPath, await readFile(sourcePath))
  await unlink(sourcePath)
}
