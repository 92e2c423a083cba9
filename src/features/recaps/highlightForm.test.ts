import { describe, expect, it } from 'vitest'

import { createI18n } from '@/i18n/createI18n'

import { createHighlightFields, validateHighlightForm } from './highlightForm'
import type { HighlightFormValues } from './highlightForm'

const t = createI18n(['en']).getFixedT('en', 'recapDetail')
const PRICE: HighlightFormValues = {
  kind: 'price',
  text: 'Ruby',
  amount: '65',
  currency: 'USD',
  unit: 'carat',
}

describe('validateHighlightForm', () => {
  it.each([
    [{ amount: '' }, {}],
    [{ text: '' }, {}],
    [{ kind: 'note', amount: 'ignored' }, {}],
    [{ text: ' ', amount: '' }, { amount: 'Enter an amount.' }],
    [{ kind: 'product', text: ' ' }, { text: 'Enter a description.' }],
    [{ amount: '-3' }, { amount: 'The amount can’t be negative.' }],
    [
      { amount: '1.125' },
      { amount: 'That could be 1125 or 1.1250. Type the one you mean.' },
    ],
  ] as const)('answers %j with %j', (values, expected) => {
    expect(validateHighlightForm(t, { ...PRICE, ...values }, 'en')).toEqual(
      expected
    )
  })

  it('names the limit of a description that is too long', () => {
    const actual = validateHighlightForm(
      t,
      { ...PRICE, text: '💎'.repeat(501) },
      'en'
    )

    expect(actual).toEqual({
      text: 'This has 501 characters. Shorten it to 500.',
    })
  })
})

describe('createHighlightFields', () => {
  it('normalizes what was typed', () => {
    const actual = createHighlightFields(
      { ...PRICE, text: ' Heated\n ruby ', amount: '2,50', unit: 'per carat ' },
      'Price',
      'en'
    )

    expect(actual).toEqual({
      kind: 'price',
      text: 'Heated ruby',
      amount: 2.5,
      currency: 'USD',
      unit: 'carat',
    })
  })

  it('drops the amount of a highlight that became a product', () => {
    const actual = createHighlightFields(
      { ...PRICE, kind: 'product' },
      'Product',
      'en'
    )

    expect(actual).toEqual({
      kind: 'product',
      text: 'Ruby',
      amount: null,
      currency: null,
      unit: null,
    })
  })
})
