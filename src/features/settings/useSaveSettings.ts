import { useHaptics } from '@/components'
import { useLocalWrite } from '@/features/recaps/useLocalWrite'
import { useAccount } from '@/services/hooks'
import type { SettingsFields } from '@/services/types'

/** Returns a function that stores settings and calls `onSaved`, or else shows the failure. */
export function useSaveSettings(
  onSaved: () => void
): (fields: Partial<SettingsFields>) => Promise<void> {
  const { database } = useAccount()
  const haptics = useHaptics()
  const awaitWrite = useLocalWrite()
  return async (fields) => {
    if (!(await awaitWrite(database.updateSettings(fields)))) return
    haptics.trigger('success')
    onSaved()
  }
}
