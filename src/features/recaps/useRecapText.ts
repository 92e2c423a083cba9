import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormatters } from '@/i18n'

import { createRecapText } from './recapText'
import type { RecapText } from './recapText'

export function useRecapText(): RecapText {
  const { t } = useTranslation('recaps')
  const formatters = useFormatters()
  return useMemo(() => createRecapText(t, formatters), [t, formatters])
}
