import { readFile } from '@dr.pogodin/react-native-fs'
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake'
import type { LimitFunction } from 'p-limit'
import { OutputFormatAndroidType, type Sound } from 'react-native-nitro-sound'

import type { RecorderListener, VoiceRecorder } from '@/device'

import { measureAdtsDurationMs } from './adts'
import { createParentDirectory, files, toAbsolutePath } from './files'
import {
  monitorInterruptions,
  type InterruptionMonitor,
} from './interruptionMonitor'
import { RECORDING_FORMAT } from './recordingFormat'

const PROGRESS_INTERVAL_SEC = 0.08
const METER_FLOOR_DECIBELS = -55
// Unlike MP4, a truncated ADTS stream still plays. iOS takes the container from the extension.
const CONTAINER = { OutputFormatAndroid: OutputFormatAndroidType.AAC_ADTS }

function toLevel(decibels: number): number {
  return Math.min(1, Math.max(0, 1 - decibels / METER_FLOOR_DECIBELS))
}

export function createRecorder(
  sound: typeof Sound,
  enqueue: LimitFunction
): VoiceRecorder {
  let monitor: InterruptionMonitor | null = null

  /** The library has no getter for its state, but on iOS a pause rejects unless it is recording. */
  function assertRecording(): Promise<void> {
    return enqueue(async () => {
      if (!monitor || monitor.isPaused()) return
      await sound.pauseRecorder()
      await sound.resumeRecorder()
    })
  }

  async function start(
    path: string,
    listener: RecorderListener
  ): Promise<void> {
    await createParentDirectory(path)
    const absolutePath = toAbsolutePath(path)
    sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC)
    await sound
      .startRecorder(absolutePath, { ...CONTAINER, ...RECORDING_FORMAT }, true)
      // iOS release builds can corrupt the numeric options; the library's defaults still record.
      .catch(() => sound.startRecorder(absolutePath, CONTAINER, true))

    activateKeepAwake()
    monitor = monitorInterruptions(
      () => listener.onInterruption(),
      assertRecording
    )
    sound.addRecordBackListener(
      ({ currentPosition, currentMetering = METER_FLOOR_DECIBELS }) => {
        monitor?.reportTick(currentMetering)
        listener.onProgress({
          durationMs: currentPosition,
          level: toLevel(currentMetering),
        })
      }
    )
  }

  async function stop(): Promise<void> {
    monitor?.stop()
    monitor = null
    sound.removeRecordBackListener()
    deactivateKeepAwake()
    // Android rejects a stop that comes before the first frame; the file is then just too short.
    await sound.stopRecorder().catch(() => {})
  }

  return {
    fileExtension: 'aac',
    start: (path, listener) => enqueue(() => start(path, listener)),
    pause: () =>
      enqueue(async () => {
        await sound.pauseRecorder()
        monitor?.setPaused(true)
      }),
    resume: () =>
      enqueue(async () => {
        await sound.resumeRecorder()
        monitor?.setPaused(false)
      }),
    stop: () => enqueue(stop),
    async measureDurationMs(path) {
      if ((await files.getSize(path)) === null) return null
      return measureAdtsDurationMs(
        await readFile(toAbsolutePath(path), 'ascii')
      )
    },
  }
}
