import { useMemo } from 'react'

import { useRecords } from '@/services/hooks'
import type { CardView } from '@/services/records'

import { sortCards } from './listSearch'

export function useSortedCards(): readonly CardView[] {
  const cards = useRecords((state) => state.cards)
  return useMemo(() => sortCards(cards.values()), [cards])
}
