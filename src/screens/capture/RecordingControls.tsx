import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton, Text, Touchable } from '@/components'
import {
  useRecordingController,
  useRecordingState,
} from '@/features/recording/RecordingProvider'
import { createThemedStyles, radii, spacing } from '@/theme'

const REGULAR_SIZES = { stop: 96, secondary: 64 }
const COMPACT_SIZES = { stop: 68, secondary: 52 }

interface RecordingControlsProps {
  isCompact: boolean
  hasCaptions: boolean
  onDiscard(): void
}

export function RecordingControls({
  isCompact,
  hasCaptions,
  onDiscard,
}: RecordingControlsProps): ReactElement {
  const { t } = useTranslation('recording')
  const styles = useStyles()
  const controller = useRecordingController()
  const phase = useRecordingState((state) => state.phase)
  const isPaused = phase === 'paused'
  // A double tap on Record must not reach the controls that replace it.
  const isDisabled = !isPaused && phase !== 'recording'
  const sizes = isCompact ? COMPACT_SIZES : REGULAR_SIZES
  const pauseLabel = t(isPaused ? 'resume' : 'pause')
  const secondaryProps = {
    variant: 'neutral',
    size: sizes.secondary,
    iconSize: 24,
    disabled: isDisabled,
  } as const

  function renderColumn(
    caption: string,
    button: ReactNode,
    tone: 'default' | 'muted' = 'muted'
  ) {
    return (
      <View style={styles.column}>
        <View style={[styles.centered, { height: sizes.stop }]}>{button}</View>
        {hasCaptions && (
          <Text
            aria-hidden
            variant="label"
            weight={tone === 'muted' ? 'medium' : 'semibold'}
            tone={tone}
            isCentered
          >
            {caption}
          </Text>
        )}
      </View>
    )
  }

  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      {renderColumn(
        t('discard'),
        <IconButton
          {...secondaryProps}
          icon="trash-2"
          label={t('discard')}
          onPress={onDiscard}
        />
      )}
      {renderColumn(
        t('stop'),
        <Touchable
          aria-label={t('stop')}
          disabled={isDisabled}
          onPress={controller.stop}
          style={[
            styles.centered,
            styles.stopButton,
            { width: sizes.stop, height: sizes.stop },
          ]}
        >
          <View
            style={[
              styles.stopSymbol,
              {
                width: sizes.stop / 3,
                height: sizes.stop / 3,
                borderRadius: sizes.stop / 12,
              },
            ]}
          />
        </Touchable>,
        'default'
      )}
      {renderColumn(
        pauseLabel,
        <IconButton
          {...secondaryProps}
          icon={isPaused ? 'mic' : 'pause'}
          label={pauseLabel}
          onPress={isPaused ? controller.resume : controller.pause}
        />
      )}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    paddingTop: 28,
    paddingBottom: spacing.lg,
    paddingHorizontal: 10,
  },
  compactRow: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  column: { flex: 1, alignItems: 'center', gap: spacing.sm },
  centered: { alignItems: 'center', justifyContent: 'center' },
  stopButton: {
    borderRadius: radii.pill,
    backgroundColor: colors.danger.solid,
  },
  stopSymbol: { backgroundColor: colors.fg.onSolid },
}))
