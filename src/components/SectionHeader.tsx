import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { StyleProp, ViewStyle } from 'react-native'

import { MIN_TARGET_SIZE, spacing } from '@/theme'

import { Text } from './Text'

interface SectionHeaderProps {
  title: string
  /** Muted text after the title, such as a count. */
  detail?: string
  variant?: 'heading' | 'headline'
  style?: StyleProp<ViewStyle>
  /** An action at the trailing edge. */
  children?: ReactNode
}

export function SectionHeader({
  title,
  detail,
  variant = 'headline',
  style,
  children,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <View style={styles.text}>
        <Text
          role="heading"
          variant={variant}
          weight="bold"
          style={styles.title}
        >
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="callout" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  )
}

/** The small muted heading above a group of rows. */
export function GroupLabel({ title }: { title: string }): ReactElement {
  return (
    <Text
      role="heading"
      variant="callout"
      weight="semibold"
      tone="muted"
      style={styles.groupLabel}
    >
      {title}
    </Text>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TARGET_SIZE,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
  groupLabel: { paddingTop: spacing.gutter, paddingBottom: spacing.md },
})
