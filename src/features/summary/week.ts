import { addWeeks, parseISO } from 'date-fns'

import { formatDayKey } from '@/i18n/formatters'

interface WeekChange {
  /** The seven days on display. */
  weekDayKeys: readonly string[]
  selectedDayKey: string
  weekOffset: -1 | 1
  dottedDayKeys: ReadonlySet<string>
  maxDayKey: string
}

/** Returns the adjacent week's last day with recaps, or else its same weekday, up to `maxDayKey`. */
export function selectAdjacentWeekDay(change: WeekChange): string {
  const { weekDayKeys, selectedDayKey, dottedDayKeys, maxDayKey } = change
  const shiftDay = (dayKey: string) =>
    formatDayKey(addWeeks(parseISO(dayKey), change.weekOffset))
  const dayKey =
    weekDayKeys
      .map(shiftDay)
      .reverse()
      .find((candidate) => dottedDayKeys.has(candidate)) ??
    shiftDay(selectedDayKey)
  return dayKey > maxDayKey ? maxDayKey : dayKey
}
