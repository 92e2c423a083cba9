import { useSupersededEditToast } from '@/features/settings/useSupersededEditToast'

/** Runs the hooks that must be mounted exactly once while an account is signed in. */
export function SignedInEffects(): null {
  useSupersededEditToast()
  return null
}
