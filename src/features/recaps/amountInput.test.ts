import { describe, expect, it } from 'vitest'

import { getDecimalSeparator, parseAmountInput } from './amountInput'

describe('parseAmountInput', () => {
  it.each([
    ['2,50', 2.5],
    ['2.50', 2.5],
    [' 28 ', 28],
    ['.5', 0.5],
    ['28.', 28],
    ['0.004', 0.004],
    ['0,004', 0.004],
    ['1,250', 1250],
    ['1 250', 1250],
    ['1\u202f250,5', 1250.5],
    ["1'250.50", 1250.5],
    ['1.250,50', 1250.5],
    ['1,250.50', 1250.5],
    ['1.250.000', 1_250_000],
    ['12,50,000', 1_250_000],
    ['1250.125', 1250.125],
    ['२८.५०', 28.5],
    ['١٢٫٥', 12.5],
    ['๒๘', 28],
    ['２８．５', 28.5],
  ])('reads %j as %d', (text, amount) => {
    expect(parseAmountInput(text, '.')).toEqual({ isValid: true, amount })
  })

  it.each([
    ['', 'notANumber'],
    ['cheap', 'notANumber'],
    ['1e5', 'notANumber'],
    ['20-30', 'notANumber'],
    [',', 'notANumber'],
    ['-5', 'negative'],
    ['1,2,3', 'misplacedSeparator'],
    ['2..5', 'misplacedSeparator'],
    ['2 50', 'misplacedSeparator'],
    ['1,250,50', 'misplacedSeparator'],
    ['9'.repeat(400), 'tooLarge'],
  ])('rejects %j as %s', (text, cause) => {
    expect(parseAmountInput(text, '.')).toEqual({ isValid: false, cause })
  })

  it('reads 1.250 as thousands where the decimal separator is a comma', () => {
    const actual = parseAmountInput('1.250', ',')

    expect(actual).toEqual({ isValid: true, amount: 1250 })
  })

  it.each([
    ['1.250', '.'],
    ['1,250', ','],
  ] as const)('reports both readings of %j', (text, decimalSeparator) => {
    expect(parseAmountInput(text, decimalSeparator)).toEqual({
      isValid: false,
      cause: 'ambiguous',
      groupedAmount: 1250,
      decimalAmount: 1.25,
    })
  })
})

describe('getDecimalSeparator', () => {
  it.each([
    ['en', '.'],
    ['es', ','],
    ['es-MX', '.'],
  ])('returns the separator of %s', (locale, expected) => {
    expect(getDecimalSeparator(locale)).toBe(expected)
  })
})
