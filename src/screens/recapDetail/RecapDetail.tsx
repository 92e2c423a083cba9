import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import {
  ACTION_PANEL_CLEARANCE,
  Banner,
  Divider,
  useBottomInset,
} from '@/components'
import { LinkedCardsSection } from '@/features/cards/components/LinkedCardsSection'
import {
  PLAYBACK_BAR_HEIGHT,
  PlaybackBar,
} from '@/features/recaps/components/PlaybackBar'
import {
  getEnglishField,
  hasResults,
  isEnglishRecap,
} from '@/features/recaps/processing'
import { usePlayback } from '@/features/recaps/usePlayback'
import { useFailureText } from '@/i18n'
import type { RecapView } from '@/services/records'
import { spacing } from '@/theme'

import { ActionItemsSection } from './components/ActionItemsSection'
import { DockedPlaybackBar } from './components/DockedPlaybackBar'
import { FailureActions } from './components/FailureActions'
import { HighlightsSection } from './components/HighlightsSection'
import { NextBoothPanel } from './components/NextBoothPanel'
import { PartialResults, UploadPlaceholder } from './components/PartialResults'
import { PinnedHighlights } from './components/PinnedHighlights'
import { ProcessingStatus } from './components/ProcessingStatus'
import { RecapHeader } from './components/RecapHeader'
import { RecapNavBar } from './components/RecapNavBar'
import { TranscriptSection } from './components/TranscriptSection'
import { useDetailScroll } from './hooks/useDetailScroll'
import { useHighlightSelection } from './hooks/useHighlightSelection'
import { useStatusFeedback } from './hooks/useStatusFeedback'
import { HighlightSheet } from './sheets/HighlightSheet'

interface RecapDetailProps {
  recap: RecapView
  isJustRecorded: boolean
}

export function RecapDetail({
  recap,
  isJustRecorded,
}: RecapDetailProps): ReactElement {
  const { t } = useTranslation('recapDetail')
  const getFailureText = useFailureText()
  const playback = usePlayback(recap.id)
  const selection = useHighlightSelection(recap)
  const { scrollViewRef, contentRef, ...scroll } = useDetailScroll()
  useStatusFeedback(recap)
  // Results stay once shown: a re-run must not unmount a sheet in which the user is typing.
  const [isShowingResults, setIsShowingResults] = useState(false)
  if (!isShowingResults && hasResults(recap)) setIsShowingResults(true)
  const hasPanel = isJustRecorded && recap.status !== 'failed'
  // Floating controls keep clear of the screen's edge, while the content scrolls down to it.
  const bottomInset = useBottomInset()
  const overhang =
    recap.status === 'failed' ? 0 : Math.max(bottomInset, spacing.md)
  // No text shows below the panel, where it could not be read.
  const scrollOverhang = hasPanel ? 0 : overhang
  const dockOffset = hasPanel ? ACTION_PANEL_CLEARANCE - spacing.xl : spacing.xs

  return (
    <>
      <RecapNavBar recap={recap} isTitleVisible={scroll.isPastTitle} />
      <View
        style={[
          styles.fill,
          { marginBottom: Math.max(0, overhang - bottomInset) },
        ]}
      >
        <ScrollView
          ref={scrollViewRef}
          testID="recap-detail-scroll"
          scrollEventThrottle={16}
          onScroll={scroll.handleScroll}
          style={{ marginBottom: -scrollOverhang }}
          contentContainerStyle={styles.grow}
        >
          <View
            ref={contentRef}
            collapsable={false}
            style={[
              styles.content,
              {
                paddingBottom:
                  scrollOverhang +
                  dockOffset +
                  PLAYBACK_BAR_HEIGHT +
                  spacing.xl,
              },
            ]}
          >
            <View
              onLayout={scroll.handleHighlightsLayout}
              style={styles.sections}
            >
              <View onLayout={scroll.handlePlayerLayout} style={styles.header}>
                <RecapHeader recap={recap} />
                <PlaybackBar recap={recap} playback={playback} />
              </View>
              <ProcessingStatus recap={recap} />
              {recap.rejection && (
                <Banner
                  title={t('rejectedChange')}
                  message={getFailureText(recap.rejection)}
                />
              )}
              {isShowingResults && (
                <HighlightsSection
                  recap={recap}
                  playback={playback}
                  selection={selection}
                />
              )}
            </View>
            {isShowingResults ? (
              <ActionItemsSection recap={recap} />
            ) : (
              <PartialResults recap={recap} />
            )}
            <LinkedCardsSection recap={recap} />
            {isShowingResults ? (
              <TranscriptSection
                recap={recap}
                field={getEnglishField(recap)}
                mark={selection.mark}
                onMarkLayout={scroll.scrollToBottomOf}
              />
            ) : (
              <UploadPlaceholder recap={recap} />
            )}
            {isShowingResults && !isEnglishRecap(recap) && (
              <>
                <Divider style={styles.divider} />
                <TranscriptSection recap={recap} field="transcriptOriginal" />
              </>
            )}
          </View>
        </ScrollView>
        {scroll.isPastHighlights && recap.highlights.length > 0 && (
          <PinnedHighlights
            highlights={recap.highlights}
            selection={selection}
          />
        )}
        {scroll.isPastPlayer && (
          <DockedPlaybackBar
            recap={recap}
            playback={playback}
            bottomOffset={dockOffset}
            coveredHeight={dockOffset + scrollOverhang}
          />
        )}
        {hasPanel && <NextBoothPanel recapId={recap.id} playback={playback} />}
      </View>
      {recap.status === 'failed' && <FailureActions recap={recap} />}
      {selection.editedHighlight && (
        <HighlightSheet
          recap={recap}
          highlight={selection.editedHighlight}
          playback={playback}
          onClose={() => selection.editHighlight(null)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.gutter },
  sections: { gap: spacing.lg },
  header: { gap: spacing.xl, paddingBottom: spacing.xs },
  divider: { marginTop: spacing.md, marginBottom: -spacing.xs },
})
