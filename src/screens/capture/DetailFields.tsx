import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { MAX_SHORT_TEXT_LENGTH } from '@/api/limits'
import { TextField } from '@/components'
import { LanguageButton } from '@/features/languages/LanguageButton'
import { LanguagePickerSheet } from '@/features/languages/LanguagePickerSheet'
import {
  useRecordingController,
  useRecordingState,
} from '@/features/recording/RecordingProvider'
import { useRecords } from '@/services/hooks'
import { radii, spacing } from '@/theme'

export function DetailFields(): ReactElement {
  const { t } = useTranslation('recording')
  const controller = useRecordingController()
  const vendorOrBooth = useRecordingState((state) => state.vendorOrBooth)
  const preferredLanguage = useRecords(
    ({ settings }) => settings.preferredLanguage
  )
  const language =
    useRecordingState((state) => state.chosenLanguage) ?? preferredLanguage
  const [isPickerOpen, setIsPickerOpen] = useState(false)

  return (
    <View style={styles.row}>
      <TextField
        label={t('vendorOrBooth.label')}
        placeholder={t('vendorOrBooth.placeholder')}
        value={vendorOrBooth}
        onChangeText={(text) =>
          controller.updateDetails({ vendorOrBooth: text })
        }
        maxLength={MAX_SHORT_TEXT_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        style={styles.field}
      />
      <LanguageButton
        tag={language}
        onPress={() => setIsPickerOpen(true)}
        style={styles.language}
      />
      {isPickerOpen && (
        <LanguagePickerSheet
          selectedTag={language}
          onSelect={(tag) => controller.updateDetails({ chosenLanguage: tag })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.gutter,
  },
  field: { flex: 1 },
  language: { maxWidth: '48%', borderRadius: radii.field },
})
