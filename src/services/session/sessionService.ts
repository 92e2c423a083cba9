import { createStore } from 'zustand/vanilla'

import { createApiClient } from '@/api/apiClient'
import * as api from '@/api/generated'
import type { Session, User } from '@/api/generated'
import type { DeviceServices } from '@/device'

import { createSerialQueue } from '../scheduling/serialQueue'
import type { Credentials, SessionService, SessionState } from '../types'
import { openAccount } from './account'
import type { Account } from './account'
import { eraseAllData, eraseSyncedData } from './accountData'
import { createSessionStorage } from './sessionStorage'
import { createTokenManager } from './tokenManager'
import type { InitialTokens } from './tokenManager'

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
  const runSerially = createSerialQueue()
  let account: Account | null = null
  let isClosed = false

  function enterSignedOutPhase(expiredSessionEmail: string | null): void {
    account?.stop()
    account = null
    store.setState({ phase: 'signedOut', expiredSessionEmail }, true)
  }

  async function enterSignedInPhase(
    user: User,
    initialTokens: InitialTokens
  ): Promise<void> {
    const tokens = createTokenManager({
      publicClient: client,
      sessionStorage,
      userId: user.id,
      initialTokens,
      onExpiry: () => enterSignedOutPhase(user.email),
    })
    account?.stop()
    account = await openAccount({ device, user, tokens, getPhoneTimeMs })
    if (isClosed) return
    account.start()
    store.setState({ phase: 'signedIn', account: account.services }, true)
  }

  async function restoreSession(): Promise<void> {
    const user = await sessionStorage.readUser()
    if (!user) {
      await sessionStorage.removeRefreshToken()
      return enterSignedOutPhase(null)
    }
    // An unreadable keychain does not keep the user from the local copy; refresh reads it again.
    const refreshToken = await sessionStorage
      .readRefreshToken(user.id)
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
      // An expired session leaves its local copy behind for the same user's next sign-in.
      const previousUser = await sessionStorage.readUser()
      if (previousUser && previousUser.id !== user.id) {
        await eraseSyncedData(device, previousUser.id)
      }
      await sessionStorage.writeUser(user)
      await sessionStorage.writeRefreshToken(user.id, refreshToken)
      await enterSignedInPhase(user, { accessToken, refreshToken })
    })
  }

  function endSession(
    endedAccount: Account,
    eraseData: typeof eraseAllData
  ): Promise<void> {
    endedAccount.stop()
    return runSerially(async () => {
      try {
        await sessionStorage.removeRefreshToken()
        await endedAccount.closeStorage()
        await eraseData(device, endedAccount.services.user.id)
        await sessionStorage.removeUser()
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
    async signOut() {
      if (!account) return
      void account.tokens.revokeSession()
      await endSession(account, eraseSyncedData)
    },
    async deleteAccount() {
      if (!account) return
      const deletedAccount = account
      const { authorizeFinalRequest } = deletedAccount.tokens
      await api.deleteAccount({
        client: createApiClient(device, authorizeFinalRequest),
      })
      await endSession(deletedAccount, eraseAllData)
    },
    close() {
      isClosed = true
      account?.stop()
    },
  }
}
