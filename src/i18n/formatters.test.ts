import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'

import { createFormatters } from './formatters'

function createFormattersFor(languageTag: string, uses24HourClock = true) {
  return createFormatters({ languageTags: [languageTag], uses24HourClock })
}

beforeEach(() => {
  vi.stubEnv('TZ', 'America/Los_Angeles')
  vi.setSystemTime(new Date(2027, 2, 10, 14, 40))
})

afterEach(() => {
  vi.useRealTimers()
  vi.unstubAllEnvs()
})

describe('formatDay', () => {
  it.each([
    ['en-US', 'Wed 10 Mar'],
    ['es-MX', 'mié, 10 mar'],
    ['zh-Hans-CN', '3月10日 周三'],
    ['hi-IN', 'बुध 10 मार्च'],
  ])('formats a dayKey as a local day in %s', (languageTag, expected) => {
    expect(createFormattersFor(languageTag).formatDay('2027-03-10')).toBe(
      expected
    )
  })

  it('adds the year to a day of another year', () => {
    expect(createFormattersFor('en').formatDay('2026-11-18')).toBe(
      'Wed 18 Nov 2026'
    )
  })
})

describe('formatDayLabel', () => {
  it.each([
    ['2027-03-10', 'Today'],
    ['2027-03-09', 'Yesterday'],
    ['2027-03-08', 'Mon 8 Mar'],
    ['2026-11-18', '18 Nov 2026'],
  ])('labels %s as "%s"', (dayKey, expected) => {
    expect(createFormattersFor('en').formatDayLabel(dayKey)).toBe(expected)
  })
})

it('capitalizes a Spanish month heading', () => {
  expect(createFormattersFor('es').formatMonth('2027-03-10')).toBe('Marzo 2027')
})

describe('formatTime', () => {
  it.each([
    ['en-US', true, '14:05'],
    ['en-GB', false, '2:05 PM'],
    ['zh-CN', false, '下午2:05'],
  ])(
    'in %s with uses24HourClock %s gives "%s"',
    (languageTag, uses24HourClock, expected) => {
      const actual = createFormattersFor(
        languageTag,
        uses24HourClock
      ).formatTime('2027-03-10T22:05:00Z')

      expect(actual).toBe(expected)
    }
  )
})

describe('formatNumber', () => {
  it.each([
    ['en-US', '1,234,567.5'],
    ['en-IN', '12,34,567.5'],
    ['es-ES', '1.234.567,5'],
    ['es-MX', '1,234,567.5'],
    ['ar-EG', '1,234,567.5'],
  ])(
    'uses the separators of the interface locale for %s',
    (languageTag, expected) => {
      expect(createFormattersFor(languageTag).formatNumber(1234567.5)).toBe(
        expected
      )
    }
  )
})
