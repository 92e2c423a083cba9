import { createContext, useContext } from 'react'
import { StyleSheet } from 'react-native'
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native'

import { darkColors, getToneColors, lightColors } from './colors'
import type { Colors, Tone } from './colors'

export interface Theme {
  isDark: boolean
  colors: Colors
  toneColors: Record<Tone, string>
  /** The `boxShadow` of floating elements. */
  shadow: string
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  toneColors: getToneColors(lightColors),
  shadow: '0 6px 24px rgba(18, 21, 43, 0.14)',
}

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  toneColors: getToneColors(darkColors),
  shadow: '0 6px 24px rgba(0, 0, 0, 0.5)',
}

export const ThemeContext = createContext(lightTheme)

export function useTheme(): Theme {
  return useContext(ThemeContext)
}

/** Builds the style sheet once per theme and returns the hook that selects the current one. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (theme: Theme) => Styles): () => Readonly<Styles> {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme))
  const darkStyles = StyleSheet.create(buildStyles(darkTheme))
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles
  }
}
