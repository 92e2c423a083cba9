import { useState } from 'react'
import type { ReactElement, ReactNode } from 'react'
import { PixelRatio, StyleSheet, View } from 'react-native'

import { FieldMessage, Icon, Input, Text } from '@/components'
import type { InputProps } from '@/components'
import { createThemedStyles, MIN_TARGET_SIZE, spacing } from '@/theme'

const LABEL_WIDTH = 80
const PADDING = 14

interface FormRowProps extends Omit<InputProps, 'children' | 'onBlur'> {
  label: string
  error?: string
  onBlur(): void
  /** Icon buttons at the trailing edge. */
  children?: ReactNode
}

/** A label beside its input. A value that does not fit there moves below the label, and wraps. */
export function FormRow({
  label,
  error,
  onBlur,
  children,
  ...props
}: FormRowProps): ReactElement {
  const styles = useStyles()
  const [isFocused, setIsFocused] = useState(false)
  const validTone = isFocused ? 'accent' : 'muted'

  return (
    <View style={[styles.row, error !== undefined && styles.invalid]}>
      <View style={styles.content}>
        <Text
          aria-hidden
          variant="callout"
          weight={error ? 'semibold' : 'regular'}
          tone={error ? 'warning' : validTone}
          style={[
            styles.label,
            { minWidth: LABEL_WIDTH * PixelRatio.getFontScale() },
          ]}
        >
          {label}
        </Text>
        <View style={styles.field}>
          <View>
            {/* An input has no intrinsic width, so this invisible copy of its text sizes it. */}
            <Text
              aria-hidden
              weight="medium"
              textBreakStrategy="simple"
              style={styles.sizer}
            >
              {props.value || props.placeholder}
            </Text>
            <Input
              aria-label={label}
              autoComplete="off"
              autoCorrect={false}
              multiline
              scrollEnabled={false}
              textAlignVertical="top"
              {...props}
              onFocus={() => setIsFocused(true)}
              onBlur={() => {
                setIsFocused(false)
                onBlur()
              }}
              style={styles.input}
            />
          </View>
          <FieldMessage error={error} style={styles.message} />
        </View>
      </View>
      <View style={styles.trailing}>
        {error ? (
          <View style={styles.alert}>
            <Icon name="circle-alert" tone="warning" />
          </View>
        ) : (
          children
        )}
      </View>
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', paddingLeft: PADDING },
  invalid: { backgroundColor: colors.warning.tint },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
  },
  // The negative margin keeps a wrapped value close to its label.
  label: {
    paddingTop: PADDING,
    paddingRight: spacing.md,
    marginBottom: -spacing.lg,
  },
  field: { flexGrow: 1, maxWidth: '100%' },
  sizer: {
    paddingVertical: 13,
    paddingRight: spacing.xxs,
    opacity: 0,
  },
  input: {
    ...StyleSheet.absoluteFill,
    width: '100%',
    paddingTop: PADDING,
  },
  message: { marginTop: -spacing.md, marginBottom: spacing.md },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: spacing.md,
    paddingRight: spacing.xxs,
  },
  alert: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    width: MIN_TARGET_SIZE,
    paddingTop: PADDING,
  },
}))
