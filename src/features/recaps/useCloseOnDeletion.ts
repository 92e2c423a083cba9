import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'

import { useToast } from '@/components'
import { useRecords } from '@/services/hooks'

/** Closes the screen with `message` once the `record` that it shows no longer exists. */
export function useCloseOnDeletion(
  record: object | undefined,
  message: string
): void {
  const navigation = useNavigation()
  const showToast = useToast()
  const isLoaded = useRecords((state) => state.isLoaded)
  // A covered screen waits for focus, so that it never closes the screen above it.
  const shouldClose = useIsFocused() && isLoaded && !record

  useEffect(() => {
    if (!shouldClose) return
    showToast(message, 'info')
    navigation.goBack()
  }, [shouldClose, navigation, showToast, message])
}
