import type { ComponentType, PropsWithChildren } from 'react'

import type {
  AudioPlayer,
  CameraView,
  FileStore,
  FileTransfer,
  PhotoTools,
  VoiceRecorder,
} from './media'
import type {
  AddressBook,
  AppConfig,
  AppLifecycle,
  CrashReporter,
  DeviceLocale,
  ExternalApps,
  Haptics,
  Keychain,
  KeyValueStorage,
  NetworkMonitor,
  Permissions,
} from './system'

export type * from './media'
export type * from './system'

/** Everything that the app needs from the phone. The entry point passes it to `App`. */
export interface DeviceServices {
  config: AppConfig
  locale: DeviceLocale
  /** Opens the database with the given name, creating it if absent. */
  openStorage(name: string): KeyValueStorage
  keychain: Keychain
  files: FileStore
  transfer: FileTransfer
  network: NetworkMonitor
  lifecycle: AppLifecycle
  permissions: Permissions
  recorder: VoiceRecorder
  player: AudioPlayer
  photos: PhotoTools
  addressBook: AddressBook
  haptics: Haptics
  externalApps: ExternalApps
  crashReporter: CrashReporter
  CameraView: CameraView
  /** Provides the contexts of react-native-safe-area-context. */
  SafeAreaProvider: ComponentType<PropsWithChildren>
}
