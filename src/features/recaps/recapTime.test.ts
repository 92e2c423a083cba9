import { lightFormat } from 'date-fns'
import { describe, expect, it } from 'vitest'

import { formatDuration, getRecordedLocalTime } from './recapTime'

describe('getRecordedLocalTime', () => {
  it.each([
    [480, '2027-04-16 07:30'],
    [330, '2027-04-16 05:00'],
    [-420, '2027-04-15 16:30'],
  ])('shows the wall clock at offset %d', (utcOffsetMinutes, expected) => {
    const actual = getRecordedLocalTime({
      recordedAt: '2027-04-15T23:30:00Z',
      utcOffsetMinutes,
    })

    expect(lightFormat(actual, 'yyyy-MM-dd HH:mm')).toBe(expected)
  })
})

describe('formatDuration', () => {
  it.each([
    [5, '0:05'],
    [59.9, '0:59'],
    [180, '3:00'],
  ])('formats %d seconds as %s', (durationSec, expected) => {
    expect(formatDuration(durationSec)).toBe(expected)
  })
})
