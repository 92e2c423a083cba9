import { useTranslation } from 'react-i18next'

import { useRecords } from '@/services/hooks'
import type { RecapView } from '@/services/records'

import { useCloseOnDeletion } from './useCloseOnDeletion'

/** Returns the recap that a screen shows, and closes the screen once it is deleted on any device. */
export function useScreenRecap(recapId: string): RecapView | undefined {
  const { t } = useTranslation('recapDetail')
  const recap = useRecords((state) => state.recaps.get(recapId))
  useCloseOnDeletion(recap, t('deletion.done'))
  return recap
}
