import { describe, expect, it } from 'vitest'

import { searchCurrencies } from './currencies'

describe('searchCurrencies', () => {
  it.each([
    ['', 'USD'],
    [' RMB ', 'CNY'],
    ['sri lanka', 'LKR'],
    ['₹', 'INR'],
    ['pen', 'PEN'],
    ['all', 'ALL'],
  ])('ranks the best match for %j first', (query, expected) => {
    expect(searchCurrencies(query)[0]?.code).toBe(expected)
  })

  it('leaves out codes that are not money', () => {
    expect(searchCurrencies('XXX')).toEqual([])
  })
})
