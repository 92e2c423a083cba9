import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'

import type { Page } from '@playwright/test'

import { expect, test } from './support/fixtures'
import { getButton } from './support/locators'
import type { Phone } from './support/phone'

const VENDOR_NAME = 'Zarvan Pearls'

function getRecapRow(page: Page) {
  return getButton(page, new RegExp(`^${VENDOR_NAME}`))
}

function getEmptyState(page: Page) {
  return page.getByRole('heading', { name: /^No recaps yet/ })
}

async function fillCredentials(page: Page, email: string, password: string) {
  await page.getByLabel('Email', { exact: true }).fill(email)
  await page.getByLabel('Password', { exact: true }).fill(password)
}

async function recordRecapAndReturnHome({ page, advanceRecording }: Phone) {
  await getButton(page, 'Record').click()
  await page.getByRole('textbox', { name: 'Vendor or booth' }).fill(VENDOR_NAME)
  await advanceRecording(20)
  await getButton(page, /^Stop/).click()
  await getButton(page, 'Back').click()
  await expect(getRecapRow(page)).toBeVisible()
}

async function openSettings(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click()
}

async function waitUntilSynced(page: Page) {
  await openSettings(page)
  await expect(page.getByText('Everything is synced')).toBeVisible()
}

async function confirmDialog(page: Page, name: string) {
  await page.getByRole('alertdialog').getByRole('button', { name }).click()
}

async function signOut(page: Page) {
  await openSettings(page)
  await getButton(page, /^Sign out/).click()
  await confirmDialog(page, 'Sign out')
  await expect(getButton(page, 'Sign in')).toBeVisible()
}

test('signing up opens an empty Home', async ({ page, phone }) => {
  await phone.open()

  await getButton(page, 'Create account').click()
  await fillCredentials(page, `${randomUUID()}@example.com`, 'a-long-password')
  await getButton(page, 'Create account').click()

  await expect(getEmptyState(page)).toBeVisible()
})

test('email case and surrounding spaces do not matter', async ({
  page,
  phone,
  server,
}) => {
  const { email, password } = await server.createAccount()

  await phone.signIn({ email: ` ${email.toUpperCase()} `, password })

  await expect(getEmptyState(page)).toBeVisible()
})

test('a wrong password shows the reason', async ({ page, phone, server }) => {
  const { email } = await server.createAccount()
  await phone.open()

  await fillCredentials(page, email, 'wrong-password')
  await getButton(page, 'Sign in').click()

  await expect(page.getByRole('alert')).toContainText(
    'The email or password is incorrect.'
  )
})

test('Retry signs in once the server is reachable', async ({
  page,
  phone,
  server,
}) => {
  const { email, password } = await server.createAccount()
  await phone.open()
  await fillCredentials(page, email, password)
  await phone.setAirplaneMode(true)
  await getButton(page, 'Sign in').click()
  await expect(page.getByRole('alert')).toContainText(
    'The server didn’t respond'
  )

  await phone.setAirplaneMode(false)
  await getButton(page, 'Retry').click()

  await expect(getEmptyState(page)).toBeVisible()
})

test('a signed-in user opens the app offline with their recaps', async ({
  page,
  phone,
}) => {
  await phone.openSignedIn()
  await recordRecapAndReturnHome(phone)
  await waitUntilSynced(page)

  await phone.setAirplaneMode(true)
  await page.reload()

  await expect(getRecapRow(page)).toBeVisible()
})

test('the emailed code sets a new password', async ({
  page,
  phone,
  server,
}) => {
  const { email } = await server.createAccount()
  async function findResetCode() {
    const messages = await server.listMessages()
    return messages
      .find(({ to }) => to.includes(email))
      ?.text.match(/\d{6}/)?.[0]
  }
  await phone.open()
  await page.getByLabel('Email', { exact: true }).fill(email)
  await getButton(page, 'Forgot password?').click()
  await expect.poll(findResetCode).toBeDefined()

  await page.getByRole('textbox', { name: '6-digit code' }).click()
  // The focus moves to the password field after the sixth digit.
  await page.keyboard.type(`${await findResetCode()}a-new-password`)
  await getButton(page, 'Save and sign in').click()
  await signOut(page)
  await phone.signIn({ email, password: 'a-new-password' })

  await expect(getEmptyState(page)).toBeVisible()
})

