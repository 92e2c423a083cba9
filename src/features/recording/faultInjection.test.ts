import { getAccount } from '@test/accountHelpers'
import { buildRecap } from '@test/builders'
import { createFaultyDevice, TEST_CREDENTIALS } from '@test/fakes'
import type { FakeDevice } from '@test/fakes'
import { createTestSession, openTestAccount } from '@test/openTestAccount'
import { advanceTime, enableFakeTimers } from '@test/recordHelpers'
import { describe, expect, it } from 'vitest'

import type { SessionService } from '@/services/types'

import { createRecordingController } from './controller'

type Fault = (callIndex: number, faultIndex: number) => Promise<never> | null

const FAULTS: [string, Fault][] = [
  [
    'the app is killed',
    (callIndex, faultIndex) =>
      callIndex >= faultIndex ? new Promise(() => undefined) : null,
  ],
  [
    'one call fails',
    (callIndex, faultIndex) =>
      callIndex === faultIndex ? Promise.reject(new Error('EIO')) : null,
  ],
]

enableFakeTimers()

async function recordUploadAndSignOut(
  session: SessionService,
  device: FakeDevice
): Promise<void> {
  await session.restore()
  const account = getAccount(session)
  const controller = createRecordingController({ device, account })
  await controller.start(() => undefined)
  device.recorder.advance(40_000)
  await controller.stop()
  await new Promise((resolve) => setTimeout(resolve, 5000))
  await session.signOut()
}

/** Runs the flow once for each of its storage, file and keychain calls, then launches again. */
async function* relaunchAfterEachFault(injectFault: Fault) {
  for (let faultIndex = 0; ; faultIndex += 1) {
    const { device, api, ...setup } = await openTestAccount({
      recaps: [buildRecap({ id: 'history' })],
      isOnline: true,
    })
    setup.session.close()
    await advanceTime()

    let callCount = 0
    const faultyDevice = createFaultyDevice(
      device,
      (runCall) => injectFault(callCount++, faultIndex) ?? runCall()
    )
    const faultySession = createTestSession(faultyDevice)
    recordUploadAndSignOut(faultySession, faultyDevice).catch(() => undefined)
    await advanceTime(10_000)
    faultySession.close()
    await device.recorder.stop()
    if (callCount <= faultIndex) return

    const session = createTestSession(device)
    await session.restore()
    await advanceTime()
    yield { session, device, api, context: `fault at call ${faultIndex}` }
    session.close()
  }
}

describe.each(FAULTS)(
  'when %s at any step of recording, upload and sign-out',
  { timeout: 60_000 },
  (_description, fault) => {
    it('the recap reaches the server once and the history stays whole', async () => {
      for await (const phone of relaunchAfterEachFault(fault)) {
        const { session, device, api, context } = phone
        if (session.store.getState().phase === 'signedOut') {
          await session.signIn(TEST_CREDENTIALS)
        }
        const account = getAccount(session)
        await createRecordingController({ device, account }).recover()
        await advanceTime()

        const recordingCount = device.recorder.durationsMs.size
        const expected = [
          'ready',
          ...Array(recordingCount).fill('transcribing'),
        ]
        const { recaps } = account.database.store.getState()
        for (const actual of [api.rows.recaps, recaps]) {
          const statuses = [...actual.values()].map(({ status }) => status)
          expect(statuses.sort(), context).toEqual(expected)
        }
      }
    })

    it('a sign-out is either complete or not begun', async () => {
      for await (const phone of relaunchAfterEachFault(fault)) {
        const { session, device, api, context } = phone
        const storage = device.disk.databases.get('account-user-buyer')
        const isSignedIn = session.store.getState().phase === 'signedIn'

        const actual = {
          hasHistory: storage?.has('record/recaps/history'),
          isRevoked: api.getRequests('POST /auth/sign-out').length > 0,
        }

        expect(actual, context).toEqual({
          hasHistory: isSignedIn,
          isRevoked: !isSignedIn,
        })
      }
    })
  }
)
