import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { EmptyState, Skeleton } from '@/components'
import { useIsLoadingRecords } from '@/features/recaps/useIsLoadingRecords'
import { spacing } from '@/theme'

import { EmptyIllustration } from './EmptyIllustration'

const SKELETON_TITLE_WIDTHS = ['46%', '58%', '38%', '52%'] as const

/** Shows a skeleton until it is known that the account has no recaps. */
export function EmptyList(): ReactElement {
  const { t } = useTranslation('home')
  const isLoading = useIsLoadingRecords()

  if (!isLoading) {
    return (
      <EmptyState
        illustration={<EmptyIllustration />}
        title={t('empty.title')}
        message={t('empty.message')}
        style={styles.emptyState}
      />
    )
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={styles.skeleton}
    >
      <Skeleton width="30%" height={22} />
      {SKELETON_TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.skeletonRow}>
          <View style={styles.skeletonLine}>
            <Skeleton width={width} height={18} />
            <Skeleton width={32} />
          </View>
          <View style={styles.skeletonLine}>
            <Skeleton width="42%" />
            <Skeleton width={64} />
          </View>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  emptyState: { paddingHorizontal: 0 },
  skeleton: { gap: 28, paddingTop: spacing.xxl },
  skeletonRow: { gap: spacing.lg },
  skeletonLine: { flexDirection: 'row', justifyContent: 'space-between' },
})
