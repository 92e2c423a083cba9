import { restoreAccount } from '@test/accountHelpers'
import { buildRecap } from '@test/builders'
import { buildFailure } from '@test/fakes'
import { createTestSession, openTestAccount } from '@test/openTestAccount'
import {
  advanceTime,
  enableFakeTimers,
  getRecap,
  recordRecap,
  scanCard,
} from '@test/recordHelpers'
import { describe, expect, it, vi } from 'vitest'

import { MAX_MEDIA_BYTES } from '@/api/limits'

const UPLOAD = 'PUT /media/{key}'
const PROCESS = 'POST /recaps/{id}/process'
const SENT = {
  status: 'transcribing',
  isUploadPending: false,
  uploadDelayReason: null,
}

enableFakeTimers()

describe('the upload queue', () => {
  it('sends an offline recap when the network returns', async () => {
    const phone = await openTestAccount()
    const { id } = await recordRecap(phone)
    await advanceTime()
    expect(getRecap(phone, id)).toMatchObject({
      status: 'queued',
      uploadDelayReason: { code: 'network' },
    })

    phone.device.network.setOnline(true)
    await advanceTime()

    expect(getRecap(phone, id)).toMatchObject(SENT)
  })

  it('sends a card', async () => {
    const phone = await openTestAccount({ isOnline: true })

    await scanCard(phone, 'card')
    await advanceTime()

    const actual = phone.account.database.store.getState().cards.get('card')
    expect(actual).toMatchObject({
      status: 'reading',
      imageRemoteKey: 'card.jpg',
    })
  })

  it('uploads although the phone wrongly reports no network', async () => {
    const phone = await openTestAccount()
    phone.device.network.isOnline = true

    const { id } = await recordRecap(phone)
    await advanceTime()

    expect(getRecap(phone, id)).toMatchObject(SENT)
  })

  it('shows `uploading` during the transfer, and `queued` once the network is off', async () => {
    const phone = await openTestAccount({ isOnline: true })
    phone.api.handle(UPLOAD, () => new Promise(() => undefined))
    const { id } = await recordRecap(phone)
    await advanceTime()
    expect(getRecap(phone, id)?.status).toBe('uploading')

    phone.device.network.setOnline(false)

    expect(getRecap(phone, id)?.status).toBe('queued')
  })

  it('backs off with a reason after a rate limit, then sends everything', async () => {
    const phone = await openTestAccount()
    const recordings = [
      await recordRecap(phone),
      await recordRecap(phone),
      await recordRecap(phone),
    ]
    const failures = [1, 2].map(() => buildFailure(429, 'too_many_attempts'))
    phone.api.handle(UPLOAD, () => failures.pop())

    phone.device.network.setOnline(true)
    await advanceTime(499)
    const delayed = {
      status: 'queued',
      uploadDelayReason: { code: 'too_many_attempts' },
    }
    const getViews = () => recordings.map(({ id }) => getRecap(phone, id))
    expect(getViews()).toMatchObject([delayed, delayed, SENT])
    await advanceTime(501)

    expect(getViews()).toMatchObject([SENT, SENT, SENT])
  })

  it('waits for retryAt, even across a return to the foreground', async () => {
    const phone = await openTestAccount({ isOnline: true })
    const retryAt = new Date(Date.now() + 600_000).toISOString()
    const failures = [buildFailure(429, 'processing_limit', { retryAt })]
    phone.api.handle(PROCESS, () => failures.pop())
    const { id } = await recordRecap(phone)

    await advanceTime(599_000)
    phone.device.lifecycle.enterForeground()
    await advanceTime()
    expect(phone.api.getRequests(PROCESS)).toHaveLength(1)
    await advanceTime(1000)

    expect(getRecap(phone, id)).toMatchObject(SENT)
  })

  it('keeps retrying a transient error', async () => {
    const phone = await openTestAccount({ isOnline: true })
    phone.api.handle(UPLOAD, () => buildFailure(503, 'unavailable'))
    const { id } = await recordRecap(phone)
    await advanceTime(3_600_000)

    phone.api.handle(UPLOAD, () => undefined)
    await advanceTime(60_000)

    expect(getRecap(phone, id)).toMatchObject(SENT)
  })

  it('retries on time after the clock is set back', async () => {
    const phone = await openTestAccount({ isOnline: true })
    const failures = [buildFailure(503, 'unavailable')]
    phone.api.handle(UPLOAD, () => failures.pop())
    const { id } = await recordRecap(phone)
    await advanceTime()

    vi.setSystemTime(Date.now() - 86_400_000)
    await advanceTime(1000)

    expect(getRecap(phone, id)).toMatchObject(SENT)
  })

  it('keeps the audio unsent while a captive portal answers', async () => {
    const phone = await openTestAccount({ isOnline: true })
    phone.api.handle(UPLOAD, () => ({ status: 200, body: '<html>' }))

    const { id, path } = await recordRecap(phone)
    await advanceTime()

    expect(getRecap(phone, id)?.status).toBe('queued')
    expect(phone.device.disk.files.has(path)).toBe(true)
  })

  it('keeps the audio unsent until the stored size matches', async () => {
    const phone = await openTestAccount({ isOnline: true })
    const truncated = [{ status: 200, body: { size: 999 } }]
    phone.api.handle(UPLOAD, () => truncated.pop())

    const { path } = await recordRecap(phone)
    await advanceTime()
    expect(phone.device.disk.files.has(path)).toBe(true)
    await advanceTime(1000)

    expect(phone.device.disk.files.has(path)).toBe(false)
  })

  it('resumes after a relaunch without uploading again', async () => {
    const phone = await openTestAccount({ isOnline: true })
    phone.api.handle(PROCESS, () => 'drop')
    const { id } = await recordRecap(phone)
    await advanceTime()
    phone.session.close()
    phone.api.handle(PROCESS, () => undefined)

    const account = await restoreAccount(createTestSession(phone.device))
    await advanceTime()

    expect(getRecap({ account }, id)).toMatchObject(SENT)
    expect(phone.api.getRequests(UPLOAD)).toHaveLength(1)
  })

  it('sends the other recaps while one keeps failing', async () => {
    const phone = await openTestAccount()
    await recordRecap(phone, { id: 'failing' })
    await recordRecap(phone, { id: 'other' })
    phone.api.handle(UPLOAD, ({ params }) =>
      params.key === 'failing.aac' ? 'drop' : undefined
    )

    phone.device.network.setOnline(true)
    await advanceTime()

    expect(getRecap(phone, 'other')).toMatchObject(SENT)
  })

  it('leaves nothing behind when a recap is deleted during its upload', async () => {
    const phone = await openTestAccount({ isOnline: true })
    const response = Promise.withResolvers<undefined>()
    phone.api.handle(UPLOAD, () => response.promise)
    const { id } = await recordRecap(phone)
    await advanceTime()

    await phone.account.database.deleteRecap(id)
    response.resolve(undefined)
    await advanceTime()

    expect(phone.account.database.store.getState().unsentCounts.recaps).toBe(0)
    expect(phone.api.getRequests(PROCESS)).toEqual([])
    expect([...phone.device.disk.files.keys()]).toEqual([])
  })
})

