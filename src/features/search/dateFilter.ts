import { subDays } from 'date-fns'

import type { DayRange } from '@/components'
import { formatDayKey } from '@/i18n/formatters'

/** The number of days that each preset covers, today included. */
const PRESET_DAY_COUNTS = { today: 1, week: 7, month: 30, year: 365 }

export type DatePreset = keyof typeof PRESET_DAY_COUNTS

export const DATE_PRESETS = Object.keys(PRESET_DAY_COUNTS) as DatePreset[]

export interface DateFilter {
  /** Null for a custom range. */
  preset: DatePreset | null
  days: DayRange
}

export function createPresetFilter(preset: DatePreset, now: Date): DateFilter {
  const first = formatDayKey(subDays(now, PRESET_DAY_COUNTS[preset] - 1))
  return { preset, days: { first, last: formatDayKey(now) } }
}

/** The second tap completes a range, in either direction. The third starts a new one. */
export function selectRangeDay(
  range: DayRange | null,
  dayKey: string
): DayRange {
  if (!range || range.first !== range.last)
    return { first: dayKey, last: dayKey }
  return dayKey < range.first
    ? { first: dayKey, last: range.last }
    : { first: range.first, last: dayKey }
}
