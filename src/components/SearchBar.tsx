import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { StyleProp, ViewStyle } from 'react-native'

import { createThemedStyles, radii, spacing } from '@/theme'

import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { Input } from './Input'
import type { InputProps } from './Input'
import { Text } from './Text'
import { Touchable } from './Touchable'

const HEIGHT = 48

interface SearchBarProps extends Omit<InputProps, 'style'> {
  /** Also the accessible label, unless `aria-label` is given. */
  placeholder: string
  style?: StyleProp<ViewStyle>
}

export function SearchBar({
  placeholder,
  style,
  ...props
}: SearchBarProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View style={[styles.bar, style]}>
      <Icon name="search" tone="muted" />
      <View style={styles.field}>
        {/* Android clips an input's own placeholder without an ellipsis. */}
        {props.value === '' && (
          <Text
            aria-hidden
            tone="muted"
            numberOfLines={1}
            style={styles.placeholder}
          >
            {placeholder}
          </Text>
        )}
        <Input
          role="searchbox"
          aria-label={placeholder}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          {...props}
          style={styles.input}
        />
      </View>
      {props.value !== '' && (
        <IconButton
          icon="circle-x"
          iconSize={20}
          tone="muted"
          label={t('clear')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  )
}

interface SearchBarButtonProps {
  label: string
  onPress(): void
  style?: StyleProp<ViewStyle>
}

/** Looks like a `SearchBar` and opens the screen that has one. */
export function SearchBarButton({
  label,
  onPress,
  style,
}: SearchBarButtonProps): ReactElement {
  const styles = useStyles()
  return (
    <Touchable
      aria-label={label}
      feedback="fade"
      onPress={onPress}
      style={[styles.bar, style]}
    >
      <Icon name="search" tone="muted" />
      <Text tone="muted" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: HEIGHT,
    paddingLeft: 14,
    borderRadius: radii.field,
    backgroundColor: colors.bg.muted,
  },
  field: { flex: 1, justifyContent: 'center' },
  placeholder: {
    position: 'absolute',
    left: 0,
    right: spacing.lg,
    pointerEvents: 'none',
  },
  input: { minHeight: HEIGHT },
  label: { flex: 1, paddingRight: spacing.lg },
}))
