import { afterEach, describe, expect, it, vi } from 'vitest'

import { getBackoffDelayMs } from './backoff'

afterEach(() => vi.restoreAllMocks())

describe('getBackoffDelayMs', () => {
  it.each([
    { failureCount: 1, isOnline: true, random: 0, expected: 500 },
    { failureCount: 1, isOnline: true, random: 1, expected: 1000 },
    { failureCount: 4, isOnline: true, random: 1, expected: 8000 },
    { failureCount: 5000, isOnline: true, random: 1, expected: 60_000 },
    { failureCount: 1, isOnline: false, random: 0, expected: 30_000 },
  ])(
    'waits $expected ms after $failureCount failures (online: $isOnline, jitter: $random)',
    ({ failureCount, isOnline, random, expected }) => {
      vi.spyOn(Math, 'random').mockReturnValue(random)

      expect(getBackoffDelayMs(failureCount, isOnline)).toBe(expected)
    }
  )
})
