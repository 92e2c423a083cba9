import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Pulse, Text } from '@/components'
import { PROCESSING_STEPS } from '@/features/recaps/processing'
import type { StatusPhase } from '@/features/recaps/processing'
import { createThemedStyles, radii, spacing } from '@/theme'

interface StepProgressProps {
  completedStepCount: number
  /** The state of the step after the completed ones. */
  phase: StatusPhase
}

/** Decorative: the text above it states the step. */
export function StepProgress({
  completedStepCount,
  phase,
}: StepProgressProps): ReactElement {
  const { t } = useTranslation('recaps')
  const styles = useStyles()
  const currentTone = phase === 'failed' ? 'warning' : 'accent'

  return (
    <View aria-hidden style={styles.steps}>
      {PROCESSING_STEPS.map((step, index) => {
        const isCompleted = index < completedStepCount
        const isCurrent = index === completedStepCount && phase !== 'queued'
        const inactiveTone = isCompleted ? 'default' : 'muted'
        return (
          <View key={step} style={styles.step}>
            <View
              style={[
                styles.track,
                phase === 'queued' && styles.queuedTrack,
                isCompleted &&
                  (phase === 'running' ? styles.active : styles.stopped),
                isCurrent && phase === 'failed' && styles.failed,
              ]}
            >
              {isCurrent && phase === 'running' && (
                <Pulse style={[styles.partial, styles.active]} />
              )}
            </View>
            <Text
              variant="tab"
              weight={isCurrent ? 'semibold' : 'medium'}
              tone={isCurrent ? currentTone : inactiveTone}
              numberOfLines={1}
              maxFontSizeMultiplier={1}
            >
              {t(`status.${step}`)}
            </Text>
          </View>
        )
      })}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  steps: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, gap: spacing.sm },
  track: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.bg.base,
  },
  queuedTrack: { backgroundColor: colors.border.default },
  partial: { width: '50%', height: '100%', borderRadius: radii.pill },
  active: { backgroundColor: colors.accent.solid },
  stopped: { backgroundColor: colors.fg.muted },
  failed: { backgroundColor: colors.warning.solid },
}))
