import type { ReactElement } from 'react'

import { Icon, Text, Touchable } from '@/components'
import { createThemedStyles, spacing } from '@/theme'

interface OptionRowProps {
  label: string
  isSelected: boolean
  onPress(): void
}

export function OptionRow({
  label,
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  const styles = useStyles()
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      feedback="fade"
      hasSelectionHaptic
      onPress={onPress}
      style={styles.row}
    >
      <Text
        weight={isSelected ? 'semibold' : 'medium'}
        tone={isSelected ? 'accent' : 'default'}
        style={styles.label}
      >
        {label}
      </Text>
      {isSelected && <Icon name="check" size={22} tone="accent" />}
    </Touchable>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 52,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border.default,
  },
  label: { flex: 1 },
}))
