import { useTranslation } from 'react-i18next'

import { formatMoney, formatQuantity } from '@/features/recaps/amountText'
import { useRecapText } from '@/features/recaps/useRecapText'
import { useFormatters } from '@/i18n'

import type { Condition } from './conditions'

/** Returns a function that describes a condition, as in "Price ≤ $30 / carat" or "MOQ 50–200". */
export function useConditionLabel(): (condition: Condition) => string {
  const { t } = useTranslation('recaps')
  const { locale } = useFormatters()
  const { getUnitName } = useRecapText()

  return ({ kind, min, max, currencies, unit }) => {
    const [firstCurrency, ...otherCurrencies] = currencies
    const isAmbiguous = otherCurrencies.length > 0
    const formatAmount = (amount: number) =>
      firstCurrency && !isAmbiguous
        ? formatMoney(amount, firstCurrency, locale)
        : formatQuantity(amount, locale)
    const bounds = [min, max].filter((bound) => bound !== null)
    const unitText =
      unit &&
      (kind === 'price'
        ? `/ ${getUnitName(unit, 1)}`
        : getUnitName(unit, max ?? min ?? 0))

    return [
      t(`kind.${kind}`),
      min === null && '≤',
      max === null && '≥',
      bounds.map(formatAmount).join('–'),
      isAmbiguous && currencies.join(', '),
      unitText,
    ]
      .filter(Boolean)
      .join(' ')
  }
}
