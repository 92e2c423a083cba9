import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { createThemedStyles, radii, spacing } from '@/theme'

import { Button } from './Button'
import type { ButtonProps } from './Button'
import { Icon } from './Icon'
import type { IconName } from './Icon'
import { useToastClearance } from './overlay/toast'
import { Text } from './Text'
import { Touchable } from './Touchable'
import type { TouchableProps } from './Touchable'

/** The bottom padding that lets scrolling content clear an `ActionPanel`. */
export const ACTION_PANEL_CLEARANCE = 104

/** Floats at the bottom of its parent, above the scrolling content. */
export function ActionPanel({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles()
  const handleLayout = useToastClearance()
  return (
    <View onLayout={handleLayout} style={styles.container}>
      <View style={styles.backdrop} />
      <View style={styles.panel}>{children}</View>
    </View>
  )
}

export function PanelPrimaryButton(
  props: Omit<ButtonProps, 'size' | 'style'>
): ReactElement {
  const styles = useStyles()
  return <Button {...props} size="large" style={styles.primary} />
}

interface PanelSecondaryButtonProps extends Omit<TouchableProps, 'children'> {
  label: string
  icon: IconName
  hasChevron?: boolean
}

export function PanelSecondaryButton({
  label,
  icon,
  hasChevron,
  style,
  ...props
}: PanelSecondaryButtonProps): ReactElement {
  const styles = useStyles()
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.secondary, !hasChevron && styles.wrapping, style]}
    >
      <Icon name={icon} tone="muted" />
      <Text weight="semibold" numberOfLines={1} style={styles.secondaryLabel}>
        {label}
      </Text>
      {hasChevron && <Icon name="chevron-down" size={16} tone="muted" />}
    </Touchable>
  )
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xxs,
  },
  // Hides the content that would show around the panel's lower corners.
  backdrop: {
    ...StyleSheet.absoluteFill,
    top: '50%',
    backgroundColor: colors.bg.base,
  },
  panel: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.panel,
    borderColor: colors.border.default,
    backgroundColor: colors.bg.raised,
    boxShadow: shadow,
  },
  primary: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '70%',
  },
  secondary: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    columnGap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.panel - spacing.md,
    backgroundColor: colors.bg.muted,
  },
  // An action's label moves below its icon before it is truncated.
  wrapping: { flexWrap: 'wrap', alignContent: 'center', paddingHorizontal: 10 },
  secondaryLabel: { flexShrink: 1 },
}))
