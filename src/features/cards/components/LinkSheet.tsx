import { FlashList } from '@shopify/flash-list'
import { useMemo, useState } from 'react'
import type { ReactElement } from 'react'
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

// Leaves the record in view above the sheet, and cuts a row to show that the list scrolls.
const MAX_SHEET_HEIGHT = 590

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
  onScanCard?(): void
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
  onScanCard,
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

  const isEmpty = items.length === 0
  const footer = (
    <View style={styles.buttons}>
      {onScanCard && (
        <Button
          variant={isEmpty ? 'primary' : 'secondary'}
          icon="scan-line"
          label={t('scan.action')}
          onPress={onScanCard}
          style={styles.button}
        />
      )}
      {!(isEmpty && onScanCard) && (
        <Button
          label={t('done', { ns: 'common' })}
          onPress={onClose}
          style={styles.button}
        />
      )}
    </View>
  )
  const title = t(`link.${kind}.title`)

  if (isEmpty) {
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
    <BottomSheet
      title={title}
      isFullHeight
      maxHeight={MAX_SHEET_HEIGHT}
      footer={footer}
      onClose={onClose}
    >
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
  button: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
})
