import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Icon, Text } from '@/components'
import { useHighlightAppearance } from '@/features/recaps/components/highlightAppearance'
import { getAmountSubject } from '@/features/recaps/highlights'
import type { AmountHighlight } from '@/features/recaps/highlights'
import { useRecapText } from '@/features/recaps/useRecapText'
import { radii, spacing, typography } from '@/theme'
import type { Tone } from '@/theme'

import type { HighlightSelection } from '../hooks/useHighlightSelection'
import { HighlightButton } from './HighlightButton'

const MAX_DISPLAY_SIZE_LENGTH = 4

interface HighlightTileProps {
  highlight: AmountHighlight
  selection: HighlightSelection
}

export function HighlightTile({
  highlight,
  selection,
}: HighlightTileProps): ReactElement {
  const { t } = useTranslation('recapDetail')
  const { amount, suffix } = useRecapText().getAmountParts(highlight)
  const { icon, tone, secondaryTone, surface } = useHighlightAppearance(
    highlight,
    highlight.id === selection.selectedId
  )
  const isPrice = highlight.kind === 'price'
  const label = [
    !isPrice && t('kind.moq', { ns: 'recaps' }),
    getAmountSubject(highlight),
  ]
    .filter(Boolean)
    .join(' · ')

  return (
    <HighlightButton
      highlight={highlight}
      selection={selection}
      style={[
        styles.tile,
        surface,
        !highlight.amountVerified && styles.fullWidth,
      ]}
    >
      <View style={styles.labelLine}>
        <Icon name={icon} size={14} tone={secondaryTone} />
        <Text
          variant="caption"
          weight="semibold"
          tone={secondaryTone}
          numberOfLines={2}
          style={styles.shrinking}
        >
          {label}
        </Text>
      </View>
      <View style={styles.valueLine}>
        <View style={styles.value}>
          <Amount text={amount} tone={tone} />
          <Text
            variant="label"
            weight="medium"
            tone={tone}
            style={styles.shrinking}
          >
            {suffix.trim()}
          </Text>
        </View>
        {!highlight.amountVerified && (
          <Icon name="chevron-right" size={18} tone={tone} />
        )}
      </View>
      {!highlight.amountVerified && (
        <Text variant="caption" weight="regular" style={styles.warning}>
          {t(isPrice ? 'highlights.checkPrice' : 'highlights.checkAmount')}
        </Text>
      )}
    </HighlightButton>
  )
}

/** A currency's letters, as in "US$" or "IDR", and long numbers are set smaller, to fit half a row. */
function Amount({ text, tone }: { text: string; tone: Tone }) {
  const isLong =
    text.replace(/[A-Za-z\s]/g, '').length > MAX_DISPLAY_SIZE_LENGTH
  const parts = text.split(/([A-Za-z]+)/).filter(Boolean)
  return (
    <View style={styles.amount}>
      {parts.map((part) =>
        /[A-Za-z]/.test(part) ? (
          <Text key={part} variant="label" weight="bold" tone={tone}>
            {part}
          </Text>
        ) : (
          <Text
            key={part}
            variant="display"
            tone={tone}
            isTabular
            style={[styles.shrinking, isLong && styles.longAmount]}
          >
            {part}
          </Text>
        )
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  // Two tiles share a row, unless the content of one needs more than half of it.
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    minWidth: '48.5%',
    maxWidth: '100%',
    minHeight: 76,
    paddingTop: 10,
    paddingBottom: 9,
    paddingLeft: 14,
    paddingRight: spacing.md,
    borderRadius: radii.card,
  },
  fullWidth: { width: '100%' },
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  valueLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  shrinking: { flexShrink: 1 },
  longAmount: { fontSize: typography.title.fontSize },
  amount: { flexDirection: 'row', flexShrink: 1, alignItems: 'baseline' },
  warning: { marginTop: spacing.xs, marginBottom: spacing.xxs },
})
