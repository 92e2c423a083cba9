import { describe, expect, it } from 'vitest'

import type { SyncState } from '@/services/types'

import { getSyncStatus, summarizeUnsent } from './syncStatus'

const FAILURE = { code: 'unavailable', message: 'Unavailable.' }
const SYNCED: SyncState = {
  isOnline: true,
  isSyncing: false,
  lastSyncedAt: '2027-03-10T14:40:00Z',
  lastFailure: null,
  progress: null,
}

describe('summarizeUnsent', () => {
  it.each([
    [{ recaps: 0, cards: 0, settings: 0 }, null],
    [
      { recaps: 2, cards: 0, settings: 0 },
      { kind: 'recaps', count: 2 },
    ],
    [
      { recaps: 0, cards: 1, settings: 0 },
      { kind: 'cards', count: 1 },
    ],
    [
      { recaps: 2, cards: 1, settings: 1 },
      { kind: 'changes', count: 4 },
    ],
  ])('summarizes %j', (counts, expected) => {
    expect(summarizeUnsent(counts)).toEqual(expected)
  })
})

describe('getSyncStatus', () => {
  it.each<[string, Partial<SyncState>]>([
    ['synced', {}],
    ['starting', { lastSyncedAt: null }],
    ['failed', { lastFailure: FAILURE }],
    ['offline', { isOnline: false, lastFailure: FAILURE }],
    [
      'downloading',
      {
        isSyncing: true,
        progress: { loadedRecapCount: 1, totalRecapCount: 9 },
      },
    ],
  ])('is %s for %j', (expected, state) => {
    expect(getSyncStatus({ ...SYNCED, ...state }, false, null).kind).toBe(
      expected
    )
  })

  it('is not synced while a change is unsent', () => {
    expect(getSyncStatus(SYNCED, true, null).kind).toBe('sending')
  })

  it('reports why an upload is delayed', () => {
    expect(getSyncStatus(SYNCED, true, FAILURE)).toEqual({
      kind: 'failed',
      failure: FAILURE,
    })
  })
})
