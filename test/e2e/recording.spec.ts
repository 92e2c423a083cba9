import type { Page } from '@playwright/test'

import { expect, test } from './support/fixtures'
import { getButton } from './support/locators'

const EMPTY_TEXT = 'No recaps yet — tap Record after your first booth.'

function getRecapRows(page: Page) {
  return page.getByRole('button', { name: /\d:\d\d.*(Queued|Ready)/ })
}

test('acceptance 1: a fresh account shows the empty state and Record', async ({
  page,
  phone,
}) => {
  await phone.openSignedIn()

  await expect(page.getByText(EMPTY_TEXT)).toBeVisible()
  await expect(getButton(page, 'Record')).toBeVisible()
})

test('acceptance 2: recording stops at 3:00 and queues a recap of 180 s', async ({
  page,
  phone,
}) => {
  await phone.openSignedIn()
  await phone.setAirplaneMode(true)
  await getButton(page, 'Record').click()

  await phone.advanceRecording(190)

  await getButton(page, 'Back').click()
  await expect(getRecapRows(page)).toHaveText([/3:00.*Queued/])
})

test('acceptance 3: a recording of 3 s is discarded with a message', async ({
  page,
  phone,
}) => {
  await phone.openSignedIn()
  // The preview's recorder measures real time, which a slow machine would add to the 3 s.
  await page.evaluate(() => {
    const nowMs = performance.now()
    performance.now = () => nowMs
  })

  await phone.recordRecap(3)

  await expect(
    page.getByText('Too short to save. Record at least 5 seconds.')
  ).toBeVisible()
  await expect(page.getByText(EMPTY_TEXT)).toBeVisible()
})

test('acceptance 4: an offline recap becomes ready when the network returns', async ({
  page,
  phone,
}) => {
  await phone.openSignedIn()
  await phone.setAirplaneMode(true)
  await phone.recordRecap(60)
  await getButton(page, 'Back').click()
  await expect(getRecapRows(page)).toHaveText([/Queued/])

  await phone.setAirplaneMode(false)

  await expect(getRecapRows(page)).toHaveText([/Ready/])
})

test('a recording survives a killed app', async ({ page, phone }) => {
  await phone.openSignedIn()
  await getButton(page, 'Record').click()
  await page.getByLabel('Vendor or booth').fill('Denizra Looms')
  await phone.advanceRecording(70)

  await page.reload()

  await expect(
    page.getByText(/Your unfinished recording .* was saved/)
  ).toBeVisible()
  await expect(getRecapRows(page)).toHaveText([/Denizra Looms1:\d\d.*Ready/])
})

test('an interruption saves the audio so far and tells the user', async ({
  page,
  phone,
}) => {
  await phone.openSignedIn()
  await getButton(page, 'Record').click()
  await phone.advanceRecording(40)

  await phone.interruptRecording()

  await expect(page.getByText('Recording was interrupted')).toBeVisible()
  await getButton(page, 'Close').click()
  await expect(getRecapRows(page)).toHaveText([/0:[45]\d.*Ready/])
})

test('Stop stays in view in the space above the keyboard of a small phone', async ({
  page,
  phone,
}) => {
  await phone.openSignedIn()
  await getButton(page, 'Record').click()

  await page.setViewportSize({ width: 320, height: 568 - 260 })

  await expect(getButton(page, 'Stop')).toBeInViewport({ ratio: 1 })
})
