import { describe, expect, it } from 'vitest'

import { resolveDueDayKey } from './dueDate'

const WEDNESDAY = '2027-03-10'

describe('resolveDueDayKey', () => {
  it.each([
    ['tonight', '2027-03-10'],
    ['this morning', '2027-03-10'],
    ['by end of day', '2027-03-10'],
    ['Tomorrow morning.', '2027-03-11'],
    ['the day after tomorrow', '2027-03-12'],
    ['by Friday', '2027-03-12'],
    ['by Friday 3pm', '2027-03-12'],
    ['on Tuesday', '2027-03-16'],
    ['before next Monday', '2027-03-15'],
    ['this week', '2027-03-13'],
    ['by the end of the week', '2027-03-13'],
    ['next week', '2027-03-20'],
    ['in two weeks', '2027-03-24'],
    ['within 3 days', '2027-03-13'],
    ['by 15 March', '2027-03-15'],
    ['by the 15th of March', '2027-03-15'],
    ['by the end of the month', '2027-03-31'],
    ['in April', '2027-04-30'],
    ['by January 5', '2028-01-05'],
    ['2027-04-02', '2027-04-02'],
  ])('resolves %j to %s', (dueHint, expected) => {
    expect(resolveDueDayKey(dueHint, WEDNESDAY)).toBe(expected)
  })

  it.each([
    null,
    '',
    'before Diwali',
    'by the last day',
    'after Friday',
    'a week after the show',
    'in person',
    'by 3/4',
    '下周五',
  ])('leaves %j unresolved', (dueHint) => {
    expect(resolveDueDayKey(dueHint, WEDNESDAY)).toBeNull()
  })
})
