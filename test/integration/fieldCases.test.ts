import { readdir } from 'node:fs/promises'
import { join } from 'node:path'

import {
  afterAll,
  afterEach,
  beforeAll,
  describe,
  expect,
  it,
  vi,
} from 'vitest'

import { getAccount } from '../accountHelpers'
import { SAMPLE_AUDIO, SAMPLE_IMAGE } from '../fixtures/samples'
import { getRecap, recordRecap, scanCard } from '../recordHelpers'
import { startDevServer } from '../support/devServer'
import type { DevServer } from '../support/devServer'
import { openPhone, POLL_OPTIONS, waitForStatus } from './support/phone'
import type { Phone } from './support/phone'

const HOUR_MS = 3_600_000

let server: DevServer

beforeAll(async () => {
  server = await startDevServer()
})
afterEach(() => server.resetControls())
afterAll(() => server.stop())

async function openNewPhone(): Promise<Phone> {
  return openPhone(server.url, await server.createAccount())
}

/** Returns two phones that both show one ready recap. */
async function openTwoPhones(firstClockErrorMs = 0, secondClockErrorMs = 0) {
  const credentials = await server.createAccount()
  const first = await openPhone(server.url, credentials, firstClockErrorMs)
  const second = await openPhone(server.url, credentials, secondClockErrorMs)
  const { id } = await recordRecap(first, { language: 'hi' }, SAMPLE_AUDIO)
  await waitForStatus(first, id, 'ready')
  await first.account.sync.synchronize()
  await second.account.sync.synchronize()
  return { first, second, id }
}

function dropResponses(phone: Phone, pattern: RegExp, count: number): void {
  let remainingCount = count
  phone.getDelivery = (operation) =>
    pattern.test(operation) && remainingCount-- > 0 ? 'dropResponse' : 'deliver'
}

function listServerFiles({ account }: Phone): Promise<string[]> {
  return readdir(join(server.mediaDirectory, account.user.id))
}

function copyAccountData(source: Phone, target: Phone): void {
  const [sourceId, targetId] = [source.account.user.id, target.account.user.id]
  const { databases, files } = source.device.disk
  target.device.disk.databases.set(
    `account-${targetId}`,
    new Map(databases.get(`account-${sourceId}`))
  )
  for (const [path, file] of files) {
    target.device.disk.files.set(path.replace(sourceId, targetId), file)
  }
}

describe('a lossy network', () => {
  it('creates no duplicate when process responses are dropped', async () => {
    const expected = await openTwoPhones().then(({ first, id }) =>
      getRecap(first, id)
    )
    const phone = await openNewPhone()
    dropResponses(phone, /\/process$/, 2)

    const { id } = await recordRecap(phone, { language: 'hi' }, SAMPLE_AUDIO)
    await waitForStatus(phone, id, 'ready')
    await phone.account.sync.synchronize()

    expect(phone.getRecords().recapIds).toEqual([id])
    expect(getRecap(phone, id)?.highlights.length).toBe(
      expected?.highlights.length
    )
    expect(getRecap(phone, id)?.actionItems.length).toBe(
      expected?.actionItems.length
    )
  })

  it('keeps the session through an offline launch and a dropped refresh response', async () => {
    const phone = await openNewPhone()
    phone.device.network.setOnline(false)
    const earlier = await recordRecap(phone, {}, SAMPLE_AUDIO)
    await phone.relaunch()
    const later = await recordRecap(phone, {}, SAMPLE_AUDIO)

    dropResponses(phone, /\/auth\/refresh$/, 1)
    phone.device.network.setOnline(true)

    await waitForStatus(phone, earlier.id, 'ready')
    await waitForStatus(phone, later.id, 'ready')
    expect(phone.session.store.getState().phase).toBe('signedIn')
  })
})

describe('an offline recap', () => {
  it('keeps its own language and day when the settings change before the upload', async () => {
    const phone = await openNewPhone()
    phone.device.network.setOnline(false)
    const fields = {
      language: 'fr',
      recordedAt: '2026-04-15T23:30:00.000Z',
      utcOffsetMinutes: 480,
    }
    const { id } = await recordRecap(phone, fields, SAMPLE_AUDIO)
    await phone.account.database.updateSettings({ preferredLanguage: 'hi' })

    phone.device.network.setOnline(true)
    await waitForStatus(phone, id, 'ready')

    expect(getRecap(phone, id)).toMatchObject({
      language: 'fr',
      dayKey: '2026-04-16',
    })
  })

  it('reaches ready after a refusal and Retry', async () => {
    const phone = await openNewPhone()
    await server.setFakes({ extractor: 'refuse' })
    const { id } = await recordRecap(phone, {}, SAMPLE_AUDIO)
    await waitForStatus(phone, id, 'failed')

    await server.resetControls()
    await phone.account.uploads.retryProcessing('recap', id)
    await waitForStatus(phone, id, 'ready')

    expect(getRecap(phone, id)?.errorCode).toBeNull()
  })

  it('fails with the server’s reason when its file is not audio', async () => {
    const phone = await openNewPhone()

    const { id } = await recordRecap(phone, {}, Buffer.from('not audio'))

    await expect
      .poll(() => getRecap(phone, id), POLL_OPTIONS)
      .toMatchObject({ status: 'failed', errorCode: 'unsupported_media' })
  })
})

