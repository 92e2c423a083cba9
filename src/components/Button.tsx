import type { ReactElement } from 'react'

import { createThemedStyles, MIN_TARGET_SIZE, radii, spacing } from '@/theme'
import type { TextVariant, Tone } from '@/theme'

import { Icon } from './Icon'
import type { IconName } from './Icon'
import { Spinner } from './Spinner'
import { Text } from './Text'
import { Touchable } from './Touchable'
import type { TouchableProps } from './Touchable'

const TONES = {
  primary: 'onSolid',
  secondary: 'accent',
  neutral: 'default',
  destructive: 'onSolid',
  destructiveTint: 'danger',
} satisfies Record<string, Tone>

const SIZES = {
  small: { textVariant: 'label', iconSize: 16 },
  regular: { textVariant: 'headline', iconSize: 20 },
  large: { textVariant: 'action', iconSize: 24 },
} satisfies Record<string, { textVariant: TextVariant; iconSize: number }>

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string
  variant?: keyof typeof TONES
  size?: keyof typeof SIZES
  icon?: IconName
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  onPress,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles()
  const tone = TONES[variant]
  const { textVariant, iconSize } = SIZES[size]
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      {...props}
      onPress={() => !isLoading && onPress()}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {isLoading ? (
        <Spinner size={iconSize} tone={tone} />
      ) : (
        icon && <Icon name={icon} size={iconSize} tone={tone} />
      )}
      <Text variant={textVariant} tone={tone} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
  small: {
    minHeight: MIN_TARGET_SIZE,
    borderRadius: radii.smallButton,
    paddingHorizontal: 14,
  },
  regular: { minHeight: 56, borderRadius: radii.card },
  large: { minHeight: 60, borderRadius: radii.panel - spacing.md },
  primary: { backgroundColor: colors.accent.solid },
  secondary: { backgroundColor: colors.accent.tint },
  neutral: { backgroundColor: colors.bg.muted },
  destructive: { backgroundColor: colors.danger.solid },
  destructiveTint: { backgroundColor: colors.danger.tint },
}))
