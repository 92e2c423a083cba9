import { useTranslation } from 'react-i18next'

import { useSyncState } from '@/services/hooks'
import type { CardView } from '@/services/records'

import { isAwaitingReading } from './cardFields'

interface CardText {
  title: string
  /** The reading status while it matters, or else the `detail` field. */
  subtitle: string | null
  isFailure: boolean
}

/** Returns the two lines that stand for a card in a list. */
export function useCardText(
  card: CardView,
  detail: 'company' | 'title'
): CardText {
  const { t } = useTranslation('cards')
  const isOnline = useSyncState((state) => state.isOnline)
  const [name, secondLine] = new Set(
    [
      card.name ?? card.company,
      card[detail] ?? card.company,
      card.email,
      card.phone,
    ].filter((text) => text !== null)
  )
  const isFailure = card.status === 'failed' && name === undefined

  function getSubtitle() {
    if (card.rejection) return t('row.rejected')
    if (isFailure) return t('row.failed')
    if (!isAwaitingReading(card)) return secondLine ?? null
    const isWaiting = !isOnline || card.uploadDelayReason !== null
    return t(isWaiting ? 'row.waiting' : 'row.reading')
  }

  return {
    title: name ?? t(isAwaitingReading(card) ? 'row.new' : 'row.unnamed'),
    subtitle: getSubtitle(),
    isFailure: isFailure || card.rejection !== null,
  }
}
