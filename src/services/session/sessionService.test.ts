import { listStoredKeys, restoreAccount } from '@test/accountHelpers'
import { buildRecap } from '@test/builders'
import { createFakeApi, createFakeDevice, TEST_CREDENTIALS } from '@test/fakes'
import { createTestSession, openTestAccount } from '@test/openTestAccount'
import { advanceTime, enableFakeTimers, recordRecap } from '@test/recordHelpers'
import { describe, expect, it } from 'vitest'

const OTHER_CREDENTIALS = { ...TEST_CREDENTIALS, email: 'other@example.com' }
const EXPIRED = {
  phase: 'signedOut',
  expiredSessionEmail: TEST_CREDENTIALS.email,
}
const SIGNED_OUT = { phase: 'signedOut', expiredSessionEmail: null }

enableFakeTimers()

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
    const { session, device } = await openTestAccount({ isOnline: true })
    session.close()
    device.disk.databases.clear()

    const reinstalled = createTestSession(device)
    await reinstalled.restore()
    await advanceTime()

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

  it('is erased with its unsent data on request', async () => {
    const phone = await openTestAccount({ recaps: [buildRecap()] })
    await recordRecap(phone)
    phone.api.expireSession()
    phone.device.network.setOnline(true)
    await advanceTime()

    await phone.session.eraseExpiredAccount()

    expect(phone.session.store.getState()).toEqual(SIGNED_OUT)
    expect(listStoredKeys(phone.device)).toEqual([])
    expect([...phone.device.disk.files.keys()]).toEqual([])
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
