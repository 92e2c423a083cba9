import type { Authorize } from '@/api/apiClient'
import { refreshSession } from '@/api/generated'
import type { Client } from '@/api/generated/client'
import { RequestError } from '@/api/requestError'

import type { TokenStorage } from './tokenStorage'

// A locked keychain opens soon, but one that a backup restore broke on Android never does.
const KEYCHAIN_TIMEOUT_MS = 60_000

export interface TokenManager {
  /** Rejects a response that arrives after `close`, so that it is never stored. */
  authorize: Authorize
  /** For a request that ends the session itself: its response counts even after `close`. */
  authorizeFinalRequest: Authorize
  /** Refreshes if there is no access token. Concurrent calls share one refresh. */
  getAccessToken(): Promise<string>
  /** Forgets `refusedToken`, unless a refresh has already replaced it. */
  discardAccessToken(refusedToken: string): void
  /** Rejects every later request. */
  close(): void
}

export interface InitialTokens {
  accessToken: string | null
  /** Null while the keychain is unreadable. */
  refreshToken: string | null
}

interface Dependencies {
  publicClient: Client
  tokenStorage: TokenStorage
  userId: string
  initialTokens: InitialTokens
  /** The user must sign in again. */
  onExpiry(): void
}

function createExpiryError(): RequestError {
  return new RequestError({
    code: 'session_expired',
    message: 'Your session has ended. Sign in again.',
    status: 401,
  })
}

export function createTokenManager(dependencies: Dependencies): TokenManager {
  const { publicClient, tokenStorage, userId, onExpiry } = dependencies
  let { accessToken, refreshToken } = dependencies.initialTokens
  let runningRefresh: Promise<string> | undefined
  let keychainFailedAtMs: number | undefined
  let isClosed = false

  function assertOpen(): void {
    if (isClosed) throw createExpiryError()
  }

  function expireSession(): never {
    if (!isClosed) onExpiry()
    throw createExpiryError()
  }

  async function readRefreshToken(): Promise<string | null> {
    try {
      return await tokenStorage.readToken(userId)
    } catch {
      keychainFailedAtMs ??= Date.now()
      if (Date.now() - keychainFailedAtMs >= KEYCHAIN_TIMEOUT_MS) return null
      throw new RequestError({
        code: 'keychain_unavailable',
        message: 'Unlock your phone to continue syncing.',
      })
    }
  }

  async function refreshTokens(): Promise<string> {
    refreshToken ??= await readRefreshToken()
    if (refreshToken === null) expireSession()
    const body = { refreshToken }
    try {
      const { data } = await refreshSession({ client: publicClient, body })
      assertOpen()
      // Using the new token invalidates the stored one, so it is adopted only once it is stored.
      if (await tokenStorage.writeToken(userId, data.refreshToken)) {
        refreshToken = data.refreshToken
      }
      accessToken = data.accessToken
      return accessToken
    } catch (error) {
      assertOpen()
      // A 401 without the API's error body comes from a captive portal or a proxy.
      if (!isUnauthorized(error) || error.code === 'unavailable') throw error
      await tokenStorage.removeToken(body.refreshToken)
      expireSession()
    }
  }

  async function getAccessToken(): Promise<string> {
    assertOpen()
    if (accessToken !== null) return accessToken
    runningRefresh ??= refreshTokens().finally(() => {
      runningRefresh = undefined
    })
    return runningRefresh
  }

  function discardAccessToken(refusedToken: string): void {
    if (accessToken === refusedToken) accessToken = null
  }

  const authorizeFinalRequest: Authorize = async (sendRequest) => {
    const token = await getAccessToken()
    return sendRequest(token).catch(async (error: unknown) => {
      if (!isUnauthorized(error)) throw error
      discardAccessToken(token)
      return sendRequest(await getAccessToken())
    })
  }

  return {
    async authorize(sendRequest) {
      const response = await authorizeFinalRequest(sendRequest)
      assertOpen()
      return response
    },
    authorizeFinalRequest,
    getAccessToken,
    discardAccessToken,
    close() {
      isClosed = true
    },
  }
}

function isUnauthorized(error: unknown): error is RequestError {
  return error instanceof RequestError && error.status === 401
}
