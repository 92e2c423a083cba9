import type {
  ActionItem,
  Card,
  ChangePage,
  Highlight,
  PushRequest,
  PushResponse,
  Recap,
  Settings,
} from '@/api/generated'
import { INITIAL_CARD, INITIAL_RECAP } from '@/services/database/initialRows'

import {
  buildActionItem,
  buildCard,
  buildHighlight,
  buildRecap,
  buildSettings,
} from '../builders'

type RowUpdate<Row> = Partial<Row> & { id: string }

export interface RowUpdates {
  recaps?: readonly RowUpdate<Recap>[]
  highlights?: readonly RowUpdate<Highlight>[]
  actionItems?: readonly RowUpdate<ActionItem>[]
  cards?: readonly RowUpdate<Card>[]
  settings?: Partial<Settings>
}

/** The fake API's tables. Every pushed change is applied; conflicts need the real server. */
export function createFakeRows() {
  const rows = {
    recaps: new Map<string, Recap>(),
    highlights: new Map<string, Highlight>(),
    actionItems: new Map<string, ActionItem>(),
    cards: new Map<string, Card>(),
    settings: buildSettings(),
  }
  const versions = new WeakMap<object, number>()
  let lastVersion = 0

  function stampRow<Row extends object>(row: Row): Row {
    lastVersion += 1
    versions.set(row, lastVersion)
    return row
  }

  function mergeRows<Row extends object>(
    table: Map<string, Row>,
    updates: readonly RowUpdate<Row>[] = [],
    buildRow: (update: RowUpdate<Row>) => Row
  ) {
    return updates.map((update) => {
      const storedRow = table.get(update.id) ?? buildRow(update)
      const record = stampRow({ ...storedRow, ...update })
      table.set(update.id, record)
      return { id: update.id, outcome: 'applied' as const, record }
    })
  }

  function updateRows(updates: RowUpdates): PushResponse {
    if (updates.settings) {
      rows.settings = stampRow({ ...rows.settings, ...updates.settings })
    }
    return {
      recaps: mergeRows(rows.recaps, updates.recaps, buildRecap),
      highlights: mergeRows(
        rows.highlights,
        updates.highlights,
        buildHighlight
      ),
      actionItems: mergeRows(
        rows.actionItems,
        updates.actionItems,
        buildActionItem
      ),
      cards: mergeRows(rows.cards, updates.cards, buildCard),
      settings: updates.settings && {
        outcome: 'applied',
        record: rows.settings,
      },
      serverTime: new Date().toISOString(),
    }
  }

  function pushRows(request: PushRequest): PushResponse {
    return updateRows({
      ...request,
      recaps: request.recaps?.map((change) =>
        rows.recaps.has(change.id) ? change : { ...INITIAL_RECAP, ...change }
      ),
      highlights: request.highlights?.map((change) => ({
        ...(!rows.highlights.has(change.id) && { sourceQuote: null }),
        ...change,
        amountVerified: true,
      })),
      cards: request.cards?.map((change) =>
        rows.cards.has(change.id) ? change : { ...INITIAL_CARD, ...change }
      ),
    })
  }

  function pullRows(since = '0'): ChangePage {
    const isChanged = (row: object) => (versions.get(row) ?? 0) > Number(since)
    return {
      recaps: [...rows.recaps.values()].filter(isChanged),
      highlights: [...rows.highlights.values()].filter(isChanged),
      actionItems: [...rows.actionItems.values()].filter(isChanged),
      cards: [...rows.cards.values()].filter(isChanged),
      settings: isChanged(rows.settings) ? rows.settings : undefined,
      cursor: String(lastVersion),
      hasMore: false,
      remainingRecapCount: 0,
      serverTime: new Date().toISOString(),
    }
  }

  return { rows, updateRows, pushRows, pullRows }
}
