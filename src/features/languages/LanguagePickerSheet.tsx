import { useMemo, useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { PickerSheet } from '@/components'
import type { PickerOption } from '@/components'
import { useAccount } from '@/services/hooks'

import {
  filterLanguages,
  findLanguage,
  getLanguageName,
  listLanguages,
} from './languages'
import type { Language } from './languages'
import { selectRecentLanguageTags } from './recentLanguages'

interface LanguagePickerSheetProps {
  selectedTag: string
  /** Followed by `onClose`. */
  onSelect(tag: string): void
  onClose(): void
}

export function LanguagePickerSheet({
  selectedTag,
  ...props
}: LanguagePickerSheetProps): ReactElement {
  const { t, i18n } = useTranslation('languages')
  const { database } = useAccount()
  const languages = useMemo(() => listLanguages(i18n.language), [i18n.language])
  // Computed once, so that rows do not move under the user's finger.
  const [recentTags] = useState(() =>
    selectRecentLanguageTags(database.store.getState(), selectedTag)
  )

  function createOption({ tag, nativeName }: Language): PickerOption<string> {
    const name = getLanguageName(tag, i18n.language)
    return {
      value: tag,
      label: nativeName,
      detail: name,
      'aria-label': [...new Set([name, nativeName])].join(', '),
    }
  }

  function listItems(query: string) {
    if (query) return filterLanguages(languages, query).map(createOption)
    return [
      t('recent'),
      ...recentTags.flatMap((tag) => findLanguage(tag) ?? []).map(createOption),
      t('all'),
      ...languages
        .filter(({ tag }) => !recentTags.includes(tag))
        .map(createOption),
    ]
  }

  return (
    <PickerSheet
      {...props}
      title={t('title')}
      searchPlaceholder={t('search')}
      emptyTitle={t('empty.title')}
      emptyMessage={t('empty.message')}
      labelMinWidth="42%"
      listItems={listItems}
      selectedValue={selectedTag}
    />
  )
}
