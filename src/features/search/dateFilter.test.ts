import { describe, expect, it } from 'vitest'

import { createPresetFilter, selectRangeDay } from './dateFilter'

it('counts today among the last 7 days', () => {
  const actual = createPresetFilter('week', new Date(2027, 2, 3)).days

  expect(actual).toEqual({ first: '2027-02-25', last: '2027-03-03' })
})

describe('selectRangeDay', () => {
  it.each([
    [['05'], '05', '05'],
    [['05', '09'], '05', '09'],
    [['09', '05'], '05', '09'],
    [['05', '09', '07'], '07', '07'],
  ])('turns taps on %j into the range %s to %s', (days, first, last) => {
    const actual = days
      .map((day) => `2027-03-${day}`)
      .reduce(selectRangeDay, null)

    expect(actual).toEqual({
      first: `2027-03-${first}`,
      last: `2027-03-${last}`,
    })
  })
})
