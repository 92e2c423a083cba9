import type { TextRange } from '@/components'

/** One word of a query, in folded form. */
export interface Term {
  /** Matches anywhere, also inside a longer word. */
  word: string
  /** Its singular or irregular plural. These match only at a word's end: "pumps" skips "pumping". */
  otherForms: string[]
  /** The start that all forms share, so that one scan of a text finds them all. */
  prefix: string
}

const INFLECTIONS: [ending: RegExp, replacement: string][] = [
  [/([a-z]{2}[^s])s$/, '$1'],
  [/([a-z](?:s|x|z|ch|sh|o))es$/, '$1'],
  [/([a-z]{2})ies$/, '$1y'],
  [/([a-z]{2})ves$/, '$1f'],
  [/([a-z]{2})ves$/, '$1fe'],
  [/([a-z][^aeiou])y$/, '$1ies'],
  [/([a-z]{2})fe?$/, '$1ves'],
]

export function createTerm(word: string): Term {
  const otherForms = INFLECTIONS.filter(([ending]) => ending.test(word)).map(
    ([ending, replacement]) => word.replace(ending, replacement)
  )
  let prefix = word
  while (!otherForms.every((form) => form.startsWith(prefix)))
    prefix = prefix.slice(0, -1)
  return { word, otherForms, prefix }
}

function isLatinLetter(character = ''): boolean {
  return character >= 'a' && character <= 'z'
}

/** Returns the length of the form of `term` that is at `start`, or 0. */
function getMatchLength(foldedText: string, term: Term, start: number): number {
  if (foldedText.startsWith(term.word, start)) return term.word.length
  const otherForm = term.otherForms.find(
    (form) =>
      foldedText.startsWith(form, start) &&
      !isLatinLetter(foldedText[start + form.length])
  )
  return otherForm?.length ?? 0
}

/** Returns the first `limit` ranges of `foldedText` that match `term`. */
export function findTermRanges(
  foldedText: string,
  term: Term,
  limit: number
): TextRange[] {
  const ranges: TextRange[] = []
  let offset = 0
  while (ranges.length < limit) {
    const start = foldedText.indexOf(term.prefix, offset)
    if (start < 0) break
    const length =
      term.prefix === term.word
        ? term.word.length
        : getMatchLength(foldedText, term, start)
    if (length > 0) ranges.push({ start, end: start + length })
    offset = start + Math.max(length, 1)
  }
  return ranges
}
