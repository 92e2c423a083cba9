import { useRef } from 'react'

import { useHaptics } from '@/components'
import { useLocalWrite } from '@/features/recaps/useLocalWrite'

/**
 * Returns a function that runs `write` and then closes a sheet. It writes once, however often the
 * form is submitted. On failure the sheet stays open, and the write can be tried again.
 */
export function useCloseAfterWrite(
  onClose: () => void
): (write: () => Promise<void>) => Promise<void> {
  const haptics = useHaptics()
  const awaitWrite = useLocalWrite()
  const hasStartedWrite = useRef(false)
  return async (write) => {
    if (hasStartedWrite.current) return
    hasStartedWrite.current = true
    if (await awaitWrite(write())) {
      haptics.trigger('success')
      onClose()
    } else {
      hasStartedWrite.current = false
    }
  }
}
