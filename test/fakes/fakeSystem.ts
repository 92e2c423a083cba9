import type {
  AddressBook,
  ApiFailureReport,
  AppLifecycle,
  CrashReporter,
  ExternalApps,
  HapticKind,
  Haptics,
  Keychain,
  NetworkMonitor,
  NewContact,
  PermissionName,
  Permissions,
} from '@/device'

export interface FakeKeychain extends Keychain {
  value: string | null
  /** While true, every method rejects. */
  isLocked: boolean
}

export function createFakeKeychain(): FakeKeychain {
  function assertUnlocked(): void {
    if (keychain.isLocked) throw new Error('The keychain is locked')
  }
  const keychain: FakeKeychain = {
    value: null,
    isLocked: false,
    async getRefreshToken() {
      assertUnlocked()
      return keychain.value
    },
    async setRefreshToken(token) {
      assertUnlocked()
      keychain.value = token
    },
    async removeRefreshToken() {
      assertUnlocked()
      keychain.value = null
    },
  }
  return keychain
}

export interface FakeNetwork extends NetworkMonitor {
  /** Assigning it directly notifies nobody, like a change that the phone fails to detect. */
  isOnline: boolean
  setOnline(isOnline: boolean): void
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(isOnline: boolean) => void>()
  const network: FakeNetwork = {
    isOnline: true,
    subscribe(listener) {
      listeners.add(listener)
      listener(network.isOnline)
      return () => listeners.delete(listener)
    },
    setOnline(isOnline) {
      network.isOnline = isOnline
      for (const listener of listeners) listener(isOnline)
    },
  }
  return network
}

export interface FakeLifecycle extends AppLifecycle {
  isSplashHidden: boolean
  enterForeground(): void
}

export function createFakeLifecycle(): FakeLifecycle {
  const listeners = new Set<() => void>()
  const lifecycle: FakeLifecycle = {
    isSplashHidden: false,
    subscribeToForeground(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    hideSplash() {
      lifecycle.isSplashHidden = true
    },
    enterForeground: () => listeners.forEach((listener) => listener()),
  }
  return lifecycle
}

export interface FakePermissions extends Permissions {
  /** A request grants an `undecided` permission. */
  statuses: Record<PermissionName, 'granted' | 'denied' | 'undecided'>
  openSettingsCount: number
}

export function createFakePermissions(): FakePermissions {
  const permissions: FakePermissions = {
    statuses: { microphone: 'granted', camera: 'granted', contacts: 'granted' },
    openSettingsCount: 0,
    isGranted: async (name) => permissions.statuses[name] === 'granted',
    async request(name) {
      if (permissions.statuses[name] === 'denied') return false
      permissions.statuses[name] = 'granted'
      return true
    },
    async openSettings() {
      permissions.openSettingsCount += 1
    },
  }
  return permissions
}

export interface FakeAddressBook extends AddressBook {
  contacts: NewContact[]
  outcome: 'saved' | 'cancelled' | 'failed'
}

export function createFakeAddressBook(): FakeAddressBook {
  const addressBook: FakeAddressBook = {
    contacts: [],
    outcome: 'saved',
    async addContact(contact) {
      if (addressBook.outcome === 'failed') throw new Error('addContact failed')
      if (addressBook.outcome === 'cancelled') return false
      addressBook.contacts.push(contact)
      return true
    },
  }
  return addressBook
}

export interface FakeExternalApps extends ExternalApps {
  sharedTexts: string[]
  sharedFiles: { path: string; mimeType: string }[]
  openedUrls: string[]
  /** While set, every method rejects with it. */
  error: Error | null
}

export function createFakeExternalApps(): FakeExternalApps {
  async function recordCall<T>(calls: T[], call: T): Promise<void> {
    if (apps.error) throw apps.error
    calls.push(call)
  }
  const apps: FakeExternalApps = {
    sharedTexts: [],
    sharedFiles: [],
    openedUrls: [],
    error: null,
    shareText: (text) => recordCall(apps.sharedTexts, text),
    shareFile: (path, mimeType) =>
      recordCall(apps.sharedFiles, { path, mimeType }),
    openUrl: (url) => recordCall(apps.openedUrls, url),
  }
  return apps
}

export interface FakeHaptics extends Haptics {
  triggered: HapticKind[]
}

export function createFakeHaptics(): FakeHaptics {
  const triggered: HapticKind[] = []
  return { triggered, trigger: (kind) => triggered.push(kind) }
}

export interface FakeCrashReporter extends CrashReporter {
  errors: unknown[]
  apiFailures: ApiFailureReport[]
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const errors: unknown[] = []
  const apiFailures: ApiFailureReport[] = []
  return {
    errors,
    apiFailures,
    reportError: (error) => errors.push(error),
    reportApiFailure: (failure) => apiFailures.push(failure),
  }
}
