import type { TFunction } from 'i18next'

import { MAX_SHORT_TEXT_LENGTH } from '@/api/limits'

/** Returns a typed value on one line and without control characters, or null if it is blank. */
export function normalizeShortText(text: string): string | null {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim() || null
}

/** Returns the error for a `text` of more than `maxLength` code points. */
export function validateLength(
  t: TFunction<'recapDetail'>,
  text: string,
  maxLength: number
): string | undefined {
  const length = [...text.trim()].length
  return length > maxLength
    ? t('validation.tooLong', { length, maxLength })
    : undefined
}

/** Returns an error for each of `values` that exceeds the short text limit. */
export function validateShortTexts<Name extends string>(
  t: TFunction<'recapDetail'>,
  values: Record<Name, string>
): Partial<Record<Name, string>> {
  const errors: Partial<Record<Name, string>> = {}
  for (const name in values) {
    const error = validateLength(t, values[name], MAX_SHORT_TEXT_LENGTH)
    if (error) errors[name] = error
  }
  return errors
}

/** A save sends only these, so it cannot overwrite a field that changed while the form was open. */
export function selectChangedFields<Fields extends object>(
  initial: NoInfer<Fields>,
  current: Fields
): Partial<Fields> {
  const changed: Partial<Fields> = {}
  for (const name in current) {
    if (current[name] !== initial[name]) changed[name] = current[name]
  }
  return changed
}
