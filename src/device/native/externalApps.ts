import { Linking } from 'react-native'
import Share from 'react-native-share'

import type { ExternalApps } from '@/device'

import { toFileUri } from './files'

export const externalApps: ExternalApps = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false })
  },
  async shareFile(path, mimeType) {
    await Share.open({
      url: toFileUri(path),
      type: mimeType,
      failOnCancel: false,
    })
  },
  openUrl: (url) => Linking.openURL(url),
}
