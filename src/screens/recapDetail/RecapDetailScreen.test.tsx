import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { afterEach, describe, expect, it, vi } from 'vitest'

import type { RecapView } from '@/services/records'
import {
  buildActionItem,
  buildHighlight,
  buildNewRecap,
  buildRecapView,
} from '@test/builders'
import { buildFailure } from '@test/fakes'
import type { TestAccount, TestAccountOptions } from '@test/openTestAccount'
import { renderApp } from '@test/renderApp'

const RECAP_ID = 'lotus'
const HINDI_TEXT = 'नीलम 28 डॉलर प्रति कैरेट।'
const ENGLISH_TEXT = 'Blue sapphire at 28 dollars per carat.'
const UNVERIFIED = {
  text: 'Spinel',
  amount: 18,
  sourceQuote: null,
  amountVerified: false,
}
const WITHOUT_RESULTS = {
  transcriptEnglish: null,
  highlights: [],
  actionItems: [],
}

async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }))
}

async function pressDialogButton(name: string) {
  // Dialog titles are questions.
  await screen.findByRole('heading', { name: /\?$/ })
  await fireEvent.press(screen.getByRole('button', { name }))
}

async function typeText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text)
}

async function openRecap(
  overrides: Partial<RecapView> = {},
  options: TestAccountOptions = {}
) {
  const recap = buildRecapView({
    id: RECAP_ID,
    language: 'hi',
    transcriptOriginal: HINDI_TEXT,
    highlights: [buildHighlight()],
    actionItems: [buildActionItem()],
    ...overrides,
  })
  const app = await renderApp({ recaps: [recap], ...options })
  await pressButton(/^Lotus Gems/)
  const loadRecap = async () => (await app.loadRecords()).recaps.get(RECAP_ID)
  return { ...app, loadRecap }
}

async function createUnsentRecap({ account, device }: TestAccount) {
  const path = account.media.getUnsentPath(RECAP_ID, 'aac')
  device.disk.writeFile(path)
  await account.database.createRecap(buildNewRecap({ id: RECAP_ID }), path)
}

async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen()
}

async function saveAndWaitForClose() {
  await pressButton('Save')
  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull()
  )
}

afterEach(() => {
  vi.useRealTimers()
})

describe('a ready recap', () => {
  it('shows both transcripts', async () => {
    await openRecap()

    await expectText(HINDI_TEXT)
    await expectText(ENGLISH_TEXT)
  })

  it('shows the transcript of an English recap once', async () => {
    await openRecap({ language: 'en', transcriptOriginal: ENGLISH_TEXT })

    expect(await screen.findAllByText(ENGLISH_TEXT)).toHaveLength(1)
  })

  it('marks the phrase of a pressed highlight', async () => {
    await openRecap()

    await pressButton('$28 / carat, Blue sapphire')

    expect(screen.getByTestId('marked-text')).toHaveTextContent(
      '28 dollars per carat'
    )
  })

  it('shares the English text with unverified prices marked', async () => {
    const { device } = await openRecap({
      highlights: [buildHighlight(UNVERIFIED)],
    })

    await pressButton('Share recap')

    expect(device.externalApps.sharedTexts).toEqual([
      expect.stringMatching(/Spinel \(check this.*Blue sapphire at 28/s),
    ])
  })

  it('saves the details that were changed', async () => {
    const { loadRecap } = await openRecap()
    await pressButton('Edit details')

    await typeText('Vendor', '  Lotus  Jewels ')
    await typeText('Booth', '')
    await saveAndWaitForClose()

    expect(await loadRecap()).toMatchObject({
      vendorName: 'Lotus Jewels',
      event: 'Canton Fair',
      booth: null,
    })
  })

  it('keeps the typed details when the save fails', async () => {
    const { device } = await openRecap()
    await pressButton('Edit details')
    await typeText('Vendor', 'Lotus Jewels')
    device.disk.isFull = true

    await pressButton('Save')

    await expectText(/Couldn’t save/)
    expect(screen.getByLabelText('Vendor')).toHaveDisplayValue('Lotus Jewels')
  })

  it('explains a change that the server rejected', async () => {
    const { api } = await openRecap({}, { isOnline: true })
    const error = { code: 'text_too_long', message: 'Too long.' }
    api.handle('POST /sync', () => ({
      status: 200,
      body: {
        recaps: [{ id: RECAP_ID, outcome: 'rejected', error }],
        highlights: [],
        actionItems: [],
        cards: [],
        serverTime: new Date().toISOString(),
      },
    }))

    await pressButton('Edit details')
    await typeText('Vendor', 'Lotus Jewels')
    await saveAndWaitForClose()

    await expectText('A change is only on this phone')
  })

  it('is deleted after confirmation', async () => {
    const { loadRecap } = await openRecap()

    await pressButton('Delete recap')
    await pressDialogButton('Delete')

    await expectText(/No recaps yet/)
    expect(await loadRecap()).toBeUndefined()
  })

  it('closes, with its editor, when another device deletes it', async () => {
    const { api } = await openRecap({}, { isOnline: true })
    await pressButton('Edit English')
    await typeText('English text', 'Unsaved text')

    await act(() => api.publish({ recaps: [{ id: RECAP_ID, deleted: true }] }))

    await expectText(/No recaps yet/)
  })
})

describe('the player', () => {
  async function playRecap() {
    const app = await openRecap({}, { isMediaCached: true })
    await pressButton('Play')
    await screen.findByRole('button', { name: 'Pause' })
    return app.device.player
  }

  it('downloads audio that is not on the phone', async () => {
    const { device } = await openRecap({}, { isOnline: true })

    await pressButton('Play')

    await waitFor(() => expect(device.player.playback).not.toBeNull())
  })

  it('explains that it cannot download offline', async () => {
    await openRecap()

    await pressButton('Play')

    await expectText(/This audio isn’t on your phone/)
  })

  it('changes speed', async () => {
    const player = await playRecap()

    await pressButton('Playback speed, 1×')

    expect(player.playback?.speed).toBe(1.5)
  })

  it('seeks with a screen reader', async () => {
    const player = await playRecap()

    await fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    })

    expect(player.playback?.positionMs).toBe(5000)
  })

  it('stops when the screen is left', async () => {
    const player = await playRecap()

    await pressButton('Back')

    await waitFor(() => expect(player.playback).toBeNull())
  })
})

