import { getGenericPassword, setGenericPassword } from 'react-native-keychain'
import { expect, it, vi } from 'vitest'

import { keychain } from './keychain'

vi.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  getGenericPassword: vi.fn(),
  setGenericPassword: vi.fn(),
}))

it('stores the token for this device only', async () => {
  await keychain.setRefreshToken('token')

  expect(setGenericPassword.mock.lastCall[2].accessible).toBe('thisDeviceOnly')
})

it('returns null without an entry', async () => {
  getGenericPassword.mockResolvedValue(false)

  expect(await keychain.getRefreshToken()).toBeNull()
})

it('rejects while the keychain is locked', async () => {
  getGenericPassword.mockRejectedValue(
    new Error('E_AUTH_INTERACTION_NOT_ALLOWED')
  )

  await expect(keychain.getRefreshToken()).rejects.toThrow()
})
