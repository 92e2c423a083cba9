import type { Page } from '@playwright/test'

import type { Highlight, Recap } from '@/api/generated'

import { buildActionItem, buildHighlight, buildRecap } from '../builders'
import { expect, test } from './support/fixtures'

function buildVisit(
  id: string,
  dayKey: string,
  overrides: Partial<Recap>,
  price: Partial<Highlight>,
  moq: number
) {
  const recap = buildRecap({
    id,
    recordedAt: `${dayKey}T13:52:00.000Z`,
    utcOffsetMinutes: 0,
    event: 'Meridian Expo',
    transcriptOriginal: overrides.transcriptEnglish,
    ...overrides,
  })
  const highlights = [
    buildHighlight({ recapId: id, ...price }),
    buildHighlight({
      recapId: id,
      kind: 'moq',
      text: `MOQ ${moq}`,
      amount: moq,
      currency: null,
      unit: price.unit ?? 'carat',
      sourceQuote: null,
    }),
  ]
  return { recap, highlights }
}

function combineVisits(visits: ReturnType<typeof buildVisit>[]) {
  return {
    recaps: visits.map(({ recap }) => recap),
    highlights: visits.flatMap(({ highlights }) => highlights),
  }
}

const RECORDS = {
  ...combineVisits([
    buildVisit(
      'kandara',
      '2027-03-10',
      {
        vendorName: 'Kandara Gems',
        booth: 'B-214',
        transcriptEnglish:
          'Just spoke with Nimali Perera of Kandara Gems. They have Ceylon sapphire in oval cut, and the color is very good. The price is 28 dollars per carat, with a minimum order of 50 carats.',
      },
      { text: 'Ceylon sapphire' },
      50
    ),
    buildVisit(
      'suvarna',
      '2027-03-09',
      {
        vendorName: 'Suvarna Silk Mills',
        booth: 'C-307',
        transcriptEnglish: 'Mulberry silk at 6.40 a meter.',
      },
      { text: 'Mulberry silk', amount: 6.4, unit: 'meter' },
      500
    ),
    buildVisit(
      'tanawan',
      '2026-11-18',
      {
        vendorName: 'Tanawan Cutters',
        event: 'Siam Stone Week',
        transcriptEnglish:
          'They can do small round sapphire at 26.50 a carat if we take the whole parcel before the show ends.',
      },
      { text: 'Round sapphire', amount: 26.5, sourceQuote: '26.50 a carat' },
      120
    ),
    buildVisit(
      'orvani',
      '2026-04-04',
      {
        vendorName: 'Orvani Lapidary',
        event: 'Pink City Gem Days',
        transcriptEnglish:
          'After some back and forth they quoted 19 dollars for heated yellow sapphire, ready to ship from stock in Jaipur.',
      },
      { text: 'Yellow sapphire', amount: 19, sourceQuote: '19 dollars' },
      200
    ),
  ]),
  actionItems: [
    { recapId: 'kandara', text: 'Collect the samples', dueHint: 'tomorrow' },
    { recapId: 'kandara', text: 'Ask for lab certificates', dueHint: 'Friday' },
    { recapId: 'suvarna', text: 'Send our color list', dueHint: 'next week' },
    { recapId: 'tanawan', text: 'Get the parcel photos', done: true },
    { recapId: 'suvarna', text: 'Photograph the silk swatches', done: true },
  ].map((item) => buildActionItem(item)),
}

const ARABIC_VENDOR = 'شركة النور للأحجار الكريمة والمجوهرات الدولية المحدودة'
const LONG_EVENT =
  'Guangzhou International Jewellery and Gemstone Sourcing Fair'

const LONG_RECORDS = {
  ...combineVisits([
    buildVisit(
      'arabic',
      '2027-03-10',
      {
        vendorName: ARABIC_VENDOR,
        event: LONG_EVENT,
        language: 'ar',
        transcriptOriginal:
          'تحدثت مع المدير عن الياقوت الأزرق، والسعر جيد جدا والجودة عالية، وسيرسل لنا العينات في الأسبوع القادم.',
        transcriptEnglish: 'I spoke with the manager about sapphire.',
      },
      { amount: 1_250_000, currency: 'AED', amountVerified: false },
      50
    ),
    buildVisit(
      'earlier',
      '2026-10-02',
      { vendorName: ARABIC_VENDOR, transcriptEnglish: 'No price list yet.' },
      { text: 'Unheated cornflower blue Ceylon sapphire in calibrated cuts' },
      20
    ),
    buildVisit(
      'thai',
      '2027-03-02',
      {
        vendorName: 'บริษัท สยามอัญมณีและเครื่องประดับนานาชาติ จำกัด',
        event: '广州国际珠宝首饰及宝石采购博览会',
        booth: null,
        transcriptEnglish: 'Ruby from Mozambique.',
      },
      { text: 'Ruby', amount: 3500, currency: 'THB' },
      30
    ),
  ]),
  actionItems: [
    {
      recapId: 'arabic',
      text: 'Ask whether the laboratory certificates cover the whole parcel',
      dueHint: 'after the show',
    },
    { recapId: 'earlier', text: 'Request a quote', dueHint: 'next week' },
    { recapId: 'thai', text: '索取样品和最新报价单', dueHint: 'in two weeks' },
  ].map((item) => buildActionItem(item)),
}

