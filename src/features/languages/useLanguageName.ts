import { useTranslation } from 'react-i18next'

import { getLanguageName } from './languages'

/** Returns the name of the language `tag` in the interface language. */
export function useLanguageName(tag: string): string {
  const { i18n } = useTranslation()
  return getLanguageName(tag, i18n.language)
}
