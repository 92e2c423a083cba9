import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components'
import { useFailureText } from '@/i18n'
import { useRecords, useSyncState } from '@/services/hooks'

export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation('home')
  const getFailureText = useFailureText()
  const { isOnline, progress, lastFailure, lastSyncedAt } = useSyncState(
    (state) => state
  )
  const unsentCount = useRecords(({ unsentCounts }) => unsentCounts.recaps)

  if (!isOnline) {
    return (
      <Banner
        icon="cloud-off"
        title={
          unsentCount > 0
            ? t('offlineWithUnsent', { count: unsentCount })
            : t('offline')
        }
      />
    )
  }
  if (progress) {
    return (
      <Banner
        icon="loader-circle"
        tone="accent"
        title={t('syncProgress', {
          loaded: progress.loadedRecapCount,
          total: progress.totalRecapCount,
        })}
      />
    )
  }
  // Without this, a new phone that cannot reach the server would look like an empty account.
  if (lastFailure && lastSyncedAt === null) {
    return (
      <Banner
        title={t('firstSyncFailed')}
        message={getFailureText(lastFailure)}
      />
    )
  }
  return null
}
