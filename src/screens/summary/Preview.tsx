import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { EmptyState, SectionHeader } from '@/components'
import type { RecapView } from '@/services/records'
import { spacing } from '@/theme'

import { PreviewRow } from './PreviewRow'

export function Preview({
  recaps,
}: {
  recaps: readonly RecapView[]
}): ReactElement {
  const { t } = useTranslation('summary')
  if (recaps.length === 0) {
    return (
      <EmptyState
        icon="calendar"
        title={t('empty.title')}
        message={t('empty.message')}
      />
    )
  }

  const readyCount = recaps.filter(({ status }) => status === 'ready').length
  const processingCount = recaps.length - readyCount
  const counts = [
    readyCount > 0 && t('preview.readyCount', { count: readyCount }),
    processingCount > 0 &&
      t('preview.processingCount', { count: processingCount }),
  ]

  return (
    <View style={styles.preview}>
      <SectionHeader
        title={t('preview.title')}
        detail={counts.filter(Boolean).join(t('preview.countSeparator'))}
        style={styles.header}
      />
      {recaps.map((recap) => (
        <PreviewRow key={recap.id} recap={recap} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  preview: { marginTop: spacing.md },
  header: { paddingVertical: spacing.sm },
})
