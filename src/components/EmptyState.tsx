import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { StyleProp, ViewStyle } from 'react-native'

import { spacing } from '@/theme'

import type { IconName } from './Icon'
import { IconCircle } from './IconCircle'
import type { CircleTone } from './IconCircle'
import { Text } from './Text'

interface EmptyStateProps {
  title: string
  message: string
  icon?: IconName
  tone?: CircleTone
  /** Shown in place of `icon`. */
  illustration?: ReactNode
  style?: StyleProp<ViewStyle>
  /** Actions below the message. */
  children?: ReactNode
}

/** Grows to fill its parent and centers its content. */
export function EmptyState({
  title,
  message,
  icon,
  tone = 'accent',
  illustration,
  style,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, style]}>
      {icon ? <IconCircle icon={icon} tone={tone} size={88} /> : illustration}
      <View style={styles.text}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text tone="muted" isCentered style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.gutter,
  },
  text: { gap: spacing.md, maxWidth: 310 },
  message: { lineHeight: 24 },
})
