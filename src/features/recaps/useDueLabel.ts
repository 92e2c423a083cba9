import { endOfDay, isPast, isTomorrow, parseISO } from 'date-fns'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import type { ActionItem } from '@/api/generated'
import { useFormatters } from '@/i18n'

import { resolveDueDayKey } from './dueDate'

interface DueLabel {
  text: string
  isOverdue: boolean
}

/** Describes when an open `item` is due: as a date, or as spoken if its hint is not a date. */
export function useDueLabel(
  { dueHint, done }: Pick<ActionItem, 'dueHint' | 'done'>,
  recapDayKey: string
): DueLabel | null {
  const { t } = useTranslation('recaps')
  const { formatDayLabel } = useFormatters()
  const dueDayKey = useMemo(
    () => resolveDueDayKey(dueHint, recapDayKey),
    [dueHint, recapDayKey]
  )

  if (!dueHint || done) return null
  if (dueDayKey === null) {
    return {
      text: dueHint.charAt(0).toUpperCase() + dueHint.slice(1),
      isOverdue: false,
    }
  }
  const dueDay = parseISO(dueDayKey)
  const date = isTomorrow(dueDay) ? t('due.tomorrow') : formatDayLabel(dueDay)
  const isOverdue = isPast(endOfDay(dueDay))
  return { text: isOverdue ? t('due.overdue', { date }) : date, isOverdue }
}
