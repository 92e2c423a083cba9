import { afterEach, describe, expect, it, vi } from 'vitest'

import { buildRecap } from '@test/builders'
import { buildFailure } from '@test/fakes'
import { serveSummaries } from '@test/fakes/fakeSummaries'
import { openTestAccount } from '@test/openTestAccount'

import { deliverSummary } from './delivery'
import type { SummaryTarget } from './delivery'

const TARGET = { dayKey: '2026-04-16', recipient: 'meera@example.com' }

async function openSender() {
  const testAccount = await openTestAccount({
    recaps: [buildRecap({ id: 'gems' })],
    isOnline: true,
  })
  const summaries = serveSummaries(testAccount.api)
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
  vi.setTimerTickMode('nextTimerAsync')

  const deliver = (target: Partial<SummaryTarget> = {}) =>
    deliverSummary(testAccount.account, { ...TARGET, ...target })

  async function deliverWithoutResponse() {
    summaries.droppedResponseCount = Infinity
    const outcome = await deliver()
    summaries.droppedResponseCount = 0
    return outcome
  }

  return { ...testAccount, summaries, deliver, deliverWithoutResponse }
}

afterEach(() => {
  vi.useRealTimers()
})

describe('deliverSummary', () => {
  it.each(['sent', 'failed'] as const)(
    'reports the status %s',
    async (expected) => {
      const { summaries, deliver } = await openSender()
      summaries.nextStatus = expected

      expect(await deliver()).toEqual({ type: expected })
    }
  )

  it('pushes local edits before it requests the summary', async () => {
    const { account, api, device, deliver } = await openSender()
    device.network.setOnline(false)
    await account.database.updateRecap('gems', { vendorName: 'Kandara' })
    let actual: unknown
    api.handle('POST /summaries', () => {
      actual = api.rows.recaps.get('gems')?.vendorName
      return buildFailure(409, 'no_recaps')
    })
    device.network.setOnline(true)

    await deliver().catch(() => undefined)

    expect(actual).toBe('Kandara')
  })

  it('requests no summary if the synchronization fails', async () => {
    const { api, summaries, deliver } = await openSender()
    api.handle('GET /sync', () => 'drop')

    await expect(deliver()).rejects.toMatchObject({ code: 'network' })
    expect(summaries.rows.size).toBe(0)
  })

  it('rejects with the refusal of the server', async () => {
    const { api, deliver } = await openSender()
    api.handle('POST /summaries', () => buildFailure(429, 'summary_limit'))

    await expect(deliver()).rejects.toMatchObject({ code: 'summary_limit' })
  })

  it('repeats a request whose response was lost with the same id', async () => {
    const { summaries, deliver } = await openSender()
    summaries.droppedResponseCount = 2

    expect(await deliver()).toEqual({ type: 'sent' })
    expect(summaries.rows.size).toBe(1)
  })

  it('reports unconfirmed when no response arrives', async () => {
    const { deliverWithoutResponse } = await openSender()

    expect(await deliverWithoutResponse()).toEqual({ type: 'unconfirmed' })
  })

  it('sends nothing more after an unconfirmed attempt that was delivered', async () => {
    const { summaries, deliver, deliverWithoutResponse } = await openSender()
    await deliverWithoutResponse()
    summaries.runJobs()

    expect(await deliver()).toMatchObject({ type: 'alreadySent' })
    expect(summaries.rows.size).toBe(1)
  })

  it('sends again after an unconfirmed attempt that failed', async () => {
    const { summaries, deliver, deliverWithoutResponse } = await openSender()
    await deliverWithoutResponse()
    summaries.nextStatus = 'failed'
    summaries.runJobs()
    summaries.nextStatus = 'sent'

    expect(await deliver()).toEqual({ type: 'sent' })
  })

  it.each([{ dayKey: '2026-04-15' }, { recipient: 'ravi@example.com' }])(
    'uses a new id after an unconfirmed attempt and the change %j',
    async (change) => {
      const { summaries, deliver, deliverWithoutResponse } = await openSender()
      await deliverWithoutResponse()

      await deliver(change)

      expect([...summaries.rows.values()]).toMatchObject([TARGET, change])
    }
  )

  it.each(['sent', 'failed'] as const)(
    'uses a new id after a summary that is %s',
    async (status) => {
      const { summaries, deliver } = await openSender()
      summaries.nextStatus = status
      await deliver()

      await deliver()

      expect(summaries.rows.size).toBe(2)
    }
  )

  it('keeps polling through a long outage', async () => {
    const { api, summaries, deliver } = await openSender()
    api.handle('GET /summaries/{id}', ({ params: { id = '' } }) => {
      if (api.getRequests('GET /summaries/{id}').length < 20) return 'drop'
      summaries.runJobs()
      return { status: 200, body: summaries.rows.get(id) }
    })

    expect(await deliver()).toEqual({ type: 'sent' })
  })

  it('stops polling when the session closes', async () => {
    const { api, session, deliver } = await openSender()
    api.handle('GET /summaries/{id}', () => {
      session.close()
      return 'drop'
    })

    expect(await deliver()).toEqual({ type: 'unconfirmed' })
  })
})
