import { CURRENCIES } from '@/features/recaps/currencies'

/** Folded symbols and words, by the currencies that they can stand for. */
const CURRENCY_NAMES: [currencies: string[], names: string[]][] = [
  [
    ['USD'],
    [
      '$',
      'us$',
      'dollar',
      'us dollar',
      'buck',
      'dolares',
      '美元',
      '美金',
      'डॉलर',
    ],
  ],
  [['EUR'], ['€', 'euro', '欧元', 'यूरो']],
  [['GBP'], ['£', 'pound', 'quid']],
  [['CNY'], ['rmb', 'renminbi', 'yuan', 'kuai', '元', '块', '人民币']],
  [['JPY'], ['yen', '円']],
  [['CNY', 'JPY'], ['¥']],
  [['INR'], ['₹', 'रुपये']],
  [
    ['INR', 'LKR', 'NPR', 'PKR'],
    ['rs', 'rs.', 'rupee'],
  ],
  [['HKD'], ['hk$', 'hk dollar', 'hong kong dollar', '港币']],
  [['SGD'], ['s$', 'singapore dollar']],
  [['AUD'], ['a$', 'australian dollar']],
  [['CAD'], ['c$', 'canadian dollar']],
  [['TWD'], ['nt$', 'taiwan dollar']],
  [['BRL'], ['r$', 'reais']],
  [['KRW'], ['₩', 'won']],
  [['THB'], ['฿', 'baht']],
  [['TRY'], ['₺', 'lira']],
  [['VND'], ['₫', 'dong']],
  [['RUB'], ['₽', 'ruble', 'rouble']],
  [['BDT'], ['৳', 'taka']],
  [['PLN'], ['zl', 'zloty']],
  [['IDR'], ['rp', 'rupiah']],
  [['MYR'], ['ringgit']],
  [['CHF'], ['franc', 'swiss franc']],
  [['ZAR'], ['rand']],
  [['AED', 'MAD'], ['dirham']],
  [['QAR', 'SAR'], ['riyal']],
  [['ARS', 'CLP', 'COP', 'MXN', 'PHP'], ['peso']],
]

/** After an amount these are more likely a product or a filler than an ISO 4217 code. */
const ENGLISH_WORDS = new Set(['all', 'bob', 'cup', 'gel', 'mop', 'pen', 'top'])

/** The ISO 4217 codes for each way of writing a currency in a folded query. */
export const CURRENCIES_BY_NAME: ReadonlyMap<string, readonly string[]> =
  new Map<string, readonly string[]>([
    ...CURRENCIES.map(
      ({ code }) => [code.toLowerCase(), [code]] as const
    ).filter(([name]) => !ENGLISH_WORDS.has(name)),
    ...CURRENCY_NAMES.flatMap(([currencies, names]) =>
      names.map((name) => [name, currencies] as const)
    ),
  ])
