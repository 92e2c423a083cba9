import type { TextRange } from '@/components'

import { foldText } from './foldText'
import { findTermRanges, type Term } from './terms'

// A run of ASCII, which folds to the same length, or one other character with the marks, half-width
// voicing signs and Hangul jamo that combine with it.
const COMBINING = String.raw`[\p{M}\uff9e\uff9f\u1160-\u11ff]`
const CLUSTER = new RegExp(
  String.raw`([ -~]+)(?!${COMBINING})|[^]${COMBINING}*`,
  'gu'
)

/** Folds `text`, and gives for each folded code unit the range of `text` that it came from. */
function foldWithSources(text: string): {
  foldedText: string
  sources: TextRange[]
} {
  let foldedText = ''
  const sources: TextRange[] = []
  for (const { 0: cluster, 1: asciiRun, index } of text.matchAll(CLUSTER)) {
    const foldedCluster = foldText(cluster)
    for (let offset = 0; offset < foldedCluster.length; offset++) {
      sources.push(
        asciiRun
          ? { start: index + offset, end: index + offset + 1 }
          : { start: index, end: index + cluster.length }
      )
    }
    foldedText += foldedCluster
  }
  return { foldedText, sources }
}

/** Sorts ranges and joins those that overlap or touch. */
export function mergeRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = []
  for (const range of [...ranges].sort(
    (first, second) => first.start - second.start
  )) {
    const previous = mergedRanges.at(-1)
    if (previous && range.start <= previous.end)
      previous.end = Math.max(previous.end, range.end)
    else mergedRanges.push({ ...range })
  }
  return mergedRanges
}

/** Returns the ranges of the unfolded `text` that match any term. None splits a character. */
export function markTerms(text: string, terms: Term[]): TextRange[] {
  const { foldedText, sources } = foldWithSources(text)
  return mergeRanges(
    terms
      .flatMap((term) => findTermRanges(foldedText, term, Infinity))
      .map(({ start, end }) => ({
        start: sources[start]!.start,
        end: sources[end - 1]!.end,
      }))
  )
}
