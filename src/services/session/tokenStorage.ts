import { z } from 'zod'

import { parseJson } from '@/api/parseJson'
import type { Keychain } from '@/device'

import { createSerialQueue } from '../scheduling/serialQueue'

const zKeychainEntry = z.object({
  userId: z.string().optional(),
  refreshToken: z.string().optional(),
  endedTokens: z.array(z.string()).default([]),
})
type KeychainEntry = z.infer<typeof zKeychainEntry>

/**
 * The current refresh token, and those of ended sessions that the server has not revoked yet. The
 * keychain outlives an uninstall on iOS, so a token counts only for the user that it names.
 */
export interface TokenStorage {
  /** Resolves null if `userId` has no token, and rejects while the keychain is unreadable. */
  readToken(userId: string): Promise<string | null>
  /** Resolves false if the keychain refuses the write. */
  writeToken(userId: string, refreshToken: string): Promise<boolean>
  /** Adds the current token to the ended ones. Never rejects. */
  endToken(): Promise<void>
  readEndedTokens(): Promise<string[]>
  /** Removes a current or ended token that the server no longer accepts. Never rejects. */
  removeToken(refreshToken: string): Promise<void>
}

const EMPTY_ENTRY: KeychainEntry = { endedTokens: [] }

export function createTokenStorage(keychain: Keychain): TokenStorage {
  const runSerially = createSerialQueue()

  async function readEntry(): Promise<KeychainEntry> {
    const text = await keychain.getRefreshToken()
    return zKeychainEntry.safeParse(parseJson(text)).data ?? EMPTY_ENTRY
  }

  function writeEntry(entry: KeychainEntry): Promise<void> {
    return entry.refreshToken || entry.endedTokens.length > 0
      ? keychain.setRefreshToken(JSON.stringify(entry))
      : keychain.removeRefreshToken()
  }

  /** A token that a failure leaves behind is revoked already, or is ended at the next launch. */
  function updateEntry(
    buildEntry: (entry: KeychainEntry) => KeychainEntry
  ): Promise<void> {
    return runSerially(async () => {
      const entry = await readEntry()
      const updatedEntry = buildEntry(entry)
      if (updatedEntry !== entry) await writeEntry(updatedEntry)
    }).catch(() => undefined)
  }

  return {
    async readToken(userId) {
      const entry = await runSerially(readEntry)
      return entry.userId === userId ? (entry.refreshToken ?? null) : null
    },
    writeToken: (userId, refreshToken) =>
      runSerially(async () => {
        // An entry that Android can no longer decrypt must be replaceable.
        const { endedTokens } = await readEntry().catch(() => EMPTY_ENTRY)
        await writeEntry({ userId, refreshToken, endedTokens })
        return true
      }).catch(() => false),
    endToken: () =>
      updateEntry((entry) =>
        entry.refreshToken
          ? { endedTokens: [...entry.endedTokens, entry.refreshToken] }
          : entry
      ),
    readEndedTokens: async () => (await runSerially(readEntry)).endedTokens,
    removeToken: (refreshToken) =>
      updateEntry((entry) => ({
        ...(entry.refreshToken !== refreshToken && entry),
        endedTokens: entry.endedTokens.filter(
          (token) => token !== refreshToken
        ),
      })),
  }
}
