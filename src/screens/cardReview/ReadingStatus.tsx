import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner, useAnnouncement } from '@/components'
import { hasDetails, isAwaitingReading } from '@/features/cards/cardFields'
import { useLocalWrite } from '@/features/recaps/useLocalWrite'
import { useFailureText } from '@/i18n'
import { useAccount, useSyncState } from '@/services/hooks'
import type { CardView } from '@/services/records'

const DESCRIBED_FAILURES: Record<string, 'image' | 'limit' | undefined> = {
  invalid_image: 'image',
  unsupported_media: 'image',
  image_too_large: 'image',
  payload_too_large: 'image',
  media_missing: 'image',
  processing_limit: 'limit',
}

interface ReadingStatusProps {
  card: CardView
  onRetake(): void
}

/** Says why the fields are not filled in, and what to do about it. */
export function ReadingStatus({
  card,
  onRetake,
}: ReadingStatusProps): ReactElement | null {
  const { t } = useTranslation('cards')
  const { uploads } = useAccount()
  const awaitWrite = useLocalWrite()
  const getFailureText = useFailureText()
  const isOnline = useSyncState((state) => state.isOnline)
  const [wasReadyOnOpening] = useState(card.status === 'ready')
  const isFilled = card.status === 'ready' && hasDetails(card)
  useAnnouncement(isFilled && !wasReadyOnOpening ? t('status.read') : null)

  const getText = (
    status: 'offline' | 'delayed' | 'reading' | 'nothingRead'
  ) => ({
    title: t(`status.${status}.title`),
    message: t(`status.${status}.message`),
  })

  const retakeAction = { label: t('review.retake'), onPress: onRetake }

  if (card.status === 'failed') {
    const cause = DESCRIBED_FAILURES[card.errorCode ?? ''] ?? 'other'
    return (
      <Banner
        title={t('status.failed.title')}
        message={t(`status.failed.${cause}`)}
        action={
          cause === 'image'
            ? retakeAction
            : {
                label: t('retry', { ns: 'common' }),
                onPress: () =>
                  awaitWrite(uploads.retryProcessing('card', card.id)),
              }
        }
      />
    )
  }
  if (card.rejection) {
    return (
      <Banner
        title={t('rejectedChange', { ns: 'recapDetail' })}
        message={getFailureText(card.rejection)}
      />
    )
  }
  if (!isAwaitingReading(card)) {
    return isFilled ? null : (
      <Banner {...getText('nothingRead')} action={retakeAction} />
    )
  }
  if (!isOnline) return <Banner icon="cloud-off" {...getText('offline')} />
  if (card.uploadDelayReason) {
    return <Banner icon="clock" {...getText('delayed')} />
  }
  return <Banner icon="loader-circle" tone="accent" {...getText('reading')} />
}
