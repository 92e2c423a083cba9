import type {
  AppLifecycle,
  ExternalApps,
  Keychain,
  NetworkMonitor,
  Permissions,
  AddressBook,
} from '@/device'

import { previewControls } from '../controls'
import { files } from './files'

const REFRESH_TOKEN_KEY = 'preview-keychain'

const { phone } = previewControls

export const keychain: Keychain = {
  getRefreshToken: async () => localStorage.getItem(REFRESH_TOKEN_KEY),
  setRefreshToken: async (token) =>
    localStorage.setItem(REFRESH_TOKEN_KEY, token),
  removeRefreshToken: async () => localStorage.removeItem(REFRESH_TOKEN_KEY),
}

export const network: NetworkMonitor = {
  subscribe(listener) {
    const emitState = (): void =>
      listener(navigator.onLine && !phone.getState().isAirplaneMode)
    const unsubscribeFromPhone = phone.subscribe((state, previousState) => {
      if (state.isAirplaneMode !== previousState.isAirplaneMode) emitState()
    })
    window.addEventListener('online', emitState)
    window.addEventListener('offline', emitState)
    emitState()
    return () => {
      unsubscribeFromPhone()
      window.removeEventListener('online', emitState)
      window.removeEventListener('offline', emitState)
    }
  },
}

export const lifecycle: AppLifecycle = {
  subscribeToForeground(listener) {
    window.addEventListener('focus', listener)
    return () => window.removeEventListener('focus', listener)
  },
  hideSplash() {},
}

export const permissions: Permissions = {
  isGranted: async (name) => phone.getState()[name],
  request: async (name) => phone.getState()[name],
  // The control panel's switches stand in for the system's settings.
  async openSettings() {},
}

export const addressBook: AddressBook = {
  async addContact(contact) {
    phone.setState((state) => ({
      savedContacts: [...state.savedContacts, contact],
    }))
    return true
  },
}

export const externalApps: ExternalApps = {
  async shareText(text) {
    phone.setState((state) => ({ sharedTexts: [...state.sharedTexts, text] }))
  },
  async shareFile(path) {
    const link = document.createElement('a')
    link.href = await files.getUri(path)
    link.download = path.slice(path.lastIndexOf('/') + 1)
    link.click()
  },
  async openUrl(url) {
    phone.setState((state) => ({ openedUrls: [...state.openedUrls, url] }))
  },
}
