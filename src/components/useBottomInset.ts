import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useContext } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useIsKeyboardVisible } from './useIsKeyboardVisible'

/** Returns the bottom safe area inset, or 0 where the keyboard or the tab bar covers that area. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets()
  const isKeyboardVisible = useIsKeyboardVisible()
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined
  return isKeyboardVisible || isAboveTabBar ? 0 : insets.bottom
}
