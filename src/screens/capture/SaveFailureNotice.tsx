import { useEffect, useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useToast } from '@/components'
import { useRecordingController } from '@/features/recording/RecordingProvider'
import { useRecords } from '@/services/hooks'

import { Notice } from './Notice'

interface SaveFailureNoticeProps {
  recapId: string
  onSaved(recapId: string): void
}

export function SaveFailureNotice({
  recapId,
  onSaved,
}: SaveFailureNoticeProps): ReactElement {
  const { t } = useTranslation('recording')
  const controller = useRecordingController()
  const showToast = useToast()
  const [isRetrying, setIsRetrying] = useState(false)

  // Recovery can also save the recap, when the user returns from freeing space.
  const isSaved = useRecords(({ recaps }) => recaps.has(recapId))
  useEffect(() => {
    if (isSaved) {
      onSaved(recapId)
    }
  }, [isSaved, onSaved, recapId])

  async function retrySave() {
    setIsRetrying(true)
    const results = await controller.recover()
    setIsRetrying(false)
    if (!results.some(({ kind }) => kind === 'saved')) {
      showToast(t('saveFailed.retryFailed'), 'warning')
    }
  }

  return (
    <Notice
      icon="hard-drive"
      title={t('saveFailed.title')}
      message={t('saveFailed.message')}
      primaryAction={{
        label: t('tryAgain'),
        icon: 'rotate-cw',
        isLoading: isRetrying,
        onPress: retrySave,
      }}
    />
  )
}
