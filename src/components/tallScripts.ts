import { Children, isValidElement } from 'react'
import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { StyleProp, TextStyle } from 'react-native'

/** Arabic, the Indic scripts, Thai, Lao, Burmese and Khmer stack marks above and below the line. */
const TALL_SCRIPT = /[\u0620-\u064a\u0904-\u0eff\u1000-\u109f\u1780-\u17ff]/
const MIN_LINE_HEIGHT_RATIO = 1.5
const MIN_EXTRA_LINE_HEIGHT = 2

export function containsTallScript(content: ReactNode): boolean {
  if (typeof content === 'string') return TALL_SCRIPT.test(content)
  return Children.toArray(content).some((child) =>
    isValidElement<PropsWithChildren>(child)
      ? containsTallScript(child.props.children)
      : TALL_SCRIPT.test(String(child))
  )
}

/** Phones clip the marks that a tight line cannot hold, and letter spacing breaks joined letters. */
export function getTallScriptStyle(style: StyleProp<TextStyle>): TextStyle {
  const { fontSize = 0, lineHeight = 0 } = StyleSheet.flatten(style) ?? {}
  return {
    lineHeight: Math.max(
      lineHeight + MIN_EXTRA_LINE_HEIGHT,
      Math.ceil(fontSize * MIN_LINE_HEIGHT_RATIO)
    ),
    letterSpacing: 0,
  }
}
