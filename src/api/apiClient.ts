import { AxiosError, isAxiosError } from 'axios'
import { ZodError } from 'zod'

import type { DeviceServices } from '@/device'

import { createClient } from './generated/client'
import type { Client, RequestOptions } from './generated/client'
import {
  createInvalidResponseError,
  createNetworkError,
  createResponseError,
  RequestError,
} from './requestError'

export const REQUEST_TIMEOUT_MS = 10_000

/** Runs `sendRequest` with an access token, and once more with a new one after a 401. */
export type Authorize = <T>(
  sendRequest: (accessToken: string) => Promise<T>
) => Promise<T>

type ApiDevice = Pick<DeviceServices, 'config' | 'crashReporter'>

/** Reports failed responses, except the 401 that every token expiry causes. */
export function reportRequestError(
  device: ApiDevice,
  request: { method: string; route: string },
  { status }: RequestError
): void {
  if (status === null || status === 401) return
  device.crashReporter.reportApiFailure({ ...request, status })
}

// An axios error holds the request's body and token, so it never leaves this module.
function convertError(error: unknown): RequestError {
  if (error instanceof RequestError) return error
  if (error instanceof ZodError) return createInvalidResponseError()
  if (!isAxiosError(error)) return createNetworkError()
  // React Native reports a connection that breaks mid-response with status 0.
  return error.response && error.response.status >= 300
    ? createResponseError(error.response.status, error.response.data)
    : createNetworkError(error.code === AxiosError.ECONNABORTED)
}

/** Creates a client for the generated SDK. Without `authorize` it serves public routes only. */
export function createApiClient(
  device: ApiDevice,
  authorize?: Authorize
): Client {
  const client = createClient({
    baseURL: device.config.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    throwOnError: true,
  })

  function createMethod(method: 'GET' | 'POST' | 'DELETE'): Client['get'] {
    const sendOperation = (options: RequestOptions) => {
      async function sendRequest(accessToken?: string) {
        try {
          const response = await client.request({
            ...options,
            method,
            auth: accessToken,
          })
          // An operation without a body has no schema that would refuse a captive portal's page.
          if (!options.responseType && response.status !== 204) {
            throw createInvalidResponseError()
          }
          return response
        } catch (cause) {
          const error = convertError(cause)
          reportRequestError(device, { method, route: options.url }, error)
          throw error
        }
      }
      return authorize ? authorize(sendRequest) : sendRequest()
    }
    return sendOperation as Client['get']
  }

  return {
    ...client,
    get: createMethod('GET'),
    post: createMethod('POST'),
    delete: createMethod('DELETE'),
  }
}
