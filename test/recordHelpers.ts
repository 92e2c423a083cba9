import { beforeEach, vi } from 'vitest'

import type { RecapView } from '@/services/records'
import type { AccountServices, NewRecap } from '@/services/types'

import { buildNewRecap } from './builders'
import type { FakeDevice } from './fakes'

interface Phone {
  account: AccountServices
  device: FakeDevice
}

/** Saves a recording as the Record screen does, and returns its id and audio path. */
export async function recordRecap(
  { account, device }: Phone,
  overrides: Partial<NewRecap> = {},
  audio?: Uint8Array
): Promise<{ id: string; path: string }> {
  const recap = buildNewRecap(overrides)
  const path = account.media.getUnsentPath(recap.id, 'aac')
  device.disk.writeFile(path, audio)
  await account.database.createRecap(recap, path)
  return { id: recap.id, path }
}

/** Saves a cropped card image as the Scan screen does. */
export async function scanCard(
  { account, device }: Phone,
  id: string,
  image?: Uint8Array
): Promise<void> {
  const path = account.media.getUnsentPath(id, 'jpg')
  device.disk.writeFile(path, image)
  await account.database.createCard(id, path)
}

export function getRecap(
  { account }: Pick<Phone, 'account'>,
  id: string
): RecapView | undefined {
  return account.database.store.getState().recaps.get(id)
}

/** Gives each test of the file fake timers. */
export function enableFakeTimers(): void {
  beforeEach(() => {
    vi.useFakeTimers()
    return () => vi.useRealTimers()
  })
}

/** Runs the fake timers for `durationMs`, and all work that they or earlier calls started. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await vi.advanceTimersByTimeAsync(durationMs)
}
