import type { Highlight } from '@/api/generated'

/** A text divided around one marked phrase. */
export interface MarkedText {
  before: string
  phrase: string
  after: string
}

const SENTENCE_END = /[.!?](?=\s|$)|\n/g
const MAX_CONTEXT_LENGTH = 80

/**
 * Locates the phrase of `transcript` that supports `highlight`: its quote, or the text of a
 * product or note. A price's text only names the product, so it is no evidence for the amount.
 */
export function findSourcePhrase(
  transcript: string | null,
  highlight: Pick<Highlight, 'sourceQuote' | 'text' | 'amount'>
): MarkedText | null {
  const quote =
    highlight.sourceQuote ?? (highlight.amount === null ? highlight.text : null)
  if (!transcript || !quote) return null

  // The lookarounds keep "8 dollars" from matching inside "28 dollars" or "2.8 dollars".
  const escapedQuote = quote.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
  const match = new RegExp(
    `(?<![a-z\\d]|\\d[.,])${escapedQuote}(?![.,]?\\d)`,
    'i'
  ).exec(transcript)
  if (!match) return null
  return {
    before: transcript.slice(0, match.index),
    phrase: match[0],
    after: transcript.slice(match.index + match[0].length),
  }
}

/** Shortens `text` to the sentence around its phrase, with an ellipsis where that is too long. */
export function trimToSentence(text: MarkedText): MarkedText {
  const before = (text.before.split(SENTENCE_END).pop() ?? '').trimStart()
  const endIndex = text.after.search(SENTENCE_END)
  const after = (
    endIndex < 0 ? text.after : text.after.slice(0, endIndex + 1)
  ).trimEnd()
  return {
    before:
      before.length > MAX_CONTEXT_LENGTH
        ? before.slice(-MAX_CONTEXT_LENGTH).replace(/^\S*\s/, '…')
        : before,
    phrase: text.phrase,
    after:
      after.length > MAX_CONTEXT_LENGTH
        ? after.slice(0, MAX_CONTEXT_LENGTH).replace(/\s\S*$/, '…')
        : after,
  }
}
