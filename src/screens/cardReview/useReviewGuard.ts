import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { useConfirm, useConfirmDiscard } from '@/components'
import { useLocalWrite } from '@/features/recaps/useLocalWrite'
import { useAccount } from '@/services/hooks'

/**
 * Asks before the review is left unsaved; leaving a first review deletes its card. Call the
 * returned function after a save, so that the next navigation is not questioned.
 */
export function useReviewGuard(
  cardId: string,
  isFirstReview: boolean,
  hasChanges: boolean
): () => void {
  const { t } = useTranslation('cards')
  const navigation = useNavigation()
  const { database } = useAccount()
  const awaitWrite = useLocalWrite()
  const confirm = useConfirm()
  const confirmDiscard = useConfirmDiscard()
  const isLeavingAllowed = useRef(false)

  async function discardCard() {
    const isConfirmed = await confirm({
      icon: 'trash-2',
      tone: 'danger',
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm', { ns: 'common' }),
      cancelLabel: t('discard.cancel', { ns: 'common' }),
    })
    // The screen closes itself once the card is gone.
    if (isConfirmed) await awaitWrite(database.deleteCard(cardId))
  }

  usePreventRemove(isFirstReview || hasChanges, async ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action)
    else if (isFirstReview) await discardCard()
    // A deletion on another device can close the screen while the dialog is open.
    else if ((await confirmDiscard()) && navigation.isFocused())
      navigation.dispatch(data.action)
  })

  return () => {
    isLeavingAllowed.current = true
  }
}
