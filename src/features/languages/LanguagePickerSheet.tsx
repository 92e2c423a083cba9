import { FlashList } from '@shopify/flash-list'
import { useMemo, useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { BottomSheet, EmptyState, GroupLabel, SearchBar } from '@/components'
import { useAccount } from '@/services/hooks'
import { spacing } from '@/theme'

import { LanguageRow } from './LanguageRow'
import { filterLanguages, findLanguage, listLanguages } from './languages'
import type { Language } from './languages'
import { selectRecentLanguageTags } from './recentLanguages'

interface LanguagePickerSheetProps {
  selectedTag: string
  /** Followed by `onClose`. */
  onSelect(tag: string): void
  onClose(): void
}

export function LanguagePickerSheet(
  props: LanguagePickerSheetProps
): ReactElement {
  const { t } = useTranslation('languages')
  const { database } = useAccount()
  // Computed once, so that rows do not move under the user's finger.
  const [recentTags] = useState(() =>
    selectRecentLanguageTags(database.store.getState(), props.selectedTag)
  )
  return (
    <BottomSheet title={t('title')} isFullHeight onClose={props.onClose}>
      <LanguageList {...props} recentTags={recentTags} />
    </BottomSheet>
  )
}

/** A string is a group's label. */
type ListItem = Language | string

function LanguageList({
  selectedTag,
  recentTags,
  onSelect,
  onClose,
}: LanguagePickerSheetProps & { recentTags: string[] }) {
  const { t, i18n } = useTranslation('languages')
  const [query, setQuery] = useState('')
  const languages = useMemo(() => listLanguages(i18n.language), [i18n.language])
  const items: ListItem[] = query.trim()
    ? filterLanguages(languages, query)
    : [
        t('recent'),
        ...recentTags.flatMap((tag) => findLanguage(tag) ?? []),
        t('all'),
        ...languages.filter(({ tag }) => !recentTags.includes(tag)),
      ]

  function renderItem({ item, index }: { item: ListItem; index: number }) {
    if (typeof item === 'string') {
      return <GroupLabel title={item} />
    }
    return (
      <LanguageRow
        language={item}
        isSelected={item.tag === selectedTag}
        hasDivider={typeof items[index - 1] === 'object'}
        onPress={() => {
          onSelect(item.tag)
          onClose()
        }}
      />
    )
  }

  return (
    <>
      <SearchBar
        placeholder={t('search')}
        value={query}
        onChangeText={setQuery}
        style={styles.searchBar}
      />
      <FlashList
        // A new query starts at the top of its results.
        key={query}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.tag)}
        getItemType={(item) => typeof item}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon="search-x"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
    </>
  )
}

const styles = StyleSheet.create({
  searchBar: { marginHorizontal: spacing.gutter },
  list: { paddingHorizontal: spacing.gutter },
})
