import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { useHaptics, useToast } from '@/components'
import { useAccount } from '@/services/hooks'
import type { SettingsFields } from '@/services/types'

/** Returns a function that stores settings and calls `onSaved`, or else shows the failure. */
export function useSaveSettings(
  onSaved: () => void
): (fields: Partial<SettingsFields>) => void {
  const { t } = useTranslation()
  const { database } = useAccount()
  const haptics = useHaptics()
  const showToast = useToast()
  const { mutate } = useMutation({
    mutationFn: (fields: Partial<SettingsFields>) =>
      database.updateSettings(fields),
    onSuccess: () => {
      haptics.trigger('success')
      onSaved()
    },
    onError: () => showToast(t('saveFailed'), 'warning'),
  })
  return mutate
}
