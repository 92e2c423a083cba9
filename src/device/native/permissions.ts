import { Platform } from 'react-native'
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions'

import type { PermissionName, Permissions } from '@/device'

function getSystemPermissions(name: PermissionName): Permission[] {
  const { ANDROID, IOS } = PERMISSIONS
  const permissionsByName =
    Platform.OS === 'ios'
      ? {
          microphone: [IOS.MICROPHONE],
          camera: [IOS.CAMERA],
          contacts: [IOS.CONTACTS],
        }
      : {
          microphone: [ANDROID.RECORD_AUDIO],
          camera: [ANDROID.CAMERA],
          // The contacts library reads a contact back after saving it.
          contacts: [ANDROID.READ_CONTACTS, ANDROID.WRITE_CONTACTS],
        }
  return permissionsByName[name]
}

/** Limited contacts access on iOS still allows adding a contact. */
function areAllGranted(statuses: Record<string, PermissionStatus>): boolean {
  return Object.values(statuses).every(
    (status) => status === 'granted' || status === 'limited'
  )
}

export const permissions: Permissions = {
  isGranted: async (name) =>
    areAllGranted(await checkMultiple(getSystemPermissions(name))),
  request: async (name) =>
    areAllGranted(await requestMultiple(getSystemPermissions(name))),
  openSettings: () => openSettings('application'),
}
