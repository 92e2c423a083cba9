import { describe, expect, it } from 'vitest'

import { parseQuery, removeConditions } from './parseQuery'

const listWords = (text) => parseQuery(text).terms.map(({ word }) => word)

describe('conditions', () => {
  it.each([
    ['under 30', null, 30],
    ['no more than 30', null, 30],
    ['<=30', null, 30],
    ['30 or less', null, 30],
    ['30 max', null, 30],
    ['$30 at most', null, 30],
    ['less than or equal to 30', null, 30],
    ['30+', 30, null],
    ['from $30', 30, null],
    ['between twenty and thirty dollars', 20, 30],
    ['between one hundred and two hundred', 100, 200],
    ['between two and three thousand', 2000, 3000],
    ['30以下', null, 30],
    ['not above 30', null, 30],
    ['nothing over 30', null, 30],
    ['less then 30', null, 30],
    ['under about $30', null, 30],
    ['低于30美元', null, 30],
    ['menos de 30', null, 30],
    ['30 से कम', null, 30],
    ['más de 30', 30, null],
    ['30 से ज़्यादा', 30, null],
    ['between 20 and', 20, null],
    ['between 20 & 30', 20, 30],
    ['20 to 30', 20, 30],
    ['20-30 per carat', 20, 30],
    ['not less than 30', 30, null],
    ['≥ 30', 30, null],
    ['between 20 and 30', 20, 30],
    ['between 30 and 20', 20, 30],
    ['from 20 to 30', 20, 30],
    ['$20-30', 20, 30],
    ['over 20 but under 30', 20, 30],
    ['between 2 and 3 lakh', 200_000, 300_000],
    ['between 500 and 2k', 500, 2000],
  ])('reads the bounds of "%s"', (text, min, max) => {
    expect(parseQuery(text)).toMatchObject({
      terms: [],
      conditions: [{ kind: 'price', min, max }],
    })
  })

  it.each([
    ['1,500', 1500],
    ['1.500', 1500],
    ['1 500', 1500],
    ['2,50', 2.5],
    ['.5', 0.5],
    ['0.004', 0.004],
    ['1.250,50', 1250.5],
    ['12,50,000', 1_250_000],
    ['1.1k', 1100],
    ['1.125k', 1125],
    ['2 lakhs', 200_000],
    ['1.5 crore', 15_000_000],
    ['13万', 130_000],
    ['85 cents', 0.85],
    ['thirty dollars', 30],
    ['sixty-five cents', 0.65],
    ['seventeen', 17],
    ['a hundred', 100],
    ['two thousand five hundred', 2500],
    ['one hundred and fifty thousand', 150_000],
    ['two lakh fifty thousand', 250_000],
    ['३०', 30],
    ['30.', 30],
  ])('reads the amount "%s"', (amount, expected) => {
    expect(parseQuery(`under ${amount}`).conditions[0].max).toBe(expected)
  })

  it.each([
    ['$30', ['USD']],
    ['30$', ['USD']],
    ['USD 30', ['USD']],
    ['HK$30', ['HKD']],
    ['30 Euros', ['EUR']],
    ['Rs. 30', ['INR', 'LKR', 'NPR', 'PKR']],
    ['¥30', ['CNY', 'JPY']],
    ['30 kes', ['KES']],
    ['30 pens', []],
  ])('reads the currency of "%s"', (amount, expected) => {
    expect(parseQuery(`under ${amount}`).conditions[0].currencies).toEqual(
      expected
    )
  })

  it.each([
    ['under 30 per carat', 'carat'],
    ['under $30/ct', 'carat'],
    ['under 30 a kilo', 'kilogram'],
    ['under 30 per square meter', 'square metre'],
    ['under 30 per machine', 'machine'],
    ['moq under 30 pcs', 'piece'],
    ['moq under 30m', 'metre'],
    ['under 30 each', null],
  ])('reads the unit of "%s"', (text, unit) => {
    expect(parseQuery(text).conditions).toMatchObject([{ max: 30, unit }])
  })

  it('reads a price and a minimum order condition together', () => {
    expect(
      parseQuery('silk under $8 with a minimum order of at most 500').conditions
    ).toMatchObject([
      { kind: 'price', max: 8 },
      { kind: 'moq', max: 500 },
    ])
  })

  it.each(['under 500 moq', 'under 500 kg MOQ?', 'under 500 pcs'])(
    'reads "%s" as a minimum order',
    (text) => {
      expect(parseQuery(text)).toMatchObject({
        terms: [],
        conditions: [{ kind: 'moq', max: 500 }],
      })
    }
  )

  it.each([
    'under 3 weeks',
    'over 10%',
    'over 2 carats',
    'one to three carats',
    'over tension',
    '2 to 3 days',
    'from 2026',
    '925 silver',
    'booth 20-30',
    'cover 30',
    'thunder 500',
    '3F-112',
  ])('finds none in "%s"', (text) => {
    expect(parseQuery(text).conditions).toEqual([])
  })
})

describe('words', () => {
  it.each([
    ['Who was selling sapphires?', ['sapphires']],
    ['"linen", (wool)', ['linen', 'wool']],
    ['silk,cotton', ['silk', 'cotton']],
    ['激光，切割机。', ['激光', '切割机']],
    ['Kandara’s rubies', ['kandara', 'rubies']],
    ['booth B-214', ['b-214']],
    ['sapphire less than $', ['sapphire']],
    ['silver 925 max $30', ['silver', '925']],
    ['ruby ruby', ['ruby']],
    ['can', ['can']],
    ['sapphire unde', ['sapphire']],
    ['between 20 tourmaline', ['tourmaline']],
    ['hall b', ['hall', 'b']],
    ['tissage bel ', ['tissage', 'bel']],
    ['that guy with the cheap rubies', ['rubies']],
  ])('reads "%s"', (text, expected) => {
    expect(listWords(text)).toEqual(expected)
  })
})

describe('removeConditions', () => {
  it.each([
    ['Valbrézé Linen under 5', 'Valbrézé Linen'],
    ['Who sold ＬＥＤ panels for less than $3?', 'ＬＥＤ panels'],
    ['激光20万以下', '激光'],
    ['under 5', ''],
  ])('keeps the spelling of the words of "%s"', (text, expected) => {
    expect(removeConditions(text)).toBe(expected)
  })
})
