import { describe, expect, it } from 'vitest'

import { extractSentence, findSourceRange } from './sourceQuote'

describe('findSourceRange', () => {
  it('skips a match inside a longer number', () => {
    const actual = findSourceRange('Ruby is 28 dollars, glass 8 dollars.', {
      sourceQuote: '8 dollars',
      text: 'Glass',
      amount: 8,
    })

    expect(actual).toEqual({ start: 26, end: 35 })
  })

  it('treats the quote as literal text', () => {
    const actual = findSourceRange('It is $2.50 (FOB).', {
      sourceQuote: '$2.50 (FOB)',
      text: 'Valve',
      amount: 2.5,
    })

    expect(actual).toEqual({ start: 6, end: 17 })
  })

  it('finds a product by its text in any case', () => {
    const actual = findSourceRange('They have heated ruby.', {
      sourceQuote: null,
      text: 'Heated ruby',
      amount: null,
    })

    expect(actual).toEqual({ start: 10, end: 21 })
  })

  it('finds nothing for an amount without a quote', () => {
    const actual = findSourceRange('They have spinel.', {
      sourceQuote: null,
      text: 'Spinel',
      amount: 18,
    })

    expect(actual).toBeNull()
  })
})

describe('extractSentence', () => {
  it('keeps only the sentence of the range', () => {
    const actual = extractSentence(
      'Good color. A 1.5 carat stone is 24 dollars each. Delivery is slow.',
      { start: 33, end: 43 }
    )

    expect(actual).toEqual({
      text: 'A 1.5 carat stone is 24 dollars each.',
      range: { start: 21, end: 31 },
    })
  })

  it('cuts a long sentence between words', () => {
    const actual = extractSentence(`${'sapphire '.repeat(30)}24 dollars`, {
      start: 270,
      end: 280,
    })

    expect(actual.text).toBe(`…${'sapphire '.repeat(8)}24 dollars`)
  })
})
