import type { Locator } from '@playwright/test'

import { expect, test } from './support/fixtures'
import { getButton } from './support/locators'

/**
 * Taps low on `button`, and again on the same point as soon as the first tap has rendered an
 * element that matches `resultSelector`. It runs in the page, so load cannot delay the second tap.
 */
async function doubleTap(button: Locator, resultSelector: string) {
  await button.click({ trial: true })
  await button.evaluate((element: HTMLElement, selector) => {
    const { left, top, width, height } = element.getBoundingClientRect()
    return new Promise<void>((resolve) => {
      const observer = new MutationObserver(() => {
        if (!document.querySelector(selector)) return
        observer.disconnect()
        document
          .elementFromPoint(left + width / 2, top + height * 0.8)!
          .dispatchEvent(new MouseEvent('click', { bubbles: true }))
        resolve()
      })
      observer.observe(document.body, {
        attributes: true,
        childList: true,
        subtree: true,
      })
      element.click()
    })
  }, resultSelector)
}

test.beforeEach(async ({ phone }) => {
  await phone.openSignedIn()
})

test('a double tap on Stop does not start the next recording', async ({
  page,
  phone,
}) => {
  await getButton(page, 'Record').click()
  await phone.advanceRecording(30)

  await doubleTap(getButton(page, 'Stop'), '[aria-label="Next booth"]')

  await expect(getButton(page, 'Edit highlights')).toBeVisible()
})

test('a double tap on Discard leaves its question open', async ({
  page,
  phone,
}) => {
  await getButton(page, 'Record').click()
  await phone.advanceRecording(30)

  await doubleTap(getButton(page, 'Discard'), '[role="alertdialog"]')

  await expect(page.getByRole('alertdialog')).toBeVisible()
})
