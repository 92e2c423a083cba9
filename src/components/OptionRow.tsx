import type { ReactElement } from 'react'
import { View } from 'react-native'

import { createThemedStyles, spacing } from '@/theme'

import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface OptionRowProps {
  label: string
  /** A second, muted name of the option. */
  detail?: string
  /** Aligns the details of a list in one column. */
  labelMinWidth?: `${number}%`
  'aria-label'?: string
  isSelected: boolean
  hasDivider?: boolean
  onPress(): void
}

/** One choice of a single-choice list. */
export function OptionRow({
  label,
  detail,
  labelMinWidth,
  'aria-label': accessibleLabel = label,
  isSelected,
  hasDivider = true,
  onPress,
}: OptionRowProps): ReactElement {
  const styles = useStyles()
  return (
    <Touchable
      role="radio"
      aria-label={accessibleLabel}
      aria-checked={isSelected}
      feedback="fade"
      hasSelectionHaptic
      onPress={onPress}
      style={[styles.row, hasDivider && styles.divider]}
    >
      <View style={styles.names}>
        <Text
          weight={isSelected ? 'semibold' : 'medium'}
          tone={isSelected ? 'accent' : 'default'}
          style={[styles.name, { minWidth: labelMinWidth }]}
        >
          {label}
        </Text>
        {detail !== undefined && (
          <Text tone={isSelected ? 'accent' : 'muted'} style={styles.name}>
            {detail}
          </Text>
        )}
      </View>
      <View style={styles.check}>
        {isSelected && <Icon name="check" size={22} tone="accent" />}
      </View>
    </Touchable>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.md,
  },
  divider: { borderTopWidth: 1, borderColor: colors.border.default },
  // Names that do not fit side by side stack.
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
  },
  name: { maxWidth: '100%' },
  check: { width: 22 },
}))
