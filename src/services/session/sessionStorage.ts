import { z } from 'zod'

import type { User } from '@/api/generated'
import { zUser } from '@/api/generated/zod.gen'
import { parseJson } from '@/api/parseJson'
import type { DeviceServices } from '@/device'

import { readJson, writeJson } from '../database/jsonStorage'
import { createSerialQueue } from '../scheduling/serialQueue'

const USER_KEY = 'user'

const zKeychainEntry = z.object({
  userId: z.string(),
  refreshToken: z.string(),
})

/**
 * The signed-in user and the refresh token. The keychain outlives an uninstall on iOS, so a token
 * counts only together with the stored user that it names.
 */
export interface SessionStorage {
  readUser(): Promise<User | undefined>
  writeUser(user: User): Promise<void>
  removeUser(): Promise<void>
  /** Resolves null if `userId` has no token, and rejects while the keychain is unreadable. */
  readRefreshToken(userId: string): Promise<string | null>
  /** Resolves false if the keychain refuses the write. */
  writeRefreshToken(userId: string, refreshToken: string): Promise<boolean>
  /** Never rejects: a token that stays behind is revoked or has no stored user. */
  removeRefreshToken(): Promise<void>
}

export function createSessionStorage(device: DeviceServices): SessionStorage {
  const { keychain } = device
  const storage = device.openStorage('session')
  const runSerially = createSerialQueue()
  return {
    readUser: async () =>
      zUser.safeParse(await readJson(storage, USER_KEY)).data,
    writeUser: (user) => writeJson(storage, USER_KEY, user),
    removeUser: () => storage.removeMany([USER_KEY]),
    async readRefreshToken(userId) {
      const text = await runSerially(() => keychain.getRefreshToken())
      const entry = zKeychainEntry.safeParse(parseJson(text)).data
      return entry?.userId === userId ? entry.refreshToken : null
    },
    writeRefreshToken: (userId, refreshToken) =>
      runSerially(() =>
        keychain.setRefreshToken(JSON.stringify({ userId, refreshToken }))
      ).then(
        () => true,
        () => false
      ),
    removeRefreshToken: () =>
      runSerially(() => keychain.removeRefreshToken()).catch(() => undefined),
  }
}
