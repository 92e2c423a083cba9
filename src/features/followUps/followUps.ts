import type { ActionItem } from '@/api/generated'
import { resolveDueDayKey } from '@/features/recaps/dueDate'
import type { RecordLoader } from '@/features/recaps/useDerivedRecords'
import { foldText } from '@/features/search/foldText'
import type { RecapView, RecordState } from '@/services/records'
import { mapInTimeSlices } from '@/services/scheduling/timeSlices'

export interface FollowUp {
  item: ActionItem
  recap: RecapView
}

export interface VendorGroup {
  /** The vendor's newest recap that has an open item. */
  recap: RecapView
  followUps: FollowUp[]
}

export interface FollowUps {
  /** Groups and their items are ordered by due date, and then newest first. */
  groups: VendorGroup[]
  /** The most recently changed first, so that a mistaken tick is easy to find. */
  done: FollowUp[]
}

/** Sorts after every day key. */
const UNDATED = '~'

/** Returns null if there are no action items at all. */
export function countOpenActionItems({ recaps }: RecordState): number | null {
  let openCount: number | null = null
  for (const { actionItems } of recaps.values()) {
    for (const { done } of actionItems) {
      openCount = (openCount ?? 0) + (done ? 0 : 1)
    }
  }
  return openCount
}

/** Case, accents, spaces and punctuation do not tell vendors apart. An unnamed one stays alone. */
function getVendorKey({ id, vendorName }: RecapView): string {
  return foldText(vendorName ?? '').replace(/[\s.,'-]/g, '') || `recap ${id}`
}

function groupBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>()
  for (const item of items) {
    const key = getKey(item)
    const group = groups.get(key)
    if (group) group.push(item)
    else groups.set(key, [item])
  }
  return groups
}

/** A stable sort by `getKey`. It needs no comparator, which is slow without a JIT. */
function sortByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string
): Item[] {
  const groups = groupBy(items, getKey)
  return [...groups.keys()].sort().flatMap((key) => groups.get(key) ?? [])
}

/** The loader caches due dates, since parsing thousands of hints takes seconds on a phone. */
export function createFollowUpLoader(): RecordLoader<FollowUps> {
  const dueKeysByHint = new Map<string, string>()

  function getDueKey({ item, recap }: FollowUp): string {
    const hint = `${recap.dayKey} ${item.dueHint}`
    const dueKey =
      dueKeysByHint.get(hint) ??
      resolveDueDayKey(item.dueHint, recap.dayKey) ??
      UNDATED
    dueKeysByHint.set(hint, dueKey)
    return dueKey
  }

  return async ({ recapIds, recaps }) => {
    const followUps = recapIds
      .flatMap((id) => recaps.get(id) ?? [])
      .flatMap((recap) => recap.actionItems.map((item) => ({ item, recap })))
    const open = await mapInTimeSlices(
      followUps.filter(({ item }) => !item.done),
      (followUp) => ({
        ...followUp,
        dueKey: getDueKey(followUp),
        vendorKey: getVendorKey(followUp.recap),
      })
    )
    const groups = [
      ...groupBy(open, ({ vendorKey }) => vendorKey).values(),
    ].map((group) => ({
      recap: group[0]!.recap,
      followUps: sortByKey(group, ({ dueKey }) => dueKey),
    }))
    const done = followUps.filter(({ item }) => item.done)

    return {
      groups: sortByKey(groups, (group) => group.followUps[0]!.dueKey),
      done: sortByKey(done.reverse(), ({ item }) =>
        new Date(item.updatedAt).toISOString()
      ).reverse(),
    }
  }
}
