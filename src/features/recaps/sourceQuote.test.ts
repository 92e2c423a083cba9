import { describe, expect, it } from 'vitest'

import { findSourcePhrase, trimToSentence } from './sourceQuote'

describe('findSourcePhrase', () => {
  it('skips a match inside a longer number', () => {
    const actual = findSourcePhrase('Ruby is 28 dollars, glass 8 dollars.', {
      sourceQuote: '8 dollars',
      text: 'Glass',
      amount: 8,
    })

    expect(actual?.before).toBe('Ruby is 28 dollars, glass ')
  })

  it('treats the quote as literal text', () => {
    const actual = findSourcePhrase('It is $2.50 (FOB).', {
      sourceQuote: '$2.50 (FOB)',
      text: 'Valve',
      amount: 2.5,
    })

    expect(actual?.phrase).toBe('$2.50 (FOB)')
  })

  it('finds a product by its text in any case', () => {
    const actual = findSourcePhrase('They have heated ruby.', {
      sourceQuote: null,
      text: 'Heated ruby',
      amount: null,
    })

    expect(actual?.phrase).toBe('heated ruby')
  })

  it('finds nothing for an amount without a quote', () => {
    const actual = findSourcePhrase('They have spinel.', {
      sourceQuote: null,
      text: 'Spinel',
      amount: 18,
    })

    expect(actual).toBeNull()
  })
})

describe('trimToSentence', () => {
  it('keeps only the sentence of the phrase', () => {
    const actual = trimToSentence({
      before: 'Good color. A 1.5 carat stone is ',
      phrase: '24 dollars',
      after: ' per carat. Delivery is slow.',
    })

    expect(actual).toEqual({
      before: 'A 1.5 carat stone is ',
      phrase: '24 dollars',
      after: ' per carat.',
    })
  })

  it('cuts a long sentence between words', () => {
    const actual = trimToSentence({
      before: 'sapphire '.repeat(30),
      phrase: '24 dollars',
      after: '',
    })

    expect(actual.before).toBe(`…${'sapphire '.repeat(8)}`)
  })
})
