import type { FileStore } from '@/device'
import type { LocalDatabase } from '@/services/types'

import { selectFilledDetails } from './cardFields'
import { listLinkedRecaps, writeCardLink } from './cardLinks'

export interface ScanTarget {
  /** The recap to link the new card to. */
  recapId?: string
  /** The card whose links the new card takes over. */
  replacedCardId?: string
  /** The user has saved the replaced card, so its details carry over too. */
  isReplacedCardSaved?: boolean
}

interface Scan extends ScanTarget {
  cardId: string
  imagePath: string
}

async function copyDetailsAndLinks(
  database: LocalDatabase,
  { cardId, recapId, replacedCardId, isReplacedCardSaved }: Scan
): Promise<void> {
  if (recapId)
    await writeCardLink(database, { recapId, cardId, isLinked: true })
  const { cards, recaps } = database.store.getState()
  const replacedCard = replacedCardId && cards.get(replacedCardId)
  if (!replacedCard) return

  if (isReplacedCardSaved) {
    await database.updateCard(cardId, {
      ...selectFilledDetails(replacedCard),
      savedToDevice: replacedCard.savedToDevice,
    })
  }
  for (const { id } of listLinkedRecaps(recaps, replacedCard.id)) {
    await writeCardLink(database, { recapId: id, cardId, isLinked: true })
  }
}

/** Turns a cropped image into a card. The caller deletes a replaced card once this resolves. */
export async function storeScan(
  database: LocalDatabase,
  files: FileStore,
  scan: Scan
): Promise<void> {
  try {
    await database.createCard(scan.cardId, scan.imagePath)
    await copyDetailsAndLinks(database, scan)
  } catch (error) {
    if (database.store.getState().cards.has(scan.cardId)) {
      await database.deleteCard(scan.cardId)
    }
    await files.remove(scan.imagePath)
    throw error
  }
}
