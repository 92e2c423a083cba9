/** The power of ten that each word applies to the number before it. */
export const EXPONENTS = new Map([
  ['cent', -2],
  ['hundred', 2],
  ['k', 3],
  ['thousand', 3],
  ['万', 4],
  ['lakh', 5],
  ['lac', 5],
  ['लाख', 5],
  ['m', 6],
  ['mn', 6],
  ['million', 6],
  ['cr', 7],
  ['crore', 7],
  ['करोड़', 7],
])

const UNITS =
  `one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/)
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ')

const VALUES = new Map([
  ...UNITS.map((word, index) => [word, index + 1] as const),
  ...TENS.map((word, index) => [word, (index + 2) * 10] as const),
])

const SMALL_NUMBER = `(?:${[...VALUES.keys()].join('|')})(?![a-z])`
const MAGNITUDE = '(?:hundred|thousand|lakh|million|crore)(?![a-z])'
// "And" continues "one hundred and fifty", but separates "one hundred and two hundred".
const AND = String.raw`and (?=${SMALL_NUMBER})(?!\w+ hundred)`

/** The source of a regular expression for an English number in words. */
export const NUMBER_IN_WORDS = `(?:a(?= ${MAGNITUDE})|${SMALL_NUMBER})(?:[ -]${SMALL_NUMBER}| ${MAGNITUDE}(?: ${AND}${SMALL_NUMBER})?)*`

/** Parses a match of `NUMBER_IN_WORDS`. `exponent` is that of a final magnitude, or 0. */
export function parseNumberWords(text: string): {
  number: number
  exponent: number
} {
  let total = 0
  let group = 0
  let exponent = 0
  for (const word of text.split(/[ -]/)) {
    exponent = EXPONENTS.get(word) ?? 0
    if (exponent === 0) {
      group += word === 'a' ? 1 : (VALUES.get(word) ?? 0)
    } else if (word === 'hundred') {
      group *= 100
    } else {
      total += group * 10 ** exponent
      group = 0
    }
  }
  return { number: (total + group) / 10 ** exponent, exponent }
}
