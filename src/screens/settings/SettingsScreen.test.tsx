import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { describe, expect, it } from 'vitest'

import { buildRecap } from '@test/builders'
import { buildFailure } from '@test/fakes'
import type { TestAccount } from '@test/openTestAccount'
import { renderApp } from '@test/renderApp'

const RECAP = buildRecap({ event: 'Canton Fair' })

async function openSettings(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options)
  await fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }))
  return app
}

async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }))
}

function editVendorName({ account }: TestAccount) {
  return account.database.updateRecap(RECAP.id, { vendorName: 'Kandara Gems' })
}

describe('current event', () => {
  async function typeEvent(text: string) {
    await pressButton(/^Current event/)
    await fireEvent.changeText(screen.getByLabelText('Event'), text)
  }

  it('saves a typed event offline', async () => {
    await openSettings()

    await typeEvent(' Meridian  Expo ')
    await pressButton('Save')

    expect(
      await screen.findByRole('button', {
        name: 'Current event, Meridian Expo',
      })
    ).toBeOnTheScreen()
  })

  it('saves an earlier event with one tap', async () => {
    await openSettings({ recaps: [RECAP] })

    await typeEvent('cant')
    await pressButton('Canton Fair')

    expect(
      await screen.findByRole('button', { name: 'Current event, Canton Fair' })
    ).toBeOnTheScreen()
  })

  it('removes the event when the field is cleared', async () => {
    await openSettings({ settings: { currentEvent: 'Canton Fair' } })

    await pressButton(/^Current event/)
    await pressButton('Clear')
    await pressButton('Save')

    expect(
      await screen.findByRole('button', { name: 'Current event, Not set' })
    ).toBeOnTheScreen()
  })

  it('keeps the typed text when the user declines to discard it', async () => {
    await openSettings()
    await typeEvent('Meridian')

    await pressButton('Close')
    await pressButton('Keep editing')

    expect(screen.getByLabelText('Event')).toHaveDisplayValue('Meridian')
  })

  it('keeps the sheet open when the save fails', async () => {
    const { device } = await openSettings()
    await typeEvent('Meridian')
    device.disk.isFull = true

    await pressButton('Save')
    await screen.findByText(/^Couldn’t save/)

    expect(screen.getByLabelText('Event')).toHaveDisplayValue('Meridian')
  })
})

describe('default recipient', () => {
  async function saveRecipient(text: string) {
    await pressButton(/^Default recipient/)
    await fireEvent.changeText(screen.getByLabelText('Email'), text)
    await pressButton('Save')
  }

  it('saves the normalized address', async () => {
    await openSettings()

    await saveRecipient(' Meera@Lumora.example ')

    expect(
      await screen.findByRole('button', {
        name: 'Default recipient, meera@lumora.example',
      })
    ).toBeOnTheScreen()
  })

  it('refuses an invalid address', async () => {
    await openSettings()

    await saveRecipient('meera@lumora')

    expect(
      await screen.findByText('Enter a valid email address.')
    ).toBeOnTheScreen()
  })
})

describe('sync status', () => {
  it('says when everything is synced', async () => {
    await openSettings({ isOnline: true })

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen()
  })

  it('counts unsent recaps', async () => {
    await openSettings({ recaps: [RECAP], prepare: editVendorName })

    expect(
      await screen.findByText('1 recap not uploaded yet')
    ).toBeOnTheScreen()
  })

  it('shows why Sync now failed', async () => {
    const { api } = await openSettings({ isOnline: true })
    await screen.findByText('Everything is synced')
    api.handle('GET /sync', () => buildFailure(503, 'unavailable'))

    await pressButton('Sync now')

    expect(
      await screen.findByText(/unavailable right now.*Last synced/)
    ).toBeOnTheScreen()
  })

  function openWithPushResult(result: object) {
    return openSettings({
      recaps: [RECAP],
      isOnline: true,
      async prepare(testAccount) {
        await editVendorName(testAccount)
        testAccount.api.handle('POST /sync', () => ({
          status: 200,
          body: {
            recaps: [{ id: RECAP.id, ...result }],
            highlights: [],
            actionItems: [],
            cards: [],
            serverTime: new Date().toISOString(),
          },
        }))
      },
    })
  }

  it('lists a rejected change with its reason', async () => {
    await openWithPushResult({
      outcome: 'rejected',
      record: RECAP,
      error: { code: 'text_too_long', message: 'Too long.' },
    })

    expect(
      await screen.findByRole('button', {
        name: /^Kandara Gems, That text is too long/,
      })
    ).toBeOnTheScreen()
  })

  it('tells the user when an edit was superseded', async () => {
    await openWithPushResult({
      outcome: 'superseded',
      record: {
        ...RECAP,
        vendorName: 'Newer Name',
        updatedAt: '2099-01-01T00:00:00.000Z',
      },
    })

    expect(
      await screen.findByText(
        'A newer edit from another device replaced yours.'
      )
    ).toBeOnTheScreen()
  })
})

describe('export', () => {
  it('opens the share sheet with the ZIP', async () => {
    const { device } = await openSettings({ isOnline: true })

    await pressButton('Export my data')

    await waitFor(() =>
      expect(device.externalApps.sharedFiles).toEqual([
        { path: expect.stringMatching(/\.zip$/), mimeType: 'application/zip' },
      ])
    )
  })

  it('explains a failure while offline', async () => {
    await openSettings()

    await pressButton('Export my data')

    expect(
      await screen.findByText(/^The server didn’t respond/)
    ).toBeOnTheScreen()
  })
})

describe('account', () => {
  it('warns before signing out with unsent recaps', async () => {
    await openSettings({ recaps: [RECAP], prepare: editVendorName })
    await screen.findByText('1 recap not uploaded yet')

    await pressButton(/^Sign out/)

    expect(
      screen.getByRole('heading', { name: '1 recap not uploaded yet' })
    ).toBeOnTheScreen()
  })

  it('signs out offline', async () => {
    await openSettings()

    await pressButton(/^Sign out/)
    await pressButton('Sign out')

    expect(
      await screen.findByRole('button', { name: 'Sign in' })
    ).toBeOnTheScreen()
  })

  it('deletes nothing when the confirmation is cancelled', async () => {
    const { api } = await openSettings({ isOnline: true })

    await pressButton('Delete account')
    await pressButton('Cancel')

    expect(api.getRequests('DELETE /account')).toEqual([])
  })

  it('stays signed in when the deletion fails', async () => {
    await openSettings()

    await pressButton('Delete account')
    await pressButton('Delete')
    await screen.findByText(/^The server didn’t respond/)

    expect(
      screen.getByRole('button', { name: 'Delete account' })
    ).toBeOnTheScreen()
  })
})
