import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { NavBar, Screen, useToast } from '@/components'
import { useCameraAccess } from '@/features/cards/useCameraAccess'
import { useCardScan } from '@/features/cards/useCardScan'
import { useLocalWrite } from '@/features/recaps/useLocalWrite'
import type { ScreenProps } from '@/navigation/types'
import { useAccount, useDevice } from '@/services/hooks'
import { darkTheme, ThemeContext } from '@/theme'

import { CameraNotice } from './CameraNotice'
import { Viewfinder } from './Viewfinder'

export function CardScanScreen({
  navigation,
  route: { params = {} },
}: ScreenProps<'CardScan'>): ReactElement {
  const { t } = useTranslation('cards')
  const { permissions } = useDevice()
  const { database } = useAccount()
  const awaitWrite = useLocalWrite()
  const showToast = useToast()
  const access = useCameraAccess()
  const [isCameraMissing, setIsCameraMissing] = useState(false)
  const scan = useCardScan(params, openReview)

  function openReview(cardId: string) {
    if (params.replacedCardId === undefined) {
      navigation.replace('CardReview', { cardId, isFirstReview: true })
      return
    }
    // The open review switches to the new card first, which keeps what the user has typed in it.
    navigation.popTo('CardReview', { cardId }, { merge: true })
    if (params.keepsDetails) showToast(t('review.photoReplaced'))
    void awaitWrite(database.deleteCard(params.replacedCardId))
  }

  return (
    <ThemeContext value={darkTheme}>
      <Screen>
        <NavBar leading="close" title={t('scan.title')} />
        {access === 'denied' && (
          <CameraNotice
            cause="denied"
            scan={scan}
            recoveryLabel={t('openSettings', { ns: 'common' })}
            onRecover={() => void permissions.openSettings()}
          />
        )}
        {access === 'granted' &&
          (isCameraMissing ? (
            <CameraNotice
              cause="missing"
              scan={scan}
              recoveryLabel={t('camera.retry')}
              onRecover={() => setIsCameraMissing(false)}
            />
          ) : (
            <Viewfinder
              scan={scan}
              onUnavailable={() => setIsCameraMissing(true)}
            />
          ))}
      </Screen>
    </ThemeContext>
  )
}
