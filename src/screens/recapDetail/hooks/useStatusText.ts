import { useTranslation } from 'react-i18next'

import { useLanguageName } from '@/features/languages/useLanguageName'
import { useRecapText } from '@/features/recaps/useRecapText'
import { useFailureText } from '@/i18n'
import { useSyncState } from '@/services/hooks'
import type { RecapView } from '@/services/records'

export function useStatusTitle(recap: RecapView): string {
  const { t } = useTranslation('recapDetail')
  const { getFailureTitle } = useRecapText()
  return recap.status === 'failed'
    ? getFailureTitle(recap)
    : t(`progress.title.${recap.status}`)
}

/** Explains why `recap` is waiting or has failed. A step that is simply running needs no message. */
export function useStatusMessage(recap: RecapView): string | null {
  const { t } = useTranslation('recapDetail')
  const getFailureText = useFailureText()
  const language = useLanguageName(recap.language)
  const isOnline = useSyncState((state) => state.isOnline)

  function describeFailure() {
    if (recap.failedStep === 'uploading') {
      return getFailureText({
        code: recap.errorCode,
        message: recap.errorMessage,
      })
    }
    switch (recap.errorCode) {
      case 'no_speech':
        return t('progress.failure.noSpeech', { language })
      case 'invalid_audio':
        return t('progress.failure.invalidAudio')
      case 'processing_limit':
        return t('progress.failure.processingLimit')
      default:
        return t(
          recap.transcriptOriginal === null
            ? 'progress.failure.audioSaved'
            : 'progress.failure.transcriptSaved'
        )
    }
  }

  if (recap.status === 'failed') return describeFailure()

  const isUploaded = recap.audioRemoteKey !== null
  if (!isUploaded && !recap.isUploadPending)
    return t('progress.waiting.otherDevice')
  if (!isOnline)
    return t(
      isUploaded
        ? 'progress.waiting.resultsOffline'
        : 'progress.waiting.uploadOffline'
    )
  if (recap.uploadDelayReason) {
    return t('progress.waiting.uploadDelayed', {
      reason: getFailureText(recap.uploadDelayReason),
    })
  }
  if (recap.status !== 'queued') return null
  return t(isUploaded ? 'progress.waiting.server' : 'progress.waiting.upload')
}
