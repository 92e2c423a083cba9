import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native'
import { describe, expect, it } from 'vitest'

import { buildHighlight, buildRecap, buildRecapView } from '@test/builders'
import { buildFailure } from '@test/fakes'
import { serveSummaries } from '@test/fakes/fakeSummaries'
import type { TestAccountOptions } from '@test/openTestAccount'
import { renderApp } from '@test/renderApp'

const RECIPIENT = 'meera@example.com'
const SENT_TOAST = `Summary sent to ${RECIPIENT}`
const WAIT_OPTIONS = { timeout: 20_000 }

const getButton = (name: string | RegExp) =>
  screen.getByRole('button', { name })
const pressButton = (name: string | RegExp) => fireEvent.press(getButton(name))
const findText = (text: string | RegExp) =>
  screen.findByText(text, {}, WAIT_OPTIONS)
const enterRecipient = (text: string) =>
  fireEvent.changeText(screen.getByLabelText('Send to'), text)
const getSelectedDay = () => screen.getByRole('button', { selected: true })

/** Opens the summary of the newest day, by default Thursday 16 April 2026. */
async function openSummary(options: TestAccountOptions = {}) {
  const app = await renderApp({
    recaps: [buildRecap()],
    settings: { defaultRecipient: RECIPIENT },
    isOnline: true,
    ...options,
  })
  const summaries = serveSummaries(app.api)
  const [dayButton] = await screen.findAllByRole('button', {
    name: /^Send summary, /,
  })
  await fireEvent.press(dayButton!)
  await screen.findByLabelText('Send to')
  return { ...app, summaries }
}

describe('the preview', () => {
  it('lists the recaps of the day at their local times, oldest first', async () => {
    await openSummary({
      recaps: [
        buildRecapView({ highlights: [buildHighlight()] }),
        buildRecap({
          vendorName: 'Early Looms',
          recordedAt: '2026-04-15T23:30:00.000Z',
        }),
        buildRecap({ recordedAt: '2026-04-15T03:00:00.000Z' }),
      ],
    })

    const rows = screen.getAllByRole('button', { name: /^\d\d:\d\d/ })

    expect(rows).toHaveLength(2)
    expect(rows[0]).toHaveTextContent(/^07:30Early Looms/)
    expect(rows[1]).toHaveTextContent('10:30Lotus GemsBlue sapphire$28 / carat')
  })

  it.each(['queued', 'translating', 'failed'] as const)(
    'lists a %s recap as still processing',
    async (status) => {
      await openSummary({ recaps: [buildRecap(), buildRecap({ status })] })

      expect(screen.getByText('1 ready, 1 still processing')).toBeOnTheScreen()
      expect(screen.getByText('Still processing')).toBeOnTheScreen()
    }
  )

  it('shows and marks an unverified price that is not the first', async () => {
    const highlights = [
      buildHighlight(),
      buildHighlight({ amount: 82, amountVerified: false }),
    ]
    await openSummary({ recaps: [buildRecapView({ highlights })] })

    expect(getButton(/^10:30/)).toHaveTextContent(/\$82 \/ caratUnverified$/)
  })
})

describe('the day', () => {
  const recaps = [
    buildRecap(),
    buildRecap({ recordedAt: '2026-04-07T02:30:00.000Z' }),
  ]

  it('disables Send when it has no recaps', async () => {
    await openSummary()

    await pressButton('Wednesday 15 April 2026')

    expect(screen.getByText('No recaps on this day')).toBeOnTheScreen()
    expect(getButton('Send summary')).toBeDisabled()
  })

  it('moves to the day with recaps in the previous week', async () => {
    await openSummary({ recaps })

    await pressButton('Previous week')

    expect(getSelectedDay()).toHaveAccessibleName(
      'Tuesday 7 April 2026, has recaps'
    )
  })

  it('keeps its weekday in a week without recaps', async () => {
    await openSummary()

    await pressButton('Next week')

    expect(getSelectedDay()).toHaveAccessibleName('Thursday 23 April 2026')
  })

  it('cannot move past the current week', async () => {
    await openSummary({
      recaps: [buildRecap({ recordedAt: new Date().toISOString() })],
    })

    expect(getButton('Next week')).toBeDisabled()
  })

  it('can be chosen among the marked days of the calendar', async () => {
    const name = 'Tuesday 7 April 2026, has recaps'
    await openSummary({ recaps })
    await pressButton('April 2026, choose a day')

    await fireEvent.press(
      within(screen.getByLabelText('Choose a day')).getByRole('button', {
        name,
      })
    )

    expect(
      screen.getAllByRole('button', { name, selected: true })
    ).not.toHaveLength(0)
  })
})

