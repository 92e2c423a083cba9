import { usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

import { Dialog, Portal, useIsKeyboardVisible } from '@/components'
import {
  useRecordingController,
  useRecordingState,
} from '@/features/recording/RecordingProvider'
import { spacing } from '@/theme'

import { DetailFields } from './DetailFields'
import { LevelMeter } from './LevelMeter'
import { PhasePill } from './PhasePill'
import { RecordingControls } from './RecordingControls'
import { DurationBar, RecordingTimer } from './RecordingTimer'
import { TopicPrompts } from './TopicPrompts'

const MIN_REGULAR_HEIGHT = 720

export function ActiveRecording({
  hasEnded,
}: {
  hasEnded: boolean
}): ReactElement {
  const { t } = useTranslation('recording')
  const controller = useRecordingController()
  const hasAudio = useRecordingState(
    ({ phase }) => phase !== 'idle' && phase !== 'starting'
  )
  const isKeyboardVisible = useIsKeyboardVisible()
  const isCompact = useSafeAreaFrame().height < MIN_REGULAR_HEIGHT
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false)

  function openDiscardDialog() {
    Keyboard.dismiss()
    setIsDiscardDialogOpen(true)
  }

  function handleDiscardAnswer(isConfirmed: boolean) {
    setIsDiscardDialogOpen(false)
    if (isConfirmed) {
      void controller.discard()
    }
  }

  usePreventRemove(hasAudio && !hasEnded, openDiscardDialog)

  return (
    <>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        {!isKeyboardVisible && <PhasePill />}
        <View style={[styles.gauges, isCompact && styles.compactGauges]}>
          <RecordingTimer isSmall={isKeyboardVisible && isCompact} />
          {!(isKeyboardVisible && isCompact) && (
            <LevelMeter height={isCompact || isKeyboardVisible ? 56 : 112} />
          )}
          <DurationBar />
        </View>
        {!isKeyboardVisible && <TopicPrompts isCompact={isCompact} />}
      </ScrollView>
      <DetailFields />
      <RecordingControls
        isCompact={isCompact || isKeyboardVisible}
        hasCaptions={!isKeyboardVisible}
        onDiscard={openDiscardDialog}
      />
      {/* Not `useConfirm`: the question must disappear when the recording ends by itself. */}
      {isDiscardDialogOpen && !hasEnded && (
        <Portal>
          <Dialog
            icon="trash-2"
            tone="danger"
            title={t('discardDialog.title')}
            message={t('discardDialog.message')}
            confirmLabel={t('discard')}
            cancelLabel={t('discardDialog.cancel')}
            onAnswer={handleDiscardAnswer}
          />
        </Portal>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  gauges: {
    flexGrow: 3,
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingVertical: spacing.lg,
  },
  compactGauges: { gap: spacing.md, paddingVertical: spacing.xs },
})
