import * as fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { getDecimalSeparator, parseAmountInput } from './amountInput'
import { formatAmountInput, formatMoney, inflectUnit } from './amountText'

describe('formatMoney', () => {
  it.each([
    [28, 'USD', 'en', '$28'],
    [28, 'USD', 'en-GB', '$28'],
    [28, 'USD', 'zh-CN', '$28'],
    [28, 'USD', 'es-ES', '28\u00a0$'],
    [28, 'USD', 'en-SG', 'US$28'],
    [6.4, 'USD', 'en', '$6.40'],
    [0.004, 'USD', 'en', '$0.004'],
    [14_500, 'USD', 'en', '$14,500'],
    [0.5, 'JPY', 'en', '¥0.50'],
    [200, 'HKD', 'en', 'HK$200'],
    [6.4, null, 'en', '6.40'],
    [2.5, 'EUR', 'es', '2,50\u00a0€'],
    [250_000, 'INR', 'hi', '₹2,50,000'],
  ])('formats %d %s in %s as %s', (amount, currency, locale, expected) => {
    expect(formatMoney(amount, currency, locale)).toBe(expected)
  })
})

describe('formatAmountInput', () => {
  it('returns text that parses back to the same amount', () => {
    const amounts = fc.nat(5_000_000).map((thousandths) => thousandths / 1000)
    const locales = fc.constantFrom('en', 'es', 'hi', 'zh')

    fc.assert(
      fc.property(amounts, locales, (amount, locale) => {
        const actual = parseAmountInput(
          formatAmountInput(amount, locale),
          getDecimalSeparator(locale)
        )
        expect(actual).toEqual({ isValid: true, amount })
      }),
      { seed: 1, numRuns: 300, examples: [[1.125, 'es']] }
    )
  })
})

describe('inflectUnit', () => {
  it.each([
    ['carat', 50, 'carats'],
    ['carat', 1, 'carat'],
    ['carats', 50, 'carats'],
    ['square foot', 2, 'square feet'],
    ['box of 12', 5, 'boxes of 12'],
    ['kg', 500, 'kg'],
    ['sq ft', 500, 'sq ft'],
    ['m2', 500, 'm2'],
    ['dozen', 10, 'dozen'],
    ['件', 500, '件'],
  ])('inflects %j for %d as %j', (unit, amount, expected) => {
    expect(inflectUnit(unit, amount)).toBe(expected)
  })
})
