import type { ReactElement } from 'react'

import { useLocalWrite } from '@/features/recaps/useLocalWrite'
import { useAccount, useRecords } from '@/services/hooks'

import { LanguagePickerSheet } from './LanguagePickerSheet'

/** Sets the language that new recordings default to. */
export function PreferredLanguageSheet({
  onClose,
}: {
  onClose(): void
}): ReactElement {
  const { database } = useAccount()
  const awaitWrite = useLocalWrite()
  const selectedTag = useRecords(({ settings }) => settings.preferredLanguage)
  return (
    <LanguagePickerSheet
      selectedTag={selectedTag}
      onSelect={(preferredLanguage) =>
        awaitWrite(database.updateSettings({ preferredLanguage }))
      }
      onClose={onClose}
    />
  )
}
