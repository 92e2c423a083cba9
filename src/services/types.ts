import type { StoreApi } from 'zustand'

import type {
  ActionItem,
  Card,
  Highlight,
  Recap,
  Settings,
} from '@/api/generated'
import type { Client } from '@/api/generated/client'
import type { Unsubscribe } from '@/device'

import type { FailureReason, RecordState } from './records'

export type NewRecap = Pick<
  Recap,
  | 'id'
  | 'recordedAt'
  | 'dayKey'
  | 'utcOffsetMinutes'
  | 'event'
  | 'vendorName'
  | 'booth'
  | 'durationSec'
  | 'waveformLevels'
  | 'language'
>
export type RecapFields = Pick<
  Recap,
  | 'event'
  | 'vendorName'
  | 'booth'
  | 'language'
  | 'transcriptOriginal'
  | 'transcriptEnglish'
  | 'cardIds'
>
export type HighlightFields = Pick<
  Highlight,
  'kind' | 'text' | 'amount' | 'currency' | 'unit'
>
export type ActionItemFields = Pick<ActionItem, 'text' | 'dueHint' | 'done'>
export type CardFields = Pick<
  Card,
  'name' | 'company' | 'title' | 'phone' | 'email' | 'website' | 'savedToDevice'
>
export type SettingsFields = Omit<Settings, 'updatedAt'>

/**
 * The phone's copy of one account's records. Every write works offline, resolves once it is stored
 * and visible in `store`, rejects if storage fails, and is synchronized without further calls.
 * An update sends exactly the fields that it is given.
 */
export interface LocalDatabase {
  store: StoreApi<RecordState>
  /** Queues the file at `audioPath` for upload. Repeating an id changes nothing. */
  createRecap(recap: NewRecap, audioPath: string): Promise<void>
  updateRecap(id: string, fields: Partial<RecapFields>): Promise<void>
  deleteRecap(id: string): Promise<void>
  createHighlight(recapId: string, fields: HighlightFields): Promise<void>
  /** Clears the highlight's warning, also when `fields` is empty. */
  updateHighlight(id: string, fields: Partial<HighlightFields>): Promise<void>
  deleteHighlight(id: string): Promise<void>
  createActionItem(recapId: string, fields: ActionItemFields): Promise<void>
  updateActionItem(id: string, fields: Partial<ActionItemFields>): Promise<void>
  deleteActionItem(id: string): Promise<void>
  /** Queues the file at `imagePath` for upload. */
  createCard(id: string, imagePath: string): Promise<void>
  updateCard(id: string, fields: Partial<CardFields>): Promise<void>
  deleteCard(id: string): Promise<void>
  updateSettings(fields: Partial<SettingsFields>): Promise<void>
}

export interface SyncState {
  isOnline: boolean
  isSyncing: boolean
  lastSyncedAt: string | null
  lastFailure: FailureReason | null
  /** Set while a pull spans several pages. */
  progress: { loadedRecapCount: number; totalRecapCount: number } | null
}

export interface SyncClient {
  store: StoreApi<SyncState>
  /** Pushes, then pulls, and restarts waiting uploads. Rejects with a `RequestError`. */
  synchronize(): Promise<void>
  /** Reports edits of this phone that lost to a newer, different edit from another. */
  subscribeToSupersededEdits(listener: () => void): Unsubscribe
}

export type MediaOwnerKind = 'recap' | 'card'

export interface UploadQueue {
  /** Queues another attempt for a `failed` record, from its failed step. Works offline. */
  retryProcessing(kind: MediaOwnerKind, id: string): Promise<void>
}

export interface MediaLibrary {
  /** Returns where a new recording or card image must be written until it is uploaded. */
  getUnsentPath(id: string, extension: string): string
  /** Returns the path of a record's audio or image, downloading it if it is not on the phone. */
  loadMedia(kind: MediaOwnerKind, id: string): Promise<string>
  /** Downloads the account's ZIP export and returns its path. */
  downloadExport(): Promise<string>
}

/** Small per-account values that stay on this phone, such as recent searches. */
export interface LocalValues {
  /** Resolves null for a missing key. The caller validates the value. */
  getValue(key: string): Promise<unknown>
  setValue(key: string, value: unknown): Promise<void>
  removeValue(key: string): Promise<void>
}

export interface AccountServices {
  user: { id: string; email: string }
  /** For the generated SDK. Adds the bearer token, refreshes it, and throws `RequestError`. */
  apiClient: Client
  database: LocalDatabase
  sync: SyncClient
  uploads: UploadQueue
  media: MediaLibrary
  localValues: LocalValues
}

export type SessionState =
  | { phase: 'restoring' }
  | { phase: 'signedOut'; expiredSessionEmail: string | null }
  | { phase: 'signedIn'; account: AccountServices }

export interface Credentials {
  email: string
  password: string
}

/** Methods that call the API reject with a `RequestError`. */
export interface SessionService {
  store: StoreApi<SessionState>
  /** Opens the last signed-in account without using the network. */
  restore(): Promise<void>
  signIn(credentials: Credentials): Promise<void>
  signUp(credentials: Credentials, preferredLanguage: string): Promise<void>
  requestPasswordReset(email: string): Promise<void>
  confirmPasswordReset(credentials: Credentials, code: string): Promise<void>
  /** Works offline. Erases the local copy, except unsent records and their files. */
  signOut(): Promise<void>
  deleteAccount(): Promise<void>
  /** Erases what an expired session left on this phone, unsent records included. */
  eraseExpiredAccount(): Promise<void>
  /** Stops timers, sockets and subscriptions, and erases nothing. */
  close(): void
}
