import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { useToast } from '@/components'
import { useAccount } from '@/services/hooks'

/** Tells the user when an edit of this phone loses to a newer one from another device. */
export function useSupersededEditToast(): void {
  const { t } = useTranslation('settings')
  const { sync } = useAccount()
  const showToast = useToast()
  useEffect(
    () =>
      sync.subscribeToSupersededEdits(() =>
        showToast(t('sync.superseded'), 'warning')
      ),
    [sync, showToast, t]
  )
}
