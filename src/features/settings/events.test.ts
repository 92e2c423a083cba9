import { expect, it } from 'vitest'

import { filterEvents, listEvents, normalizeEventName } from './events'

it('lists events by their latest recap', () => {
  const actual = listEvents([
    { event: 'Canton Fair', recordedAt: '2026-04-16T02:00:00Z' },
    { event: 'Meridian Expo', recordedAt: '2026-11-18T02:00:00Z' },
    { event: null, recordedAt: '2027-01-01T02:00:00Z' },
    { event: 'Canton Fair', recordedAt: '2027-04-16T02:00:00Z' },
  ])

  expect(actual).toEqual(['Canton Fair', 'Meridian Expo'])
})

it('lists an event once, in its latest spelling', () => {
  const actual = listEvents([
    { event: 'canton fair', recordedAt: '2026-04-16T02:00:00Z' },
    { event: 'Canton Fair', recordedAt: '2026-04-17T02:00:00Z' },
  ])

  expect(actual).toEqual(['Canton Fair'])
})

it('filters events regardless of case and accents', () => {
  expect(filterEvents(['Première Vision', 'Canton Fair'], ' premiere')).toEqual(
    ['Première Vision']
  )
})

it.each([
  ['  Canton \n Fair ', 'Canton Fair'],
  ['   ', null],
])('normalizes the event name %j', (text, expected) => {
  expect(normalizeEventName(text)).toBe(expected)
})
