import type { ReactElement, ReactNode } from 'react'
import { Pressable } from 'react-native'
import type { PressableProps, StyleProp, ViewStyle } from 'react-native'
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'

import { durationsMs } from '@/theme'

import { useHaptics } from './haptics'

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)

const PRESS_TIMING = {
  duration: durationsMs.press,
  reduceMotion: ReduceMotion.Never,
}
const PRESSED_SCALE = 0.97
const PRESSED_OPACITIES = { scale: 0.85, fade: 0.55 }
const DISABLED_OPACITY = 0.35

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  onPress(): void
  /** Full-width rows use `fade`, since scaling would pull them away from their dividers. */
  feedback?: 'scale' | 'fade'
  hasSelectionHaptic?: boolean
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

/** The base of every control: a button role, a pressed state and a disabled state. */
export function Touchable({
  onPress,
  feedback = 'scale',
  hasSelectionHaptic,
  disabled,
  style,
  ...props
}: TouchableProps): ReactElement {
  const haptics = useHaptics()
  const isMotionReduced = useReducedMotion()
  const pressProgress = useSharedValue(0)

  const effect = isMotionReduced ? 'fade' : feedback
  const pressedScale = effect === 'scale' ? PRESSED_SCALE : 1
  const pressedOpacity = PRESSED_OPACITIES[effect]
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled
      ? DISABLED_OPACITY
      : 1 - pressProgress.get() * (1 - pressedOpacity),
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }))

  function handlePress() {
    if (hasSelectionHaptic) haptics.trigger('selection')
    onPress()
  }

  return (
    <AnimatedPressable
      role="button"
      {...props}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withTiming(1, PRESS_TIMING))}
      onPressOut={() => pressProgress.set(withTiming(0, PRESS_TIMING))}
      style={[style, pressStyle]}
    />
  )
}
