import { useMemo } from 'react'

import { formatDayKey } from '@/i18n/formatters'
import { useRecords } from '@/services/hooks'

interface RecapDays {
  dottedDayKeys: ReadonlySet<string>
  maxDayKey: string
}

/** Returns the `Calendar` props that mark the days with recaps and disable the future. */
export function useRecapDays(): RecapDays {
  const recaps = useRecords((state) => state.recaps)
  const dottedDayKeys = useMemo(
    () => new Set([...recaps.values()].map(({ dayKey }) => dayKey)),
    [recaps]
  )
  // A recap from a time zone further east can be dated after today.
  const maxDayKey = [...dottedDayKeys].reduce(
    (latest, dayKey) => (dayKey > latest ? dayKey : latest),
    formatDayKey(new Date())
  )
  return { dottedDayKeys, maxDayKey }
}
