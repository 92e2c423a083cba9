import { buildHighlight, buildRecap } from '@test/builders'
import { buildFailure } from '@test/fakes'
import { openTestAccount } from '@test/openTestAccount'
import { advanceTime, getRecap } from '@test/recordHelpers'
import { beforeEach, describe, expect, it, vi } from 'vitest'

import type { ChangePage } from '@/api/generated'

const recaps = [buildRecap({ id: 'a', status: 'transcribing' })]

beforeEach(() => {
  vi.useFakeTimers()
  return () => vi.useRealTimers()
})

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

describe('the notification socket', () => {
  it('stays open while heartbeats arrive, and pulls for none of them', async () => {
    const { api } = await openIdleAccount()
    const pullCount = api.getRequests('GET /sync').length
    const socket = api.sockets.at(-1)

    for (let index = 0; index < 5; index += 1) {
      await advanceTime(25_000)
      api.sendToSockets('heartbeat')
    }

    expect(socket?.isClosed).toBe(false)
    expect(api.getRequests('GET /sync')).toHaveLength(pullCount)
  })

  it('is replaced when heartbeats stop', async () => {
    const { api } = await openIdleAccount()
    const silentSocket = api.sockets.at(-1)

    await advanceTime(61_000)

    expect(silentSocket?.isClosed).toBe(true)
    expect(api.sockets.at(-1)?.isClosed).toBe(false)
  })

  it('pulls what it missed after reconnecting', async () => {
    const phone = await openIdleAccount()
    phone.api.sockets.at(-1)?.close(1006)
    phone.api.publish({ recaps: [{ id: 'a', status: 'ready' }] })

    await advanceTime(1000)

    expect(getRecap(phone, 'a')?.status).toBe('ready')
  })

  it('reconnects with a new token after the server refuses its token', async () => {
    const { api } = await openIdleAccount()
    api.expireAccessTokens()

    api.sockets.at(-1)?.close(4401)
    await advanceTime(1000)

    expect(api.sockets.at(-1)?.isClosed).toBe(false)
  })
})
