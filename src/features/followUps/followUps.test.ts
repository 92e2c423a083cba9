import { buildActionItem, buildRecapView } from '@test/builders'
import { buildIndexedRecords } from '@test/builders/sampleRecaps'
import { describe, expect, it } from 'vitest'

import { createFollowUpLoader } from './followUps'

function buildVisit(vendorName, dueHints, dayKey = '2027-03-10') {
  const actionItems = dueHints.map((dueHint) =>
    buildActionItem({ text: `${dueHint}`, dueHint })
  )
  return buildRecapView({ vendorName, dayKey, actionItems })
}

function loadFollowUps(recaps) {
  return createFollowUpLoader()(buildIndexedRecords(recaps))
}

async function listGroupTexts(recaps) {
  const { groups } = await loadFollowUps(recaps)
  return groups.map(({ recap, followUps }) => [
    recap.vendorName,
    ...followUps.map(({ item }) => item.text),
  ])
}

describe('createFollowUpLoader', () => {
  it('orders the items of a vendor by due date, with undated ones last', async () => {
    const actual = await listGroupTexts([
      buildVisit('A', ['after the show', 'next week', null, 'tomorrow']),
    ])

    expect(actual).toEqual([
      ['A', 'tomorrow', 'next week', 'after the show', 'null'],
    ])
  })

  it('orders vendors by their soonest item, resolved against the day of its recap', async () => {
    const { groups } = await loadFollowUps([
      buildVisit('Undated', [null]),
      buildVisit('Later', ['tomorrow']),
      buildVisit('Sooner', ['tomorrow'], '2027-03-01'),
    ])

    expect(groups.map(({ recap }) => recap.vendorName)).toEqual([
      'Sooner',
      'Later',
      'Undated',
    ])
  })

  it('joins the recaps of one vendor under the newest spelling', async () => {
    const actual = await listGroupTexts([
      buildVisit('Valbrézé Co., Ltd.', ['tomorrow']),
      buildVisit('valbreze co ltd', ['by Friday'], '2026-10-01'),
    ])

    expect(actual).toEqual([['Valbrézé Co., Ltd.', 'by Friday', 'tomorrow']])
  })

  it('keeps recaps without a vendor apart', async () => {
    const { groups } = await loadFollowUps([
      buildVisit(null, ['tomorrow']),
      buildVisit(null, ['tomorrow']),
    ])

    expect(groups).toHaveLength(2)
  })

  it('lists the most recently completed item first', async () => {
    const actionItems = [
      { text: 'Earlier', updatedAt: '2027-03-10T10:00:00Z' },
      { text: 'Later', updatedAt: '2027-03-10T10:00:00.500Z' },
    ].map((item) => buildActionItem({ ...item, done: true }))

    const { done } = await loadFollowUps([buildRecapView({ actionItems })])

    expect(done.map(({ item }) => item.text)).toEqual(['Later', 'Earlier'])
  })
})
