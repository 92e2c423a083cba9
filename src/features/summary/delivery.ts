import { nanoid } from 'nanoid'
import { z } from 'zod'

import { getSummary, sendSummary } from '@/api/generated'
import type { SummaryEmail, SummaryRequest } from '@/api/generated'
import { toRequestError } from '@/api/requestError'
import type { AccountServices } from '@/services/types'

const REQUEST_INTERVAL_MS = 700
const MAX_ATTEMPT_COUNT = 3

export type SummaryTarget = Omit<SummaryRequest, 'id'>

export type DeliveryOutcome =
  | { type: 'sent' | 'failed' | 'unconfirmed' }
  /** An earlier attempt, whose outcome was unknown, had been delivered. */
  | { type: 'alreadySent'; sentAt: string }

/** True if the request may or may not have taken effect, and a repetition can succeed. */
function isTransientFailure(error: unknown): boolean {
  const { code, status } = toRequestError(error)
  return code === 'network' || code === 'unavailable' || (status ?? 0) >= 500
}

function waitForInterval(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, REQUEST_INTERVAL_MS))
}

async function retryRequest<Result>(
  sendRequest: () => Promise<Result>,
  maxAttemptCount = MAX_ATTEMPT_COUNT
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await sendRequest()
    } catch (error) {
      if (!isTransientFailure(error) || attemptCount >= maxAttemptCount) {
        throw error
      }
    }
    await waitForInterval()
  }
}

/** Polls until the status is `sent` or `failed`, however long the network is down. */
async function waitForCompletion(
  { apiClient }: AccountServices,
  summary: SummaryEmail
): Promise<SummaryEmail> {
  let latest = summary
  while (latest.status === 'sending') {
    await waitForInterval()
    const response = await retryRequest(
      () => getSummary({ client: apiClient, path: { id: summary.id } }),
      Infinity
    )
    latest = response.data
  }
  return latest
}

async function requestDelivery(
  account: AccountServices,
  target: SummaryTarget
): Promise<DeliveryOutcome> {
  const { apiClient, localValues } = account
  // The id is stored until its outcome is known, so that no repetition sends a second email.
  const idKey = `summaryId/${target.dayKey}/${target.recipient}`
  const storedId = z.string().safeParse(await localValues.getValue(idKey)).data
  const body = { ...target, id: storedId ?? nanoid() }
  await localValues.setValue(idKey, body.id)

  let accepted: SummaryEmail | undefined
  let completed: SummaryEmail
  try {
    const response = await retryRequest(() =>
      sendSummary({ client: apiClient, body })
    )
    accepted = response.data
    completed = await waitForCompletion(account, accepted)
    await localValues.removeValue(idKey)
  } catch (error) {
    if (accepted || isTransientFailure(error)) return { type: 'unconfirmed' }
    throw error
  }

  const isEarlierOutcome = storedId && accepted.status !== 'sending'
  if (!isEarlierOutcome) {
    return { type: completed.status === 'sent' ? 'sent' : 'failed' }
  }
  return completed.sentAt
    ? { type: 'alreadySent', sentAt: completed.sentAt }
    : requestDelivery(account, target)
}

/**
 * Synchronizes, so that the email has the phone's latest edits, and then sends the summary.
 * Rejects only if this call sent nothing.
 */
export async function deliverSummary(
  account: AccountServices,
  target: SummaryTarget
): Promise<DeliveryOutcome> {
  await retryRequest(() => account.sync.synchronize())
  return requestDelivery(account, target)
}
