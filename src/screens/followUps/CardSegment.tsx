import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Divider } from '@/components'
import { createThemedStyles, radii, spacing } from '@/theme'

interface CardSegmentProps {
  isFirst: boolean
  isLast: boolean
  children: ReactNode
}

/** One row of a card whose rows are separate list items. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: CardSegmentProps): ReactElement {
  const styles = useStyles()
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  segment: {
    paddingHorizontal: spacing.xl,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border.default,
    backgroundColor: colors.bg.raised,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    marginBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}))
