import { act, screen, waitFor } from '@testing-library/react-native'
import { describe, expect, it } from 'vitest'

import type { Card } from '@/api/generated'
import { buildCard, buildRecap, UNREAD_CARD_FIELDS } from '@test/builders'
import type { TestAccountOptions } from '@test/openTestAccount'
import { renderApp } from '@test/renderApp'
import { pressControl, typeText } from '@test/screenHelpers'

const CARD_ID = 'mei'
const READING = { ...UNREAD_CARD_FIELDS, status: 'reading' } as const
const TWO_NUMBERS = { phone: '+1 202 555 0142; +1 202 555 0177' }
const ONLINE = { isOnline: true }

async function openCard(
  overrides: Partial<Card> = {},
  options: TestAccountOptions = {}
) {
  const cards = [buildCard({ id: CARD_ID, ...overrides })]
  const app = await renderApp({ cards, ...options })
  await pressControl('Cards', 'tab')
  await pressControl(/^(Mei Chen|New card|Unnamed card)/)
  return {
    ...app,
    loadCard: async () => (await app.loadRecords()).cards.get(CARD_ID),
    publishChange: (change: Partial<Card>) =>
      act(() => app.api.publish({ cards: [{ id: CARD_ID, ...change }] })),
  }
}

async function saveCard() {
  await pressControl('Save card')
  await screen.findByText('Card saved')
}

describe('reading', () => {
  it('fills only the fields that the user has not typed', async () => {
    const { publishChange } = await openCard(READING, ONLINE)
    await typeText('Name', 'Mei from Hall 3')

    await publishChange({ status: 'ready', name: 'Mei Chen', company: 'Lotus' })

    await screen.findByDisplayValue('Lotus')
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mei from Hall 3')
  })

  it('fills a field that the user typed in and emptied again', async () => {
    const { publishChange } = await openCard(READING, ONLINE)
    await typeText('Name', 'M')
    await typeText('Name', '')

    await publishChange({ status: 'ready', name: 'Mei Chen' })

    expect(await screen.findByDisplayValue('Mei Chen')).toBeOnTheScreen()
  })

  it('says that an offline card will be read later', async () => {
    await openCard(READING)

    expect(await screen.findByText(/^We’ll read this card/)).toBeOnTheScreen()
  })

  it('starts again after Retry', async () => {
    await openCard({ ...READING, status: 'failed' }, ONLINE)

    await pressControl('Retry')

    expect(await screen.findByText('Reading the card')).toBeOnTheScreen()
  })
})

describe('Save card', () => {
  it('pushes only the changed fields', async () => {
    const { api } = await openCard({}, ONLINE)
    await typeText('Title', ' Owner ')
    await typeText('Name', 'Mei Chen ')

    await saveCard()

    await waitFor(() =>
      expect(api.getRequests('POST /sync')[0]?.body).toHaveProperty('cards', [
        { id: CARD_ID, title: 'Owner', updatedAt: expect.any(String) },
      ])
    )
  })

  it('stores an added phone number after the others', async () => {
    const { loadCard } = await openCard()
    await pressControl('Add another number')
    await typeText('Phone 2', '+1 202 555 0177')

    await saveCard()

    expect(await loadCard()).toMatchObject(TWO_NUMBERS)
  })

  it.each([
    ['Email', 'mei@example', /^Enter a valid email/],
    ['Company', 'a'.repeat(501), /Shorten it to 500/],
  ])('refuses an invalid %s', async (label, text, expected) => {
    await openCard()
    await typeText(label, text)

    await pressControl('Save card')

    expect(await screen.findByText(expected)).toBeOnTheScreen()
  })

  it('keeps the typed text when the write fails', async () => {
    const { device } = await openCard()
    await typeText('Title', 'Owner')
    device.disk.isFull = true

    await pressControl('Save card')

    await screen.findByText(/^Couldn’t save/)
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Owner')
  })
})

describe('Save to phone contacts', () => {
  it('writes each number separately', async () => {
    const { device } = await openCard(TWO_NUMBERS)

    await pressControl('Save to phone contacts')

    await screen.findByText('Saved to phone contacts')
    expect(device.addressBook.contacts).toEqual([
      {
        name: 'Mei Chen',
        company: 'Lotus Gems',
        title: 'Sales Manager',
        phoneNumbers: ['+1 202 555 0142', '+1 202 555 0177'],
        email: 'mei@example.com',
        website: 'example.com',
      },
    ])
  })

  it.each([
    ['Cancel', 1],
    ['Add contact', 2],
  ])('asks the second time, and %s leaves %i', async (answer, expected) => {
    const { device } = await openCard()
    const idleButton = { name: 'Save to phone contacts', busy: false }
    await pressControl(idleButton.name)
    await screen.findByText('Saved to phone contacts')
    await screen.findByRole('button', idleButton)

    await pressControl(idleButton.name)
    await pressControl(answer)

    await screen.findByRole('button', idleButton)
    expect(device.addressBook.contacts).toHaveLength(expected)
  })

  it('saves the card in the app only when permission is denied', async () => {
    const { device, loadCard } = await openCard()
    device.permissions.statuses.contacts = 'denied'
    await typeText('Title', 'Owner')

    await pressControl('Save to phone contacts')

    await screen.findByText('Saved in Boothnote only')
    const expected = { title: 'Owner', savedToDevice: false }
    expect(await loadCard()).toMatchObject(expected)
  })

  it('reports a contact that the phone refuses', async () => {
    const { device } = await openCard()
    device.addressBook.outcome = 'failed'

    await pressControl('Save to phone contacts')

    expect(await screen.findByText(/^Couldn’t add/)).toBeOnTheScreen()
  })
})

describe('actions', () => {
  it.each([
    ['Call +1 202 555 0177', 'tel:+12025550177'],
    ['Write to mei@example.com', 'mailto:mei@example.com'],
    ['Open example.com', 'https://example.com'],
  ])('"%s" opens %s', async (name, expected) => {
    const { device } = await openCard(TWO_NUMBERS)

    await pressControl(name)

    expect(device.externalApps.openedUrls).toEqual([expected])
  })

  it('opens the image at full size', async () => {
    await openCard()

    await pressControl('View card image')

    expect(await screen.findByLabelText('Zoom in')).toBeOnTheScreen()
  })

  it('links the card to a recap that is found by search', async () => {
    const recaps = [buildRecap(), buildRecap({ vendorName: 'Türkuaz' })]
    await openCard({}, { recaps })
    await pressControl('Link to recap')

    await typeText('Vendor, event or booth', 'turkuaz')
    await pressControl(/./, 'checkbox')
    await pressControl('Done')

    const name = 'Link to recap, Türkuaz'
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen()
  })

  it('keeps the card when its deletion is cancelled', async () => {
    const { loadCard } = await openCard()

    await pressControl('Delete card')
    await pressControl('Cancel')

    expect(await loadCard()).toBeDefined()
  })
})

describe('leaving', () => {
  it('discards only the typed text of a saved card', async () => {
    const { loadCard } = await openCard()
    await typeText('Title', 'Owner')

    await pressControl('Back')
    await pressControl('Discard')

    await screen.findByRole('heading', { name: 'Cards' })
    expect(await loadCard()).toMatchObject({ title: 'Sales Manager' })
  })

  it('closes without a question when the card is deleted elsewhere', async () => {
    const { publishChange } = await openCard({}, ONLINE)
    await typeText('Title', 'Owner')

    await publishChange({ deleted: true })

    expect(await screen.findByText('No cards yet')).toBeOnTheScreen()
  })
})
