import { describe, expect, it } from 'vitest'

import {
  expectText,
  HINDI_TEXT,
  openRecap,
  pressButton,
  pressDialogButton,
  saveAndWaitForClose,
  typeText,
} from '@test/recapDetailHelpers'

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
