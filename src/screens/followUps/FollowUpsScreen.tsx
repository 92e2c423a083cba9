import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import {
  EmptyState,
  NavBar,
  Screen,
  Skeleton,
  Text,
  useAnnouncement,
} from '@/components'
import {
  countOpenActionItems,
  createFollowUpLoader,
} from '@/features/followUps/followUps'
import { useDerivedRecords } from '@/features/recaps/useDerivedRecords'
import { useRecords } from '@/services/hooks'
import { spacing } from '@/theme'

import { CardSegment } from './CardSegment'
import { FollowUpList } from './FollowUpList'

const SKELETON_WIDTHS = ['46%', '58%'] as const

export function FollowUpsScreen(): ReactElement {
  const { t } = useTranslation('followUps')
  const openCount = useRecords(countOpenActionItems)
  const { value: followUps, isLoading } = useDerivedRecords(
    'followUps',
    createFollowUpLoader
  )
  const vendorCount = followUps?.groups.length ?? 0
  const hasItems = followUps !== null && vendorCount + followUps.done.length > 0
  const summary =
    openCount && vendorCount
      ? t('summary', {
          open: t('openCount', { count: openCount }),
          vendors: t('vendorCount', { count: vendorCount }),
        })
      : t('allDone')
  useAnnouncement(hasItems ? summary : null)

  const header = (
    <View style={styles.header}>
      <Text role="heading" variant="display">
        {t('title')}
      </Text>
      {hasItems && <Text tone="muted">{summary}</Text>}
    </View>
  )

  return (
    <Screen background="grouped" edges={['top']}>
      <NavBar />
      {hasItems ? (
        <FollowUpList followUps={followUps} header={header} />
      ) : (
        <ScrollView contentContainerStyle={styles.content}>
          {header}
          {isLoading ? (
            <View accessible role="progressbar" aria-label={t('loading')}>
              {SKELETON_WIDTHS.map((width) => (
                <CardSegment key={width} isFirst isLast>
                  <View style={styles.skeleton}>
                    <Skeleton width={width} height={18} />
                    <Skeleton width="84%" />
                    <Skeleton width="68%" />
                  </View>
                </CardSegment>
              ))}
            </View>
          ) : (
            <EmptyState
              icon="list-checks"
              title={t('empty.title')}
              message={t('empty.message')}
              style={styles.emptyState}
            />
          )}
        </ScrollView>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.xxs, paddingBottom: spacing.xl },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  skeleton: { gap: spacing.gutter, paddingVertical: spacing.gutter },
  emptyState: { paddingHorizontal: 0, paddingBottom: 96 },
})
