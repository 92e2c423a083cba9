import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text, useAnnouncement } from '@/components'
import { formatDuration } from '@/features/recaps/recapTime'
import {
  isNearLimit,
  MAX_DURATION_SEC,
  WARNING_DURATION_SEC,
} from '@/features/recording/limits'
import { useRecordingState } from '@/features/recording/RecordingProvider'
import { useRecords } from '@/services/hooks'
import { createThemedStyles, radii, spacing } from '@/theme'

export function RecordingTimer({
  isSmall,
}: {
  isSmall: boolean
}): ReactElement {
  const { t } = useTranslation('recording')
  const styles = useStyles()
  const elapsedSec = useRecordingState((state) => state.elapsedSec)
  const event = useRecords(({ settings }) => settings.currentEvent)
  const isWarning = isNearLimit(elapsedSec)
  useAnnouncement(
    isWarning
      ? t('stopsIn', { count: MAX_DURATION_SEC - WARNING_DURATION_SEC })
      : null
  )

  return (
    <View>
      <Text
        role="timer"
        variant={isSmall ? 'display' : 'timer'}
        isCentered
        isTabular
        style={isWarning && styles.warningTimer}
      >
        {formatDuration(elapsedSec)}
      </Text>
      {isWarning ? (
        <Text weight="semibold" tone="warning" isCentered>
          {t('stopsIn', { count: MAX_DURATION_SEC - elapsedSec })}
        </Text>
      ) : (
        <Text tone="muted" isCentered numberOfLines={1} style={styles.event}>
          {event}
        </Text>
      )}
    </View>
  )
}

/** Repeats the timer as a fraction of the limit, so screen readers skip it. */
export function DurationBar(): ReactElement {
  const styles = useStyles()
  const elapsedSec = useRecordingState((state) => state.elapsedSec)
  return (
    <View aria-hidden style={styles.durationBar}>
      <Text variant="caption" tone="muted" isTabular>
        {formatDuration(0)}
      </Text>
      <View style={styles.track}>
        <View
          style={[
            styles.fill,
            isNearLimit(elapsedSec) && styles.warningFill,
            { width: `${(100 * elapsedSec) / MAX_DURATION_SEC}%` },
          ]}
        />
      </View>
      <Text variant="caption" tone="muted" isTabular>
        {formatDuration(MAX_DURATION_SEC)}
      </Text>
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  warningTimer: { color: colors.warning.solid },
  // Reserves the warning's line when there is no event.
  event: { minHeight: 22 },
  durationBar: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  track: {
    flex: 1,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.border.default,
  },
  fill: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.fg.default,
  },
  warningFill: { backgroundColor: colors.warning.solid },
}))
