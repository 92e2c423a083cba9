import type { StoreApi } from 'zustand'

import type { AccountServices, SessionService } from '@/services/types'

import type { FakeDevice } from './fakes'

/** Resolves once `isReached` holds for the store's state. It uses no timer. */
export function waitForState<State>(
  store: StoreApi<State>,
  isReached: (state: State) => unknown
): Promise<void> {
  return new Promise((resolve) => {
    if (isReached(store.getState())) return resolve()
    const unsubscribe = store.subscribe((state) => {
      if (!isReached(state)) return
      unsubscribe()
      resolve()
    })
  })
}

export function getAccount(session: SessionService): AccountServices {
  const state = session.store.getState()
  if (state.phase !== 'signedIn') {
    throw new Error(`Expected the signedIn phase, but it is ${state.phase}`)
  }
  return state.account
}

/** Restores the stored session and waits for its local copy. */
export async function restoreAccount(
  session: SessionService
): Promise<AccountServices> {
  await session.restore()
  const account = getAccount(session)
  await waitForState(account.database.store, (state) => state.isLoaded)
  return account
}

export function listStoredKeys(device: FakeDevice): string[] {
  return [...device.disk.databases.values()].flatMap((values) => [
    ...values.keys(),
  ])
}
