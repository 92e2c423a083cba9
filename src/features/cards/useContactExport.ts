import { useMutation } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useConfirm, useToast } from '@/components'
import { useLocalWrite } from '@/features/recaps/useLocalWrite'
import { useAccount, useDevice } from '@/services/hooks'
import type { CardView } from '@/services/records'

import { toContact } from './cardFields'
import type { CardDetails } from './cardFields'

interface ContactExport {
  isPending: boolean
  /** The last attempt lacked contacts permission, and the user has not granted it since. */
  isDenied: boolean
  exportContact(details: CardDetails): void
}

/** Adds the card to the phone's contacts once `saveCard` has stored it in the app. */
export function useContactExport(
  card: CardView,
  saveCard: () => Promise<boolean>
): ContactExport {
  const { t } = useTranslation('cards')
  const { addressBook, lifecycle, permissions } = useDevice()
  const { database } = useAccount()
  const awaitWrite = useLocalWrite()
  const confirm = useConfirm()
  const showToast = useToast()
  const [isDenied, setIsDenied] = useState(false)

  useEffect(
    () =>
      lifecycle.subscribeToForeground(async () => {
        if (await permissions.isGranted('contacts')) setIsDenied(false)
      }),
    [lifecycle, permissions]
  )

  const confirmDuplicate = () =>
    confirm({
      icon: 'user-round-check',
      tone: 'accent',
      title: t('contacts.duplicate.title'),
      message: t('contacts.duplicate.message'),
      confirmLabel: t('contacts.duplicate.confirm'),
    })

  async function addContact(details: CardDetails) {
    if (!(await saveCard())) return
    const isGranted = await permissions.request('contacts')
    setIsDenied(!isGranted)
    if (!isGranted) return
    if (card.savedToDevice && !(await confirmDuplicate())) return
    if (!(await addressBook.addContact(toContact(details)))) return

    showToast(t('contacts.saved'))
    if (!card.savedToDevice) {
      await awaitWrite(database.updateCard(card.id, { savedToDevice: true }))
    }
  }

  const { isPending, mutate } = useMutation({
    mutationFn: addContact,
    onError: () => showToast(t('contacts.failed'), 'warning'),
  })
  return { isPending, isDenied, exportContact: mutate }
}
