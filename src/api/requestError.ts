import { zError } from './generated/zod.gen'

interface RequestFailure {
  code: string
  message: string
  status?: number
  retryAt?: string
  isTimeout?: boolean
}

/** A failed API call. Screens translate `code` and fall back to `message`. */
export class RequestError extends Error {
  override readonly name = 'RequestError'
  /** An API error code, or `network` when no response arrived before the timeout. */
  readonly code: string
  /** The HTTP status, or null when no response arrived. */
  readonly status: number | null
  /** With status 429, the earliest time at which the request can succeed. */
  readonly retryAt: string | null
  readonly isTimeout: boolean

  constructor({ code, message, status, retryAt, isTimeout }: RequestFailure) {
    super(message)
    this.code = code
    this.status = status ?? null
    this.retryAt = retryAt ?? null
    this.isTimeout = isTimeout ?? false
  }
}

export function createNetworkError(isTimeout = false): RequestError {
  return new RequestError({
    isTimeout,
    code: 'network',
    message: 'Can’t reach Boothnote. Check your connection and try again.',
  })
}

/** A `body` that is not the API's error format, as from a proxy, gives the code `unavailable`. */
export function createResponseError(
  status: number,
  body: unknown
): RequestError {
  const failure = zError.safeParse(body).data ?? {
    code: 'unavailable',
    message: 'Boothnote is unavailable right now. Try again in a moment.',
  }
  return new RequestError({ ...failure, status })
}

/** For a response with a success status that the API did not write, such as a captive portal's. */
export function createInvalidResponseError(): RequestError {
  return createResponseError(200, null)
}

/** Wraps a failure of the phone itself, such as a full disk, with the code `internal`. */
export function toRequestError(error: unknown): RequestError {
  return error instanceof RequestError
    ? error
    : new RequestError({
        code: 'internal',
        message: 'Something went wrong. Try again.',
      })
}
