import { getAccount, restoreAccount } from '@test/accountHelpers'
import { buildCard, buildHighlight, buildRecap } from '@test/builders'
import {
  buildFailure,
  createFakeApi,
  createFakeDevice,
  TEST_CREDENTIALS,
} from '@test/fakes'
import type { FakeDevice } from '@test/fakes'
import { createTestSession, openTestAccount } from '@test/openTestAccount'
import { advanceTime, getRecap, recordRecap } from '@test/recordHelpers'
import { beforeEach, describe, expect, it, vi } from 'vitest'

import { UNSENT_VALUE_PREFIX } from '../database/localValues'

const OTHER_CREDENTIALS = { ...TEST_CREDENTIALS, email: 'other@example.com' }
const EXPIRED = {
  phase: 'signedOut',
  expiredSessionEmail: TEST_CREDENTIALS.email,
}
const SIGNED_OUT = { phase: 'signedOut', expiredSessionEmail: null }

beforeEach(() => {
  vi.useFakeTimers()
  return () => vi.useRealTimers()
})

function listStoredKeys(device: FakeDevice): string[] {
  return [...device.disk.databases.values()].flatMap((values) => [
    ...values.keys(),
  ])
}

describe('signing in', () => {
  it('rejects with the reason of a refusal', async () => {
    const device = createFakeDevice()
    createFakeApi(device)

    const attempt = createTestSession(device).signIn({
      ...TEST_CREDENTIALS,
      password: 'incorrect',
    })

    await expect(attempt).rejects.toMatchObject({
      code: 'invalid_credentials',
      status: 401,
    })
  })

  it('stores no token outside the keychain', async () => {
    const { device } = await openTestAccount()

    const values = [...device.disk.databases.values()].flatMap((database) => [
      ...database.values(),
    ])

    expect(device.keychain.value).toContain('refresh-1')
    expect(values.join()).not.toMatch(/refresh-|access-/)
  })
})

describe('launching', () => {
  it('opens the local copy offline', async () => {
    const { session, device } = await openTestAccount({
      recaps: [buildRecap({ id: 'a' })],
    })
    session.close()

    const { database } = await restoreAccount(createTestSession(device))

    expect(database.store.getState().recapIds).toEqual(['a'])
  })

  it('removes a keychain entry that outlived an uninstall', async () => {
    const { session, device } = await openTestAccount()
    session.close()
    device.disk.databases.clear()

    const reinstalled = createTestSession(device)
    await reinstalled.restore()

    expect(reinstalled.store.getState()).toEqual(SIGNED_OUT)
    expect(device.keychain.value).toBeNull()
  })

  it('does not use the token of another account', async () => {
    const { session, device, api } = await openTestAccount({ isOnline: true })
    session.close()
    device.keychain.value = JSON.stringify({
      userId: 'other',
      refreshToken: 'foreign',
    })

    const relaunched = createTestSession(device)
    await relaunched.restore()
    await advanceTime()

    expect(relaunched.store.getState()).toEqual(EXPIRED)
    expect(api.getRequests('POST /auth/refresh')).toEqual([])
  })
})

describe('an expired session', () => {
  it('asks for sign-in, then sends what was unsent', async () => {
    const phone = await openTestAccount()
    const { id } = await recordRecap(phone)
    phone.api.expireSession()

    phone.device.network.setOnline(true)
    await advanceTime()
    expect(phone.session.store.getState()).toEqual(EXPIRED)
    await phone.session.signIn(TEST_CREDENTIALS)
    await advanceTime()

    expect(phone.api.rows.recaps.get(id)?.status).toBe('transcribing')
  })

  it('still saves the recording that was in progress', async () => {
    const phone = await openTestAccount({ isOnline: true })
    phone.api.expireSession()
    await advanceTime()

    const { id } = await recordRecap(phone)

    expect(listStoredKeys(phone.device)).toContain(`record/recaps/${id}`)
  })

  it('loses its synchronized records when another account signs in', async () => {
    const recaps = [buildRecap({ id: 'a' })]
    const { api, session, device } = await openTestAccount({
      recaps,
      isOnline: true,
    })
    api.expireSession()
    await advanceTime()
    api.rows.recaps.clear()

    await session.signIn(OTHER_CREDENTIALS)

    expect(listStoredKeys(device)).not.toContain('record/recaps/a')
  })
})

