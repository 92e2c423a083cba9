import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useShallow } from 'zustand/shallow'

import { Icon, RowGroup, SectionHeader, TextButton } from '@/components'
import { useRecords } from '@/services/hooks'
import type { RecapView } from '@/services/records'

import { CardRow } from './CardRow'
import { LinkCardSheet } from './LinkCardSheet'

export function LinkedCardsSection({
  recap,
}: {
  recap: RecapView
}): ReactElement {
  const { t } = useTranslation('cards')
  const navigation = useNavigation()
  const [isLinking, setIsLinking] = useState(false)
  // A linked card can arrive in a later page of a sync than its recap.
  const cards = useRecords(
    useShallow((state) =>
      recap.cardIds.flatMap((id) => state.cards.get(id) ?? [])
    )
  )

  return (
    <View>
      <SectionHeader
        title={t(cards.length > 1 ? 'section.titleOfMany' : 'section.title')}
        detail={cards.length === 0 ? t('section.none') : undefined}
      >
        <TextButton
          icon="link"
          label={t('link.card.title')}
          onPress={() => setIsLinking(true)}
        />
      </SectionHeader>
      {cards.length > 0 && (
        <RowGroup>
          {cards.map((card) => (
            <CardRow
              key={card.id}
              card={card}
              isCompact
              onPress={() =>
                navigation.navigate('CardReview', { cardId: card.id })
              }
            >
              <Icon name="chevron-right" size={18} tone="muted" />
            </CardRow>
          ))}
        </RowGroup>
      )}
      {isLinking && (
        <LinkCardSheet recap={recap} onClose={() => setIsLinking(false)} />
      )}
    </View>
  )
}
