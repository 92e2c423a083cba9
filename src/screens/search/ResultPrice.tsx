import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Icon, Text } from '@/components'
import type { AmountHighlight } from '@/features/recaps/highlights'
import { useRecapText } from '@/features/recaps/useRecapText'
import { spacing } from '@/theme'

export function ResultPrice({
  price,
}: {
  price: AmountHighlight
}): ReactElement {
  const { t } = useTranslation('search')
  const { getAmountParts } = useRecapText()
  const tone = price.amountVerified ? 'price' : 'warning'

  return (
    <View style={styles.price}>
      <Text variant="title" tone={tone} isTabular style={styles.amount}>
        {getAmountParts(price).amount}
      </Text>
      {price.unit !== null && (
        <Text variant="caption" tone={tone}>
          {t('perUnit', { unit: price.unit })}
        </Text>
      )}
      {!price.amountVerified && (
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
  price: { alignItems: 'flex-end', flexShrink: 1, maxWidth: '100%' },
  amount: { marginTop: -spacing.xs, marginBottom: -spacing.xxs },
  warning: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
})
