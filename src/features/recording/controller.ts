import { createStore } from 'zustand'

import { createSerialQueue } from '@/services/scheduling/serialQueue'

import {
  removeRecording,
  saveLeftoverRecordings,
  saveRecording,
  waitUntilLoaded,
} from './audioStorage'
import {
  isNearLimit,
  MAX_DURATION_SEC,
  MIN_DURATION_SEC,
  MIN_FREE_BYTES_TO_CONTINUE,
  MIN_FREE_BYTES_TO_START,
  RECENT_LEVEL_COUNT,
} from './limits'
import { type RecordingMarker, writeMarker } from './markers'
import { buildMarker, createSession, type RecordingSession } from './session'
import type {
  RecordingController,
  RecordingDependencies,
  RecordingOutcome,
  RecordingState,
  StopReason,
} from './types'

const CHECKPOINT_INTERVAL_SEC = 5

const INITIAL_STATE: RecordingState = {
  phase: 'idle',
  elapsedSec: 0,
  recentLevels: [],
  vendorOrBooth: '',
  chosenLanguage: null,
}

export function createRecordingController(
  dependencies: RecordingDependencies
): RecordingController {
  const { device, account } = dependencies
  const { recorder, haptics } = device
  const store = createStore<RecordingState>(() => INITIAL_STATE)
  let activeSession: RecordingSession | null = null
  // Neither the recorder nor the marker storage allows concurrent calls.
  const runSerially = createSerialQueue()

  const reportError = (error: unknown) =>
    device.crashReporter.reportError(error)
  const getMarker = (session: RecordingSession): RecordingMarker =>
    buildMarker(dependencies, session, store.getState())

  function enqueueSessionTask(
    task: (session: RecordingSession) => Promise<void>
  ): Promise<void> {
    return runSerially(async () => {
      if (activeSession) {
        await task(activeSession).catch(reportError)
      }
    })
  }

  function endSession(session: RecordingSession, outcome: RecordingOutcome) {
    activeSession = null
    store.setState({ phase: 'idle' })
    if (outcome.kind !== 'discarded') {
      haptics.trigger(outcome.kind === 'saved' ? 'success' : 'warning')
    }
    session.onEnd(outcome)
  }

  async function startSession(onEnd: RecordingSession['onEnd']) {
    const session = createSession(dependencies, onEnd)
    activeSession = session
    store.setState({ ...INITIAL_STATE, phase: 'starting' })
    try {
      if (!(await device.permissions.request('microphone'))) {
        return endSession(session, { kind: 'microphoneDenied' })
      }
      if ((await device.files.getFreeBytes()) < MIN_FREE_BYTES_TO_START) {
        return endSession(session, { kind: 'storageFull' })
      }
      await writeMarker(account.localValues, getMarker(session))
      await device.player.stop()
      haptics.trigger('impact')
      await recorder.start(session.audioPath, {
        onProgress: (progress) => handleProgress(session, progress),
        onInterruption: () =>
          void enqueueSessionTask((current) =>
            stopSession(current, 'interrupted')
          ),
      })
      store.setState({ phase: 'recording' })
    } catch (error) {
      reportError(error)
      await recorder.stop()
      const result = await saveRecording(dependencies, getMarker(session))
      endSession(
        session,
        result.kind === 'saved'
          ? { ...result, stopReason: 'interrupted' }
          : { kind: 'startFailed' }
      )
    }
  }

  // The limit is enforced here, not by a timer, because Android suspends timers in the background.
  function handleProgress(
    session: RecordingSession,
    { durationMs, level }: { durationMs: number; level: number }
  ) {
    const { phase, elapsedSec: previousSec } = store.getState()
    if (session !== activeSession || phase !== 'recording') {
      return
    }
    const elapsedSec = Math.min(Math.floor(durationMs / 1000), MAX_DURATION_SEC)
    session.durationMs = durationMs
    session.levels.push(level)
    store.setState({
      elapsedSec,
      recentLevels: session.levels.slice(-RECENT_LEVEL_COUNT),
    })

    if (elapsedSec === previousSec) {
      return
    }
    if (elapsedSec === MAX_DURATION_SEC) {
      void stop()
    } else if (elapsedSec % CHECKPOINT_INTERVAL_SEC === 0) {
      void enqueueSessionTask(writeCheckpoint)
    }
    if (isNearLimit(elapsedSec) && !isNearLimit(previousSec)) {
      haptics.trigger('warning')
    }
  }

  /** The recorder does not report a full disk, so each checkpoint tests for one. */
  async function writeCheckpoint(session: RecordingSession) {
    if ((await device.files.getFreeBytes()) < MIN_FREE_BYTES_TO_CONTINUE) {
      await stopSession(session, 'storageFull')
    } else {
      await writeMarker(account.localValues, getMarker(session))
    }
  }

  async function stopSession(
    session: RecordingSession,
    stopReason: StopReason
  ) {
    store.setState({ phase: 'stopping' })
    await recorder.stop()
    haptics.trigger('impact')
    // After an abnormal end the file can be shorter than the timer. A stalled timer alone must not
    // discard a file as too short.
    const measuredMs =
      stopReason === 'requested' &&
      session.durationMs >= MIN_DURATION_SEC * 1000
        ? null
        : await recorder.measureDurationMs(session.audioPath).catch(reportError)
    const marker = {
      ...getMarker(session),
      durationMs: measuredMs ?? session.durationMs,
    }
    await writeMarker(account.localValues, marker).catch(reportError)
    const result = await saveRecording(dependencies, marker)
    endSession(session, { ...result, stopReason })
  }

  function setPaused(isPaused: boolean): Promise<void> {
    const phase = isPaused ? 'paused' : 'recording'
    return enqueueSessionTask(async (session) => {
      if (store.getState().phase === phase) {
        return
      }
      try {
        await (isPaused ? recorder.pause() : recorder.resume())
        store.setState({ phase })
      } catch (error) {
        reportError(error)
        await stopSession(session, 'interrupted')
      }
    })
  }

  function stop(): Promise<void> {
    return enqueueSessionTask((session) => stopSession(session, 'requested'))
  }

  return {
    store,
    start(onEnd) {
      if (!activeSession) {
        store.setState(INITIAL_STATE)
      }
      return runSerially(async () => {
        if (!activeSession) {
          await startSession(onEnd)
        }
      })
    },
    pause: () => setPaused(true),
    resume: () => setPaused(false),
    stop,
    discard: () =>
      enqueueSessionTask(async (session) => {
        store.setState({ phase: 'stopping' })
        await recorder.stop()
        await removeRecording(dependencies, getMarker(session))
        endSession(session, { kind: 'discarded' })
      }),
    updateDetails(details) {
      store.setState(details)
      return enqueueSessionTask((session) =>
        writeMarker(account.localValues, getMarker(session))
      )
    },
    async recover() {
      await waitUntilLoaded(account.database)
      return runSerially(() =>
        saveLeftoverRecordings(dependencies, activeSession?.identity.id)
      ).catch((error) => {
        reportError(error)
        return []
      })
    },
  }
}
