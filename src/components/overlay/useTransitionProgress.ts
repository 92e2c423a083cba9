import { useEffect } from 'react'
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import type { SharedValue } from 'react-native-reanimated'

import { durationsMs } from '@/theme'

/** Runs from 0 to 1 when `isVisible` becomes true, and back when it becomes false. */
export function useTransitionProgress(
  isVisible: boolean,
  enterDurationMs: number = durationsMs.fade
): SharedValue<number> {
  const progress = useSharedValue(0)
  useEffect(() => {
    progress.set(
      withTiming(isVisible ? 1 : 0, {
        duration: isVisible ? enterDurationMs : durationsMs.fade,
        easing: Easing.out(Easing.cubic),
        // Callers replace movement with a fade under Reduce Motion.
        reduceMotion: ReduceMotion.Never,
      })
    )
  }, [progress, isVisible, enterDurationMs])
  return progress
}
