import type { RecapView, RecordState } from '@/services/records'
import type { LocalDatabase } from '@/services/types'

export function listLinkedRecaps(
  recaps: RecordState['recaps'],
  cardId: string
): RecapView[] {
  return [...recaps.values()].filter(({ cardIds }) => cardIds.includes(cardId))
}

export async function moveCardLinks(
  database: LocalDatabase,
  sourceCardId: string,
  targetCardId: string
): Promise<void> {
  const { recaps } = database.store.getState()
  for (const { id, cardIds } of listLinkedRecaps(recaps, sourceCardId)) {
    await database.updateRecap(id, {
      cardIds: cardIds.map((cardId) =>
        cardId === sourceCardId ? targetCardId : cardId
      ),
    })
  }
}
