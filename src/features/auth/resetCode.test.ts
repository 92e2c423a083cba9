import { expect, it } from 'vitest'

import { parseResetCode } from './resetCode'

it.each([
  ['a partial code', '482', '482'],
  ['separators', '482 916', '482916'],
  ['a seventh digit', '4829167', '482916'],
  [
    'a pasted sentence with another number',
    'Valid for 15 minutes: 482916.',
    '482916',
  ],
  ['Devanagari digits', '४८२९१६', '482916'],
  ['Arabic digits', '٤٨٢٩١٦', '482916'],
  ['full-width digits', '４８２９１６', '482916'],
])('parses %s', (_, text, expected) => {
  expect(parseResetCode(text)).toBe(expected)
})
