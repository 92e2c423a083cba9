import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { PixelRatio, StyleSheet, View } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

import { Icon, Text } from '@/components'
import { CardRow } from '@/features/cards/components/CardRow'
import type { CardView } from '@/services/records'
import { spacing } from '@/theme'

// Below this width the mark's text would take the room of the name.
const MIN_WIDTH_FOR_MARK_TEXT = 360

export const CardListRow = memo(function CardListRow({
  card,
}: {
  card: CardView
}) {
  const { t } = useTranslation('cards')
  const navigation = useNavigation()
  const { width } = useSafeAreaFrame()
  const hasMarkText =
    width / PixelRatio.getFontScale() >= MIN_WIDTH_FOR_MARK_TEXT

  return (
    <CardRow
      card={card}
      trailingLabel={card.savedToDevice ? t('row.inContacts') : undefined}
      onPress={() => navigation.navigate('CardReview', { cardId: card.id })}
    >
      {card.savedToDevice && (
        <View style={styles.mark}>
          <Icon name="user-round-check" size={16} tone="muted" />
          {hasMarkText && (
            <Text variant="caption" tone="muted">
              {t('row.inContacts')}
            </Text>
          )}
        </View>
      )}
    </CardRow>
  )
})

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
})
