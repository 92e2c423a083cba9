import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import { useReducedMotion } from 'react-native-reanimated'

import { durationsMs, useTheme } from '@/theme'

const FADE: NativeStackNavigationOptions = {
  animation: 'fade',
  animationDuration: durationsMs.fade,
}

// A push, not a native modal, which iOS would present above sheets, dialogs and toasts.
const SLIDE_UP: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: durationsMs.slide,
}

/** For a screen whose top is dark in both color schemes. */
export const LIGHT_STATUS_BAR: NativeStackNavigationOptions = {
  statusBarStyle: 'light',
}

interface StackOptions {
  defaultOptions: NativeStackNavigationOptions
  slideUpOptions: NativeStackNavigationOptions
}

export function useStackOptions(): StackOptions {
  const { isDark } = useTheme()
  const isMotionReduced = useReducedMotion()
  return {
    defaultOptions: {
      headerShown: false,
      // On iOS the native stack owns the status bar and overrides the StatusBar component.
      statusBarStyle: isDark ? 'light' : 'dark',
      ...(isMotionReduced && FADE),
    },
    slideUpOptions: {
      ...(isMotionReduced ? FADE : SLIDE_UP),
      gestureEnabled: false,
    },
  }
}
