import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Highlight } from '@/api/generated'
import { Icon, Span, Text } from '@/components'
import { radii, spacing, typography } from '@/theme'

import { hasAmount } from '../highlights'
import { useRecapText } from '../useRecapText'
import { useHighlightAppearance } from './highlightAppearance'

interface HighlightChipProps {
  highlight: Highlight
  /** `small` is for lists, `large` for Recap Detail. */
  size?: 'small' | 'large'
  isSelected?: boolean
}

export function HighlightChip({
  highlight,
  size = 'small',
  isSelected = false,
}: HighlightChipProps): ReactElement {
  const { t } = useTranslation('recaps')
  const { getAmountParts, getHighlightLabel } = useRecapText()
  const { icon, tone, secondaryTone, surface } = useHighlightAppearance(
    highlight,
    isSelected
  )
  const isLarge = size === 'large'
  const parts = hasAmount(highlight) ? getAmountParts(highlight) : null
  const isPrice = highlight.kind === 'price'

  return (
    <View style={[styles.chip, styles[size], surface]}>
      {(isLarge || !highlight.amountVerified) && (
        <Icon name={icon} size={isLarge ? 16 : 14} tone={secondaryTone} />
      )}
      <Text
        aria-label={getHighlightLabel(highlight)}
        variant={isLarge ? 'label' : 'callout'}
        weight="medium"
        tone={tone}
        // An amount wraps instead, because a truncated price would be a wrong price.
        numberOfLines={parts || isLarge ? undefined : 1}
        style={styles.text}
      >
        {parts ? (
          <>
            {!isPrice && `${t('kind.moq')} `}
            <Span weight="bold" style={isPrice && styles[`${size}Price`]}>
              {parts.amount}
            </Span>
            {parts.suffix}
          </>
        ) : (
          highlight.text
        )}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    maxWidth: '100%',
  },
  small: {
    gap: spacing.xs,
    minHeight: 28,
    paddingHorizontal: 9,
    borderRadius: radii.chip,
  },
  large: {
    gap: spacing.sm,
    minHeight: 40,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.smallButton,
  },
  text: { flexShrink: 1 },
  smallPrice: {
    fontSize: typography.body.fontSize,
    fontVariant: ['tabular-nums'],
  },
  largePrice: {
    fontSize: typography.headline.fontSize,
    fontVariant: ['tabular-nums'],
  },
})
