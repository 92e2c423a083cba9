import { useMemo } from 'react'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { MarkedText, Touchable } from '@/components'
import { getTextDirection } from '@/features/languages/languages'
import { HighlightChip } from '@/features/recaps/components/HighlightChip'
import { StatusBadge } from '@/features/recaps/components/StatusBadge'
import { describeResult } from '@/features/search/describeResult'
import type { Query } from '@/features/search/parseQuery'
import type { SearchDocument } from '@/features/search/searchIndex'
import { createThemedStyles, spacing } from '@/theme'

import { ResultHeading } from './ResultHeading'

interface ResultRowProps {
  document: SearchDocument
  query: Query
  onPress(): void
}

export function ResultRow({
  document,
  query,
  onPress,
}: ResultRowProps): ReactElement {
  const styles = useStyles()
  const { price, chips, excerpt, isFromOriginal } = useMemo(
    () => describeResult(document, query),
    [document, query]
  )
  const { recap } = document
  const isReady = recap.status === 'ready'

  return (
    <Touchable feedback="fade" onPress={onPress} style={styles.row}>
      <ResultHeading recap={recap} terms={query.terms} price={price} />
      {excerpt.text !== '' && (
        <MarkedText
          {...excerpt}
          numberOfLines={2}
          isRightToLeft={
            isFromOriginal && getTextDirection(recap.language) === 'rtl'
          }
          style={styles.excerpt}
        />
      )}
      {(chips.length > 0 || !isReady) && (
        <View style={styles.chips}>
          {!isReady && <StatusBadge status={recap.status} />}
          {chips.map((highlight, index) => (
            // Index keys let a recycled row reuse its chips.
            <HighlightChip key={index} highlight={highlight} />
          ))}
        </View>
      )}
    </Touchable>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    gap: 10,
    paddingVertical: spacing.gutter,
    borderTopWidth: 1,
    borderColor: colors.border.default,
  },
  excerpt: { lineHeight: 24 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
}))
