import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native'
import { BackHandler } from 'react-native'
import { describe, expect, it, onTestFinished, vi } from 'vitest'

import { createRecordingController } from '@/features/recording/controller'
import { TEST_CREDENTIALS } from '@test/fakes'
import type { FakeDevice } from '@test/fakes'
import type { TestAccount } from '@test/openTestAccount'
import { renderApp } from '@test/renderApp'

async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }))
}

function advanceRecording(device: FakeDevice, elapsedMs: number) {
  return act(async () => device.recorder.advance(elapsedMs))
}

async function startRecording(
  elapsedMs: number,
  options?: Parameters<typeof renderApp>[0]
) {
  const app = await renderApp(options)
  await pressButton('Record')
  await screen.findByText('Recording')
  await advanceRecording(app.device, elapsedMs)
  return app
}

function findRecapDetail() {
  return screen.findByRole('button', { name: 'Next booth' })
}

describe('RecapCaptureScreen', () => {
  it('starts on open and shows the elapsed time', async () => {
    await startRecording(42_000)

    expect(screen.getByRole('timer')).toHaveTextContent('0:42')
  })

  it('renders neither the timer nor the controls for a level update', async () => {
    const { device } = await startRecording(42_000)
    const getRenderedProps = () => [
      screen.getByRole('timer').props,
      screen.getByRole('button', { name: 'Stop' }).props,
    ]
    const initialProps = getRenderedProps()

    await advanceRecording(device, 80)

    const actual = getRenderedProps().filter(
      (props) => !initialProps.includes(props)
    )
    expect(actual).toHaveLength(0)
  })

  it('counts down from 2:45', async () => {
    await startRecording(168_000)

    expect(screen.getByText('Stops and saves in 12 seconds')).toBeOnTheScreen()
  })

  it('pauses the recorder', async () => {
    const { device } = await startRecording(8000)

    await pressButton('Pause')

    await screen.findByRole('button', { name: 'Resume' })
    expect(device.recorder.state).toBe('paused')
  })

  it('saves the typed vendor and the language chosen for this recap', async () => {
    const { loadRecords } = await startRecording(30_000)
    await fireEvent.changeText(
      screen.getByLabelText('Vendor or booth'),
      'Kandara Gems'
    )
    await pressButton('Recording language, English')
    await fireEvent.changeText(screen.getByRole('searchbox'), 'francais')
    await fireEvent.press(
      await screen.findByRole('radio', { name: 'French, Français' })
    )

    await pressButton('Stop')

    await findRecapDetail()
    const { recaps, settings } = await loadRecords()
    expect({ recaps: [...recaps.values()], settings }).toMatchObject({
      recaps: [{ vendorName: 'Kandara Gems', language: 'fr' }],
      settings: { preferredLanguage: 'en' },
    })
  })

  it('says that a recording under five seconds was not saved', async () => {
    await startRecording(3000)

    await pressButton('Stop')

    expect(
      await screen.findByText('Too short to save. Record at least 5 seconds.')
    ).toBeOnTheScreen()
  })

  it('discards after confirmation', async () => {
    const { device } = await startRecording(30_000)
    await pressButton('Discard')

    const dialog = within(
      await screen.findByLabelText('Discard this recording?')
    )
    await fireEvent.press(dialog.getByRole('button', { name: 'Discard' }))

    await screen.findByRole('button', { name: 'Record' })
    expect(device.disk.files.size).toBe(0)
  })

  it('asks before Android Back leaves the recording', async () => {
    const addListener = vi.spyOn(BackHandler, 'addEventListener')
    onTestFinished(() => addListener.mockRestore())
    await startRecording(30_000)
    const listeners = addListener.mock.calls.map(
      ([, listener]) => listener as () => boolean
    )

    await act(async () => listeners.reverse().some((listener) => listener()))

    expect(await screen.findByText('Discard this recording?')).toBeOnTheScreen()
  })

  it('keeps recording when the discard question is declined', async () => {
    const { device } = await startRecording(30_000)
    await pressButton('Discard')

    await pressButton('Keep it')

    expect(device.recorder.state).toBe('recording')
  })

  it('withdraws the discard question when the limit saves the recap', async () => {
    const { device } = await startRecording(170_000)
    await pressButton('Discard')

    await advanceRecording(device, 10_000)

    await findRecapDetail()
    await waitFor(() =>
      expect(screen.queryByText('Discard this recording?')).toBeNull()
    )
  })

  it('tells the user how much an interruption saved', async () => {
    const { device } = await startRecording(40_000)

    await act(async () => device.recorder.interrupt())

    expect(await screen.findByText(/\(0:40\) is saved/)).toBeOnTheScreen()
  })

  it('opens the recap when a failed save succeeds on return to the app', async () => {
    const { device } = await startRecording(41_000)
    device.disk.isFull = true
    await pressButton('Stop')
    await screen.findByText('This recap isn’t saved yet')

    device.disk.isFull = false
    await act(async () => device.lifecycle.enterForeground())

    expect(await findRecapDetail()).toBeOnTheScreen()
  })

  it('keeps the recording for the next sign-in when the session expires', async () => {
    const { api, device } = await startRecording(41_000)
    api.expireSession()
    await act(async () => device.network.setOnline(true))

    await fireEvent.changeText(
      await screen.findByLabelText('Password'),
      TEST_CREDENTIALS.password
    )
    await pressButton('Sign in')

    expect(await screen.findByText('0:41')).toBeOnTheScreen()
  })

  it('records on a second attempt after a failed start', async () => {
    const { device } = await renderApp()
    device.recorder.startError = new Error('microphone is busy')
    await pressButton('Record')
    await screen.findByText('Recording didn’t start')

    device.recorder.startError = null
    await pressButton('Try again')

    expect(await screen.findByText('Recording')).toBeOnTheScreen()
  })
})

describe('denied microphone', () => {
  async function openDeniedScreen() {
    const { device } = await renderApp()
    device.permissions.statuses.microphone = 'denied'
    await pressButton('Record')
    await screen.findByText('Microphone access is off')
    return device
  }

  it('opens the system settings', async () => {
    const device = await openDeniedScreen()

    await pressButton('Open settings')

    expect(device.permissions.openSettingsCount).toBe(1)
  })

  it('records after the user returns with the permission', async () => {
    const device = await openDeniedScreen()
    device.permissions.statuses.microphone = 'granted'
    await act(async () => device.lifecycle.enterForeground())
    await screen.findByText('Microphone access is on')

    await pressButton('Record')

    expect(await screen.findByText('Recording')).toBeOnTheScreen()
  })
})

describe('launch after a killed recording', () => {
  async function abandonRecording({ device, account }: TestAccount) {
    await createRecordingController({ device, account }).start(() => undefined)
    device.recorder.advance(71_000)
    await device.recorder.stop()
  }

  it('says that the recording was saved', async () => {
    await renderApp({ prepare: abandonRecording })

    expect(
      await screen.findByText('Your unfinished recording (1:11) was saved.')
    ).toBeOnTheScreen()
  })

  it('reports the loss of an undecodable file', async () => {
    await renderApp({
      async prepare(testAccount) {
        await abandonRecording(testAccount)
        testAccount.device.recorder.durationsMs.clear()
      },
    })

    expect(await screen.findByText('A recording was lost')).toBeOnTheScreen()
  })
})
