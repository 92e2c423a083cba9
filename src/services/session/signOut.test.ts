import { getAccount, listStoredKeys } from '@test/accountHelpers'
import { buildCard, buildHighlight, buildRecap } from '@test/builders'
import { buildFailure, TEST_CREDENTIALS } from '@test/fakes'
import { createTestSession, openTestAccount } from '@test/openTestAccount'
import {
  advanceTime,
  enableFakeTimers,
  getRecap,
  recordRecap,
} from '@test/recordHelpers'
import { describe, expect, it, vi } from 'vitest'

import { UNSENT_VALUE_PREFIX } from '../database/localValues'

const OTHER_CREDENTIALS = { ...TEST_CREDENTIALS, email: 'other@example.com' }
const SIGNED_OUT = { phase: 'signedOut', expiredSessionEmail: null }

enableFakeTimers()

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

  it('revokes the session when the network returns', async () => {
    const { session, device, api } = await openTestAccount()
    await session.signOut()
    await advanceTime()

    device.network.setOnline(true)
    await advanceTime()

    expect(api.getRequests('POST /auth/sign-out')).toHaveLength(1)
    expect(device.keychain.value).toBeNull()
  })

  it('revokes the session after a relaunch under another account', async () => {
    const { session, device, api } = await openTestAccount({ isOnline: true })
    api.handle('POST /auth/sign-out', () => 'drop')
    await session.signOut()
    await session.signIn(OTHER_CREDENTIALS)
    await advanceTime()
    session.close()
    const revokedBodies: unknown[] = []
    api.handle(
      'POST /auth/sign-out',
      ({ body }) => void revokedBodies.push(body)
    )

    await createTestSession(device).restore()
    await advanceTime()

    expect(revokedBodies).toEqual([{ refreshToken: 'refresh-1' }])
  })

  it('keeps the cached audio of a recap with an unsent edit', async () => {
    const { session, account, device } = await openTestAccount({
      recaps: [buildRecap({ id: 'a' }), buildRecap({ id: 'b' })],
      isMediaCached: true,
    })
    await account.database.updateRecap('a', { booth: 'C3' })

    await session.signOut()

    expect([...device.disk.files.keys()]).toEqual([
      'accounts/user-buyer/cache/a.aac',
    ])
  })

  it('refuses a local value that a screen writes afterwards', async () => {
    const { session, account, device } = await openTestAccount()
    await session.signOut()

    const write = account.localValues.setValue('recentSearches', ['sapphire'])

    await expect(write).rejects.toThrow()
    expect(listStoredKeys(device)).toEqual([])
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

  it('repeats an upload that it interrupted at the next sign-in', async () => {
    const phone = await openTestAccount({ isOnline: true })
    const response = Promise.withResolvers<undefined>()
    phone.api.handle('PUT /media/{key}', () => response.promise)
    const { id } = await recordRecap(phone)
    await advanceTime()
    await phone.session.signOut()
    response.resolve(undefined)
    await advanceTime()

    await phone.session.signIn(TEST_CREDENTIALS)
    await advanceTime()

    expect(phone.api.rows.recaps.get(id)?.status).toBe('transcribing')
  })

  it('works on a full disk', async () => {
    const { session, device } = await openTestAccount({
      recaps: [buildRecap()],
    })
    device.disk.isFull = true

    await session.signOut()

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

  it('keeps everything when a captive portal answers', async () => {
    const { session, api } = await openTestAccount({ isOnline: true })
    api.handle('DELETE /account', () => ({ status: 200, body: '<html>' }))

    await expect(session.deleteAccount()).rejects.toMatchObject({
      code: 'unavailable',
    })

    expect(session.store.getState().phase).toBe('signedIn')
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
