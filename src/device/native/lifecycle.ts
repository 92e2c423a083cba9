import { AppState } from 'react-native'
import BootSplash from 'react-native-bootsplash'

import type { AppLifecycle } from '@/device'

export const lifecycle: AppLifecycle = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener()
    })
    return () => subscription.remove()
  },
  hideSplash() {
    void BootSplash.hide({ fade: true })
  },
}
