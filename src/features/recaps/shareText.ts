import type { TFunction } from 'i18next'

import type { ActionItem, Highlight } from '@/api/generated'
import { createFormatters } from '@/i18n/formatters'
import type { RecapView } from '@/services/records'

import { resolveDueDayKey } from './dueDate'
import { getAmountSubject, hasAmount, orderHighlights } from './highlights'
import { getEnglishField } from './processing'
import { createRecapText } from './recapText'

/** Builds the message for a colleague. It is English throughout, so `t` must be fixed to English. */
export function buildShareText(
  recap: RecapView,
  t: TFunction<'recaps'>
): string {
  const formatters = createFormatters({
    languageTags: ['en'],
    uses24HourClock: true,
  })
  const text = createRecapText(t, formatters)

  function describeHighlight(highlight: Highlight): string {
    const subject = hasAmount(highlight) ? getAmountSubject(highlight) : ''
    const label = joinPresent(
      [text.getHighlightValue(highlight), subject],
      ' – '
    )
    return `• ${highlight.amountVerified ? label : t('share.unverified', { label })}`
  }

  function describeActionItem({ text, dueHint, done }: ActionItem): string {
    // The reader may open the message days later, when "tomorrow" would mislead.
    const dueDayKey = resolveDueDayKey(dueHint, recap.dayKey)
    const due = dueDayKey ? formatters.formatDate(dueDayKey) : dueHint
    return `${done ? '☑' : '☐'} ${joinPresent([text, due], ' – ')}`
  }

  const context = [
    recap.event,
    recap.vendorName && recap.booth && text.getBoothLabel(recap.booth),
    `${formatters.formatDate(recap.dayKey)}, ${text.getTime(recap)}`,
  ]
  return joinPresent(
    [
      `${text.getTitle(recap)}\n${joinPresent(context, ' · ')}`,
      buildList(
        t('share.highlights'),
        orderHighlights(recap.highlights).map(describeHighlight)
      ),
      buildList(
        t('share.actionItems'),
        recap.actionItems.map(describeActionItem)
      ),
      recap[getEnglishField(recap)],
    ],
    '\n\n'
  )
}

function buildList(title: string, lines: string[]): string | null {
  return lines.length > 0 ? [title, ...lines].join('\n') : null
}

function joinPresent(parts: (string | null)[], separator: string): string {
  return parts.filter(Boolean).join(separator)
}
