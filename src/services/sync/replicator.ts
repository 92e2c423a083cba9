import type { UncheckedPage } from '@/api/syncApi'

import type { Entry } from '../database/entry'
import { createSerialQueue } from '../scheduling/serialQueue'
import { createPuller } from './pull'
import type { PullDependencies } from './pull'
import { createPusher } from './push'
import type { PushDependencies } from './push'

/**
 * Exchanges rows with the server. A row carries no version that workers advance, so requests run
 * one at a time: each response is then at least as new as everything stored before it.
 */
export interface Replicator {
  /** Pushes until no pushable change remains. */
  pushPendingChanges(): Promise<void>
  /** Pulls and stores the page after the stored cursor. */
  pullPage(): Promise<UncheckedPage>
  /** Runs another request that returns a row, and stores that row. */
  fetchRow(sendRequest: () => Promise<Entry>): Promise<void>
}

export function createReplicator(
  dependencies: PullDependencies & PushDependencies
): Replicator {
  const runSerially = createSerialQueue()
  const pushPendingChanges = createPusher(dependencies)
  const { pullPage, storeRows } = createPuller(dependencies)
  return {
    pushPendingChanges: () => runSerially(pushPendingChanges),
    pullPage: () => runSerially(pullPage),
    fetchRow: (sendRequest) =>
      runSerially(async () => storeRows([await sendRequest()])),
  }
}
