import { FlashList } from '@shopify/flash-list'
import { useMemo, useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { SectionHeader, TextButton, useBottomInset } from '@/components'
import type { FollowUps } from '@/features/followUps/followUps'
import { useTodayKey } from '@/features/recaps/useTodayKey'
import { useFormatters } from '@/i18n'
import { spacing } from '@/theme'

import { FollowUpRow } from './FollowUpRow'
import { buildListItems } from './listItems'
import type { ListItem } from './listItems'
import { useDebouncedValue } from './useDebouncedValue'
import { VendorRow } from './VendorRow'

// If a ticked row moved at once, a double tap would also tick the row that replaces it.
const REORDER_DELAY_MS = 700

interface FollowUpListProps {
  followUps: FollowUps
  header: ReactElement
}

export function FollowUpList({
  followUps,
  header,
}: FollowUpListProps): ReactElement {
  const { t } = useTranslation('followUps')
  const { formatNumber } = useFormatters()
  const bottomInset = useBottomInset()
  const todayKey = useTodayKey()
  const [isDoneShown, setIsDoneShown] = useState(true)
  const listedFollowUps = useDebouncedValue(followUps, REORDER_DELAY_MS)
  const items = useMemo(
    () => buildListItems(listedFollowUps, isDoneShown),
    [listedFollowUps, isDoneShown]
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
    return <FollowUpRow row={row} />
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
