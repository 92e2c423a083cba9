import type { Page } from '@playwright/test'

import type { Card } from '@/api/generated'

import { buildCard, buildRecap, UNREAD_CARD_FIELDS } from '../builders'
import { drawCardImages } from './support/cardImages'
import { expect, test } from './support/fixtures'

const PEOPLE = [
  ['Nimali Perera', 'Kandara Gems', 'Export Manager', '+94 11 555 0142'],
  ['Elif Aydın', 'Denizra Looms', 'Sales Director', '+90 212 555 0163'],
  ['Chen Weilin', 'Hanrui Machinery', 'Overseas Sales', '+86 20 5550 0118'],
  ['Kavya Raman', 'Suvarna Silk Mills', 'Partner', '+91 80 5550 0126'],
  ['Marco Bellandi', 'Voltera Laser', 'Area Manager', '+39 02 555 0171'],
  ['Anong Srisai', 'Tanawan Cutters', 'Owner', '+66 2 555 0109'],
] as const

const CARDS = PEOPLE.map(([name, company, title, phone], index) => {
  const website = `${company.split(' ')[0]!.toLowerCase()}.example`
  return buildCard({
    id: `card${index}`,
    name,
    company,
    title,
    phone,
    email: `${name.split(' ')[0]!.toLowerCase()}@${website}`,
    website,
    savedToDevice: [2, 3, 5].includes(index),
    createdAt: `2027-03-10T1${9 - index}:00:00Z`,
  })
})
const RECAPS = PEOPLE.map(([, vendorName], index) =>
  buildRecap({
    vendorName,
    event: 'Meridian Expo',
    recordedAt: `2027-03-10T0${9 - index}:52:00Z`,
    utcOffsetMinutes: 0,
    cardIds: index === 0 ? ['card0'] : [],
  })
)

let images: Record<string, Buffer>

test.beforeAll(async ({ browser }) => {
  images = await drawCardImages(browser, CARDS)
})

/** Applies each of `overrides` to the card at the same index. */
function buildRecords(...overrides: Partial<Card>[]) {
  const cards = CARDS.map((card, index) => ({ ...card, ...overrides[index] }))
  return { cards, recaps: structuredClone(RECAPS), images }
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click()
}

function openCardsTab(page: Page) {
  return page.getByRole('tab').nth(1).click()
}

async function openCard(page: Page, name: RegExp = /^Nimali/) {
  await openCardsTab(page)
  await pressButton(page, name)
}

test('Cards, full and searched', async ({ page, openWithRecords, capture }) => {
  await openWithRecords(buildRecords())
  await openCardsTab(page)
  await expect(page.getByTestId('card-image')).toHaveCount(CARDS.length)
  await capture('cards-full')

  await page.getByRole('searchbox').fill('opal')
  await capture('cards-no-match')
})

test('Cards, empty', async ({ page, openWithRecords, capture }) => {
  await openWithRecords()
  await openCardsTab(page)
  await capture('cards-empty')
})

test('Cards, loading', async ({ page, phone, capture }) => {
  await page.route('**/api/sync*', () => undefined)
  await phone.openSignedIn()
  await openCardsTab(page)
  await capture('cards-loading')
})

test('Cards, offline', async ({ page, phone, openWithRecords, capture }) => {
  await openWithRecords(
    buildRecords({}, { ...UNREAD_CARD_FIELDS, status: 'queued' })
  )
  await phone.setAirplaneMode(true)
  await openCardsTab(page)
  await capture('cards-offline')

  await pressButton(page, /^Nimali/)
  await capture('card-review-image-offline')
})

test('Cards with unread cards, long names and other scripts', async ({
  page,
  openWithRecords,
  capture,
}) => {
  await openWithRecords(
    buildRecords(
      { ...UNREAD_CARD_FIELDS, status: 'reading' },
      { ...UNREAD_CARD_FIELDS, status: 'failed', errorCode: 'timeout' },
      { name: '陈伟林', company: '广州瀚瑞精密机械设备进出口有限公司' },
      {
        name: 'Maximiliane von Hohenberg-Lichtenstein',
        company: 'Hohenberg Edelsteinschleiferei und Handelsgesellschaft',
        email: 'maximiliane.hohenberg@edelsteinschleiferei.example',
      },
      { name: 'فريد رحيمي', company: 'شركة زرفان للؤلؤ' },
      { name: 'อนงค์ ศรีใส', company: 'บริษัท ธนวรรณเจียระไน จำกัด' }
    )
  )
  await openCardsTab(page)
  await capture('cards-long-names')

  await pressButton(page, /^Maximiliane/)
  await capture('card-review-long-names')
})

