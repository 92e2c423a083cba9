import { FlashList } from '@shopify/flash-list'
import { useMemo, useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { SectionHeader, TextButton, useBottomInset } from '@/components'
import type { FollowUps } from '@/features/followUps/followUps'
import { ActionItemRow } from '@/features/recaps/components/ActionItemRow'
import { useRecapText } from '@/features/recaps/useRecapText'
import { useTodayKey } from '@/features/recaps/useTodayKey'
import { useFormatters } from '@/i18n'
import { spacing } from '@/theme'

import { CardSegment } from './CardSegment'
import { buildListItems } from './listItems'
import type { ListItem } from './listItems'
import { VendorRow } from './VendorRow'

interface FollowUpListProps {
  followUps: FollowUps
  header: ReactElement
}

export function FollowUpList({
  followUps,
  header,
}: FollowUpListProps): ReactElement {
  const { t } = useTranslation('followUps')
  const { getTitle } = useRecapText()
  const { formatDayLabel, formatNumber } = useFormatters()
  const bottomInset = useBottomInset()
  const todayKey = useTodayKey()
  const [isDoneShown, setIsDoneShown] = useState(true)
  const items = useMemo(
    () => buildListItems(followUps, isDoneShown),
    [followUps, isDoneShown]
  )

  function renderRow(row: ListItem) {
    if (row.type === 'vendor') return <VendorRow recap={row.recap} />
    if (row.type === 'doneHeader') {
      return (
        <SectionHeader title={t('done')} detail={formatNumber(row.count)}>
          <TextButton
            label={t(isDoneShown ? 'hide' : 'show')}
            aria-expanded={isDoneShown}
            onPress={() => setIsDoneShown(!isDoneShown)}
          />
        </SectionHeader>
      )
    }
    const { item, recap } = row
    const origin = item.done
      ? getTitle(recap)
      : [recap.event, formatDayLabel(recap.dayKey)].filter(Boolean).join(' · ')
    return (
      <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
        <ActionItemRow
          item={item}
          recapDayKey={recap.dayKey}
          caption={row.isFromOtherRecap ? origin : undefined}
        />
      </CardSegment>
    )
  }

  return (
    <FlashList
      data={items}
      extraData={todayKey}
      renderItem={({ item }) => renderRow(item)}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      // The default would follow a ticked item down to the Done section.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      contentContainerStyle={{
        paddingHorizontal: spacing.gutter,
        paddingBottom: bottomInset,
      }}
    />
  )
}
