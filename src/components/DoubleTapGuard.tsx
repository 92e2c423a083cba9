import { useEffect, useState } from 'react'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

const DOUBLE_TAP_TIMEOUT_MS = 300

/**
 * Covers its parent just after mounting, so that the second tap of a double tap does not press
 * the control that has appeared under the finger.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true)
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [])

  if (!isActive) return null
  return (
    <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} />
  )
}
