import { createContext, useContext, useMemo } from 'react'
import type { PropsWithChildren, ReactElement } from 'react'
import { useStore } from 'zustand'

import { useAccount, useDevice } from '@/services/hooks'

import { createRecordingController } from './controller'
import type { RecordingController, RecordingState } from './types'
import { useRecordingRecovery } from './useRecordingRecovery'

const ControllerContext = createContext<RecordingController | null>(null)

/** Creates the signed-in account's controller and recovers its leftover recordings. */
export function RecordingProvider({
  children,
}: PropsWithChildren): ReactElement {
  const device = useDevice()
  const account = useAccount()
  const controller = useMemo(
    () => createRecordingController({ device, account }),
    [device, account]
  )
  useRecordingRecovery(controller)
  return <ControllerContext value={controller}>{children}</ControllerContext>
}

export function useRecordingController(): RecordingController {
  const controller = useContext(ControllerContext)
  if (!controller) {
    throw new Error('Recording hooks must be called inside RecordingProvider.')
  }
  return controller
}

export function useRecordingState<Value>(
  selector: (state: RecordingState) => Value
): Value {
  return useStore(useRecordingController().store, selector)
}
