import { buildRecap } from '@test/builders'
import { openTestAccount } from '@test/openTestAccount'
import { advanceTime, enableFakeTimers, getRecap } from '@test/recordHelpers'
import { describe, expect, it } from 'vitest'

enableFakeTimers()

async function openIdleAccount() {
  const recaps = [buildRecap({ id: 'a', status: 'transcribing' })]
  const phone = await openTestAccount({ recaps, isOnline: true })
  await advanceTime()
  return phone
}

describe('the notification socket', () => {
  it('stays open while heartbeats arrive, and pulls for none of them', async () => {
    const { api } = await openIdleAccount()
    const pullCount = api.getRequests('GET /sync').length
    const socket = api.sockets.at(-1)

    for (let index = 0; index < 5; index += 1) {
      await advanceTime(25_000)
      api.sendToSockets('heartbeat')
    }

    expect(socket?.isClosed).toBe(false)
    expect(api.getRequests('GET /sync')).toHaveLength(pullCount)
  })

  it('is replaced when heartbeats stop', async () => {
    const { api } = await openIdleAccount()
    const silentSocket = api.sockets.at(-1)

    await advanceTime(61_000)

    expect(silentSocket?.isClosed).toBe(true)
    expect(api.sockets.at(-1)?.isClosed).toBe(false)
  })

  it('pulls what it missed after reconnecting', async () => {
    const phone = await openIdleAccount()
    phone.api.sockets.at(-1)?.close(1006)
    phone.api.publish({ recaps: [{ id: 'a', status: 'ready' }] })

    await advanceTime(1000)

    expect(getRecap(phone, 'a')?.status).toBe('ready')
  })

  it('reconnects with a new token after the server refuses its token', async () => {
    const { api } = await openIdleAccount()
    api.expireAccessTokens()

    api.sockets.at(-1)?.close(4401)
    await advanceTime(1000)

    expect(api.sockets.at(-1)?.isClosed).toBe(false)
  })
})
