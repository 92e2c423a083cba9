import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton, useConfirmDeletion } from '@/components'
import { useLocalWrite } from '@/features/recaps/useLocalWrite'
import { useAccount } from '@/services/hooks'

export function DeleteCardButton({ cardId }: { cardId: string }): ReactElement {
  const { t } = useTranslation('cards')
  const { database } = useAccount()
  const awaitWrite = useLocalWrite()
  const confirmDeletion = useConfirmDeletion()

  async function deleteCard() {
    const isConfirmed = await confirmDeletion(
      t('deletion.title'),
      t('deletion.message')
    )
    if (isConfirmed) await awaitWrite(database.deleteCard(cardId))
  }

  return (
    <IconButton
      icon="trash-2"
      label={t('deletion.action')}
      onPress={deleteCard}
    />
  )
}
