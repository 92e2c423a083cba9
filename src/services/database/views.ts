import type { ActionItem, Highlight } from '@/api/generated'

import type { CardView, FailureReason, RecapView } from '../records'
import { isDeleted, isInCollection } from './entry'
import type { EntryOf, ItemEntry, MediaEntry } from './entry'

/** What the upload queue is doing with a record. It is not stored. */
export interface UploadActivity {
  isUploading: boolean
  delayReason: FailureReason | null
}

interface PhoneStatus {
  status: 'queued' | 'uploading' | 'failed'
  errorCode: string | null
  errorMessage: string | null
}

/** Returns the status to show in place of the server's, or null to show the server's. */
function getPhoneStatus(
  { row, upload, isNew, rejection }: MediaEntry,
  activity: UploadActivity | undefined
): PhoneStatus | null {
  if (!upload || (row.status !== 'queued' && row.status !== 'failed')) {
    return null
  }
  const failure = upload.failure ?? (isNew ? rejection : undefined)
  const waitingStatus = activity?.isUploading ? 'uploading' : 'queued'
  return {
    status: failure ? 'failed' : waitingStatus,
    errorCode: failure?.code ?? null,
    errorMessage: failure?.message ?? null,
  }
}

function buildHighlightView({ row, change }: EntryOf<'highlights'>): Highlight {
  if (!change) return row
  const highlight = { ...row, ...change, amountVerified: true, deleted: false }
  if (highlight.amount !== row.amount) highlight.sourceQuote = null
  return highlight
}

function buildActionItemView(entry: EntryOf<'actionItems'>): ActionItem {
  const { row, change } = entry
  return change ? { ...row, ...change, deleted: false } : row
}

function compareItems(
  first: Highlight | ActionItem,
  second: Highlight | ActionItem
): number {
  return first.position - second.position || (first.id < second.id ? -1 : 1)
}

export function buildRecapView(
  entry: EntryOf<'recaps'>,
  items: readonly ItemEntry[],
  activity: UploadActivity | undefined
): RecapView {
  const { row, change } = entry
  const highlights: Highlight[] = []
  const actionItems: ActionItem[] = []
  let rejection = entry.rejection
  for (const item of items) {
    rejection ??= item.rejection
    if (isDeleted(item)) continue
    if (isInCollection(item, 'highlights')) {
      highlights.push(buildHighlightView(item))
    } else if (isInCollection(item, 'actionItems')) {
      actionItems.push(buildActionItemView(item))
    }
  }

  const phoneStatus = getPhoneStatus(entry, activity)
  const view: RecapView = {
    ...row,
    ...change,
    ...phoneStatus,
    highlights: highlights.sort(compareItems),
    actionItems: actionItems.sort(compareItems),
    isUploadPending: entry.upload !== undefined,
    uploadDelayReason: (entry.upload && activity?.delayReason) ?? null,
    rejection: rejection ?? null,
  }
  if (phoneStatus) {
    view.failedStep = phoneStatus.status === 'failed' ? 'uploading' : null
  }
  view.transcriptOriginalEdited ||=
    view.transcriptOriginal !== row.transcriptOriginal
  view.transcriptEnglishEdited ||=
    view.transcriptEnglish !== row.transcriptEnglish
  return view
}

export function buildCardView(
  entry: EntryOf<'cards'>,
  activity: UploadActivity | undefined
): CardView {
  return {
    ...entry.row,
    ...entry.change,
    ...getPhoneStatus(entry, activity),
    isUploadPending: entry.upload !== undefined,
    uploadDelayReason: (entry.upload && activity?.delayReason) ?? null,
    rejection: entry.rejection ?? null,
  }
}
