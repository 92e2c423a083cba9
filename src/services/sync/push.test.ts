import { buildHighlight, buildRecap } from '@test/builders'
import { buildFailure } from '@test/fakes'
import type { FakeApi } from '@test/fakes'
import { openTestAccount } from '@test/openTestAccount'
import {
  advanceTime,
  enableFakeTimers,
  getRecap,
  recordRecap,
} from '@test/recordHelpers'
import { describe, expect, it, vi } from 'vitest'

import type { PushRequest, RecapResult } from '@/api/generated'
import { MAX_JSON_BODY_BYTES } from '@/api/limits'

const recap = buildRecap({ id: 'a' })
const updatedAt = expect.any(String)

enableFakeTimers()

function getPushes(api: FakeApi): PushRequest[] {
  return api.getRequests('POST /sync').map(({ body }) => body as PushRequest)
}

function answerPushes(api: FakeApi, result: Omit<RecapResult, 'id'>): void {
  const recaps = [{ id: 'a', ...result }]
  api.handle('POST /sync', () => {
    const serverTime = new Date().toISOString()
    const body = {
      recaps,
      highlights: [],
      actionItems: [],
      cards: [],
      serverTime,
    }
    return { status: 200, body }
  })
}

describe('a push', () => {
  it('carries only the changed fields', async () => {
    const { account, api } = await openTestAccount({
      recaps: [recap],
      isOnline: true,
    })

    await account.database.updateRecap('a', { booth: 'C3' })
    await advanceTime()

    expect(getPushes(api).map(({ recaps }) => recaps)).toEqual([
      [{ id: 'a', booth: 'C3', updatedAt }],
    ])
  })

  it('names the records that the server has confirmed before', async () => {
    const phone = await openTestAccount({ recaps: [recap] })
    await phone.account.database.updateRecap('a', { booth: 'C3' })
    await recordRecap(phone)

    phone.device.network.setOnline(true)
    await advanceTime()

    expect(getPushes(phone.api)[0]?.confirmedIds).toEqual(['a'])
  })

  it('is repeated within seconds of reconnecting, however many failed offline', async () => {
    const { account, api, device } = await openTestAccount({ recaps: [recap] })
    await account.database.updateRecap('a', { booth: 'C3' })
    await advanceTime(600_000)
    api.handle('POST /sync', () => 'drop')
    device.network.setOnline(true)
    await advanceTime()

    api.handle('POST /sync', () => undefined)
    await advanceTime(8000)

    expect(api.rows.recaps.get('a')?.booth).toBe('C3')
  })

  it('holds at most 100 records', async () => {
    const recaps = Array.from({ length: 130 }, () => buildRecap())
    const { account, api, device } = await openTestAccount({ recaps })
    for (const { id } of recaps) await account.database.deleteRecap(id)

    device.network.setOnline(true)
    await advanceTime()

    expect(getPushes(api).map(({ recaps }) => recaps?.length)).toEqual([
      100, 30,
    ])
  })

  it('stays within the body limit', async () => {
    const recaps = Array.from({ length: 50 }, () => buildRecap())
    const { account, api, device } = await openTestAccount({ recaps })
    const text = '蓝'.repeat(20_000)
    for (const { id } of recaps) {
      await account.database.updateRecap(id, {
        transcriptOriginal: text,
        transcriptEnglish: text,
      })
    }

    device.network.setOnline(true)
    await advanceTime()

    const sizesBytes = getPushes(api).map((body) =>
      Buffer.byteLength(JSON.stringify(body))
    )
    expect(Math.max(...sizesBytes)).toBeLessThan(MAX_JSON_BODY_BYTES)
    expect(account.database.store.getState().unsentCounts.recaps).toBe(0)
  })

  it('sends a new recap before its items', async () => {
    const phone = await openTestAccount()
    const { id } = await recordRecap(phone)
    await phone.account.database.createActionItem(id, {
      text: 'Call',
      dueHint: null,
      done: false,
    })

    phone.device.network.setOnline(true)
    await advanceTime()

    expect(getPushes(phone.api)).toMatchObject([
      { recaps: [{ id }], actionItems: [] },
      { recaps: [], actionItems: [{ recapId: id }] },
    ])
  })

  it('is followed by just the fields that were edited while it ran', async () => {
    const { account, api } = await openTestAccount({
      recaps: [recap],
      isOnline: true,
    })
    const response = Promise.withResolvers<undefined>()
    api.handle('POST /sync', () => response.promise)
    await account.database.updateRecap('a', { booth: 'C3' })
    await advanceTime()

    await account.database.updateRecap('a', { event: 'Vicenza' })
    response.resolve(undefined)
    await advanceTime()

    expect(getPushes(api)[1]?.recaps).toEqual([
      { id: 'a', event: 'Vicenza', updatedAt },
    ])
  })

  it('dates an edit after the previous one when the clock goes back', async () => {
    const recaps = [{ ...recap, updatedAt: '2099-01-01T00:00:00.000500Z' }]
    const { account, api } = await openTestAccount({ recaps, isOnline: true })

    await account.database.updateRecap('a', { booth: 'C3' })
    await advanceTime()

    expect(api.rows.recaps.get('a')?.updatedAt).toBe('2099-01-01T00:00:00.001Z')
  })

  it('dates an edit after a pulled one, also on top of a pending change', async () => {
    const { account, api } = await openTestAccount({
      recaps: [recap],
      isOnline: true,
    })
    api.handle('POST /sync', () => buildFailure(500, 'internal'))
    await account.database.updateRecap('a', { booth: 'C3' })
    api.publish({ recaps: [{ id: 'a', updatedAt: '2099-01-01T00:00:00Z' }] })
    await advanceTime()

    await account.database.updateRecap('a', { booth: 'D4' })
    await advanceTime()

    expect(getPushes(api).at(-1)?.recaps).toMatchObject([
      { updatedAt: '2099-01-01T00:00:00.001Z' },
    ])
  })

  it('carries the offline edits of a new recap in its creation', async () => {
    const phone = await openTestAccount()
    const { id } = await recordRecap(phone)
    await phone.account.database.updateRecap(id, { booth: 'C3' })

    phone.device.network.setOnline(true)
    await advanceTime()

    expect(getPushes(phone.api)).toMatchObject([
      { recaps: [{ id, booth: 'C3', durationSec: 64 }] },
    ])
  })

  it('sends an edit of an item that re-extraction removed', async () => {
    const highlights = [buildHighlight({ id: 'price', recapId: 'a' })]
    const { account, api } = await openTestAccount({
      recaps: [recap],
      highlights,
      isOnline: true,
    })
    api.publish({ highlights: [{ id: 'price', deleted: true }] })
    await advanceTime()

    await account.database.updateHighlight('price', { amount: 25 })
    await advanceTime()

    expect(getPushes(api)).toMatchObject([
      { highlights: [{ id: 'price', amount: 25 }] },
    ])
  })

  it('isolates a record for which the server refuses the whole batch', async () => {
    const recaps = ['a', 'b', 'c'].map((id) => buildRecap({ id }))
    const phone = await openTestAccount({ recaps })
    phone.api.handle('POST /sync', ({ body }) =>
      (body as PushRequest).recaps?.some(({ id }) => id === 'a')
        ? buildFailure(400, 'invalid_request')
        : undefined
    )
    for (const { id } of recaps)
      await phone.account.database.updateRecap(id, { booth: 'C3' })

    phone.device.network.setOnline(true)
    await advanceTime()

    const actual = [...phone.api.rows.recaps.values()].map(({ booth }) => booth)
    expect(actual).toEqual(['B12', 'C3', 'C3'])
    expect(getRecap(phone, 'a')?.rejection?.code).toBe('invalid_request')
  })
})

