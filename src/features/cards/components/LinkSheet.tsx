import { FlashList } from '@shopify/flash-list'
import { useMemo, useState } from 'react'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import {
  BottomSheet,
  Button,
  Divider,
  EmptyState,
  SearchBar,
} from '@/components'
import type { TouchableProps } from '@/components'
import { spacing } from '@/theme'

export type LinkRowProps = Pick<
  TouchableProps,
  'role' | 'hasSelectionHaptic' | 'onPress'
> & { 'aria-checked': boolean }

interface LinkSheetProps<Item> {
  kind: 'card' | 'recap'
  items: readonly Item[]
  linkedIds: readonly string[]
  filterItems(items: readonly Item[], query: string): readonly Item[]
  renderRow(item: Item, props: LinkRowProps): ReactElement
  /** A button before Done. */
  secondaryAction?: ReactNode
  onChange(id: string, isLinked: boolean): void
  onClose(): void
}

/** A searchable list of checkboxes. Each change applies at once. */
export function LinkSheet<Item extends { id: string }>({
  kind,
  items,
  linkedIds,
  filterItems,
  renderRow,
  secondaryAction,
  onChange,
  onClose,
}: LinkSheetProps<Item>): ReactElement {
  const { t } = useTranslation('cards')
  const [query, setQuery] = useState('')
  // Linked items come first. The order is fixed on opening, so a row stays under the finger.
  const [leadingIds] = useState(() => new Set(linkedIds))
  const matches = useMemo(() => {
    const unordered = filterItems(items, query)
    return [
      ...unordered.filter(({ id }) => leadingIds.has(id)),
      ...unordered.filter(({ id }) => !leadingIds.has(id)),
    ]
  }, [filterItems, items, query, leadingIds])

  function renderItem({ item }: { item: Item }) {
    const isLinked = linkedIds.includes(item.id)
    return renderRow(item, {
      role: 'checkbox',
      'aria-checked': isLinked,
      hasSelectionHaptic: true,
      onPress: () => onChange(item.id, !isLinked),
    })
  }

  const footer = (
    <View style={styles.buttons}>
      {secondaryAction && <View style={styles.fill}>{secondaryAction}</View>}
      <View style={styles.fill}>
        <Button label={t('done', { ns: 'common' })} onPress={onClose} />
      </View>
    </View>
  )
  const title = t(`link.${kind}.title`)

  if (items.length === 0) {
    return (
      <BottomSheet title={title} footer={footer} onClose={onClose}>
        <EmptyState
          icon={kind === 'card' ? 'id-card' : 'audio-lines'}
          title={t(`link.${kind}.emptyTitle`)}
          message={t(`link.${kind}.emptyMessage`)}
        />
      </BottomSheet>
    )
  }
  return (
    <BottomSheet title={title} isFullHeight footer={footer} onClose={onClose}>
      <SearchBar
        placeholder={t(`search.${kind}`)}
        value={query}
        onChangeText={setQuery}
        style={styles.searchBar}
      />
      {matches.length === 0 ? (
        <ScrollView keyboardShouldPersistTaps="handled">
          <EmptyState
            icon="search-x"
            title={t('search.emptyTitle')}
            message={t('search.emptyMessage')}
          />
        </ScrollView>
      ) : (
        <FlashList
          // A new query starts at the top of its results.
          key={query}
          data={matches}
          renderItem={renderItem}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
          ItemSeparatorComponent={Divider}
        />
      )}
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  searchBar: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  list: { paddingHorizontal: spacing.gutter },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  fill: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
})
