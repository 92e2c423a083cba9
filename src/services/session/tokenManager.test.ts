import { restoreAccount } from '@test/accountHelpers'
import { buildRecap } from '@test/builders'
import { buildFailure } from '@test/fakes'
import { createTestSession, openTestAccount } from '@test/openTestAccount'
import type { TestAccount } from '@test/openTestAccount'
import { advanceTime, enableFakeTimers } from '@test/recordHelpers'
import { describe, expect, it } from 'vitest'

enableFakeTimers()

async function refreshTokens({ api, account }: TestAccount): Promise<void> {
  await advanceTime()
  api.expireAccessTokens()
  await account.sync.synchronize()
}

describe('refreshing tokens', () => {
  it('shares one refresh between concurrent requests', async () => {
    const recaps = [buildRecap({ id: 'a' }), buildRecap({ id: 'b' })]
    const { account, api } = await openTestAccount({ recaps, isOnline: true })
    await advanceTime()
    api.expireAccessTokens()

    await Promise.all([
      account.sync.synchronize(),
      account.media.loadMedia('recap', 'a'),
      account.media.loadMedia('recap', 'b'),
    ])

    expect(api.getRequests('POST /auth/refresh')).toHaveLength(1)
  })

  it('stores the rotated token', async () => {
    const phone = await openTestAccount({ isOnline: true })

    await refreshTokens(phone)

    expect(phone.device.keychain.value).toContain('refresh-2')
  })

  it('keeps presenting the stored token while the keychain refuses its successor', async () => {
    const phone = await openTestAccount({ isOnline: true })
    phone.device.keychain.isLocked = true

    await refreshTokens(phone)
    await refreshTokens(phone)

    const actual = phone.api
      .getRequests('POST /auth/refresh')
      .map(({ body }) => body)
    expect(actual).toEqual([
      { refreshToken: 'refresh-1' },
      { refreshToken: 'refresh-1' },
    ])
  })

  it.each([
    ['a dropped response', 'drop' as const],
    ['a server error', buildFailure(500, 'internal')],
    ['a rate limit', buildFailure(429, 'too_many_attempts')],
    ['the 401 of a captive portal', { status: 401, body: '<html>' }],
    ['the 200 of a captive portal', { status: 200, body: '<html>' }],
  ])('stays signed in after %s', async (_description, outcome) => {
    const phone = await openTestAccount({ isOnline: true })
    phone.api.handle('POST /auth/refresh', () => outcome)

    await expect(refreshTokens(phone)).rejects.toThrow()

    expect(phone.session.store.getState().phase).toBe('signedIn')
    expect(phone.device.keychain.value).toContain('refresh-1')
  })

  it('erases the token that the server rejects', async () => {
    const { api, device } = await openTestAccount({ isOnline: true })

    api.expireSession()
    await advanceTime()

    expect(device.keychain.value).toBeNull()
  })
})

describe('an unreadable keychain at launch', () => {
  async function launchWithLockedKeychain() {
    const { session, device } = await openTestAccount({ isOnline: true })
    session.close()
    device.keychain.isLocked = true
    const relaunched = createTestSession(device)
    const account = await restoreAccount(relaunched)
    await advanceTime()
    return { session: relaunched, account, device }
  }

  it('synchronizes once the keychain is readable', async () => {
    const { account, device } = await launchWithLockedKeychain()
    expect(account.sync.store.getState().lastFailure?.code).toBe(
      'keychain_unavailable'
    )

    device.keychain.isLocked = false
    await advanceTime(2000)

    expect(account.sync.store.getState().lastFailure).toBeNull()
  })

  it('asks for sign-in if the keychain stays unreadable', async () => {
    const { session } = await launchWithLockedKeychain()

    await advanceTime(180_000)

    expect(session.store.getState().phase).toBe('signedOut')
  })
})
