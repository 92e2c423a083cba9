import { useNavigation } from '@react-navigation/native'
import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

import { Icon, Text } from '@/components'
import { CardRow } from '@/features/cards/components/CardRow'
import type { CardView } from '@/services/records'
import { spacing } from '@/theme'

// Wider than this share of the screen, the mark's text would truncate most names.
const MAX_MARK_TEXT_SHARE = 0.21

export const CardListRow = memo(function CardListRow({
  card,
}: {
  card: CardView
}) {
  const { t } = useTranslation('cards')
  const navigation = useNavigation()
  return (
    <CardRow
      card={card}
      trailingLabel={card.savedToDevice ? t('row.inContacts') : undefined}
      onPress={() => navigation.navigate('CardReview', { cardId: card.id })}
    >
      {card.savedToDevice && <InContactsMark />}
    </CardRow>
  )
})

function InContactsMark() {
  const { t } = useTranslation('cards')
  const frame = useSafeAreaFrame()
  const [textWidth, setTextWidth] = useState(0)
  return (
    <View style={styles.mark}>
      <Icon name="user-round-check" size={16} tone="muted" />
      {textWidth <= frame.width * MAX_MARK_TEXT_SHARE && (
        <Text
          variant="caption"
          tone="muted"
          onLayout={({ nativeEvent }) => setTextWidth(nativeEvent.layout.width)}
        >
          {t('row.inContacts')}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
})
