import { foldText } from '@/features/search/foldText'

type DecimalSeparator = '.' | ','

export type InvalidAmountInput =
  | {
      isValid: false
      cause: 'notANumber' | 'negative' | 'tooLarge' | 'misplacedSeparator'
    }
  | {
      isValid: false
      cause: 'ambiguous'
      groupedAmount: number
      decimalAmount: number
    }

type AmountInput = { isValid: true; amount: number } | InvalidAmountInput

const MAX_AMOUNT = 1e12

const WESTERN_GROUPING = /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*$/
const INDIAN_GROUPING = /^[1-9]\d?(,\d{2})+,\d{3}$/
/** One separator before three digits, as in 1.250, can be a thousands or a decimal separator. */
const TWO_READINGS = /^[1-9]\d{0,2}([.,])\d{3}$/

export function getDecimalSeparator(locale: string): DecimalSeparator {
  return (0.5).toLocaleString(locale).includes(',') ? ',' : '.'
}

/**
 * Parses a typed amount in any common convention. `decimalSeparator` is the user's own: before
 * three digits, the other separator groups thousands, and this one is reported as ambiguous.
 */
export function parseAmountInput(
  text: string,
  decimalSeparator: DecimalSeparator
): AmountInput {
  const input = normalizeInput(text)
  if (/^[-−]\s*[\d.,]/.test(input)) return { isValid: false, cause: 'negative' }
  if (!/^[\d., ]+$/.test(input) || !/\d/.test(input)) {
    return { isValid: false, cause: 'notANumber' }
  }
  if (TWO_READINGS.exec(input)?.[1] === decimalSeparator) {
    return {
      isValid: false,
      cause: 'ambiguous',
      groupedAmount: Number(removeSeparators(input)),
      decimalAmount: Number(input.replace(',', '.')),
    }
  }
  const amount = isInteger(input)
    ? Number(removeSeparators(input))
    : parseDecimal(input)
  if (amount === null) return { isValid: false, cause: 'misplacedSeparator' }
  if (amount > MAX_AMOUNT) return { isValid: false, cause: 'tooLarge' }
  return { isValid: true, amount }
}

function normalizeInput(text: string): string {
  return foldText(text)
    .replace(/[٫。]/g, '.')
    .replace(/[\s'٬]+/g, ' ')
    .trim()
}

function isInteger(input: string): boolean {
  return (
    /^\d+$/.test(input) ||
    WESTERN_GROUPING.test(input) ||
    INDIAN_GROUPING.test(input)
  )
}

function parseDecimal(input: string): number | null {
  const index = Math.max(input.lastIndexOf('.'), input.lastIndexOf(','))
  if (index < 0) return null
  const integerPart = input.slice(0, index) || '0'
  const fractionPart = input.slice(index + 1)
  const isWellFormed =
    isInteger(integerPart) &&
    !integerPart.includes(input.charAt(index)) &&
    /^\d*$/.test(fractionPart)
  return isWellFormed
    ? Number(`${removeSeparators(integerPart)}.${fractionPart}`)
    : null
}

function removeSeparators(input: string): string {
  return input.replace(/\D/g, '')
}
