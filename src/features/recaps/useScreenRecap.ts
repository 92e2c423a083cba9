import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { useToast } from '@/components'
import { useRecords } from '@/services/hooks'
import type { RecapView } from '@/services/records'

/** Returns the recap that a screen shows, and closes the screen once it is deleted on any device. */
export function useScreenRecap(recapId: string): RecapView | undefined {
  const { t } = useTranslation('recapDetail')
  const navigation = useNavigation()
  const showToast = useToast()
  const recap = useRecords((state) => state.recaps.get(recapId))
  const isLoaded = useRecords((state) => state.isLoaded)
  // A covered screen waits for focus, so that it never closes the screen above it.
  const shouldClose = useIsFocused() && isLoaded && !recap

  useEffect(() => {
    if (!shouldClose) return
    showToast(t('deletion.done'), 'info')
    navigation.goBack()
  }, [shouldClose, navigation, showToast, t])

  return recap
}
