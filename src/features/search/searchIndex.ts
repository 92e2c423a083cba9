import type { SourceRecords } from '@/features/recaps/useDerivedRecords'
import type { CardView, RecapView } from '@/services/records'
import { mapInTimeSlices } from '@/services/scheduling/timeSlices'

import { foldText } from './foldText'

export interface SearchDocument {
  recap: RecapView
  cards: CardView[]
  /** Every searched text, folded. Lines keep a match from spanning two fields. */
  foldedText: string
}

export interface SearchIndex {
  /** Returns a document for each recap, newest first. Only changed recaps are folded again. */
  loadDocuments(records: SourceRecords): Promise<SearchDocument[]>
}

/** Lists the texts that a result's excerpt can come from, the most readable first. */
export function listExcerptTexts({
  recap,
  cards,
}: Omit<SearchDocument, 'foldedText'>): string[] {
  const texts = new Set([
    recap.transcriptEnglish,
    recap.transcriptOriginal,
    ...recap.highlights.map(({ text }) => text),
    ...recap.actionItems.map(({ text }) => text),
    ...cards.map(({ name, company }) =>
      [name, company].filter(Boolean).join(', ')
    ),
    recap.booth,
  ])
  return [...texts].filter((text): text is string => Boolean(text))
}

function createDocument(recap: RecapView, cards: CardView[]): SearchDocument {
  const texts = [
    recap.vendorName ?? '',
    recap.event ?? '',
    // "B-214" is often typed as "b214".
    recap.booth?.replace(/[\s.-]/g, '') ?? '',
    ...listExcerptTexts({ recap, cards }),
  ]
  return { recap, cards, foldedText: texts.map(foldText).join('\n') }
}

export function createSearchIndex(): SearchIndex {
  const documentsByRecap = new WeakMap<RecapView, SearchDocument>()

  function getDocument(
    recap: RecapView,
    cardsById: SourceRecords['cards']
  ): SearchDocument {
    const cachedDocument = documentsByRecap.get(recap)
    if (cachedDocument?.cards.every((card) => cardsById.get(card.id) === card))
      return cachedDocument

    const document = createDocument(
      recap,
      recap.cardIds.flatMap((id) => cardsById.get(id) ?? [])
    )
    documentsByRecap.set(recap, document)
    return document
  }

  return {
    loadDocuments: ({ recapIds, recaps, cards }) =>
      mapInTimeSlices(
        recapIds.flatMap((id) => recaps.get(id) ?? []),
        (recap) => getDocument(recap, cards)
      ),
  }
}
