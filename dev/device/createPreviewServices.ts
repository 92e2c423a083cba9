import { createAsyncStorage } from '@react-native-async-storage/async-storage'

import type { DeviceServices } from '@/device'

import { version } from '../../package.json'
import { files, transfer } from './files'
import { photos } from './photos'
import { createPlayer } from './player'
import { PreviewCamera } from './PreviewCamera'
import { PreviewSafeArea } from './PreviewSafeArea'
import { createRecorder } from './recorder'
import {
  addressBook,
  externalApps,
  keychain,
  lifecycle,
  network,
  permissions,
} from './system'

export function createPreviewServices(): DeviceServices {
  const { hour12 } = new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions()
  return {
    config: { apiUrl: `${location.origin}/api`, appVersion: version },
    locale: {
      languageTags: [...navigator.languages],
      uses24HourClock: !hour12,
    },
    openStorage: createAsyncStorage,
    keychain,
    files,
    transfer,
    network,
    lifecycle,
    permissions,
    recorder: createRecorder(),
    player: createPlayer(),
    photos,
    addressBook,
    haptics: { trigger() {} },
    externalApps,
    crashReporter: {
      reportError: console.error,
      reportApiFailure: console.warn,
    },
    CameraView: PreviewCamera,
    SafeAreaProvider: PreviewSafeArea,
  }
}
