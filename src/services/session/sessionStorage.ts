import { z } from 'zod'

import type { User } from '@/api/generated'
import { zUser } from '@/api/generated/zod.gen'
import type { DeviceServices } from '@/device'

import { readJson } from '../database/jsonStorage'

const USER_KEY = 'user'
const COPY_OWNER_KEY = 'copyOwnerId'

/**
 * The signed-in user, and the id of the user whose synchronized copy is on the phone. An owner
 * without a user marks an unfinished sign-out. Signing out only removes keys, so a full disk does
 * not prevent it.
 */
export interface SessionStorage {
  readUser(): Promise<User | undefined>
  /** Also makes `user` the owner of the copy. */
  writeUser(user: User): Promise<void>
  removeUser(): Promise<void>
  readCopyOwnerId(): Promise<string | undefined>
  removeCopyOwnerId(): Promise<void>
}

export function createSessionStorage(device: DeviceServices): SessionStorage {
  const storage = device.openStorage('session')
  return {
    readUser: async () =>
      zUser.safeParse(await readJson(storage, USER_KEY)).data,
    writeUser: (user) =>
      storage.setMany({
        [USER_KEY]: JSON.stringify(user),
        [COPY_OWNER_KEY]: JSON.stringify(user.id),
      }),
    removeUser: () => storage.removeMany([USER_KEY]),
    readCopyOwnerId: async () =>
      z.string().safeParse(await readJson(storage, COPY_OWNER_KEY)).data,
    removeCopyOwnerId: () => storage.removeMany([COPY_OWNER_KEY]),
  }
}
