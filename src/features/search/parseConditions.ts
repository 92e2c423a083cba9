import { parseAmountInput } from '@/features/recaps/amountInput'

import type { Condition } from './conditions'
import { TOKENS } from './conditionTokens'
import { EXPONENTS, parseNumberWords } from './numberWords'
import { CURRENCIES_BY_NAME } from './queryCurrencies'
import { normalizeUnit } from './units'

interface Cursor {
  text: string
  offset: number
}

interface Amount {
  number: number
  exponent: number
  currencies: readonly string[] | undefined
  unit: string | undefined
}

/** Advances the cursor past `token` if the text continues with it. */
function readToken(cursor: Cursor, token: RegExp): RegExpExecArray | null {
  token.lastIndex = cursor.offset
  const match = token.exec(cursor.text)
  if (match) cursor.offset = token.lastIndex
  return match
}

function lookUpSingular<Value>(
  table: ReadonlyMap<string, Value>,
  word = ''
): Value | undefined {
  return table.get(word) ?? table.get(word.replace(/s$/, ''))
}

function parseDigits(digits: string, hasMagnitude: boolean): number | null {
  const input = parseAmountInput(digits, '.')
  if (input.isValid) return input.amount
  if (input.cause !== 'ambiguous') return null
  // "1.500" is far more often 1500 than 1.5, except in "1.500k".
  return hasMagnitude ? input.decimalAmount : input.groupedAmount
}

function readAmount(cursor: Cursor, kind: Condition['kind']): Amount | null {
  const match = readToken(cursor, TOKENS.amount)
  if (!match) return null
  const [, currencyBefore, digits = '', words, magnitude, currencyAfter] = match
  const { number, exponent } = words
    ? parseNumberWords(words)
    : { number: parseDigits(digits, magnitude !== undefined), exponent: 0 }
  if (number === null) return null

  const isMetres = kind === 'moq' && magnitude === 'm'
  const unitMatch = readToken(
    cursor,
    kind === 'moq' ? TOKENS.quantityUnit : TOKENS.perUnit
  )
  return {
    number,
    exponent: isMetres
      ? exponent
      : exponent + (lookUpSingular(EXPONENTS, magnitude) ?? 0),
    currencies: lookUpSingular(
      CURRENCIES_BY_NAME,
      currencyAfter ?? currencyBefore
    ),
    unit: isMetres ? magnitude : (unitMatch?.[1] ?? unitMatch?.[2]),
  }
}

/** Scales in decimal, since 1.1 * 1000 is not exactly 1100 and bounds are inclusive. */
function getValue({ number, exponent }: Amount): number {
  return Number((number * 10 ** exponent).toPrecision(15))
}

function toCondition(
  kind: Condition['kind'],
  lower: Amount | null,
  upper: Amount | null
): Condition {
  const unit = upper?.unit ?? lower?.unit
  return {
    kind,
    min: lower && getValue(lower),
    max: upper && getValue(upper),
    currencies: upper?.currencies ?? lower?.currencies ?? [],
    unit: unit ? normalizeUnit(unit) : null,
  }
}

function toRange(
  kind: Condition['kind'],
  first: Amount,
  second: Amount
): Condition {
  // In "between 2 and 3 lakh" the magnitude applies to both ends.
  const sharesMagnitude = first.exponent === 0 && first.number <= second.number
  const start = sharesMagnitude
    ? { ...first, exponent: second.exponent }
    : first
  return getValue(start) <= getValue(second)
    ? toCondition(kind, start, second)
    : toCondition(kind, second, start)
}

/** A negation swaps the side: "not above 30" is an upper bound. */
function readBoundSide(cursor: Cursor): 'upper' | 'lower' | null {
  const isNegated = readToken(cursor, TOKENS.negation) !== null
  if (readToken(cursor, TOKENS.upperBound)) return isNegated ? 'lower' : 'upper'
  if (readToken(cursor, TOKENS.lowerBound)) return isNegated ? 'upper' : 'lower'
  return null
}

function readBounds(cursor: Cursor, kind: Condition['kind']): Condition | null {
  const side = readBoundSide(cursor)
  const rangeStart = readToken(cursor, TOKENS.rangeStart)?.[0].trim()
  const amount = readAmount(cursor, kind)
  if (!amount) return null

  if (side === 'upper') return toCondition(kind, null, amount)
  if (side === 'lower') return toCondition(kind, amount, null)
  if (readToken(cursor, TOKENS.upperBoundSuffix))
    return toCondition(kind, null, amount)
  if (readToken(cursor, TOKENS.lowerBoundSuffix))
    return toCondition(kind, amount, null)

  const separator = readToken(cursor, TOKENS.rangeSeparator)?.[0].trim()
  const rangeEnd = separator ? readAmount(cursor, kind) : null
  if (!rangeEnd) {
    // "between 20 and" is still being typed. "from $20" is a price, whereas "from 2026" is not.
    const isLowerBound =
      rangeStart === 'between' || (rangeStart && amount.currencies)
    return isLowerBound ? toCondition(kind, amount, null) : null
  }

  // Without one of these signs, "20-30" can be a booth number or a size.
  const isRange =
    rangeStart ||
    separator === 'to' ||
    kind === 'moq' ||
    (amount.currencies ?? rangeEnd.currencies ?? rangeEnd.unit)
  return isRange ? toRange(kind, amount, rangeEnd) : null
}

function readCondition(cursor: Cursor): Condition | null {
  const start = cursor.offset
  const kind = readToken(cursor, TOKENS.moq) ? 'moq' : 'price'
  const condition = readBounds(cursor, kind)
  if (!condition || condition.currencies.length > 0) return condition

  // Without a leading "moq", "under 500 kg moq" and "under 500 pcs" are still minimum orders.
  const moqCursor = { ...cursor, offset: start }
  const moqCondition = readBounds(moqCursor, 'moq')
  if (
    moqCondition &&
    (readToken(moqCursor, TOKENS.finalMoq) || moqCondition.unit === 'piece')
  ) {
    cursor.offset = moqCursor.offset
    return moqCondition
  }
  const isMeasure = condition.unit === null && readToken(cursor, TOKENS.measure)
  return isMeasure ? null : condition
}

/** Joins "over 20" and "under 30" into one range that a single amount has to meet. */
function mergeConditions(
  earlier: Condition | undefined,
  later: Condition
): Condition {
  if (!earlier) return later
  return {
    kind: later.kind,
    min: later.min ?? earlier.min,
    max: later.max ?? earlier.max,
    currencies:
      later.currencies.length > 0 ? later.currencies : earlier.currencies,
    unit: later.unit ?? earlier.unit,
  }
}

/** Takes at most one price and one MOQ condition out of a folded query. */
export function parseConditions(foldedQuery: string): {
  conditions: Condition[]
  remainingText: string
} {
  const text = foldedQuery.replace(/\s+/g, ' ')
  const conditionsByKind = new Map<Condition['kind'], Condition>()
  let remainingText = ''
  let offset = 0

  while (offset < text.length) {
    const cursor = { text, offset }
    const condition = readCondition(cursor)
    if (condition) {
      conditionsByKind.set(
        condition.kind,
        mergeConditions(conditionsByKind.get(condition.kind), condition)
      )
      remainingText += ' '
      offset = cursor.offset
    } else {
      // A condition cannot start inside a word or a number.
      const skippedText =
        /^[a-z\d]+(?:[.,-]\d+)*|^./.exec(text.slice(offset))?.[0] ?? ' '
      remainingText += skippedText
      offset += skippedText.length
    }
  }
  return { conditions: [...conditionsByKind.values()], remainingText }
}
