import type { TextStyle } from 'react-native'

export const fontWeights = {
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
} as const

export type FontWeight = keyof typeof fontWeights

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  weight: FontWeight,
  letterSpacing = 0
) {
  return {
    fontSize,
    lineHeight,
    letterSpacing,
    // Android registers this family in MainApplication.kt, and iOS reads it from the font files.
    fontFamily: 'Inter',
    fontWeight: fontWeights[weight],
  } satisfies TextStyle
}

export const typography = {
  timer: createTextStyle(88, 96, 'medium', -3.5),
  display: createTextStyle(32, 38, 'bold', -0.9),
  title: createTextStyle(26, 32, 'bold', -0.6),
  heading: createTextStyle(20, 26, 'bold', -0.4),
  action: createTextStyle(19, 24, 'semibold', -0.3),
  headline: createTextStyle(17, 22, 'semibold', -0.25),
  transcript: createTextStyle(17, 27, 'regular', -0.15),
  body: createTextStyle(16, 22, 'regular', -0.15),
  label: createTextStyle(15, 20, 'semibold', -0.15),
  callout: createTextStyle(14, 20, 'regular', -0.1),
  caption: createTextStyle(13, 18, 'medium'),
  tab: createTextStyle(12, 16, 'medium'),
}

export type TextVariant = keyof typeof typography
