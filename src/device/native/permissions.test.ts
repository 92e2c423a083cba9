import { Platform } from '@test/nativeLibraries/reactNative'
import { requestMultiple } from 'react-native-permissions'
import { expect, it, vi } from 'vitest'

import { permissions } from './permissions'

vi.mock('react-native', () => import('@test/nativeLibraries/reactNative'))
vi.mock('react-native-permissions', () => ({
  PERMISSIONS: {
    ANDROID: { READ_CONTACTS: 'read', WRITE_CONTACTS: 'write' },
    IOS: { CONTACTS: 'contacts' },
  },
  requestMultiple: vi.fn(async () => ({})),
}))

it('asks Android to read and to write contacts', async () => {
  Platform.OS = 'android'

  await permissions.request('contacts')

  expect(requestMultiple).toHaveBeenLastCalledWith(['read', 'write'])
})

it.each([
  [{ contacts: 'granted' }, true],
  [{ contacts: 'limited' }, true],
  [{ contacts: 'blocked' }, false],
  [{ contacts: 'unavailable' }, false],
  [{ read: 'denied', write: 'granted' }, false],
])('treats the statuses %j as granted: %s', async (statuses, expected) => {
  requestMultiple.mockResolvedValue(statuses)

  expect(await permissions.request('contacts')).toBe(expected)
})
