import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

import { Pulse, Text } from '@/components'
import { PROCESSING_STEPS } from '@/features/recaps/processing'
import type { StatusPhase } from '@/features/recaps/processing'
import { createThemedStyles, radii, spacing } from '@/theme'

const MIN_WIDTH_FOR_LABELS = 350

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
  const hasLabels = useSafeAreaFrame().width >= MIN_WIDTH_FOR_LABELS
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
            {hasLabels && (
              <Text
                variant="tab"
                weight={isCurrent ? 'semibold' : 'medium'}
                tone={isCurrent ? currentTone : inactiveTone}
                numberOfLines={1}
                maxFontSizeMultiplier={1}
              >
                {t(`status.${step}`)}
              </Text>
            )}
          </View>
        )
      })}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  steps: { flexDirection: 'row', gap: spacing.xs },
  // Nearly equal widths, from which a long label can take a little more.
  step: { flexGrow: 1, flexShrink: 1, minWidth: '22%', gap: spacing.sm },
  track: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.bg.base,
  },
  queuedTrack: {
    backgroundColor: isDark ? colors.bg.base : colors.border.default,
  },
  partial: { width: '50%', height: '100%', borderRadius: radii.pill },
  active: { backgroundColor: colors.accent.solid },
  stopped: { backgroundColor: colors.fg.muted },
  failed: { backgroundColor: colors.warning.solid },
}))
