import { afterEach, describe, expect, it, vi } from 'vitest'

import { openRecordingFixture } from '@test/recordingFixture'

afterEach(() => {
  vi.useRealTimers()
  vi.unstubAllEnvs()
})

describe('recording', () => {
  it('saves a queued recap with the current event and preferred language', async () => {
    const { record, getRecaps } = await openRecordingFixture({
      settings: { currentEvent: 'Meridian Expo', preferredLanguage: 'hi' },
    })

    await record(42_900)

    expect(getRecaps()).toMatchObject([
      {
        status: 'queued',
        durationSec: 42,
        event: 'Meridian Expo',
        language: 'hi',
      },
    ])
  })

  it('stores the recorded levels as the waveform', async () => {
    const { controller, start, recorder, getRecaps } =
      await openRecordingFixture()
    await start()

    for (let index = 0; index < 680; index++) {
      recorder.advance(80, index < 340 ? 0.1 : 0.9)
    }
    await controller.stop()

    const expected = [...Array(34).fill(10), ...Array(34).fill(90)]
    expect(getRecaps()[0]?.waveformLevels).toEqual(expected)
  })

  it('keeps the chosen language after the preference changes', async () => {
    const { controller, start, recorder, account, getRecaps } =
      await openRecordingFixture()
    await start()
    await controller.updateDetails({ chosenLanguage: 'fr' })
    recorder.advance(10_000)
    await controller.stop()

    await account.database.updateSettings({ preferredLanguage: 'hi' })

    expect(getRecaps()).toMatchObject([{ language: 'fr' }])
  })

  it('dates a recap by the time zone in which it started', async () => {
    const { controller, start, recorder, getRecaps } =
      await openRecordingFixture()
    vi.setSystemTime('2027-04-15T23:30:00Z')
    vi.stubEnv('TZ', 'Asia/Shanghai')
    await start()
    recorder.advance(10_000)

    vi.stubEnv('TZ', 'America/Los_Angeles')
    await controller.stop()

    expect(getRecaps()).toMatchObject([
      {
        recordedAt: '2027-04-15T23:30:00.000Z',
        dayKey: '2027-04-16',
        utcOffsetMinutes: 480,
      },
    ])
  })

  it('leaves paused time out of the duration', async () => {
    const { controller, start, recorder, getRecaps } =
      await openRecordingFixture()
    await start()
    recorder.advance(4000)
    await controller.pause()
    recorder.advance(60_000)
    await controller.resume()
    recorder.advance(3000)

    await controller.stop()

    expect(getRecaps()).toMatchObject([{ durationSec: 7 }])
  })

  it('removes the file of a discarded recording', async () => {
    const { controller, start, recorder, device } = await openRecordingFixture()
    await start()
    recorder.advance(30_000)

    await controller.discard()

    expect(device.disk.files.size).toBe(0)
  })
})

describe('duration limits', () => {
  it.each([
    [4999, 'tooShort'],
    [5000, 'saved'],
  ])('ends a recording of %i ms as %s', async (durationMs, kind) => {
    const { record, outcomes } = await openRecordingFixture()

    await record(durationMs)

    expect(outcomes).toMatchObject([{ kind }])
  })

  it('triggers one warning haptic from 2:45', async () => {
    const { start, recorder, device } = await openRecordingFixture()
    await start()

    for (const elapsedMs of [164_900, 200, 1000, 1000]) {
      recorder.advance(elapsedMs)
    }

    expect(device.haptics.triggered).toEqual(['impact', 'warning'])
  })

  it('stops by itself and saves exactly 180 seconds', async () => {
    const { start, recorder, getRecaps } = await openRecordingFixture()
    await start()

    recorder.advance(190_000)

    await expect.poll(getRecaps).toMatchObject([{ durationSec: 180 }])
  })
})

describe('concurrent commands', () => {
  it('starts one recording for two start calls', async () => {
    const { start, device } = await openRecordingFixture()

    await Promise.all([start(), start()])

    expect(device.disk.files.size).toBe(1)
  })

  it('keeps the recap when Stop is followed by Stop and Discard', async () => {
    const { controller, start, recorder, outcomes } =
      await openRecordingFixture()
    await start()
    recorder.advance(10_000)

    await Promise.all([
      controller.stop(),
      controller.stop(),
      controller.discard(),
    ])

    expect(outcomes).toMatchObject([{ kind: 'saved' }])
  })

  it('releases the microphone when stopped during the start', async () => {
    const { controller, start, recorder } = await openRecordingFixture()

    await Promise.all([start(), controller.stop()])

    expect(recorder.state).toBe('idle')
  })

  it('records again after a stop during the start', async () => {
    const { controller, start, recorder } = await openRecordingFixture()

    await Promise.all([start(), controller.stop(), start()])

    expect(recorder.state).toBe('recording')
  })
})

describe('failures', () => {
  it('saves the audio before an interruption once', async () => {
    const { controller, start, recorder, outcomes } =
      await openRecordingFixture()
    await start()
    recorder.advance(40_000)

    recorder.interrupt()
    await controller.stop()

    expect(outcomes).toMatchObject([
      { kind: 'saved', durationSec: 40, stopReason: 'interrupted' },
    ])
  })

  it('keeps audio for which the recorder reported no progress', async () => {
    const { start, controller, recorder, device, getRecaps } =
      await openRecordingFixture()
    await start()
    const [audioPath = ''] = device.disk.files.keys()
    recorder.durationsMs.set(audioPath, 40_000)

    await controller.stop()

    expect(getRecaps()).toMatchObject([{ durationSec: 40 }])
  })

  it('keeps interrupted audio whose length cannot be measured', async () => {
    const { start, recorder, getRecaps } = await openRecordingFixture()
    await start()
    recorder.advance(40_000)
    recorder.durationsMs.clear()

    recorder.interrupt()

    await expect.poll(getRecaps).toMatchObject([{ durationSec: 40 }])
  })

  it('saves the audio when the recorder cannot resume', async () => {
    const { controller, start, recorder, getRecaps } =
      await openRecordingFixture()
    await start()
    recorder.advance(20_000)
    await controller.pause()
    recorder.resume = () => Promise.reject(new Error('session is inactive'))

    await controller.resume()

    expect(getRecaps()).toMatchObject([{ durationSec: 20 }])
  })

  it('reports a recorder that does not start', async () => {
    const { start, recorder, outcomes } = await openRecordingFixture()
    recorder.startError = new Error('microphone is busy')

    await start()

    expect(outcomes).toEqual([{ kind: 'startFailed' }])
  })

  it('does not start on a full disk', async () => {
    const { start, device, outcomes } = await openRecordingFixture()
    device.disk.isFull = true

    await start()

    expect(outcomes).toEqual([{ kind: 'storageFull' }])
  })

  it('stops and saves when free space runs low', async () => {
    const { start, recorder, device, outcomes } = await openRecordingFixture()
    await start()
    device.files.getFreeBytes = async () => 500_000

    recorder.advance(30_000)

    await expect
      .poll(() => outcomes)
      .toMatchObject([{ kind: 'saved', stopReason: 'storageFull' }])
  })

  it('reports a recorder that wrote no file', async () => {
    const { controller, start, recorder, device, outcomes } =
      await openRecordingFixture()
    await start()
    recorder.advance(12_000)
    device.disk.files.clear()

    await controller.stop()

    expect(outcomes).toMatchObject([{ kind: 'lost' }])
  })
})
