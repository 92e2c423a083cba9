import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'

import { useConfirmDiscard } from './overlay/confirm'

/**
 * Asks before the screen is left with unsaved changes. Call the returned function before
 * navigating away after a save or a deletion, so that this navigation is not questioned.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation()
  const confirmDiscard = useConfirmDiscard()
  const isLeavingAllowed = useRef(false)

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action)
    }
  })

  return () => {
    isLeavingAllowed.current = true
  }
}
