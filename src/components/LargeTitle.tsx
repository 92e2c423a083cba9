import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@/theme'

import { Text } from './Text'

interface LargeTitleProps {
  title: string
  /** Shown at the trailing edge. */
  children?: ReactNode
}

export function LargeTitle({ title, children }: LargeTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xl,
    minHeight: 52,
    paddingHorizontal: spacing.gutter,
  },
})
