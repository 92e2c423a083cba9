import { describe, expect, it } from 'vitest'

import { createFakeDevice } from '@test/fakes'

import { createPlayback } from './playback'

const AUDIO_PATH = 'recap.aac'

function createTestPlayback(loadPath = async () => AUDIO_PATH) {
  const { player, disk } = createFakeDevice()
  disk.writeFile(AUDIO_PATH)
  return { player, playback: createPlayback(player, loadPath) }
}

describe('createPlayback', () => {
  it('resumes where it was paused', async () => {
    const { player, playback } = createTestPlayback()
    await playback.play()
    player.advance(7000)
    await playback.pause()

    await playback.play()

    expect(player.playback?.positionMs).toBe(7000)
  })

  it('returns to the start at the end of the audio', async () => {
    const { player, playback } = createTestPlayback()
    await playback.play()
    player.advance(7000)

    player.finish()

    expect(playback.store.getState()).toMatchObject({
      phase: 'paused',
      positionMs: 0,
    })
  })

  it('starts at the position and speed that were set while paused', async () => {
    const { player, playback } = createTestPlayback()
    await playback.seek(12_000)
    await playback.cycleSpeed()

    await playback.play()

    expect(player.playback).toMatchObject({ positionMs: 12_000, speed: 1.5 })
  })

  it('does not start if it was paused during the download', async () => {
    const download = Promise.withResolvers<string>()
    const { player, playback } = createTestPlayback(() => download.promise)
    const playing = playback.play()

    await playback.pause()
    download.resolve(AUDIO_PATH)
    await playing

    expect(player.playback).toBeNull()
  })

  it('leaves another playback of the same player running', async () => {
    const { player, playback } = createTestPlayback()
    await playback.play()

    await createPlayback(player, async () => AUDIO_PATH).pause()

    expect(player.playback).not.toBeNull()
  })

  it('reports a file that the player rejects', async () => {
    const { playback } = createTestPlayback(async () => 'missing.aac')

    await playback.play()

    expect(playback.store.getState()).toMatchObject({
      phase: 'paused',
      failure: 'playing',
    })
  })
})
