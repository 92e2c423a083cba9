import NetInfo from '@react-native-community/netinfo'
import { expect, it, vi } from 'vitest'

import { createNetworkMonitor } from './network'

vi.mock('@react-native-community/netinfo', () => ({
  default: { configure: vi.fn(), addEventListener: vi.fn() },
}))

it('probes our own server on both platforms', () => {
  createNetworkMonitor('https://api.example')

  expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: 'https://api.example/healthz',
    useNativeReachability: false,
  })
})

it.each([
  [
    'before the probe ends',
    { isConnected: true, isInternetReachable: null },
    true,
  ],
  [
    'behind a captive portal',
    { isConnected: true, isInternetReachable: false },
    false,
  ],
  [
    'in airplane mode',
    { isConnected: false, isInternetReachable: null },
    false,
  ],
])('reports the state %s', (_description, state, expected) => {
  const listener = vi.fn()
  createNetworkMonitor('https://api.example').subscribe(listener)

  NetInfo.addEventListener.mock.lastCall[0](state)

  expect(listener).toHaveBeenCalledWith(expected)
})
