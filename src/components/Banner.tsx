import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { StyleProp, ViewStyle } from 'react-native'

import { radii, spacing, useTheme } from '@/theme'

import { Icon } from './Icon'
import type { IconName } from './Icon'
import { Spinner } from './Spinner'
import { Text } from './Text'
import { TextButton } from './TextButton'
import { useAnnouncement } from './useAnnouncement'

interface BannerProps {
  title: string
  message?: string
  /** `loader-circle` rotates. */
  icon?: IconName
  tone?: 'warning' | 'accent'
  action?: { label: string; onPress(): void }
  style?: StyleProp<ViewStyle>
}

export function Banner({
  title,
  message,
  icon = 'triangle-alert',
  tone = 'warning',
  action,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme()
  const isProgress = icon === 'loader-circle'
  // Progress text changes too often to be spoken.
  useAnnouncement(isProgress ? null : [title, message].join('\n'))

  return (
    <View
      role={isProgress ? 'status' : 'alert'}
      style={[styles.banner, { backgroundColor: colors[tone].tint }, style]}
    >
      {isProgress ? <Spinner tone={tone} /> : <Icon name={icon} tone={tone} />}
      <View style={styles.content}>
        <Text variant="label" tone={tone}>
          {title}
        </Text>
        {message !== undefined && <Text variant="callout">{message}</Text>}
        {action && <TextButton {...action} tone={tone} style={styles.action} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingVertical: spacing.lg,
    paddingHorizontal: 14,
    borderRadius: radii.field,
  },
  content: { flex: 1, gap: spacing.xxs },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    paddingVertical: spacing.lg,
    marginTop: -spacing.md,
    marginBottom: -spacing.lg,
  },
})
