import type { LocalDatabase } from '@/services/types'

import { MAX_DURATION_SEC, MIN_DURATION_SEC } from './limits'
import { readMarkers, type RecordingMarker, removeMarker } from './markers'
import type { RecordingDependencies, SaveResult } from './types'

/** Never rejects. If the file cannot be removed, its marker stays too. */
export async function removeRecording(
  { device, account }: RecordingDependencies,
  marker: RecordingMarker
): Promise<void> {
  try {
    await device.files.remove(marker.audioPath)
    await removeMarker(account.localValues, marker)
  } catch (error) {
    device.crashReporter.reportError(error)
  }
}

/** Turns the marker's file into a queued recap. Never rejects, and removes nothing on an error. */
export async function saveRecording(
  dependencies: RecordingDependencies,
  marker: RecordingMarker
): Promise<SaveResult> {
  const { device, account } = dependencies
  const recapId = marker.recap.id
  try {
    const durationMs =
      marker.durationMs ??
      (await device.recorder.measureDurationMs(marker.audioPath))
    if (durationMs !== null && durationMs < MIN_DURATION_SEC * 1000) {
      await removeRecording(dependencies, marker)
      return { kind: 'tooShort' }
    }
    if (
      durationMs === null ||
      !(await device.files.getSize(marker.audioPath))
    ) {
      await removeRecording(dependencies, marker)
      return { kind: 'lost' }
    }

    const durationSec = Math.min(
      Math.floor(durationMs / 1000),
      MAX_DURATION_SEC
    )
    await account.database.createRecap(
      { ...marker.recap, durationSec },
      marker.audioPath
    )
    // The recap is stored, and recovery ignores a marker whose recap exists.
    await removeMarker(account.localValues, marker).catch((error) =>
      device.crashReporter.reportError(error)
    )
    return { kind: 'saved', recapId, durationSec }
  } catch (error) {
    device.crashReporter.reportError(error)
    return { kind: 'saveFailed', recapId }
  }
}

/** Saves every marked recording except `activeRecapId`. The local copy must be loaded. */
export async function saveLeftoverRecordings(
  dependencies: RecordingDependencies,
  activeRecapId: string | undefined
): Promise<SaveResult[]> {
  const { database, localValues } = dependencies.account
  const results: SaveResult[] = []
  for (const marker of await readMarkers(localValues)) {
    if (database.store.getState().recaps.has(marker.recap.id)) {
      await removeMarker(localValues, marker)
    } else if (marker.recap.id !== activeRecapId) {
      results.push(await saveRecording(dependencies, marker))
    }
  }
  return results
}

export function waitUntilLoaded({ store }: LocalDatabase): Promise<void> {
  return new Promise((resolve) => {
    if (store.getState().isLoaded) {
      resolve()
      return
    }
    const unsubscribe = store.subscribe(({ isLoaded }) => {
      if (isLoaded) {
        unsubscribe()
        resolve()
      }
    })
  })
}
