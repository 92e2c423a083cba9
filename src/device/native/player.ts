import type { LimitFunction } from 'p-limit'
import type { Sound } from 'react-native-nitro-sound'

import type { AudioPlayer } from '@/device'

import { toAbsolutePath } from './files'

export function createPlayer(
  sound: typeof Sound,
  enqueue: LimitFunction
): AudioPlayer {
  // The library rejects a seek without a player.
  let isPlaying = false

  async function stop(): Promise<void> {
    if (!isPlaying) return
    isPlaying = false
    sound.removePlayBackListener()
    sound.removePlaybackEndListener()
    await sound.stopPlayer()
  }

  function enqueueIfPlaying(operation: () => Promise<unknown>): Promise<void> {
    return enqueue(async () => {
      if (isPlaying) await operation()
    })
  }

  return {
    play: (path, { positionMs, speed }, listener) =>
      enqueue(async () => {
        await stop()
        let hasSeeked = false
        // iOS ends its progress timer for good if the first tick finds no listener.
        sound.addPlayBackListener(({ currentPosition }) => {
          if (hasSeeked) listener.onProgress(currentPosition)
        })
        sound.addPlaybackEndListener(() => {
          void enqueue(stop)
          listener.onEnd()
        })
        await sound.startPlayer(toAbsolutePath(path))
        isPlaying = true
        if (positionMs > 0) await sound.seekToPlayer(positionMs)
        hasSeeked = true
        // Android resets the speed on every start.
        await sound.setPlaybackSpeed(speed)
      }),
    seek: (positionMs) =>
      enqueueIfPlaying(() => sound.seekToPlayer(positionMs)),
    setSpeed: (speed) => enqueueIfPlaying(() => sound.setPlaybackSpeed(speed)),
    stop: () => enqueue(stop),
  }
}
