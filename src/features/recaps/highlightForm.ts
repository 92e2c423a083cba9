import type { TFunction } from 'i18next'

import type { HighlightKind } from '@/api/generated'
import type { HighlightFields } from '@/services/types'

import { getDecimalSeparator, parseAmountInput } from './amountInput'
import type { InvalidAmountInput } from './amountInput'
import { formatAmountInput } from './amountText'
import { isAmountKind } from './highlights'
import { normalizeShortText, validateShortTexts } from './textFields'

export interface HighlightFormValues {
  kind: HighlightKind
  text: string
  amount: string
  currency: string | null
  unit: string
}

type HighlightFormErrors = Partial<Record<keyof HighlightFormValues, string>>

export function createHighlightFormValues(
  { kind, text, amount, currency, unit }: HighlightFields,
  locale: string
): HighlightFormValues {
  return {
    kind,
    text,
    amount: amount === null ? '' : formatAmountInput(amount, locale),
    currency,
    unit: unit ?? '',
  }
}

/** A highlight needs a description or an amount: "Price on request" has no number. */
export function validateHighlightForm(
  t: TFunction<'recapDetail'>,
  { kind, text, amount, unit }: HighlightFormValues,
  locale: string
): HighlightFormErrors {
  const hasText = normalizeShortText(text) !== null
  if (!isAmountKind(kind)) {
    return hasText
      ? validateShortTexts(t, { text })
      : { text: t('validation.descriptionRequired') }
  }
  const errors: HighlightFormErrors = validateShortTexts(t, { text, unit })
  if (amount.trim() === '') {
    return hasText
      ? errors
      : { ...errors, amount: t('validation.amountRequired') }
  }
  const input = parseAmountInput(amount, getDecimalSeparator(locale))
  return input.isValid
    ? errors
    : { ...errors, amount: describeInvalidAmount(t, input, locale) }
}

/** Converts valid `values`. `defaultText` stands in for an empty description. */
export function createHighlightFields(
  values: HighlightFormValues,
  defaultText: string,
  locale: string
): HighlightFields {
  const { kind, currency } = values
  const text = normalizeShortText(values.text) ?? defaultText
  if (!isAmountKind(kind)) {
    return { kind, text, amount: null, currency: null, unit: null }
  }
  const input = parseAmountInput(values.amount, getDecimalSeparator(locale))
  // The unit is shown after a slash, so a typed "per" or "/" would be doubled.
  const unit = normalizeShortText(values.unit.replace(/^\s*(per\s|\/)/i, ''))
  return {
    kind,
    text,
    amount: input.isValid ? input.amount : null,
    currency,
    unit,
  }
}

function describeInvalidAmount(
  t: TFunction<'recapDetail'>,
  input: InvalidAmountInput,
  locale: string
): string {
  if (input.cause !== 'ambiguous') return t(`validation.${input.cause}`)
  return t('validation.ambiguous', {
    grouped: formatAmountInput(input.groupedAmount, locale),
    decimal: formatAmountInput(input.decimalAmount, locale),
  })
}
