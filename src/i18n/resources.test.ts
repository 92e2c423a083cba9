import { readdirSync } from 'node:fs'

import { describe, expect, it } from 'vitest'

import { createI18n } from './createI18n'
import { resources } from './resources'

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/

function flattenMessages(node: unknown, key = ''): [string, string][] {
  if (typeof node === 'string') return [[key, node]]
  return Object.entries(node as object).flatMap(([name, child]) =>
    flattenMessages(child, key ? `${key}.${name}` : name)
  )
}

/** Lists the placeholders and tags of `message`, except `count`, which a plural form may spell out. */
function listPlaceholders(message: string): string[] {
  const names = [...message.matchAll(/{{\s*(\w+)|<(\w+)\s*\/?>/g)].map(
    (match) => match[1] ?? `<${match[2]}>`
  )
  return [...new Set(names)].filter((name) => name !== 'count').sort()
}

const englishMessages = new Map(flattenMessages(resources.en))

describe.each(Object.entries(resources))(
  'the %s locale',
  (language, namespaces) => {
    const messages = flattenMessages(namespaces)

    it('registers every namespace file', () => {
      const expected = readdirSync(`src/i18n/locales/${language}`)
        .filter((fileName) => fileName.endsWith('.json'))
        .map((fileName) => fileName.replace('.json', ''))

      expect(Object.keys(namespaces).sort()).toEqual(expected.sort())
    })

    it('has exactly the English keys, in each of its plural forms', () => {
      const { pluralCategories } = new Intl.PluralRules(
        language
      ).resolvedOptions()
      const expected = [...englishMessages.keys()].flatMap((key) =>
        PLURAL_SUFFIX.test(key) && !key.endsWith('_zero')
          ? pluralCategories.map((category) =>
              key.replace(PLURAL_SUFFIX, `_${category}`)
            )
          : [key]
      )

      const actual = messages.map(([key]) => key)

      expect(actual.sort()).toEqual([...new Set(expected)].sort())
    })

    it('keeps the placeholders of each English message', () => {
      const mismatchedKeys = messages
        .filter(([key, message]) => {
          const english =
            englishMessages.get(key) ??
            englishMessages.get(key.replace(PLURAL_SUFFIX, '_other')) ??
            ''
          const dropsCount =
            key.endsWith('_other') &&
            english.includes('{{count') &&
            !message.includes('{{count')
          return (
            dropsCount ||
            listPlaceholders(message).join() !==
              listPlaceholders(english).join()
          )
        })
        .map(([key]) => key)

      expect(mismatchedKeys).toEqual([])
    })
  }
)

describe('createI18n', () => {
  it.each([
    [['es-MX', 'en-US'], 'Guardar'],
    [['zh-Hans-CN'], '保存'],
    [['de-DE', 'hi-IN'], 'सेव करें'],
    [['de-DE'], 'Save'],
    [[], 'Save'],
  ])(
    'translates into the first supported language of %j',
    (languageTags, expected) => {
      expect(createI18n(languageTags).t('save')).toBe(expected)
    }
  )

  it('does not escape interpolated text', () => {
    const actual = createI18n(['en']).t('retryAfter', { time: 'R&D <1>' })

    expect(actual).toContain('R&D <1>')
  })
})
