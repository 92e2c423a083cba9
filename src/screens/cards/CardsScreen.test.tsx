import { act, screen } from '@testing-library/react-native'
import { describe, expect, it } from 'vitest'

import { ELIF, MEI, openCards } from '@test/cardHelpers'
import { typeText } from '@test/screenHelpers'

describe('the list', () => {
  it('says what to do without cards', async () => {
    await openCards()

    expect(await screen.findByText('No cards yet')).toBeOnTheScreen()
  })

  it('marks a card that is in the phone contacts', async () => {
    await openCards({ cards: [{ ...MEI, savedToDevice: true }] })

    const name = 'Mei Chen, Lotus Gems, In contacts'
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen()
  })

  it('shows only the cards that match the search', async () => {
    await openCards({ cards: [MEI, ELIF] })

    await typeText('Search names or companies', 'aydin')

    const rows = await screen.findAllByRole('button', { name: /^(Mei|Elif)/ })
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      'Elif Aydın, Denizra',
    ])
  })

  it('loads a missing thumbnail when the network returns', async () => {
    const { device } = await openCards({ cards: [MEI] })
    await screen.findByText('Mei Chen')
    expect(screen.queryByTestId('card-image')).toBeNull()

    await act(() => device.network.setOnline(true))

    expect(await screen.findByTestId('card-image')).toBeOnTheScreen()
  })
})
