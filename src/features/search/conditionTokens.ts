import { EXPONENTS, NUMBER_IN_WORDS } from './numberWords'
import { CURRENCIES_BY_NAME } from './queryCurrencies'
import { KNOWN_UNIT_SPELLINGS } from './units'

/** Also accepts the common misspelling "less then". */
function listComparisons(...adjectives: string[]): string[] {
  return adjectives.flatMap((word) => [
    `${word} than`,
    `${word} then`,
    `${word} than or equal to`,
  ])
}

// Each list has English first, then the other interface languages.
const UPPER_BOUND_PHRASES = [
  ...listComparisons('less', 'lower', 'fewer', 'cheaper'),
  ...['under', 'below', 'up to', 'upto', 'at most', 'within', 'max', 'maximum'],
  ...['<', '<=', '≤'],
  ...['menos de', 'hasta', '低于', '少于', '不到', '不超过'],
]
const LOWER_BOUND_PHRASES = [
  ...listComparisons('more', 'higher', 'greater', 'more expensive'),
  ...['over', 'above', 'at least', 'exceeding'],
  ...['>', '>=', '≥'],
  ...['mas de', 'al menos', '高于', '超过', '至少'],
]
const UPPER_BOUND_SUFFIXES = [
  ...['or less', 'or under', 'or below', 'or lower', 'or cheaper'],
  ...['and under', 'and below', 'max', 'maximum', 'at most'],
  ...['o menos', '以下', '以内', 'से कम', 'तक'],
]
const LOWER_BOUND_SUFFIXES = [
  ...['or more', 'or over', 'or above', 'or higher'],
  ...['and over', 'and above', 'and up', '+'],
  ...['o mas', '以上', 'से अधिक', 'से ज़्यादा', 'से ज्यादा', 'से ऊपर'],
]
const APPROXIMATIONS = ['about', 'around', 'approx', 'approximately', '~']
/** A number in one of these is a lead time or a specification, never a price. */
const MEASURES = [
  ...['hour', 'day', 'week', 'month', 'year', '%', 'percent'],
  ...['mm', 'cm', 'inch', 'inches', 'gsm', 'watt', 'kw', 'volt', 'mah'],
  ...KNOWN_UNIT_SPELLINGS,
]
const MOQ_PHRASES = [
  'moq',
  'minimum order quantity',
  'minimum order',
  'minimum quantity',
  'min order',
  'minimum',
]

/** Matches any one phrase, the longest first, and never a part of a Latin word. */
function matchAny(phrases: Iterable<string>, suffix = ''): string {
  const alternatives = [...phrases]
    .sort((first, second) => second.length - first.length)
    .map((phrase) => {
      const start = /^[a-z]/.test(phrase) ? '(?<![a-z])' : ''
      const end = /[a-z]$/.test(phrase) ? `${suffix}(?![a-z])` : ''
      return start + phrase.replace(/[$.+]/g, '\\$&') + end
    })
  return `(?:${alternatives.join('|')})`
}

// The grammar reads folded text in which every run of white space is one space.
const DIGITS = String.raw`(?:\d{1,3}(?: \d{3})+(?!\d)|\.?\d+)(?:[.,]\d+)*`
const MAGNITUDE = matchAny(EXPONENTS.keys(), 's?')
const CURRENCY = matchAny(CURRENCIES_BY_NAME.keys(), 's?')
const KNOWN_UNIT = matchAny(KNOWN_UNIT_SPELLINGS, 's?')
const MOQ = matchAny(MOQ_PHRASES, 's?')
const AMOUNT = `(?:${matchAny(APPROXIMATIONS)} ?)?(?:(${CURRENCY}) ?)?(?:(${DIGITS})|(${NUMBER_IN_WORDS}))(?: ?(${MAGNITUDE}))?(?: ?(${CURRENCY}))?`
// In "925 max 30" the bound belongs to the amount after it.
const NO_AMOUNT_AFTER = String.raw`(?! ?${CURRENCY}? ?\d)`
const PER_UNIT = `(?: per | ?/ ?)(${KNOWN_UNIT}|[a-z]+)| an? (${KNOWN_UNIT})`

/** Sticky patterns: each matches only at its `lastIndex`. */
export const TOKENS = {
  moq: new RegExp(`${MOQ}:?(?: (?:of|is|was))? ?`, 'y'),
  finalMoq: new RegExp(` ?${MOQ}[ ?.]*$`, 'y'),
  negation: /(?:no|not|nothing) /y,
  upperBound: new RegExp(`${matchAny(UPPER_BOUND_PHRASES)} ?`, 'y'),
  lowerBound: new RegExp(`${matchAny(LOWER_BOUND_PHRASES)} ?`, 'y'),
  rangeStart: new RegExp(`${matchAny(['between', 'from', 'entre'])} ?`, 'y'),
  rangeSeparator: new RegExp(
    ` ?${matchAny(['and', 'to', 'y', '-', '–', '&'])} ?`,
    'y'
  ),
  amount: new RegExp(AMOUNT, 'y'),
  perUnit: new RegExp(PER_UNIT, 'y'),
  quantityUnit: new RegExp(` ?(${KNOWN_UNIT})`, 'y'),
  measure: new RegExp(` ?${matchAny(MEASURES, 's?')}`, 'y'),
  upperBoundSuffix: new RegExp(
    ` ?${matchAny(UPPER_BOUND_SUFFIXES)}${NO_AMOUNT_AFTER}`,
    'y'
  ),
  lowerBoundSuffix: new RegExp(
    ` ?${matchAny(LOWER_BOUND_SUFFIXES)}${NO_AMOUNT_AFTER}`,
    'y'
  ),
}
