import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Banner } from '@/components'
import { useSyncState } from '@/services/hooks'
import { spacing } from '@/theme'

/** Says why recaps from other devices can be missing from the results. */
export function CoverageBanner(): ReactElement | null {
  const { t } = useTranslation('search')
  const cause = useSyncState(({ isOnline, progress, lastFailure }) => {
    if (!isOnline) return 'offline'
    if (progress) return 'syncing'
    return lastFailure ? 'syncFailed' : null
  })
  if (cause === null) return null

  const isSyncing = cause === 'syncing'
  return (
    <Banner
      icon={isSyncing ? 'loader-circle' : 'cloud-off'}
      tone={isSyncing ? 'accent' : 'warning'}
      title={t(`coverage.${cause}`)}
      message={t('coverage.message')}
      style={styles.banner}
    />
  )
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.md } })
