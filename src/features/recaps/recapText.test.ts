import { describe, expect, it } from 'vitest'

import { createI18n } from '@/i18n/createI18n'
import { createFormatters } from '@/i18n/formatters'
import {
  buildActionItem,
  buildHighlight,
  buildRecap,
  buildRecapView,
} from '@test/builders'

import { createRecapText } from './recapText'
import { buildShareText } from './shareText'

const t = createI18n(['en']).getFixedT('en', 'recaps')
const text = createRecapText(
  t,
  createFormatters({ languageTags: ['en'], uses24HourClock: true })
)

describe('getTitle', () => {
  it.each([
    ['Kandara Gems', 'F-031', 'Kandara Gems'],
    [null, 'F-031', 'Booth F-031'],
    [null, 'Hall 3, stand 12', 'Hall 3, stand 12'],
    [null, null, 'Booth visit, 10:30'],
  ])('titles vendor %j at booth %j as %j', (vendorName, booth, expected) => {
    expect(text.getTitle(buildRecap({ vendorName, booth }))).toBe(expected)
  })
})

describe('getFailureTitle', () => {
  it.each([
    ['translating', 'timeout', 'Translation timed out'],
    ['transcribing', 'no_speech', 'We couldn’t hear any speech'],
    ['uploading', 'payload_too_large', 'Upload failed'],
    [null, 'unknown_code', 'Processing failed'],
  ])('describes step %j with code %j', (failedStep, errorCode, expected) => {
    expect(
      text.getFailureTitle({ status: 'failed', failedStep, errorCode })
    ).toBe(expected)
  })
})

describe('getHighlightLabel', () => {
  it.each([
    [{}, '$28 / carat'],
    [{ currency: null, unit: null }, '28'],
    [{ kind: 'moq', amount: 1200, currency: null }, 'MOQ 1,200 carats'],
    [{ kind: 'moq', amount: 4000, currency: 'EUR', unit: null }, 'MOQ €4,000'],
    [{ amount: null, text: 'Price on request' }, 'Price on request'],
    [{ amountVerified: false }, '$28 / carat, needs a check'],
  ] as const)('labels %j as %j', (fields, expected) => {
    expect(text.getHighlightLabel(buildHighlight(fields))).toBe(expected)
  })
})

describe('getUnitName', () => {
  it.each([
    ['es', 'carat', 1, 'quilate'],
    ['es', 'carat', 50, 'quilates'],
    ['zh', 'meter', 500, '米'],
    ['es', 'bale', 2, 'bales'],
  ])(
    'names in %s the unit %j for %d as %j',
    (language, unit, count, expected) => {
      const { getUnitName } = createRecapText(
        createI18n([language]).getFixedT(null, 'recaps'),
        createFormatters({ languageTags: [language], uses24HourClock: true })
      )

      expect(getUnitName(unit, count)).toBe(expected)
    }
  )
})

describe('buildShareText', () => {
  it('lists the context, the highlights, the dated action items and the English text', () => {
    const recap = buildRecapView({
      language: 'hi',
      transcriptOriginal: 'नीलम 28 डॉलर प्रति कैरेट।',
      highlights: [
        buildHighlight({
          kind: 'moq',
          text: 'MOQ 50 carats',
          amount: 50,
          currency: null,
        }),
        buildHighlight(),
        buildHighlight({ text: 'Spinel', amount: 18, amountVerified: false }),
      ],
      actionItems: [buildActionItem({ dueHint: 'tomorrow' })],
    })

    expect(buildShareText(recap, t).split('\n')).toEqual([
      'Lotus Gems',
      'Canton Fair · Booth B12 · 16 Apr 2026, 10:30',
      '',
      'Highlights',
      '• $28 / carat – Blue sapphire',
      '• $18 / carat – Spinel (check this: not found in the transcript)',
      '• MOQ 50 carats',
      '',
      'Action items',
      '☐ Ask for samples – 17 Apr 2026',
      '',
      'Blue sapphire at 28 dollars per carat.',
    ])
  })
})
