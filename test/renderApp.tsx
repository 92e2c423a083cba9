import { act, configure, render, waitFor } from '@testing-library/react-native'
import type { PropsWithChildren } from 'react'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { expect } from 'vitest'

import { App } from '@/App'
import type { RecordState } from '@/services/records'
import { createSessionService } from '@/services/session/sessionService'

import { restoreAccount } from './accountHelpers'
import { createFakeApi, createFakeDevice } from './fakes'
import type { FakeApi, FakeDevice } from './fakes'
import { openTestAccount, publishRecords } from './openTestAccount'
import type { TestAccountOptions } from './openTestAccount'

// The default of 1 s is too short on a loaded machine.
configure({ asyncUtilTimeout: 15_000 })

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
}

interface RenderAppOptions extends TestAccountOptions {
  isSignedIn?: boolean
}

interface RenderedApp {
  device: FakeDevice
  api: FakeApi
  /** Returns the records that the next launch would show. */
  loadRecords(): Promise<RecordState>
}

function PhoneSafeAreaProvider({ children }: PropsWithChildren) {
  return (
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      {children}
    </SafeAreaProvider>
  )
}

async function prepareDevice(
  device: FakeDevice,
  options: RenderAppOptions
): Promise<FakeApi> {
  if (options.isSignedIn === false) {
    const api = createFakeApi(device)
    publishRecords(api, options)
    return api
  }
  const { session, api } = await openTestAccount({
    ...options,
    device,
    isOnline: false,
  })
  session.close()
  return api
}

async function loadRecords(device: FakeDevice): Promise<RecordState> {
  const config = { ...device.config, apiUrl: 'https://unreachable.invalid' }
  const session = createSessionService({ ...device, config })
  const { database } = await restoreAccount(session)
  session.close()
  return database.store.getState()
}

/** Launches the real app on a fake phone: by default signed in, synchronized and offline. */
export async function renderApp(
  options: RenderAppOptions = {}
): Promise<RenderedApp> {
  const { device = createFakeDevice(), isOnline = false } = options
  const api = await prepareDevice(device, options)
  device.network.setOnline(isOnline)
  device.SafeAreaProvider = PhoneSafeAreaProvider

  await render(<App device={device} />)
  await waitFor(() => expect(device.lifecycle.isSplashHidden).toBe(true), {
    timeout: 30_000,
  })
  // The app keeps rendering while the records load.
  return { device, api, loadRecords: () => act(() => loadRecords(device)) }
}
