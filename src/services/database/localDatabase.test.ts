import { restoreAccount } from '@test/accountHelpers'
import {
  buildActionItem,
  buildCard,
  buildHighlight,
  buildNewRecap,
  buildRecap,
} from '@test/builders'
import { createTestSession, openTestAccount } from '@test/openTestAccount'
import { getRecap, recordRecap } from '@test/recordHelpers'
import { describe, expect, it } from 'vitest'

const recap = buildRecap({ id: 'a' })
const highlight = buildHighlight({ id: 'price', recapId: 'a' })

describe('creating a recap', () => {
  it('shows it as queued while offline', async () => {
    const phone = await openTestAccount()

    const { id } = await recordRecap(phone)

    expect(getRecap(phone, id)).toMatchObject({
      status: 'queued',
      isUploadPending: true,
    })
  })

  it('keeps it across a relaunch', async () => {
    const phone = await openTestAccount()
    const { id } = await recordRecap(phone, { vendorName: '深圳电子' })
    phone.session.close()

    const account = await restoreAccount(createTestSession(phone.device))

    expect(getRecap({ account }, id)?.vendorName).toBe('深圳电子')
  })

  it('changes nothing when the id exists', async () => {
    const phone = await openTestAccount({ recaps: [recap] })

    await phone.account.database.createRecap(
      buildNewRecap({ id: 'a' }),
      'a.aac'
    )

    expect(getRecap(phone, 'a')?.status).toBe('ready')
  })

  it('rejects and shows nothing when the disk is full', async () => {
    const phone = await openTestAccount()
    phone.device.disk.isFull = true

    const creation = phone.account.database.createRecap(
      buildNewRecap({ id: 'a' }),
      'a.aac'
    )

    await expect(creation).rejects.toThrow('ENOSPC')
    expect(getRecap(phone, 'a')).toBeUndefined()
  })
})

describe('editing', () => {
  it('keeps both of two simultaneous edits', async () => {
    const phone = await openTestAccount({ recaps: [recap] })
    const { database } = phone.account

    await Promise.all([
      database.updateRecap('a', { booth: 'C3' }),
      database.updateRecap('a', { event: 'Vicenza' }),
    ])

    expect(getRecap(phone, 'a')).toMatchObject({
      booth: 'C3',
      event: 'Vicenza',
    })
  })

  it('ignores a field whose value is undefined', async () => {
    const phone = await openTestAccount({ recaps: [recap] })

    await phone.account.database.updateRecap('a', { booth: undefined })

    expect(getRecap(phone, 'a')?.booth).toBe(recap.booth)
  })

  it('marks a transcript as edited before the server answers', async () => {
    const phone = await openTestAccount({ recaps: [recap] })

    await phone.account.database.updateRecap('a', {
      transcriptEnglish: 'Ruby.',
    })

    expect(getRecap(phone, 'a')).toMatchObject({
      transcriptEnglishEdited: true,
      transcriptOriginalEdited: false,
    })
  })

  it('clears the warning of a saved highlight and keeps its quote', async () => {
    const highlights = [{ ...highlight, amountVerified: false }]
    const phone = await openTestAccount({ recaps: [recap], highlights })

    await phone.account.database.updateHighlight('price', {})

    expect(getRecap(phone, 'a')?.highlights).toMatchObject([
      { amountVerified: true, sourceQuote: highlight.sourceQuote },
    ])
  })

  it('clears the quote of a highlight whose amount changes', async () => {
    const phone = await openTestAccount({
      recaps: [recap],
      highlights: [highlight],
    })

    await phone.account.database.updateHighlight('price', { amount: 25 })

    expect(getRecap(phone, 'a')?.highlights).toMatchObject([
      { amount: 25, sourceQuote: null },
    ])
  })

  it('adds a new item after the existing ones', async () => {
    const actionItems = [
      buildActionItem({ recapId: 'a', text: 'First', position: 7 }),
    ]
    const phone = await openTestAccount({ recaps: [recap], actionItems })

    await phone.account.database.createActionItem('a', {
      text: 'Second',
      dueHint: null,
      done: false,
    })

    const actual = getRecap(phone, 'a')?.actionItems.map(({ text }) => text)
    expect(actual).toEqual(['First', 'Second'])
  })

  it('does not bring back a deleted recap', async () => {
    const phone = await openTestAccount({ recaps: [recap] })
    await phone.account.database.deleteRecap('a')

    await phone.account.database.updateRecap('a', { booth: 'C3' })

    expect(getRecap(phone, 'a')).toBeUndefined()
  })
})

describe('the record store', () => {
  it('orders recaps by day, then by time, newest first', async () => {
    const recaps = [
      buildRecap({ id: 'morning', recordedAt: '2026-04-16T01:00:00Z' }),
      buildRecap({
        id: 'earlier-day',
        recordedAt: '2026-04-16T05:00:00Z',
        dayKey: '2026-04-15',
      }),
      buildRecap({ id: 'just-after', recordedAt: '2026-04-16T01:00:00.5Z' }),
    ]

    const { account } = await openTestAccount({ recaps })

    const expected = ['just-after', 'morning', 'earlier-day']
    expect(account.database.store.getState().recapIds).toEqual(expected)
  })

  it('keeps the identity of everything that an edit does not touch', async () => {
    const { account } = await openTestAccount({
      recaps: [recap, buildRecap({ id: 'b' })],
    })
    const previous = account.database.store.getState()

    await account.database.updateRecap('a', { booth: 'C3' })

    const actual = account.database.store.getState()
    expect(actual.recaps.get('b')).toBe(previous.recaps.get('b'))
    expect(actual.recapIds).toBe(previous.recapIds)
    expect(actual.cards).toBe(previous.cards)
    expect(actual.settings).toBe(previous.settings)
  })

  it('removes a deleted card from its recaps', async () => {
    const phone = await openTestAccount({
      recaps: [buildRecap({ id: 'a', cardIds: ['kept', 'deleted'] })],
      cards: [buildCard({ id: 'kept' }), buildCard({ id: 'deleted' })],
    })

    await phone.account.database.deleteCard('deleted')

    expect(getRecap(phone, 'a')?.cardIds).toEqual(['kept'])
  })

  it('counts a recap and its unsent items once', async () => {
    const { account } = await openTestAccount({
      recaps: [recap],
      highlights: [highlight],
    })

    await account.database.updateRecap('a', { booth: 'C3' })
    await account.database.deleteHighlight('price')
    await account.database.updateSettings({ currentEvent: 'Vicenza' })

    const expected = { recaps: 1, cards: 0, settings: 1 }
    expect(account.database.store.getState().unsentCounts).toEqual(expected)
  })
})
