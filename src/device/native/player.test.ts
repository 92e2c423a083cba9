import { createFakeSound } from '@test/nativeLibraries/sound'
import pLimit from 'p-limit'
import { beforeEach, expect, it, vi } from 'vitest'

import { createPlayer } from './player'

vi.mock(
  '@dr.pogodin/react-native-fs',
  () => import('@test/nativeLibraries/fileSystem')
)

const listener = { onProgress() {}, onEnd() {} }
let sound
let player

beforeEach(() => {
  sound = createFakeSound()
  player = createPlayer(sound, pLimit(1))
})

it('starts at the given position', async () => {
  await player.play('a.aac', { positionMs: 21_000, speed: 1 }, listener)

  expect(sound.seekToPlayer).toHaveBeenCalledWith(21_000)
})

it('sets the speed after the start, which resets it on Android', async () => {
  await player.play('a.aac', { positionMs: 0, speed: 1.5 }, listener)

  expect(sound.setPlaybackSpeed).toHaveBeenCalledAfter(sound.startPlayer)
})

it('listens before the start, since iOS drops a timer that has no listener', async () => {
  await player.play('a.aac', { positionMs: 0, speed: 1 }, listener)

  expect(sound.addPlayBackListener).toHaveBeenCalledBefore(sound.startPlayer)
})

it('reports no position from before the initial seek', async () => {
  const onProgress = vi.fn()
  sound.startPlayer.mockImplementation(async () =>
    sound.addPlayBackListener.mock.lastCall[0]({ currentPosition: 0 })
  )

  await player.play(
    'a.aac',
    { positionMs: 21_000, speed: 1 },
    { ...listener, onProgress }
  )

  expect(onProgress).not.toHaveBeenCalled()
})

it('ignores a seek once playback has ended', async () => {
  await player.play('a.aac', { positionMs: 0, speed: 1 }, listener)
  sound.addPlaybackEndListener.mock.lastCall[0]()

  await player.seek(5000)

  expect(sound.seekToPlayer).not.toHaveBeenCalled()
})

it('stops a playback that is still starting', async () => {
  player.play('a.aac', { positionMs: 0, speed: 1 }, listener)

  await player.stop()

  expect(sound.stopPlayer).toHaveBeenCalledAfter(sound.startPlayer)
})
