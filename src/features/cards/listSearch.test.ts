import { describe, expect, it } from 'vitest'

import { buildCardView } from '@test/builders'

import { filterCards, sortCards } from './listSearch'

const CARDS = [
  buildCardView({ id: 'elif', name: 'Elif Aydın', company: 'Denizra Looms' }),
  buildCardView({ id: 'jose', name: 'José Núñez', company: null }),
  buildCardView({ id: 'chen', name: '陈伟林', company: 'Hanrui Looms' }),
]

describe('filterCards', () => {
  it.each([
    ['  ', ['elif', 'jose', 'chen']],
    ['LOOMS', ['elif', 'chen']],
    ['looms aydin', ['elif']],
    ['nunez', ['jose']],
    ['伟林', ['chen']],
    ['.*', []],
  ])('matches %j to %j', (query, expected) => {
    const actual = filterCards(CARDS, query).map(({ id }) => id)

    expect(actual).toEqual(expected)
  })
})

describe('sortCards', () => {
  it('orders by scan time, whatever the precision of the timestamps', () => {
    const older = buildCardView({ createdAt: '2027-03-10T10:00:00Z' })
    const newer = buildCardView({ createdAt: '2027-03-10T10:00:00.250Z' })

    expect(sortCards([older, newer])).toEqual([newer, older])
  })
})
