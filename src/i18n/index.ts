export { formatDayKey } from './formatters'
export { LocaleProvider, useFormatters } from './LocaleProvider'
export { useFailureText } from './useFailureText'
