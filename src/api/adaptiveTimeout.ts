import { REQUEST_TIMEOUT_MS } from './apiClient'
import { RequestError } from './requestError'

const MAX_TIMEOUT_MS = 80_000

type RunWithTimeout = <T>(
  sendRequest: (timeoutMs: number) => Promise<T>
) => Promise<T>

/**
 * For a large request that is repeated until it succeeds, which a fixed timeout could prevent on a
 * slow network. Each timeout doubles the next one, and a fast response resets it.
 */
export function createAdaptiveTimeout(): RunWithTimeout {
  let timeoutMs = REQUEST_TIMEOUT_MS
  return async (sendRequest) => {
    const startMs = Date.now()
    try {
      const response = await sendRequest(timeoutMs)
      if (Date.now() - startMs < REQUEST_TIMEOUT_MS / 2) {
        timeoutMs = REQUEST_TIMEOUT_MS
      }
      return response
    } catch (error) {
      if (error instanceof RequestError && error.isTimeout) {
        timeoutMs = Math.min(timeoutMs * 2, MAX_TIMEOUT_MS)
      }
      throw error
    }
  }
}
