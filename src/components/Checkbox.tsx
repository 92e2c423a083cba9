import type { ReactElement } from 'react'
import { View } from 'react-native'

import { createThemedStyles, MIN_TARGET_SIZE, radii } from '@/theme'

import { Icon } from './Icon'
import { Touchable } from './Touchable'
import type { TouchableProps } from './Touchable'

/** Only the box, for a row that is itself the control. */
export function CheckboxIndicator({
  isChecked,
}: {
  isChecked: boolean
}): ReactElement {
  const styles = useStyles()
  return (
    <View style={[styles.box, isChecked ? styles.checked : styles.unchecked]}>
      {isChecked && <Icon name="check" size={16} tone="onSolid" />}
    </View>
  )
}

interface CheckboxProps extends Pick<TouchableProps, 'style' | 'children'> {
  label: string
  isChecked: boolean
  onChange(isChecked: boolean): void
}

/** `children` follow the box inside the touch target. */
export function Checkbox({
  label,
  isChecked,
  onChange,
  style,
  children,
}: CheckboxProps): ReactElement {
  const styles = useStyles()
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      feedback="fade"
      hasSelectionHaptic
      onPress={() => onChange(!isChecked)}
      style={[styles.target, style]}
    >
      <CheckboxIndicator isChecked={isChecked} />
      {children}
    </Touchable>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
  },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: radii.chip,
  },
  checked: { backgroundColor: colors.accent.solid },
  unchecked: { borderWidth: 2, borderColor: colors.border.strong },
}))
