import type { Recap } from '@/api/generated'
import { foldText } from '@/features/search/foldText'

/** Returns the distinct event names of `recaps`, most recent first, each in its latest spelling. */
export function listEvents(
  recaps: Iterable<Pick<Recap, 'event' | 'recordedAt'>>
): string[] {
  const latestTimesMs = new Map<string, number>()
  for (const { event, recordedAt } of recaps) {
    if (!event) continue
    latestTimesMs.set(
      event,
      Math.max(Date.parse(recordedAt), latestTimesMs.get(event) ?? 0)
    )
  }

  const namesByFoldedName = new Map<string, string>()
  for (const [name] of [...latestTimesMs].sort((a, b) => b[1] - a[1])) {
    const foldedName = foldText(name)
    if (!namesByFoldedName.has(foldedName))
      namesByFoldedName.set(foldedName, name)
  }
  return [...namesByFoldedName.values()]
}

export function filterEvents(
  events: readonly string[],
  query: string
): string[] {
  const foldedQuery = foldText(query.trim())
  return events.filter((event) => foldText(event).includes(foldedQuery))
}

/** Collapses white space, and returns null for a blank `text`. */
export function normalizeEventName(text: string): string | null {
  return text.replace(/\s+/g, ' ').trim() || null
}
