import { describe, expect, it } from 'vitest'

import { parseVendorOrBooth } from './vendorOrBooth'

describe('parseVendorOrBooth', () => {
  it.each([
    ['B-214', 'B-214'],
    [' b214 ', 'B214'],
    ['12', '12'],
    ['#7', '7'],
    ['booth 12', '12'],
    ['Booth No. 3m', '3M'],
    ['Stand: 4.1 C22', '4.1 C22'],
    ['Hall 3, B12', 'Hall 3, B12'],
    ['展位Ｂ１２', 'B12'],
    ['12号展位', '12'],
    ['बूथ १२', '१२'],
  ])('reads %j as the booth %j', (input, booth) => {
    expect(parseVendorOrBooth(input)).toEqual({ vendorName: null, booth })
  })

  it.each([
    'Kandara Gems',
    'Booth Brothers',
    'Standard 21',
    'A1 Gems',
    'Hallmark 24',
    '3M',
    'H2O',
    'LG',
    '汉瑞机械（2厂）',
  ])('reads %j as a vendor', (vendorName) => {
    expect(parseVendorOrBooth(vendorName)).toEqual({ vendorName, booth: null })
  })

  it('leaves both fields empty for blank input', () => {
    expect(parseVendorOrBooth('  ')).toEqual({ vendorName: null, booth: null })
  })
})
