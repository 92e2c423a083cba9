import { readdir } from 'node:fs/promises'

import type { Page } from '@playwright/test'

import type { DevServer, TestAccount } from '../support/devServer'
import { expect, test } from './support/fixtures'
import { getButton } from './support/locators'

// What the development server's card reader returns for any image.
const CONTACT = {
  name: 'Ruwan Perera',
  company: 'Neeltara Gems',
  title: 'Export Manager',
  phoneNumbers: ['+94 77 555 0177', '+94 11 555 0142'],
  email: 'ruwan@neeltara.example',
  website: 'neeltara.example',
}
const CARD_ROW = /^Ruwan Perera/

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true })
}

function openCardsTab(page: Page) {
  return page.getByRole('tab', { name: 'Cards' }).click()
}

async function captureCard(page: Page) {
  await openCardsTab(page)
  await getButton(page, 'Scan card').click()
  await getButton(page, 'Capture').click()
}

async function scanCard(page: Page) {
  await captureCard(page)
  await expect(getField(page, 'Name')).toHaveValue(CONTACT.name)
}

async function pickFile(page: Page, file: { name: string; buffer: Buffer }) {
  const fileChooser = page.waitForEvent('filechooser')
  await getButton(page, 'Library').click()
  await (await fileChooser).setFiles({ ...file, mimeType: 'image/jpeg' })
}

async function countImages(server: DevServer, { userId }: TestAccount) {
  const paths = await readdir(server.mediaDirectory, { recursive: true })
  return paths.filter((path) => path.includes(userId) && path.endsWith('.jpg'))
    .length
}

test('check 8: a scanned card becomes a phone contact with the extracted fields', async ({
  page,
  phone,
}) => {
  await phone.openSignedIn()
  await scanCard(page)

  await getButton(page, 'Save to phone contacts').click()

  await expect.poll(phone.getContacts).toEqual([CONTACT])
})

test('check 9: without contacts permission the card is saved in the app with a notice', async ({
  page,
  phone,
}) => {
  await phone.openSignedIn()
  await phone.setPermission('contacts', false)
  await scanCard(page)

  await getButton(page, 'Save to phone contacts').click()

  await expect(page.getByText('Saved in Boothnote only')).toBeVisible()
  await getButton(page, 'Back').click()
  await expect(getButton(page, 'Ruwan Perera, Neeltara Gems')).toBeVisible()
  expect(await phone.getContacts()).toEqual([])
})

test('a card scanned offline survives a restart and is read around the typed field', async ({
  page,
  phone,
}) => {
  await phone.openSignedIn()
  await phone.setAirplaneMode(true)
  await captureCard(page)
  await expect(page.getByText('We’ll read this card when')).toBeVisible()
  await getField(page, 'Name').fill('Ruwan from Hall 3')
  await getButton(page, 'Save card').click()
  await expect(getButton(page, /Waiting to be read$/)).toBeVisible()
  await page.reload()
  await openCardsTab(page)

  await phone.setAirplaneMode(false)

  await expect(
    getButton(page, 'Ruwan from Hall 3, Neeltara Gems')
  ).toBeVisible()
})

test('several numbers are edited and saved separately, with the email only in its field', async ({
  page,
  phone,
}) => {
  await phone.openSignedIn()
  await scanCard(page)
  await getField(page, 'Phone 2').fill('+1 202 555 0177')

  await getButton(page, 'Save to phone contacts').click()

  await expect
    .poll(phone.getContacts)
    .toEqual([
      { ...CONTACT, phoneNumbers: ['+94 77 555 0177', '+1 202 555 0177'] },
    ])
})

test('a failed reading succeeds after Retry', async ({
  page,
  phone,
  server,
}) => {
  await phone.openSignedIn()
  await server.setFakes({ cardReader: 'refuse' })
  await captureCard(page)
  await expect(page.getByText('We couldn’t read this card')).toBeVisible()
  await server.setFakes({ cardReader: 'normal' })

  await getButton(page, 'Retry').click()

  await expect(getField(page, 'Name')).toHaveValue(CONTACT.name)
})

test('a file that is not an image gets a clear error', async ({
  page,
  phone,
}) => {
  await phone.openSignedIn()
  await openCardsTab(page)

  await pickFile(page, { name: 'notes.jpg', buffer: Buffer.from('Not a JPEG') })

  await expect(page.getByText('That file isn’t an image')).toBeVisible()
})

test('a card and its image appear on a second device', async ({
  page,
  phone,
  openSecondPhone,
}) => {
  const account = await phone.openSignedIn()
  await scanCard(page)
  await getButton(page, 'Save card').click()

  const secondPhone = await openSecondPhone()
  await secondPhone.signIn(account)
  await openCardsTab(secondPhone.page)

  const image = getButton(secondPhone.page, CARD_ROW).locator('img')
  await expect(image).toHaveJSProperty('complete', true)
  await expect(image).not.toHaveJSProperty('naturalWidth', 0)
})

test('deleting a card purges its image from the server', async ({
  page,
  phone,
  server,
}) => {
  const account = await phone.openSignedIn()
  await scanCard(page)
  await getButton(page, 'Save card').click()
  expect(await countImages(server, account)).toBe(1)

  await getButton(page, CARD_ROW).click()
  await getButton(page, 'Delete card').click()
  await getButton(page, 'Delete').click()

  await expect.poll(() => countImages(server, account)).toBe(0)
})

test('Scan card on Recap Detail links the new card without further taps', async ({
  page,
  phone,
}) => {
  await phone.openSignedIn()
  await phone.recordRecap(20)

  await getButton(page, 'Scan card').click()
  await getButton(page, 'Capture').click()
  await getButton(page, 'Save card').click()

  await expect(getButton(page, 'Ruwan Perera, Export Manager')).toBeVisible()
})
