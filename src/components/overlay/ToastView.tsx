import { useEffect, useState } from 'react'
import type { ReactElement } from 'react'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { createThemedStyles, durationsMs, radii, spacing } from '@/theme'

import { Icon } from '../Icon'
import type { IconName } from '../Icon'
import { Text } from '../Text'
import { useAnnouncement } from '../useAnnouncement'
import { useIsKeyboardVisible } from '../useIsKeyboardVisible'
import { useTransitionProgress } from './useTransitionProgress'

const ICONS = {
  success: 'circle-check',
  warning: 'triangle-alert',
  info: 'info',
} satisfies Record<string, IconName>

export type ToastKind = keyof typeof ICONS

interface ToastViewProps {
  message: string
  kind: ToastKind
  /** The height of the controls at the bottom of the screen, which the toast must not cover. */
  clearance: number
  onHidden(): void
}

export function ToastView({
  message,
  kind,
  clearance,
  onHidden,
}: ToastViewProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const isKeyboardVisible = useIsKeyboardVisible()
  const [isVisible, setIsVisible] = useState(true)
  const progress = useTransitionProgress(isVisible)
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }))
  useAnnouncement(message)

  useEffect(() => {
    const timer = isVisible
      ? setTimeout(() => setIsVisible(false), durationsMs.toast)
      : setTimeout(onHidden, durationsMs.fade)
    return () => clearTimeout(timer)
  }, [isVisible, onHidden])

  const position = isKeyboardVisible
    ? { top: insets.top + spacing.md }
    : { bottom: insets.bottom + clearance + spacing.lg }
  return (
    <Animated.View role="status" style={[styles.toast, position, fadeStyle]}>
      <Icon name={ICONS[kind]} tone="inverse" />
      <Text
        variant="label"
        weight="medium"
        tone="inverse"
        style={styles.message}
      >
        {message}
      </Text>
    </Animated.View>
  )
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 52,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.field,
    backgroundColor: colors.bg.inverse,
    boxShadow: shadow,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}))
