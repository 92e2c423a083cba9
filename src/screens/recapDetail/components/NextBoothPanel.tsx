import { StackActions, useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import {
  ActionPanel,
  PanelPrimaryButton,
  PanelSecondaryButton,
} from '@/components'
import type { Playback } from '@/features/recaps/playback'

interface NextBoothPanelProps {
  recapId: string
  playback: Playback
}

export function NextBoothPanel({
  recapId,
  playback,
}: NextBoothPanelProps): ReactElement {
  const { t } = useTranslation('recapDetail')
  const navigation = useNavigation()

  async function startNextRecording() {
    // The recorder and the player share one audio session, so the player must have stopped first.
    await playback.pause()
    navigation.dispatch(StackActions.replace('Capture'))
  }

  return (
    <ActionPanel>
      <PanelSecondaryButton
        icon="scan-line"
        label={t('scanCard')}
        onPress={() => navigation.navigate('CardScan', { recapId })}
      />
      <PanelPrimaryButton
        icon="mic"
        variant="destructive"
        label={t('nextBooth')}
        onPress={startNextRecording}
      />
    </ActionPanel>
  )
}
