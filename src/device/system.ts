export type Unsubscribe = () => void

export interface AppConfig {
  /** Absolute, without a trailing slash. */
  apiUrl: string
  appVersion: string
}

/** Each batch is one transaction. Separate calls are unordered unless awaited. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>
  /** On older Android versions a batch holds at most 500 keys. */
  getMany(keys: string[]): Promise<Record<string, string | null>>
  setMany(entries: Record<string, string>): Promise<void>
  removeMany(keys: string[]): Promise<void>
  clear(): Promise<void>
}

export interface Keychain {
  /** Resolves null if no token is stored, and rejects while the keychain is unreadable. */
  getRefreshToken(): Promise<string | null>
  setRefreshToken(token: string): Promise<void>
  removeRefreshToken(): Promise<void>
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on each change. The state is only a hint. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe
}

export interface AppLifecycle {
  subscribeToForeground(listener: () => void): Unsubscribe
  hideSplash(): void
}

export type PermissionName = 'microphone' | 'camera' | 'contacts'

export interface Permissions {
  /** Never shows a system prompt. */
  isGranted(name: PermissionName): Promise<boolean>
  /** Shows the system prompt if the user has not decided yet. Resolves true if granted. */
  request(name: PermissionName): Promise<boolean>
  openSettings(): Promise<void>
}

export interface NewContact {
  name: string | null
  company: string | null
  title: string | null
  phoneNumbers: string[]
  email: string | null
  website: string | null
}

export interface AddressBook {
  /** Needs contacts permission. Resolves false if the user cancels the system's contact form. */
  addContact(contact: NewContact): Promise<boolean>
}

export type HapticKind = 'impact' | 'warning' | 'success' | 'selection'

export interface Haptics {
  trigger(kind: HapticKind): void
}

/** The share methods also resolve when the user dismisses the share sheet. */
export interface ExternalApps {
  shareText(text: string): Promise<void>
  /** `path` is relative to the app's private directory. */
  shareFile(path: string, mimeType: string): Promise<void>
  /** Rejects if no app handles the URL. */
  openUrl(url: string): Promise<void>
}

export interface DeviceLocale {
  /** BCP-47 tags, most preferred first. */
  languageTags: string[]
  uses24HourClock: boolean
}

export interface ApiFailureReport {
  method: string
  /** The path template, such as `/recaps/{id}`, never the actual URL. */
  route: string
  status: number
}

export interface CrashReporter {
  reportError(error: unknown): void
  reportApiFailure(failure: ApiFailureReport): void
}
