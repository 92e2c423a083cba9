import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { StyleProp, ViewStyle } from 'react-native'

import { Icon, Text, Touchable } from '@/components'
import { createThemedStyles, radii, spacing } from '@/theme'

interface SelectFieldProps {
  label: string
  value: string
  onPress(): void
  style?: StyleProp<ViewStyle>
}

/** Looks like a `TextField` and opens a picker. */
export function SelectField({
  label,
  value,
  onPress,
  style,
}: SelectFieldProps): ReactElement {
  const styles = useStyles()
  return (
    <Touchable
      aria-label={`${label}, ${value}`}
      feedback="fade"
      onPress={onPress}
      style={[styles.field, style]}
    >
      <View style={styles.text}>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <Text weight="medium">{value}</Text>
      </View>
      <Icon name="chevron-down" size={16} tone="muted" />
    </Touchable>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm,
    paddingLeft: 14,
    paddingRight: 10,
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: colors.border.strong,
  },
  text: { flexShrink: 1 },
}))
