import { format, isThisYear, isToday, isYesterday, parseISO } from 'date-fns'
import type { Locale } from 'date-fns'
import { enUS } from 'date-fns/locale/en-US'
import { es } from 'date-fns/locale/es'
import { hi } from 'date-fns/locale/hi'
import { zhCN } from 'date-fns/locale/zh-CN'

import type { DeviceLocale } from '@/device'

import { resolveInterfaceLocale } from './createI18n'
import { resources } from './resources'
import type { InterfaceLanguage } from './resources'

const DAY_FIRST_PATTERNS = {
  day: 'EEE d MMM',
  dayWithYear: 'EEE d MMM yyyy',
  date: 'd MMM yyyy',
  fullDay: 'PPPP',
  month: 'LLLL yyyy',
  time12: 'h:mm a',
}

const DATE_FORMATS: Record<
  InterfaceLanguage,
  { locale: Locale; patterns: typeof DAY_FIRST_PATTERNS }
> = {
  en: {
    locale: enUS,
    patterns: { ...DAY_FIRST_PATTERNS, fullDay: 'EEEE d MMMM yyyy' },
  },
  es: {
    locale: es,
    // "mar" is both Tuesday and March, so a comma separates the weekday.
    patterns: {
      ...DAY_FIRST_PATTERNS,
      day: 'EEE, d MMM',
      dayWithYear: 'EEE, d MMM yyyy',
    },
  },
  hi: {
    locale: hi,
    patterns: { ...DAY_FIRST_PATTERNS, fullDay: 'EEEE, d MMMM yyyy' },
  },
  zh: {
    locale: zhCN,
    patterns: {
      day: 'M月d日 EEE',
      dayWithYear: 'yyyy年M月d日 EEE',
      date: 'yyyy年M月d日',
      fullDay: 'PPPP',
      month: 'yyyy年M月',
      time12: 'ah:mm',
    },
  },
}

/** A `Date`, an ISO timestamp, or a `dayKey`, which is read as a local day. */
type DateInput = Date | string

export interface Formatters {
  language: InterfaceLanguage
  /** The BCP-47 tag to pass to `Intl`. */
  locale: string
  /** "Wed 10 Mar", with the year if it is not the current one. */
  formatDay(date: DateInput): string
  /** "Today", "Yesterday", or null for any other day. */
  formatRelativeDay(date: DateInput): string | null
  /** "Today", "Yesterday", "Wed 10 Mar", or in another year "18 Nov 2026". */
  formatDayLabel(date: DateInput): string
  /** "10 Mar 2027" */
  formatDate(date: DateInput): string
  /** "Wednesday 10 March 2027" */
  formatFullDay(date: DateInput): string
  /** "March 2027", capitalized as a heading. */
  formatMonth(date: DateInput): string
  /** "Wed" */
  formatWeekday(date: DateInput): string
  /** "14:58" or "2:58 PM", following the phone's clock setting. */
  formatTime(date: DateInput): string
  formatNumber(value: number): string
}

function parseDate(date: DateInput): Date {
  return typeof date === 'string' ? parseISO(date) : date
}

export function formatDayKey(date: Date): string {
  return format(date, 'yyyy-MM-dd')
}

export function createFormatters({
  languageTags,
  uses24HourClock,
}: DeviceLocale): Formatters {
  const { language, tag } = resolveInterfaceLocale(languageTags)
  const { locale, patterns } = DATE_FORMATS[language]
  const { today, yesterday } = resources[language].common
  const numberFormat = new Intl.NumberFormat(tag)
  const formatWith = (pattern: string) => (date: DateInput) =>
    format(parseDate(date), pattern, { locale })
  const formatByYear = (date: DateInput, otherYearPattern: string) =>
    formatWith(isThisYear(parseDate(date)) ? patterns.day : otherYearPattern)(
      date
    )

  function formatRelativeDay(date: DateInput) {
    if (isToday(parseDate(date))) return today
    return isYesterday(parseDate(date)) ? yesterday : null
  }

  return {
    language,
    locale: tag,
    formatDay: (date) => formatByYear(date, patterns.dayWithYear),
    formatRelativeDay,
    formatDayLabel: (date) =>
      formatRelativeDay(date) ?? formatByYear(date, patterns.date),
    formatDate: formatWith(patterns.date),
    formatFullDay: formatWith(patterns.fullDay),
    formatMonth: (date) =>
      formatWith(patterns.month)(date).replace(/^./, (initial) =>
        initial.toUpperCase()
      ),
    formatWeekday: formatWith('EEE'),
    formatTime: formatWith(uses24HourClock ? 'HH:mm' : patterns.time12),
    formatNumber: (value) => numberFormat.format(value),
  }
}
