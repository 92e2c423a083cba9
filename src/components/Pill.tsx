import type { ReactElement } from 'react'
import { View } from 'react-native'

import { createThemedStyles, MIN_TARGET_SIZE, radii, spacing } from '@/theme'
import type { Tone } from '@/theme'

import { Icon } from './Icon'
import type { IconName } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'
import type { TouchableProps } from './Touchable'

const HEIGHT = 36

interface PillProps extends Pick<TouchableProps, 'aria-label' | 'style'> {
  label: string
  /** Without it the pill is only a label. */
  onPress?(): void
  variant?: 'outlined' | 'accent' | 'price'
  icon?: IconName
  iconTone?: Tone
  hasChevron?: boolean
}

export function Pill({
  label,
  onPress,
  variant = 'outlined',
  icon,
  iconTone,
  hasChevron,
  style,
  'aria-label': accessibleLabel = label,
}: PillProps): ReactElement {
  const styles = useStyles()
  const isOutlined = variant === 'outlined'
  const secondaryTone = isOutlined ? 'muted' : variant
  const pillStyle = [styles.pill, styles[variant], style]
  const content = (
    <>
      {icon && <Icon name={icon} size={16} tone={iconTone ?? secondaryTone} />}
      <Text
        variant="callout"
        weight={isOutlined ? 'medium' : 'semibold'}
        tone={isOutlined ? 'default' : variant}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {hasChevron && (
        <Icon name="chevron-down" size={16} tone={secondaryTone} />
      )}
    </>
  )

  if (!onPress) {
    return (
      <View accessible aria-label={accessibleLabel} style={pillStyle}>
        {content}
      </View>
    )
  }
  return (
    <Touchable
      aria-label={accessibleLabel}
      hitSlop={(MIN_TARGET_SIZE - HEIGHT) / 2}
      onPress={onPress}
      style={pillStyle}
    >
      {content}
    </Touchable>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.sm,
    minHeight: HEIGHT,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
  outlined: { borderWidth: 1, borderColor: colors.border.default },
  accent: { backgroundColor: colors.accent.tint },
  price: { backgroundColor: colors.price.tint },
}))
