import axios from 'axios'
import type { PropsWithChildren } from 'react'

import type { DeviceServices, FileTransfer } from '@/device'

import {
  createFakeCameraView,
  createFakePhotos,
  createFakePlayer,
  createFakeRecorder,
} from './fakeMedia'
import type { FakeCamera } from './fakeMedia'
import {
  createFakeDisk,
  createFakeFileStore,
  openFakeStorage,
} from './fakeStorage'
import type { FakeDisk } from './fakeStorage'
import {
  createFakeAddressBook,
  createFakeCrashReporter,
  createFakeExternalApps,
  createFakeHaptics,
  createFakeKeychain,
  createFakeLifecycle,
  createFakeNetwork,
  createFakePermissions,
} from './fakeSystem'

/** Sends the files of `disk` through axios, to the fake API or to a real server. */
function createFileTransfer(disk: FakeDisk): FileTransfer {
  return {
    async upload({ url, path, headers }) {
      const file = disk.files.get(path)
      if (!file) throw new Error(`ENOENT: ${path} does not exist`)
      const { status, data } = await axios.put(url, Buffer.from(file.content), {
        headers,
        responseType: 'text',
        validateStatus: null,
      })
      return { status, body: data }
    },
    async download({ url, path, headers }) {
      const { status, data } = await axios.get(url, {
        headers,
        responseType: 'arraybuffer',
        validateStatus: null,
      })
      if (status === 200) disk.writeFile(path, new Uint8Array(data))
      return { status }
    },
  }
}

/** Creates an in-memory phone that is online and has every permission. */
export function createFakeDevice() {
  const disk = createFakeDisk()
  const camera: FakeCamera = {
    isAvailable: true,
    captureError: null,
    captures: [],
  }
  const SafeAreaProvider = ((props: PropsWithChildren) =>
    props.children) as DeviceServices['SafeAreaProvider']
  const services = {
    config: { apiUrl: 'https://api.invalid', appVersion: '1.0.0' },
    locale: { languageTags: ['en-US'], uses24HourClock: true as boolean },
    openStorage: (name: string) => openFakeStorage(disk, name),
    keychain: createFakeKeychain(),
    files: createFakeFileStore(disk),
    transfer: createFileTransfer(disk),
    network: createFakeNetwork(),
    lifecycle: createFakeLifecycle(),
    permissions: createFakePermissions(),
    recorder: createFakeRecorder(disk),
    player: createFakePlayer(disk),
    photos: createFakePhotos(disk),
    addressBook: createFakeAddressBook(),
    haptics: createFakeHaptics(),
    externalApps: createFakeExternalApps(),
    crashReporter: createFakeCrashReporter(),
    CameraView: createFakeCameraView(camera),
    SafeAreaProvider,
  } satisfies DeviceServices
  return { ...services, disk, camera }
}

export type FakeDevice = ReturnType<typeof createFakeDevice>
