const MAX_EMAIL_LENGTH = 254

// The server's rule, so that no address is refused here that it would accept. A domain may be
// internationalized.
const LOCAL_PART_ATOM = "[a-z0-9!#$%&'*+/=?^_`{|}~-]+"
const DOMAIN_LABEL_END = '(?:[\\p{L}\\p{M}\\p{N}-]{0,61}[\\p{L}\\p{M}\\p{N}])'
const EMAIL_PATTERN = new RegExp(
  `^(?=[^@]{1,64}@)${LOCAL_PART_ATOM}(?:\\.${LOCAL_PART_ATOM})*` +
    `@(?:[\\p{L}\\p{N}]${DOMAIN_LABEL_END}?\\.)+\\p{L}${DOMAIN_LABEL_END}$`,
  'u'
)

/**
 * Lower-cases and trims, removes the invisible direction marks of pasted text, and folds the
 * full-width forms that East Asian keyboards produce.
 */
export function normalizeEmail(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/。/g, '.')
    .trim()
    .toLowerCase()
}

export function isValidEmail(text: string): boolean {
  const email = normalizeEmail(text)
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email)
}
