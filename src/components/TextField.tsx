import { useState } from 'react'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { StyleProp, ViewStyle } from 'react-native'

import { createThemedStyles, radii, spacing } from '@/theme'

import { FieldMessage } from './FieldMessage'
import { IconButton } from './IconButton'
import { Input } from './Input'
import type { InputProps } from './Input'
import { Text } from './Text'

const HORIZONTAL_PADDING = 15

export interface TextFieldProps extends Omit<InputProps, 'style'> {
  label: string
  error?: string
  /** Marks the field as `error` does, for a message that is shown elsewhere. */
  isInvalid?: boolean
  /** Shown below the field while there is no error. */
  hint?: string
  /** An `IconButton` inside the field. */
  trailing?: ReactNode
  /** Shows a Clear button while the field has text. */
  isClearable?: boolean
  style?: StyleProp<ViewStyle>
}

export function TextField({
  label,
  error,
  isInvalid = !!error,
  hint,
  trailing,
  isClearable,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const [isFocused, setIsFocused] = useState(false)
  const [labelHeight, setLabelHeight] = useState(18)

  return (
    <View style={style}>
      <View style={styles.field}>
        <View
          style={[
            styles.border,
            isFocused && styles.focusedBorder,
            isInvalid && styles.invalidBorder,
          ]}
        />
        <View style={styles.column}>
          <View
            aria-hidden
            onLayout={(event) =>
              setLabelHeight(event.nativeEvent.layout.height)
            }
            style={styles.label}
          >
            <Text
              variant="caption"
              tone={isInvalid ? 'warning' : 'muted'}
              numberOfLines={1}
            >
              {label}
            </Text>
          </View>
          {/* The input extends under the label, so that the whole field is its touch target. */}
          <Input
            aria-label={label}
            {...props}
            onFocus={(event) => {
              setIsFocused(true)
              onFocus?.(event)
            }}
            onBlur={(event) => {
              setIsFocused(false)
              onBlur?.(event)
            }}
            style={[styles.input, { paddingTop: labelHeight + spacing.md }]}
          />
        </View>
        <View style={styles.trailing}>
          {isClearable && props.value !== '' && (
            <IconButton
              icon="circle-x"
              iconSize={20}
              tone="muted"
              label={t('clear')}
              onPress={() => props.onChangeText('')}
            />
          )}
          {trailing}
        </View>
      </View>
      <FieldMessage error={error} hint={hint} style={styles.message} />
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { flexDirection: 'row', alignItems: 'center' },
  border: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: colors.border.strong,
    pointerEvents: 'none',
  },
  focusedBorder: { borderWidth: 2, borderColor: colors.accent.solid },
  invalidBorder: { borderWidth: 2, borderColor: colors.warning.fg },
  column: { flex: 1 },
  label: {
    position: 'absolute',
    top: 7,
    left: HORIZONTAL_PADDING,
    right: spacing.xs,
    pointerEvents: 'none',
  },
  input: {
    minHeight: 56,
    paddingLeft: HORIZONTAL_PADDING,
    paddingRight: spacing.md,
    paddingBottom: spacing.md,
  },
  trailing: { paddingRight: spacing.sm },
  message: { marginHorizontal: HORIZONTAL_PADDING },
}))
