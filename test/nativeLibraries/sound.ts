import { vi } from 'vitest'

/** Stands in for an instance of react-native-nitro-sound. */
export function createFakeSound() {
  const resolveCall = () => vi.fn(async () => '')
  return {
    startRecorder: resolveCall(),
    pauseRecorder: resolveCall(),
    resumeRecorder: resolveCall(),
    stopRecorder: resolveCall(),
    startPlayer: resolveCall(),
    stopPlayer: resolveCall(),
    seekToPlayer: resolveCall(),
    setPlaybackSpeed: resolveCall(),
    setSubscriptionDuration: vi.fn(),
    addRecordBackListener: vi.fn(),
    removeRecordBackListener: vi.fn(),
    addPlayBackListener: vi.fn(),
    removePlayBackListener: vi.fn(),
    addPlaybackEndListener: vi.fn(),
    removePlaybackEndListener: vi.fn(),
  }
}