test('a second account sees neither synced nor unsent recaps of the first', async ({
  page,
  phone,
}) => {
  await phone.openSignedIn()
  await recordRecapAndReturnHome(phone)
  await waitUntilSynced(page)
  await page.getByRole('tab', { name: 'Recaps' }).click()
  await phone.setAirplaneMode(true)
  await phone.recordRecap(20)
  await getButton(page, 'Back').click()
  await signOut(page)
  await phone.setAirplaneMode(false)

  await phone.openSignedIn()
  await waitUntilSynced(page)
  await page.getByRole('tab', { name: 'Recaps' }).click()

  await expect(getEmptyState(page)).toBeVisible()
})

test('a recap that is unsent at sign-out is uploaded after the next sign-in', async ({
  page,
  phone,
}) => {
  const account = await phone.openSignedIn()
  await phone.setAirplaneMode(true)
  await recordRecapAndReturnHome(phone)
  await openSettings(page)
  await getButton(page, /^Sign out/).click()
  await expect(page.getByRole('alertdialog')).toContainText(
    '1 recap not uploaded yet'
  )
  await confirmDialog(page, 'Sign out')
  await expect(getButton(page, 'Sign in')).toBeVisible()

  await phone.setAirplaneMode(false)
  await phone.signIn(account)

  await expect(getRecapRow(page)).toContainText('Ready')
})

test('Export my data shares a ZIP', async ({ page, phone }) => {
  await phone.openSignedIn()
  await openSettings(page)

  const download = page.waitForEvent('download')
  await getButton(page, 'Export my data').click()
  const archive = await readFile(await (await download).path(), 'latin1')

  expect(archive).toMatch(/^PK.*recaps\.csv/s)
})

test('a deleted account can no longer sign in', async ({ page, phone }) => {
  const { email, password } = await phone.openSignedIn()
  await openSettings(page)
  await getButton(page, 'Delete account').click()
  await confirmDialog(page, 'Delete')

  await fillCredentials(page, email, password)
  await getButton(page, 'Sign in').click()

  await expect(page.getByRole('alert')).toContainText(
    'The email or password is incorrect.'
  )
})

test('a current event set on one device appears on another', async ({
  page,
  phone,
  openSecondPhone,
}) => {
  const account = await phone.openSignedIn()
  const secondPhone = await openSecondPhone()
  await secondPhone.signIn(account)

  await getButton(page, 'Set event').click()
  await page
    .getByRole('textbox', { name: 'Event' })
    .pressSequentially('Meridian Expo')
  await getButton(page, 'Save').click()

  await expect(
    getButton(secondPhone.page, 'Current event, Meridian Expo')
  ).toBeVisible()
})

test('fast typing inside a sheet’s text keeps every key and the caret', async ({
  page,
  phone,
}) => {
  await phone.openSignedIn()
  await getButton(page, 'Set event').click()
  const field = page.getByRole('textbox', { name: 'Event' })
  await field.fill('Fair')
  await field.press('Home')

  await page.keyboard.type('China Import and Export ')

  await expect(field).toHaveValue('China Import and Export Fair')
})

test('dragging a sheet down dismisses it', async ({ page, phone }) => {
  await phone.openSignedIn()
  await getButton(page, 'Set event').click()
  const sheet = page.getByRole('dialog')

  await sheet.getByRole('heading').hover()
  await page.mouse.down()
  await page.mouse.move(150, 840, { steps: 10 })
  await page.mouse.up()

  await expect(sheet).toBeHidden()
})

test('acceptance check 11: a recap deleted on one device disappears on another', async ({
  page,
  phone,
  openSecondPhone,
}) => {
  const account = await phone.openSignedIn()
  const secondPhone = await openSecondPhone()
  await secondPhone.signIn(account)
  await recordRecapAndReturnHome(phone)
  await expect(getRecapRow(secondPhone.page)).toBeVisible()

  await getRecapRow(page).click()
  await getButton(page, /^Delete/).click()
  await confirmDialog(page, 'Delete')

  await expect(getEmptyState(secondPhone.page)).toBeVisible()
})
