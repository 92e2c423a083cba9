import type { DayRange } from '@/components'

import { meetsCondition } from './conditions'
import { foldText } from './foldText'
import type { Query } from './parseQuery'
import type { SearchDocument } from './searchIndex'
import { findTermRanges, type Term } from './terms'

export interface SearchFilters {
  /** Compared in folded form. */
  event: string | null
  days: DayRange | null
}

export const NO_FILTERS: SearchFilters = { event: null, days: null }

// Beyond this a word says nothing more about a recap, and a one-letter query stays quick.
const MAX_COUNTED_MATCHES = 6

/** Returns 0 unless every term matches. */
function countMatches(foldedText: string, terms: Term[]): number {
  let matchCount = 0
  for (const term of terms) {
    const termMatchCount = findTermRanges(
      foldedText,
      term,
      MAX_COUNTED_MATCHES
    ).length
    if (termMatchCount === 0) return 0
    matchCount += termMatchCount
  }
  return matchCount
}

/** Ranks the matching `documents` by word matches. Ties keep their order, which is newest first. */
export function searchRecaps(
  documents: readonly SearchDocument[],
  query: Query,
  { event, days }: SearchFilters
): SearchDocument[] {
  const foldedEvent = event === null ? null : foldText(event)
  const documentsByMatchCount: SearchDocument[][] = []

  for (const document of documents) {
    const { recap, foldedText } = document
    if (days && (recap.dayKey < days.first || recap.dayKey > days.last))
      continue
    const matchCount = countMatches(foldedText, query.terms)
    const isMatch =
      (matchCount > 0 || query.terms.length === 0) &&
      (foldedEvent === null || foldText(recap.event ?? '') === foldedEvent) &&
      query.conditions.every((condition) =>
        recap.highlights.some((highlight) =>
          meetsCondition(highlight, condition)
        )
      )
    if (!isMatch) continue
    documentsByMatchCount[matchCount] ??= []
    documentsByMatchCount[matchCount].push(document)
  }
  return documentsByMatchCount.reverse().flat()
}
