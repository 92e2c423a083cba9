import type { ReactElement, ReactNode } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useTheme } from '@/theme'

import { DoubleTapGuard } from './DoubleTapGuard'
import { useBottomInset } from './useBottomInset'

interface ScreenProps {
  background?: 'base' | 'grouped'
  /** The edges that are padded by their safe area inset. */
  edges?: readonly ('top' | 'bottom')[]
  children: ReactNode
}

/** The root of every screen. It shrinks above the keyboard, since an edge-to-edge window does not. */
export function Screen({
  background = 'base',
  edges = ['top', 'bottom'],
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const bottomInset = useBottomInset()
  const safeAreaPadding = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? bottomInset : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.bg[background] }]}
    >
      <View style={[styles.fill, safeAreaPadding]}>{children}</View>
      <DoubleTapGuard />
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
