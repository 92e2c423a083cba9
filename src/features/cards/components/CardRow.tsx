import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text, Touchable } from '@/components'
import type { TouchableProps } from '@/components'
import type { CardView } from '@/services/records'
import { spacing } from '@/theme'

import { useCardText } from '../useCardText'
import { CardImage } from './CardImage'

interface CardRowProps extends Omit<TouchableProps, 'children'> {
  card: CardView
  /** The compact row sits in a recap, whose title already names the company. */
  isCompact?: boolean
  /** Read by screen readers after the row's text. */
  trailingLabel?: string
  /** Shown at the trailing edge. */
  children?: ReactNode
}

export function CardRow({
  card,
  isCompact = false,
  trailingLabel,
  children,
  ...props
}: CardRowProps): ReactElement {
  const { title, subtitle, isFailure } = useCardText(
    card,
    isCompact ? 'title' : 'company'
  )
  return (
    <Touchable
      aria-label={[title, subtitle, trailingLabel].filter(Boolean).join(', ')}
      feedback="fade"
      {...props}
      style={[styles.row, isCompact && styles.compactRow]}
    >
      <CardImage
        card={card}
        variant="thumbnail"
        style={isCompact && styles.compactImage}
      />
      <View style={styles.text}>
        <Text variant={isCompact ? 'label' : 'headline'} numberOfLines={1}>
          {title}
        </Text>
        {subtitle !== null && (
          <Text
            variant="callout"
            tone={isFailure ? 'warning' : 'muted'}
            numberOfLines={1}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 79,
    paddingVertical: spacing.md,
  },
  compactRow: { gap: spacing.lg, minHeight: 64, paddingHorizontal: 10 },
  compactImage: { width: 77 },
  text: { flex: 1, gap: spacing.xxs },
})
