import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { describe, expect, it, vi } from 'vitest'

import { buildHighlight, buildRecap, buildRecapView } from '@test/builders'
import { buildFailure } from '@test/fakes'
import { renderApp } from '@test/renderApp'
import { pressControl } from '@test/screenHelpers'

const RECAPS = [
  buildRecapView({
    vendorName: 'Kandara Gems',
    event: 'Meridian Expo',
    recordedAt: new Date().toISOString(),
    utcOffsetMinutes: -new Date().getTimezoneOffset(),
    highlights: [buildHighlight({ text: 'Ceylon sapphire' })],
  }),
  buildRecapView({
    vendorName: 'Tanawan Cutters',
    highlights: [buildHighlight({ amount: 35, amountVerified: false })],
  }),
]

async function typeQuery(text) {
  await fireEvent.changeText(await screen.findByRole('searchbox'), text)
}

async function searchFor(text, options = {}) {
  const app = await renderApp({ recaps: RECAPS, ...options })
  await pressControl('Search vendors, products, prices')
  await typeQuery(text)
  return app
}

async function selectFilter(filterName, optionName) {
  await pressControl(filterName)
  await pressControl(optionName, 'radio')
}

function expectResults(expected) {
  return waitFor(() => {
    const rows = screen.getAllByRole('button', { name: /per carat/ })
    expect(rows).toHaveLength(expected.length)
    rows.forEach((row, index) => expect(row).toHaveTextContent(expected[index]))
  })
}

describe('results', () => {
  it('shows the matching price and what it is for', async () => {
    await searchFor('sapphire under 30')

    await expectResults([/Kandara Gems.*\$28.*per carat.*Ceylon sapphire/])
  })

  it('warns about an unverified price', async () => {
    await searchFor('over 30')

    await expectResults([/\$35.*Check this price/])
  })

  it('marks matches in the vendor, the event and the excerpt', async () => {
    await searchFor('kandara expo blue')

    const marks = await screen.findAllByTestId('marked-text')

    expect(marks.map(({ children }) => children[0])).toEqual([
      'Kandara',
      'Expo',
      'Blue',
    ])
  })

  it('shows an excerpt of an Arabic original from right to left', async () => {
    const recap = buildRecap({ language: 'ar', transcriptOriginal: 'سعر جيد' })

    await searchFor('سعر', { recaps: [recap] })

    expect(await screen.findByText('سعر جيد')).toHaveStyle({
      writingDirection: 'rtl',
    })
  })

  it('announces the number of results', async () => {
    const announce = vi.spyOn(AccessibilityInfo, 'announceForAccessibility')

    await searchFor('sapphire')

    await waitFor(() => expect(announce).toHaveBeenCalledWith('2 recaps'))
  })

  it.each([
    ['under $30 per ct', 'Price ≤ $30 / carat'],
    ['between 20 and 1.5k', 'Price 20–1,500'],
    ['over ¥200', 'Price ≥ 200 CNY, JPY'],
    ['moq under 100 pcs', 'MOQ ≤ 100 pieces'],
  ])('shows the condition of "%s" as "%s"', async (text, expected) => {
    await searchFor(text)

    expect(await screen.findByLabelText(expected)).toBeOnTheScreen()
  })

  it('offers to drop a condition that nothing meets', async () => {
    await searchFor('Ceylon under 5')

    await pressControl('Search “Ceylon” at any price')

    await expectResults([/Kandara Gems/])
  })

  it('drops a recap that is deleted from its result', async () => {
    await searchFor('sapphire')
    await pressControl(/Kandara Gems.*per carat/)

    await pressControl('Delete recap')
    await pressControl('Delete')

    await expectResults([/Tanawan Cutters/])
  })
})

describe('filters', () => {
  it('keeps one event', async () => {
    await searchFor('sapphire')

    await selectFilter('Event, All events', 'Canton Fair')

    await expectResults([/Tanawan Cutters/])
  })

  it('keeps the last 7 days', async () => {
    await searchFor('sapphire')

    await selectFilter('Date, Any date', 'Last 7 days')

    await expectResults([/Kandara Gems/])
  })

  it('keeps the days chosen in the calendar', async () => {
    await searchFor('sapphire')

    await selectFilter('Date, Any date', 'Choose dates')
    await fireEvent.press(
      (await screen.findAllByRole('button', { name: /has recaps$/ })).at(-1)
    )
    await pressControl('Show recaps')

    await expectResults([/Kandara Gems/])
  })

  it('offers to clear a filter that hides every match', async () => {
    await searchFor('tanawan')
    await selectFilter('Event, All events', 'Meridian Expo')

    await pressControl('Search all events and dates')

    await expectResults([/Tanawan Cutters/])
  })
})

describe('suggestions', () => {
  const prepare = ({ account }) =>
    account.localValues.setValue('recentSearches', ['tanawan', 'Silk'])

  it('repeats a recent search', async () => {
    await searchFor('', { prepare })

    await pressControl('tanawan')

    await expectResults([/Tanawan Cutters/])
  })

  it('moves a repeated search to the top', async () => {
    await searchFor(' silk ', { prepare })

    await fireEvent(screen.getByRole('searchbox'), 'submitEditing')
    await typeQuery('')

    await waitFor(() => {
      const buttons = screen.getAllByRole('button', { name: /^Edit: / })
      expect(buttons).toHaveLength(2)
      expect(buttons[0]).toHaveAccessibleName('Edit: silk')
    })
  })

  it('clears the recent searches', async () => {
    await searchFor('', { prepare })

    await pressControl('Clear recent searches')

    await waitFor(() => expect(screen.queryByText('Recent')).toBeNull())
  })

  it('runs an example', async () => {
    await searchFor('')

    await pressControl('Meridian Expo, At one event')

    await expectResults([/Kandara Gems/])
  })
})

describe('sync', () => {
  it('says that an offline search covers only this phone', async () => {
    await searchFor('sapphire')

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen()
  })

  it('pulls when it opens, and says if that fails', async () => {
    const { api } = await renderApp({ recaps: RECAPS, isOnline: true })
    api.handle('GET /sync', () => buildFailure(500, 'internal'))

    await pressControl('Search vendors, products, prices')

    expect(
      await screen.findByText('Couldn’t check for new recaps')
    ).toBeOnTheScreen()
  })

  it('adds a recap that arrives during the search', async () => {
    const { api } = await searchFor('orvani', { isOnline: true })
    await screen.findByText('Nothing matched.')

    await act(() =>
      api.publish({ recaps: [buildRecap({ vendorName: 'Orvani Lapidary' })] })
    )

    await expectResults([/Orvani Lapidary/])
  })
})
