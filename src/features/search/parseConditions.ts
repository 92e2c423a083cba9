import { parseAmountInput } from '@/features/recaps/amountInput'

import type { Condition } from './conditions'
import { EXPONENTS, TOKENS } from './conditionTokens'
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

function readAmount(cursor: Cursor, kind: Condition['kind']): Amount | null {
  const [, currencyBefore, digits, magnitude, currencyAfter] =
    readToken(cursor, TOKENS.amount) ?? []
  // With a decimal point, "1,500" is unambiguous; "1.500" is far more often 1500 than 1.5.
  const input = parseAmountInput(digits ?? '', '.')
  if (!input.isValid && input.cause !== 'ambiguous') return null

  const isMetres = kind === 'moq' && magnitude === 'm'
  const unitMatch = readToken(
    cursor,
    kind === 'moq' ? TOKENS.quantityUnit : TOKENS.perUnit
  )
  return {
    number: input.isValid
      ? input.amount
      : magnitude
        ? input.decimalAmount
        : input.groupedAmount,
    exponent: isMetres ? 0 : (lookUpSingular(EXPONENTS, magnitude) ?? 0),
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

function readCondition(cursor: Cursor): Condition | null {
  const kind = readToken(cursor, TOKENS.moq) ? 'moq' : 'price'
  const isUpperBound = readToken(cursor, TOKENS.upperBound) !== null
  const isLowerBound =
    !isUpperBound && readToken(cursor, TOKENS.lowerBound) !== null
  const hasRangeStart = readToken(cursor, TOKENS.rangeStart) !== null
  const amount = readAmount(cursor, kind)
  if (!amount) return null

  if (isUpperBound) return toCondition(kind, null, amount)
  if (isLowerBound) return toCondition(kind, amount, null)
  if (readToken(cursor, TOKENS.upperBoundSuffix))
    return toCondition(kind, null, amount)
  if (readToken(cursor, TOKENS.lowerBoundSuffix))
    return toCondition(kind, amount, null)

  const rangeEnd =
    readToken(cursor, TOKENS.rangeSeparator) && readAmount(cursor, kind)
  // Without one of these signs, "20-30" can be a booth number or a size.
  const isRange =
    hasRangeStart || kind === 'moq' || amount.currencies || rangeEnd?.currencies
  return rangeEnd && isRange ? toRange(kind, amount, rangeEnd) : null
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
