import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { z } from 'zod'

import { useLocalWrite } from '@/features/recaps/useLocalWrite'
import { useAccount } from '@/services/hooks'

import { foldText } from './foldText'

const STORAGE_KEY = 'recentSearches'
const QUERY_KEY = [STORAGE_KEY]
const MAX_RECENT_SEARCH_COUNT = 5

const storedSearchesSchema = z.array(z.string()).catch([])

interface RecentSearches {
  /** Newest first. */
  searches: string[]
  addSearch(text: string): void
  clearSearches(): void
}

export function useRecentSearches(): RecentSearches {
  const { localValues } = useAccount()
  const queryClient = useQueryClient()
  const awaitWrite = useLocalWrite()
  const { data: searches = [] } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () =>
      storedSearchesSchema.parse(await localValues.getValue(STORAGE_KEY)),
    staleTime: Infinity,
    gcTime: Infinity,
  })
  const save = useMutation({
    mutationFn: (texts: string[]) => localValues.setValue(STORAGE_KEY, texts),
    onSuccess: (_, texts) => queryClient.setQueryData(QUERY_KEY, texts),
  })

  return {
    searches,
    addSearch(text) {
      const search = text.trim().replace(/\s+/g, ' ')
      if (search === '') return
      const others = searches.filter(
        (other) => foldText(other) !== foldText(search)
      )
      save.mutate([search, ...others].slice(0, MAX_RECENT_SEARCH_COUNT))
    },
    clearSearches: () => void awaitWrite(save.mutateAsync([])),
  }
}