describe('the recipient', () => {
  it.each([
    ['', 'Enter the email address to send to.'],
    ['meera@example', 'Enter a valid email address.'],
  ])('is refused when it is %j', async (text, expected) => {
    const { summaries } = await openSummary()
    await enterRecipient(text)

    await pressButton('Send summary')

    expect(await findText(expected)).toBeOnTheScreen()
    expect(summaries.rows.size).toBe(0)
  })

  it('is cleaned and remembered when a pasted address is sent to', async () => {
    const { loadRecords } = await openSummary({ settings: {} })
    await enterRecipient('\u00a0 Meera@Example.com \n')

    await pressButton('Send summary')

    await findText(SENT_TOAST)
    expect((await loadRecords()).settings.defaultRecipient).toBe(RECIPIENT)
  })

  it('is not discarded without a question', async () => {
    await openSummary()
    await enterRecipient('ravi@example.com')

    await pressButton('Close')

    expect(await findText('Discard your changes?')).toBeOnTheScreen()
  })
})

describe('Send', () => {
  it('is disabled offline, with the reason', async () => {
    await openSummary({ isOnline: false })

    expect(screen.getByText('Offline. Connect to send.')).toBeOnTheScreen()
    expect(getButton('Send summary')).toBeDisabled()
  })

  it('returns to Home once the summary is sent', async () => {
    await openSummary()

    await pressButton('Send summary')

    await findText(SENT_TOAST)
    await waitFor(() => expect(screen.queryByLabelText('Send to')).toBeNull())
  })

  it('requests one summary for a double tap', async () => {
    const { api } = await openSummary()
    const button = getButton('Send summary')

    await act(async () => {
      const event = { nativeEvent: {} }
      button.props.onClick(event)
      button.props.onClick(event)
    })

    await findText(SENT_TOAST)
    expect(api.getRequests('POST /summaries')).toHaveLength(1)
  })

  it('reports a failure after the user has left the screen', async () => {
    const { summaries } = await openSummary()
    summaries.nextStatus = 'sending'
    await pressButton('Send summary')
    await findText('Sending…')
    await pressButton('Close')

    summaries.nextStatus = 'failed'

    expect(await findText(/^Couldn’t send the summary to/)).toBeOnTheScreen()
  })

  it('is still busy when the screen is opened again', async () => {
    const { summaries } = await openSummary()
    summaries.nextStatus = 'sending'
    await pressButton('Send summary')
    await findText('Sending…')
    await pressButton('Close')

    await pressButton(/^Send summary, /)

    expect(getButton('Sending…')).toBeBusy()
  })

  it('says when an unconfirmed summary had been delivered', async () => {
    const { summaries } = await openSummary()
    summaries.droppedResponseCount = Infinity
    await pressButton('Send summary')
    await findText('Not confirmed. It’s safe to try again.')
    summaries.droppedResponseCount = 0
    summaries.runJobs()

    await pressButton('Send summary')

    expect(
      await findText(
        `This summary already went to ${RECIPIENT} on Tue 10 Mar 2020 at 12:05.`
      )
    ).toBeOnTheScreen()
  })

  it('says at which local minute the limit ends', async () => {
    const { api } = await openSummary()
    const retryAt = new Date(2090, 2, 10, 15, 4, 20).toISOString()
    api.handle('POST /summaries', () =>
      buildFailure(429, 'summary_limit', { retryAt })
    )

    await pressButton('Send summary')

    expect(
      await findText(/The next can go on Fri 10 Mar 2090 at 15:05\.$/)
    ).toBeOnTheScreen()
  })
})
