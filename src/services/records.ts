import type {
  ActionItem,
  Card,
  Highlight,
  Recap,
  Settings,
} from '@/api/generated'

/** Why a request or a change failed. Screens translate `code` and fall back to `message`. */
export interface FailureReason {
  /** An API error code, or `network` when no response arrived. */
  code: string
  message: string
}

interface DeliveryState {
  /** The record's media has not reached the server, or its process request is still to be sent. */
  isUploadPending: boolean
  /** Why the last upload attempt failed while the queue keeps retrying. */
  uploadDelayReason: FailureReason | null
  /** Why the server rejected a change to the record or its items. The change stays on the phone. */
  rejection: FailureReason | null
}

/**
 * A recap as screens show it: the stored row with pending changes on top, and its items in
 * `position` order. `status` includes the phone's own states: `uploading`, and `failed` with
 * `failedStep: 'uploading'`. The object is replaced only when the recap or one of its items changes.
 */
export interface RecapView extends Recap, DeliveryState {
  highlights: readonly Highlight[]
  actionItems: readonly ActionItem[]
}

/** A card as screens show it; see `RecapView`. */
export interface CardView extends Card, DeliveryState {}

/** The account's records. Deleted records, and deleted cards' ids in `cardIds`, are left out. */
export interface RecordState {
  /** False until the local copy is read. Writes work before that. */
  isLoaded: boolean
  recaps: ReadonlyMap<string, RecapView>
  /** By `dayKey`, then `recordedAt`, newest first. Replaced only when a recap comes or goes. */
  recapIds: readonly string[]
  cards: ReadonlyMap<string, CardView>
  settings: Settings
  /** Records with an unsent change, upload or process request. An item counts as its recap. */
  unsentCounts: { recaps: number; cards: number; settings: number }
}
