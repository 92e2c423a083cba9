import { useEffect, useImperativeHandle } from 'react'

import type {
  AudioPlayer,
  CameraView,
  CameraViewProps,
  PhotoTools,
  PlayerListener,
  RecorderListener,
  VoiceRecorder,
} from '@/device'

import type { FakeDisk } from './fakeStorage'

export interface FakeRecorder extends VoiceRecorder {
  state: 'idle' | 'recording' | 'paused'
  /** While set, `start` rejects with it. */
  startError: Error | null
  /** What `measureDurationMs` returns for each path; a file without an entry is undecodable. */
  durationsMs: Map<string, number>
  /** Adds audio to the recording and reports progress once. Does nothing unless recording. */
  advance(elapsedMs: number, level?: number): void
  interrupt(): void
}

export function createFakeRecorder(disk: FakeDisk): FakeRecorder {
  let active: { path: string; listener: RecorderListener } | null = null
  const recorder: FakeRecorder = {
    fileExtension: 'aac',
    state: 'idle',
    startError: null,
    durationsMs: new Map(),
    async start(path, listener) {
      if (recorder.startError) throw recorder.startError
      disk.writeFile(path)
      active = { path, listener }
      recorder.state = 'recording'
    },
    async pause() {
      recorder.state = 'paused'
    },
    async resume() {
      recorder.state = 'recording'
    },
    async stop() {
      active = null
      recorder.state = 'idle'
    },
    measureDurationMs: async (path) =>
      disk.files.has(path) ? (recorder.durationsMs.get(path) ?? null) : null,
    advance(elapsedMs, level = 0.5) {
      if (!active || recorder.state !== 'recording') return
      const { path, listener } = active
      const durationMs = (recorder.durationsMs.get(path) ?? 0) + elapsedMs
      recorder.durationsMs.set(path, durationMs)
      listener.onProgress({ durationMs, level })
    },
    interrupt: () => active?.listener.onInterruption(),
  }
  return recorder
}

export interface FakePlayer extends AudioPlayer {
  /** Null while no file is playing. */
  playback: { path: string; positionMs: number; speed: number } | null
  advance(elapsedMs: number): void
  finish(): void
}

export function createFakePlayer(disk: FakeDisk): FakePlayer {
  let activeListener: PlayerListener | null = null
  const player: FakePlayer = {
    playback: null,
    async play(path, options, listener) {
      if (!disk.files.has(path)) {
        throw new Error(`ENOENT: ${path} does not exist`)
      }
      player.playback = { path, ...options }
      activeListener = listener
    },
    async seek(positionMs) {
      if (player.playback) player.playback.positionMs = positionMs
    },
    async setSpeed(speed) {
      if (player.playback) player.playback.speed = speed
    },
    async stop() {
      player.playback = null
    },
    advance(elapsedMs) {
      if (!player.playback) return
      player.playback.positionMs += elapsedMs
      activeListener?.onProgress(player.playback.positionMs)
    },
    finish() {
      player.playback = null
      activeListener?.onEnd()
    },
  }
  return player
}

export interface FakePhotos extends PhotoTools {
  pickOutcome: 'picked' | 'cancelled'
  cropOutcome: 'cropped' | 'cancelled' | 'notAnImage'
}

export function createFakePhotos(disk: FakeDisk): FakePhotos {
  const photos: FakePhotos = {
    pickOutcome: 'picked',
    cropOutcome: 'cropped',
    pickFromLibrary: async () =>
      photos.pickOutcome === 'picked' ? 'file:///tmp/picked.jpg' : null,
    async crop(sourceUri, path) {
      if (photos.cropOutcome === 'notAnImage') {
        throw new Error(`${sourceUri} is not an image`)
      }
      if (photos.cropOutcome === 'cancelled') return false
      disk.writeFile(path)
      return true
    },
  }
  return photos
}

export interface FakeCamera {
  isAvailable: boolean
  /** While set, `capturePhoto` rejects with it. */
  captureError: Error | null
  captures: { isFlashOn: boolean }[]
}

export function createFakeCameraView(camera: FakeCamera): CameraView {
  return function FakeCameraView(props: CameraViewProps) {
    const { ref, isFlashOn, onReady, onUnavailable } = props
    useImperativeHandle(ref, () => ({
      async capturePhoto() {
        if (camera.captureError) throw camera.captureError
        camera.captures.push({ isFlashOn })
        return 'file:///tmp/captured.jpg'
      },
    }))
    useEffect(() => {
      if (camera.isAvailable) onReady()
      else onUnavailable()
    }, [onReady, onUnavailable])
    return null
  }
}
