export const MIN_DURATION_SEC = 5
export const WARNING_DURATION_SEC = 165
export const MAX_DURATION_SEC = 180

/** Twice the largest recording, which iOS writes when it ignores the encoder options. */
export const MIN_FREE_BYTES_TO_START = 10_000_000
/** Leaves the database enough space to store the recap. */
export const MIN_FREE_BYTES_TO_CONTINUE = 2_000_000

/** The number of levels that the state holds, one for each bar of the level meter. */
export const RECENT_LEVEL_COUNT = 44

export function isNearLimit(elapsedSec: number): boolean {
  return elapsedSec >= WARNING_DURATION_SEC
}
