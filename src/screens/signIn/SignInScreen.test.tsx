import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { describe, expect, it } from 'vitest'

import { listStoredKeys } from '@test/accountHelpers'
import { buildRecap } from '@test/builders'
import { buildFailure, createFakeDevice, TEST_CREDENTIALS } from '@test/fakes'
import { renderApp } from '@test/renderApp'

const { email: EMAIL, password: PASSWORD } = TEST_CREDENTIALS

function renderSignedOut(device = createFakeDevice()) {
  return renderApp({ isSignedIn: false, isOnline: true, device })
}

async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name }))
}

async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text)
}

async function submitCredentials(
  buttonName: string,
  email = EMAIL,
  password = PASSWORD
) {
  await fillField('Email', email)
  await fillField('Password', password)
  await pressButton(buttonName)
}

function findHomeTab() {
  return screen.findByRole('tab', { selected: true })
}

describe('sign-in', () => {
  it('sends the email trimmed and in lower case, and the password as typed', async () => {
    const { api } = await renderSignedOut()

    await submitCredentials('Sign in', ' Buyer@Example.com ', ' Secret 1 ')
    await screen.findByText('Couldn’t sign in')

    expect(api.getRequests('POST /auth/sign-in')[0]?.body).toEqual({
      email: EMAIL,
      password: ' Secret 1 ',
    })
  })

  it.each([
    ['', PASSWORD, 'Enter your email.'],
    ['buyer@example', PASSWORD, 'Enter a valid email address.'],
    [EMAIL, '', 'Enter your password.'],
  ])(
    'answers email %j and password %j with "%s"',
    async (email, password, expected) => {
      await renderSignedOut()

      await submitCredentials('Sign in', email, password)

      expect(await screen.findByText(expected)).toBeOnTheScreen()
    }
  )

  it('opens Home when Retry follows a network failure', async () => {
    const { device } = await renderApp({ isSignedIn: false })
    await submitCredentials('Sign in')
    await screen.findByText(/The server didn’t respond/)

    await act(() => device.network.setOnline(true))
    await pressButton('Retry')

    expect(await findHomeTab()).toHaveAccessibleName('Recaps')
  })

  it('shows the message of an error code that has no translation', async () => {
    const { api } = await renderSignedOut()
    api.handle('POST /auth/sign-in', () =>
      buildFailure(403, 'account_locked', {
        message: 'Ask your administrator.',
      })
    )

    await submitCredentials('Sign in')

    expect(await screen.findByText('Ask your administrator.')).toBeOnTheScreen()
  })

  it('says when to try again after too many attempts', async () => {
    const { api } = await renderSignedOut()
    const retryAt = new Date(2027, 2, 10, 15, 5).toISOString()
    api.handle('POST /auth/sign-in', () =>
      buildFailure(429, 'too_many_attempts', { retryAt })
    )

    await submitCredentials('Sign in')

    expect(
      await screen.findByText('Too many attempts. Try again after 15:05.')
    ).toBeOnTheScreen()
  })

  it('reveals the password on request', async () => {
    await renderSignedOut()

    await pressButton('Show password')

    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      false
    )
  })

  it('asks for sign-in, with the email filled in, when the session expires', async () => {
    const { api } = await renderApp({ isOnline: true })

    await act(() => api.expireSession())
    await screen.findByText('Please sign in again')

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL)
  })

  it('erases the copy of an expired session after confirmation', async () => {
    const recaps = [buildRecap()]
    const { api, device } = await renderApp({ recaps, isOnline: true })
    await act(() => api.expireSession())

    await pressButton('Account deleted? Erase its data')
    await pressButton('Erase')

    await waitFor(() => expect(listStoredKeys(device)).toEqual([]))
  })
})

describe('sign-up', () => {
  it('takes the phone’s language as the recording language', async () => {
    const device = createFakeDevice()
    device.locale.languageTags = ['de-DE']
    const { api } = await renderSignedOut(device)

    await submitCredentials('Create account')
    await findHomeTab()

    expect(api.rows.settings.preferredLanguage).toBe('de')
  })

  it('asks for a new password when the form is empty', async () => {
    await renderSignedOut()

    await pressButton('Create account')

    expect(screen.getByLabelText('Password')).toHaveProp(
      'autoComplete',
      'new-password'
    )
  })

  it('removes the failure of an earlier sign-in', async () => {
    await renderSignedOut()
    await submitCredentials('Sign in', EMAIL, 'short')
    await screen.findByText('Couldn’t sign in')

    await pressButton('Create account')

    await waitFor(() =>
      expect(screen.queryByText('Couldn’t sign in')).toBeNull()
    )
  })

  it('refuses a short password', async () => {
    await renderSignedOut()

    await submitCredentials('Create account', EMAIL, 'short')

    expect(
      await screen.findByText('Use at least 8 characters.')
    ).toBeOnTheScreen()
  })
})

describe('password reset', () => {
  async function openResetScreen() {
    const app = await renderSignedOut()
    await fillField('Email', EMAIL)
    await pressButton('Forgot password?')
    await screen.findByText('Reset password')
    return app
  }

  async function submitReset(code: string) {
    await fillField('6-digit code', code)
    await fillField('New password', 'a-new-password')
    await pressButton('Save and sign in')
  }

  it('needs the email first', async () => {
    await renderSignedOut()

    await pressButton('Forgot password?')

    expect(
      await screen.findByText('Enter your email, and we’ll send you a code.')
    ).toBeOnTheScreen()
  })

  it('signs in with a code that is pasted in native digits', async () => {
    const { api } = await openResetScreen()

    await submitReset('४८२ ९१६')
    await findHomeTab()

    expect(
      api.getRequests('POST /auth/password-reset/confirm')[0]?.body
    ).toEqual({ email: EMAIL, code: '482916', password: 'a-new-password' })
  })

  it('refuses an incomplete code', async () => {
    await openResetScreen()

    await submitReset('482')

    expect(await screen.findByText('Enter all 6 digits.')).toBeOnTheScreen()
  })

  it('explains a wrong code', async () => {
    const { api } = await openResetScreen()
    api.handle('POST /auth/password-reset/confirm', () =>
      buildFailure(400, 'invalid_reset_code')
    )

    await submitReset('000000')

    expect(
      await screen.findByText(/That code is wrong or has expired/)
    ).toBeOnTheScreen()
  })

  it('clears the typed code when a new one is sent', async () => {
    await openResetScreen()
    await fillField('6-digit code', '482916')

    await pressButton('Resend code')
    await screen.findByText('Check your email for a new code.')

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('')
  })
})
