import { signOut } from '@/api/generated'
import type { Client } from '@/api/generated/client'
import type { DeviceServices, Unsubscribe } from '@/device'

import { createSerialQueue } from '../scheduling/serialQueue'
import type { TokenStorage } from './tokenStorage'

/** Revokes the sessions that ended on this phone, which may have been offline at the time. */
export interface SessionRevoker {
  /** Tries now, and again on each reconnection and return to the foreground. */
  start(): void
  stop(): void
}

export function createSessionRevoker(
  device: DeviceServices,
  publicClient: Client,
  tokenStorage: TokenStorage
): SessionRevoker {
  const runSerially = createSerialQueue()
  let subscriptions: Unsubscribe[] = []

  function revokeEndedSessions(): void {
    runSerially(async () => {
      for (const refreshToken of await tokenStorage.readEndedTokens()) {
        await signOut({ client: publicClient, body: { refreshToken } })
        await tokenStorage.removeToken(refreshToken)
      }
    }).catch(() => undefined)
  }

  function stop(): void {
    subscriptions.forEach((unsubscribe) => unsubscribe())
  }

  return {
    start() {
      stop()
      subscriptions = [
        device.lifecycle.subscribeToForeground(revokeEndedSessions),
        // Also reports the current state, which starts the first attempt.
        device.network.subscribe(revokeEndedSessions),
      ]
    },
    stop,
  }
}
