import type { Page } from '@playwright/test'

import type { DevServer, TestAccount } from '../support/devServer'
import { expect, test } from './support/fixtures'
import { getButton } from './support/locators'
import { createPhone } from './support/phone'

const RECIPIENT = 'meera.shah@lumora.example'
const SENT_TOAST = `Summary sent to ${RECIPIENT}`

interface Transcripts {
  transcriptOriginal: string
  transcriptEnglish: string
}

async function openSummary(page: Page) {
  await getButton(page, /^Send summary, /).click()
  await page.getByLabel('Send to').fill(`  ${RECIPIENT} `)
}

async function listSummaries(server: DevServer, { email }: TestAccount) {
  const messages = await server.listMessages()
  return messages.filter(({ replyTo }) => replyTo === email)
}

async function listTranscripts(server: DevServer, account: TestAccount) {
  const response = await fetch(`${server.url}/sync`, {
    headers: { Authorization: `Bearer ${account.accessToken}` },
  })
  const { recaps }: { recaps: Transcripts[] } = await response.json()
  return recaps.flatMap((recap) => [
    recap.transcriptOriginal,
    recap.transcriptEnglish,
  ])
}

test('acceptance 10: the email has both transcripts of both recaps', async ({
  page,
  phone,
  server,
}) => {
  const account = await phone.openSignedIn({ preferredLanguage: 'hi' })
  await phone.recordReadyRecap()
  await phone.recordReadyRecap()
  await openSummary(page)

  await getButton(page, 'Send summary').click()

  await expect(page.getByText(SENT_TOAST)).toBeVisible()
  const [message] = await listSummaries(server, account)
  const transcripts = await listTranscripts(server, account)
  expect(message?.to).toBe(RECIPIENT)
  expect(new Set(transcripts).size).toBe(4)
  await page.goto(`${server.url}/dev/inbox/messages/${message!.id}/html`)
  for (const expected of transcripts) {
    expect(message!.text).toContain(expected)
    await expect(page.locator('body')).toContainText(expected)
  }
})

test('an SMTP refusal is reported, and a retry delivers the summary', async ({
  page,
  phone,
  server,
}) => {
  const account = await phone.openSignedIn()
  await phone.recordReadyRecap()
  await openSummary(page)
  await server.setSmtpRefusal(true)
  await getButton(page, 'Send summary').click()
  await expect(page.getByText(/^Couldn’t send the summary/)).toBeVisible()
  await server.setSmtpRefusal(false)

  await getButton(page, 'Send summary').click()

  await expect(page.getByText(SENT_TOAST)).toBeVisible()
  expect(await listSummaries(server, account)).toHaveLength(1)
})

test('a double tap and a lost response deliver one email', async ({
  page,
  phone,
  server,
}) => {
  const account = await phone.openSignedIn()
  await phone.recordReadyRecap()
  await openSummary(page)
  await page.route(
    '**/api/summaries',
    async (route) => {
      await route.fetch()
      await route.abort()
    },
    { times: 1 }
  )

  await getButton(page, 'Send summary').dblclick()

  await expect(page.getByText(SENT_TOAST)).toBeVisible()
  expect(await listSummaries(server, account)).toHaveLength(1)
})

test('the recipient, its error and Send stay visible above the keyboard of a small phone', async ({
  page,
  phone,
}) => {
  await phone.openSignedIn()
  await phone.recordReadyRecap()
  await openSummary(page)
  await page.getByLabel('Send to').fill('meera')
  await getButton(page, 'Send summary').click()
  await page.getByLabel('Send to').focus()

  // The preview has no keyboard, so the viewport loses its height of 253 pt.
  await page.setViewportSize({ width: 320, height: 568 - 253 })

  for (const locator of [
    page.getByLabel('Send to'),
    page.getByText('Enter a valid email address.'),
    getButton(page, 'Send summary'),
  ]) {
    await expect(locator).toBeInViewport({ ratio: 1 })
  }
})

test('a recap from Shanghai keeps its day and time when sent from Los Angeles', async ({
  browser,
  server,
}) => {
  // Only a context without a time zone of its own accepts one through the DevTools protocol.
  const context = await browser.newContext({ timezoneId: undefined })
  const page = await context.newPage()
  const devTools = await context.newCDPSession(page)
  const setTimeZone = (timezoneId: string) =>
    devTools.send('Emulation.setTimezoneOverride', { timezoneId })
  const phone = createPhone(page, server)
  await setTimeZone('Asia/Shanghai')
  await page.clock.setSystemTime('2026-04-16T07:30:00+08:00')
  const account = await phone.openSignedIn()
  await phone.setAirplaneMode(true)
  await page.clock.setSystemTime('2026-04-16T07:30:00+08:00')
  await phone.recordRecap(10)
  await getButton(page, 'Back').click()

  await setTimeZone('America/Los_Angeles')
  await page.clock.setSystemTime('2026-04-18T09:00:00-07:00')
  await page.reload()
  await phone.setAirplaneMode(false)
  await expect(getButton(page, /07:30.*Ready/)).toBeVisible()
  await openSummary(page)
  await getButton(page, 'Send summary').click()

  await expect(page.getByText(SENT_TOAST)).toBeVisible()
  expect(await listSummaries(server, account)).toMatchObject([
    {
      subject: expect.stringContaining('Thu 16 Apr'),
      text: expect.stringContaining('07:30'),
    },
  ])
  expect(await page.evaluate(() => new Date().getHours())).toBe(9)
  await context.close()
})
