import { describe, expect, it } from 'vitest'

import { openRecordingFixture } from '@test/recordingFixture'

describe('recovery', () => {
  it('turns the file of a killed app into one queued recap', async () => {
    const { controller, start, recorder, relaunch, getRecaps } =
      await openRecordingFixture()
    await start()
    recorder.advance(70_000, 0.4)
    await controller.updateDetails({
      vendorOrBooth: 'b-214',
      chosenLanguage: 'fr',
    })
    const nextController = await relaunch()

    await Promise.all([nextController.recover(), nextController.recover()])

    expect(getRecaps()).toMatchObject([
      {
        status: 'queued',
        durationSec: 70,
        booth: 'B-214',
        language: 'fr',
        waveformLevels: [40],
      },
    ])
  })

  it('reports an undecodable file once', async () => {
    const { start, recorder, relaunch } = await openRecordingFixture()
    await start()
    recorder.advance(71_000)
    recorder.durationsMs.clear()
    const nextController = await relaunch()

    const actual = [
      await nextController.recover(),
      await nextController.recover(),
    ]

    expect(actual).toEqual([[{ kind: 'lost' }], []])
  })

  it('leaves the recording in progress alone', async () => {
    const { controller, start, recorder } = await openRecordingFixture()
    await start()
    recorder.advance(21_000)

    expect(await controller.recover()).toEqual([])
  })

  it.each(['stop', 'discard'] as const)(
    'finds nothing after %s',
    async (command) => {
      const { controller, start, recorder, relaunch } =
        await openRecordingFixture()
      await start()
      recorder.advance(20_000)
      await controller[command]()

      const nextController = await relaunch()

      expect(await nextController.recover()).toEqual([])
    }
  )

  it('saves a recording whose save failed, also after a later recording', async () => {
    const { controller, start, record, recorder, device, getRecaps } =
      await openRecordingFixture()
    await start()
    recorder.advance(33_000)
    device.disk.isFull = true
    await controller.stop()
    device.disk.isFull = false
    await record(11_000)

    await controller.recover()

    const actual = getRecaps().map(({ durationSec }) => durationSec)
    expect(actual.sort()).toEqual([11, 33])
  })

  it('keeps the audio while the save keeps failing', async () => {
    const { controller, start, recorder, device } = await openRecordingFixture()
    await start()
    recorder.advance(33_000)
    device.disk.isFull = true
    await controller.stop()

    await controller.recover()

    expect(device.disk.files.size).toBe(1)
  })
})
