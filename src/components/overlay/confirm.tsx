import { createContext, useCallback, useContext, useRef, useState } from 'react'
import type { PropsWithChildren, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { Dialog } from './Dialog'
import type { DialogOptions } from './Dialog'
import { Portal, PortalHost } from './Portal'

type Confirm = (options: DialogOptions) => Promise<boolean>

const ConfirmContext = createContext<Confirm | null>(null)

/** Shows one dialog at a time above `children`; a new request cancels the open one. */
export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [options, setOptions] = useState<DialogOptions | null>(null)
  const resolveRequest = useRef<(isConfirmed: boolean) => void>(null)

  const confirm = useCallback<Confirm>((nextOptions) => {
    resolveRequest.current?.(false)
    Keyboard.dismiss()
    setOptions(nextOptions)
    return new Promise((resolve) => {
      resolveRequest.current = resolve
    })
  }, [])

  function handleAnswer(isConfirmed: boolean) {
    setOptions(null)
    resolveRequest.current?.(isConfirmed)
  }

  return (
    <ConfirmContext value={confirm}>
      <PortalHost>
        {children}
        {options && (
          <Portal>
            <Dialog {...options} onAnswer={handleAnswer} />
          </Portal>
        )}
      </PortalHost>
    </ConfirmContext>
  )
}

/** Returns a function that opens a dialog and resolves true if the user confirms. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext)
  if (!confirm)
    throw new Error('useConfirm must be called inside ConfirmProvider.')
  return confirm
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation()
  const confirm = useConfirm()
  return () =>
    confirm({
      icon: 'pencil-off',
      tone: 'danger',
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
    })
}

export function useConfirmDeletion(): (
  title: string,
  message: string
) => Promise<boolean> {
  const { t } = useTranslation()
  const confirm = useConfirm()
  return (title, message) =>
    confirm({
      icon: 'trash-2',
      tone: 'danger',
      title,
      message,
      confirmLabel: t('delete'),
    })
}
