import type { ComponentType, Ref } from 'react'

// Every `path` parameter is relative to the app's private directory. Absolute paths are never
// stored, because iOS moves that directory on each update.

export interface FileEntry {
  name: string
  sizeBytes: number
  modifiedAtMs: number
}

export interface FileStore {
  /** Returns a URI that `Image` can display. */
  getUri(path: string): Promise<string>
  /** Returns null if the file does not exist. */
  getSize(path: string): Promise<number | null>
  /** Lists the files directly inside `directory`; a missing directory is empty. */
  listFiles(directory: string): Promise<FileEntry[]>
  /** Creates the destination's directory and replaces an existing file. */
  move(sourcePath: string, destinationPath: string): Promise<void>
  /** Removes a file or a whole directory; a missing path is not an error. */
  remove(path: string): Promise<void>
  getFreeBytes(): Promise<number>
}

export interface TransferRequest {
  url: string
  path: string
  headers: Record<string, string>
}

/** Both methods resolve for any HTTP status, and reject on a transport failure or a stall. */
export interface FileTransfer {
  upload(request: TransferRequest): Promise<{ status: number; body: string }>
  /** Creates `path` only when the status is 200. */
  download(request: TransferRequest): Promise<{ status: number }>
}

export interface RecorderListener {
  /** Called about every 80 ms. `durationMs` excludes pauses; `level` runs from 0 to 1. */
  onProgress(progress: { durationMs: number; level: number }): void
  /** Capture cannot continue, as on a phone call. The caller must still call `stop`. */
  onInterruption(): void
}

export interface VoiceRecorder {
  /** The extension of the container that `start` writes, without the dot. */
  fileExtension: string
  /** Creates the directory of `path` and keeps the screen awake until `stop`. */
  start(path: string, listener: RecorderListener): Promise<void>
  pause(): Promise<void>
  resume(): Promise<void>
  /** Never rejects: the file holds whatever audio was written. */
  stop(): Promise<void>
  /** Returns the playable length of a recording, or null if it is missing or undecodable. */
  measureDurationMs(path: string): Promise<number | null>
}

export interface PlayerListener {
  onProgress(positionMs: number): void
  onEnd(): void
}

export interface AudioPlayer {
  /** Replaces any current playback. Pausing is `stop` followed by `play` at the same position. */
  play(
    path: string,
    options: { positionMs: number; speed: number },
    listener: PlayerListener
  ): Promise<void>
  /** `seek`, `setSpeed` and `stop` do nothing while no file is playing. */
  seek(positionMs: number): Promise<void>
  setSpeed(speed: number): Promise<void>
  stop(): Promise<void>
}

export interface CameraHandle {
  /** Returns the URI of a temporary JPEG, for `PhotoTools.crop`. */
  capturePhoto(): Promise<string>
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>
  isActive: boolean
  isFlashOn: boolean
  /** `capturePhoto` works from this call on. */
  onReady(): void
  /** The phone has no back camera, or it failed to start. */
  onUnavailable(): void
}

/** Fills its parent. Mount it only with camera permission. */
export type CameraView = ComponentType<CameraViewProps>

export interface CropLabels {
  title: string
  confirm: string
  cancel: string
}

export interface PhotoTools {
  /** Returns the URI of a temporary copy, or null if the user cancels. */
  pickFromLibrary(): Promise<string | null>
  /**
   * Opens the cropper, writes a JPEG to `path` and removes the file at `sourceUri`. Resolves false
   * if the user cancels, and rejects if the source is not an image.
   */
  crop(sourceUri: string, path: string, labels: CropLabels): Promise<boolean>
}
