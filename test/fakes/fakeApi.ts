import type {
  Credentials,
  PushRequest,
  RefreshTokenRequest,
  Session,
} from '@/api/generated'

import type { FakeDevice } from './fakeDevice'
import { createFakeRows } from './fakeRows'
import type { RowUpdates } from './fakeRows'
import { registerFakeHost } from './fakeTransport'
import type { FakeOutcome, FakeResponse, FakeSocket } from './fakeTransport'

export const TEST_CREDENTIALS = {
  email: 'buyer@example.com',
  password: 'test-password',
}

export interface FakeRequest {
  body: unknown
  /** Path and query parameters. */
  params: Record<string, string | undefined>
}

/** Returning undefined leaves the request to the default handler, which `runDefault` also runs. */
type Handler = (
  request: FakeRequest,
  runDefault: () => FakeResponse
) => FakeOutcome | undefined | Promise<FakeOutcome | undefined>

type DefaultHandler = (request: FakeRequest) => FakeResponse

export function buildFailure(
  status: number,
  code: string,
  details: { message?: string; retryAt?: string } = {}
): FakeResponse {
  return { status, body: { code, message: `Failed with ${code}.`, ...details } }
}

/** Returns an operation name such as `POST /recaps/{id}/process`, and its parameters. */
function parseOperation(method: string, url: URL) {
  const params: FakeRequest['params'] = Object.fromEntries(url.searchParams)
  const [, resource = '', value] = url.pathname.split('/')
  if (!value || resource === 'auth') {
    return { operation: `${method} ${url.pathname}`, params }
  }
  const name = resource === 'media' ? 'key' : 'id'
  const route = url.pathname.replace(
    `/${resource}/${value}`,
    `/${resource}/{${name}}`
  )
  return {
    operation: `${method} ${route}`,
    params: { ...params, [name]: value },
  }
}

