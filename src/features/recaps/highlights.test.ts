import { describe, expect, it } from 'vitest'

import { buildHighlight } from '@test/builders'

import { getAmountSubject, selectKeyHighlights } from './highlights'

const product = buildHighlight({ kind: 'product', amount: null })
const price = buildHighlight()
const secondPrice = buildHighlight({ amount: 24 })
const moq = buildHighlight({ kind: 'moq', amount: 50 })

describe('selectKeyHighlights', () => {
  it('prefers the first price and the first MOQ', () => {
    expect(selectKeyHighlights([product, moq, price, secondPrice])).toEqual([
      price,
      moq,
    ])
  })

  it('fills up with other highlights', () => {
    expect(selectKeyHighlights([product, price])).toEqual([price, product])
  })

  it('never hides an unverified amount', () => {
    const unverified = buildHighlight({ amountVerified: false })

    expect(selectKeyHighlights([price, moq, unverified])).toEqual([
      price,
      unverified,
    ])
  })
})

describe('getAmountSubject', () => {
  it.each([
    ['MOQ 50 carats', ''],
    ['Minimum order PLN 4,000', ''],
    ['MOQ 500 kg per colour', 'per colour'],
    ['MOQ 500 per colour', 'per colour'],
    ['MOQ 300 pairs, mixed styles', 'mixed styles'],
    ['MOQ for rubies', 'for rubies'],
    ['Moquette fabric', 'Moquette fabric'],
  ])('reduces the MOQ text %j to %j', (text, expected) => {
    expect(getAmountSubject({ ...moq, amount: 50, text })).toBe(expected)
  })
})
