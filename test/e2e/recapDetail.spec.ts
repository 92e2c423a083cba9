import type { Page } from '@playwright/test'

import { expect, test } from './support/fixtures'

const SAPPHIRE_PRICE = '$28 / carat, Ceylon sapphire'

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first()
}

function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first()
}

async function correctSapphirePrice(page: Page, amount: string) {
  await getButton(page, 'Edit highlights').click()
  await page
    .getByRole('dialog')
    .getByRole('button', { name: SAPPHIRE_PRICE })
    .click()
  await page.getByRole('textbox', { name: 'Amount' }).fill(amount)
  await getButton(page, 'Save').click()
}

async function editTranscript(
  page: Page,
  language: string,
  searchText: string,
  replacement: string
) {
  await getButton(page, `Edit ${language}`).click()
  const input = page.getByRole('textbox', { name: `${language} text` })
  await input.fill((await input.inputValue()).replace(searchText, replacement))
  await getButton(page, 'Save').click()
}

test('acceptance check 5: a Hindi recap shows its transcript, its translation and a price of 28', async ({
  page,
  phone,
}) => {
  await phone.openSignedIn({ preferredLanguage: 'hi' })

  await phone.recordRecap(60)

  await expect(getButton(page, SAPPHIRE_PRICE)).toBeVisible()
  await expect(getText(page, '28 डॉलर प्रति कैरेट')).toBeVisible()
  await expect(getText(page, '28 dollars per carat')).toBeVisible()
})

test('acceptance check 7: a refused recap fails with a message and is ready after Retry', async ({
  page,
  phone,
  server,
}) => {
  await server.setFakes({ extractor: 'refuse' })
  await phone.openSignedIn({ preferredLanguage: 'hi' })
  await phone.recordRecap(60)
  await expect(
    page.getByRole('status').filter({ hasText: 'Extraction failed' })
  ).toContainText('Your audio and transcript are saved')

  await server.setFakes({ extractor: 'normal' })
  await getButton(page, 'Retry processing').click()

  await expect(getButton(page, SAPPHIRE_PRICE)).toBeVisible()
  await getButton(page, 'Back').click()
  await expect(getButton(page, /^Neeltara Gems/)).toContainText('Ready')
})

test('a recap without speech is processed again in another language', async ({
  page,
  phone,
  server,
}) => {
  await server.setFakes({ transcriber: 'noSpeech' })
  await phone.openSignedIn({ preferredLanguage: 'en' })
  await phone.recordRecap(60)
  await getButton(page, 'Change language').click()
  await server.setFakes({ transcriber: 'normal' })

  await page.getByRole('searchbox').fill('hindi')
  await page.getByRole('radio', { name: /^Hindi/ }).click()

  await expect(getButton(page, SAPPHIRE_PRICE)).toBeVisible()
})

test.describe('a ready Hindi recap', () => {
  let credentials: { email: string; password: string }

  test.beforeEach(async ({ page, phone }) => {
    credentials = await phone.openSignedIn({ preferredLanguage: 'hi' })
    await phone.recordRecap(60)
    await expect(getButton(page, SAPPHIRE_PRICE)).toBeVisible()
  })

  test('scrolls to the phrase of a tapped price, with the chips pinned and the player docked', async ({
    page,
  }) => {
    await getButton(page, SAPPHIRE_PRICE).click()

    await expect(page.getByTestId('marked-text')).toContainText('28 dollars')
    await expect(page.getByTestId('marked-text')).toBeInViewport()
    await expect(page.getByTestId('pinned-highlights')).toBeInViewport()
    await expect(page.getByTestId('docked-player')).toBeInViewport()
  })

  test('seeks to the tapped position of the waveform', async ({ page }) => {
    await page.getByRole('slider').click()

    await expect(page.getByRole('slider')).toHaveAttribute(
      'aria-valuenow',
      /^(29|30)$/
    )
  })

  test('starts the next recording from Next booth', async ({ page }) => {
    await getButton(page, 'Play').click()

    await getButton(page, 'Next booth').click()

    await expect(getButton(page, 'Stop')).toBeVisible()
  })

  test('translates and extracts again after the original is edited', async ({
    page,
  }) => {
    await editTranscript(page, 'Hindi', '28', '31')

    await expect(getButton(page, '$31 / carat, Ceylon sapphire')).toBeVisible()
    await expect(getText(page, '31 dollars per carat')).toBeVisible()
    await expect(getButton(page, SAPPHIRE_PRICE)).toBeHidden()
  })

  test('keeps a corrected price through a re-extraction', async ({ page }) => {
    await correctSapphirePrice(page, '26')

    await editTranscript(page, 'English', '50 carats', '80 carats')

    await expect(getButton(page, 'MOQ 80 carats')).toBeVisible()
    await expect(getButton(page, '$26 / carat, Ceylon sapphire')).toBeVisible()
    await expect(getButton(page, SAPPHIRE_PRICE)).toBeHidden()
  })

  test('synchronizes a price that was typed offline as "2,50"', async ({
    page,
    phone,
    openSecondPhone,
  }) => {
    await phone.setAirplaneMode(true)
    await correctSapphirePrice(page, '2,50')
    await expect(
      getButton(page, '$2.50 / carat, Ceylon sapphire')
    ).toBeVisible()

    await phone.setAirplaneMode(false)

    const secondPhone = await openSecondPhone()
    await secondPhone.open()
    await secondPhone.signIn(credentials)
    await expect(getButton(secondPhone.page, /^Neeltara Gems/)).toContainText(
      '$2.50'
    )
  })
})
