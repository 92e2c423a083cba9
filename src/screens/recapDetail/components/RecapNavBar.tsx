import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton, NavBar, useConfirmDeletion, useToast } from '@/components'
import { getEnglishField } from '@/features/recaps/processing'
import { buildShareText } from '@/features/recaps/shareText'
import { useLocalWrite } from '@/features/recaps/useLocalWrite'
import { useRecapText } from '@/features/recaps/useRecapText'
import { useAccount, useDevice } from '@/services/hooks'
import type { RecapView } from '@/services/records'

interface RecapNavBarProps {
  recap: RecapView
  isTitleVisible: boolean
}

export function RecapNavBar({
  recap,
  isTitleVisible,
}: RecapNavBarProps): ReactElement {
  const { t, i18n } = useTranslation('recapDetail')
  const { getTitle } = useRecapText()
  const { externalApps } = useDevice()
  const { database } = useAccount()
  const awaitWrite = useLocalWrite()
  const confirmDeletion = useConfirmDeletion()
  const showToast = useToast()

  function shareRecap() {
    externalApps
      .shareText(buildShareText(recap, i18n.getFixedT('en', 'recaps')))
      .catch(() => showToast(t('shareFailed'), 'warning'))
  }

  async function deleteRecap() {
    const isConfirmed = await confirmDeletion(
      t('deletion.title'),
      t('deletion.message')
    )
    if (isConfirmed) await awaitWrite(database.deleteRecap(recap.id))
  }

  return (
    <NavBar title={isTitleVisible ? getTitle(recap) : undefined}>
      {recap[getEnglishField(recap)] !== null && (
        <IconButton icon="share" label={t('share')} onPress={shareRecap} />
      )}
      <IconButton
        icon="trash-2"
        label={t('deletion.action')}
        onPress={deleteRecap}
      />
    </NavBar>
  )
}
