import { parseISO } from 'date-fns'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text, Touchable } from '@/components'
import { useFormatters } from '@/i18n'
import { createThemedStyles, MIN_TARGET_SIZE, radii, spacing } from '@/theme'

// Seven columns leave no room for larger text.
const MAX_CELL_FONT_SCALE = 1.2

interface WeekStripProps {
  weekDayKeys: readonly string[]
  selectedDayKey: string
  /** Days with recaps, which get a dot. */
  dottedDayKeys: ReadonlySet<string>
  /** Later days are disabled. */
  maxDayKey: string
  onSelectDay(dayKey: string): void
}

export function WeekStrip({
  weekDayKeys,
  selectedDayKey,
  dottedDayKeys,
  maxDayKey,
  onSelectDay,
}: WeekStripProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { formatFullDay, formatNumber, formatWeekday } = useFormatters()

  function renderDay(dayKey: string) {
    const isSelected = dayKey === selectedDayKey
    const isDotted = dottedDayKeys.has(dayKey)
    const date = formatFullDay(dayKey)
    return (
      <Touchable
        key={dayKey}
        aria-label={isDotted ? t('calendar.dottedDay', { date }) : date}
        aria-selected={isSelected}
        disabled={dayKey > maxDayKey}
        hasSelectionHaptic
        onPress={() => onSelectDay(dayKey)}
        style={[styles.cell, isSelected && styles.selectedCell]}
      >
        <Text
          variant="caption"
          tone={isSelected ? 'onSolid' : 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        >
          {formatWeekday(dayKey)}
        </Text>
        <Text
          variant="headline"
          tone={isSelected ? 'onSolid' : 'default'}
          isTabular
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        >
          {formatNumber(parseISO(dayKey).getDate())}
        </Text>
        <View
          style={[
            styles.dot,
            isDotted && (isSelected ? styles.selectedDot : styles.visibleDot),
          ]}
        />
      </Touchable>
    )
  }

  return (
    <View style={styles.strip}>
      <View style={styles.gutter} />
      <View style={styles.days}>{weekDayKeys.map(renderDay)}</View>
      <View style={styles.gutter} />
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The strip has gutters of its own, which shrink where seven touch targets need the room.
  strip: { flexDirection: 'row', marginHorizontal: -spacing.gutter },
  gutter: { width: spacing.gutter, flexShrink: 1 },
  days: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    flexGrow: 1,
    flexBasis: 7 * MIN_TARGET_SIZE,
  },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: 46,
    minHeight: 68,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  selectedCell: { backgroundColor: colors.accent.solid },
  dot: { width: 5, height: 5, marginTop: spacing.xs, borderRadius: radii.pill },
  visibleDot: { backgroundColor: colors.accent.fg },
  selectedDot: { backgroundColor: colors.fg.onSolid },
}))
