import type { Page } from '@playwright/test'

import type { Highlight, Recap, SummaryStatus } from '@/api/generated'

import { buildHighlight, buildRecap } from '../builders'
import { expect, test } from './support/fixtures'

type Visit = [time: string, recap: Partial<Recap>, price?: Partial<Highlight>]

const UNTRANSCRIBED = {
  vendorName: null,
  transcriptOriginal: null,
  transcriptEnglish: null,
}

const VISITS: Visit[] = [
  ['09T16:45', { vendorName: 'Suvarna Silk Mills' }],
  ['10T13:52', { vendorName: 'Kandara Gems' }, { text: 'Ceylon sapphire' }],
  [
    '10T14:20',
    { vendorName: 'Hanrui Machinery' },
    { text: 'Faceting machine', amount: 14_500, unit: 'unit' },
  ],
  [
    '10T14:36',
    { vendorName: 'Denizra Looms' },
    { text: 'Cotton velvet', amount: 7.2, currency: 'EUR', unit: 'meter' },
  ],
  ['10T14:38', { ...UNTRANSCRIBED, booth: 'F-031', status: 'transcribing' }],
]

const LONG_VISITS: Visit[] = [
  [
    '10T09:05',
    { vendorName: 'شركة النور للمنسوجات والأقمشة الفاخرة' },
    { text: 'Embroidered silk', amount: 82, amountVerified: false },
  ],
  [
    '10T10:20',
    { vendorName: 'บริษัท สยามอัญมณีและเครื่องประดับ จำกัด' },
    { amount: 1_250_000.5, currency: 'THB', unit: 'forty-foot container' },
  ],
  ['10T11:10', { vendorName: '深圳市瀚锐精密机械设备有限公司' }],
  [
    '10T12:00',
    {
      vendorName: 'International Precision Instruments and Tooling GmbH',
      status: 'failed',
      failedStep: 'translating',
      errorCode: 'timeout',
    },
  ],
  ['10T12:30', { ...UNTRANSCRIBED, booth: null, status: 'queued' }],
]

function buildRecords(visits: Visit[]) {
  return {
    settings: { defaultRecipient: 'meera.shah@lumora.example' },
    recaps: visits.map(([time, recap], index) =>
      buildRecap({
        id: `visit-${index}`,
        recordedAt: `2027-03-${time}:00.000Z`,
        utcOffsetMinutes: 0,
        event: 'Meridian Expo',
        ...recap,
      })
    ),
    highlights: visits.flatMap(([, , price], index) =>
      price ? [buildHighlight({ recapId: `visit-${index}`, ...price })] : []
    ),
  }
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click()
}

function serveSummary(page: Page, status: SummaryStatus) {
  const json = { id: 'summary', dayKey: '2027-03-10', recipient: '', status }
  return page.route('**/api/summaries{,/*}', (route) =>
    route.fulfill({ json: { ...json, recapIds: [], sentAt: null } })
  )
}

test.describe('daily summary', () => {
  test.beforeEach(async ({ page, openWithRecords }) => {
    await openWithRecords(buildRecords(VISITS))
    await pressButton(page, 'Send summary, Today')
    await expect(page.getByText('3 ready, 1 still processing')).toBeVisible()
  })

  test('with recaps', async ({ page, capture }) => {
    await capture('summary')
    await pressButton(page, 'March 2027, choose a day')
    await capture('summary-calendar')
  })

  test('without recaps', async ({ page, capture }) => {
    await pressButton(page, 'Monday 8 March 2027')
    await capture('summary-empty')
  })

  test('offline', async ({ phone, capture }) => {
    await phone.setAirplaneMode(true)
    await capture('summary-offline')
  })

  test('with an invalid recipient', async ({ page, capture }) => {
    await page.getByLabel('Send to').fill('meera.shah@lumora')
    await pressButton(page, 'Send summary')
    await capture('summary-invalid-recipient')
  })

  test('while sending', async ({ page, capture }) => {
    await serveSummary(page, 'sending')
    await pressButton(page, 'Send summary')
    await capture('summary-sending')
  })

  for (const status of ['sent', 'failed'] as const) {
    test(`that is ${status}`, async ({ page, capture }) => {
      await serveSummary(page, status)
      await pressButton(page, 'Send summary')
      await page.getByText(/ to meera/).waitFor()
      await capture(`summary-${status}`)
    })
  }

  test('at the limit', async ({ page, capture }) => {
    const retryAt = '2027-03-11T09:14:30Z'
    await page.route('**/api/summaries', (route) =>
      route.fulfill({
        status: 429,
        json: { code: 'summary_limit', message: '', retryAt },
      })
    )
    await pressButton(page, 'Send summary')
    await page.getByText(/^Limit reached/).waitFor()
    await capture('summary-limit')
  })
})

for (const [locale, buttonName] of Object.entries({
  'en-US': /^Send summary/,
  'es-ES': /^Enviar resumen/,
  'zh-CN': /^发送汇总/,
  'hi-IN': /^सारांश भेजें/,
})) {
  test.describe(locale, () => {
    test.use({ locale })

    test('daily summary with long names', async ({
      page,
      openWithRecords,
      capture,
    }) => {
      await openWithRecords(buildRecords(LONG_VISITS))
      await pressButton(page, buttonName)
      await capture(`summary-long-${locale}`)
    })
  })
}
