import { useIsFocused } from '@react-navigation/native'
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react'
import type { PropsWithChildren, ReactElement } from 'react'
import type { LayoutChangeEvent } from 'react-native'

import { useHaptics } from '../haptics'
import { ToastView } from './ToastView'
import type { ToastKind } from './ToastView'

/** `kind` defaults to `success`. The `success` and `warning` kinds also trigger their haptic. */
type ShowToast = (message: string, kind?: ToastKind) => void

interface ToastControls {
  showToast: ShowToast
  addClearance(height: number): void
}

const ToastContext = createContext<ToastControls | null>(null)

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const haptics = useHaptics()
  const [toast, setToast] = useState<{
    id: number
    message: string
    kind: ToastKind
  } | null>(null)
  const [clearance, setClearance] = useState(0)
  const removeToast = useCallback(() => setToast(null), [])

  const controls = useMemo<ToastControls>(
    () => ({
      showToast(message, kind = 'success') {
        if (kind !== 'info') haptics.trigger(kind)
        setToast((previous) => ({ id: (previous?.id ?? 0) + 1, message, kind }))
      },
      addClearance: (height) => setClearance((total) => total + height),
    }),
    [haptics]
  )

  return (
    <ToastContext value={controls}>
      {children}
      {toast && (
        <ToastView
          key={toast.id}
          message={toast.message}
          kind={toast.kind}
          clearance={clearance}
          onHidden={removeToast}
        />
      )}
    </ToastContext>
  )
}

function useToastControls(): ToastControls {
  const controls = useContext(ToastContext)
  if (!controls)
    throw new Error('Toast hooks must be called inside ToastProvider.')
  return controls
}

export function useToast(): ShowToast {
  return useToastControls().showToast
}

/** Keeps toasts above the view that takes the returned `onLayout`, while its screen has focus. */
export function useToastClearance(): (event: LayoutChangeEvent) => void {
  const { addClearance } = useToastControls()
  const isFocused = useIsFocused()
  const [height, setHeight] = useState(0)

  useEffect(() => {
    if (!isFocused) return
    addClearance(height)
    return () => addClearance(-height)
  }, [addClearance, isFocused, height])

  return (event) => setHeight(event.nativeEvent.layout.height)
}