describe('a permanent upload error', () => {
  it('fails the recap, keeps its audio, and stops retrying', async () => {
    const phone = await openTestAccount({ isOnline: true })
    phone.api.handle(UPLOAD, () => buildFailure(415, 'unsupported_media'))

    const { id, path } = await recordRecap(phone)
    await advanceTime(120_000)

    expect(getRecap(phone, id)).toMatchObject({
      status: 'failed',
      failedStep: 'uploading',
      errorCode: 'unsupported_media',
    })
    expect(phone.device.disk.files.has(path)).toBe(true)
    expect(phone.api.getRequests(UPLOAD)).toHaveLength(1)
  })

  it('includes a missing file', async () => {
    const phone = await openTestAccount()
    const { id, path } = await recordRecap(phone)
    phone.device.disk.files.delete(path)

    phone.device.network.setOnline(true)
    await advanceTime()

    expect(getRecap(phone, id)?.errorCode).toBe('media_missing')
  })

  it('includes an oversized file', async () => {
    const phone = await openTestAccount({ isOnline: true })

    const { id } = await recordRecap(
      phone,
      {},
      new Uint8Array(MAX_MEDIA_BYTES + 1)
    )
    await advanceTime()

    expect(getRecap(phone, id)?.errorCode).toBe('payload_too_large')
  })

  it('includes a recap that the server refuses to create', async () => {
    const phone = await openTestAccount({ isOnline: true })
    phone.api.handle('POST /sync', () => buildFailure(400, 'invalid_request'))

    const { id } = await recordRecap(phone)
    await advanceTime()

    expect(getRecap(phone, id)).toMatchObject({
      status: 'failed',
      errorCode: 'invalid_request',
    })
  })
})

describe('Retry', () => {
  const failedRecap = buildRecap({
    id: 'a',
    status: 'failed',
    failedStep: 'translating',
    errorCode: 'model_refused',
  })

  it('shows a failed recap as queued at once, offline too', async () => {
    const phone = await openTestAccount({ recaps: [failedRecap] })

    await phone.account.uploads.retryProcessing('recap', 'a')

    expect(getRecap(phone, 'a')).toMatchObject({
      status: 'queued',
      errorCode: null,
    })
  })

  it('goes from queued to the server’s step without showing another status', async () => {
    const phone = await openTestAccount({
      recaps: [failedRecap],
      isOnline: true,
    })
    await advanceTime()
    const statuses: unknown[] = []
    phone.account.database.store.subscribe(() => {
      const status = getRecap(phone, 'a')?.status
      if (status !== statuses.at(-1)) statuses.push(status)
    })

    await phone.account.uploads.retryProcessing('recap', 'a')
    await advanceTime()

    expect(statuses).toEqual(['queued', 'transcribing'])
  })

  it('uploads again after the server reports the file missing', async () => {
    const phone = await openTestAccount({ isOnline: true })
    const failures = [buildFailure(409, 'media_missing')]
    phone.api.handle(PROCESS, () => failures.pop())
    const { id } = await recordRecap(phone)
    await advanceTime()

    await phone.account.uploads.retryProcessing('recap', id)
    await advanceTime()

    expect(phone.api.getRequests(UPLOAD)).toHaveLength(2)
    expect(getRecap(phone, id)).toMatchObject(SENT)
  })
})
