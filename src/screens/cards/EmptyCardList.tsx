import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { EmptyState, Skeleton } from '@/components'
import { useIsLoadingRecords } from '@/features/recaps/useIsLoadingRecords'
import { spacing } from '@/theme'

const SKELETON_NAME_WIDTHS = ['52%', '66%', '44%', '58%'] as const

/** Shows a skeleton until it is known that the account has no cards. */
export function EmptyCardList({
  isFiltered,
}: {
  isFiltered: boolean
}): ReactElement {
  const { t } = useTranslation('cards')
  const isLoading = useIsLoadingRecords()

  if (isFiltered || !isLoading) {
    return (
      <EmptyState
        icon={isFiltered ? 'search-x' : 'id-card'}
        title={t(isFiltered ? 'search.emptyTitle' : 'empty.title')}
        message={t(isFiltered ? 'search.emptyMessage' : 'empty.message')}
        style={styles.emptyState}
      />
    )
  }
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      {SKELETON_NAME_WIDTHS.map((width) => (
        <View key={width} style={styles.skeletonRow}>
          <Skeleton width={91} height={52} />
          <View style={styles.skeletonText}>
            <Skeleton width={width} height={16} />
            <Skeleton width="38%" />
          </View>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  emptyState: { paddingHorizontal: 0 },
  skeletonRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 80,
  },
  skeletonText: { flex: 1, gap: spacing.md },
})
