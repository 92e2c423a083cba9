import { useScrollToTop } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import type { FlashListRef } from '@shopify/flash-list'
import { useRef } from 'react'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { ACTION_PANEL_CLEARANCE, Divider } from '@/components'
import { useSyncRefreshControl } from '@/features/settings/useSyncRefreshControl'
import type { CardView } from '@/services/records'
import { spacing } from '@/theme'

import { CardListRow } from './CardListRow'
import { EmptyCardList } from './EmptyCardList'

interface CardListProps {
  cards: readonly CardView[]
  /** The account has cards, so an empty list means that none matched. */
  isFiltered: boolean
}

function renderItem({ item }: { item: CardView }) {
  return <CardListRow card={item} />
}

export function CardList({ cards, isFiltered }: CardListProps): ReactElement {
  const refreshControl = useSyncRefreshControl()
  const listRef = useRef<FlashListRef<CardView>>(null)
  useScrollToTop(listRef)

  // FlashList cannot center its empty component.
  if (cards.length === 0) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, styles.emptyContent]}
      >
        <EmptyCardList isFiltered={isFiltered} />
      </ScrollView>
    )
  }
  return (
    <FlashList
      ref={listRef}
      data={cards}
      renderItem={renderItem}
      keyExtractor={({ id }) => id}
      // The default would leave a new card hidden above the top edge.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ItemSeparatorComponent={Divider}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: ACTION_PANEL_CLEARANCE,
  },
  emptyContent: { flexGrow: 1 },
})
