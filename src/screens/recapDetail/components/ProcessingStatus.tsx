import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon, Spinner, Text } from '@/components'
import {
  getCurrentStep,
  getStatusPhase,
  PROCESSING_STEPS,
} from '@/features/recaps/processing'
import { useSyncState } from '@/services/hooks'
import type { RecapView } from '@/services/records'
import { createThemedStyles, radii, spacing } from '@/theme'

import { useStatusMessage, useStatusTitle } from '../hooks/useStatusText'
import { StepProgress } from './StepProgress'

const APPEARANCES = {
  queued: { icon: 'clock', tone: 'muted' },
  running: { icon: null, tone: 'accent' },
  failed: { icon: 'triangle-alert', tone: 'warning' },
} as const

export function ProcessingStatus({
  recap,
}: {
  recap: RecapView
}): ReactElement | null {
  const { t } = useTranslation('recapDetail')
  const styles = useStyles()
  const isOnline = useSyncState((state) => state.isOnline)
  const title = useStatusTitle(recap)
  const message = useStatusMessage(recap)
  const phase = getStatusPhase(recap.status)
  if (phase === 'ready') return null

  const { icon, tone } = APPEARANCES[phase]
  const step = getCurrentStep(recap)
  const uploadedStepCount = recap.audioRemoteKey === null ? 0 : 1
  const completedStepCount = step
    ? PROCESSING_STEPS.indexOf(step)
    : uploadedStepCount
  const isWaitingForNetwork = !isOnline && phase !== 'failed'

  return (
    <View role="status" style={[styles.card, styles[phase]]}>
      <View style={styles.header}>
        {icon ? <Icon name={icon} tone={tone} /> : <Spinner />}
        <View style={styles.titleLine}>
          <Text
            variant="label"
            tone={phase === 'queued' ? 'default' : tone}
            style={styles.title}
          >
            {title}
          </Text>
          <View style={styles.detail}>
            {isWaitingForNetwork && (
              <Icon name="cloud-off" size={14} tone={tone} />
            )}
            <Text variant="caption" tone={tone}>
              {isWaitingForNetwork
                ? t('progress.offline')
                : step &&
                  t('progress.step', {
                    number: completedStepCount + 1,
                    total: PROCESSING_STEPS.length,
                  })}
            </Text>
          </View>
        </View>
      </View>
      {message !== null && <Text variant="callout">{message}</Text>}
      <View style={styles.steps}>
        <StepProgress completedStepCount={completedStepCount} phase={phase} />
      </View>
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md, padding: 14, borderRadius: radii.card },
  queued: { backgroundColor: colors.bg.muted },
  running: { backgroundColor: colors.accent.tint },
  failed: { backgroundColor: colors.warning.tint },
  header: { flexDirection: 'row', gap: spacing.md },
  titleLine: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
  detail: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  steps: { marginTop: spacing.xs },
}))
