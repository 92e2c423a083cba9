import type { Page } from '@playwright/test'

import type { Highlight, Recap } from '@/api/generated'

import { buildActionItem, buildHighlight, buildRecap } from '../builders'
import { expect, test } from './support/fixtures'

const RECAP_ID = 'kandara'
const NO_AMOUNT = { amount: null, currency: null, unit: null }

const ENGLISH_TEXT =
  'Just spoke with Nimali Perera of Kandara Gems at booth B-214. They have Ceylon sapphire in oval cut, and the color is very good. The price is 28 dollars per carat and the minimum order is 50 carats. If we take 200 carats or more, the sapphire is 24 dollars per carat. Delivery takes three weeks. I need to collect the samples tomorrow and ask for lab certificates by Friday.'
const HINDI_TEXT =
  'अभी बूथ B-214 पर कंदारा जेम्स की निमाली परेरा से बात हुई। उनके पास ओवल कट में सीलोन नीलम है और रंग बहुत अच्छा है। कीमत 28 डॉलर प्रति कैरेट है और कम से कम 50 कैरेट का ऑर्डर देना होगा। डिलीवरी में तीन हफ़्ते लगेंगे। कल सैंपल लेने हैं और शुक्रवार तक लैब सर्टिफ़िकेट माँगने हैं।'

const PRICE = { text: 'Ceylon sapphire' }
const MOQ = {
  kind: 'moq',
  text: 'MOQ 50 carats',
  amount: 50,
  currency: null,
  sourceQuote: '50 carats',
} as const
const HIGHLIGHTS: Partial<Highlight>[] = [
  PRICE,
  MOQ,
  { kind: 'product', text: 'Ceylon sapphire', ...NO_AMOUNT, sourceQuote: null },
  {
    kind: 'note',
    text: '3-week delivery',
    ...NO_AMOUNT,
    sourceQuote: 'three weeks',
  },
]
const SEVERAL_PRICES: Partial<Highlight>[] = [
  { text: 'Sapphire, 50+ ct' },
  {
    text: 'Sapphire, 200+ ct',
    amount: 24,
    sourceQuote: '24 dollars per carat',
  },
  { text: 'Ruby', amount: 65, sourceQuote: null },
  { text: 'Spinel', amount: 18, sourceQuote: null, amountVerified: false },
  MOQ,
]

function buildRecords(overrides: Partial<Recap> = {}, highlights = HIGHLIGHTS) {
  const recap = buildRecap({
    id: RECAP_ID,
    recordedAt: '2027-03-10T13:52:00Z',
    utcOffsetMinutes: 0,
    vendorName: 'Kandara Gems',
    event: 'Meridian Expo',
    booth: 'B-214',
    language: 'hi',
    durationSec: 48,
    waveformLevels: Array.from({ length: 68 }, (_, index) =>
      Math.round(
        8 + 90 * Math.abs(Math.sin(index / 4.3) * Math.cos(index / 1.7))
      )
    ),
    transcriptOriginal: HINDI_TEXT,
    transcriptEnglish: ENGLISH_TEXT,
    ...overrides,
  })
  if (recap.status !== 'ready') return { recaps: [recap] }
  return {
    recaps: [recap],
    highlights: highlights.map((fields) =>
      buildHighlight({ recapId: RECAP_ID, ...fields })
    ),
    actionItems: [
      buildActionItem({
        recapId: RECAP_ID,
        text: 'Collect the samples',
        dueHint: 'tomorrow',
      }),
      buildActionItem({
        recapId: RECAP_ID,
        text: 'Ask for lab certificates',
        dueHint: 'by Friday',
      }),
    ],
  }
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click()
}

function openRecap(page: Page) {
  return pressButton(page, /^Kandara Gems/)
}

test('ready, scrolled and playing', async ({
  page,
  openWithRecords,
  capture,
}) => {
  await openWithRecords(buildRecords())
  await openRecap(page)
  await capture('detail-ready')

  await page.getByRole('slider').click()
  await pressButton(page, /^\$28/)
  await expect(page.getByTestId('marked-text')).toBeInViewport()
  await expect(page.getByTestId('pinned-highlights')).toHaveCSS('opacity', '1')
  await capture('detail-scrolled')
})

test('several prices and their editor', async ({
  page,
  openWithRecords,
  capture,
}) => {
  await openWithRecords(buildRecords({}, SEVERAL_PRICES))
  await openRecap(page)
  await capture('detail-prices')

  await pressButton(page, 'Edit highlights')
  await capture('detail-highlight-list')

  await pressButton(page, /^\$24/)
  await capture('detail-edit-highlight')

  await pressButton(page, /^Currency/)
  await capture('detail-currency')

  await page.getByRole('radio', { name: /^EUR/ }).click()
  await page.getByRole('textbox', { name: 'Amount' }).fill('1.250')
  await pressButton(page, 'Save')
  await capture('detail-invalid-amount')
})

