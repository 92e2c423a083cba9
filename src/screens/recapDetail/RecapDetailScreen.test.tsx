import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { describe, expect, it } from 'vitest'

import { buildHighlight, buildNewRecap } from '@test/builders'
import { buildFailure } from '@test/fakes'
import type { TestAccount } from '@test/openTestAccount'
import {
  ENGLISH_TEXT,
  expectText,
  HINDI_TEXT,
  openRecap,
  pressButton,
  pressDialogButton,
  RECAP_ID,
  saveAndWaitForClose,
  typeText,
  UNVERIFIED,
} from '@test/recapDetailHelpers'

const WITHOUT_RESULTS = {
  transcriptEnglish: null,
  highlights: [],
  actionItems: [],
}

async function createUnsentRecap({ account, device }: TestAccount) {
  const path = account.media.getUnsentPath(RECAP_ID, 'aac')
  device.disk.writeFile(path)
  await account.database.createRecap(buildNewRecap({ id: RECAP_ID }), path)
}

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
