import {
  addMonths,
  addWeeks,
  isSameMonth,
  isToday,
  parseISO,
  startOfMonth,
} from 'date-fns'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useFormatters } from '@/i18n'
import { formatDayKey } from '@/i18n/formatters'
import { createThemedStyles, MIN_TARGET_SIZE, radii, spacing } from '@/theme'

import { IconButton } from './IconButton'
import { listWeekDays } from './listWeekDays'
import { Text } from './Text'
import { Touchable } from './Touchable'

// Every month gets six rows, so that the month buttons stay under the finger.
const WEEK_COUNT = 6
const MAX_GRID_FONT_SCALE = 1.3

/** Inclusive day keys. They are equal for a single day. */
export interface DayRange {
  first: string
  last: string
}

interface CalendarProps {
  /** The calendar opens at the month of its last day. */
  selection: DayRange | null
  onSelectDay(dayKey: string): void
  /** Days with recaps, which get a dot. */
  dottedDayKeys: ReadonlySet<string>
  /** Later days are disabled. */
  maxDayKey: string
}

export function Calendar(props: CalendarProps): ReactElement {
  const { selection, maxDayKey } = props
  const { t } = useTranslation()
  const styles = useStyles()
  const { locale, formatMonth, formatWeekday } = useFormatters()
  const [month, setMonth] = useState(() =>
    startOfMonth(parseISO(selection?.last ?? maxDayKey))
  )
  const listDays = (weekIndex: number) =>
    listWeekDays(addWeeks(month, weekIndex), locale)

  return (
    <View>
      <View style={styles.row}>
        <Text
          role="heading"
          aria-live="polite"
          variant="headline"
          style={styles.month}
        >
          {formatMonth(month)}
        </Text>
        <IconButton
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          disabled={formatDayKey(addMonths(month, 1)) > maxDayKey}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {listDays(0).map((day) => (
          <Text
            key={day.getDay()}
            variant="caption"
            tone="muted"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={styles.weekday}
          >
            {formatWeekday(day)}
          </Text>
        ))}
      </View>
      {Array.from({ length: WEEK_COUNT }, (_, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {listDays(weekIndex).map((day) =>
            isSameMonth(day, month) ? (
              <DayCell key={day.getDay()} day={day} {...props} />
            ) : (
              <View key={day.getDay()} style={styles.cell} />
            )
          )}
        </View>
      ))}
    </View>
  )
}

function DayCell({
  day,
  selection,
  onSelectDay,
  dottedDayKeys,
  maxDayKey,
}: CalendarProps & { day: Date }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { formatFullDay, formatNumber } = useFormatters()
  const dayKey = formatDayKey(day)
  const isFirst = dayKey === selection?.first
  const isLast = dayKey === selection?.last
  const isEndpoint = isFirst || isLast
  const isSelected =
    selection !== null && dayKey >= selection.first && dayKey <= selection.last
  const isDotted = dottedDayKeys.has(dayKey)
  const date = formatFullDay(day)
  const unselectedTone = isToday(day) ? 'accent' : 'default'

  return (
    <Touchable
      aria-label={isDotted ? t('calendar.dottedDay', { date }) : date}
      aria-selected={isSelected}
      disabled={dayKey > maxDayKey}
      feedback="fade"
      hasSelectionHaptic
      onPress={() => onSelectDay(dayKey)}
      style={[
        styles.cell,
        isSelected && styles.selected,
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      <View style={[styles.day, isEndpoint && styles.endpoint]}>
        <Text
          isTabular
          tone={isEndpoint ? 'onSolid' : unselectedTone}
          weight={isEndpoint || isToday(day) ? 'bold' : 'medium'}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {formatNumber(day.getDate())}
        </Text>
        {isDotted && (
          <View style={[styles.dot, isEndpoint && styles.endpointDot]} />
        )}
      </View>
    </Touchable>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
  weekday: { flex: 1, paddingVertical: spacing.xs },
  cell: { flex: 1, height: MIN_TARGET_SIZE, marginTop: spacing.xxs },
  selected: { backgroundColor: colors.accent.tint },
  first: {
    borderTopLeftRadius: radii.smallButton,
    borderBottomLeftRadius: radii.smallButton,
  },
  last: {
    borderTopRightRadius: radii.smallButton,
    borderBottomRightRadius: radii.smallButton,
  },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  endpoint: {
    borderRadius: radii.smallButton,
    backgroundColor: colors.accent.solid,
  },
  dot: {
    position: 'absolute',
    bottom: 5,
    width: 4,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.accent.fg,
  },
  endpointDot: { backgroundColor: colors.fg.onSolid },
}))
