import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import pLimit from 'p-limit'
import { getLocales, uses24HourClock } from 'react-native-localize'
import { createSound } from 'react-native-nitro-sound'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import type { DeviceLocale, DeviceServices } from '@/device'

import { addressBook } from './addressBook'
import { config, sentryDsn } from './buildConfig'
import { createCrashReporter } from './crashReporter'
import { externalApps } from './externalApps'
import { files } from './files'
import { haptics } from './haptics'
import { keychain } from './keychain'
import { lifecycle } from './lifecycle'
import { NativeCamera } from './NativeCamera'
import { createNetworkMonitor } from './network'
import { permissions } from './permissions'
import { photos } from './photos'
import { createPlayer } from './player'
import { createRecorder } from './recorder'
import { transfer } from './transfer'

export function readDeviceLocale(): DeviceLocale {
  return {
    languageTags: getLocales().map(({ languageTag }) => languageTag),
    uses24HourClock: uses24HourClock(),
  }
}

export function createNativeServices(): DeviceServices {
  const crashReporter = createCrashReporter(sentryDsn)
  // Playback and recording share the phone's one audio session, so their calls share one queue.
  const sound = createSound()
  const enqueueAudioCall = pLimit(1)

  return {
    config,
    locale: readDeviceLocale(),
    openStorage: createAsyncStorage,
    keychain,
    files,
    transfer,
    network: createNetworkMonitor(config.apiUrl),
    lifecycle,
    permissions,
    recorder: createRecorder(sound, enqueueAudioCall),
    player: createPlayer(sound, enqueueAudioCall),
    photos,
    addressBook,
    haptics,
    externalApps,
    crashReporter,
    CameraView: NativeCamera,
    SafeAreaProvider,
  }
}
