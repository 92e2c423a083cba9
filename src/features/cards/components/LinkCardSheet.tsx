import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { CheckboxIndicator } from '@/components'
import type { RecapView } from '@/services/records'

import { filterCards } from '../listSearch'
import { useSortedCards } from '../useSortedCards'
import { useWriteCardLink } from '../useWriteCardLink'
import { CardRow } from './CardRow'
import { LinkSheet } from './LinkSheet'

interface LinkCardSheetProps {
  recap: RecapView
  onClose(): void
}

export function LinkCardSheet({
  recap: { id: recapId, cardIds },
  onClose,
}: LinkCardSheetProps): ReactElement {
  const navigation = useNavigation()
  const cards = useSortedCards()
  const writeLink = useWriteCardLink()

  function scanCard() {
    onClose()
    navigation.navigate('CardScan', { recapId })
  }

  return (
    <LinkSheet
      kind="card"
      items={cards}
      linkedIds={cardIds}
      filterItems={filterCards}
      renderRow={(card, props) => (
        <CardRow card={card} {...props}>
          <CheckboxIndicator isChecked={props['aria-checked']} />
        </CardRow>
      )}
      onScanCard={scanCard}
      onChange={(cardId, isLinked) => writeLink({ recapId, cardId, isLinked })}
      onClose={onClose}
    />
  )
}