describe('a rejected change', () => {
  const error = { code: 'text_too_long', message: 'Too long.' }

  async function editAndReject() {
    const phone = await openTestAccount({ recaps: [recap], isOnline: true })
    answerPushes(phone.api, { outcome: 'rejected', record: recap, error })
    await phone.account.database.updateRecap('a', { booth: 'C3' })
    await advanceTime(120_000)
    return phone
  }

  it('stays on the phone with its reason, and is not repeated', async () => {
    const phone = await editAndReject()

    expect(getRecap(phone, 'a')).toMatchObject({
      booth: 'C3',
      rejection: error,
    })
    expect(getPushes(phone.api)).toHaveLength(1)
  })

  it('is sent again with the next edit', async () => {
    const phone = await editAndReject()
    phone.api.handle('POST /sync', () => undefined)

    await phone.account.database.updateRecap('a', { event: 'Vicenza' })
    await advanceTime()

    expect(phone.api.rows.recaps.get('a')).toMatchObject({
      booth: 'C3',
      event: 'Vicenza',
    })
  })

  it('is sent again by Sync now', async () => {
    const phone = await editAndReject()
    phone.api.handle('POST /sync', () => undefined)

    await phone.account.sync.synchronize()

    expect(getRecap(phone, 'a')).toMatchObject({ booth: 'C3', rejection: null })
  })
})

describe('a superseded change', () => {
  it.each([
    { storedBooth: 'D4', expectedCallCount: 1 },
    { storedBooth: 'C3', expectedCallCount: 0 },
  ])(
    'gives way to booth $storedBooth with $expectedCallCount notices',
    async ({ storedBooth, expectedCallCount }) => {
      const phone = await openTestAccount({ recaps: [recap], isOnline: true })
      const listener = vi.fn()
      phone.account.sync.subscribeToSupersededEdits(listener)
      answerPushes(phone.api, {
        outcome: 'superseded',
        record: { ...recap, booth: storedBooth },
      })

      await phone.account.database.updateRecap('a', { booth: 'C3' })
      await advanceTime()

      expect(getRecap(phone, 'a')?.booth).toBe(storedBooth)
      expect(listener).toHaveBeenCalledTimes(expectedCallCount)
    }
  )

  it('gives no notice when it only repeated the creation of a recap', async () => {
    const phone = await openTestAccount()
    await recordRecap(phone, { id: 'a' })
    const listener = vi.fn()
    phone.account.sync.subscribeToSupersededEdits(listener)
    answerPushes(phone.api, {
      outcome: 'superseded',
      record: { ...recap, booth: 'D4' },
    })

    phone.device.network.setOnline(true)
    await advanceTime()

    expect(listener).not.toHaveBeenCalled()
  })
})
