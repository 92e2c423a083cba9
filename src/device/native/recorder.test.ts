import { deactivateKeepAwake } from '@sayem314/react-native-keep-awake'
import { emitAppState, Platform } from '@test/nativeLibraries/reactNative'
import { createFakeSound } from '@test/nativeLibraries/sound'
import pLimit from 'p-limit'
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'

import { createRecorder } from './recorder'

vi.mock(
  '@dr.pogodin/react-native-fs',
  () => import('@test/nativeLibraries/fileSystem')
)
vi.mock('react-native', () => import('@test/nativeLibraries/reactNative'))
vi.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: vi.fn(),
  deactivateKeepAwake: vi.fn(),
}))
vi.mock('react-native-nitro-sound', () => ({
  OutputFormatAndroidType: { AAC_ADTS: 6 },
}))

async function startRecording(platform, sound = createFakeSound()) {
  Platform.OS = platform
  const listener = { onProgress: vi.fn(), onInterruption: vi.fn() }
  const recorder = createRecorder(sound, pLimit(1))
  await recorder.start('unsent/a.aac', listener)

  function emitTicks(seconds, decibels) {
    const [emitTick] = sound.addRecordBackListener.mock.lastCall
    for (let tick = 1; tick <= seconds * 10; tick++) {
      vi.advanceTimersByTime(100)
      emitTick({ currentPosition: tick * 100, currentMetering: decibels })
    }
  }
  return { sound, recorder, listener, emitTicks }
}

beforeEach(() => {
  vi.useFakeTimers()
  vi.clearAllMocks()
})

afterEach(() => vi.useRealTimers())

it('records mono ADTS at 32 kbit/s to a plain path', async () => {
  const { sound } = await startRecording('android')

  expect(sound.startRecorder).toHaveBeenCalledWith(
    '/documents/unsent/a.aac',
    expect.objectContaining({
      OutputFormatAndroid: 6,
      AudioChannels: 1,
      AudioEncodingBitRate: 32_000,
    }),
    true
  )
})

it('retries a failed start with only the container set', async () => {
  const sound = createFakeSound()
  sound.startRecorder.mockRejectedValueOnce(new Error('Invalid settings'))

  await startRecording('ios', sound)

  expect(sound.startRecorder.mock.lastCall[1]).toEqual({
    OutputFormatAndroid: 6,
  })
})

it.each([
  [0, 1],
  [-27.5, 0.5],
  [-160, 0],
])('reports %d dBFS as level %d', async (decibels, expected) => {
  const { listener, emitTicks } = await startRecording('ios')

  emitTicks(1, decibels)

  expect(listener.onProgress).toHaveBeenLastCalledWith({
    durationMs: 1000,
    level: expected,
  })
})

it('releases the screen when the library rejects a stop', async () => {
  const { sound, recorder } = await startRecording('android')
  sound.stopRecorder.mockRejectedValue(new Error('stop failed'))

  await recorder.stop()

  expect(deactivateKeepAwake).toHaveBeenCalledOnce()
})

it('measures no duration for a missing file', async () => {
  const { recorder } = await startRecording('ios')

  expect(await recorder.measureDurationMs('unsent/missing.aac')).toBeNull()
})

describe('interruptions', () => {
  it('reports one when the recorder stops by itself on iOS', async () => {
    const { sound, listener } = await startRecording('ios')
    sound.pauseRecorder.mockRejectedValue(
      new Error('Recorder is not recording')
    )

    await vi.advanceTimersByTimeAsync(10_000)

    expect(listener.onInterruption).toHaveBeenCalledOnce()
  })

  it('reports none when a scrolling list withholds the ticks on iOS', async () => {
    const { listener } = await startRecording('ios')

    await vi.advanceTimersByTimeAsync(10_000)

    expect(listener.onInterruption).not.toHaveBeenCalled()
  })

  it('resumes after testing whether iOS still records', async () => {
    const { sound } = await startRecording('ios')

    await vi.advanceTimersByTimeAsync(3000)

    expect(sound.resumeRecorder).toHaveBeenCalledAfter(sound.pauseRecorder)
  })

  it('reports one when Android ticks without a signal', async () => {
    const { listener, emitTicks } = await startRecording('android')

    emitTicks(6, -160)

    expect(listener.onInterruption).toHaveBeenCalledOnce()
  })

  it.each(['android', 'ios'])(
    'reports none in a quiet room on %s',
    async (platform) => {
      const { listener, emitTicks } = await startRecording(platform)

      emitTicks(20, -80)

      expect(listener.onInterruption).not.toHaveBeenCalled()
    }
  )

  it.each(['pause', 'stop'])('reports none after %s', async (method) => {
    const { sound, recorder, listener } = await startRecording('ios')

    await recorder[method]()
    sound.pauseRecorder.mockRejectedValue(
      new Error('Recorder is not recording')
    )
    await vi.advanceTimersByTimeAsync(10_000)

    expect(listener.onInterruption).not.toHaveBeenCalled()
  })

  it.each([
    ['android', 1],
    ['ios', 0],
  ])('counts backgrounding on %s as %d', async (platform, expected) => {
    const { listener } = await startRecording(platform)

    emitAppState('background')

    expect(listener.onInterruption).toHaveBeenCalledTimes(expected)
  })

  it('reports one when a paused recording goes to the background on iOS', async () => {
    const { recorder, listener } = await startRecording('ios')

    await recorder.pause()
    emitAppState('background')

    expect(listener.onInterruption).toHaveBeenCalledOnce()
  })
})
