import { z } from 'zod'

import { createAdaptiveTimeout } from './adaptiveTimeout'
import { pullChanges, pushChanges } from './generated'
import type { PushRequest } from './generated'
import type { Client } from './generated/client'
import { zChangePage, zPushResponse, zRecapResult } from './generated/zod.gen'

const zRows = z.array(z.looseObject({ id: z.string() }))
const zResult = zRecapResult.extend({ record: z.unknown().optional() })
const zResults = z.array(zResult)

const zUncheckedPage = zChangePage.extend({
  recaps: zRows,
  highlights: zRows,
  actionItems: zRows,
  cards: zRows,
  settings: z.unknown().optional(),
})

const zUncheckedPushResponse = zPushResponse.extend({
  recaps: zResults,
  highlights: zResults,
  actionItems: zResults,
  cards: zResults,
  settings: zResult.omit({ id: true }).optional(),
})

export type UncheckedPage = z.infer<typeof zUncheckedPage>
export type UncheckedPushResponse = z.infer<typeof zUncheckedPushResponse>

/** The caller validates each row of a response, so that an invalid one blocks no other. */
export interface SyncApi {
  pullPage(since: string | undefined): Promise<UncheckedPage>
  pushBatch(body: PushRequest): Promise<UncheckedPushResponse>
}

export function createSyncApi(client: Client): SyncApi {
  const runPull = createAdaptiveTimeout()
  const runPush = createAdaptiveTimeout()
  return {
    pullPage: (since) =>
      runPull(async (timeout) => {
        const { data } = await pullChanges({
          client,
          query: { since },
          timeout,
          responseValidator: async (page) => zUncheckedPage.parse(page),
        })
        return data
      }),
    pushBatch: (body) =>
      runPush(async (timeout) => {
        const { data } = await pushChanges({
          client,
          body,
          timeout,
          responseValidator: async (response) =>
            zUncheckedPushResponse.parse(response),
        })
        return data
      }),
  }
}
