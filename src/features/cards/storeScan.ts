import type { FileStore } from '@/device'
import type { LocalDatabase } from '@/services/types'

import { selectFilledDetails } from './cardFields'
import { moveCardLinks } from './cardLinks'

export interface ScanTarget {
  /** The recap to link the new card to. */
  recapId?: string
  /** The card whose links the new card takes over. */
  replacedCardId?: string
  /** The new card also takes over the replaced card's details, and reading fills only the rest. */
  keepsDetails?: boolean
}

interface Scan extends Omit<ScanTarget, 'recapId'> {
  cardId: string
  imagePath: string
}

/** Turns a cropped image into a card. The caller deletes a replaced card once this resolves. */
export async function storeScan(
  database: LocalDatabase,
  files: FileStore,
  { cardId, imagePath, replacedCardId, keepsDetails }: Scan
): Promise<void> {
  try {
    await database.createCard(cardId, imagePath)
  } catch (error) {
    await files.remove(imagePath)
    throw error
  }

  // If a later write fails, both cards stay, so that no detail or link is lost.
  const replacedCard =
    replacedCardId && database.store.getState().cards.get(replacedCardId)
  if (!replacedCard) return
  if (keepsDetails) {
    await database.updateCard(cardId, {
      ...selectFilledDetails(replacedCard),
      savedToDevice: replacedCard.savedToDevice,
    })
  }
  await moveCardLinks(database, replacedCard.id, cardId)
}
