import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { StyleProp, ViewStyle } from 'react-native'

import { spacing } from '@/theme'
import type { Tone } from '@/theme'

import { Icon } from './Icon'
import type { IconName } from './Icon'
import { Spinner } from './Spinner'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface ListRowProps {
  title: string
  subtitle?: string
  /** Keeps an email address on one line, since it has no place to break. */
  isSubtitleTruncated?: boolean
  /** Muted text at the trailing edge. */
  value?: string
  /** `loader-circle` rotates. */
  icon?: IconName
  /** Colors the icon and the title. */
  tone?: Tone
  hasChevron?: boolean
  /** Without it the row is only a label. */
  onPress?(): void
  style?: StyleProp<ViewStyle>
  /** Shown at the trailing edge. */
  children?: ReactNode
}

export function ListRow({
  title,
  subtitle,
  isSubtitleTruncated,
  value,
  icon,
  tone,
  hasChevron,
  onPress,
  style,
  children,
}: ListRowProps): ReactElement {
  const iconTone = tone ?? 'muted'
  const content = (
    <>
      {icon === 'loader-circle' ? (
        <Spinner tone={iconTone} />
      ) : (
        icon && <Icon name={icon} tone={iconTone} />
      )}
      <View style={styles.body}>
        <View style={children ? styles.contentWidth : styles.fullWidth}>
          <View style={styles.titleLine}>
            <Text weight="medium" tone={tone} style={styles.shrinking}>
              {title}
            </Text>
            {value !== undefined && (
              <Text tone="muted" numberOfLines={1} style={styles.shrinking}>
                {value}
              </Text>
            )}
          </View>
          {subtitle !== undefined && (
            <Text
              variant="callout"
              tone="muted"
              numberOfLines={isSubtitleTruncated ? 1 : undefined}
              ellipsizeMode="middle"
            >
              {subtitle}
            </Text>
          )}
        </View>
        {children}
      </View>
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={18} tone="muted" />
        </View>
      )}
    </>
  )

  if (!onPress) return <View style={[styles.row, style]}>{content}</View>
  return (
    <Touchable
      aria-label={[title, value, subtitle].filter(Boolean).join(', ')}
      feedback="fade"
      onPress={onPress}
      style={[styles.row, style]}
    >
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 53,
    paddingHorizontal: spacing.xl,
  },
  // `children` that do not fit beside the text move below it.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingVertical: 10,
  },
  contentWidth: { maxWidth: '100%' },
  fullWidth: { width: '100%' },
  // A value that does not fit beside the title moves below it.
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  shrinking: { flexShrink: 1 },
  chevron: { marginLeft: -spacing.md, marginRight: -spacing.xs },
})
