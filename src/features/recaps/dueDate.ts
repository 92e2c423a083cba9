import { parse } from 'chrono-node/en'
import { parseISO, setHours } from 'date-fns'

import { formatDayKey } from '@/i18n/formatters'

const LEADING_WORDS =
  /^((due|by|before|on|until|till|no later than|the|early|first thing) )+/
const PERIOD = /^(?:within |in |during )?((?:this|next) (?:week|month|year))$/
const NAMED_MONTH = /^(?:in|during) ([a-z]+)$/
/** 3/4 is in March or in April, depending on the speaker's country. */
const NUMERIC_DATE = /^\d{1,2}[/.-]\d{1,2}\b/

/**
 * Resolves a spoken hint, such as "by Friday", against the day of its recap. Returns null unless
 * the whole hint is a date: "a week after the show" must not become a week after the recap.
 */
export function resolveDueDayKey(
  dueHint: string | null,
  recapDayKey: string
): string | null {
  if (dueHint === null) return null
  const phrase = normalizeHint(dueHint)
  if (NUMERIC_DATE.test(phrase)) return null

  // From 6:00 on chrono reads "tomorrow" and "tonight" by the calendar, and "this morning" as today.
  const reference = setHours(parseISO(recapDayKey), 6)
  const [result] = parse(phrase, reference, { forwardDate: true })
  if (result?.text !== phrase) return null

  const dueDayKey = formatDayKey((result.end ?? result.start).date())
  return dueDayKey >= recapDayKey ? dueDayKey : null
}

/** A period such as "next week" is due on its last day. */
function normalizeHint(dueHint: string): string {
  return dueHint
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/^ |[ .!]+$/g, '')
    .replace(LEADING_WORDS, '')
    .replace(/^end of (the )?(week|month|year)$/, 'this $2')
    .replace(/^end of (the )?day$/, 'today')
    .replace(PERIOD, 'end of $1')
    .replace(NAMED_MONTH, 'end of $1')
}
