import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { useConfirm, useToast } from '@/components'
import type { DialogOptions } from '@/components'
import { useFailureText } from '@/i18n'
import { useAccount, useDevice, useRecords, useSession } from '@/services/hooks'

import { summarizeUnsent } from './syncStatus'

interface AccountAction {
  isPending: boolean
  /** Does nothing while the action is pending. */
  run(): void
}

/** Runs `action` once the user accepts any `confirmation`, and shows a failure as a toast. */
function useAction(
  action: () => Promise<void>,
  confirmation?: DialogOptions
): AccountAction {
  const confirm = useConfirm()
  const showToast = useToast()
  const getFailureText = useFailureText()
  const { isPending, mutate } = useMutation({
    mutationFn: action,
    onError: (error) => showToast(getFailureText(error), 'warning'),
  })

  async function run() {
    if (isPending) return
    if (!confirmation || (await confirm(confirmation))) mutate()
  }
  return { isPending, run }
}

export function useManualSync(): AccountAction {
  const { sync } = useAccount()
  return useAction(() => sync.synchronize())
}

export function useDataExport(): AccountAction {
  const { sync, media } = useAccount()
  const { externalApps } = useDevice()
  return useAction(async () => {
    // The server builds the export, so it needs this phone's latest edits first.
    await sync.synchronize()
    await externalApps.shareFile(
      await media.downloadExport(),
      'application/zip'
    )
  })
}

export function useSignOut(): AccountAction {
  const { t } = useTranslation('settings')
  const session = useSession()
  const unsent = summarizeUnsent(useRecords((state) => state.unsentCounts))
  const confirmLabel = t('signOut.action')
  const confirmation: DialogOptions = unsent
    ? {
        icon: 'cloud-off',
        tone: 'warning',
        title: t(`unsent.${unsent.kind}`, { count: unsent.count }),
        message: t('signOut.unsentMessage', { count: unsent.count }),
        confirmLabel,
      }
    : {
        icon: 'log-out',
        tone: 'accent',
        title: t('signOut.title'),
        message: t('signOut.message'),
        confirmLabel,
      }
  return useAction(() => session.signOut(), confirmation)
}

export function useAccountDeletion(): AccountAction {
  const { t } = useTranslation(['settings', 'common'])
  const session = useSession()
  const showToast = useToast()

  async function deleteAccount() {
    await session.deleteAccount()
    showToast(t('deleteAccount.done'))
  }
  return useAction(deleteAccount, {
    icon: 'trash-2',
    tone: 'danger',
    title: t('deleteAccount.title'),
    message: t('deleteAccount.message'),
    confirmLabel: t('common:delete'),
  })
}

/** The only way to remove the copy of an account that was deleted from another phone. */
export function useExpiredAccountErasure(): AccountAction {
  const { t } = useTranslation('auth')
  const session = useSession()
  return useAction(() => session.eraseExpiredAccount(), {
    icon: 'trash-2',
    tone: 'danger',
    title: t('erase.title'),
    message: t('erase.message'),
    confirmLabel: t('erase.confirm'),
  })
}
