import type { AudioPlayer } from '@/device'

import { files } from './files'

export function createPlayer(): AudioPlayer {
  const audio = new Audio()
  return {
    async play(path, { positionMs, speed }, listener) {
      audio.src = await files.getUri(path)
      audio.currentTime = positionMs / 1000
      audio.playbackRate = speed
      audio.ontimeupdate = () => listener.onProgress(audio.currentTime * 1000)
      audio.onended = () => listener.onEnd()
      await audio.play()
    },
    async seek(positionMs) {
      audio.currentTime = positionMs / 1000
    },
    async setSpeed(speed) {
      audio.playbackRate = speed
    },
    async stop() {
      audio.ontimeupdate = null
      audio.onended = null
      audio.pause()
    },
  }
}
