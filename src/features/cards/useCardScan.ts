import { useNavigation } from '@react-navigation/native'
import { nanoid } from 'nanoid'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { MAX_MEDIA_BYTES } from '@/api/limits'
import { useToast } from '@/components'
import { useLocalWrite } from '@/features/recaps/useLocalWrite'
import { useAccount, useDevice } from '@/services/hooks'

import { storeScan } from './storeScan'
import type { ScanTarget } from './storeScan'
import { useWriteCardLink } from './useWriteCardLink'

export interface CardScan {
  isBusy: boolean
  scanFromCamera(capturePhoto: () => Promise<string>): Promise<void>
  scanFromLibrary(): Promise<void>
}

/** Takes a photo through the cropper, creates its card, and calls `onCreated`. */
export function useCardScan(
  { recapId, ...replacement }: ScanTarget,
  onCreated: (cardId: string) => void
): CardScan {
  const { t } = useTranslation('cards')
  const navigation = useNavigation()
  const { files, photos } = useDevice()
  const { database, media } = useAccount()
  const showToast = useToast()
  const awaitWrite = useLocalWrite()
  const writeLink = useWriteCardLink()
  const [isBusy, setIsBusy] = useState(false)
  // A second tap can arrive before the render that shows `isBusy`.
  const isRunning = useRef(false)

  async function cropPhoto(uri: string, imagePath: string): Promise<boolean> {
    try {
      return await photos.crop(uri, imagePath, {
        title: t('crop.title'),
        confirm: t('crop.confirm'),
        cancel: t('cancel', { ns: 'common' }),
      })
    } catch {
      const isDiskFull = (await files.getFreeBytes()) < MAX_MEDIA_BYTES
      showToast(
        isDiskFull ? t('saveFailed', { ns: 'common' }) : t('scan.notAnImage'),
        'warning'
      )
      return false
    }
  }

  async function createCard(uri: string) {
    const cardId = nanoid()
    const imagePath = media.getUnsentPath(cardId, 'jpg')
    if (!(await cropPhoto(uri, imagePath))) return
    const scan = { ...replacement, cardId, imagePath }
    if (!(await awaitWrite(storeScan(database, files, scan)))) return
    if (recapId) await writeLink({ recapId, cardId, isLinked: true })
    onCreated(cardId)
  }

  async function scanPhoto(
    getPhotoUri: () => Promise<string | null>,
    failureMessage: string
  ) {
    if (isRunning.current) return
    isRunning.current = true
    setIsBusy(true)
    try {
      const uri = await getPhotoUri()
      if (uri !== null && navigation.isFocused()) await createCard(uri)
    } catch {
      if (navigation.isFocused()) showToast(failureMessage, 'warning')
    } finally {
      isRunning.current = false
      setIsBusy(false)
    }
  }

  return {
    isBusy,
    scanFromCamera: (capturePhoto) =>
      scanPhoto(capturePhoto, t('scan.captureFailed')),
    scanFromLibrary: () =>
      scanPhoto(() => photos.pickFromLibrary(), t('scan.libraryFailed')),
  }
}
