import { restoreAccount } from '@test/accountHelpers'
import { buildHighlight, buildRecap } from '@test/builders'
import { buildFailure } from '@test/fakes'
import { createTestSession, openTestAccount } from '@test/openTestAccount'
import {
  advanceTime,
  enableFakeTimers,
  getRecap,
  recordRecap,
} from '@test/recordHelpers'
import { describe, expect, it } from 'vitest'

import type { ChangePage, RecapStatus } from '@/api/generated'

const recaps = [buildRecap({ id: 'a', status: 'transcribing' })]

enableFakeTimers()

function buildPageResponse(overrides: Partial<ChangePage>) {
  const body: ChangePage = {
    recaps: [],
    highlights: [],
    actionItems: [],
    cards: [],
    cursor: '2027-01-01T00:00:00.000001Z',
    hasMore: false,
    remainingRecapCount: 0,
    serverTime: new Date().toISOString(),
    ...overrides,
  }
  return { status: 200, body }
}

async function openIdleAccount() {
  const phone = await openTestAccount({ recaps, isOnline: true })
  await advanceTime()
  return phone
}

describe('a pull', () => {
  it('follows the cursor through pages and reports its progress', async () => {
    const { account, api } = await openIdleAccount()
    const lastPage =
      Promise.withResolvers<ReturnType<typeof buildPageResponse>>()
    const firstPage = buildPageResponse({
      recaps: [buildRecap(), buildRecap()],
      hasMore: true,
      remainingRecapCount: 1,
    })
    api.handle('GET /sync', ({ params }) =>
      params.since === firstPage.body.cursor ? lastPage.promise : firstPage
    )

    const synchronization = account.sync.synchronize()
    await advanceTime()
    expect(account.sync.store.getState().progress).toEqual({
      loadedRecapCount: 2,
      totalRecapCount: 3,
    })
    lastPage.resolve(buildPageResponse({ recaps: [buildRecap()] }))
    await synchronization

    expect(account.sync.store.getState().progress).toBeNull()
    expect(account.database.store.getState().recapIds).toHaveLength(4)
  })

  it('shows a pending edit on top of the pulled row while pushes fail', async () => {
    const phone = await openIdleAccount()
    phone.api.handle('POST /sync', () => buildFailure(500, 'internal'))
    await phone.account.database.updateRecap('a', { booth: 'C3' })

    phone.api.publish({ recaps: [{ id: 'a', status: 'ready' }] })
    await advanceTime()

    expect(getRecap(phone, 'a')).toMatchObject({ booth: 'C3', status: 'ready' })
  })

  it('does not let a slow page overwrite a later edit', async () => {
    const phone = await openIdleAccount()
    const stalePage =
      Promise.withResolvers<ReturnType<typeof buildPageResponse>>()
    phone.api.handle('GET /sync', () => stalePage.promise)
    phone.api.sendToSockets('changed')
    await advanceTime()
    phone.api.handle('GET /sync', () => buildPageResponse({}))

    await phone.account.database.updateRecap('a', { booth: 'C3' })
    await advanceTime()
    stalePage.resolve(buildPageResponse({ recaps }))
    await advanceTime()

    expect(getRecap(phone, 'a')?.booth).toBe('C3')
  })

  it('keeps the view of a row that arrives unchanged', async () => {
    const phone = await openIdleAccount()
    const expected = getRecap(phone, 'a')

    phone.api.publish({ recaps: [{ id: 'a', cardIds: [] }] })
    await advanceTime()

    expect(getRecap(phone, 'a')).toBe(expected)
  })

  it('attaches an item that arrived before its recap', async () => {
    const phone = await openIdleAccount()
    phone.api.publish({
      highlights: [buildHighlight({ id: 'price', recapId: 'b' })],
    })
    await advanceTime()

    phone.api.publish({ recaps: [buildRecap({ id: 'b' })] })
    await advanceTime()

    expect(getRecap(phone, 'b')?.highlights).toMatchObject([{ id: 'price' }])
  })

  it('drops the pending changes of a recap that was deleted elsewhere', async () => {
    const { account, api } = await openIdleAccount()
    api.handle('POST /sync', () => buildFailure(500, 'internal'))
    await account.database.updateRecap('a', { booth: 'C3' })
    await account.database.createActionItem('a', {
      text: 'Call',
      dueHint: null,
      done: false,
    })

    api.publish({ recaps: [{ id: 'a', deleted: true }] })
    await advanceTime()

    expect(account.database.store.getState()).toMatchObject({
      recapIds: [],
      unsentCounts: { recaps: 0 },
    })
  })

  it('repeats a page that could not be stored', async () => {
    const phone = await openIdleAccount()
    phone.device.disk.isFull = true
    phone.api.publish({ recaps: [{ id: 'a', status: 'ready' }] })
    await advanceTime()
    expect(phone.account.sync.store.getState().lastFailure?.code).toBe(
      'internal'
    )

    phone.device.disk.isFull = false
    await advanceTime(1000)

    expect(getRecap(phone, 'a')?.status).toBe('ready')
  })

  it('runs when the app enters the foreground', async () => {
    const phone = await openTestAccount({ recaps })
    phone.api.sockets.length = 0
    phone.api.publish({ recaps: [{ id: 'a', status: 'ready' }] })
    await advanceTime()
    phone.device.network.isOnline = true

    phone.device.lifecycle.enterForeground()
    await advanceTime()

    expect(getRecap(phone, 'a')?.status).toBe('ready')
  })
})

