import type { ReactElement } from 'react'

import { createThemedStyles, MIN_TARGET_SIZE, radii } from '@/theme'
import type { Tone } from '@/theme'

import { Icon } from './Icon'
import type { IconName } from './Icon'
import { Touchable } from './Touchable'
import type { TouchableProps } from './Touchable'

const TONES = {
  plain: 'default',
  neutral: 'default',
  secondary: 'accent',
  primary: 'onSolid',
} satisfies Record<string, Tone>

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName
  /** Read by screen readers. */
  label: string
  variant?: keyof typeof TONES
  tone?: Tone
  size?: number
  iconSize?: number
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  tone = TONES[variant],
  size = MIN_TARGET_SIZE,
  iconSize = 22,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles()
  return (
    <Touchable
      aria-label={label}
      feedback={variant === 'plain' ? 'fade' : 'scale'}
      hitSlop={Math.max(0, (MIN_TARGET_SIZE - size) / 2)}
      {...props}
      style={[
        styles.button,
        styles[variant],
        { width: size, height: size },
        style,
      ]}
    >
      <Icon name={icon} size={iconSize} tone={tone} />
    </Touchable>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  plain: {},
  neutral: { backgroundColor: colors.bg.muted },
  secondary: { backgroundColor: colors.accent.tint },
  primary: { backgroundColor: colors.accent.solid },
}))
