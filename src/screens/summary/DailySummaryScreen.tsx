import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'

import { NavBar, Screen, TextField, useUnsavedChangesGuard } from '@/components'
import { EMAIL_INPUT_PROPS } from '@/features/auth/emailInputProps'
import { listDayRecaps } from '@/features/summary/preview'
import { useRecipientForm } from '@/features/summary/useRecipientForm'
import { useSendSummary } from '@/features/summary/useSendSummary'
import type { ScreenProps } from '@/navigation/types'
import { useRecords, useSyncState } from '@/services/hooks'
import { spacing } from '@/theme'

import { DayPicker } from './DayPicker'
import { Preview } from './Preview'
import { SendFooter } from './SendFooter'
import { useFieldVisibility } from './useFieldVisibility'

export function DailySummaryScreen({
  navigation,
  route,
}: ScreenProps<'Summary'>): ReactElement {
  const { t } = useTranslation('summary')
  const [dayKey, setDayKey] = useState(route.params.dayKey)
  const recaps = useRecords(useShallow((state) => listDayRecaps(state, dayKey)))
  const isOnline = useSyncState((state) => state.isOnline)
  const { isSending, lastOutcome, sendTo } = useSendSummary(dayKey)

  const form = useRecipientForm((recipient) => {
    Keyboard.dismiss()
    // The user may have opened a recap from the preview meanwhile.
    sendTo(recipient, () => navigation.isFocused() && navigation.goBack())
  })
  useUnsavedChangesGuard(form.hasUnsavedChanges)
  const { scrollProps, fieldProps, handleFieldLayout } = useFieldVisibility(
    form.error !== undefined
  )

  return (
    <Screen>
      <NavBar leading="close" title={t('title')} />
      <ScrollView
        {...scrollProps}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <DayPicker dayKey={dayKey} onSelectDay={setDayKey} />
        <View onLayout={handleFieldLayout} style={styles.recipient}>
          <TextField
            {...EMAIL_INPUT_PROPS}
            {...fieldProps}
            isClearable={!isSending}
            readOnly={isSending}
            label={t('recipient.label')}
            placeholder={t('recipient.placeholder')}
            returnKeyType="done"
            value={form.value}
            error={form.error}
            onChangeText={form.setValue}
          />
        </View>
        <Preview recaps={recaps} />
      </ScrollView>
      <SendFooter
        hasRecaps={recaps.length > 0}
        isOnline={isOnline}
        isSending={isSending}
        lastOutcome={lastOutcome}
        onSend={form.submit}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  recipient: { paddingTop: spacing.gutter, paddingBottom: spacing.md },
})
