import type { Page } from '@playwright/test'

import { buildActionItem, buildHighlight, buildRecap } from '../builders'
import { expect, test } from '../screenshots/support/fixtures'
import { getButton } from './support/locators'
import type { Phone } from './support/phone'

// The fake models answer the first Hindi recap with sapphire at 28, and the first English one at 35.
const VENDOR_AT_28 = /Neeltara Gems/
const VENDOR_AT_35 = /Copper Wren Minerals/

function getResults(page: Page) {
  return page.getByRole('button', { name: /per carat/ })
}

async function openWithRecapAt28(phone: Phone) {
  const account = await phone.openSignedIn({ preferredLanguage: 'hi' })
  await phone.recordReadyRecap()
  return account
}

async function searchFor(page: Page, text: string) {
  await getButton(page, 'Search vendors, products, prices').click()
  await page.getByRole('searchbox').fill(text)
}

test('acceptance 6: "sapphire under 30" returns only the recap at 28', async ({
  page,
  phone,
}) => {
  await phone.openSignedIn()
  await phone.recordReadyRecap()
  await page.getByRole('button', { name: /^Recording language/ }).click()
  await page.getByRole('searchbox').fill('Hindi')
  await page.getByRole('radio', { name: /^Hindi/ }).click()
  await phone.recordReadyRecap()
  await searchFor(page, 'sapphire')
  await expect(getResults(page).filter({ hasText: VENDOR_AT_35 })).toBeVisible()

  await page.getByRole('searchbox').pressSequentially(' under 30')

  await expect(getResults(page)).toHaveText([VENDOR_AT_28])
})

test('search finds a recap after an offline launch', async ({
  page,
  phone,
}) => {
  await openWithRecapAt28(phone)
  await phone.setAirplaneMode(true)
  await page.reload()

  await searchFor(
    page,
    'Who was selling sapphires for less than $30 per carat?'
  )

  await expect(getResults(page)).toHaveText([VENDOR_AT_28])
  await expect(
    page.getByText('Searching only the recaps on this phone.')
  ).toBeVisible()
})

test('search does not report "Nothing matched." during the first sync', async ({
  page,
  phone,
}) => {
  // The request is never answered, so the sync stays in progress.
  await page.route('**/api/sync*', () => {})
  await phone.openSignedIn()

  await searchFor(page, 'sapphire')

  await expect(page.getByLabel('Searching')).toBeVisible()
  await expect(page.getByText('Nothing matched.')).toBeHidden()
})

test('results follow fast typing on a slow phone', async ({
  page,
  openWithRecords,
}) => {
  const recaps = Array.from({ length: 30 }, () => buildRecap())
  const highlights = recaps.map(({ id }, index) =>
    buildHighlight({ recapId: id, amount: 30 + index })
  )
  await openWithRecords({ recaps, highlights })
  await searchFor(page, '')
  const devTools = await page.context().newCDPSession(page)
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 4 })

  // Whether a keystroke arrives during a render depends on the delay between keys.
  for (const delay of [0, 10, 20, 30]) {
    await page.getByRole('searchbox').fill('sapphire')
    await expect(getResults(page).nth(1)).toBeVisible()
    await page.getByRole('searchbox').pressSequentially(' under 30', { delay })

    await expect(getResults(page)).toHaveCount(1)
  }
})

test('a recap deleted on another phone leaves the results', async ({
  page,
  phone,
  openSecondPhone,
}) => {
  const account = await openWithRecapAt28(phone)
  await searchFor(page, 'sapphire')
  await expect(getResults(page)).toHaveCount(1)
  const secondPhone = await openSecondPhone()
  await secondPhone.signIn(account)

  await secondPhone.page.getByRole('button', { name: VENDOR_AT_28 }).click()
  await getButton(secondPhone.page, 'Delete recap').click()
  await getButton(secondPhone.page, 'Delete').click()

  await expect(page.getByText('Nothing matched.')).toBeVisible()
})

test('a follow-up ticked offline reaches another phone', async ({
  page,
  phone,
  openSecondPhone,
}) => {
  const account = await openWithRecapAt28(phone)
  const secondPhone = await openSecondPhone()
  await secondPhone.signIn(account)
  for (const { page } of [phone, secondPhone]) {
    await page.getByRole('button', { name: /open follow-up/ }).click()
  }
  await phone.setAirplaneMode(true)
  await page.getByRole('checkbox').first().click()
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1)

  await phone.setAirplaneMode(false)

  await expect(
    secondPhone.page.getByRole('checkbox', { checked: true })
  ).toHaveCount(1)
})

test('Follow-ups opens 3,000 items without mounting them all', async ({
  page,
  openWithRecords,
}) => {
  const recaps = Array.from({ length: 1000 }, (_, index) =>
    buildRecap({
      vendorName: `Vendor ${index}`,
      recordedAt: new Date(Date.UTC(2027, 2, 10, -index)).toISOString(),
    })
  )
  const actionItems = recaps.flatMap(({ id }) =>
    ['tomorrow', 'by Friday', 'after the show'].map((dueHint) =>
      buildActionItem({ recapId: id, dueHint })
    )
  )
  await openWithRecords({ recaps, actionItems })

  await getButton(page, '3,000 open follow-ups').click()

  await expect(page.getByRole('checkbox').first()).toBeVisible()
  expect(await page.getByRole('checkbox').count()).toBeLessThan(60)
})
