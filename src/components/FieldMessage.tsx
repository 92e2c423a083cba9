import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { StyleProp, TextStyle } from 'react-native'

import { spacing } from '@/theme'

import { Text } from './Text'
import { useAnnouncement } from './useAnnouncement'

interface FieldMessageProps {
  error?: string
  hint?: string
  style?: StyleProp<TextStyle>
}

/** The line below a field: its error, which is also announced, or else its hint. */
export function FieldMessage({
  error,
  hint,
  style,
}: FieldMessageProps): ReactElement | null {
  useAnnouncement(error)
  if (!error && !hint) return null
  return (
    <Text
      variant="caption"
      tone={error ? 'warning' : 'muted'}
      style={[styles.message, style]}
    >
      {error || hint}
    </Text>
  )
}

const styles = StyleSheet.create({ message: { marginTop: spacing.md } })
