import type { Highlight, HighlightKind } from '@/api/generated'

export const HIGHLIGHT_KINDS: readonly HighlightKind[] = [
  'price',
  'moq',
  'product',
  'note',
]

const KEY_HIGHLIGHT_COUNT = 2

/** The start of an MOQ's text that only restates its amount, as in "MOQ 500 kg per colour". */
const RESTATED_MOQ =
  /^(moq|minimum order( quantity| value)?)\b:?\s*((\p{Sc}|[a-z]{3} )?\d[\d.,]*( (?!per\b|of\b|for\b)[a-z]+)?)?[,:]?\s*/iu

export type AmountHighlight = Highlight & { amount: number }

export function isAmountKind(kind: HighlightKind): boolean {
  return kind === 'price' || kind === 'moq'
}

export function hasAmount(highlight: Highlight): highlight is AmountHighlight {
  return isAmountKind(highlight.kind) && highlight.amount !== null
}

/** Returns what an amount is for, such as "Ceylon sapphire" or "per colour"; it can be empty. */
export function getAmountSubject({ kind, text }: AmountHighlight): string {
  return kind === 'moq' ? text.replace(RESTATED_MOQ, '') : text
}

/** Orders by kind, as in `HIGHLIGHT_KINDS`, keeping the spoken order within a kind. */
export function orderHighlights(highlights: readonly Highlight[]): Highlight[] {
  return HIGHLIGHT_KINDS.flatMap((kind) =>
    highlights.filter((highlight) => highlight.kind === kind)
  )
}

/**
 * Selects the two highlights of a list row: the first price and the first MOQ where they exist.
 * An unverified amount takes precedence, so that the row shows that the recap needs a check.
 */
export function selectKeyHighlights(
  highlights: readonly Highlight[]
): Highlight[] {
  const ordered = orderHighlights(highlights)
  const byPriority = new Set([
    ordered.find(({ amountVerified }) => !amountVerified),
    ordered.find(({ kind }) => kind === 'price'),
    ordered.find(({ kind }) => kind === 'moq'),
    ...ordered,
  ])
  byPriority.delete(undefined)
  const selected = [...byPriority].slice(0, KEY_HIGHLIGHT_COUNT)
  return ordered.filter((highlight) => selected.includes(highlight))
}
