import type { ReactElement } from 'react'

import { ActionItemRow } from '@/features/recaps/components/ActionItemRow'
import { useRecapText } from '@/features/recaps/useRecapText'
import { useFormatters } from '@/i18n'
import { useRecords } from '@/services/hooks'

import { CardSegment } from './CardSegment'
import type { FollowUpListItem } from './listItems'

/** Reads its item from the store, so that a tick shows before the row moves to its new section. */
export function FollowUpRow({ row }: { row: FollowUpListItem }): ReactElement {
  const { getTitle } = useRecapText()
  const { formatDayLabel } = useFormatters()
  const { item, recap } = row
  const currentItem = useRecords(({ recaps }) =>
    recaps.get(recap.id)?.actionItems.find(({ id }) => id === item.id)
  )
  const origin = item.done
    ? getTitle(recap)
    : [recap.event, formatDayLabel(recap.dayKey)].filter(Boolean).join(' · ')

  return (
    <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
      <ActionItemRow
        item={currentItem ?? item}
        recapDayKey={recap.dayKey}
        caption={row.isFromOtherRecap ? origin : undefined}
      />
    </CardSegment>
  )
}
