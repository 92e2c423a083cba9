import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { afterEach, describe, expect, it, vi } from 'vitest'

import {
  buildActionItem,
  buildHighlight,
  buildNewRecap,
  buildRecap,
  buildRecapView,
} from '@test/builders'
import { buildFailure } from '@test/fakes'
import type { TestAccount } from '@test/openTestAccount'
import { renderApp } from '@test/renderApp'

async function createUnsentRecap({ account, device }: TestAccount) {
  const recap = buildNewRecap()
  const path = account.media.getUnsentPath(recap.id, 'aac')
  device.disk.writeFile(path)
  await account.database.createRecap(recap, path)
}

afterEach(() => {
  vi.useRealTimers()
})

describe('HomeScreen', () => {
  it('invites a new account to record', async () => {
    await renderApp()

    expect(
      await screen.findByText(
        'No recaps yet — tap Record after your first booth.'
      )
    ).toBeOnTheScreen()
  })

  it('shows the vendor, duration, event, local time, status and highlights of a recap', async () => {
    await renderApp({
      recaps: [buildRecapView({ highlights: [buildHighlight()] })],
    })

    expect(
      await screen.findByRole('button', { name: /Lotus Gems/ })
    ).toHaveTextContent(/Lotus Gems1:04Canton Fair · 10:30.*Ready\$28 \/ carat/)
  })

  it('groups recaps under the day on which they were recorded, newest first', async () => {
    await renderApp({
      recaps: [
        buildRecap({
          vendorName: 'Vendor A',
          recordedAt: '2020-04-15T03:00:00.000Z',
        }),
        buildRecap({
          vendorName: 'Vendor B',
          recordedAt: '2020-04-15T23:30:00.000Z',
        }),
        buildRecap({
          vendorName: 'Vendor C',
          recordedAt: '2020-04-16T05:00:00.000Z',
        }),
      ],
    })

    const texts = await screen.findAllByText(/^Vendor|Apr 2020/)

    expect(texts.map(({ children }) => children[0])).toEqual([
      '16 Apr 2020',
      'Vendor C',
      'Vendor B',
      '15 Apr 2020',
      'Vendor A',
    ])
  })

  it('changes Today to Yesterday at midnight', async () => {
    vi.useFakeTimers({
      now: new Date(2027, 2, 10, 23, 50),
      shouldAdvanceTime: true,
      toFake: ['Date', 'setTimeout', 'clearTimeout'],
    })
    await renderApp({ recaps: [buildRecap({ dayKey: '2027-03-10' })] })
    await screen.findByText('Today')

    await act(() => vi.advanceTimersByTimeAsync(11 * 60_000))

    expect(screen.getByText('Yesterday')).toBeOnTheScreen()
  })

  it('flags an unverified price', async () => {
    await renderApp({
      recaps: [
        buildRecapView({
          highlights: [buildHighlight({ amountVerified: false })],
        }),
      ],
    })

    expect(
      await screen.findByLabelText('$28 / carat, needs a check')
    ).toBeOnTheScreen()
  })

  it('counts the open follow-ups', async () => {
    const actionItems = [true, false, false].map((done) =>
      buildActionItem({ done })
    )
    await renderApp({ recaps: [buildRecapView({ actionItems })] })

    expect(
      await screen.findByRole('button', { name: '2 open follow-ups' })
    ).toBeOnTheScreen()
  })

  it('counts the unsent recaps while offline', async () => {
    await renderApp({
      async prepare(testAccount) {
        await createUnsentRecap(testAccount)
        await createUnsentRecap(testAccount)
      },
    })

    expect(
      await screen.findByText('Offline. 2 recaps will upload later.')
    ).toBeOnTheScreen()
  })

  it('says why an upload is delayed', async () => {
    await renderApp({
      isOnline: true,
      async prepare(testAccount) {
        testAccount.api.handle('PUT /media/{key}', () =>
          buildFailure(429, 'too_many_attempts')
        )
        await createUnsentRecap(testAccount)
      },
    })

    expect(
      await screen.findByText(
        'The server is busy. The upload will keep trying.'
      )
    ).toBeOnTheScreen()
  })

  it('retries a failed recap from its row', async () => {
    const { api } = await renderApp({
      isOnline: true,
      recaps: [
        buildRecap({
          status: 'failed',
          failedStep: 'translating',
          errorCode: 'timeout',
        }),
      ],
    })
    await screen.findByText('Translation timed out.')

    await fireEvent.press(
      screen.getByRole('button', { name: 'Retry, Lotus Gems' })
    )

    await waitFor(() =>
      expect(api.getRequests('POST /recaps/{id}/process')).toHaveLength(1)
    )
  })

  it('saves the language chosen beside Record as the preference', async () => {
    const { loadRecords } = await renderApp()
    await fireEvent.press(
      screen.getByRole('button', { name: 'Recording language, English' })
    )

    await fireEvent.press(await screen.findByRole('radio', { name: /^Arabic/ }))

    await screen.findByRole('button', { name: 'Recording language, Arabic' })
    expect((await loadRecords()).settings.preferredLanguage).toBe('ar')
  })

  it('reports a failed pull to refresh', async () => {
    await renderApp({ recaps: [buildRecap()] })
    const list = await screen.findByTestId('recap-list')

    await act(async () => list.props.refreshControl.props.onRefresh())

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen()
  })

  it('renders only the row whose status changed', async () => {
    const recaps = ['Vendor A', 'Vendor B', 'Vendor C'].map((vendorName) =>
      buildRecap({
        id: vendorName.replace(' ', '-'),
        vendorName,
        status: 'transcribing',
      })
    )
    const { api } = await renderApp({ recaps, isOnline: true })
    // A host element receives a new props object whenever its component renders.
    const initialProps = (await screen.findAllByText(/^Vendor/)).map(
      ({ props }) => props
    )

    await act(async () =>
      api.publish({ recaps: [{ id: 'Vendor-B', status: 'translating' }] })
    )
    await screen.findByText('Translating')

    const actual = screen
      .getAllByText(/^Vendor/)
      .filter(({ props }) => !initialProps.includes(props))
      .map(({ children }) => children[0])
    expect(actual).toEqual(['Vendor B'])
  })
})
