import {
  buildFailure,
  createFakeApi,
  createFakeDevice,
  TEST_CREDENTIALS,
} from '@test/fakes'
import { openTestAccount } from '@test/openTestAccount'
import { describe, expect, it } from 'vitest'

import { createApiClient } from './apiClient'
import { getSummary, signIn } from './generated'
import { RequestError } from './requestError'

function createSignInAttempt() {
  const device = createFakeDevice()
  const api = createFakeApi(device)
  const client = createApiClient(device)
  const sendRequest = () =>
    signIn({ client, body: TEST_CREDENTIALS }).catch((error: unknown) => error)
  return { device, api, client, sendRequest }
}

describe('the API client', () => {
  it('throws the code, message, status and retryAt of a failure', async () => {
    const { api, sendRequest } = createSignInAttempt()
    const details = { message: 'Wait.', retryAt: '2027-04-16T02:30:00Z' }
    api.handle('POST /auth/sign-in', () =>
      buildFailure(429, 'too_many_attempts', details)
    )

    const actual = await sendRequest()

    expect(actual).toBeInstanceOf(RequestError)
    expect(actual).toMatchObject({
      code: 'too_many_attempts',
      status: 429,
      ...details,
    })
  })

  it('throws `network` when no response arrives', async () => {
    const { device, sendRequest } = createSignInAttempt()
    device.network.setOnline(false)

    expect(await sendRequest()).toMatchObject({ code: 'network', status: null })
  })

  it.each([200, 502])(
    'throws `unavailable` for a foreign body with status %i',
    async (status) => {
      const { api, sendRequest } = createSignInAttempt()
      api.handle('POST /auth/sign-in', () => ({ status, body: '<html>' }))

      expect(await sendRequest()).toMatchObject({ code: 'unavailable', status })
    }
  )

  it('gives each request a timeout of 10 seconds', async () => {
    const { client } = createSignInAttempt()

    const response = await signIn({ client, body: TEST_CREDENTIALS })

    expect(response.config.timeout).toBe(10_000)
  })

  it('reports a failure by its route template alone', async () => {
    const { account, api, device } = await openTestAccount({ isOnline: true })
    api.handle('GET /summaries/{id}', () => buildFailure(500, 'internal'))

    const request = getSummary({
      client: account.apiClient,
      path: { id: 'private' },
    })

    await expect(request).rejects.toThrow()
    expect(device.crashReporter.apiFailures).toEqual([
      { method: 'GET', route: '/summaries/{id}', status: 500 },
    ])
  })

  it('does not report a missing network', async () => {
    const { device, sendRequest } = createSignInAttempt()
    device.network.setOnline(false)

    await sendRequest()

    expect(device.crashReporter.apiFailures).toEqual([])
  })
})
