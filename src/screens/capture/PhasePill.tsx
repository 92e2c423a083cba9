import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon, Pulse, Spinner, Text, useAnnouncement } from '@/components'
import { useRecordingState } from '@/features/recording/RecordingProvider'
import { createThemedStyles, radii, spacing } from '@/theme'

export function PhasePill(): ReactElement {
  const { t } = useTranslation('recording')
  const styles = useStyles()
  const phase = useRecordingState((state) => state.phase)
  const label = t(`phase.${phase}`)
  const isRecording = phase === 'recording'
  // A screen reader's speech would be recorded, so only the pause is announced.
  useAnnouncement(phase === 'paused' ? label : null)

  return (
    <View style={[styles.pill, isRecording && styles.recordingPill]}>
      {isRecording && <Pulse style={styles.dot} />}
      {phase === 'paused' && <Icon name="pause" size={14} tone="muted" />}
      {(phase === 'starting' || phase === 'stopping') && (
        <Spinner size={14} tone="muted" />
      )}
      <Text
        variant="callout"
        weight="semibold"
        tone={isRecording ? 'danger' : 'muted'}
      >
        {label}
      </Text>
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 36,
    marginTop: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.bg.muted,
  },
  recordingPill: { backgroundColor: colors.danger.tint },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.danger.solid,
  },
}))