describe('highlights', () => {
  async function editPrice() {
    await pressButton('Edit highlights')
    await pressButton('$28 / carat, Blue sapphire')
  }

  it('saves an amount with a decimal comma and another currency', async () => {
    const { loadRecap } = await openRecap()
    await editPrice()

    await typeText('Amount', '2,50')
    await pressButton('Currency, USD')
    await fireEvent.press(
      await screen.findByRole('radio', { name: 'EUR, Euro' })
    )
    await saveAndWaitForClose()

    expect((await loadRecap())?.highlights).toMatchObject([
      { amount: 2.5, currency: 'EUR' },
    ])
  })

  it('asks which reading of an ambiguous amount is meant', async () => {
    await openRecap()
    await editPrice()

    await typeText('Amount', '1.250')
    await pressButton('Save')

    await expectText('That could be 1250 or 1.25. Type the one you mean.')
  })

  it('clears the warning of an unverified price that is saved unchanged', async () => {
    await openRecap({ highlights: [buildHighlight(UNVERIFIED)] })
    await pressButton('$18 / carat, needs a check, Spinel')

    await saveAndWaitForClose()

    expect(
      screen.getByRole('button', { name: '$18 / carat, Spinel' })
    ).toBeOnTheScreen()
  })

  it('adds an MOQ without the currency of the prices', async () => {
    await openRecap()
    await pressButton('Edit highlights')
    await pressButton('Add highlight')

    await fireEvent.press(await screen.findByRole('radio', { name: 'MOQ' }))
    await typeText('Amount', '1 200')
    await typeText('Unit', 'box')
    await saveAndWaitForClose()

    expect(
      screen.getByRole('button', { name: 'MOQ 1,200 boxes' })
    ).toBeOnTheScreen()
  })

  it('deletes a highlight after confirmation', async () => {
    await openRecap()
    await editPrice()

    await pressButton('Delete')
    await pressDialogButton('Delete')

    await expectText('No prices or products came up in this recap.')
  })

  it('asks before discarding typed changes', async () => {
    await openRecap()
    await editPrice()
    await typeText('Amount', '26')

    await pressButton('Close')

    await expectText('Discard your changes?')
  })
})

