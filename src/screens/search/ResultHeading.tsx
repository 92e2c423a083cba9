import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Icon, MarkedText, Text } from '@/components'
import { ContextLine } from '@/features/recaps/components/ContextLine'
import type { AmountHighlight } from '@/features/recaps/highlights'
import { useRecapText } from '@/features/recaps/useRecapText'
import { markTerms } from '@/features/search/markTerms'
import type { Term } from '@/features/search/terms'
import { useFormatters } from '@/i18n'
import type { RecapView } from '@/services/records'
import { spacing } from '@/theme'

interface ResultHeadingProps {
  recap: RecapView
  terms: Term[]
  price: AmountHighlight | undefined
}

/** The vendor beside the amount, and below them the event and date beside the unit. */
export function ResultHeading({
  recap,
  terms,
  price,
}: ResultHeadingProps): ReactElement {
  const { t } = useTranslation('search')
  const { getAmountParts, getTitle, getUnitName } = useRecapText()
  const { formatDayLabel } = useFormatters()
  const title = getTitle(recap)
  const amount = price && getAmountParts(price).amount
  const perUnit = price?.unit
    ? t('perUnit', { unit: getUnitName(price.unit, 1) })
    : ''
  const isUnverified = price?.amountVerified === false
  const tone = isUnverified ? 'warning' : 'price'

  return (
    <View style={styles.heading}>
      <View style={[styles.line, styles.titleLine]}>
        <MarkedText
          variant="headline"
          numberOfLines={2}
          text={title}
          ranges={markTerms(title, terms)}
          style={styles.title}
        />
        {price && (
          <Text
            aria-label={`${amount} ${perUnit}`}
            variant="title"
            tone={tone}
            isTabular
            style={styles.amount}
          >
            {amount}
          </Text>
        )}
      </View>
      <View style={styles.line}>
        <ContextLine
          location={recap.event}
          markedRanges={markTerms(recap.event ?? '', terms)}
          time={formatDayLabel(recap.dayKey)}
          style={styles.context}
        />
        {perUnit !== '' && (
          <Text aria-hidden variant="caption" tone={tone} style={styles.unit}>
            {perUnit}
          </Text>
        )}
      </View>
      {isUnverified && (
        <View style={styles.warning}>
          <Icon name="triangle-alert" size={14} tone="warning" />
          <Text variant="caption" weight="semibold" tone="warning">
            {t('unverified')}
          </Text>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.lg },
  // An amount that would leave the title less than its basis moves below it.
  titleLine: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'flex-end',
    rowGap: spacing.sm,
  },
  title: { flexGrow: 1, flexBasis: 130 },
  amount: { maxWidth: '100%', marginVertical: -spacing.xs },
  context: { flex: 1 },
  unit: { maxWidth: '45%', textAlign: 'right' },
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: spacing.xs,
  },
})
