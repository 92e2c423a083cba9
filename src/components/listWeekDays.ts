import { eachDayOfInterval, endOfWeek, startOfWeek } from 'date-fns'

/** Regions whose week starts on Sunday. Hermes has no `Intl.Locale.getWeekInfo`. */
const SUNDAY_FIRST_LOCALE = /^hi\b|-(US|CA|MX|CO|PE|IN|PH|SG|HK|TW|ZA)\b/

/** Lists the seven days of the week that contains `day`, in the order usual for `locale`. */
export function listWeekDays(day: Date, locale: string): Date[] {
  const weekStartsOn = SUNDAY_FIRST_LOCALE.test(locale) ? 0 : 1
  return eachDayOfInterval({
    start: startOfWeek(day, { weekStartsOn }),
    end: endOfWeek(day, { weekStartsOn }),
  })
}