test('details, action item and deletion', async ({
  page,
  openWithRecords,
  capture,
}) => {
  await openWithRecords(buildRecords())
  await openRecap(page)
  await pressButton(page, 'Booth B-214')
  await capture('detail-edit-details')

  await pressButton(page, 'Close')
  await pressButton(page, 'Edit: Ask for lab certificates')
  await capture('detail-edit-action-item')

  await pressButton(page, 'Close')
  await pressButton(page, 'Delete recap')
  await capture('detail-delete')
})

test('transcript editor', async ({ page, openWithRecords, capture }) => {
  await openWithRecords(buildRecords({ transcriptEnglishEdited: true }))
  await openRecap(page)
  await pressButton(page, 'Edit English')
  await capture('transcript-editor')

  await pressButton(page, 'Close')
  await pressButton(page, 'Edit Hindi')
  await page
    .getByRole('textbox', { name: 'Hindi text' })
    .fill(HINDI_TEXT.replace('28', '26'))
  await pressButton(page, 'Save')
  await capture('transcript-editor-confirmation')
})

const UNFINISHED_RECAPS: Record<string, Partial<Recap>> = {
  processing: { status: 'translating' },
  failed: { status: 'failed', failedStep: 'translating', errorCode: 'timeout' },
  'no-speech': {
    status: 'failed',
    failedStep: 'transcribing',
    errorCode: 'no_speech',
    transcriptOriginal: null,
    waveformLevels: [1, 2, 1],
  },
}

for (const [name, overrides] of Object.entries(UNFINISHED_RECAPS)) {
  test(name, async ({ page, openWithRecords, capture }) => {
    await openWithRecords(
      buildRecords({ transcriptEnglish: null, ...overrides })
    )
    await openRecap(page)
    await capture(`detail-${name}`)
  })
}

test('just recorded, offline', async ({
  page,
  phone,
  openWithRecords,
  capture,
}) => {
  await openWithRecords({ settings: { currentEvent: 'Meridian Expo' } })
  await phone.setAirplaneMode(true)
  await phone.recordRecap(54)
  await expect(page.getByRole('button', { name: 'Next booth' })).toBeVisible()
  await capture('detail-queued-offline')
})

test('audio that is not on the phone, offline', async ({
  page,
  phone,
  openWithRecords,
  capture,
}) => {
  await openWithRecords(buildRecords({}, []))
  await openRecap(page)
  await phone.setAirplaneMode(true)
  await pressButton(page, 'Play')
  await capture('detail-audio-offline')
})

test('long names and Arabic text', async ({
  page,
  openWithRecords,
  capture,
}) => {
  await openWithRecords(
    buildRecords(
      {
        vendorName:
          'Kandara Gems and Precious Stones International Trading 宝石贸易有限公司',
        event: 'งานแสดงสินค้าอัญมณีและเครื่องประดับนานาชาติ Bangkok 2027',
        booth: 'Hall 11.2, aisle K, stands 14 to 18',
        language: 'ar',
        transcriptOriginal:
          'تحدثت للتو مع نيمالي من شركة كاندارا للأحجار الكريمة. السعر 28 دولارًا للقيراط، والحد الأدنى للطلب 50 قيراطًا.',
      },
      [
        {
          text: 'Automatic faceting machine, installed, ex-works',
          amount: 12_450_000,
          currency: 'IDR',
          unit: 'machine',
        },
        { text: 'Label', amount: 0.004, unit: 'piece' },
        {
          ...MOQ,
          text: 'Minimum order',
          amount: 4000,
          currency: 'EUR',
          unit: null,
        },
        {
          kind: 'note',
          text: 'Thirty percent deposit, the balance against the bill of lading',
          ...NO_AMOUNT,
        },
      ]
    )
  )
  await openRecap(page)
  await capture('detail-long-names')

  await page
    .getByRole('button', { name: 'Edit Arabic' })
    .scrollIntoViewIfNeeded()
  await capture('detail-arabic')
})

test.describe('in Spanish', () => {
  test.use({ locale: 'es-ES' })

  test('several prices', async ({ page, openWithRecords, capture }) => {
    await openWithRecords(buildRecords({}, SEVERAL_PRICES))
    await openRecap(page)
    await pressButton(page, /Spinel/)
    await capture('detail-edit-highlight-es')
  })

  test('failed', async ({ page, openWithRecords, capture }) => {
    await openWithRecords(
      buildRecords({ transcriptEnglish: null, ...UNFINISHED_RECAPS.failed })
    )
    await openRecap(page)
    await capture('detail-failed-es')
  })
})
