import NetInfo from '@react-native-community/netinfo'

import type { NetworkMonitor } from '@/device'

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // The default probe goes to Google, which is blocked in mainland China. `configure` also removes
  // existing listeners, so it runs before any subscription.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityMethod: 'HEAD',
    reachabilityTest: async ({ status }) => status === 204,
    useNativeReachability: false,
  })
  return {
    subscribe: (listener) =>
      // Both values are null until they are known.
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false)
      ),
  }
}
