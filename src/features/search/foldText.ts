const NON_ASCII = /[\u0080-\uffff]/

// Accents are dropped from Latin and Greek letters and from Cyrillic "ё" only. In other scripts a
// combining mark changes the letter or the word.
const ACCENTED_LETTER = /([a-zα-ωе])[\u0300-\u036f]+/g

// Arabic vowel signs and tatweel, the soft hyphen, and zero-width and directional characters.
const IGNORED_CHARACTER = /[\u064b-\u065f\u0640\u00ad\u200b-\u200f]/g

const DIGIT_ZEROS = [
  0x0660, // Arabic
  0x06f0, // Persian and Urdu
  0x0966, // Devanagari
  0x09e6, // Bengali
  0x0a66, // Gurmukhi
  0x0ae6, // Gujarati
  0x0be6, // Tamil
  0x0c66, // Telugu
  0x0ce6, // Kannada
  0x0e50, // Thai
]

/** Equivalences that Unicode normalization does not cover. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '\u06cc': '\u064a', // Persian yeh
  '\u06a9': '\u0643', // Persian kaf
  ...Object.fromEntries(
    DIGIT_ZEROS.flatMap((zero) =>
      [...'0123456789'].map((digit, offset) => [
        String.fromCharCode(zero + offset),
        digit,
      ])
    )
  ),
}
const REPLACED_CHARACTER = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g'
)

/**
 * Returns the form in which searches compare text: lower case, without accents or full-width
 * forms, and with ASCII digits. The result's length can differ from that of `text`.
 */
export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) {
    return text.toLowerCase()
  }
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(ACCENTED_LETTER, '$1')
      .replace(IGNORED_CHARACTER, '')
      .replace(REPLACED_CHARACTER, (match) => REPLACEMENTS[match] ?? match)
      // Recomposition prevents a match on part of a Hangul syllable or a voiced kana.
      .normalize('NFC')
  )
}
