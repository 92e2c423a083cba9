import {
  buildActionItem,
  buildCardView,
  buildHighlight,
  buildRecapView,
} from '@test/builders'
import {
  buildIndexedRecords,
  loadSampleRecaps,
} from '@test/builders/sampleRecaps'
import { describe, expect, it } from 'vitest'

import sampleQueries from './fixtures/search.json'
import { parseQuery } from './parseQuery'
import { createSearchIndex } from './searchIndex'
import { NO_FILTERS, searchRecaps } from './searchRecaps'

async function findIds(
  text,
  recaps,
  { cards, filters, index = createSearchIndex() } = {}
) {
  const documents = await index.loadDocuments(
    buildIndexedRecords(recaps, cards)
  )
  return searchRecaps(documents, parseQuery(text), {
    ...NO_FILTERS,
    ...filters,
  }).map(({ recap }) => recap.id)
}

function buildSpokenRecap(id, text, overrides) {
  return buildRecapView({
    id,
    transcriptOriginal: text,
    transcriptEnglish: text,
    ...overrides,
  })
}

describe('sample queries', () => {
  const recaps = loadSampleRecaps()

  it.each(sampleQueries)('$query', async ({ query, expectedRecapIds }) => {
    expect((await findIds(query, recaps)).sort()).toEqual(
      [...expectedRecapIds].sort()
    )
  })
})

describe('words', () => {
  it.each([
    ['watches', 'a steel watch'],
    ['lenses', 'one lens'],
    ['scarves', 'a silk scarf'],
    ['knives', 'a chef knife'],
    ['hoodies', 'a grey hoodie'],
    ['battery', 'spare batteries'],
    ['珠', 'アコヤ真珠です'],
  ])('"%s" finds "%s"', async (query, text) => {
    expect(await findIds(query, [buildSpokenRecap('a', text)])).toEqual(['a'])
  })

  it.each([
    ['cases', 'cash only'],
    ['कीमत', 'कमत'],
    ['ไหม้', 'ผ้าไหม'],
  ])('"%s" does not find "%s"', async (query, text) => {
    expect(await findIds(query, [buildSpokenRecap('a', text)])).toEqual([])
  })

  it.each(['z-77', 'z77', 'swatch', 'nimali', 'kandara'])(
    'finds "%s" outside the transcripts',
    async (query) => {
      const cards = [
        buildCardView({
          id: 'card',
          name: 'Nimali Perera',
          company: 'Kandara Gems',
        }),
      ]
      const recap = buildRecapView({
        id: 'a',
        booth: 'Z-77',
        actionItems: [buildActionItem({ text: 'Order a swatch book' })],
        cardIds: ['card'],
      })

      expect(await findIds(query, [recap], { cards })).toEqual(['a'])
    }
  )

  it('follows an edit of a linked card', async () => {
    const index = createSearchIndex()
    const recaps = [buildRecapView({ id: 'a', cardIds: ['card'] })]
    await findIds('', recaps, {
      index,
      cards: [buildCardView({ id: 'card', name: 'Nimali' })],
    })

    const actual = await findIds('anong', recaps, {
      index,
      cards: [buildCardView({ id: 'card', name: 'Anong' })],
    })

    expect(actual).toEqual(['a'])
  })
})

it('does not read the German 1.250 as a price under 2', async () => {
  const recap = buildSpokenRecap(
    'a',
    'The pump costs 1,250 euros, the valve 2.50 euros.',
    {
      transcriptOriginal: 'Die Pumpe kostet 1.250 Euro, das Ventil 2,50 Euro.',
      highlights: [1250, 2.5].map((amount) =>
        buildHighlight({ amount, currency: 'EUR', unit: null })
      ),
    }
  )

  expect(await findIds('pump under 2', [recap])).toEqual([])
})

it('ranks by word matches, then by date', async () => {
  const recaps = [
    buildSpokenRecap('newest', 'opal'),
    buildSpokenRecap('older', 'opal'),
    buildSpokenRecap('oldest', 'opal and more opal'),
  ]

  expect(await findIds('opal', recaps)).toEqual(['oldest', 'newest', 'older'])
})

describe('filters', () => {
  const recaps = [
    buildRecapView({
      id: 'march',
      event: 'Meridian Expo',
      dayKey: '2027-03-10',
    }),
    buildRecapView({ id: 'april', event: 'Canton Fair', dayKey: '2026-04-16' }),
  ]

  it('keeps one event, whatever its case', async () => {
    expect(
      await findIds('sapphire', recaps, { filters: { event: 'canton fair' } })
    ).toEqual(['april'])
  })

  it('includes both ends of a date range', async () => {
    const days = { first: '2027-03-10', last: '2027-03-10' }

    expect(await findIds('sapphire', recaps, { filters: { days } })).toEqual([
      'march',
    ])
  })
})
