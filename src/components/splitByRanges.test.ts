import { expect, it } from 'vitest'

import { splitByRanges } from './splitByRanges'
import type { TextRange } from './splitByRanges'

function bracketRanges(text: string, ranges: TextRange[]) {
  return splitByRanges(text, ranges)
    .map((segment) => (segment.isMarked ? `[${segment.text}]` : segment.text))
    .join('')
}

it('marks ranges that come in any order', () => {
  const actual = bracketRanges('silk at 8', [
    { start: 8, end: 9 },
    { start: 0, end: 4 },
  ])

  expect(actual).toBe('[silk] at [8]')
})

it('repeats no text where ranges overlap', () => {
  const actual = bracketRanges('sapphire', [
    { start: 0, end: 5 },
    { start: 1, end: 3 },
    { start: 4, end: 7 },
  ])

  expect(actual).toBe('[sapph][ir]e')
})

it('ignores a range beyond the text', () => {
  expect(bracketRanges('silk', [{ start: 9, end: 12 }])).toBe('silk')
})