describe('a slow network', () => {
  it('delivers a page that takes longer than the usual timeout', async () => {
    const phone = await openIdleAccount()
    phone.api.handle('GET /sync', (_request, runDefault) => ({
      ...runDefault(),
      durationMs: 35_000,
    }))

    phone.api.publish({ recaps: [{ id: 'a', status: 'ready' }] })
    await advanceTime(120_000)

    expect(getRecap(phone, 'a')?.status).toBe('ready')
  })

  it('delivers a push that takes longer than the usual timeout', async () => {
    const { account, api } = await openIdleAccount()
    api.handle('POST /sync', (_request, runDefault) => ({
      ...runDefault(),
      durationMs: 15_000,
    }))

    await account.database.updateRecap('a', { booth: 'C3' })
    await advanceTime(60_000)

    expect(account.database.store.getState().unsentCounts.recaps).toBe(0)
  })

  it('sends a new recap between the pages of a long history', async () => {
    const phone = await openIdleAccount()
    const page = { ...buildPageResponse({ hasMore: true }), durationMs: 5000 }
    phone.api.handle('GET /sync', () => page)
    phone.api.sendToSockets('changed')
    await advanceTime(1000)

    const { id } = await recordRecap(phone)
    await advanceTime(10_000)

    expect(getRecap(phone, id)?.status).toBe('transcribing')
  })
})

describe('an invalid row from the server', () => {
  const status = 'summarizing' as RecapStatus

  it('does not hold back the rest of its page', async () => {
    const phone = await openIdleAccount()

    phone.api.publish({ recaps: [{ id: 'a', status }, { id: 'b' }] })
    await advanceTime()

    expect(phone.account.database.store.getState().recapIds).toEqual(['b', 'a'])
  })

  it('does not hold back a push', async () => {
    const { account, api } = await openIdleAccount()
    api.publish({ recaps: [{ id: 'a', status }] })

    await account.database.updateRecap('a', { booth: 'C3' })
    await advanceTime()

    expect(account.database.store.getState().unsentCounts.recaps).toBe(0)
  })

  it('is pulled again by the next version of the app', async () => {
    const { session, device, api } = await openIdleAccount()
    api.publish({ recaps: [{ id: 'a', status }] })
    await advanceTime()
    session.close()
    Object.assign(api.rows.recaps.get('a')!, { status: 'ready' })
    device.config.appVersion = '1.1.0'

    const account = await restoreAccount(createTestSession(device))
    await advanceTime()

    expect(getRecap({ account }, 'a')?.status).toBe('ready')
  })
})
