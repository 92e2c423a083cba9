import { data as isoCurrencies } from 'currency-codes'

import { foldText } from '@/features/search/foldText'

export interface Currency {
  code: string
  name: string
  /** Folded: the code, the name, the countries and common aliases. */
  searchText: string
}

/** Listed first, in this order, with the aliases that ISO 4217 lacks. */
const COMMON_CURRENCIES = new Map([
  ['USD', '$ usa dólar 美元 डॉलर'],
  ['EUR', '€ 欧元 यूरो'],
  ['CNY', '¥ rmb chinese 人民币 युआन'],
  ['INR', '₹ rupia 卢比 रुपया'],
  ['HKD', '$ 港币 港元'],
  ['GBP', '£ british uk libra 英镑'],
  ['JPY', '¥ japanese 日元'],
  ['AED', 'dubai'],
  ['THB', '฿ 泰铢'],
])

/** Units of account and test codes, in which nobody quotes a price. */
const NON_TRADE_CODE =
  /^(X(A[GU]|B.|DR|P[DT]|SU|TS|UA|XX)|BOV|CH[EW]|CLF|COU|MXV|USN|UY[IW])$/

const ALL_CURRENCIES: Currency[] = isoCurrencies
  .filter(({ code }) => !NON_TRADE_CODE.test(code))
  .map(({ code, currency, countries }) => ({
    code,
    name: currency.trim(),
    searchText: foldText(
      [code, currency, ...countries, COMMON_CURRENCIES.get(code)].join(' ')
    ),
  }))

export const CURRENCIES: readonly Currency[] = [
  ...[...COMMON_CURRENCIES.keys()].flatMap((commonCode) =>
    ALL_CURRENCIES.filter(({ code }) => code === commonCode)
  ),
  ...ALL_CURRENCIES.filter(({ code }) => !COMMON_CURRENCIES.has(code)),
]

/** Returns the currencies that contain every word of `query`, an exact code first. */
export function searchCurrencies(query: string): Currency[] {
  const words = foldText(query).trim().split(/\s+/)
  const queryCode = query.trim().toUpperCase()
  const matches = CURRENCIES.filter(({ searchText }) =>
    words.every((word) => searchText.includes(word))
  )
  return [
    ...matches.filter(({ code }) => code === queryCode),
    ...matches.filter(({ code }) => code !== queryCode),
  ]
}
