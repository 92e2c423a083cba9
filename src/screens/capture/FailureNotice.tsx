import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { IconName } from '@/components'

import { Notice } from './Notice'

const ICONS = {
  storageFull: 'hard-drive',
  startFailed: 'mic-off',
  interruptedEarly: 'mic-off',
  lost: 'triangle-alert',
} satisfies Record<string, IconName>

interface FailureNoticeProps {
  kind: keyof typeof ICONS
  onRetry(): void
}

/** Explains why there is no recording. */
export function FailureNotice({
  kind,
  onRetry,
}: FailureNoticeProps): ReactElement {
  const { t } = useTranslation('recording')
  return (
    <Notice
      icon={ICONS[kind]}
      title={t(`failure.${kind}.title`)}
      message={t(`failure.${kind}.message`)}
      primaryAction={{ label: t('tryAgain'), icon: 'mic', onPress: onRetry }}
    />
  )
}
