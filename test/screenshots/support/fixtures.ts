import { test as e2eTest } from '../../e2e/support/fixtures'
import { captureVariants } from './capture'
import { serveRecords, type ServedRecords } from './serveRecords'

interface ScreenshotFixtures {
  openWithRecords: (records?: ServedRecords) => Promise<void>
  capture: (name: string) => Promise<void>
}

const START_TIME = new Date('2027-03-10T14:40:00Z')

export const test = e2eTest.extend<ScreenshotFixtures>({
  async openWithRecords({ page, phone, server }, use) {
    await use(async (records = {}) => {
      const { email, password } = await server.createAccount()
      await page.clock.setSystemTime(START_TIME)
      await serveRecords(page, records, START_TIME)
      await phone.open()
      // Labels differ by locale, so the form is filled by position.
      await page.locator('input').first().fill(email)
      await page.locator('input').last().fill(password)
      const firstPull = page.waitForResponse('**/api/sync*')
      await page.keyboard.press('Enter')
      await firstPull
    })
  },
  async capture({ page }, use) {
    await use((name) => captureVariants(page, name))
  },
})

export { expect } from '../../e2e/support/fixtures'
