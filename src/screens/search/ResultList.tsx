import { FlashList } from '@shopify/flash-list'
import type { FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Text, useAnnouncement } from '@/components'
import type { Query } from '@/features/search/parseQuery'
import type { SearchDocument } from '@/features/search/searchIndex'
import type { SearchFilters } from '@/features/search/searchRecaps'
import { spacing } from '@/theme'

import { CoverageBanner } from './CoverageBanner'
import { ResultRow } from './ResultRow'
import { useScrollProps } from './useScrollProps'

interface ResultListProps {
  results: SearchDocument[]
  query: Query
  filters: SearchFilters
  onOpenRecap(recapId: string): void
}

export function ResultList({
  results,
  query,
  filters,
  onOpenRecap,
}: ResultListProps): ReactElement {
  const { t } = useTranslation('search')
  const scrollProps = useScrollProps()
  const countLabel = t('resultCount', { count: results.length })
  useAnnouncement(countLabel)

  const listRef = useRef<FlashListRef<SearchDocument>>(null)
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [query, filters])

  return (
    <FlashList
      {...scrollProps}
      ref={listRef}
      data={results}
      keyExtractor={({ recap }) => recap.id}
      renderItem={({ item }) => (
        <ResultRow
          document={item}
          query={query}
          onPress={() => onOpenRecap(item.recap.id)}
        />
      )}
      // The default would follow a row as the ranking changes.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          <CoverageBanner />
          <Text
            variant="callout"
            weight="medium"
            tone="muted"
            style={styles.count}
          >
            {countLabel}
          </Text>
        </>
      }
    />
  )
}

const styles = StyleSheet.create({ count: { paddingVertical: spacing.md } })
