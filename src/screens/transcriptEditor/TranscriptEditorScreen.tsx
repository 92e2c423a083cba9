import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { MAX_TRANSCRIPT_LENGTH } from '@/api/limits'
import {
  FieldMessage,
  Footer,
  Input,
  NavBar,
  Screen,
  TextButton,
  useUnsavedChangesGuard,
} from '@/components'
import { getTextDirection } from '@/features/languages/languages'
import { useLanguageName } from '@/features/languages/useLanguageName'
import { PlaybackBar } from '@/features/recaps/components/PlaybackBar'
import { getTranscriptLanguage } from '@/features/recaps/processing'
import type { TranscriptField } from '@/features/recaps/processing'
import { validateLength } from '@/features/recaps/textFields'
import { usePlayback } from '@/features/recaps/usePlayback'
import { useSaveRecap } from '@/features/recaps/useSaveRecap'
import { useScreenRecap } from '@/features/recaps/useScreenRecap'
import type { ScreenProps } from '@/navigation/types'
import type { RecapView } from '@/services/records'
import { createThemedStyles, radii, spacing, typography } from '@/theme'

export function TranscriptEditorScreen({
  route,
}: ScreenProps<'TranscriptEditor'>): ReactElement {
  const recap = useScreenRecap(route.params.recapId)
  return (
    <Screen>
      {recap ? (
        <TranscriptEditor recap={recap} field={route.params.field} />
      ) : (
        <NavBar leading="close" />
      )}
    </Screen>
  )
}

function TranscriptEditor({
  recap,
  field,
}: {
  recap: RecapView
  field: TranscriptField
}) {
  const { t } = useTranslation('recapDetail')
  const styles = useStyles()
  const navigation = useNavigation()
  const playback = usePlayback(recap.id)
  const saveRecap = useSaveRecap(recap)
  const languageTag = getTranscriptLanguage(recap, field)
  const language = useLanguageName(languageTag)

  // A re-run that finishes meanwhile changes `recap`, but never the text being typed.
  const [initialText] = useState(recap[field] ?? '')
  const [text, setText] = useState(initialText)
  const [isSaving, setIsSaving] = useState(false)
  const isChanged = text.trim() !== initialText.trim()
  const allowLeaving = useUnsavedChangesGuard(isChanged)
  const error =
    text.trim() === ''
      ? t('validation.transcriptRequired')
      : validateLength(t, text, MAX_TRANSCRIPT_LENGTH)

  async function saveText() {
    setIsSaving(true)
    if (await saveRecap(isChanged ? { [field]: text.trim() } : {})) {
      allowLeaving()
      navigation.goBack()
    } else {
      setIsSaving(false)
    }
  }

  return (
    <>
      <NavBar
        leading="close"
        title={t('transcript.edit', { language })}
        textAction={
          <TextButton
            label={t('save', { ns: 'common' })}
            disabled={error !== undefined || isSaving}
            onPress={saveText}
          />
        }
      />
      <View style={styles.content}>
        <Input
          aria-label={t('transcript.text', { language })}
          autoFocus
          multiline
          value={text}
          onChangeText={setText}
          style={[
            styles.input,
            getTextDirection(languageTag) === 'rtl' && styles.rightToLeft,
            error !== undefined && styles.invalid,
          ]}
        />
        <FieldMessage error={error} />
      </View>
      <Footer>
        <PlaybackBar recap={recap} playback={playback} />
      </Footer>
    </>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    flex: 1,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  input: {
    ...typography.transcript,
    flex: 1,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 2,
    borderRadius: radii.field,
    borderColor: colors.accent.solid,
    textAlignVertical: 'top',
  },
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
  invalid: { borderColor: colors.warning.fg },
}))