describe('two phones', () => {
  it('both lose a recap and its audio when one deletes what the other edited offline', async () => {
    const { first, second, id } = await openTwoPhones()
    await second.account.media.loadMedia('recap', id)
    second.device.network.setOnline(false)
    await second.account.database.updateRecap(id, { booth: 'C3' })
    await first.account.database.deleteRecap(id)
    await first.account.sync.synchronize()

    second.device.network.setOnline(true)
    await second.account.sync.synchronize()
    await first.account.sync.synchronize()

    for (const phone of [first, second]) {
      expect(phone.getRecords().recapIds).toEqual([])
      await expect
        .poll(() => phone.device.disk.files.size, POLL_OPTIONS)
        .toBe(0)
    }
    await expect.poll(() => listServerFiles(first), POLL_OPTIONS).toEqual([])
  })

  it('keep the later edit although its phone’s clock is two hours behind the other', async () => {
    const { first, second, id } = await openTwoPhones(HOUR_MS, -HOUR_MS)
    const onSuperseded = vi.fn()
    first.device.network.setOnline(false)
    await first.relaunch()
    first.account.sync.subscribeToSupersededEdits(onSuperseded)
    await first.account.database.updateRecap(id, { booth: 'Earlier' })
    // Each phone's clock offset is off by up to the duration of its last response.
    const editedAtMs = Date.parse(getRecap(first, id)?.updatedAt ?? '')
    const editLater = async () => {
      await second.account.database.updateRecap(id, { booth: 'Later' })
      await second.account.sync.synchronize()
      return Date.parse(getRecap(second, id)?.updatedAt ?? '')
    }
    await expect.poll(editLater, POLL_OPTIONS).toBeGreaterThan(editedAtMs)

    first.device.network.setOnline(true)
    await first.account.sync.synchronize()

    expect(getRecap(first, id)?.booth).toBe('Later')
    expect(onSuperseded).toHaveBeenCalledOnce()
  })

  it('restore a highlight that one edited while re-extraction removed it', async () => {
    const { first, second, id } = await openTwoPhones()
    const price = getRecap(second, id)?.highlights.find(
      ({ amount }) => amount === 28
    )
    const listIds = () => getRecap(first, id)?.highlights.map((item) => item.id)
    second.device.network.setOnline(false)
    await second.account.database.updateHighlight(price!.id, { amount: 26 })
    await first.account.database.updateRecap(id, {
      transcriptEnglish: 'Ruby at 90 dollars per carat.',
    })
    await expect.poll(listIds, POLL_OPTIONS).not.toContain(price!.id)

    second.device.network.setOnline(true)

    await expect.poll(listIds, POLL_OPTIONS).toContain(price!.id)
  })

  it('share a card and its image', async () => {
    const { first, second } = await openTwoPhones()

    await scanCard(first, 'card', SAMPLE_IMAGE)
    await expect
      .poll(() => second.getRecords().cards.get('card')?.status, POLL_OPTIONS)
      .toBe('ready')
    const path = await second.account.media.loadMedia('card', 'card')

    expect(
      SAMPLE_IMAGE.equals(second.device.disk.files.get(path)!.content)
    ).toBe(true)
  })
})

describe('an account', () => {
  it('gets its history and its unsent recap back after sign-out', async () => {
    const { first, id } = await openTwoPhones()
    first.device.network.setOnline(false)
    const unsent = await recordRecap(first, {}, SAMPLE_AUDIO)
    await first.session.signOut()

    first.device.network.setOnline(true)
    await first.session.signIn(first.credentials)
    first.account = getAccount(first.session)
    await waitForStatus(first, unsent.id, 'ready')

    expect(getRecap(first, id)?.status).toBe('ready')
  })

  it('is revoked on the server after an offline sign-out', async () => {
    const phone = await openNewPhone()
    const { refreshToken } = JSON.parse(phone.device.keychain.value ?? '')
    phone.device.network.setOnline(false)
    await phone.session.signOut()

    phone.device.network.setOnline(true)
    await expect
      .poll(() => phone.device.keychain.value, POLL_OPTIONS)
      .toBeNull()

    const { status } = await fetch(`${server.url}/auth/refresh`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ refreshToken }),
    })
    expect(status).toBe(401)
  })

  it('gets back the records that a restored server lacks', async () => {
    const { first, id } = await openTwoPhones()
    await scanCard(first, 'card', SAMPLE_IMAGE)
    await expect
      .poll(() => first.getRecords().cards.get('card'), POLL_OPTIONS)
      .toMatchObject({ status: 'ready', isUploadPending: false })
    const { transcriptEnglish } = getRecap(first, id)!
    const { name } = first.getRecords().cards.get('card')!
    first.device.network.setOnline(false)
    await first.account.database.updateCard('card', { title: 'Owner' })
    const actionItem = { text: 'Call Mei', dueHint: null, done: true }
    await first.account.database.createActionItem(id, actionItem)
    first.session.close()

    // An empty account with this phone's copy is the same as a backup from before both records.
    const restored = await openNewPhone()
    await restored.session.signOut()
    copyAccountData(first, restored)
    await restored.session.signIn(restored.credentials)

    const other = await openPhone(server.url, restored.credentials)
    await expect
      .poll(() => getRecap(other, id), POLL_OPTIONS)
      .toMatchObject({
        status: 'ready',
        transcriptEnglish,
        actionItems: expect.arrayContaining([
          expect.objectContaining(actionItem),
        ]),
      })
    await expect
      .poll(() => other.getRecords().cards.get('card'), POLL_OPTIONS)
      .toMatchObject({ status: 'ready', name, title: 'Owner' })
  })

  it('signs the other phone out when it is deleted', async () => {
    const { first, second } = await openTwoPhones()

    await first.session.deleteAccount()

    await expect
      .poll(() => second.session.store.getState().phase, POLL_OPTIONS)
      .toBe('signedOut')
  })
})
