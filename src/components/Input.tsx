import { useLayoutEffect, useState } from 'react'
import type { ComponentRef, ReactElement, Ref } from 'react'
import { Platform, StyleSheet, TextInput } from 'react-native'
import type { TextInputProps } from 'react-native'

import { fontWeights, typography, useTheme } from '@/theme'

import { MAX_FONT_SCALE } from './Text'

export type InputHandle = ComponentRef<typeof TextInput>

export interface InputProps extends TextInputProps {
  ref?: Ref<InputHandle>
  value: string
  onChangeText(text: string): void
}

/** A themed, borderless text input: the base of every field. */
export function Input({
  value,
  onChangeText,
  style,
  ...props
}: InputProps): ReactElement {
  const { colors, isDark } = useTheme()
  // In a sheet, `value` arrives one commit after the keystroke. Rendering the stale value would
  // move the caret and cancel an input method's composition.
  const [typedText, setTypedText] = useState<string | null>(null)
  // eslint-disable-next-line react-hooks/set-state-in-effect -- It batches with the portal's update.
  useLayoutEffect(() => setTypedText(null), [typedText])

  function handleChangeText(nextText: string) {
    setTypedText(nextText)
    onChangeText(nextText)
  }

  return (
    <TextInput
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.fg.muted}
      cursorColor={colors.accent.solid}
      selectionHandleColor={colors.accent.solid}
      // iOS derives the caret from this color, whereas Android fills the selection with it.
      selectionColor={
        Platform.OS === 'ios' ? colors.accent.solid : colors.accent.match
      }
      {...props}
      value={typedText ?? value}
      onChangeText={handleChangeText}
      style={[styles.input, { color: colors.fg.default }, style]}
    />
  )
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: typography.body.fontFamily,
    // Also for the placeholder: a font change on the first keystroke would restyle a composition.
    fontWeight: fontWeights.medium,
    fontSize: typography.body.fontSize,
    letterSpacing: typography.body.letterSpacing,
  },
})
