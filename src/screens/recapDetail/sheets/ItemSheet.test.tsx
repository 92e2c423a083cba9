import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { afterEach, describe, expect, it, vi } from 'vitest'

import { buildActionItem, buildHighlight } from '@test/builders'
import {
  expectText,
  openRecap,
  pressButton,
  pressDialogButton,
  RECAP_ID,
  saveAndWaitForClose,
  typeText,
  UNVERIFIED,
} from '@test/recapDetailHelpers'

afterEach(() => {
  vi.useRealTimers()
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

  it('adds an item once when the form is submitted twice', async () => {
    const { loadRecap } = await openRecap({ actionItems: [] })
    await pressButton('Add action item')
    await typeText('What to do', 'Send the size list')
    const input = screen.getByLabelText('When')

    await act(() => {
      input.props.onSubmitEditing()
      input.props.onSubmitEditing()
    })

    await expectText('1 open')
    expect((await loadRecap())?.actionItems).toHaveLength(1)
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
