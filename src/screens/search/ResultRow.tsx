import { useMemo } from 'react'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { MarkedText, Touchable } from '@/components'
import { getTextDirection } from '@/features/languages/languages'
import { HighlightChip } from '@/features/recaps/components/HighlightChip'
import { StatusBadge } from '@/features/recaps/components/StatusBadge'
import { useRecapText } from '@/features/recaps/useRecapText'
import { describeResult } from '@/features/search/describeResult'
import { markTerms } from '@/features/search/markTerms'
import type { Query } from '@/features/search/parseQuery'
import type { SearchDocument } from '@/features/search/searchIndex'
import { useFormatters } from '@/i18n'
import { createThemedStyles, spacing } from '@/theme'

import { ResultPrice } from './ResultPrice'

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
  const { getTitle } = useRecapText()
  const { formatDayLabel } = useFormatters()
  const { price, chips, excerpt, isFromOriginal } = useMemo(
    () => describeResult(document, query),
    [document, query]
  )
  const { recap } = document
  const title = getTitle(recap)
  const isReady = recap.status === 'ready'

  return (
    <Touchable feedback="fade" onPress={onPress} style={styles.row}>
      <View style={styles.heading}>
        <View style={styles.names}>
          <MarkedText
            variant="headline"
            numberOfLines={2}
            text={title}
            ranges={markTerms(title, query.terms)}
          />
          <MarkedText
            variant="callout"
            tone="muted"
            numberOfLines={2}
            text={[recap.event, formatDayLabel(recap.dayKey)]
              .filter(Boolean)
              .join(' · ')}
            ranges={markTerms(recap.event ?? '', query.terms)}
          />
        </View>
        {price && <ResultPrice price={price} />}
      </View>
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
  // A price that would leave the names less than their basis moves below them.
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
    rowGap: spacing.md,
  },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 130, gap: spacing.xxs },
  excerpt: { lineHeight: 24 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
}))
