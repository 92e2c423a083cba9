import type { Highlight } from '@/api/generated'
import type { TextRange } from '@/components'

const SENTENCE_END = /[.!?](?=\s|$)|\n/
const MAX_CONTEXT_LENGTH = 80

/**
 * Locates the phrase of `transcript` that supports `highlight`: its quote, or the text of a
 * product or note. A price's text only names the product, so it is no evidence for the amount.
 */
export function findSourceRange(
  transcript: string,
  highlight: Pick<Highlight, 'sourceQuote' | 'text' | 'amount'>
): TextRange | null {
  const quote =
    highlight.sourceQuote ?? (highlight.amount === null ? highlight.text : null)
  if (!quote) return null

  // The lookarounds keep "8 dollars" from matching inside "28 dollars" or "2.8 dollars".
  const escapedQuote = quote.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
  const match = new RegExp(
    `(?<![a-z\\d]|\\d[.,])${escapedQuote}(?![.,]?\\d)`,
    'i'
  ).exec(transcript)
  return match && { start: match.index, end: match.index + match[0].length }
}

/** Returns the sentence around `range`, shortened if it is long, and the range within it. */
export function extractSentence(
  transcript: string,
  range: TextRange
): { text: string; range: TextRange } {
  const sentenceStart =
    transcript.slice(0, range.start).split(SENTENCE_END).pop() ?? ''
  const remainder = transcript.slice(range.end)
  const endIndex = remainder.search(SENTENCE_END)
  const sentenceEnd =
    endIndex < 0 ? remainder : remainder.slice(0, endIndex + 1)

  const before =
    sentenceStart.length > MAX_CONTEXT_LENGTH
      ? sentenceStart.slice(-MAX_CONTEXT_LENGTH).replace(/^\S*\s/, '…')
      : sentenceStart.trimStart()
  const after =
    sentenceEnd.length > MAX_CONTEXT_LENGTH
      ? sentenceEnd.slice(0, MAX_CONTEXT_LENGTH).replace(/\s\S*$/, '…')
      : sentenceEnd.trimEnd()
  const phrase = transcript.slice(range.start, range.end)
  return {
    text: before + phrase + after,
    range: { start: before.length, end: before.length + phrase.length },
  }
}
