import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'

import { Pill } from '@/components'
import { KIND_ICONS } from '@/features/recaps/components/highlightAppearance'
import type { Condition } from '@/features/search/conditions'
import type { DateFilter } from '@/features/search/dateFilter'
import { useConditionLabel } from '@/features/search/useConditionLabel'
import { spacing } from '@/theme'

import { DateSheet } from './DateSheet'
import { EventSheet } from './EventSheet'
import { useDayRangeLabel } from './useDayRangeLabel'

interface FilterBarProps {
  conditions: Condition[]
  event: string | null
  dateFilter: DateFilter | null
  onChangeEvent(event: string | null): void
  onChangeDateFilter(filter: DateFilter | null): void
}

export function FilterBar({
  conditions,
  event,
  dateFilter,
  onChangeEvent,
  onChangeDateFilter,
}: FilterBarProps): ReactElement {
  const { t } = useTranslation('search')
  const getConditionLabel = useConditionLabel()
  const getDayRangeLabel = useDayRangeLabel()
  const [openSheet, setOpenSheet] = useState<'event' | 'date' | null>(null)
  const closeSheet = () => setOpenSheet(null)

  const eventLabel = event ?? t('event.all')
  const dateLabel =
    dateFilter?.preset === null
      ? getDayRangeLabel(dateFilter.days)
      : t(`date.${dateFilter?.preset ?? 'any'}`)

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.pills}
      >
        {conditions.map((condition) => (
          <Pill
            key={condition.kind}
            variant={condition.kind === 'price' ? 'price' : 'accent'}
            icon={KIND_ICONS[condition.kind]}
            label={getConditionLabel(condition)}
          />
        ))}
        <Pill
          hasChevron
          variant={event === null ? 'outlined' : 'accent'}
          label={eventLabel}
          aria-label={`${t('event.title')}, ${eventLabel}`}
          onPress={() => setOpenSheet('event')}
          style={styles.event}
        />
        <Pill
          hasChevron
          variant={dateFilter === null ? 'outlined' : 'accent'}
          label={dateLabel}
          aria-label={`${t('date.title')}, ${dateLabel}`}
          onPress={() => setOpenSheet('date')}
        />
      </ScrollView>
      {openSheet === 'event' && (
        <EventSheet
          selectedEvent={event}
          onSelect={onChangeEvent}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'date' && (
        <DateSheet
          filter={dateFilter}
          onSelect={onChangeDateFilter}
          onClose={closeSheet}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  pills: {
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.gutter,
  },
  event: { maxWidth: 200 },
})
