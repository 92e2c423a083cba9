import { buildHighlight, buildRecapView } from '@test/builders'
import { loadSampleRecaps } from '@test/builders/sampleRecaps'
import * as fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { describeResult } from './describeResult'
import { parseQuery } from './parseQuery'

function describeRecap(text, recap) {
  return describeResult({ recap, cards: [], foldedText: '' }, parseQuery(text))
}

function listMarkedTexts({ excerpt }) {
  return excerpt.ranges.map(({ start, end }) => excerpt.text.slice(start, end))
}

const sampleRecaps = loadSampleRecaps()
const getSample = (id) => sampleRecaps.find((recap) => recap.id === id)

describe('excerpt', () => {
  it.each([
    ['bruckwald', 'Die Straße führt zu Brückwald', 'Brückwald'],
    ['cafe', 'Le cafe\u0301 vert', 'cafe\u0301'],
    ['strasse', 'Die Straße', 'Straße'],
    ['led', '💡 ﬁne ＬＥＤ', 'ＬＥＤ'],
    ['28', 'कीमत २८ डॉलर', '२८'],
    ['ガラス', 'ｶﾞﾗｽの瓶', 'ｶﾞﾗｽ'],
    ['切割', '光纤激光切割机', '切割'],
    ['سعر', 'هذا سِعْر جيد', 'سِعْر'],
    ['rubies', 'One ruby only', 'ruby'],
  ])('marks "%s" in "%s"', (query, transcriptOriginal, expected) => {
    const recap = buildRecapView({
      transcriptOriginal,
      transcriptEnglish: null,
    })

    const actual = describeRecap(query, recap)

    expect(listMarkedTexts(actual)).toEqual([expected])
  })

  it('shows the word and the phrase of the matching price', () => {
    const actual = describeRecap('sapphire under 30', getSample('v01'))

    expect(listMarkedTexts(actual)).toEqual([
      'sapphire',
      '28 dollars per carat',
    ])
  })

  it('starts at a whole word near the match', () => {
    const { excerpt } = describeRecap('sapphire', getSample('v01'))

    expect(excerpt.text).toMatch(/^…have Ceylon sapphire, oval cut/)
  })

  it('shows the start of the transcript when only the event matches', () => {
    const { excerpt } = describeRecap('tucson', getSample('v02'))

    expect(excerpt.text).toMatch(/^Okay, um, that was Copper Wren/)
  })
})

describe('price', () => {
  const recap = buildRecapView({
    highlights: [
      buildHighlight({ text: 'Spinel', amount: 18 }),
      buildHighlight({ text: 'Sapphire, 50+ ct', amount: 32 }),
      buildHighlight({ text: 'Sapphire, 200+ ct', amount: 24 }),
    ],
  })

  it.each([
    ['sapphire', 32],
    ['sapphire under 30', 24],
    ['sapphire under 20', 18],
  ])('for "%s" is %d', (query, expected) => {
    expect(describeRecap(query, recap).price.amount).toBe(expected)
  })
})

describe('any query', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constantFrom(
      'under',
      'between',
      'and',
      'moq',
      '$',
      '1,5',
      '30',
      'k',
      'per',
      '/',
      '(',
      '\\',
      ' ',
      'e',
      'ß',
      '\u0301',
      'नी',
      '光',
      'ｶﾞ',
      '__proto__'
    )
  )
  const text = fc
    .array(fragment, { maxLength: 30 })
    .chain((fragments) =>
      fc.constantFrom(fragments.join(''), fragments.join(' '))
    )
  const recap = fc.oneof(
    fc.constantFrom(...sampleRecaps),
    text.map((transcriptOriginal) => buildRecapView({ transcriptOriginal }))
  )

  it('gives ordered marks that lie within the excerpt', () => {
    fc.assert(
      fc.property(text, recap, (query, searchedRecap) => {
        const { excerpt } = describeRecap(query, searchedRecap)
        const offsets = [
          0,
          ...excerpt.ranges.flatMap(({ start, end }) => [start, end]),
          excerpt.text.length,
        ]

        expect(offsets).toEqual(
          offsets.toSorted((first, second) => first - second)
        )
      }),
      { seed: 20270111, numRuns: 1000 }
    )
  })
})
