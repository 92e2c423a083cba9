import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@/theme'

import { useToastClearance } from './overlay/toast'
import { useBottomInset } from './useBottomInset'

/** The buttons at the bottom of a `Screen`, below its scrolling content. */
export function Footer({ children }: PropsWithChildren): ReactElement {
  const paddingBottom = useBottomInset() > 0 ? spacing.xs : spacing.xl
  const handleLayout = useToastClearance()
  return (
    <View onLayout={handleLayout} style={[styles.footer, { paddingBottom }]}>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.gutter,
  },
})
