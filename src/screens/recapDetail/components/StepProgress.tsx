import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Pulse, Text, WrapDetector } from '@/components'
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
  const [areLabelsHidden, setAreLabelsHidden] = useState(false)
  const currentTone = phase === 'failed' ? 'warning' : 'accent'
  const steps = PROCESSING_STEPS.map((name, index) => ({
    name,
    isCompleted: index < completedStepCount,
    isCurrent: index === completedStepCount && phase !== 'queued',
  }))

  function renderLabel({
    name,
    isCompleted,
    isCurrent,
  }: (typeof steps)[number]) {
    const inactiveTone = isCompleted ? 'default' : 'muted'
    return (
      <Text
        key={name}
        variant="tab"
        weight={isCurrent ? 'semibold' : 'medium'}
        tone={isCurrent ? currentTone : inactiveTone}
        numberOfLines={1}
      >
        {t(`status.${name}`)}
      </Text>
    )
  }

  return (
    <View aria-hidden>
      <WrapDetector
        onChange={setAreLabelsHidden}
        style={styles.steps}
        itemStyle={styles.step}
      >
        {steps.map(renderLabel)}
      </WrapDetector>
      <View style={styles.steps}>
        {steps.map((step) => (
          <View key={step.name} style={styles.step}>
            <View
              style={[
                styles.track,
                phase === 'queued' && styles.queuedTrack,
                step.isCompleted &&
                  (phase === 'running' ? styles.active : styles.stopped),
                step.isCurrent && phase === 'failed' && styles.failed,
              ]}
            >
              {step.isCurrent && phase === 'running' && (
                <Pulse style={[styles.partial, styles.active]} />
              )}
            </View>
            {!areLabelsHidden && renderLabel(step)}
          </View>
        ))}
      </View>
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
