import { useEffect, useMemo } from 'react'

import { useDerivedRecords } from '@/features/recaps/useDerivedRecords'
import { useAccount, useRecords, useSyncState } from '@/services/hooks'

import type { Query } from './parseQuery'
import { createSearchIndex } from './searchIndex'
import type { SearchDocument } from './searchIndex'
import { searchRecaps } from './searchRecaps'
import type { SearchFilters } from './searchRecaps'

interface SearchResults {
  results: SearchDocument[]
  /** Some recaps have not been searched yet. */
  isLoading: boolean
}

/** Searches the local copy, and refreshes it when online. A null `query` only prepares the index. */
export function useSearch(
  query: Query | null,
  filters: SearchFilters
): SearchResults {
  const { sync } = useAccount()
  const isOnline = useSyncState((state) => state.isOnline)
  useEffect(() => {
    // The screen reads a failure from the sync state.
    if (isOnline) sync.synchronize().catch(() => {})
  }, [sync, isOnline])

  const recaps = useRecords((state) => state.recaps)
  const { value: documents, isLoading } = useDerivedRecords(
    'search',
    () => createSearchIndex().loadDocuments
  )
  const results = useMemo(() => {
    if (!documents || !query) return []
    // The index follows a deletion a moment later.
    return searchRecaps(documents, query, filters).filter(({ recap }) =>
      recaps.has(recap.id)
    )
  }, [documents, query, filters, recaps])

  return { results, isLoading }
}
