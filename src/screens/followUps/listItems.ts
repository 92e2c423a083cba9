import type { FollowUp, FollowUps } from '@/features/followUps/followUps'
import type { RecapView } from '@/services/records'

export interface FollowUpListItem extends FollowUp {
  type: 'followUp'
  id: string
  /** The item is not from the recap that its group's header shows. */
  isFromOtherRecap: boolean
  isFirst: boolean
  isLast: boolean
}

export type ListItem =
  | { type: 'vendor'; id: string; recap: RecapView }
  | { type: 'doneHeader'; id: string; count: number }
  | FollowUpListItem

/** Flattens the cards into rows, so that a card of any length is virtualized. */
export function buildListItems(
  { groups, done }: FollowUps,
  isDoneShown: boolean
): ListItem[] {
  const items = groups.flatMap(({ recap, followUps }): ListItem[] => [
    { type: 'vendor', id: recap.id, recap },
    ...buildRows(followUps, recap),
  ])
  if (done.length === 0) return items
  return items.concat(
    { type: 'doneHeader', id: 'done', count: done.length },
    isDoneShown ? buildRows(done, null) : []
  )
}

function buildRows(
  followUps: FollowUp[],
  headerRecap: RecapView | null
): ListItem[] {
  return followUps.map(({ item, recap }, index) => ({
    type: 'followUp',
    id: item.id,
    item,
    recap,
    isFromOtherRecap: recap !== headerRecap,
    isFirst: index === 0 && headerRecap === null,
    isLast: index === followUps.length - 1,
  }))
}
