const INITIAL_DELAY_MS = 1000
const MAX_DELAY_MS = 60_000

/**
 * Returns an exponential delay with jitter, for `failureCount` of 1 or more. While the phone
 * reports no network the delay starts at its cap, because reconnecting triggers a retry anyway.
 */
export function getBackoffDelayMs(
  failureCount: number,
  isOnline: boolean
): number {
  const delayMs = isOnline
    ? Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS)
    : MAX_DELAY_MS
  return delayMs * (0.5 + Math.random() / 2)
}
