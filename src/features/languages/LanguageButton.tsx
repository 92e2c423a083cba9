import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { StyleProp, ViewStyle } from 'react-native'

import { PanelSecondaryButton } from '@/components'

import { useLanguageName } from './useLanguageName'

interface LanguageButtonProps {
  tag: string
  onPress(): void
  style?: StyleProp<ViewStyle>
}

export function LanguageButton({
  tag,
  ...props
}: LanguageButtonProps): ReactElement {
  const { t } = useTranslation('languages')
  const name = useLanguageName(tag)
  return (
    <PanelSecondaryButton
      {...props}
      icon="languages"
      label={name}
      aria-label={`${t('title')}, ${name}`}
      hasChevron
    />
  )
}
