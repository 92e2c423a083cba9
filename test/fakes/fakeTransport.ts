import axios, { AxiosError } from 'axios'
import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios'

export interface FakeResponse {
  status: number
  body?: unknown
  /** How long the response takes to arrive. A request with a shorter timeout fails. */
  durationMs?: number
}

/** `drop` fails the request as a broken connection does. */
export type FakeOutcome = FakeResponse | 'drop'

export interface FakeHost {
  handleRequest(request: {
    method: string
    url: URL
    body: unknown
    accessToken: string | undefined
  }): Promise<FakeOutcome>
  handleSocket(socket: FakeSocket): void
}

const hosts = new Map<string, FakeHost>()

export class FakeSocket {
  onopen: (() => void) | null = null
  onmessage: ((event: { data: string }) => void) | null = null
  onclose: ((event: { code: number }) => void) | null = null
  /** Set by the host, to receive what the app sends. */
  onClientMessage: ((message: string) => void) | null = null
  isClosed = false

  constructor(url: string) {
    queueMicrotask(() => hosts.get(new URL(url).host)?.handleSocket(this))
  }

  send(message: string): void {
    this.onClientMessage?.(message)
  }

  close(code = 1000): void {
    this.isClosed = true
    this.onclose?.({ code })
  }
}

async function waitForTransfer(
  durationMs: number,
  config: InternalAxiosRequestConfig
): Promise<void> {
  const timeoutMs = config.timeout || Infinity
  await new Promise((resolve) =>
    setTimeout(resolve, Math.min(durationMs, timeoutMs))
  )
  if (durationMs > timeoutMs) {
    throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config)
  }
}

async function sendToHost(
  config: InternalAxiosRequestConfig
): Promise<AxiosResponse> {
  const url = new URL(config.url ?? '')
  const outcome = await hosts.get(url.host)?.handleRequest({
    method: (config.method ?? 'get').toUpperCase(),
    url,
    body:
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    accessToken: config.headers.Authorization?.toString().replace(
      'Bearer ',
      ''
    ),
  })
  if (!outcome || outcome === 'drop') {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
  }
  const { status, body, durationMs } = outcome
  if (durationMs) await waitForTransfer(durationMs, config)
  const data = ArrayBuffer.isView(body) ? body : JSON.stringify(body)
  const response = { status, statusText: '', data, headers: {}, config }
  if (config.validateStatus?.(status) === false) {
    throw new AxiosError('Request failed', undefined, config, null, response)
  }
  return response
}

/** Replaces axios's network adapter and the WebSocket class, and returns the host's URL. */
export function registerFakeHost(host: FakeHost): string {
  const hostName = `api-${hosts.size}.invalid`
  hosts.set(hostName, host)
  axios.defaults.adapter = sendToHost
  Object.assign(globalThis, { WebSocket: FakeSocket })
  return `https://${hostName}`
}
