import { expect, onTestFinished } from 'vitest'

import type { RecordState } from '@/services/records'
import { createSessionService } from '@/services/session/sessionService'
import type {
  AccountServices,
  Credentials,
  SessionService,
} from '@/services/types'

import { getAccount, restoreAccount } from '../../accountHelpers'
import { createFakeDevice } from '../../fakes'
import type { FakeDevice } from '../../fakes'
import { startLossyProxy } from './lossyProxy'
import type { Delivery } from './lossyProxy'

export const POLL_OPTIONS = { timeout: 120_000, interval: 25 }

/** The app's real services on a fake device, connected to a real server through a proxy. */
export interface Phone {
  device: FakeDevice
  credentials: Credentials
  session: SessionService
  account: AccountServices
  /** Decides the fate of each request, such as `POST /sync`, while the device is online. */
  getDelivery(operation: string): Delivery
  getRecords(): RecordState
  /** Ends the app without warning and launches it again. */
  relaunch(): Promise<void>
}

/** Signs in and synchronizes. The phone is closed when the current test ends. */
export async function openPhone(
  serverUrl: string,
  credentials: Credentials,
  clockErrorMs = 0
): Promise<Phone> {
  const device = createFakeDevice()
  const controls: Pick<Phone, 'getDelivery'> = { getDelivery: () => 'deliver' }
  const proxy = await startLossyProxy(serverUrl, (operation) =>
    device.network.isOnline ? controls.getDelivery(operation) : 'dropRequest'
  )
  device.config.apiUrl = proxy.url
  const createSession = () =>
    createSessionService(device, () => Date.now() + clockErrorMs)

  const session = createSession()
  await session.signIn(credentials)
  const phone: Phone = Object.assign(controls, {
    device,
    credentials,
    session,
    account: getAccount(session),
    getRecords: () => phone.account.database.store.getState(),
    async relaunch() {
      phone.session.close()
      phone.session = createSession()
      phone.account = await restoreAccount(phone.session)
    },
  })
  onTestFinished(() => {
    phone.session.close()
    proxy.close()
  })
  await phone.account.sync.synchronize()
  return phone
}

export async function waitForStatus(
  phone: Phone,
  recapId: string,
  status: string
): Promise<void> {
  await expect
    .poll(() => phone.getRecords().recaps.get(recapId), POLL_OPTIONS)
    .toMatchObject({ status, isUploadPending: false })
}
