import { fileContents } from '@test/nativeLibraries/fileSystem'
import { beforeEach, expect, it, vi } from 'vitest'

import { files } from './files'

vi.mock(
  '@dr.pogodin/react-native-fs',
  () => import('@test/nativeLibraries/fileSystem')
)

beforeEach(() => fileContents.clear())

it('moves a file onto an existing one', async () => {
  fileContents.set('/documents/unsent/a.aac', 'new')
  fileContents.set('/documents/cache/a.aac', 'old')

  await files.move('unsent/a.aac', 'cache/a.aac')

  expect([...fileContents]).toEqual([['/documents/cache/a.aac', 'new']])
})

it('keeps the destination when the source of a move is missing', async () => {
  fileContents.set('/documents/cache/a.aac', 'only copy')

  await expect(files.move('unsent/a.aac', 'cache/a.aac')).rejects.toThrow()

  expect(fileContents.get('/documents/cache/a.aac')).toBe('only copy')
})

it('removes a missing file without an error', async () => {
  await expect(files.remove('unsent/a.aac')).resolves.toBeUndefined()
})

it('reports no size for a missing file', async () => {
  expect(await files.getSize('unsent/a.aac')).toBeNull()
})

it('lists a missing directory as empty', async () => {
  expect(await files.listFiles('unsent')).toEqual([])
})
