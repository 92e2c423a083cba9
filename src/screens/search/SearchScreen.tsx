import { useNavigation } from '@react-navigation/native'
import { useMemo, useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'

import { IconButton, Screen, SearchBar } from '@/components'
import type { DateFilter } from '@/features/search/dateFilter'
import {
  isEmptyQuery,
  MAX_QUERY_LENGTH,
  parseQuery,
  removeConditions,
} from '@/features/search/parseQuery'
import { useRecentSearches } from '@/features/search/useRecentSearches'
import { useSearch } from '@/features/search/useSearch'
import { spacing } from '@/theme'

import { FilterBar } from './FilterBar'
import { NoResults } from './NoResults'
import { ResultList } from './ResultList'
import { ResultSkeleton } from './ResultSkeleton'
import { Suggestions } from './Suggestions'

export function SearchScreen(): ReactElement {
  const { t } = useTranslation(['search', 'common'])
  const navigation = useNavigation()
  const { addSearch } = useRecentSearches()
  const [text, setText] = useState('')
  const [event, setEvent] = useState<string | null>(null)
  const [dateFilter, setDateFilter] = useState<DateFilter | null>(null)

  // No useDeferredValue: FlashList mutates its layout during render, and crashes if interrupted.
  const query = useMemo(() => parseQuery(text), [text])
  const filters = useMemo(
    () => ({ event, days: dateFilter?.days ?? null }),
    [event, dateFilter]
  )
  const hasFilters = event !== null || dateFilter !== null
  const isSearching = hasFilters || !isEmptyQuery(query)
  const { results, isLoading } = useSearch(isSearching ? query : null, filters)

  function submitSearch(search: string) {
    setText(search)
    addSearch(search)
    Keyboard.dismiss()
  }

  function openRecap(recapId: string) {
    addSearch(text)
    Keyboard.dismiss()
    navigation.navigate('RecapDetail', { recapId })
  }

  function clearFilters() {
    setEvent(null)
    setDateFilter(null)
  }

  function renderContent() {
    if (!isSearching)
      return <Suggestions onSearch={submitSearch} onEdit={setText} />
    if (results.length > 0) {
      return (
        <ResultList
          results={results}
          query={query}
          filters={filters}
          onOpenRecap={openRecap}
        />
      )
    }
    if (isLoading) return <ResultSkeleton />
    return (
      <NoResults
        conditions={query.conditions}
        words={removeConditions(text)}
        hasFilters={hasFilters}
        onSearch={setText}
        onClearFilters={clearFilters}
      />
    )
  }

  return (
    <Screen edges={['top']}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          label={t('common:back')}
          onPress={() => navigation.goBack()}
        />
        <SearchBar
          autoFocus
          placeholder={t('placeholder')}
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => submitSearch(text)}
          style={styles.searchBar}
        />
      </View>
      {isSearching && (
        <FilterBar
          conditions={query.conditions}
          event={event}
          dateFilter={dateFilter}
          onChangeEvent={setEvent}
          onChangeDateFilter={setDateFilter}
        />
      )}
      {renderContent()}
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.gutter,
  },
  searchBar: { flex: 1 },
})
