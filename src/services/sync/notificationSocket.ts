import { z } from 'zod'

import { parseJson } from '@/api/parseJson'

import { getBackoffDelayMs } from '../scheduling/backoff'
import { createTimer } from '../scheduling/timer'
import type { TokenManager } from '../session/tokenManager'

const CONNECT_TIMEOUT_MS = 10_000
// The server sends a heartbeat every 25 s. A dead connection raises no event on Android.
const HEARTBEAT_TIMEOUT_MS = 60_000
const TOKEN_REFUSED_CLOSE_CODE = 4401

const zChangedMessage = z.object({ type: z.literal('changed') })

export interface NotificationSocket {
  /** Replaces the current connection, which may have died unnoticed. */
  reconnect(): void
  stop(): void
}

interface Dependencies {
  apiUrl: string
  tokens: TokenManager
  isOnline(): boolean
  /** The account may have changed on the server. */
  onChange(): void
}

export function createNotificationSocket(
  dependencies: Dependencies
): NotificationSocket {
  const { apiUrl, tokens, isOnline, onChange } = dependencies
  const url = `${apiUrl.replace(/^http/, 'ws')}/notifications`
  // Holds the watchdog while a socket exists, and the reconnection delay otherwise.
  const timer = createTimer()
  let socket: WebSocket | null = null
  let attemptNumber = 0
  let failureCount = 0

  function disconnect(): void {
    attemptNumber += 1
    timer.cancel()
    if (!socket) return
    socket.onopen = socket.onmessage = socket.onclose = null
    socket.close()
    socket = null
  }

  function scheduleReconnection(): void {
    disconnect()
    if (isOnline()) failureCount += 1
    timer.schedule(
      () => {
        // This keeps statuses current on a network that blocks WebSockets.
        onChange()
        connect()
      },
      getBackoffDelayMs(failureCount, isOnline())
    )
  }

  function openSocket(token: string): void {
    socket = new WebSocket(url)
    timer.schedule(scheduleReconnection, CONNECT_TIMEOUT_MS)
    socket.onopen = () => socket?.send(JSON.stringify({ token }))
    socket.onmessage = ({ data }) => {
      failureCount = 0
      timer.schedule(scheduleReconnection, HEARTBEAT_TIMEOUT_MS)
      if (zChangedMessage.safeParse(parseJson(data)).success) onChange()
    }
    socket.onclose = ({ code }) => {
      if (code === TOKEN_REFUSED_CLOSE_CODE) tokens.discardAccessToken(token)
      scheduleReconnection()
    }
  }

  function connect(): void {
    disconnect()
    const startedAttemptNumber = attemptNumber
    const isCurrent = (): boolean => attemptNumber === startedAttemptNumber
    tokens
      .getAccessToken()
      .then((token) => isCurrent() && openSocket(token))
      .catch(() => isCurrent() && scheduleReconnection())
  }

  return { reconnect: connect, stop: disconnect }
}
