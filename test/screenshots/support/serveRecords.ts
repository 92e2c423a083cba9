import { readFile } from 'node:fs/promises'

import type { Page, Request } from '@playwright/test'

import type { ChangePage, PushRequest, Settings } from '@/api/generated'

const COLLECTIONS = ['recaps', 'highlights', 'actionItems', 'cards'] as const

export interface ServedRecords extends Partial<
  Pick<ChangePage, (typeof COLLECTIONS)[number]>
> {
  settings?: Partial<Settings>
  /** Card images by `imageRemoteKey`. */
  images?: Record<string, Buffer>
}

/** Answers sync and media requests with `records`, so that a screenshot can show any status. */
export async function serveRecords(
  page: Page,
  records: ServedRecords,
  now: Date
) {
  const serverTime = now.toISOString()
  const settings: Settings = {
    preferredLanguage: 'hi',
    defaultRecipient: null,
    currentEvent: null,
    updatedAt: serverTime,
    ...records.settings,
  }

  function buildPage(isFirstPage: boolean) {
    const collections = COLLECTIONS.map((name) => [
      name,
      (isFirstPage && records[name]) || [],
    ])
    return {
      ...Object.fromEntries(collections),
      settings: isFirstPage ? settings : undefined,
      cursor: serverTime,
      hasMore: false,
      remainingRecapCount: 0,
      serverTime,
    }
  }

  function buildPushResponse(request: PushRequest) {
    const collections = COLLECTIONS.map((name) => [
      name,
      (request[name] ?? []).map((change) => {
        const stored = records[name]?.find(({ id }) => id === change.id)
        return {
          id: change.id,
          outcome: 'applied',
          record: stored && Object.assign(stored, change),
        }
      }),
    ])
    return {
      ...Object.fromEntries(collections),
      settings: request.settings && {
        outcome: 'applied',
        record: Object.assign(settings, request.settings),
      },
      serverTime,
    }
  }

  function routeWhileOnline(
    pattern: string,
    buildResponse: (request: Request) => object | Promise<object>
  ) {
    return page.route(pattern, async (route) => {
      const isAirplaneMode = await page.evaluate(
        () => window.previewControls.phone.getState().isAirplaneMode
      )
      await (isAirplaneMode
        ? route.abort()
        : route.fulfill(await buildResponse(route.request())))
    })
  }

  await routeWhileOnline('**/api/sync*', (request) => ({
    json:
      request.method() === 'GET'
        ? buildPage(!request.url().includes('since='))
        : buildPushResponse(request.postDataJSON()),
  }))
  await routeWhileOnline('**/api/media/*', async (request) => {
    const key = request.url().split('/').at(-1)!
    const samplePath = key.endsWith('.jpg')
      ? 'dev/assets/sample-card.jpg'
      : 'dev/assets/sample-recap.m4a'
    return { body: records.images?.[key] ?? (await readFile(samplePath)) }
  })
}
