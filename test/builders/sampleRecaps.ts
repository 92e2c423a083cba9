import { readFileSync } from 'node:fs'

import type { CardView, RecapView } from '@/services/records'

import { buildActionItem, buildHighlight, buildRecapView } from '.'

/** Loads the model-labelled sample recaps as the screens would see them. */
export function loadSampleRecaps(): RecapView[] {
  const samples = JSON.parse(
    readFileSync('src/features/search/fixtures/recaps.json', 'utf8')
  )
  return samples.map(({ expected, ...fields }) =>
    buildRecapView({
      ...fields,
      vendorName: expected.vendorName,
      highlights: expected.highlights.map(({ quote, ...highlight }) =>
        buildHighlight({ ...highlight, recapId: fields.id, sourceQuote: quote })
      ),
      actionItems: expected.actions.map((action) =>
        buildActionItem({ ...action, recapId: fields.id })
      ),
    })
  )
}

/** Arranges `recaps`, newest first, as the record store holds them. */
export function buildIndexedRecords(
  recaps: RecapView[],
  cards: CardView[] = []
) {
  return {
    recapIds: recaps.map(({ id }) => id),
    recaps: new Map(recaps.map((recap) => [recap.id, recap])),
    cards: new Map(cards.map((card) => [card.id, card])),
  }
}
