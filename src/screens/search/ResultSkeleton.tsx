import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { Skeleton } from '@/components'
import { spacing } from '@/theme'

import { CoverageBanner } from './CoverageBanner'
import { useScrollProps } from './useScrollProps'

const TITLE_WIDTHS = ['46%', '58%', '38%'] as const

export function ResultSkeleton(): ReactElement {
  const { t } = useTranslation('search')
  return (
    <ScrollView {...useScrollProps()}>
      <CoverageBanner />
      <View accessible role="progressbar" aria-label={t('searching')}>
        {TITLE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <View style={styles.heading}>
              <Skeleton width={width} height={18} />
              <Skeleton width={56} height={24} />
            </View>
            <Skeleton width="100%" />
            <Skeleton width="72%" />
          </View>
        ))}
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: { gap: spacing.lg, paddingVertical: spacing.gutter },
  heading: { flexDirection: 'row', justifyContent: 'space-between' },
})
