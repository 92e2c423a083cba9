import { emitAppState } from '@test/nativeLibraries/reactNative'
import { expect, it, vi } from 'vitest'

import { lifecycle } from './lifecycle'

vi.mock('react-native', () => import('@test/nativeLibraries/reactNative'))
vi.mock('react-native-bootsplash', () => ({ default: {} }))

it('reports only the return to the foreground', () => {
  const listener = vi.fn()
  lifecycle.subscribeToForeground(listener)

  for (const state of ['inactive', 'background', 'active']) emitAppState(state)

  expect(listener).toHaveBeenCalledOnce()
})
