import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { PixelRatio, View } from 'react-native'

import { Text, Touchable } from '@/components'
import { HighlightChip } from '@/features/recaps/components/HighlightChip'
import { StatusBadge } from '@/features/recaps/components/StatusBadge'
import { useRecapText } from '@/features/recaps/useRecapText'
import { selectPreviewContent } from '@/features/summary/preview'
import type { RecapView } from '@/services/records'
import { createThemedStyles, spacing } from '@/theme'

const TIME_WIDTH = 41
// With less room than this beside it, the price moves to a line of its own.
const MIN_NAMES_WIDTH = 120

/** Opens its recap, so that a price can be corrected before the summary is sent. */
export const PreviewRow = memo(function PreviewRow({
  recap,
}: {
  recap: RecapView
}) {
  const { t } = useTranslation('summary')
  const styles = useStyles()
  const navigation = useNavigation()
  const { getTitle, getTime, getFailureTitle } = useRecapText()
  const isReady = recap.status === 'ready'
  const { amount, subject } = selectPreviewContent(recap.highlights)

  function getSubtitle() {
    if (isReady) return subject ?? t('preview.noPrice')
    if (recap.status === 'failed') return getFailureTitle(recap)
    return recap.transcriptOriginal
      ? t('preview.noHighlights')
      : t('preview.noTranscript')
  }

  return (
    <View style={styles.row}>
      <Touchable
        feedback="fade"
        onPress={() =>
          navigation.navigate('RecapDetail', { recapId: recap.id })
        }
        style={styles.content}
      >
        <Text
          variant="callout"
          tone="muted"
          isTabular
          style={{ minWidth: TIME_WIDTH * PixelRatio.getFontScale() }}
        >
          {/* "AM" or "PM" goes below the digits, so that the names stay aligned. */}
          {getTime(recap).replace(' ', '\n')}
        </Text>
        <View style={styles.columns}>
          <View style={styles.names}>
            <Text variant="label" numberOfLines={1}>
              {getTitle(recap)}
            </Text>
            <Text variant="callout" tone="muted" numberOfLines={2}>
              {getSubtitle()}
            </Text>
          </View>
          {!isReady && (
            <StatusBadge
              status={recap.status}
              label={t('preview.stillProcessing')}
            />
          )}
          {isReady && amount && (
            <View style={styles.amount}>
              <HighlightChip highlight={amount} />
              {!amount.amountVerified && (
                <Text variant="caption" tone="warning">
                  {t('preview.unverified')}
                </Text>
              )}
            </View>
          )}
        </View>
      </Touchable>
    </View>
  )
})

const useStyles = createThemedStyles(({ colors }) => ({
  row: { borderTopWidth: 1, borderColor: colors.border.default },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 71,
    paddingVertical: spacing.lg,
  },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  names: { flexGrow: 1, flexBasis: MIN_NAMES_WIDTH },
  amount: { alignItems: 'center', maxWidth: '100%' },
}))
