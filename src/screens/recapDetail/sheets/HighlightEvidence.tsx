import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Highlight } from '@/api/generated'
import { Banner, Icon, MarkedText, Text } from '@/components'
import { PlaybackBar } from '@/features/recaps/components/PlaybackBar'
import type { Playback } from '@/features/recaps/playback'
import { getEnglishField } from '@/features/recaps/processing'
import { extractSentence, findSourceRange } from '@/features/recaps/sourceQuote'
import type { RecapView } from '@/services/records'
import { createThemedStyles, radii, spacing } from '@/theme'

interface HighlightEvidenceProps {
  highlight: Highlight
  recap: RecapView
  playback: Playback
}

/** The sentence that supports `highlight`, or else a warning and the audio to check it against. */
export function HighlightEvidence({
  highlight,
  recap,
  playback,
}: HighlightEvidenceProps): ReactElement | null {
  const { t } = useTranslation('recapDetail')
  const styles = useStyles()
  if (!highlight.amountVerified) {
    return (
      <>
        <Banner
          title={t('highlightForm.unverifiedTitle')}
          message={t('highlightForm.unverifiedMessage')}
        />
        <PlaybackBar recap={recap} playback={playback} />
      </>
    )
  }
  const transcript = recap[getEnglishField(recap)] ?? ''
  const sourceRange = findSourceRange(transcript, highlight)
  if (!sourceRange) return null

  const { text, range } = extractSentence(transcript, sourceRange)
  return (
    <View style={styles.quote}>
      <View style={styles.label}>
        <Icon name="quote" size={14} tone="muted" />
        <Text variant="caption" weight="semibold" tone="muted">
          {t('highlightForm.quote')}
        </Text>
      </View>
      <MarkedText
        text={`“${text}”`}
        ranges={[{ start: range.start + 1, end: range.end + 1 }]}
        style={styles.text}
      />
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  quote: {
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    paddingHorizontal: 14,
    borderRadius: radii.field,
    backgroundColor: colors.bg.muted,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { lineHeight: 23 },
}))
