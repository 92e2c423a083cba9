import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import { useReducedMotion } from 'react-native-reanimated'

import { durationsMs } from '@/theme'

/** Returns the options that replace a screen's transition with a fade under Reduce Motion. */
export function useReducedMotionOptions(): NativeStackNavigationOptions {
  return useReducedMotion()
    ? { animation: 'fade', animationDuration: durationsMs.fade }
    : {}
}
