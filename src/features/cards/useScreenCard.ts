import { useTranslation } from 'react-i18next'

import { useCloseOnDeletion } from '@/features/recaps/useCloseOnDeletion'
import { useRecords } from '@/services/hooks'
import type { CardView } from '@/services/records'

/** Returns the card that a screen shows, and closes the screen once it is deleted on any device. */
export function useScreenCard(cardId: string): CardView | undefined {
  const { t } = useTranslation('cards')
  const card = useRecords((state) => state.cards.get(cardId))
  useCloseOnDeletion(card, t('deletion.done'))
  return card
}
