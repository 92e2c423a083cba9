import { useEffect } from 'react'
import type { ReactElement } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'

import { durationsMs } from '@/theme'

const MIN_OPACITY = 0.45

/** A decorative shape that fades in and out while it is mounted. */
export function Pulse({
  style,
}: {
  style: StyleProp<ViewStyle>
}): ReactElement {
  const isMotionReduced = useReducedMotion()
  const opacity = useSharedValue(1)
  useEffect(() => {
    if (isMotionReduced) return
    opacity.set(
      withRepeat(
        withTiming(MIN_OPACITY, { duration: durationsMs.pulse / 2 }),
        -1,
        true
      )
    )
  }, [isMotionReduced, opacity])
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  return <Animated.View aria-hidden style={[style, pulseStyle]} />
}
