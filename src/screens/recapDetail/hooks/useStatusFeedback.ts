import { useIsFocused } from '@react-navigation/native'
import { useEffect, useRef } from 'react'
import { AccessibilityInfo } from 'react-native'

import { useHaptics } from '@/components'
import type { RecapView } from '@/services/records'

import { useStatusTitle } from './useStatusText'

/** Announces each status change that happens while the screen is visible. */
export function useStatusFeedback(recap: RecapView): void {
  const haptics = useHaptics()
  const isFocused = useIsFocused()
  const { status } = recap
  const previousStatus = useRef(status)
  const title = useStatusTitle(recap)

  useEffect(() => {
    if (isFocused && status !== previousStatus.current) {
      AccessibilityInfo.announceForAccessibility(title)
      if (status === 'failed') haptics.trigger('warning')
    }
    previousStatus.current = status
  }, [status, title, isFocused, haptics])
}
