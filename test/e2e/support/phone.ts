import { expect, type Page } from '@playwright/test'

import type { PermissionName } from '@/device'

import type { PhoneState } from '../../../dev/controls'
import type { DevServer, TestAccount } from '../../support/devServer'
import { getButton } from './locators'

export type Phone = ReturnType<typeof createPhone>

/** Drives the app in `page` and the stand-ins that the preview hands to it. */
export function createPhone(page: Page, server: DevServer) {
  const recordButton = page.getByRole('button', { name: 'Record', exact: true })

  function setPhoneState(change: Partial<PhoneState>) {
    return page.evaluate((state) => {
      window.previewControls.phone.setState(state)
    }, change)
  }

  function getPhoneState() {
    return page.evaluate(() => window.previewControls.phone.getState())
  }

  async function open() {
    await page.goto('/')
  }

  async function signIn({
    email,
    password,
  }: Pick<TestAccount, 'email' | 'password'>) {
    if (page.url() === 'about:blank') await open()
    await page.getByLabel('Email', { exact: true }).fill(email)
    await page.getByLabel('Password', { exact: true }).fill(password)
    await page.getByRole('button', { name: 'Sign in', exact: true }).click()
    await expect(recordButton).toBeVisible()
  }

  async function waitForRecording() {
    await page.waitForFunction(() =>
      window.previewControls.recording.getState()
    )
  }

  async function advanceRecording(seconds: number) {
    await waitForRecording()
    await page.evaluate(
      (count) => window.previewControls.recording.getState()!.advance(count),
      seconds
    )
  }

  async function recordRecap(seconds: number) {
    await recordButton.click()
    await advanceRecording(seconds)
    await getButton(page, /^Stop/).click()
  }

  return {
    page,
    open,
    signIn,
    async openSignedIn(options?: { preferredLanguage?: string }) {
      const account = await server.createAccount(options)
      await signIn(account)
      return account
    },
    setAirplaneMode: (isAirplaneMode: boolean) =>
      setPhoneState({ isAirplaneMode }),
    setPermission: (name: PermissionName, isGranted: boolean) =>
      setPhoneState({ [name]: isGranted }),
    setCameraAvailable: (hasCamera: boolean) => setPhoneState({ hasCamera }),
    setDiskFull: (isDiskFull: boolean) => setPhoneState({ isDiskFull }),
    emitForeground: () =>
      page.evaluate(() => window.dispatchEvent(new Event('focus'))),
    advanceRecording,
    async interruptRecording() {
      await waitForRecording()
      await page.evaluate(() =>
        window.previewControls.recording.getState()!.interrupt()
      )
    },
    recordRecap,
    /** Waits for processing to finish, and returns to Home. */
    async recordReadyRecap() {
      await recordRecap(30)
      await getButton(page, 'Edit highlights').waitFor()
      await getButton(page, 'Back').click()
    },
    getContacts: async () => (await getPhoneState()).savedContacts,
    getSharedTexts: async () => (await getPhoneState()).sharedTexts,
    getOpenedUrls: async () => (await getPhoneState()).openedUrls,
  }
}
