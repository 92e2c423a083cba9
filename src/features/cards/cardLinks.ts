import type { RecapView, RecordState } from '@/services/records'
import type { LocalDatabase } from '@/services/types'

export interface CardLink {
  recapId: string
  cardId: string
  isLinked: boolean
}

export function listLinkedRecaps(
  recaps: RecordState['recaps'],
  cardId: string
): RecapView[] {
  return [...recaps.values()].filter(({ cardIds }) => cardIds.includes(cardId))
}

/** Does nothing if the link is already as requested, or if the recap has been deleted. */
export async function writeCardLink(
  database: LocalDatabase,
  { recapId, cardId, isLinked }: CardLink
): Promise<void> {
  const cardIds = database.store.getState().recaps.get(recapId)?.cardIds
  if (!cardIds || cardIds.includes(cardId) === isLinked) return
  await database.updateRecap(recapId, {
    cardIds: isLinked
      ? [...cardIds, cardId]
      : cardIds.filter((id) => id !== cardId),
  })
}
