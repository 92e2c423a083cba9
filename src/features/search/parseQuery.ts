import type { Condition } from './conditions'
import { FILLER_WORDS, isPartialConditionWord } from './fillerWords'
import { foldText } from './foldText'
import { markTerms } from './markTerms'
import { parseConditions } from './parseConditions'
import { createTerm, type Term } from './terms'

export interface Query {
  terms: Term[]
  conditions: Condition[]
}

export const MAX_QUERY_LENGTH = 200

// A comma between digits belongs to a number, and Chinese punctuation has no space after it.
const WORD_SEPARATOR = /[\s、。;?!]+|,(?!\d)/
const EDGE_PUNCTUATION = /^[\p{P}\p{S}]+|[\p{P}\p{S}]+$/gu

export function parseQuery(text: string): Query {
  const { conditions, remainingText } = parseConditions(
    foldText(text.slice(0, MAX_QUERY_LENGTH))
  )
  const allWords = remainingText
    .split(WORD_SEPARATOR)
    .map((word) => word.replace(EDGE_PUNCTUATION, ''))
    .filter((word) => word !== '')
  // The word under the cursor. Without this rule "silk und" would briefly match nothing.
  const unfinishedWord = / ([a-z]+)$/.exec(remainingText)?.[1]
  const contentWords = allWords.filter(
    (word) =>
      !FILLER_WORDS.has(word) &&
      !(word === unfinishedWord && isPartialConditionWord(word))
  )
  // A query of fillers alone, such as "can" or the "an" of "Anong", is searched as typed.
  const words =
    contentWords.length > 0 || conditions.length > 0 ? contentWords : allWords
  const uniqueWords = new Set(words.map((word) => word.replace(/(.)'s$/, '$1')))
  return { terms: [...uniqueWords].map(createTerm), conditions }
}

export function isEmptyQuery({ terms, conditions }: Query): boolean {
  return terms.length === 0 && conditions.length === 0
}

/** Returns the searched words of `text` as the user spelled them, without its conditions. */
export function removeConditions(text: string): string {
  return parseQuery(text)
    .terms.map((term) => {
      const [range] = markTerms(text, [term])
      return range ? text.slice(range.start, range.end) : term.word
    })
    .join(' ')
}
