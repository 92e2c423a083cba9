import { isToday, roundToNearestMinutes } from 'date-fns'
import { useTranslation } from 'react-i18next'

import { toRequestError } from '@/api/requestError'
import { useFailureText, useFormatters } from '@/i18n'

import type { DeliveryOutcome } from './delivery'

export interface OutcomeText {
  toast: string
  /** Stays on the screen after the toast. */
  note: string
  kind: 'success' | 'warning' | 'info'
}

interface OutcomeDescriber {
  describeOutcome(outcome: DeliveryOutcome, recipient: string): OutcomeText
  describeError(error: unknown): OutcomeText
}

export function useOutcomeText(): OutcomeDescriber {
  const { t } = useTranslation('summary')
  const { formatDay, formatTime } = useFormatters()
  const getFailureText = useFailureText()

  function formatDateTime(date: Date): string {
    const time = formatTime(date)
    return isToday(date)
      ? t('dateTime.today', { time })
      : t('dateTime.otherDay', { day: formatDay(date), time })
  }

  return {
    describeOutcome(outcome, recipient) {
      if (outcome.type === 'alreadySent') {
        const dateTime = formatDateTime(new Date(outcome.sentAt))
        const toast = t('toast.alreadySent', { recipient, dateTime })
        return { toast, note: t('note.alreadySent'), kind: 'info' }
      }
      return {
        toast: t(`toast.${outcome.type}`, { recipient }),
        note: t(`note.${outcome.type}`),
        kind: outcome.type === 'sent' ? 'success' : 'warning',
      }
    },

    describeError(error) {
      const { code, retryAt } = toRequestError(error)
      if (code === 'summary_limit' && retryAt) {
        // Rounded up, so that a send within the displayed minute is accepted.
        const dateTime = formatDateTime(
          roundToNearestMinutes(retryAt, { roundingMethod: 'ceil' })
        )
        return {
          toast: t('toast.limit', { dateTime }),
          note: t('note.limit', { dateTime }),
          kind: 'warning',
        }
      }
      return {
        toast: t('toast.error', { reason: getFailureText(error) }),
        note: t('note.failed'),
        kind: 'warning',
      }
    },
  }
}
