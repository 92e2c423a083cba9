import type { SummaryEmail, SummaryRequest } from '@/api/generated'

import type { FakeApi } from './fakeApi'

interface FakeSummaries {
  /** One entry for each distinct request id, oldest first. */
  rows: Map<string, SummaryEmail>
  /** The status that a poll gives to a summary that is `sending`. */
  nextStatus: SummaryEmail['status']
  /** How many of the next `POST` requests are stored but not answered. */
  droppedResponseCount: number
  /** Gives `nextStatus` to every summary that is `sending`, as the server's job does. */
  runJobs(): void
}

const SENT_AT = new Date(2020, 2, 10, 12, 5).toISOString()

/** Adds the summary routes to `api`. As on the server, a repeated id returns the stored row. */
export function serveSummaries(api: FakeApi): FakeSummaries {
  const summaries: FakeSummaries = {
    rows: new Map(),
    nextStatus: 'sent',
    droppedResponseCount: 0,
    runJobs() {
      for (const row of summaries.rows.values()) {
        if (row.status !== 'sending') continue
        row.status = summaries.nextStatus
        row.sentAt = row.status === 'sent' ? SENT_AT : null
      }
    },
  }

  api.handle('POST /summaries', ({ body }) => {
    const request = body as SummaryRequest
    const row = summaries.rows.get(request.id) ?? {
      ...request,
      recapIds: [],
      status: 'sending',
      sentAt: null,
    }
    summaries.rows.set(row.id, row)
    if (summaries.droppedResponseCount === 0) return { status: 202, body: row }
    summaries.droppedResponseCount -= 1
    return 'drop'
  })
  api.handle('GET /summaries/{id}', ({ params: { id = '' } }) => {
    summaries.runJobs()
    return { status: 200, body: summaries.rows.get(id) }
  })
  return summaries
}
