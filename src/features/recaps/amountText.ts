import pluralize from 'pluralize'

import { getDecimalSeparator, parseAmountInput } from './amountInput'

const MAX_FRACTION_DIGITS = 12

/** Unit symbols and collective units, which have no plural form. */
const INVARIANT_UNIT =
  /^([a-z]{1,2}|sqm|sqft|cbm|kwh|gsm|pcs|doz|dozen|gross|each|jin)$/i
const HEAD_NOUN = /(?<=^| )[a-z]+(?= of |$)/i

/** Regions where a bare "$" means the local dollar or peso. 419 is Latin America. */
const LOCAL_DOLLAR_LOCALE =
  /-(419|AG|AR|AU|BB|BM|BN|BR|BS|BZ|CA|CL|CO|CU|DM|DO|FJ|GD|GY|HK|JM|KI|KN|KY|LC|LR|MO|MX|NA|NI|NZ|SB|SG|SR|TT|TW|UY|VC|WS)$/

// Constructing a formatter costs far more than using one, and each list row needs several.
const numberFormats = new Map<string, Intl.NumberFormat>()

function formatNumber(
  amount: number,
  locale: string,
  options: Intl.NumberFormatOptions
): string {
  const key = `${locale} ${JSON.stringify(options)}`
  const format =
    numberFormats.get(key) ??
    new Intl.NumberFormat(locale, {
      ...options,
      maximumFractionDigits: MAX_FRACTION_DIGITS,
    })
  numberFormats.set(key, format)
  return format.format(amount)
}

/** Shows every decimal that `amount` has, whatever the currency's minor unit. */
export function formatMoney(
  amount: number,
  currency: string | null,
  locale: string
): string {
  const text = formatNumber(amount, locale, {
    ...(currency !== null && { style: 'currency', currency }),
    minimumFractionDigits: Number.isInteger(amount) ? 0 : 2,
  })
  return LOCAL_DOLLAR_LOCALE.test(locale) ? text : text.replace('US$', '$')
}

export function formatQuantity(amount: number, locale: string): string {
  return formatNumber(amount, locale, {})
}

/** Returns text that `parseAmountInput` reads back as `amount`. */
export function formatAmountInput(amount: number, locale: string): string {
  const text = formatNumber(amount, locale, { useGrouping: false })
  const parsed = parseAmountInput(text, getDecimalSeparator(locale))
  // A fourth decimal keeps 1.125 from also reading as 1125.
  return parsed.isValid && parsed.amount === amount ? text : `${text}0`
}

/** Extracted units are singular English words. In "box of 12" the first noun takes the plural. */
export function inflectUnit(unit: string, amount: number): string {
  if (amount === 1) return unit
  return unit.replace(HEAD_NOUN, (noun) =>
    INVARIANT_UNIT.test(noun) ? noun : pluralize(noun)
  )
}
