import { useIsFocused } from '@react-navigation/native'
import { isToday } from 'date-fns'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { ListRow, TextButton, useAnnouncement } from '@/components'
import type { IconName } from '@/components'
import {
  findUploadDelayReason,
  getSyncStatus,
  summarizeUnsent,
} from '@/features/settings/syncStatus'
import type { SyncStatus } from '@/features/settings/syncStatus'
import { useManualSync } from '@/features/settings/useAccountActions'
import { useFailureText, useFormatters } from '@/i18n'
import { useRecords, useSyncState } from '@/services/hooks'
import { spacing } from '@/theme'

const ICONS: Record<SyncStatus['kind'], IconName> = {
  synced: 'cloud-check',
  starting: 'loader-circle',
  downloading: 'loader-circle',
  sending: 'cloud-upload',
  offline: 'cloud-off',
  failed: 'triangle-alert',
}

export function SyncStatusRow(): ReactElement {
  const { t } = useTranslation('settings')
  const { formatDay, formatTime } = useFormatters()
  const getFailureText = useFailureText()
  const isFocused = useIsFocused()
  const manualSync = useManualSync()
  const sync = useSyncState((state) => state)
  const unsent = summarizeUnsent(useRecords((state) => state.unsentCounts))
  const status = getSyncStatus(
    sync,
    unsent !== null,
    useRecords(findUploadDelayReason)
  )

  function getDetail() {
    if (status.kind === 'downloading')
      return t('sync.progress', status.progress)
    if (status.kind === 'failed') return getFailureText(status.failure)
    return status.kind === 'offline' && unsent ? t('sync.offlineDetail') : null
  }

  function getLastSyncText() {
    if (sync.lastSyncedAt === null) return t('sync.never')
    const time = formatTime(sync.lastSyncedAt)
    return isToday(sync.lastSyncedAt)
      ? t('sync.lastToday', { time })
      : t('sync.lastEarlier', { day: formatDay(sync.lastSyncedAt), time })
  }

  const title =
    unsent && status.kind !== 'downloading'
      ? t(`unsent.${unsent.kind}`, { count: unsent.count })
      : t(`sync.titles.${status.kind}`)
  useAnnouncement(isFocused ? title : null)

  return (
    <ListRow
      icon={ICONS[status.kind]}
      tone={
        status.kind === 'failed' || status.kind === 'offline'
          ? 'warning'
          : undefined
      }
      title={title}
      subtitle={[getDetail(), getLastSyncText()].filter(Boolean).join('\n')}
    >
      <TextButton
        label={t('sync.action')}
        isLoading={manualSync.isPending}
        onPress={manualSync.run}
        style={styles.action}
      />
    </ListRow>
  )
}

// The touch target extends into the row's padding.
const styles = StyleSheet.create({ action: { marginVertical: -spacing.md } })
