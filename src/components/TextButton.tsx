import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { MIN_TARGET_SIZE, spacing } from '@/theme'
import type { Tone } from '@/theme'

import { Icon } from './Icon'
import type { IconName } from './Icon'
import { Spinner } from './Spinner'
import { Text } from './Text'
import { Touchable } from './Touchable'
import type { TouchableProps } from './Touchable'

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  label: string
  icon?: IconName
  tone?: Tone
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean
}

export function TextButton({
  label,
  icon,
  tone = 'accent',
  isLoading = false,
  onPress,
  style,
  ...props
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      feedback="fade"
      {...props}
      onPress={() => !isLoading && onPress()}
      style={[styles.button, style]}
    >
      {isLoading ? (
        <Spinner size={16} tone={tone} />
      ) : (
        icon && <Icon name={icon} size={16} tone={tone} />
      )}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
  },
  label: { flexShrink: 1 },
})
