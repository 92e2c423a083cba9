import type { NewRecap } from '@/services/types'

const BOOTH_WORD = '(?:booth|stand|stall|puesto|展位号?|摊位号?|बूथ|स्टॉल)'
const BOOTH_LABEL = new RegExp(
  `^(?:${BOOTH_WORD}\\s*(?:no\\.?|number)?[\\s:#]*|#\\s*)|\\s*号?${BOOTH_WORD}$`,
  'i'
)
const HALL_LABEL = /^hall\s*/i

// A code consists of digits, separators, and Latin letters in runs of at most two.
const CODE_CHARACTERS = /^[a-z\p{Nd}][a-z\p{Nd} .,/–-]{0,15}$/iu
const WORD = /[a-z]{3}/i
const DIGIT = /\p{Nd}/u
// Without a label, one digit followed by a letter is more likely a brand, such as 3M or H2O.
const BRAND_NAME = /^\P{Nd}*\p{Nd}[a-z]+$/iu

function isBoothCode(text: string): boolean {
  return CODE_CHARACTERS.test(text) && DIGIT.test(text) && !WORD.test(text)
}

/** Assigns a booth code, such as "B-214" or "booth 12", to `booth`, and other text to `vendorName`. */
export function parseVendorOrBooth(
  input: string
): Pick<NewRecap, 'vendorName' | 'booth'> {
  const text = input.trim().replace(/\s+/g, ' ')
  const normalizedText = text.normalize('NFKC')
  const code = normalizedText.replace(BOOTH_LABEL, '')
  const hasLabel = code !== normalizedText

  if (isBoothCode(code) && (hasLabel || !BRAND_NAME.test(code))) {
    return { vendorName: null, booth: code.toUpperCase() }
  }
  if (HALL_LABEL.test(code) && isBoothCode(code.replace(HALL_LABEL, ''))) {
    return { vendorName: null, booth: code }
  }
  return { vendorName: text || null, booth: null }
}
