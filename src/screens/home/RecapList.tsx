import { useScrollToTop } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list'
import { useMemo, useRef } from 'react'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { ACTION_PANEL_CLEARANCE } from '@/components'
import { useTodayKey } from '@/features/recaps/useTodayKey'
import { useSyncRefreshControl } from '@/features/settings/useSyncRefreshControl'
import { useAccount, useRecords } from '@/services/hooks'
import { spacing } from '@/theme'

import { DayHeader } from './DayHeader'
import { EmptyList } from './EmptyList'
import { ListHeader } from './ListHeader'
import { buildListItems } from './listItems'
import type { ListItem } from './listItems'
import { RecapRow } from './RecapRow'

function renderItem({ item, index }: ListRenderItemInfo<ListItem>) {
  return item.type === 'day' ? (
    <DayHeader dayKey={item.id} isFirst={index === 0} />
  ) : (
    <RecapRow recapId={item.id} />
  )
}

export function RecapList(): ReactElement {
  const { database } = useAccount()
  const refreshControl = useSyncRefreshControl()
  const todayKey = useTodayKey()
  const listRef = useRef<FlashListRef<ListItem>>(null)
  useScrollToTop(listRef)

  const recapIds = useRecords((state) => state.recapIds)
  const items = useMemo(
    () => buildListItems(recapIds, database.store.getState().recaps),
    [recapIds, database]
  )

  // FlashList cannot center its empty component.
  if (items.length === 0) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, styles.emptyContent]}
      >
        <ListHeader />
        <EmptyList />
      </ScrollView>
    )
  }
  return (
    <FlashList
      ref={listRef}
      testID="recap-list"
      data={items}
      extraData={todayKey}
      renderItem={renderItem}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.type}
      // The default would leave a new recap hidden above the top edge.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={ListHeader}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: ACTION_PANEL_CLEARANCE,
  },
  emptyContent: { flexGrow: 1 },
})
