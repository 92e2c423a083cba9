import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Divider, Icon, SectionHeader, Skeleton, Text } from '@/components'
import { useLanguageName } from '@/features/languages/useLanguageName'
import {
  getTranscriptLanguage,
  isAwaitingUpload,
  isEnglishRecap,
} from '@/features/recaps/processing'
import type { TranscriptField } from '@/features/recaps/processing'
import type { RecapView } from '@/services/records'
import { radii, spacing } from '@/theme'

import { TranscriptSection } from './TranscriptSection'

/** Each text of an unfinished recap in the order of processing, with skeletons for what is coming. */
export function PartialResults({ recap }: { recap: RecapView }): ReactElement {
  const { t } = useTranslation('recapDetail')
  const isProcessing = recap.status !== 'failed' && !isAwaitingUpload(recap)
  const fields: TranscriptField[] = isEnglishRecap(recap)
    ? ['transcriptOriginal']
    : ['transcriptOriginal', 'transcriptEnglish']

  return (
    <>
      {fields.map((field) =>
        recap[field] === null && isProcessing ? (
          <TranscriptSkeleton
            key={field}
            languageTag={getTranscriptLanguage(recap, field)}
          />
        ) : (
          <TranscriptSection key={field} recap={recap} field={field} />
        )
      )}
      {isProcessing && (
        <View aria-busy>
          <SectionHeader title={t('highlights.title')} />
          <View style={styles.tiles}>
            <Skeleton height={76} radius={radii.card} style={styles.tile} />
            <Skeleton height={76} radius={radii.card} style={styles.tile} />
          </View>
        </View>
      )}
    </>
  )
}

function TranscriptSkeleton({ languageTag }: { languageTag: string }) {
  return (
    <View aria-busy>
      <SectionHeader title={useLanguageName(languageTag)} />
      <View style={styles.lines}>
        <Skeleton width="100%" />
        <Skeleton width="92%" />
        <Skeleton width="54%" />
      </View>
    </View>
  )
}

export function UploadPlaceholder({
  recap,
}: {
  recap: RecapView
}): ReactElement | null {
  const { t } = useTranslation('recapDetail')
  if (!isAwaitingUpload(recap)) return null
  return (
    <>
      <Divider />
      <View style={styles.placeholder}>
        <Icon name="file-text" size={24} tone="muted" />
        <Text variant="callout" tone="muted" isCentered>
          {t('progress.afterUpload')}
        </Text>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1 },
  lines: { gap: spacing.lg },
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
})
