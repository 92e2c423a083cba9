import type { CardView, RecapView, RecordState } from '@/services/records'

import { foldText } from './foldText'

export interface SearchDocument {
  recap: RecapView
  cards: CardView[]
  /** Every searched text, folded. Lines keep a match from spanning two fields. */
  foldedText: string
}

type IndexedRecords = Pick<RecordState, 'recapIds' | 'recaps' | 'cards'>

export interface SearchIndex {
  /** Returns a document for each recap, newest first. Only changed recaps are folded again. */
  loadDocuments(records: IndexedRecords): Promise<SearchDocument[]>
}

const TIME_SLICE_MS = 12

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
    ...listExcerptTexts({ recap, cards }),
  ]
  return { recap, cards, foldedText: texts.map(foldText).join('\n') }
}

export function createSearchIndex(): SearchIndex {
  const documentsByRecap = new WeakMap<RecapView, SearchDocument>()

  function getDocument(
    recap: RecapView,
    cardsById: IndexedRecords['cards']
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
    async loadDocuments({ recapIds, recaps, cards }) {
      const documents: SearchDocument[] = []
      let sliceEndMs = Date.now() + TIME_SLICE_MS
      for (const id of recapIds) {
        const recap = recaps.get(id)
        if (recap) documents.push(getDocument(recap, cards))
        // Folding years of recaps takes longer than a frame, so typing is let through.
        if (Date.now() > sliceEndMs) {
          await new Promise<void>((resolve) => setTimeout(resolve, 0))
          sliceEndMs = Date.now() + TIME_SLICE_MS
        }
      }
      return documents
    },
  }
}
