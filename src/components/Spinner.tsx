import { useEffect } from 'react'
import type { ReactElement } from 'react'
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'

import type { Tone } from '@/theme'

import { Icon } from './Icon'

const ROTATION_DURATION_MS = 1000

interface SpinnerProps {
  size?: number
  tone?: Tone
}

export function Spinner({
  size = 20,
  tone = 'accent',
}: SpinnerProps): ReactElement {
  const angleDegrees = useSharedValue(0)
  useEffect(() => {
    angleDegrees.set(
      withRepeat(
        withTiming(360, {
          duration: ROTATION_DURATION_MS,
          easing: Easing.linear,
        }),
        -1
      )
    )
  }, [angleDegrees])
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${angleDegrees.get()}deg` }],
  }))

  return (
    <Animated.View style={[{ width: size, height: size }, rotationStyle]}>
      <Icon name="loader-circle" size={size} tone={tone} />
    </Animated.View>
  )
}
