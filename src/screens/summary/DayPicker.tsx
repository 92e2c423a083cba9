import { parseISO } from 'date-fns'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import {
  BottomSheet,
  Calendar,
  Icon,
  IconButton,
  listWeekDays,
  Text,
  Touchable,
} from '@/components'
import { useRecapDays } from '@/features/recaps/useRecapDays'
import { selectAdjacentWeekDay } from '@/features/summary/week'
import { formatDayKey, useFormatters } from '@/i18n'
import { MIN_TARGET_SIZE, spacing } from '@/theme'

import { WeekStrip } from './WeekStrip'

interface DayPickerProps {
  dayKey: string
  onSelectDay(dayKey: string): void
}

export function DayPicker({
  dayKey,
  onSelectDay,
}: DayPickerProps): ReactElement {
  const { t } = useTranslation('summary')
  const { locale, formatMonth } = useFormatters()
  const recapDays = useRecapDays()
  const [isCalendarOpen, setIsCalendarOpen] = useState(false)
  const month = formatMonth(dayKey)
  const weekDayKeys = listWeekDays(parseISO(dayKey), locale).map(formatDayKey)
  const week = { weekDayKeys, selectedDayKey: dayKey, ...recapDays }

  function changeWeek(weekOffset: -1 | 1) {
    onSelectDay(selectAdjacentWeekDay({ ...week, weekOffset }))
  }

  function handleCalendarSelection(selectedDayKey: string) {
    onSelectDay(selectedDayKey)
    setIsCalendarOpen(false)
  }

  return (
    <View>
      <View style={styles.header}>
        <Touchable
          aria-label={t('openCalendar', { month })}
          feedback="fade"
          onPress={() => setIsCalendarOpen(true)}
          style={styles.month}
        >
          <Text variant="headline" weight="bold" style={styles.monthName}>
            {month}
          </Text>
          <Icon name="chevron-down" size={18} tone="muted" />
        </Touchable>
        <IconButton
          icon="chevron-left"
          iconSize={20}
          tone="muted"
          label={t('previousWeek')}
          onPress={() => changeWeek(-1)}
        />
        <IconButton
          icon="chevron-right"
          iconSize={20}
          tone="muted"
          label={t('nextWeek')}
          disabled={weekDayKeys.some((key) => key >= recapDays.maxDayKey)}
          onPress={() => changeWeek(1)}
        />
      </View>
      <WeekStrip {...week} onSelectDay={onSelectDay} />
      {isCalendarOpen && (
        <BottomSheet
          title={t('calendarTitle')}
          onClose={() => setIsCalendarOpen(false)}
        >
          <Calendar
            {...recapDays}
            selection={{ first: dayKey, last: dayKey }}
            onSelectDay={handleCalendarSelection}
          />
        </BottomSheet>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    // Aligns the last icon, and not its touch target, with the gutter.
    marginRight: -spacing.lg,
  },
  month: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
  },
  monthName: { flexShrink: 1 },
})
