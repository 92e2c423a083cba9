import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useShallow } from 'zustand/react/shallow'

import { GroupLabel, ListRow, RowGroup } from '@/components'
import { useRecapText } from '@/features/recaps/useRecapText'
import { useFailureText } from '@/i18n'
import { useRecords } from '@/services/hooks'

const MAX_ROW_COUNT_PER_KIND = 10

function selectRejected<View extends { rejection: unknown }>(
  records: ReadonlyMap<string, View>
): View[] {
  return [...records.values()]
    .filter((record) => record.rejection)
    .slice(0, MAX_ROW_COUNT_PER_KIND)
}

/** Lists the records whose changes the server refused. Each row opens its record for correction. */
export function RejectedChanges(): ReactElement | null {
  const { t } = useTranslation('settings')
  const navigation = useNavigation()
  const getFailureText = useFailureText()
  const { getTitle } = useRecapText()
  const recaps = useRecords(useShallow((state) => selectRejected(state.recaps)))
  const cards = useRecords(useShallow((state) => selectRejected(state.cards)))

  const rows = [
    ...recaps.map((recap) => ({
      record: recap,
      title: getTitle(recap),
      open: () => navigation.navigate('RecapDetail', { recapId: recap.id }),
    })),
    ...cards.map((card) => ({
      record: card,
      title: card.name ?? card.company ?? t('rejected.unnamedCard'),
      open: () => navigation.navigate('CardReview', { cardId: card.id }),
    })),
  ]
  if (rows.length === 0) return null

  return (
    <>
      <GroupLabel title={t('rejected.title')} />
      <RowGroup>
        {rows.map(({ record, title, open }) => (
          <ListRow
            key={record.id}
            icon="triangle-alert"
            tone="warning"
            title={title}
            subtitle={getFailureText(record.rejection)}
            hasChevron
            onPress={open}
          />
        ))}
      </RowGroup>
    </>
  )
}
