// Hermes has no Intl.PluralRules.
import 'intl-pluralrules'

import { createInstance } from 'i18next'
import type { i18n } from 'i18next'

import { resources } from './resources'
import type { InterfaceLanguage } from './resources'

interface InterfaceLocale {
  language: InterfaceLanguage
  /** `language` with the phone's region, which decides number separators. */
  tag: string
}

function isInterfaceLanguage(code: string): code is InterfaceLanguage {
  return Object.keys(resources).includes(code)
}

/** Picks the first of the phone's `languageTags` that has a translation, or else English. */
export function resolveInterfaceLocale(
  languageTags: readonly string[]
): InterfaceLocale {
  for (const languageTag of languageTags) {
    const [language = '', ...subtags] = languageTag.split('-')
    if (!isInterfaceLanguage(language)) continue
    const region = subtags.find((subtag) => /^([A-Z]{2}|\d{3})$/.test(subtag))
    return { language, tag: region ? `${language}-${region}` : language }
  }
  return { language: 'en', tag: 'en' }
}

export function createI18n(languageTags: readonly string[]): i18n {
  const instance = createInstance()
  void instance.init({
    resources,
    lng: resolveInterfaceLocale(languageTags).language,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
  })
  return instance
}
