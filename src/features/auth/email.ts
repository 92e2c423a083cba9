import { z } from 'zod'

const MAX_EMAIL_LENGTH = 254

/** Lower-cases and trims, and folds the full-width forms that Chinese keyboards produce. */
export function normalizeEmail(text: string): string {
  return text.normalize('NFKC').replaceAll('。', '.').trim().toLowerCase()
}

export function isValidEmail(text: string): boolean {
  return z.email().max(MAX_EMAIL_LENGTH).safeParse(normalizeEmail(text)).success
}
