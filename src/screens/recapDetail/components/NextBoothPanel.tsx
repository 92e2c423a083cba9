import { StackActions, useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { PixelRatio, StyleSheet } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

import {
  ActionPanel,
  IconButton,
  PanelPrimaryButton,
  PanelSecondaryButton,
} from '@/components'
import type { Playback } from '@/features/recaps/playback'
import { radii, spacing } from '@/theme'

/** At the default text size. */
const MIN_WIDTH_FOR_BOTH_LABELS = 360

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
  const isNarrow =
    useSafeAreaFrame().width <
    MIN_WIDTH_FOR_BOTH_LABELS * PixelRatio.getFontScale()
  const scanButtonProps = {
    icon: 'scan-line',
    label: t('scanCard'),
    onPress: () => navigation.navigate('CardScan', { recapId }),
  } as const

  async function startNextRecording() {
    // The recorder and the player share one audio session, so the player must have stopped first.
    await playback.pause()
    navigation.dispatch(StackActions.replace('Capture'))
  }

  return (
    <ActionPanel>
      {isNarrow ? (
        <IconButton
          {...scanButtonProps}
          variant="neutral"
          size={60}
          style={styles.iconButton}
        />
      ) : (
        <PanelSecondaryButton {...scanButtonProps} />
      )}
      <PanelPrimaryButton
        icon="mic"
        variant="destructive"
        label={t('nextBooth')}
        onPress={startNextRecording}
      />
    </ActionPanel>
  )
}

const styles = StyleSheet.create({
  iconButton: { alignSelf: 'center', borderRadius: radii.panel - spacing.md },
})
