import { useTranslation } from 'react-i18next'

import { useConfirm, useToast } from '@/components'
import { useAccount } from '@/services/hooks'
import type { RecapView } from '@/services/records'
import type { RecapFields } from '@/services/types'

import { replacesEditedText } from './processing'
import { useLocalWrite } from './useLocalWrite'

/**
 * Returns a function that saves `fields`, after confirmation if the re-run will replace text that
 * the user edited. It resolves false if the user declines or the write fails.
 */
export function useSaveRecap(
  recap: RecapView
): (fields: Partial<RecapFields>) => Promise<boolean> {
  const { t } = useTranslation('recapDetail')
  const { database, sync } = useAccount()
  const confirm = useConfirm()
  const showToast = useToast()
  const awaitWrite = useLocalWrite()

  function confirmReplacement(fields: Partial<RecapFields>) {
    const cause = 'language' in fields ? 'language' : 'original'
    return confirm({
      icon: 'rotate-cw',
      tone: 'warning',
      title: t(`replacement.${cause}.title`),
      message: t(`replacement.${cause}.message`),
      confirmLabel: t('replacement.confirm'),
    })
  }

  return async (fields) => {
    if (Object.keys(fields).length === 0) return true
    if (
      replacesEditedText(recap, fields) &&
      !(await confirmReplacement(fields))
    ) {
      return false
    }
    const isSaved = await awaitWrite(database.updateRecap(recap.id, fields))
    if (isSaved)
      showToast(t(sync.store.getState().isOnline ? 'saved' : 'savedOffline'))
    return isSaved
  }
}