describe('action items', () => {
  it('ticks an item', async () => {
    await openRecap()

    await fireEvent.press(
      await screen.findByRole('checkbox', { name: 'Ask for samples' })
    )

    await expectText('All done')
  })

  it('adds an item with a due hint', async () => {
    const { loadRecap } = await openRecap({ actionItems: [] })
    await pressButton('Add action item')

    await typeText('What to do', 'Send the size list')
    await typeText('When', 'by Friday')
    await saveAndWaitForClose()

    expect((await loadRecap())?.actionItems).toMatchObject([
      { text: 'Send the size list', dueHint: 'by Friday', done: false },
    ])
  })

  it('keeps a half-typed item when a re-run starts', async () => {
    const { api } = await openRecap(
      { highlights: [], actionItems: [] },
      { isOnline: true }
    )
    await pressButton('Add action item')
    await typeText('What to do', 'Send the')

    await act(() =>
      api.publish({ recaps: [{ id: RECAP_ID, status: 'extracting' }] })
    )
    await screen.findByText('Step 4 of 4', { includeHiddenElements: true })

    expect(screen.getByLabelText('What to do')).toHaveDisplayValue('Send the')
  })

  it('deletes an item after confirmation', async () => {
    await openRecap()
    await pressButton('Edit: Ask for samples')

    await pressButton('Delete')
    await pressDialogButton('Delete')

    await waitFor(() =>
      expect(
        screen.queryByRole('checkbox', { includeHiddenElements: true })
      ).toBeNull()
    )
  })

  it.each([
    ['by Friday', '2026-04-16', 'Tomorrow'],
    ['by Friday', '2026-04-17', 'Today'],
    ['by Friday', '2026-04-20', 'Overdue · Fri 17 Apr'],
    ['before Diwali', '2026-04-20', 'Before Diwali'],
  ])('shows the hint %j on %s as %j', async (dueHint, today, expected) => {
    vi.useFakeTimers({
      toFake: ['Date'],
      now: new Date(`${today}T12:00`),
      shouldAdvanceTime: true,
    })

    await openRecap({ actionItems: [buildActionItem({ dueHint })] })

    expect(
      await screen.findByRole('checkbox', {
        name: `Ask for samples, ${expected}`,
      })
    ).toBeOnTheScreen()
  })
})

describe('processing', () => {
  it('shows the original while it is being translated', async () => {
    await openRecap(
      { ...WITHOUT_RESULTS, status: 'translating' },
      { isOnline: true }
    )

    await expectText('Step 3 of 4')
    await expectText(HINDI_TEXT)
  })

  it('explains that an offline recap uploads later', async () => {
    await openRecap({}, { recaps: [], prepare: createUnsentRecap })

    await expectText('Saved on this phone. It will upload when you’re online.')
  })

  it('gives the reason for a delayed upload', async () => {
    await openRecap(
      {},
      {
        recaps: [],
        isOnline: true,
        prepare: async (testAccount) => {
          testAccount.api.handle('PUT /media/{key}', () =>
            buildFailure(503, 'unavailable')
          )
          await createUnsentRecap(testAccount)
        },
      }
    )

    await expectText(/keep trying to upload it. Boothnote is unavailable/)
  })

  it('requests processing again on Retry', async () => {
    const { api } = await openRecap(
      {
        ...WITHOUT_RESULTS,
        status: 'failed',
        failedStep: 'translating',
        errorCode: 'timeout',
      },
      { isOnline: true }
    )

    await pressButton('Retry processing')

    await waitFor(() =>
      expect(api.getRequests('POST /recaps/{id}/process')).toHaveLength(1)
    )
  })

  it('offers another language when no speech was heard', async () => {
    const { loadRecap } = await openRecap({
      ...WITHOUT_RESULTS,
      transcriptOriginal: null,
      status: 'failed',
      failedStep: 'transcribing',
      errorCode: 'no_speech',
    })

    await pressButton('Change language')
    await fireEvent.changeText(await screen.findByRole('searchbox'), 'thai')
    await fireEvent.press(await screen.findByRole('radio', { name: /^Thai/ }))

    await expectText(/If you didn’t speak Thai/)
    expect((await loadRecap())?.language).toBe('th')
  })
})

describe('the transcript editor', () => {
  it('saves the edited text', async () => {
    const { loadRecap } = await openRecap()
    await pressButton('Edit English')

    await typeText('English text', 'Sapphire at 26 dollars.\n')
    await saveAndWaitForClose()

    expect((await loadRecap())?.transcriptEnglish).toBe(
      'Sapphire at 26 dollars.'
    )
  })

  it('saves nothing if the user declines to replace edited English text', async () => {
    const { loadRecap } = await openRecap({ transcriptEnglishEdited: true })
    await pressButton('Edit Hindi')
    await typeText('Hindi text', 'नीलम 26 डॉलर।')

    await pressButton('Save')
    await pressDialogButton('Cancel')

    expect((await loadRecap())?.transcriptOriginal).toBe(HINDI_TEXT)
  })

  it('names the limit of a text that is too long', async () => {
    await openRecap()
    await pressButton('Edit English')

    await typeText('English text', 'a'.repeat(20_001))

    await expectText('This has 20,001 characters. Shorten it to 20,000.')
  })

  it('asks before discarding typed changes', async () => {
    await openRecap()
    await pressButton('Edit English')
    await typeText('English text', 'Unsaved text')

    await pressButton('Close')

    await expectText('Discard your changes?')
  })
})
