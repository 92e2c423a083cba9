import {
  downloadFile,
  fileContents,
  stopDownload,
} from '@test/nativeLibraries/fileSystem'
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'

import { transfer } from './transfer'

vi.mock(
  '@dr.pogodin/react-native-fs',
  () => import('@test/nativeLibraries/fileSystem')
)

const request = {
  url: 'https://api.example/media/a.aac',
  path: 'a.aac',
  headers: {},
}

beforeEach(() => {
  vi.useFakeTimers()
  fileContents.clear()
})

afterEach(() => {
  vi.useRealTimers()
  vi.unstubAllGlobals()
})

describe('upload', () => {
  async function startUpload() {
    const xhr = {
      open: vi.fn(),
      setRequestHeader: vi.fn(),
      send: vi.fn(),
      abort: vi.fn(),
      upload: {},
    }
    vi.stubGlobal('XMLHttpRequest', function () {
      return xhr
    })
    fileContents.set('/documents/a.aac', 'audio')
    const outcome = transfer.upload(request).catch((error) => error)
    await vi.advanceTimersByTimeAsync(0)
    return { xhr, outcome }
  }

  it('sends the file by its URI', async () => {
    const { xhr } = await startUpload()

    expect(xhr.send).toHaveBeenCalledWith({ uri: 'file:///documents/a.aac' })
  })

  it('resolves with an error status', async () => {
    const { xhr, outcome } = await startUpload()

    Object.assign(xhr, { status: 429, responseText: '{}' }).onload()

    expect(await outcome).toEqual({ status: 429, body: '{}' })
  })

  it('gives up after 30 seconds without progress', async () => {
    const { outcome } = await startUpload()

    await vi.advanceTimersByTimeAsync(30_000)

    expect((await outcome).message).toContain('no progress')
  })

  it('continues while a slow upload makes progress', async () => {
    const { xhr } = await startUpload()

    await vi.advanceTimersByTimeAsync(20_000)
    xhr.upload.onprogress()
    await vi.advanceTimersByTimeAsync(20_000)

    expect(xhr.abort).not.toHaveBeenCalled()
  })

  it('rejects a missing file', async () => {
    await expect(transfer.upload(request)).rejects.toThrow('No file to upload')
  })
})

describe('download', () => {
  function answerDownload(promise) {
    downloadFile.mockImplementation(({ toFile }) => {
      fileContents.set(toFile, 'body')
      return { jobId: 7, promise }
    })
  }

  it('stores the body of a 200 response', async () => {
    answerDownload(Promise.resolve({ statusCode: 200 }))

    await transfer.download(request)

    expect([...fileContents]).toEqual([['/documents/a.aac', 'body']])
  })

  it('leaves no file after a 401 response', async () => {
    answerDownload(Promise.resolve({ statusCode: 401 }))

    await transfer.download(request)

    expect(fileContents.size).toBe(0)
  })

  it('stops a download that never settles', async () => {
    answerDownload(new Promise(() => {}))

    transfer.download(request).catch(() => {})
    await vi.advanceTimersByTimeAsync(30_000)

    expect(stopDownload).toHaveBeenCalledWith(7)
  })
})
