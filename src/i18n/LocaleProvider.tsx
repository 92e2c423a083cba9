import { createContext, useContext, useMemo } from 'react'
import type { PropsWithChildren, ReactElement } from 'react'
import { I18nextProvider } from 'react-i18next'

import type { DeviceLocale } from '@/device'

import { createI18n } from './createI18n'
import { createFormatters } from './formatters'
import type { Formatters } from './formatters'

const FormattersContext = createContext<Formatters | null>(null)

export function LocaleProvider({
  locale,
  children,
}: PropsWithChildren<{ locale: DeviceLocale }>): ReactElement {
  const i18n = useMemo(() => createI18n(locale.languageTags), [locale])
  const formatters = useMemo(() => createFormatters(locale), [locale])
  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  )
}

export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext)
  if (!formatters)
    throw new Error('useFormatters must be called inside LocaleProvider.')
  return formatters
}
