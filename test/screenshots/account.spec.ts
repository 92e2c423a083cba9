import type { Page } from '@playwright/test'

import { buildRecap } from '../builders'
import { expect, test } from './support/fixtures'

const SETTINGS = {
  currentEvent: 'Meridian Expo',
  defaultRecipient: 'meera.shah@lumora.example',
}
const LONG_EVENT =
  'China Import and Export Fair 中国进出口商品交易会, Spring Session, Phase 2'
const RECAPS = [
  'Siam Stone Week งานอัญมณี',
  'معرض دبي للمجوهرات',
  LONG_EVENT,
].map((event) => buildRecap({ event }))

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click()
}

function openSettings(page: Page) {
  return page.getByRole('tab').last().click()
}

test('sign-in', async ({ page, phone, capture }) => {
  await phone.open()
  await expect(
    page.getByRole('heading', { name: 'Boothnote' }).first()
  ).toBeVisible()
  await capture('sign-in')

  await page.getByLabel('Email', { exact: true }).fill('arjun@lumora.example')
  await page.getByLabel('Password', { exact: true }).fill('short')
  await phone.setAirplaneMode(true)
  await clickButton(page, 'Sign in')
  await expect(page.getByRole('alert')).toBeVisible()
  await capture('sign-in-error')

  await clickButton(page, 'Create account')
  await expect(page.getByText('Use at least 8 characters.')).toBeVisible()
  await capture('sign-up-invalid')
})

test('reset password', async ({ page, phone, capture }) => {
  await phone.open()
  await page.getByLabel('Email', { exact: true }).fill('arjun@lumora.example')
  await clickButton(page, 'Forgot password?')
  await page.getByRole('textbox', { name: '6-digit code' }).fill('482916')
  await page.getByLabel('New password').fill('a-new-password')
  await capture('reset-password')

  await clickButton(page, 'Save and sign in')
  await expect(page.getByRole('alert')).toBeVisible()
  await capture('reset-password-error')
})

test('settings', async ({ page, openWithRecords, capture }) => {
  await openWithRecords({ settings: SETTINGS, recaps: RECAPS })
  await openSettings(page)
  await expect(page.getByText('Everything is synced')).toBeVisible()
  await capture('settings')

  await clickButton(page, /^Current event/)
  await capture('settings-event')
  await clickButton(page, 'Close')

  await clickButton(page, /^Default recipient/)
  await page.getByRole('textbox').fill('meera.shah@lumora')
  await clickButton(page, 'Save')
  await capture('settings-recipient-invalid')
  await clickButton(page, 'Close')
  await capture('discard-changes')
  await clickButton(page, 'Discard')

  await clickButton(page, 'Delete account')
  await capture('settings-delete-account')
})

test('settings offline', async ({ page, phone, openWithRecords, capture }) => {
  await openWithRecords({ settings: { ...SETTINGS, currentEvent: LONG_EVENT } })
  await phone.setAirplaneMode(true)
  await phone.recordRecap(20)
  await clickButton(page, 'Back')
  await openSettings(page)
  await capture('settings-offline')

  await clickButton(page, /^Sign out/)
  await capture('settings-sign-out-unsent')
})

test('settings after a failed sync', async ({
  page,
  openWithRecords,
  capture,
}) => {
  await openWithRecords({ settings: SETTINGS })
  await openSettings(page)
  await expect(page.getByText('Everything is synced')).toBeVisible()
  await page.route('**/api/sync*', (route) => route.fulfill({ status: 503 }))

  await clickButton(page, 'Sync now')
  await expect(page.getByText('Couldn’t sync')).toBeVisible()
  await capture('settings-sync-failed')
})

test('expired session', async ({ page, phone, capture }) => {
  await phone.openSignedIn()
  await page.route('**/api/auth/refresh', (route) =>
    route.fulfill({
      status: 401,
      json: { code: 'session_expired', message: 'Expired.' },
    })
  )

  await page.reload()
  await expect(page.getByText('Please sign in again')).toBeVisible()
  await capture('sign-in-expired')
})

test('settings with a rejected change', async ({
  page,
  openWithRecords,
  capture,
}) => {
  const recap = buildRecap({ vendorName: 'Kandara Gems' })
  await openWithRecords({ settings: SETTINGS, recaps: [recap] })
  await page.route('**/api/sync', (route) => {
    if (route.request().method() !== 'POST') return route.fallback()
    const error = { code: 'text_too_long', message: 'Too long.' }
    return route.fulfill({
      json: {
        recaps: [{ id: recap.id, outcome: 'rejected', error }],
        highlights: [],
        actionItems: [],
        cards: [],
        serverTime: '2027-03-10T14:40:00Z',
      },
    })
  })
  await clickButton(page, /^Kandara Gems/)
  await clickButton(page, 'Edit details')
  await page.getByRole('textbox', { name: 'Booth' }).fill('B-214')
  await clickButton(page, 'Save')
  await expect(page.getByText('A change is only on this phone')).toBeVisible()
  await capture('detail-rejected-change')

  await clickButton(page, 'Back')
  await openSettings(page)
  await page.getByText('Saved on this phone only').scrollIntoViewIfNeeded()
  await capture('settings-rejected-change')
})

test('recovery screen', async ({ page, openWithRecords, capture }) => {
  await openWithRecords()
  // The language picker sorts its names while it renders, so it throws without a collator.
  await page.evaluate(() => Reflect.deleteProperty(Intl, 'Collator'))
  await clickButton(page, /^Recording language/)
  await expect(page.getByRole('button', { name: 'Reload' })).toBeVisible()
  await capture('recovery')
})

for (const locale of ['zh-CN', 'es-MX', 'hi-IN']) {
  test.describe(locale, () => {
    test.use({ locale })

    test('translated settings', async ({ page, openWithRecords, capture }) => {
      await openWithRecords({ settings: SETTINGS })
      await openSettings(page)
      await expect(page.getByText(SETTINGS.defaultRecipient)).toBeVisible()
      await capture(`settings-${locale}`)
    })
  })
}
