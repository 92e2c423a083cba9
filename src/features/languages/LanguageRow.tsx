import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon, Text, Touchable } from '@/components'
import { createThemedStyles, spacing } from '@/theme'

import type { Language } from './languages'
import { useLanguageName } from './useLanguageName'

interface LanguageRowProps {
  language: Language
  isSelected: boolean
  hasDivider: boolean
  onPress(): void
}

export function LanguageRow({
  language,
  isSelected,
  hasDivider,
  onPress,
}: LanguageRowProps): ReactElement {
  const styles = useStyles()
  const name = useLanguageName(language.tag)
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[...new Set([name, language.nativeName])].join(', ')}
      feedback="fade"
      hasSelectionHaptic
      onPress={onPress}
      style={[styles.row, hasDivider && styles.divider]}
    >
      <View style={styles.names}>
        <Text
          variant="headline"
          weight={isSelected ? 'semibold' : 'medium'}
          tone={isSelected ? 'accent' : 'default'}
          style={styles.nativeName}
        >
          {language.nativeName}
        </Text>
        <Text tone={isSelected ? 'accent' : 'muted'}>{name}</Text>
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
    paddingVertical: spacing.sm,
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
  nativeName: { minWidth: '42%', lineHeight: 26 },
  check: { width: 22 },
}))
