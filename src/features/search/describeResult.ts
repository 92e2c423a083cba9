import type { Highlight } from '@/api/generated'
import { hasAmount, type AmountHighlight } from '@/features/recaps/highlights'
import { findSourceRange } from '@/features/recaps/sourceQuote'

import { meetsCondition, type Condition } from './conditions'
import { createExcerpt, type Excerpt } from './excerpt'
import { foldText } from './foldText'
import { markTerms, mergeRanges } from './markTerms'
import type { Query } from './parseQuery'
import { listExcerptTexts, type SearchDocument } from './searchIndex'
import { findTermRanges, type Term } from './terms'

export interface ResultDescription {
  /** The price that meets the query's condition and fits its words best. */
  price: AmountHighlight | undefined
  /** The MOQ, chosen like the price, and what the price is for. */
  chips: Highlight[]
  excerpt: Excerpt
  /** The excerpt is from the original transcript, whose direction follows the recap's language. */
  isFromOriginal: boolean
}

/** Returns the first of the candidates whose text has the most query words. */
function findBestMatch<Candidate>(
  candidates: Candidate[],
  getText: (candidate: Candidate) => string,
  terms: Term[]
): Candidate | undefined {
  const termCounts = candidates.map((candidate) => {
    const foldedText = foldText(getText(candidate))
    return terms.filter(
      (term) => findTermRanges(foldedText, term, 1).length > 0
    ).length
  })
  return candidates[termCounts.indexOf(Math.max(...termCounts))]
}

function selectAmount(
  { recap }: SearchDocument,
  query: Query,
  kind: Condition['kind']
): AmountHighlight | undefined {
  const condition = query.conditions.find(
    (candidate) => candidate.kind === kind
  )
  const candidates = recap.highlights
    .filter(hasAmount)
    .filter((highlight) =>
      condition ? meetsCondition(highlight, condition) : highlight.kind === kind
    )
  return findBestMatch(candidates, ({ text }) => text, query.terms)
}

/** Returns what `price` is for as a product, or without a price the product that fits best. */
function selectProduct(
  { recap }: SearchDocument,
  query: Query,
  price: AmountHighlight | undefined
): Highlight | undefined {
  if (price?.text)
    return { ...price, kind: 'product', amount: null, amountVerified: true }
  const products = recap.highlights.filter(({ kind }) => kind === 'product')
  return findBestMatch(products, ({ text }) => text, query.terms)
}

/** Works out what a result's row shows. It is too slow for every result, so rows call it. */
export function describeResult(
  document: SearchDocument,
  query: Query
): ResultDescription {
  const price = selectAmount(document, query, 'price')
  const moq = selectAmount(document, query, 'moq')
  const text =
    findBestMatch(
      listExcerptTexts(document),
      (candidate) => candidate,
      query.terms
    ) ?? ''
  const isEnglish = text === document.recap.transcriptEnglish

  const [firstCondition] = query.conditions
  const matchedAmount = firstCondition && { price, moq }[firstCondition.kind]
  const quoteRange =
    isEnglish && matchedAmount && findSourceRange(text, matchedAmount)
  const quoteRanges = quoteRange ? [quoteRange] : []
  const termRanges = markTerms(text, query.terms)

  return {
    price,
    chips: [moq, selectProduct(document, query, price)].filter(
      (chip) => chip !== undefined
    ),
    excerpt: createExcerpt(
      text,
      mergeRanges([...termRanges.slice(0, 1), ...quoteRanges]),
      mergeRanges([...termRanges, ...quoteRanges])
    ),
    isFromOriginal: !isEnglish && text === document.recap.transcriptOriginal,
  }
}
