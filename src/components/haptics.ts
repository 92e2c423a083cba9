import { createContext, useContext } from 'react'

interface HapticFeedback {
  trigger(kind: 'impact' | 'warning' | 'success' | 'selection'): void
}

export const HapticsContext = createContext<HapticFeedback>({
  trigger: () => undefined,
})

export function useHaptics(): HapticFeedback {
  return useContext(HapticsContext)
}
