import { createContext, useContext } from 'react'
import { useStore } from 'zustand'

import type { DeviceServices } from '@/device'

import type { RecordState } from '../records'
import type {
  AccountServices,
  SessionService,
  SessionState,
  SyncState,
} from '../types'

interface Services {
  device: DeviceServices
  session: SessionService
  sessionState: SessionState
  account: AccountServices | null
}

export const ServicesContext = createContext<Services | null>(null)

function useServices(): Services {
  const services = useContext(ServicesContext)
  if (!services) throw new Error('The component has no ServicesProvider parent')
  return services
}

export function useDevice(): DeviceServices {
  return useServices().device
}

export function useSession(): SessionService {
  return useServices().session
}

export function useSessionState(): SessionState {
  return useServices().sessionState
}

export function useAccount(): AccountServices {
  const { account } = useServices()
  if (!account) throw new Error('useAccount requires the signedIn phase')
  return account
}

/** `selector` must return a stable value; wrap one that builds an object in `useShallow`. */
export function useRecords<T>(selector: (state: RecordState) => T): T {
  return useStore(useAccount().database.store, selector)
}

/** `selector` must return a stable value, as for `useRecords`. */
export function useSyncState<T>(selector: (state: SyncState) => T): T {
  return useStore(useAccount().sync.store, selector)
}
