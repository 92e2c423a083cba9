import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { MAX_LINKED_CARD_COUNT } from '@/api/limits'
import { useToast } from '@/components'
import { useLocalWrite } from '@/features/recaps/useLocalWrite'
import { useAccount } from '@/services/hooks'

interface CardLink {
  recapId: string
  cardId: string
  isLinked: boolean
}

/** The function does nothing if the link is already as requested, or the recap is deleted. */
export function useWriteCardLink(): (link: CardLink) => Promise<void> {
  const { t } = useTranslation('cards')
  const { database } = useAccount()
  const awaitWrite = useLocalWrite()
  const showToast = useToast()

  async function writeLink({ recapId, cardId, isLinked }: CardLink) {
    const linkedIds = database.store.getState().recaps.get(recapId)?.cardIds
    if (!linkedIds || linkedIds.includes(cardId) === isLinked) return
    const cardIds = isLinked
      ? [...linkedIds, cardId]
      : linkedIds.filter((id) => id !== cardId)
    if (cardIds.length > MAX_LINKED_CARD_COUNT) {
      showToast(t('link.limit', { limit: MAX_LINKED_CARD_COUNT }), 'warning')
      return
    }
    await awaitWrite(database.updateRecap(recapId, { cardIds }))
  }

  const { mutateAsync } = useMutation({
    // A scope runs the writes in sequence, so that each starts from the previous `cardIds`.
    scope: { id: 'cardLinks' },
    mutationFn: writeLink,
  })
  return mutateAsync
}
