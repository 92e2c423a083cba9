import { useContext, useEffect, useRef } from 'react'
import type { RefObject } from 'react'
import { AccessibilityInfo } from 'react-native'
import type { HostInstance } from 'react-native'

import { durationsMs } from '@/theme'

import { IsClosingContext } from './Portal'

/**
 * Moves the screen reader to the returned ref's view once its overlay has entered. Its cursor
 * would otherwise stay on the hidden control that opened the overlay.
 */
export function useScreenReaderFocus(): RefObject<HostInstance | null> {
  const viewRef = useRef<HostInstance>(null)
  const isClosing = useContext(IsClosingContext)
  useEffect(() => {
    if (isClosing) return
    const timer = setTimeout(() => {
      if (!viewRef.current) return
      AccessibilityInfo.sendAccessibilityEvent(viewRef.current, 'focus')
    }, durationsMs.slide)
    return () => clearTimeout(timer)
  }, [isClosing])
  return viewRef
}
