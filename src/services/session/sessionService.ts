import { createStore } from 'zustand/vanilla'

import { createApiClient } from '@/api/apiClient'
import * as api from '@/api/generated'
import type { Session, User } from '@/api/generated'
import type { DeviceServices } from '@/device'

import { removeCheckpoint } from '../database/checkpoint'
import { createSerialQueue } from '../scheduling/serialQueue'
import type { Credentials, SessionService, SessionState } from '../types'
import { openAccount } from './account'
import type { Account } from './account'
import {
  eraseAllData,
  eraseSyncedData,
  openAccountStorage,
} from './accountData'
import { createSessionRevoker } from './sessionRevoker'
import { createSessionStorage } from './sessionStorage'
import { createTokenManager } from './tokenManager'
import type { InitialTokens } from './tokenManager'
import { createTokenStorage } from './tokenStorage'

function trimEmail({ email, password }: Credentials): Credentials {
  return { email: email.trim(), password }
}

export function createSessionService(
  device: DeviceServices,
  getPhoneTimeMs: () => number = () => Date.now()
): SessionService {
  const store = createStore<SessionState>(() => ({ phase: 'restoring' }))
  const client = createApiClient(device)
  const sessionStorage = createSessionStorage(device)
  const tokenStorage = createTokenStorage(device.keychain)
  const revoker = createSessionRevoker(device, client, tokenStorage)
  const runSerially = createSerialQueue()
  // An expired account stays here with open storage, so that a running recording is saved.
  let account: Account | null = null
  let isClosed = false

  function enterSignedOutPhase(expiredSessionEmail: string | null): void {
    account?.stop()
    store.setState({ phase: 'signedOut', expiredSessionEmail }, true)
  }

  async function closeAccount(): Promise<void> {
    account?.stop()
    await account?.closeStorage()
    account = null
  }

  async function enterSignedInPhase(
    user: User,
    initialTokens: InitialTokens
  ): Promise<void> {
    const tokens = createTokenManager({
      publicClient: client,
      tokenStorage,
      userId: user.id,
      initialTokens,
      onExpiry: () => enterSignedOutPhase(user.email),
    })
    account = await openAccount({ device, user, tokens, getPhoneTimeMs })
    if (isClosed) return
    account.start()
    revoker.start()
    store.setState({ phase: 'signedIn', account: account.services }, true)
  }

  async function eraseSyncedCopy(keptUserId?: string): Promise<void> {
    const ownerId = await sessionStorage.readCopyOwnerId()
    if (ownerId === undefined || ownerId === keptUserId) return
    await eraseSyncedData(device, ownerId)
    await sessionStorage.removeCopyOwnerId()
  }

  /** Every launch without a user repeats this, in case the app was killed during it. */
  async function finishSignOut(): Promise<void> {
    await tokenStorage.endToken()
    if (!isClosed) revoker.start()
    await eraseSyncedCopy()
  }

  async function restoreSession(): Promise<void> {
    await closeAccount()
    const user = await sessionStorage.readUser()
    if (!user) {
      await finishSignOut()
      return enterSignedOutPhase(null)
    }
    // An unreadable keychain does not keep the user from the local copy; refresh reads it again.
    const refreshToken = await tokenStorage
      .readToken(user.id)
      .catch(() => undefined)
    if (refreshToken === null) return enterSignedOutPhase(user.email)
    await enterSignedInPhase(user, {
      accessToken: null,
      refreshToken: refreshToken ?? null,
    })
  }

  async function startSession(
    request: Promise<{ data: Session }>
  ): Promise<void> {
    const { user, accessToken, refreshToken } = (await request).data
    await runSerially(async () => {
      await closeAccount()
      // An expired session's copy serves the same user. A full pull compares it with the server's.
      await eraseSyncedCopy(user.id)
      await removeCheckpoint(openAccountStorage(device, user.id))
      await tokenStorage.endToken()
      await sessionStorage.writeUser(user)
      await tokenStorage.writeToken(user.id, refreshToken)
      await enterSignedInPhase(user, { accessToken, refreshToken })
    })
  }

  function endSession({ erasesUnsentData = false } = {}): Promise<void> {
    account?.stop()
    return runSerially(async () => {
      try {
        await closeAccount()
        if (erasesUnsentData) {
          const ownerId = await sessionStorage.readCopyOwnerId()
          if (ownerId !== undefined) await eraseAllData(device, ownerId)
        }
        await sessionStorage.removeUser()
        await finishSignOut()
      } finally {
        enterSignedOutPhase(null)
      }
    })
  }

  return {
    store,
    restore() {
      isClosed = false
      return runSerially(restoreSession).catch((error: unknown) => {
        device.crashReporter.reportError(error)
        enterSignedOutPhase(null)
      })
    },
    signIn: (credentials) =>
      startSession(api.signIn({ client, body: trimEmail(credentials) })),
    signUp: (credentials, preferredLanguage) =>
      startSession(
        api.signUp({
          client,
          body: { ...trimEmail(credentials), preferredLanguage },
        })
      ),
    async requestPasswordReset(email) {
      await api.requestPasswordReset({ client, body: { email: email.trim() } })
    },
    confirmPasswordReset: (credentials, code) =>
      startSession(
        api.confirmPasswordReset({
          client,
          body: { ...trimEmail(credentials), code },
        })
      ),
    signOut: () => endSession(),
    async deleteAccount() {
      if (!account) return
      await api.deleteAccount({
        client: createApiClient(device, account.tokens.authorizeFinalRequest),
      })
      await endSession({ erasesUnsentData: true })
    },
    eraseExpiredAccount: () => endSession({ erasesUnsentData: true }),
    close() {
      isClosed = true
      revoker.stop()
      account?.stop()
    },
  }
}
