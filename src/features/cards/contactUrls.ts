import { isValidEmail, normalizeEmail } from '@/features/auth/email'
import { foldText } from '@/features/search/foldText'

const MIN_DIALED_DIGIT_COUNT = 5

const PHONE_NUMBER = /\+?[\s(]*\d[\d\s()./\p{Pd}]*/u
const EXTENSION = /^[\s,(]*(?:ext|x|#|转|分机|内[线線])\D*(\d+)/
// After a whole number, as in "2555 0142/43", a slash starts another line. In "030/1234567" it
// only follows the area code.
const ALTERNATIVE_LINES = /^(\+\d{8,}|\d{7,})\/.*/
// The trunk prefix in "+44 (0)20" is not dialed after a country code.
const TRUNK_PREFIX = /^(\+[\d\s]+)\(0\)/

const WEB_ADDRESS =
  /^(https?:\/\/)?([\p{L}\p{M}\p{N}-]+(?:\.[\p{L}\p{M}\p{N}-]+)+(?::\d+)?(?:[/?#]\S*)?)$/iu

/** Returns the `tel:` URL of a number as printed, or null if `text` holds none. */
export function buildPhoneUrl(text: string): string | null {
  const foldedText = foldText(text)
  const match = PHONE_NUMBER.exec(foldedText)
  if (!match) return null

  const number = match[0]
    .replace(TRUNK_PREFIX, '$1')
    .replace(/[^\d+/]/g, '')
    .replace(ALTERNATIVE_LINES, '$1')
    .replace(/\//g, '')
  if (number.replace('+', '').length < MIN_DIALED_DIGIT_COUNT) return null

  const remainder = foldedText.slice(match.index + match[0].length)
  const extension = EXTENSION.exec(remainder)?.[1]
  return extension ? `tel:${number},${extension}` : `tel:${number}`
}

export function buildEmailUrl(text: string): string | null {
  if (!isValidEmail(text)) return null
  // A local part may contain "?" and "&", which would otherwise add mail headers.
  const parts = normalizeEmail(text).split('@').map(encodeURIComponent)
  return `mailto:${parts.join('@')}`
}

/** Returns null for any scheme but http and https. An address without a scheme gets https. */
export function buildWebsiteUrl(text: string): string | null {
  const match = WEB_ADDRESS.exec(text.normalize('NFKC').trim())
  return match && `${match[1]?.toLowerCase() ?? 'https://'}${match[2]}`
}
