import { useTranslation } from 'react-i18next'

import { useToast } from '@/components'

/** Returns a function that awaits a write to the local database, and shows a toast if it fails. */
export function useLocalWrite(): (write: Promise<void>) => Promise<boolean> {
  const { t } = useTranslation()
  const showToast = useToast()
  return async (write) => {
    try {
      await write
      return true
    } catch {
      showToast(t('saveFailed'), 'warning')
      return false
    }
  }
}
