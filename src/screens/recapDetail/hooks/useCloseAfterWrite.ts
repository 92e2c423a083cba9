import { useHaptics } from '@/components'
import { useLocalWrite } from '@/features/recaps/useLocalWrite'

/** Returns a function that closes a sheet once `write` is stored. On failure the sheet stays open. */
export function useCloseAfterWrite(
  onClose: () => void
): (write: Promise<void>) => Promise<void> {
  const haptics = useHaptics()
  const awaitWrite = useLocalWrite()
  return async (write) => {
    if (!(await awaitWrite(write))) return
    haptics.trigger('success')
    onClose()
  }
}
