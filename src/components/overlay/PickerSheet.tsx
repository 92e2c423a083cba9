import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import type { ComponentProps, ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context'

import { spacing } from '@/theme'

import { EmptyState } from '../EmptyState'
import { OptionRow } from '../OptionRow'
import { SearchBar } from '../SearchBar'
import { GroupLabel } from '../SectionHeader'
import { BottomSheet } from './BottomSheet'

/** Leaves the top of the screen in view, where Record shows that it is still recording. */
const TOP_CLEARANCE = 60

type OptionRowProps = ComponentProps<typeof OptionRow>

export interface PickerOption<Value> extends Pick<
  OptionRowProps,
  'label' | 'detail' | 'aria-label'
> {
  value: Value
}

/** A string is a group's label. */
type PickerItem<Value> = PickerOption<Value> | string

interface PickerSheetProps<Value> extends Pick<
  OptionRowProps,
  'labelMinWidth'
> {
  title: string
  searchPlaceholder: string
  emptyTitle: string
  emptyMessage: string
  /** `query` is trimmed, and is empty until the user searches. */
  listItems(query: string): PickerItem<Value>[]
  selectedValue: Value
  /** Followed by `onClose`. */
  onSelect(value: Value): void
  onClose(): void
}

/** A searchable list from which one option is chosen. */
export function PickerSheet<Value extends string | null>({
  title,
  searchPlaceholder,
  emptyTitle,
  emptyMessage,
  labelMinWidth,
  listItems,
  selectedValue,
  onSelect,
  onClose,
}: PickerSheetProps<Value>): ReactElement {
  const maxHeight =
    useSafeAreaFrame().height - useSafeAreaInsets().top - TOP_CLEARANCE
  const [query, setQuery] = useState('')
  const items = listItems(query.trim())

  function renderItem({
    item,
    index,
  }: {
    item: PickerItem<Value>
    index: number
  }) {
    if (typeof item === 'string') return <GroupLabel title={item} />
    const { value, ...names } = item
    return (
      <OptionRow
        {...names}
        labelMinWidth={labelMinWidth}
        isSelected={value === selectedValue}
        hasDivider={typeof items[index - 1] === 'object'}
        onPress={() => {
          onSelect(value)
          onClose()
        }}
      />
    )
  }

  return (
    <BottomSheet
      title={title}
      isFullHeight
      maxHeight={maxHeight}
      onClose={onClose}
    >
      <SearchBar
        placeholder={searchPlaceholder}
        value={query}
        onChangeText={setQuery}
        style={styles.searchBar}
      />
      <FlashList
        // A new query starts at the top of its results.
        key={query}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) =>
          typeof item === 'string' ? item : String(item.value)
        }
        getItemType={(item) => typeof item}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon="search-x"
            title={emptyTitle}
            message={emptyMessage}
            style={styles.emptyState}
          />
        }
      />
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  searchBar: { marginHorizontal: spacing.gutter },
  list: { paddingHorizontal: spacing.gutter },
  emptyState: { paddingTop: spacing.xxxl, paddingHorizontal: 0 },
})
