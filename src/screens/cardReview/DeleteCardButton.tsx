import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton, useConfirm } from '@/components'
import { useLocalWrite } from '@/features/recaps/useLocalWrite'
import { useAccount } from '@/services/hooks'

export function DeleteCardButton({ cardId }: { cardId: string }): ReactElement {
  const { t } = useTranslation('cards')
  const { database } = useAccount()
  const awaitWrite = useLocalWrite()
  const confirm = useConfirm()

  async function deleteCard() {
    const isConfirmed = await confirm({
      icon: 'trash-2',
      tone: 'danger',
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('delete', { ns: 'common' }),
    })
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
