import { useState } from 'react'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { FieldMessage, Input, Text } from '@/components'
import { parseResetCode, RESET_CODE_LENGTH } from '@/features/auth/resetCode'
import { createThemedStyles, radii, spacing } from '@/theme'

interface CodeFieldProps {
  label: string
  code: string
  error?: string
  onChange(code: string): void
}

/** One transparent input lies over the cells, so pasting, autofill and screen readers see one field. */
export function CodeField({
  label,
  code,
  error,
  onChange,
}: CodeFieldProps): ReactElement {
  const styles = useStyles()
  const [isFocused, setIsFocused] = useState(false)
  const activeIndex = isFocused
    ? Math.min(code.length, RESET_CODE_LENGTH - 1)
    : null

  return (
    <View>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: RESET_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                !!error && styles.invalidCell,
                index === activeIndex && styles.activeCell,
              ]}
            >
              <Text variant="title" weight="semibold" isTabular>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <Input
          aria-label={label}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          selectionColor="transparent"
          value={code}
          onChangeText={(text) => onChange(parseResetCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      <FieldMessage error={error} />
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: spacing.md },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 56,
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: colors.border.strong,
  },
  invalidCell: { borderColor: colors.warning.fg },
  activeCell: { borderWidth: 2, borderColor: colors.accent.solid },
  // Android draws transparent input text in black, and iOS sends no touches below opacity 0.01.
  input: { ...StyleSheet.absoluteFill, color: 'transparent', opacity: 0.02 },
}))
