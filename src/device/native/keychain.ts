import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain'

import type { Keychain } from '@/device'

const service = 'app.boothnote.session'

export const keychain: Keychain = {
  async getRefreshToken() {
    const entry = await getGenericPassword({ service })
    return entry ? entry.password : null
  },
  async setRefreshToken(token) {
    await setGenericPassword('refreshToken', token, {
      service,
      // The token must not reach another phone through a backup.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    })
  },
  async removeRefreshToken() {
    await resetGenericPassword({ service })
  },
}
