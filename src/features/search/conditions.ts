import type { Highlight } from '@/api/generated'

import { normalizeUnit } from './units'

/** Inclusive bounds on the amount of a price or a minimum order. */
export interface Condition {
  kind: 'price' | 'moq'
  min: number | null
  max: number | null
  /** ISO 4217 codes; a symbol such as "¥" stands for several. Empty for any currency. */
  currencies: readonly string[]
  unit: string | null
}

/** A highlight that states no currency or no unit is not excluded by one in the condition. */
export function meetsCondition(
  highlight: Highlight,
  condition: Condition
): boolean {
  const { kind, amount, currency, unit } = highlight
  return (
    kind === condition.kind &&
    amount !== null &&
    amount >= (condition.min ?? -Infinity) &&
    amount <= (condition.max ?? Infinity) &&
    (currency === null ||
      condition.currencies.length === 0 ||
      condition.currencies.includes(currency)) &&
    // A prefix is enough, so that results stay while "per carat" is being typed.
    (unit === null ||
      condition.unit === null ||
      normalizeUnit(unit).startsWith(condition.unit))
  )
}
