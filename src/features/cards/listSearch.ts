import { foldText } from '@/features/search/foldText'
import type { CardView, RecapView } from '@/services/records'

type Filter<Item> = (items: readonly Item[], query: string) => readonly Item[]

/** The filter keeps the items whose texts contain every word of the query. */
function createFilter<Item extends object>(
  listTexts: (item: Item) => (string | null)[]
): Filter<Item> {
  // The store replaces a record when it changes, so an entry never goes stale.
  const foldedTexts = new WeakMap<Item, string>()

  function getFoldedText(item: Item): string {
    const text = foldedTexts.get(item) ?? foldText(listTexts(item).join('\n'))
    foldedTexts.set(item, text)
    return text
  }

  return (items, query) => {
    const words = foldText(query).split(/\s+/).filter(Boolean)
    if (words.length === 0) return items
    return items.filter((item) => {
      const text = getFoldedText(item)
      return words.every((word) => text.includes(word))
    })
  }
}

export const filterCards = createFilter<CardView>((card) => [
  card.name,
  card.company,
])

export const filterRecaps = createFilter<RecapView>((recap) => [
  recap.vendorName,
  recap.event,
  recap.booth,
])

/** Returns `cards` with the most recently scanned first. */
export function sortCards(cards: Iterable<CardView>): CardView[] {
  return Array.from(cards, (card) => ({
    card,
    createdAtMs: Date.parse(card.createdAt),
  }))
    .sort((first, second) => second.createdAtMs - first.createdAtMs)
    .map(({ card }) => card)
}