describe('signing out', () => {
  it('revokes the session', async () => {
    const { session, device, api } = await openTestAccount({ isOnline: true })

    await session.signOut()
    await advanceTime()

    expect(api.getRequests('POST /auth/sign-out')).toMatchObject([
      { body: { refreshToken: 'refresh-1' } },
    ])
    expect(device.keychain.value).toBeNull()
  })

  it('erases every synchronized record, file and local value, offline too', async () => {
    const { session, account, device } = await openTestAccount({
      recaps: [buildRecap({ id: 'a' })],
      highlights: [buildHighlight({ recapId: 'a' })],
      cards: [buildCard()],
      settings: { currentEvent: 'Vicenza' },
      isMediaCached: true,
    })
    await account.localValues.setValue('recentSearches', ['sapphire'])

    await session.signOut()

    expect(session.store.getState()).toEqual(SIGNED_OUT)
    expect(listStoredKeys(device)).toEqual([])
    expect([...device.disk.files.keys()]).toEqual([])
  })

  it('keeps a recap whole when one of its items is unsent', async () => {
    const { session, account, device } = await openTestAccount({
      recaps: [buildRecap({ id: 'a' }), buildRecap({ id: 'b' })],
      highlights: ['edited', 'unedited'].map((id) =>
        buildHighlight({ id, recapId: 'a' })
      ),
    })
    await account.database.updateHighlight('edited', { amount: 25 })

    await session.signOut()

    expect(listStoredKeys(device).sort()).toEqual([
      'record/highlights/edited',
      'record/highlights/unedited',
      'record/recaps/a',
    ])
  })

  it('keeps an unfinished recording and its marker', async () => {
    const { session, account, device } = await openTestAccount({
      isOnline: true,
    })
    const path = account.media.getUnsentPath('unfinished', 'aac')
    device.disk.writeFile(path)
    await account.localValues.setValue(`${UNSENT_VALUE_PREFIX}marker`, path)

    await session.signOut()
    await session.signIn(TEST_CREDENTIALS)

    const { localValues } = getAccount(session)
    expect(await localValues.getValue(`${UNSENT_VALUE_PREFIX}marker`)).toBe(
      path
    )
    expect(device.disk.files.has(path)).toBe(true)
  })

  it('uploads unsent recaps and pulls the history at the next sign-in', async () => {
    const phone = await openTestAccount({ recaps: [buildRecap({ id: 'a' })] })
    const { id } = await recordRecap(phone)
    await phone.session.signOut()

    phone.device.network.setOnline(true)
    await phone.session.signIn(TEST_CREDENTIALS)
    await advanceTime()

    const account = getAccount(phone.session)
    expect(getRecap({ account }, 'a')?.status).toBe('ready')
    expect(getRecap({ account }, id)?.status).toBe('transcribing')
  })

  it('shows and sends nothing of the first account under a second one', async () => {
    const phone = await openTestAccount()
    await recordRecap(phone)
    await phone.session.signOut()

    phone.device.network.setOnline(true)
    await phone.session.signIn(OTHER_CREDENTIALS)
    await advanceTime()

    expect(
      getAccount(phone.session).database.store.getState().recapIds
    ).toEqual([])
    expect(phone.api.getRequests('POST /sync')).toEqual([])
  })

  it('does not store a page that arrives afterwards', async () => {
    const { session, device, api } = await openTestAccount({ isOnline: true })
    const response = Promise.withResolvers<undefined>()
    api.handle('GET /sync', () => response.promise)
    api.publish({ recaps: [buildRecap()] })
    await advanceTime()

    await session.signOut()
    response.resolve(undefined)
    await advanceTime()

    expect(listStoredKeys(device)).toEqual([])
  })

  it('leaves no timer running', async () => {
    const phone = await openTestAccount()
    await recordRecap(phone)
    await advanceTime()

    await phone.session.signOut()
    await advanceTime()

    expect(vi.getTimerCount()).toBe(0)
  })
})

describe('deleting the account', () => {
  it('erases unsent data too', async () => {
    const phone = await openTestAccount()
    await recordRecap(phone)
    await advanceTime()
    phone.device.network.isOnline = true

    await phone.session.deleteAccount()

    expect(listStoredKeys(phone.device)).toEqual([])
    expect([...phone.device.disk.files.keys()]).toEqual([])
  })

  it('erases the local copy when the session ends before the response arrives', async () => {
    const recaps = [buildRecap()]
    const { session, device, api } = await openTestAccount({
      recaps,
      isOnline: true,
    })
    const response = Promise.withResolvers<undefined>()
    api.handle('DELETE /account', () => response.promise)

    const deletion = session.deleteAccount()
    await advanceTime()
    api.expireSession()
    await advanceTime()
    response.resolve(undefined)
    await deletion

    expect(session.store.getState()).toEqual(SIGNED_OUT)
    expect(listStoredKeys(device)).toEqual([])
  })

  it('stays signed in when the server fails', async () => {
    const { session, api } = await openTestAccount({ isOnline: true })
    api.handle('DELETE /account', () => buildFailure(500, 'internal'))

    await expect(session.deleteAccount()).rejects.toMatchObject({
      code: 'internal',
    })

    expect(session.store.getState().phase).toBe('signedIn')
  })
})
