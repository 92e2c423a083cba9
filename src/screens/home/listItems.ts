import type { RecordState } from '@/services/records'

/** Items hold ids only, so a change within a recap leaves the list's data unchanged. */
export type ListItem =
  { type: 'day'; id: string } | { type: 'recap'; id: string }

/** Inserts a `day` item, whose id is the `dayKey`, before each day's first recap. */
export function buildListItems(
  recapIds: RecordState['recapIds'],
  recaps: RecordState['recaps']
): ListItem[] {
  const items: ListItem[] = []
  let previousDayKey: string | undefined
  for (const id of recapIds) {
    const dayKey = recaps.get(id)?.dayKey
    if (dayKey !== undefined && dayKey !== previousDayKey) {
      items.push({ type: 'day', id: dayKey })
      previousDayKey = dayKey
    }
    items.push({ type: 'recap', id })
  }
  return items
}
