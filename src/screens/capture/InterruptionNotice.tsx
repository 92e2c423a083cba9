import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { formatDuration } from '@/features/recaps/recapTime'
import type { StopReason } from '@/features/recording/types'

import { Notice } from './Notice'

interface InterruptionNoticeProps {
  stopReason: Exclude<StopReason, 'requested'>
  durationSec: number
  onOpenRecap(): void
  onRecord(): void
}

export function InterruptionNotice({
  stopReason,
  durationSec,
  onOpenRecap,
  onRecord,
}: InterruptionNoticeProps): ReactElement {
  const { t } = useTranslation('recording')
  return (
    <Notice
      icon={stopReason === 'storageFull' ? 'hard-drive' : 'circle-pause'}
      title={t(`stopped.${stopReason}.title`)}
      message={t(`stopped.${stopReason}.message`, {
        duration: formatDuration(durationSec),
      })}
      primaryAction={{ label: t('stopped.openRecap'), onPress: onOpenRecap }}
      secondaryAction={{
        label: t('stopped.recordRest'),
        icon: 'mic',
        onPress: onRecord,
      }}
    />
  )
}
