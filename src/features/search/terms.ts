import type { TextRange } from '@/components'

/** One word of a query, in folded form. */
export interface Term {
  /** Matches anywhere, also inside a longer word. */
  word: string
  /** Its singular or irregular plural. These match only at a word's end: "pumps" skips "pumping". */
  otherForms: string[]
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
  return { word, otherForms }
}

function isLatinLetter(character = ''): boolean {
  return character >= 'a' && character <= 'z'
}

/** Returns up to `limit` ranges of `foldedText` that match `term`, grouped by form. */
export function findTermRanges(
  foldedText: string,
  term: Term,
  limit: number
): TextRange[] {
  const ranges: TextRange[] = []
  for (const form of [term.word, ...term.otherForms]) {
    let start = foldedText.indexOf(form)
    while (start >= 0 && ranges.length < limit) {
      const end = start + form.length
      if (form === term.word || !isLatinLetter(foldedText[end]))
        ranges.push({ start, end })
      start = foldedText.indexOf(form, end)
    }
  }
  return ranges
}