async function searchFor(page: Page, text: string) {
  await page.getByRole('button', { name: /^(Search|Busca)/ }).click()
  await page.getByRole('searchbox').fill(text)
}

test('search results', async ({ page, openWithRecords, capture }) => {
  await openWithRecords(RECORDS)
  await searchFor(page, 'sapphire under 30')
  await expect(page.getByText('3 recaps')).toBeVisible()
  await capture('search-results')
})

test('search before typing', async ({ page, openWithRecords, capture }) => {
  await openWithRecords(RECORDS)
  await searchFor(page, '')
  for (const text of ['laser welder', 'Suvarna silk', 'sapphire under 30']) {
    await page.getByRole('searchbox').fill(text)
    await page.keyboard.press('Enter')
    await page.getByRole('button', { name: 'Clear', exact: true }).click()
    await expect(page.getByText(text, { exact: true })).toBeVisible()
  }
  await capture('search-suggestions')
})

test('offline search without a match', async ({
  page,
  phone,
  openWithRecords,
  capture,
}) => {
  await openWithRecords(RECORDS)
  await searchFor(page, 'emerald under 15')
  await phone.setAirplaneMode(true)
  await expect(page.getByText('Nothing matched.')).toBeVisible()
  await capture('search-offline-empty')
})

test('search during the first sync', async ({ page, phone, capture }) => {
  // The request is never answered, so the sync stays in progress.
  await page.route('**/api/sync*', () => {})
  await phone.openSignedIn()
  await searchFor(page, 'silk moq under 500')
  await expect(page.getByLabel('Searching')).toBeVisible()
  await capture('search-loading')
})

test('search filters', async ({ page, openWithRecords, capture }) => {
  await openWithRecords(RECORDS)
  await searchFor(page, 'gems')
  await page.getByRole('button', { name: /^Event/ }).click()
  await capture('search-events')
  await page.getByRole('radio', { name: 'Meridian Expo' }).click()
  await page.getByRole('button', { name: /^Date/ }).click()
  await capture('search-dates')
  await page.getByRole('radio', { name: 'Choose dates' }).click()
  await page.getByRole('button', { name: /^Tuesday 2 March/ }).click()
  await page.getByRole('button', { name: /^Tuesday 9 March/ }).click()
  await capture('search-calendar')
  await page.getByRole('button', { name: 'Show recaps' }).click()
  await capture('search-filtered')
})

test('follow-ups', async ({ page, openWithRecords, capture }) => {
  await openWithRecords(RECORDS)
  await page.getByRole('button', { name: '3 open follow-ups' }).click()
  await expect(page.getByText('Collect the samples')).toBeVisible()
  await capture('follow-ups')
})

test('no follow-ups', async ({ page, openWithRecords, capture }) => {
  await openWithRecords({
    recaps: [buildRecap({ id: 'recap' })],
    actionItems: [buildActionItem()],
  })
  for (const name of [/follow-up/, /Booth B12/, 'Delete recap', /^Delete$/]) {
    await page.getByRole('button', { name }).click()
  }
  await expect(page.getByText('No follow-ups yet')).toBeVisible()
  await capture('follow-ups-empty')
})

test.describe('in Spanish, with long names in several scripts', () => {
  test.use({ locale: 'es-ES' })

  test('search', async ({ page, openWithRecords, capture }) => {
    await openWithRecords(LONG_RECORDS)
    await searchFor(page, 'الياقوت entre 20 y 2000000')
    await expect(page.getByText('1 nota')).toBeVisible()
    await capture('search-long-names')
  })

  test('follow-ups', async ({ page, openWithRecords, capture }) => {
    await openWithRecords(LONG_RECORDS)
    await page.getByRole('button', { name: /3 pendientes/ }).click()
    await expect(page.getByText('Request a quote')).toBeVisible()
    await capture('follow-ups-long-names')
  })
})
