import { createStore } from 'zustand/vanilla'

import { createApiClient } from '@/api/apiClient'
import { createFileApi } from '@/api/fileApi'
import type { User } from '@/api/generated'
import { createSyncApi } from '@/api/syncApi'
import type { DeviceServices, Unsubscribe } from '@/device'

import { readCheckpoint } from '../database/checkpoint'
import { createClosableStorage } from '../database/closableStorage'
import { createLocalDatabase } from '../database/localDatabase'
import { createLocalValues } from '../database/localValues'
import { createRecordStore } from '../database/recordStore'
import { openRecordTable } from '../database/recordTable'
import type { RecordTable } from '../database/recordTable'
import { createNotificationSocket } from '../sync/notificationSocket'
import { createReplicator } from '../sync/replicator'
import { createServerClock } from '../sync/serverClock'
import { createSyncLoop } from '../sync/syncLoop'
import type { AccountServices, SyncState } from '../types'
import { getMediaDirectories } from '../upload/mediaPaths'
import { createMediaStore } from '../upload/mediaStore'
import { createUploadQueue } from '../upload/uploadQueue'
import { createUploadSteps } from '../upload/uploadSteps'
import { openAccountStorage } from './accountData'
import type { TokenManager } from './tokenManager'

export interface Account {
  services: AccountServices
  tokens: TokenManager
  /** Loads the local copy and starts synchronizing. */
  start(): void
  /** Ends all network activity. Local writes still work, so a recording in progress is saved. */
  stop(): void
  /** Waits for the last write and rejects later ones. Call it after `stop`, before erasing. */
  closeStorage(): Promise<void>
}

interface Dependencies {
  device: DeviceServices
  user: User
  tokens: TokenManager
  getPhoneTimeMs(): number
}

async function clearRejections(table: RecordTable): Promise<void> {
  await table.write(() =>
    table
      .getUnsentEntries()
      .filter((entry) => entry.rejection)
      .map((entry) => ({ ...entry, rejection: undefined }))
  )
}

/** Connects the services of one account. It reads only the settings and the sync checkpoint. */
export async function openAccount(
  dependencies: Dependencies
): Promise<Account> {
  const { device, user, tokens, getPhoneTimeMs } = dependencies
  const { crashReporter } = device
  const { preferredLanguage, defaultRecipient, currentEvent, updatedAt } = user
  const settings = {
    preferredLanguage,
    defaultRecipient,
    currentEvent,
    updatedAt,
  }

  const storage = createClosableStorage(openAccountStorage(device, user.id))
  const directories = getMediaDirectories(user.id)
  const checkpoint = await readCheckpoint(storage)
  const table = await openRecordTable(storage, settings)
  const records = createRecordStore(table)
  const clock = createServerClock(
    getPhoneTimeMs,
    checkpoint?.clockOffsetMs ?? 0
  )
  const client = createApiClient(device, tokens.authorize)
  const fileApi = createFileApi(device, tokens.authorize)

  const supersededEditListeners = new Set<() => void>()
  const syncStore = createStore<SyncState>(() => ({
    isOnline: true,
    isSyncing: false,
    lastSyncedAt: checkpoint?.lastSyncedAt ?? null,
    lastFailure: null,
    progress: null,
  }))
  const replicator = createReplicator({
    device,
    syncApi: createSyncApi(client),
    storage,
    table,
    clock,
    unsentDirectory: directories.unsent,
    onRequeue: () => syncLoop.requestSync(),
    onEditSuperseded: () =>
      supersededEditListeners.forEach((listener) => listener()),
  })
  const syncLoop = createSyncLoop({
    store: syncStore,
    table,
    replicator,
    crashReporter,
  })
  const socket = createNotificationSocket({
    apiUrl: device.config.apiUrl,
    tokens,
    isOnline: () => syncStore.getState().isOnline,
    onChange: syncLoop.requestSync,
  })

  const media = createMediaStore({ device, directories, table, fileApi })
  const uploads = createUploadQueue({
    table,
    records,
    syncStore,
    clock,
    crashReporter,
    runUploadSteps: createUploadSteps({
      client,
      fileApi,
      table,
      replicator,
      media,
    }),
    onRetry: syncLoop.requestSync,
  })

  let subscriptions: Unsubscribe[] = []

  function resumeNetworkActivity(): void {
    syncLoop.requestSync()
    uploads.resume()
    socket.reconnect()
  }

  return {
    services: {
      user: { id: user.id, email: user.email },
      apiClient: client,
      database: createLocalDatabase({
        table,
        store: records.store,
        clock,
        onEdit: syncLoop.requestSync,
      }),
      sync: {
        store: syncStore,
        async synchronize() {
          uploads.resume()
          await clearRejections(table).catch((error: unknown) =>
            crashReporter.reportError(error)
          )
          await syncLoop.synchronize()
        },
        subscribeToSupersededEdits(listener) {
          supersededEditListeners.add(listener)
          return () => supersededEditListeners.delete(listener)
        },
      },
      uploads,
      media,
      localValues: createLocalValues(storage),
    },
    tokens,
    start() {
      subscriptions = [
        device.lifecycle.subscribeToForeground(resumeNetworkActivity),
        device.network.subscribe((isOnline) => {
          const wasOnline = syncStore.getState().isOnline
          syncStore.setState({ isOnline })
          if (isOnline && !wasOnline) resumeNetworkActivity()
        }),
      ]
      resumeNetworkActivity()
    },
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe())
      tokens.close()
      syncLoop.stop()
      uploads.stop()
      socket.stop()
    },
    async closeStorage() {
      await table.flush()
      await storage.close()
    },
  }
}
