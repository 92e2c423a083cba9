import type { Page } from '@playwright/test'

import { expect, test } from './support/fixtures'
import { getButton } from './support/locators'

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'radio',
  'searchbox',
  'slider',
  'tab',
  'textbox',
]

function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).first().click()
}

/** Runs in the page. Describes each visible control that lacks a role, a name or a 44 pt target. */
function listViolations(controlRoles: string[]): string[] {
  const MIN_TARGET_SIZE = 44
  // The browser ignores `hitSlop`, which round pills and highlight chips have on the phone.
  const PILL_HIT_SLOP = 4
  const CHIP_HIT_SLOP = 2

  function getRole(element: HTMLElement) {
    return element.role ?? (element.matches('input, textarea') ? 'textbox' : '')
  }

  function getHitSlop(element: HTMLElement) {
    if (
      parseFloat(getComputedStyle(element).borderRadius) >=
      element.offsetHeight / 2
    )
      return PILL_HIT_SLOP
    return element.matches('button[aria-selected]') ? CHIP_HIT_SLOP : 0
  }

  const controls = [
    ...document.querySelectorAll<HTMLElement>('#root *'),
  ].filter(
    (element) =>
      (element.matches('[tabindex]') ||
        controlRoles.includes(getRole(element))) &&
      element.checkVisibility() &&
      !element.closest('[aria-hidden="true"]')
  )
  if (controls.length === 0) return ['The screen has no control.']

  return controls.flatMap((element) => {
    const name = (element.ariaLabel ?? element.innerText).trim()
    const { offsetWidth: width, offsetHeight: height } = element
    const targetSize = Math.min(width, height) + 2 * getHitSlop(element)
    return [
      !controlRoles.includes(getRole(element)) && `"${name}" has no role.`,
      name === '' && `A ${getRole(element)} has no name.`,
      targetSize < MIN_TARGET_SIZE && `"${name}" measures ${width}×${height}.`,
    ].filter((violation) => violation !== false)
  })
}

/** Checks the screen or sheet that has the heading `title`. */
async function expectAccessibleControls(page: Page, title: string | RegExp) {
  await expect(
    page.getByRole('heading', { name: title, exact: true }).first()
  ).toBeVisible()
  await expect
    .poll(() => page.evaluate(listViolations, CONTROL_ROLES), {
      message: `Controls of ${title}`,
    })
    .toEqual([])
}

test('the controls of the signed-out screens are accessible', async ({
  page,
  phone,
}) => {
  await phone.open()
  await expectAccessibleControls(page, 'Boothnote')

  await page.getByLabel('Email', { exact: true }).fill('arjun@lumora.example')
  await pressButton(page, 'Forgot password?')
  await expectAccessibleControls(page, 'Reset password')
})

test('the controls of Record and Recap Detail are accessible', async ({
  page,
  phone,
}) => {
  await phone.openSignedIn({ preferredLanguage: 'hi' })
  await pressButton(page, 'Record')
  await phone.advanceRecording(30)
  expect(await page.evaluate(listViolations, CONTROL_ROLES)).toEqual([])

  await pressButton(page, /^Recording language/)
  await expectAccessibleControls(page, 'All languages')

  await pressButton(page, 'Close')
  await pressButton(page, 'Stop')
  await expectAccessibleControls(page, 'Action items')

  await pressButton(page, 'Edit highlights')
  await pressButton(page, 'Add highlight')
  await expectAccessibleControls(page, 'Add highlight')

  await pressButton(page, 'Close')
  await pressButton(page, 'Edit English')
  await expectAccessibleControls(page, 'Edit English')
})

test('the controls of Home and the screens that it opens are accessible', async ({
  page,
  phone,
}) => {
  await phone.openSignedIn({ preferredLanguage: 'hi' })
  await phone.recordRecap(30)
  await expect(page.getByRole('checkbox').first()).toBeVisible()
  await pressButton(page, 'Back')
  await expectAccessibleControls(page, 'Recaps')

  await pressButton(page, /open follow-ups?$/)
  await expectAccessibleControls(page, 'Follow-ups')

  await pressButton(page, 'Back')
  await pressButton(page, /^Send summary/)
  await expectAccessibleControls(page, 'Daily summary')

  await pressButton(page, 'Close')
  await pressButton(page, /^Search/)
  await expectAccessibleControls(page, 'Try a search')
})

test('the controls of Settings and the card screens are accessible', async ({
  page,
  phone,
}) => {
  await phone.openSignedIn()
  await page.getByRole('tab', { name: 'Settings' }).click()
  await expectAccessibleControls(page, 'Settings')

  await page.getByRole('tab', { name: 'Cards' }).click()
  await expectAccessibleControls(page, 'Cards')

  await pressButton(page, 'Scan card')
  await pressButton(page, 'Capture')
  await expectAccessibleControls(page, 'Review card')
})