test('Scan', async ({ page, openWithRecords, capture }) => {
  await openWithRecords()
  await openCardsTab(page)
  await pressButton(page, 'Scan card')
  await capture('card-scan')
})

test('Scan, camera denied', async ({
  page,
  phone,
  openWithRecords,
  capture,
}) => {
  await openWithRecords()
  await phone.setPermission('camera', false)
  await openCardsTab(page)
  await pressButton(page, 'Scan card')
  await capture('card-scan-denied')
})

test('Scan, no camera', async ({ page, phone, openWithRecords, capture }) => {
  await openWithRecords()
  await phone.setCameraAvailable(false)
  await openCardsTab(page)
  await pressButton(page, 'Scan card')
  await capture('card-scan-no-camera')
})

test('Card Review after a scan', async ({ page, phone, capture }) => {
  await phone.openSignedIn()
  await phone.setAirplaneMode(true)
  await openCardsTab(page)
  await pressButton(page, 'Scan card')
  await pressButton(page, 'Capture')
  await expect(page.getByText('We’ll read this card')).toBeVisible()
  await capture('card-review-offline')

  await phone.setAirplaneMode(false)
  await expect(page.getByRole('textbox', { name: 'Phone 2' })).toBeVisible()
  await capture('card-review-first')

  await pressButton(page, 'Back')
  await capture('card-review-discard')
})

test('Card Review of a saved card', async ({
  page,
  openWithRecords,
  capture,
}) => {
  await openWithRecords(
    buildRecords({ phone: '+94 11 555 0142; +94 77 555 0177' })
  )
  await openCard(page)
  await capture('card-review-saved')

  await pressButton(page, 'Retake')
  await capture('card-review-retake')
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click()

  await pressButton(page, /^Link to recap/)
  await capture('card-review-link-recap')

  await pressButton(page, 'Done')
  await pressButton(page, 'Delete card')
  await capture('card-review-delete')

  await pressButton(page, 'Cancel')
  await pressButton(page, 'View card image')
  await capture('card-image')
})

test('Card Review, contacts denied and an invalid email', async ({
  page,
  phone,
  openWithRecords,
  capture,
}) => {
  await openWithRecords(buildRecords())
  await phone.setPermission('contacts', false)
  await openCard(page)
  await pressButton(page, 'Save to phone contacts')
  await expect(page.getByText('Saved in Boothnote only')).toBeVisible()
  const emailInput = page.getByRole('textbox', { name: 'Email' })
  await emailInput.fill('nimali@kandara')
  await emailInput.blur()
  await capture('card-review-contacts-denied')
})

test('Card Review, second contact', async ({
  page,
  openWithRecords,
  capture,
}) => {
  await openWithRecords(buildRecords({ savedToDevice: true }))
  await openCard(page)
  await pressButton(page, 'Save to phone contacts')
  await capture('card-review-second-contact')
})

for (const [name, status] of [
  ['reading', 'reading'],
  ['failed', 'failed'],
  ['nothing-read', 'ready'],
] as const) {
  test(`Card Review, ${name}`, async ({ page, openWithRecords, capture }) => {
    await openWithRecords(buildRecords({ ...UNREAD_CARD_FIELDS, status }))
    await openCard(page, /^(New|Unnamed) card/)
    await capture(`card-review-${name}`)
  })
}

test('Recap Detail with a card', async ({ page, openWithRecords, capture }) => {
  await openWithRecords(buildRecords())
  await pressButton(page, /^Kandara Gems/)
  await capture('recap-detail-linked-card')

  await pressButton(page, 'Link card')
  await capture('recap-detail-link-card')
})

test('Link card without cards', async ({ page, openWithRecords, capture }) => {
  await openWithRecords({ recaps: RECAPS.slice(1) })
  await pressButton(page, /^Denizra Looms/)
  await pressButton(page, 'Link card')
  await capture('recap-detail-link-card-empty')
})

test.describe('in Spanish', () => {
  test.use({ locale: 'es-ES' })

  test('Cards and Card Review', async ({ page, openWithRecords, capture }) => {
    await openWithRecords(buildRecords())
    await openCardsTab(page)
    await capture('cards-spanish')

    await pressButton(page, /^Nimali/)
    await capture('card-review-spanish')
  })
})
