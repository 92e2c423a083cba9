import { useCallback, useEffect, useLayoutEffect, useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen, useToast } from '@/components'
import { MIN_DURATION_SEC } from '@/features/recording/limits'
import { useRecordingController } from '@/features/recording/RecordingProvider'
import type { RecordingOutcome } from '@/features/recording/types'
import type { ScreenProps } from '@/navigation/types'

import { ActiveRecording } from './ActiveRecording'
import { FailureNotice } from './FailureNotice'
import { InterruptionNotice } from './InterruptionNotice'
import { MicrophoneNotice } from './MicrophoneNotice'
import { SaveFailureNotice } from './SaveFailureNotice'

export function RecapCaptureScreen({
  navigation,
}: ScreenProps<'Capture'>): ReactElement {
  const { t } = useTranslation('recording')
  const controller = useRecordingController()
  const showToast = useToast()
  const [outcome, setOutcome] = useState<RecordingOutcome | null>(null)

  // A layout effect resets the store before the first frame shows the previous recording's timer.
  useLayoutEffect(() => {
    void controller.start(setOutcome)
    // The screen can be removed without a question, as when the session expires.
    return () => void controller.stop()
  }, [controller])

  function restart() {
    setOutcome(null)
    void controller.start(setOutcome)
  }

  const openRecap = useCallback(
    (recapId: string) =>
      navigation.replace('RecapDetail', { recapId, isJustRecorded: true }),
    [navigation]
  )

  useEffect(() => {
    if (outcome?.kind === 'saved' && outcome.stopReason === 'requested') {
      openRecap(outcome.recapId)
    } else if (
      outcome?.kind === 'tooShort' &&
      outcome.stopReason === 'requested'
    ) {
      showToast(t('tooShort', { seconds: MIN_DURATION_SEC }), 'info')
      navigation.goBack()
    } else if (outcome?.kind === 'discarded') {
      navigation.goBack()
    }
  }, [outcome, navigation, openRecap, showToast, t])

  function renderNotice() {
    switch (outcome?.kind) {
      case 'microphoneDenied':
        return <MicrophoneNotice onRecord={restart} />
      case 'storageFull':
      case 'startFailed':
      case 'lost':
        return <FailureNotice kind={outcome.kind} onRetry={restart} />
      case 'saveFailed':
        return (
          <SaveFailureNotice recapId={outcome.recapId} onSaved={openRecap} />
        )
      case 'tooShort':
        return outcome.stopReason === 'requested' ? null : (
          <FailureNotice kind="interruptedEarly" onRetry={restart} />
        )
      case 'saved':
        return outcome.stopReason === 'requested' ? null : (
          <InterruptionNotice
            stopReason={outcome.stopReason}
            durationSec={outcome.durationSec}
            onOpenRecap={() => openRecap(outcome.recapId)}
            onRecord={restart}
          />
        )
      default:
        return null
    }
  }

  return (
    <Screen>
      {renderNotice() ?? <ActiveRecording hasEnded={outcome !== null} />}
    </Screen>
  )
}
