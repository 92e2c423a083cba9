import { foldText } from './foldText'

/** Each unit with its other spellings, all in the singular. */
const UNIT_SPELLINGS = {
  carat: ['ct', 'karat'],
  gram: ['g', 'gm', 'gramme'],
  kilogram: ['kg', 'kilo'],
  tonne: ['ton', 'mt'],
  pound: ['lb'],
  ounce: ['oz'],
  metre: ['m', 'meter', 'mtr'],
  'square metre': ['sqm', 'm2', 'square meter'],
  yard: ['yd'],
  foot: ['ft', 'feet'],
  litre: ['l', 'liter'],
  piece: ['pc', 'unit', 'item'],
  pair: [],
  set: [],
  dozen: ['doz'],
  roll: [],
  strand: [],
  carton: ['ctn'],
}

const UNITS_BY_SPELLING = new Map(
  Object.entries(UNIT_SPELLINGS).flatMap(([unit, spellings]) =>
    [unit, ...spellings].map((spelling) => [spelling, unit] as const)
  )
)

export const KNOWN_UNIT_SPELLINGS = [...UNITS_BY_SPELLING.keys()]

/** Returns one spelling for all forms of a unit, such as "kilogram" for "KGs". */
export function normalizeUnit(text: string): string {
  // Most stored units are already in a known spelling, and a search normalizes thousands.
  const knownUnit = UNITS_BY_SPELLING.get(text)
  if (knownUnit) return knownUnit
  const singular = foldText(text).replace(/([^s])s$/, '$1')
  return UNITS_BY_SPELLING.get(singular) ?? singular
}
