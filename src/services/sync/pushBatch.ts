import type { PushRequest } from '@/api/generated'
import { MAX_JSON_BODY_BYTES, MAX_PUSH_RECORD_COUNT } from '@/api/limits'

import { isItemEntry } from '../database/entry'
import type { Entry } from '../database/entry'
import type { RecordTable } from '../database/recordTable'

const MAX_BYTES_PER_CODE_UNIT = 3
// Far below the server's limit, so that a batch also meets the request timeout on a slow network.
const MAX_BATCH_BYTES = MAX_JSON_BODY_BYTES / 16

function buildChange(entry: Entry): object {
  if (entry.collection === 'settings') return { ...entry.change }
  const recapId = isItemEntry(entry) ? entry.row.recapId : undefined
  return { ...entry.change, id: entry.id, recapId }
}

/** An item waits until the server has its recap. A rejected change waits for the user. */
function isPushable(table: RecordTable, entry: Entry): boolean {
  if (!entry.change || entry.rejection) return false
  return (
    !isItemEntry(entry) || !table.getEntry('recaps', entry.row.recapId)?.isNew
  )
}

/** Returns the entries for the next push: at least one, unless none is pushable. */
export function selectPushBatch(table: RecordTable): Entry[] {
  const batch: Entry[] = []
  let sizeBytes = 0
  for (const entry of table.getUnsentEntries()) {
    if (!isPushable(table, entry)) continue
    sizeBytes +=
      JSON.stringify(buildChange(entry)).length * MAX_BYTES_PER_CODE_UNIT
    if (sizeBytes > MAX_BATCH_BYTES && batch.length > 0) break
    batch.push(entry)
    if (batch.length === MAX_PUSH_RECORD_COUNT) break
  }
  return batch
}

export function buildPushRequest(batch: readonly Entry[]): PushRequest {
  const buildChanges = (collection: Entry['collection']): object[] =>
    batch.filter((entry) => entry.collection === collection).map(buildChange)
  return {
    recaps: buildChanges('recaps'),
    highlights: buildChanges('highlights'),
    actionItems: buildChanges('actionItems'),
    cards: buildChanges('cards'),
    settings: buildChanges('settings')[0],
    confirmedIds: batch.filter(({ isNew }) => !isNew).map(({ id }) => id),
  } as PushRequest
}
