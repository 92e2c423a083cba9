const GRAMMAR_WORDS = `a about all also am an and any anybody anyone anything are around as at be been but by
  can could did do does doing for from had has have having he her his how i i'd i'm i've in is it it's its me much my
  of on one ones or our please she so some somebody someone something that that's the their them there
  these they this those to us was we were what what's when where which who who's whom whose will with
  would you`

/** Verbs and nouns that describe the search or any booth visit, rather than one recap. */
const SEARCH_WORDS = `booth buy carried carries carry charge charged charges charging companies company
  cost costing costs find get give got guy guys list look looking make makes making
  manufactures meet met need offer offered offering offers price priced prices quote quoted quotes
  quoting recap recaps remember saw search see sell seller sellers selling sells show showed showing
  sold supplier suppliers supplies supply supplying talked tell vendor vendors visited want`

/** Parts of a condition that is still being typed, or that restrict nothing. */
const CONDITION_WORDS = `above apiece below between cheap cheaper cheapest each least less more most over per than under up`

export const FILLER_WORDS: ReadonlySet<string> = new Set(
  [GRAMMAR_WORDS, SEARCH_WORDS, CONDITION_WORDS].flatMap((words) =>
    words.split(/\s+/)
  )
)

const BOUND_WORDS = [
  'above',
  'below',
  'between',
  'less',
  'over',
  'than',
  'under',
]
const MIN_PARTIAL_WORD_LENGTH = 3

/** Tells whether `word` is a condition word in the middle of being typed, such as "und". */
export function isPartialConditionWord(word: string): boolean {
  return (
    word.length >= MIN_PARTIAL_WORD_LENGTH &&
    BOUND_WORDS.some((candidate) => candidate.startsWith(word))
  )
}
