import type { ReactElement } from 'react'

import { NavBar, Screen } from '@/components'
import { useScreenCard } from '@/features/cards/useScreenCard'
import type { ScreenProps } from '@/navigation/types'

import { CardReview } from './CardReview'

export function CardReviewScreen({
  navigation,
  route,
}: ScreenProps<'CardReview'>): ReactElement {
  const { cardId, isFirstReview = false } = route.params
  const card = useScreenCard(cardId)
  return (
    <Screen>
      {card ? (
        // No key: Retake changes `cardId`, and the form keeps what the user has typed.
        <CardReview
          card={card}
          isFirstReview={isFirstReview}
          onSaved={() => navigation.setParams({ isFirstReview: false })}
        />
      ) : (
        <NavBar />
      )}
    </Screen>
  )
}
