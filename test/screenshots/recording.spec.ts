import type { Page } from '@playwright/test'

import spanishMessages from '@/i18n/locales/es/recording.json'
import hindiMessages from '@/i18n/locales/hi/recording.json'
import chineseMessages from '@/i18n/locales/zh/recording.json'

import { buildRecap } from '../builders'
import { expect, test } from './support/fixtures'

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click()
}

test.beforeEach(async ({ openWithRecords }) => {
  await openWithRecords({
    settings: { currentEvent: 'Meridian Expo' },
    recaps: [buildRecap({ language: 'gu' }), buildRecap({ language: 'en' })],
  })
})

test('recording', async ({ page, phone, capture }) => {
  await pressButton(page, 'Record')
  await phone.advanceRecording(40)
  await capture('record')

  await pressButton(page, 'Pause')
  await capture('record-paused')

  await pressButton(page, 'Discard')
  await capture('record-discard')
})

test('recording near the limit', async ({ page, phone, capture }) => {
  await pressButton(page, 'Record')
  await page.getByLabel('Vendor or booth').fill('Kandara Gems')
  await phone.advanceRecording(165)
  await capture('record-amber')
})

test('language picker', async ({ page, capture }) => {
  await pressButton(page, /^Recording language/)
  await capture('language-picker')

  await page.getByRole('searchbox').fill('Klingon')
  await capture('language-picker-empty')
})

test('denied microphone', async ({ page, phone, capture }) => {
  await phone.setPermission('microphone', false)
  await pressButton(page, 'Record')
  await expect(page.getByText('Microphone access is off')).toBeVisible()
  await capture('record-microphone-denied')
})

test('interruption, then a full disk', async ({ page, phone, capture }) => {
  await pressButton(page, 'Record')
  await phone.advanceRecording(40)
  await phone.interruptRecording()
  await expect(page.getByText('Recording was interrupted')).toBeVisible()
  await capture('record-interrupted')

  await phone.setDiskFull(true)
  await pressButton(page, 'Record the rest')
  await expect(page.getByText('Your phone is out of space')).toBeVisible()
  await capture('record-storage-full')
})

for (const [locale, messages] of [
  ['zh-CN', chineseMessages],
  ['hi-IN', hindiMessages],
  ['es-MX', spanishMessages],
] as const) {
  test.describe(locale, () => {
    test.use({ locale })

    test('translated recording', async ({ page, phone, capture }) => {
      await phone.setAirplaneMode(true)
      await pressButton(page, messages.record)
      await phone.advanceRecording(40)
      await capture(`record-${locale}`)

      await pressButton(page, messages.stop)
      await expect(page.getByRole('slider')).toBeVisible()
      await capture(`detail-queued-${locale}`)
    })
  })
}