/** Points `device` at a new in-memory API, which is reachable while the device is online. */
export function createFakeApi(device: FakeDevice) {
  const { rows, updateRows, pushRows, pullRows } = createFakeRows()
  const handlers = new Map<string, Handler>()
  const requests: (FakeRequest & { operation: string })[] = []
  const sockets: FakeSocket[] = []
  const accessTokens = new Set<string | undefined>()
  // The tokens of the newest session, which is the only open one.
  const refreshTokens = new Set<string>()
  let user = { id: 'user-buyer', email: TEST_CREDENTIALS.email }
  let tokenCount = 0

  function issueTokens(): FakeResponse {
    tokenCount += 1
    accessTokens.add(`access-${tokenCount}`)
    refreshTokens.add(`refresh-${tokenCount}`)
    const session: Session = {
      accessToken: `access-${tokenCount}`,
      refreshToken: `refresh-${tokenCount}`,
      user: { ...user, ...rows.settings, createdAt: rows.settings.updatedAt },
    }
    return { status: 200, body: session }
  }

  function openSession({ body }: FakeRequest): FakeResponse {
    const { email } = body as Credentials
    user = { id: `user-${email.split('@')[0]}`, email }
    refreshTokens.clear()
    return issueTokens()
  }

  function isSessionOpen({ body }: FakeRequest): boolean {
    return refreshTokens.has((body as RefreshTokenRequest).refreshToken)
  }

  function endSession(): FakeResponse {
    refreshTokens.clear()
    accessTokens.clear()
    return { status: 204 }
  }

  function sendToSockets(type: 'changed' | 'heartbeat'): void {
    for (const socket of sockets) {
      if (!socket.isClosed)
        socket.onmessage?.({ data: JSON.stringify({ type }) })
    }
  }

  const defaultHandlers: Record<string, DefaultHandler> = {
    'POST /auth/sign-in': (request) =>
      (request.body as Credentials).password === TEST_CREDENTIALS.password
        ? openSession(request)
        : buildFailure(401, 'invalid_credentials'),
    'POST /auth/sign-up': (request) => {
      const { preferredLanguage = 'en' } = request.body as {
        preferredLanguage?: string
      }
      updateRows({ settings: { preferredLanguage } })
      return openSession(request)
    },
    'POST /auth/password-reset': () => ({ status: 204 }),
    'POST /auth/password-reset/confirm': openSession,
    'POST /auth/refresh': (request) =>
      isSessionOpen(request)
        ? issueTokens()
        : buildFailure(401, 'session_expired'),
    'POST /auth/sign-out': (request) =>
      isSessionOpen(request) ? endSession() : { status: 204 },
    'DELETE /account': endSession,
    'GET /sync': ({ params }) => ({
      status: 200,
      body: pullRows(params.since),
    }),
    'POST /sync': ({ body }) => ({
      status: 200,
      body: pushRows(body as PushRequest),
    }),
    'PUT /media/{key}': ({ body, params: { key = '' } }) => {
      const [id = ''] = key.split('.')
      if (rows.cards.has(id))
        updateRows({ cards: [{ id, imageRemoteKey: key }] })
      else updateRows({ recaps: [{ id, audioRemoteKey: key }] })
      return { status: 200, body: { size: (body as Uint8Array).length } }
    },
    'GET /media/{key}': () => ({ status: 200, body: Buffer.alloc(1000) }),
    'GET /export': () => ({ status: 200, body: Buffer.alloc(1000) }),
    'POST /recaps/{id}/process': ({ params: { id = '' } }) => {
      const cleared = { failedStep: null, errorCode: null, errorMessage: null }
      updateRows({ recaps: [{ id, status: 'transcribing', ...cleared }] })
      return { status: 202, body: rows.recaps.get(id) }
    },
    'POST /cards/{id}/process': ({ params: { id = '' } }) => {
      const cleared = { errorCode: null, errorMessage: null }
      updateRows({ cards: [{ id, status: 'reading', ...cleared }] })
      return { status: 202, body: rows.cards.get(id) }
    },
  }

  device.config.apiUrl = registerFakeHost({
    async handleRequest({ method, url, body, accessToken }) {
      if (!device.network.isOnline) return 'drop'
      const { operation, params } = parseOperation(method, url)
      if (
        !url.pathname.startsWith('/auth/') &&
        !accessTokens.has(accessToken)
      ) {
        return buildFailure(401, 'unauthorized')
      }
      requests.push({ operation, body, params })
      const runDefault = () =>
        defaultHandlers[operation]?.({ body, params }) ??
        buildFailure(404, 'not_found')
      const handler = handlers.get(operation)
      return (await handler?.({ body, params }, runDefault)) ?? runDefault()
    },
    handleSocket(socket) {
      if (!device.network.isOnline) return socket.close(1006)
      socket.onClientMessage = (message) => {
        if (!accessTokens.has(JSON.parse(message).token))
          return socket.close(4401)
        sockets.push(socket)
        socket.onmessage?.({ data: JSON.stringify({ type: 'changed' }) })
      }
      socket.onopen?.()
    },
  })

  return {
    rows,
    /** Every socket whose token was accepted, oldest first. */
    sockets,
    sendToSockets,
    /** Answers an operation such as `POST /summaries`, replacing any earlier handler. */
    handle(operation: string, handler: Handler): void {
      handlers.set(operation, handler)
    },
    /** Lists the requests that reached the API and were authorized. */
    getRequests: (operation: string): FakeRequest[] =>
      requests.filter((request) => request.operation === operation),
    /** Changes rows as a worker or another phone does, and notifies the app. */
    publish(updates: RowUpdates): void {
      updateRows(updates)
      sendToSockets('changed')
    },
    expireAccessTokens: (): void => accessTokens.clear(),
    expireSession(): void {
      endSession()
      sendToSockets('changed')
    },
  }
}

export type FakeApi = ReturnType<typeof createFakeApi>
