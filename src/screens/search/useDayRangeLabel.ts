import type { DayRange } from '@/components'
import { useFormatters } from '@/i18n'

/** Returns a function that describes a range, as in "Tue 2 Mar – Today". */
export function useDayRangeLabel(): (range: DayRange) => string {
  const { formatDayLabel } = useFormatters()
  return ({ first, last }) =>
    [...new Set([first, last])].map(formatDayLabel).join(' – ')
}
