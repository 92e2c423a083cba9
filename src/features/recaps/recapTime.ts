import type { Recap } from '@/api/generated'

const MS_PER_MINUTE = 60_000

/** Returns a date whose local fields are the wall clock of the place where `recap` was recorded. */
export function getRecordedLocalTime(
  recap: Pick<Recap, 'recordedAt' | 'utcOffsetMinutes'>
): Date {
  const shifted = new Date(
    Date.parse(recap.recordedAt) + recap.utcOffsetMinutes * MS_PER_MINUTE
  )
  return new Date(
    shifted.getUTCFullYear(),
    shifted.getUTCMonth(),
    shifted.getUTCDate(),
    shifted.getUTCHours(),
    shifted.getUTCMinutes()
  )
}

/** Formats as `m:ss`, dropping any fraction of a second. */
export function formatDuration(durationSec: number): string {
  const minutes = Math.floor(durationSec / 60)
  const seconds = Math.floor(durationSec % 60)
  return `${minutes}:${String(seconds).padStart(2, '0')}`
}
