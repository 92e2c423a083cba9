import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { expect } from 'vitest'

import type { RecapView } from '@/services/records'
import { buildActionItem, buildHighlight, buildRecapView } from '@test/builders'
import type { TestAccountOptions } from '@test/openTestAccount'
import { renderApp } from '@test/renderApp'

export const RECAP_ID = 'lotus'
export const HINDI_TEXT = 'नीलम 28 डॉलर प्रति कैरेट।'
export const ENGLISH_TEXT = 'Blue sapphire at 28 dollars per carat.'
export const UNVERIFIED = {
  text: 'Spinel',
  amount: 18,
  sourceQuote: null,
  amountVerified: false,
}

interface OpenedRecap extends Awaited<ReturnType<typeof renderApp>> {
  loadRecap(): Promise<RecapView | undefined>
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }))
}

export async function pressDialogButton(name: string): Promise<void> {
  // Dialog titles are questions.
  await screen.findByRole('heading', { name: /\?$/ })
  await fireEvent.press(screen.getByRole('button', { name }))
}

export async function typeText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text)
}

export async function openRecap(
  overrides: Partial<RecapView> = {},
  options: TestAccountOptions = {}
): Promise<OpenedRecap> {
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

export async function expectText(text: string | RegExp): Promise<void> {
  expect(await screen.findByText(text)).toBeOnTheScreen()
}

export async function saveAndWaitForClose(): Promise<void> {
  await pressButton('Save')
  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull()
  )
}
