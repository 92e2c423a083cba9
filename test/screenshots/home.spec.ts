import type { Recap } from '@/api/generated'

import { buildActionItem, buildHighlight, buildRecap } from '../builders'
import { expect, test } from './support/fixtures'

function buildExpoRecap(dayAndTime: string, overrides: Partial<Recap>) {
  return buildRecap({
    recordedAt: `2027-03-${dayAndTime}:00.000Z`,
    utcOffsetMinutes: 0,
    event: 'Meridian Expo',
    ...overrides,
  })
}

function buildRecords(secondRecap: Partial<Recap>) {
  return {
    settings: { currentEvent: 'Meridian Expo' },
    recaps: [
      buildExpoRecap('10T14:36', {
        vendorName: 'Denizra Looms',
        durationSec: 72,
        status: 'queued',
      }),
      buildExpoRecap('10T14:20', {
        vendorName: 'Hanrui Machinery',
        durationSec: 65,
        ...secondRecap,
      }),
      buildExpoRecap('10T13:52', {
        id: 'gems',
        vendorName: 'Kandara Gems',
        durationSec: 48,
      }),
      buildExpoRecap('09T16:45', {
        id: 'silk',
        vendorName: 'Suvarna Silk Mills',
        durationSec: 91,
      }),
    ],
    highlights: [
      buildHighlight({ recapId: 'gems' }),
      buildHighlight({
        recapId: 'gems',
        kind: 'moq',
        amount: 50,
        currency: null,
      }),
      buildHighlight({ recapId: 'silk', amount: 6.4, unit: 'meter' }),
      buildHighlight({
        recapId: 'silk',
        kind: 'moq',
        amount: 500,
        currency: null,
        unit: 'meter',
      }),
    ],
    actionItems: ['gems', 'gems', 'silk'].map((recapId) =>
      buildActionItem({ recapId })
    ),
  }
}

test('home with recaps', async ({ page, openWithRecords, capture }) => {
  await openWithRecords(buildRecords({ status: 'translating' }))
  await expect(page.getByText('Kandara Gems')).toBeVisible()
  await capture('home')
})

test('empty home', async ({ page, openWithRecords, capture }) => {
  await openWithRecords()
  await expect(page.getByText(/^No recaps yet/)).toBeVisible()
  await capture('home-empty')
})

test('offline home with a failed recap', async ({
  page,
  phone,
  openWithRecords,
  capture,
}) => {
  await openWithRecords(
    buildRecords({
      status: 'failed',
      failedStep: 'translating',
      errorCode: 'timeout',
    })
  )
  await expect(page.getByText('Kandara Gems')).toBeVisible()
  await phone.setAirplaneMode(true)
  await phone.recordRecap(54)
  await page.getByRole('button', { name: 'Back', exact: true }).click()
  await capture('home-offline')
})

test('home during the first sync', async ({ page, phone, capture }) => {
  // Only the first page is answered, so the sync stays in progress.
  await page.route('**/api/sync*', async (route) => {
    if (route.request().url().includes('since=')) return
    const response = await route.fetch()
    const json = {
      ...(await response.json()),
      hasMore: true,
      remainingRecapCount: 1840,
    }
    await route.fulfill({ json })
  })
  await phone.openSignedIn()
  await expect(page.getByText(/^Loading your recaps:/)).toBeVisible()
  await capture('home-loading')
})

test.describe('in Spanish', () => {
  test.use({ locale: 'es-ES' })

  test('home with long names in several scripts', async ({
    page,
    openWithRecords,
    capture,
  }) => {
    const event = 'Guangzhou International Jewellery and Gemstone Sourcing Fair'
    await openWithRecords({
      settings: { currentEvent: event, preferredLanguage: 'zh-Hant' },
      recaps: [
        buildExpoRecap('10T14:36', {
          id: 'arabic',
          event,
          vendorName: 'شركة النور للأحجار الكريمة والمجوهرات الدولية المحدودة',
        }),
        buildExpoRecap('10T14:20', {
          event,
          vendorName: 'บริษัท สยามอัญมณีและเครื่องประดับนานาชาติ จำกัด',
          status: 'transcribing',
        }),
        buildExpoRecap('02T09:05', {
          event: null,
          vendorName: '广州汉瑞精密机械制造进出口贸易股份有限公司',
        }),
      ],
      highlights: [
        buildHighlight({
          recapId: 'arabic',
          amount: 1_250_000,
          amountVerified: false,
        }),
        buildHighlight({
          recapId: 'arabic',
          kind: 'product',
          amount: null,
          text: 'Unheated cornflower blue Ceylon sapphire in calibrated oval cuts',
        }),
      ],
    })
    await expect(page.getByText(/广州/)).toBeVisible()
    await capture('home-long-names')
  })
})
