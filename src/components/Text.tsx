import type { ReactElement, Ref } from 'react'
import { Text as NativeText, StyleSheet } from 'react-native'
import type { HostInstance, TextProps as NativeTextProps } from 'react-native'

import { fontWeights, typography, useTheme } from '@/theme'
import type { FontWeight, TextVariant, Tone } from '@/theme'

import { containsTallScript, getTallScriptStyle } from './tallScripts'

/** Large variants are already legible, and would not fit at the largest system text sizes. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  timer: 1.1,
  display: 1.3,
  title: 1.5,
  tab: 1.5,
}
export const MAX_FONT_SCALE = 2

export interface TextProps extends NativeTextProps {
  ref?: Ref<HostInstance>
  variant?: TextVariant
  tone?: Tone
  /** Overrides the weight of `variant`. */
  weight?: FontWeight
  isCentered?: boolean
  /** Gives all digits one width, for prices and timers. */
  isTabular?: boolean
  isRightToLeft?: boolean
}

export function Text({
  variant = 'body',
  tone = 'default',
  weight,
  isCentered,
  isTabular,
  isRightToLeft,
  style,
  ...props
}: TextProps): ReactElement {
  const { toneColors } = useTheme()
  const textStyle = [
    typography[variant],
    { color: toneColors[tone] },
    weight && { fontWeight: fontWeights[weight] },
    isRightToLeft ? styles.rightToLeft : styles.leftToRight,
    isCentered && styles.centered,
    isTabular && styles.tabular,
    style,
  ]
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...props}
      style={
        containsTallScript(props.children)
          ? [textStyle, getTallScriptStyle(textStyle)]
          : textStyle
      }
    />
  )
}

/** A part of a `Text` that inherits whatever it does not override. */
export function Span({
  tone,
  weight,
  style,
  ...props
}: NativeTextProps & Pick<TextProps, 'tone' | 'weight'>): ReactElement {
  const { toneColors } = useTheme()
  return (
    <NativeText
      {...props}
      style={[
        tone && { color: toneColors[tone] },
        weight && { fontWeight: fontWeights[weight] },
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  leftToRight: { textAlign: 'left' },
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
})
