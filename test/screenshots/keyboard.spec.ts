import type { Page } from '@playwright/test'

import { buildRecap } from '../builders'
import { expect, test } from './support/fixtures'

// A browser shows no keyboard, so the window is cut to the area that one would leave.
const VIEWPORTS_ABOVE_KEYBOARD = {
  light: { width: 390, height: 554 },
  'light-small': { width: 320, height: 315 },
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click()
}

async function captureAboveKeyboard(
  page: Page,
  name: string,
  submitLabel: string
) {
  const submitButton = page.getByRole('button', { name: submitLabel })
  for (const [variant, viewport] of Object.entries(VIEWPORTS_ABOVE_KEYBOARD)) {
    await page.setViewportSize(viewport)
    await submitButton.click({ trial: true })
    await expect(page.locator(':focus')).toBeInViewport()
    await page.screenshot({
      path: `build/screenshots/keyboard-${name}/${variant}.png`,
      style: '.panel-toggle { display: none }',
    })
  }
}

test('reset password above the keyboard', async ({ page, phone }) => {
  await phone.open()
  await page.getByLabel('Email', { exact: true }).fill('arjun@lumora.example')
  await pressButton(page, 'Forgot password?')
  await page.getByLabel('New password').fill('a-new-password')
  await captureAboveKeyboard(page, 'reset-password', 'Save and sign in')
})

test('recap editors above the keyboard', async ({ page, openWithRecords }) => {
  await openWithRecords({
    recaps: [buildRecap({ vendorName: 'Kandara Gems', booth: 'B-214' })],
  })
  await pressButton(page, /^Kandara Gems/)
  await pressButton(page, 'Booth B-214')
  await captureAboveKeyboard(page, 'edit-details', 'Save')

  await pressButton(page, 'Close')
  await pressButton(page, 'Edit English')
  await captureAboveKeyboard(page, 'transcript-editor', 'Save')
})
