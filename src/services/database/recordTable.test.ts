import { getAccount, restoreAccount, waitForState } from '@test/accountHelpers'
import { buildRecap } from '@test/builders'
import type { FakeDevice } from '@test/fakes'
import { createTestSession, openTestAccount } from '@test/openTestAccount'
import { getRecap, recordRecap } from '@test/recordHelpers'
import { describe, expect, it } from 'vitest'

const recaps = [buildRecap({ id: 'a' }), buildRecap({ id: 'b' })]

function getStoredValues(device: FakeDevice): Map<string, string> {
  return device.disk.databases.get('account-user-buyer') ?? new Map()
}

function invalidateRecap(device: FakeDevice, id: string): string {
  const key = `record/recaps/${id}`
  const entry = JSON.parse(getStoredValues(device).get(key) ?? '')
  const text = JSON.stringify({
    ...entry,
    row: { ...entry.row, durationSec: 'long' },
  })
  getStoredValues(device).set(key, text)
  return text
}

/** Launches with a load that does not start until `finishLoad` is called. */
async function launchWithSlowLoad(device: FakeDevice) {
  const { promise, resolve: finishLoad } = Promise.withResolvers<void>()
  const { openStorage } = device
  device.openStorage = (name) => {
    const storage = openStorage(name)
    const getAllKeys = async () => {
      const keys = await storage.getAllKeys()
      await promise
      return keys
    }
    return { ...storage, getAllKeys }
  }
  const session = createTestSession(device)
  await session.restore()
  return { account: getAccount(session), device, finishLoad }
}

describe('loading the local copy', () => {
  it('reads more records than one storage batch holds', async () => {
    const { session, device } = await openTestAccount({
      recaps: Array.from({ length: 1200 }, () => buildRecap()),
    })
    session.close()

    const { database } = await restoreAccount(createTestSession(device))

    expect(database.store.getState().recapIds).toHaveLength(1200)
  })

  it('has the settings before the records', async () => {
    const { session, account, device } = await openTestAccount()
    await account.database.updateSettings({ preferredLanguage: 'hi' })
    session.close()

    const phone = await launchWithSlowLoad(device)

    expect(phone.account.database.store.getState()).toMatchObject({
      isLoaded: false,
      settings: { preferredLanguage: 'hi' },
    })
  })

  it('keeps a recap that is saved during the load', async () => {
    const { session, device } = await openTestAccount({ recaps })
    session.close()
    const phone = await launchWithSlowLoad(device)
    const { store } = phone.account.database

    await recordRecap(phone, { id: 'new' })
    expect(store.getState().recapIds).toEqual(['new'])
    phone.finishLoad()
    await waitForState(store, (state) => state.isLoaded)

    expect(store.getState().recapIds).toEqual(['new', 'b', 'a'])
  })
})

describe('an invalid stored record', () => {
  it('does not discard the others', async () => {
    const { session, device } = await openTestAccount({ recaps })
    session.close()
    getStoredValues(device).set('record/recaps/a', '{"version":')

    const { database } = await restoreAccount(createTestSession(device))

    expect(database.store.getState().recapIds).toEqual(['b'])
  })

  it('does not block the load on a full disk', async () => {
    const { session, device } = await openTestAccount({ recaps })
    session.close()
    getStoredValues(device).set('record/recaps/a', '{"version":')
    device.disk.isFull = true

    const { database } = await restoreAccount(createTestSession(device))

    expect(database.store.getState().recapIds).toEqual(['b'])
  })

  it('is pulled again if the server has it', async () => {
    const { session, device } = await openTestAccount({
      recaps,
      isOnline: true,
    })
    session.close()
    invalidateRecap(device, 'a')

    const account = await restoreAccount(createTestSession(device))
    await account.sync.synchronize()

    expect(getRecap({ account }, 'a')?.durationSec).toBe(64)
    expect(getStoredValues(device).has('invalid/record/recaps/a')).toBe(false)
  })

  it('is kept with its audio if it is unsent, even through sign-out', async () => {
    const phone = await openTestAccount()
    const { id, path } = await recordRecap(phone)
    phone.session.close()
    const expected = invalidateRecap(phone.device, id)

    const session = createTestSession(phone.device)
    await restoreAccount(session)
    await session.signOut()

    const actual = getStoredValues(phone.device).get(
      `invalid/record/recaps/${id}`
    )
    expect(actual).toBe(expected)
    expect(phone.device.disk.files.has(path)).toBe(true)
  })
})
