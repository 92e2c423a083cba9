import Share from 'react-native-share'
import { expect, it, vi } from 'vitest'

import { externalApps } from './externalApps'

vi.mock(
  '@dr.pogodin/react-native-fs',
  () => import('@test/nativeLibraries/fileSystem')
)
vi.mock('react-native', () => import('@test/nativeLibraries/reactNative'))
vi.mock('react-native-share', () => ({ default: { open: vi.fn() } }))

it('shares a file by its URI, and treats dismissal as success', async () => {
  await externalApps.shareFile('export.zip', 'application/zip')

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///documents/export.zip',
    type: 'application/zip',
    failOnCancel: false,
  })
})
