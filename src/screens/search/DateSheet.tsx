import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { BottomSheet, Button, Calendar, OptionRow, Text } from '@/components'
import { useRecapDays } from '@/features/recaps/useRecapDays'
import {
  createPresetFilter,
  DATE_PRESETS,
  selectRangeDay,
} from '@/features/search/dateFilter'
import type { DateFilter } from '@/features/search/dateFilter'

import { useDayRangeLabel } from './useDayRangeLabel'

interface DateSheetProps {
  filter: DateFilter | null
  onSelect(filter: DateFilter | null): void
  onClose(): void
}

export function DateSheet({
  filter,
  onSelect,
  onClose,
}: DateSheetProps): ReactElement {
  const { t } = useTranslation('search')
  const [isCalendarOpen, setIsCalendarOpen] = useState(false)
  const isCustom = filter?.preset === null

  function selectFilter(selectedFilter: DateFilter | null) {
    onSelect(selectedFilter)
    onClose()
  }

  if (isCalendarOpen) {
    return (
      <RangeSheet
        filter={isCustom ? filter : null}
        onSelect={selectFilter}
        onClose={() => setIsCalendarOpen(false)}
      />
    )
  }
  return (
    <BottomSheet title={t('date.title')} onClose={onClose}>
      <View role="radiogroup">
        <OptionRow
          label={t('date.any')}
          isSelected={filter === null}
          onPress={() => selectFilter(null)}
        />
        {DATE_PRESETS.map((preset) => (
          <OptionRow
            key={preset}
            label={t(`date.${preset}`)}
            isSelected={filter?.preset === preset}
            onPress={() => selectFilter(createPresetFilter(preset, new Date()))}
          />
        ))}
        <OptionRow
          label={t('date.custom')}
          isSelected={isCustom}
          onPress={() => setIsCalendarOpen(true)}
        />
      </View>
    </BottomSheet>
  )
}

function RangeSheet({ filter, onSelect, onClose }: DateSheetProps) {
  const { t } = useTranslation('search')
  const recapDays = useRecapDays()
  const getDayRangeLabel = useDayRangeLabel()
  const [days, setDays] = useState(filter?.days ?? null)

  return (
    <BottomSheet
      title={t('date.custom')}
      onClose={onClose}
      footer={
        <Button
          label={t('date.apply')}
          disabled={days === null}
          onPress={() => days && onSelect({ preset: null, days })}
        />
      }
    >
      <Text aria-live="polite" tone={days ? 'accent' : 'muted'} weight="medium">
        {days ? getDayRangeLabel(days) : t('date.hint')}
      </Text>
      <Calendar
        {...recapDays}
        selection={days}
        onSelectDay={(dayKey) => setDays(selectRangeDay(days, dayKey))}
      />
    </BottomSheet>
  )
}
