import type { Highlight } from '@/api/generated'
import {
  getAmountSubject,
  hasAmount,
  orderHighlights,
} from '@/features/recaps/highlights'
import type { RecapView, RecordState } from '@/services/records'

/** Lists the recaps of `dayKey` in the email's order, oldest first. */
export function listDayRecaps(
  { recapIds, recaps }: Pick<RecordState, 'recapIds' | 'recaps'>,
  dayKey: string
): RecapView[] {
  return recapIds
    .map((id) => recaps.get(id))
    .filter((recap): recap is RecapView => recap?.dayKey === dayKey)
    .reverse()
}

interface PreviewContent {
  amount: Highlight | undefined
  /** What the amount is for, or else the first product. */
  subject: string | undefined
}

/** Selects a row's first price. An unverified amount takes precedence, so it is seen before sending. */
export function selectPreviewContent(
  highlights: readonly Highlight[]
): PreviewContent {
  const amounts = orderHighlights(highlights).filter(hasAmount)
  const amount =
    amounts.find(({ amountVerified }) => !amountVerified) ??
    amounts.find(({ kind }) => kind === 'price')
  const product = highlights.find(({ kind }) => kind === 'product')
  return {
    amount,
    subject: (amount && getAmountSubject(amount)) || product?.text,
  }
}
