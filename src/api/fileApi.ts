import type { DeviceServices } from '@/device'

import { reportRequestError } from './apiClient'
import type { Authorize } from './apiClient'
import { zStoredMedia } from './generated/zod.gen'
import { parseJson } from './parseJson'
import {
  createInvalidResponseError,
  createNetworkError,
  createResponseError,
} from './requestError'

/** The API calls that move files, which the device streams. Each rejects with a `RequestError`. */
export interface FileApi {
  /** Returns the size in bytes that the server stored. */
  uploadMedia(key: string, path: string): Promise<number>
  downloadMedia(key: string, path: string): Promise<void>
  downloadExport(path: string): Promise<void>
}

interface FileRequest {
  method: 'GET' | 'PUT'
  route: '/media/{key}' | '/export'
  key?: string
  path: string
}

export function createFileApi(
  device: DeviceServices,
  authorize: Authorize
): FileApi {
  function sendFile(
    { method, route, key = '', path }: FileRequest,
    accessToken: string
  ): Promise<{ status: number; body?: string }> {
    const url = device.config.apiUrl + route.replace('{key}', key)
    const headers = { Authorization: `Bearer ${accessToken}` }
    return method === 'GET'
      ? device.transfer.download({ url, path, headers })
      : device.transfer.upload({
          url,
          path,
          headers: { ...headers, 'Content-Type': 'application/octet-stream' },
        })
  }

  function transferFile(request: FileRequest): Promise<unknown> {
    return authorize(async (accessToken) => {
      const response = await sendFile(request, accessToken).catch(() => {
        throw createNetworkError()
      })
      const body = parseJson(response.body)
      if (response.status === 200) return body

      const error = createResponseError(response.status, body)
      const { method, route } = request
      reportRequestError(device, { method, route }, error)
      throw error
    })
  }

  return {
    async uploadMedia(key, path) {
      const route = '/media/{key}'
      const body = await transferFile({ method: 'PUT', route, key, path })
      const storedMedia = zStoredMedia.safeParse(body).data
      if (!storedMedia) throw createInvalidResponseError()
      return storedMedia.size
    },
    async downloadMedia(key, path) {
      await transferFile({ method: 'GET', route: '/media/{key}', key, path })
    },
    async downloadExport(path) {
      await transferFile({ method: 'GET', route: '/export', path })
    },
  }
}
