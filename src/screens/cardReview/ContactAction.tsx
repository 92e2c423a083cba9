import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton, useToast } from '@/components'
import {
  buildEmailUrl,
  buildPhoneUrl,
  buildWebsiteUrl,
} from '@/features/cards/contactUrls'
import { useDevice } from '@/services/hooks'

const ACTIONS = {
  phone: { icon: 'phone', buildUrl: buildPhoneUrl },
  email: { icon: 'mail', buildUrl: buildEmailUrl },
  website: { icon: 'external-link', buildUrl: buildWebsiteUrl },
} as const

interface ContactActionProps {
  kind: keyof typeof ACTIONS
  value: string
}

/** Renders nothing unless `value` can be opened. */
export function ContactAction({
  kind,
  value,
}: ContactActionProps): ReactElement | null {
  const { t } = useTranslation('cards')
  const { externalApps } = useDevice()
  const showToast = useToast()
  const { icon, buildUrl } = ACTIONS[kind]
  const url = buildUrl(value)
  if (url === null) return null

  return (
    <IconButton
      icon={icon}
      iconSize={20}
      tone="accent"
      label={t(`fields.${kind}.open`, { value })}
      onPress={() =>
        externalApps
          .openUrl(url)
          .catch(() => showToast(t('review.openFailed'), 'warning'))
      }
    />
  )
}
