import { useNavigation } from '@react-navigation/native'
import { useRef } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { MarkedText, SectionHeader, Text, TextButton } from '@/components'
import { getTextDirection } from '@/features/languages/languages'
import { useLanguageName } from '@/features/languages/useLanguageName'
import { getTranscriptLanguage } from '@/features/recaps/processing'
import type { TranscriptField } from '@/features/recaps/processing'
import type { RecapView } from '@/services/records'

import type { ViewHandle } from '../hooks/useDetailScroll'
import type { TranscriptMark } from '../hooks/useHighlightSelection'

interface TranscriptSectionProps {
  recap: RecapView
  field: TranscriptField
  mark?: TranscriptMark | null
  /** Receives a view whose bottom edge is that of the marked line. */
  onMarkLayout?(view: ViewHandle): void
}

export function TranscriptSection({
  recap,
  field,
  mark,
  onMarkLayout,
}: TranscriptSectionProps): ReactElement | null {
  const { t } = useTranslation('recapDetail')
  const navigation = useNavigation()
  const measuringViewRef = useRef<ViewHandle>(null)
  const languageTag = getTranscriptLanguage(recap, field)
  const language = useLanguageName(languageTag)
  const text = recap[field]
  if (text === null) return null

  const source = t(
    field === 'transcriptEnglish'
      ? 'transcript.translation'
      : 'transcript.original'
  )
  const textProps = {
    variant: 'transcript',
    isRightToLeft: getTextDirection(languageTag) === 'rtl',
  } as const

  return (
    <View>
      <SectionHeader
        title={language}
        detail={
          recap[`${field}Edited`] ? t('transcript.edited', { source }) : source
        }
      >
        <TextButton
          icon="pencil"
          label={t('edit', { ns: 'common' })}
          aria-label={t('transcript.edit', { language })}
          onPress={() =>
            navigation.navigate('TranscriptEditor', {
              recapId: recap.id,
              field,
            })
          }
        />
      </SectionHeader>
      <View>
        <MarkedText
          {...textProps}
          selectable
          accessibilityLanguage={languageTag}
          text={text}
          ranges={mark ? [mark.range] : []}
        />
        {/* A span reports no layout, so an invisible copy of the text up to the mark is measured. */}
        {mark && (
          <View
            key={mark.pressCount}
            ref={measuringViewRef}
            aria-hidden
            onLayout={() =>
              measuringViewRef.current &&
              onMarkLayout?.(measuringViewRef.current)
            }
            style={styles.measuringView}
          >
            <Text {...textProps}>{text.slice(0, mark.range.end)}</Text>
          </View>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  measuringView: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    opacity: 0,
    pointerEvents: 'none',
  },
})
