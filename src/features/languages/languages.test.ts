import { describe, expect, it } from 'vitest'

import {
  filterLanguages,
  getLanguageName,
  getTextDirection,
  listLanguages,
  resolveLanguage,
} from './languages'

describe('resolveLanguage', () => {
  it.each([
    [['pt-BR'], 'pt'],
    [['zh-Hant-TW'], 'zh-Hant'],
    [['zh-Hans-HK'], 'zh-Hans'],
    [['ZH_tw'], 'zh-Hant'],
    [['zh'], 'zh-Hans'],
    [['iw-IL'], 'he'],
    [['am-ET', 'fr-FR', 'de-DE'], 'fr'],
    [['am-ET'], 'en'],
    [[], 'en'],
  ])('resolves %j to %s', (tags, expected) => {
    expect(resolveLanguage(tags)).toBe(expected)
  })
})

describe('getLanguageName', () => {
  it.each([
    ['en-GB', 'French'],
    ['zh-Hans', '法语'],
    ['es', 'Francés'],
    ['de', 'French'],
  ])('names French for the interface language %s', (locale, expected) => {
    expect(getLanguageName('fr', locale)).toBe(expected)
  })

  it('returns an unknown tag unchanged', () => {
    expect(getLanguageName('am', 'en')).toBe('am')
  })
})

describe('getTextDirection', () => {
  it.each([
    ['ar', 'rtl'],
    ['hi', 'ltr'],
  ])('gives %s the direction %s', (tag, expected) => {
    expect(getTextDirection(tag)).toBe(expected)
  })
})

describe('listLanguages', () => {
  it('lists more than fifty languages', () => {
    expect(listLanguages('en').length).toBeGreaterThan(50)
  })

  it('orders by the name in the interface language', () => {
    const actual = listLanguages('es').slice(0, 3)

    expect(actual.map(({ tag }) => tag)).toEqual(['af', 'de', 'ar'])
  })
})

describe('filterLanguages', () => {
  it.each([
    [' FRANCAIS ', ['fr']],
    ['हिन्', ['hi']],
    ['mandarin', ['zh-Hans', 'zh-Hant']],
    ['thai', ['th']],
    ['klingon', []],
  ])('matches %j', (query, expected) => {
    const actual = filterLanguages(listLanguages('en'), query)

    expect(actual.map(({ tag }) => tag)).toEqual(expected)
  })

  it('ranks a prefix match above an inner match', () => {
    const [actual] = filterLanguages(listLanguages('en'), 'rus')

    expect(actual?.tag).toBe('ru')
  })
})
