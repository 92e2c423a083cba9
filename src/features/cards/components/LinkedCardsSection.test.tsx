import { screen } from '@testing-library/react-native'
import { describe, expect, it } from 'vitest'

import { MAX_LINKED_CARD_COUNT } from '@/api/limits'
import { buildRecap } from '@test/builders'
import { captureCard, ELIF, MEI } from '@test/cardHelpers'
import { renderApp } from '@test/renderApp'
import { pressControl } from '@test/screenHelpers'

describe('linking from Recap Detail', () => {
  async function openLinkSheet(cardIds: string[]) {
    const { loadRecords } = await renderApp({
      cards: [MEI, ELIF],
      recaps: [buildRecap({ id: 'lotus', cardIds })],
    })
    await pressControl(/^Lotus Gems/)
    await pressControl('Link card')
    return async () => (await loadRecords()).recaps.get('lotus')?.cardIds
  }

  it('links each ticked card', async () => {
    const loadCardIds = await openLinkSheet([])

    await pressControl(/^Mei Chen/, 'checkbox')
    await pressControl(/^Elif/, 'checkbox')

    await screen.findByRole('checkbox', { name: /^Elif/, checked: true })
    expect(await loadCardIds()).toEqual(['mei', 'elif'])
  })

  it('refuses a link beyond the limit of a recap', async () => {
    const cardIds = Array.from(
      { length: MAX_LINKED_CARD_COUNT },
      (_, index) => `card-${index}`
    )
    const loadCardIds = await openLinkSheet(cardIds)

    await pressControl(/^Mei Chen/, 'checkbox')

    await screen.findByText('Not linked. A recap can have up to 100 cards.')
    expect(await loadCardIds()).toEqual(cardIds)
  })

  it('unlinks an unticked card', async () => {
    const loadCardIds = await openLinkSheet(['mei', 'elif'])

    await pressControl(/^Mei Chen/, 'checkbox')

    await screen.findByRole('checkbox', { name: /^Mei/, checked: false })
    expect(await loadCardIds()).toEqual(['elif'])
  })

  it('links a card that is scanned from the sheet', async () => {
    const loadCardIds = await openLinkSheet([])

    await captureCard()

    expect(await loadCardIds()).toHaveLength(1)
  })

  it('drops a deleted card from the recap', async () => {
    await openLinkSheet(['mei'])
    await pressControl('Done')
    await pressControl('Mei Chen, Sales Manager')

    await pressControl('Delete card')
    await pressControl('Delete')

    await screen.findByRole('heading', { name: 'Business card' })
    expect(screen.queryByText('Mei Chen')).toBeNull()
  })
})
