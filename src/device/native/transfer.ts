import {
  CachesDirectoryPath,
  downloadFile,
  stopDownload,
} from '@dr.pogodin/react-native-fs'
import { nanoid } from 'nanoid'

import type { FileTransfer, TransferRequest } from '@/device'

import { files, importFile, removeIfExists, toFileUri } from './files'

// A slow transfer is allowed any total time; only one that makes no progress is given up.
const STALL_TIMEOUT_MS = 30_000

/** Runs a transfer, and aborts it when it stops calling `reportProgress`. */
async function abortOnStall<Result>(
  startTransfer: (reportProgress: () => void) => {
    result: Promise<Result>
    abort(): void
  }
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined
  try {
    return await new Promise<Result>((resolve, reject) => {
      function restartTimer(): void {
        clearTimeout(timer)
        timer = setTimeout(() => {
          reject(
            new Error(`Transfer made no progress for ${STALL_TIMEOUT_MS} ms`)
          )
          transfer.abort()
        }, STALL_TIMEOUT_MS)
      }
      const transfer = startTransfer(restartTimer)
      transfer.result.then(resolve, reject)
      restartTimer()
    })
  } finally {
    clearTimeout(timer)
  }
}

async function upload({
  url,
  path,
  headers,
}: TransferRequest): ReturnType<FileTransfer['upload']> {
  // iOS emits no event at all for a missing file.
  if ((await files.getSize(path)) === null) {
    throw new Error(`No file to upload at path "${path}"`)
  }
  return abortOnStall((reportProgress) => {
    const request = new XMLHttpRequest()
    request.open('PUT', url)
    // Android refuses a file body without a content type.
    const allHeaders = {
      'Content-Type': 'application/octet-stream',
      ...headers,
    }
    for (const [name, value] of Object.entries(allHeaders)) {
      request.setRequestHeader(name, value)
    }
    request.upload.onprogress = reportProgress
    const result = new Promise<{ status: number; body: string }>(
      (resolve, reject) => {
        request.onload = () =>
          resolve({ status: request.status, body: request.responseText })
        request.onerror = request.ontimeout = () =>
          reject(new Error('Upload failed in transport'))
      }
    )
    request.send({ uri: toFileUri(path) })
    return { result, abort: () => request.abort() }
  })
}

async function download({
  url,
  path,
  headers,
}: TransferRequest): ReturnType<FileTransfer['download']> {
  // Android leaves partial files and error bodies at the destination.
  const temporaryPath = `${CachesDirectoryPath}/download-${nanoid()}`
  try {
    const { statusCode } = await abortOnStall((reportProgress) => {
      const { jobId, promise } = downloadFile({
        fromUrl: url,
        toFile: temporaryPath,
        headers,
        progress: reportProgress,
        progressInterval: 1000,
      })
      return { result: promise, abort: () => stopDownload(jobId) }
    })
    if (statusCode === 200) await importFile(temporaryPath, path)
    return { status: statusCode }
  } finally {
    await removeIfExists(temporaryPath)
  }
}

export const transfer: FileTransfer = { upload, download }
