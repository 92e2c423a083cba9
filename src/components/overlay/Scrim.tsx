import type { ReactElement } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import type { SharedValue } from 'react-native-reanimated'

import { useTheme } from '@/theme'

interface ScrimProps {
  opacity: SharedValue<number>
  onPress(): void
}

/** Hidden from screen readers, which use the overlay's own Close or Cancel button. */
export function Scrim({ opacity, onPress }: ScrimProps): ReactElement {
  const { colors } = useTheme()
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  return (
    <Animated.View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.scrim },
        fadeStyle,
      ]}
    >
      <Pressable
        tabIndex={-1}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  )
}
