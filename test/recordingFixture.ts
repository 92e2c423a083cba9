import { createRecordingController } from '@/features/recording/controller'
import type { RecordingOutcome } from '@/features/recording/types'

import { openTestAccount } from './openTestAccount'

/** Creates a recording controller for an offline account on a fake phone. */
export async function openRecordingFixture(
  options?: Parameters<typeof openTestAccount>[0]
) {
  const { account, device } = await openTestAccount(options)
  const { recorder } = device
  const controller = createRecordingController({ device, account })
  const outcomes: RecordingOutcome[] = []
  const start = () => controller.start((outcome) => outcomes.push(outcome))

  return {
    account,
    device,
    recorder,
    controller,
    outcomes,
    start,
    async record(durationMs: number) {
      await start()
      recorder.advance(durationMs)
      await controller.stop()
    },
    /** Abandons `controller`, as a killed process does, and returns the next launch's. */
    async relaunch() {
      await recorder.stop()
      return createRecordingController({ device, account })
    },
    getRecaps: () => [...account.database.store.getState().recaps.values()],
  }
}
