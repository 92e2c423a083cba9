import { useEffect, useMemo, useState } from 'react'
import type { PropsWithChildren, ReactElement } from 'react'
import { useStore } from 'zustand'

import type { DeviceServices } from '@/device'

import { createSessionService } from '../session/sessionService'
import type { AccountServices } from '../types'
import { ServicesContext } from './servicesContext'

/** Creates the session service, restores the last session, and closes it on unmount. */
export function ServicesProvider({
  device,
  children,
}: PropsWithChildren<{ device: DeviceServices }>): ReactElement {
  const [session] = useState(() => createSessionService(device))
  const sessionState = useStore(session.store)

  // The account outlives sign-out, because its screens can render once more before they unmount.
  const [account, setAccount] = useState<AccountServices | null>(null)
  if (sessionState.phase === 'signedIn' && sessionState.account !== account) {
    setAccount(sessionState.account)
  }

  useEffect(() => {
    void session.restore()
    return () => session.close()
  }, [session])

  const services = useMemo(
    () => ({ device, session, sessionState, account }),
    [device, session, sessionState, account]
  )
  return <ServicesContext value={services}>{children}</ServicesContext>
}
