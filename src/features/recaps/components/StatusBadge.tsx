import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { RecapStatus } from '@/api/generated'
import { Icon, Spinner, Text } from '@/components'
import { createThemedStyles, radii, spacing } from '@/theme'

import { getStatusPhase } from '../processing'

const ICON_SIZE = 14

const APPEARANCES = {
  queued: { icon: 'clock', tone: 'muted' },
  running: { icon: null, tone: 'accent' },
  ready: { icon: 'check', tone: 'muted' },
  failed: { icon: 'triangle-alert', tone: 'warning' },
} as const

interface StatusBadgeProps {
  status: RecapStatus
  /** Replaces the name of `status`. */
  label?: string
}

export function StatusBadge({ status, label }: StatusBadgeProps): ReactElement {
  const { t } = useTranslation('recaps')
  const styles = useStyles()
  const phase = getStatusPhase(status)
  const { icon, tone } = APPEARANCES[phase]
  return (
    <View
      style={[
        styles.badge,
        phase !== 'ready' && [styles.filled, styles[phase]],
      ]}
    >
      {icon ? (
        <Icon name={icon} size={ICON_SIZE} tone={tone} />
      ) : (
        <Spinner size={ICON_SIZE} />
      )}
      <Text
        variant="caption"
        weight={phase === 'ready' ? 'medium' : 'semibold'}
        tone={tone}
      >
        {label ?? t(`status.${status}`)}
      </Text>
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 24,
  },
  filled: {
    paddingLeft: spacing.md,
    paddingRight: 9,
    borderRadius: radii.pill,
  },
  queued: { backgroundColor: colors.bg.muted },
  running: { backgroundColor: colors.accent.tint },
  failed: { backgroundColor: colors.warning.tint },
}))
