import { foldText } from '@/features/search/foldText'

import languageTable from './languages.json'

export interface Language {
  /** BCP-47. */
  tag: string
  nativeName: string
  /** By interface language, from Unicode CLDR: Hermes has no Intl.DisplayNames. */
  names: { en: string } & Record<string, string>
  /** Further names that the picker's search accepts. */
  otherNames: string[]
  isRightToLeft: boolean
  /** Other tags that denote this language. */
  aliases: string[]
}

const DEFAULT_LANGUAGE_TAG = 'en'
const LANGUAGES: readonly Language[] = languageTable
const LANGUAGES_BY_TAG = new Map(
  LANGUAGES.flatMap((language) =>
    [language.tag, ...language.aliases].map(
      (tag) => [tag.toLowerCase(), language] as const
    )
  )
)

/** Matches a tag or an alias, dropping subtags from the end: `zh-Hant-TW` is `zh-Hant`. */
export function findLanguage(tag: string): Language | undefined {
  const subtags = tag.toLowerCase().split(/[-_]/)
  for (let count = subtags.length; count > 0; count--) {
    const language = LANGUAGES_BY_TAG.get(subtags.slice(0, count).join('-'))
    if (language) {
      return language
    }
  }
  return undefined
}

/** Returns the tag of the first supported language in `tags`, or English. */
export function resolveLanguage(tags: readonly string[]): string {
  return tags.map(findLanguage).find(Boolean)?.tag ?? DEFAULT_LANGUAGE_TAG
}

/** Returns `tag` itself for a language that this version does not list. */
export function getLanguageName(
  tag: string,
  interfaceLanguage: string
): string {
  const names = findLanguage(tag)?.names
  return names?.[interfaceLanguage.replace(/-.*/, '')] ?? names?.en ?? tag
}

export function getTextDirection(tag: string): 'ltr' | 'rtl' {
  return findLanguage(tag)?.isRightToLeft ? 'rtl' : 'ltr'
}

/** Returns all languages, ordered by their names in `interfaceLanguage`. */
export function listLanguages(interfaceLanguage: string): Language[] {
  const collator = new Intl.Collator(interfaceLanguage)
  return [...LANGUAGES].sort((first, second) =>
    collator.compare(
      getLanguageName(first.tag, interfaceLanguage),
      getLanguageName(second.tag, interfaceLanguage)
    )
  )
}

/** Returns the languages with a name that contains `query`, prefix matches first. */
export function filterLanguages(
  languages: readonly Language[],
  query: string
): Language[] {
  const foldedQuery = foldText(query).trim()
  const prefixMatches: Language[] = []
  const otherMatches: Language[] = []
  for (const language of languages) {
    const names = [
      language.nativeName,
      ...Object.values(language.names),
      ...language.otherNames,
    ].map(foldText)
    if (names.some((name) => name.startsWith(foldedQuery))) {
      prefixMatches.push(language)
    } else if (names.some((name) => name.includes(foldedQuery))) {
      otherMatches.push(language)
    }
  }
  return [...prefixMatches, ...otherMatches]
}
