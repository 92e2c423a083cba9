import { useMemo } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { BottomSheet, OptionRow } from '@/components'
import { listEvents } from '@/features/settings/events'
import { useRecords } from '@/services/hooks'

interface EventSheetProps {
  selectedEvent: string | null
  onSelect(event: string | null): void
  onClose(): void
}

export function EventSheet({
  selectedEvent,
  onSelect,
  onClose,
}: EventSheetProps): ReactElement {
  const { t } = useTranslation('search')
  const recaps = useRecords((state) => state.recaps)
  const events = useMemo(() => listEvents(recaps.values()), [recaps])

  return (
    <BottomSheet title={t('event.title')} onClose={onClose}>
      <View role="radiogroup">
        {[null, ...events].map((event) => (
          <OptionRow
            key={event ?? ''}
            label={event ?? t('event.all')}
            isSelected={event === selectedEvent}
            onPress={() => {
              onSelect(event)
              onClose()
            }}
          />
        ))}
      </View>
    </BottomSheet>
  )
}
