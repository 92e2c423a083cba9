import { useEffect, useRef, useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet } from 'react-native'
import { useShallow } from 'zustand/react/shallow'

import {
  FormScrollView,
  NavBar,
  Screen,
  TextField,
  useUnsavedChangesGuard,
} from '@/components'
import type { InputHandle } from '@/components'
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

  // Focus also scrolls the field and its error back into view.
  const recipientInput = useRef<InputHandle>(null)
  useEffect(() => {
    if (form.error) recipientInput.current?.focus()
  }, [form.error, form.submitCount])

  return (
    <Screen>
      <NavBar leading="close" title={t('title')} />
      <FormScrollView contentContainerStyle={styles.content}>
        <DayPicker dayKey={dayKey} onSelectDay={setDayKey} />
        <TextField
          {...EMAIL_INPUT_PROPS}
          ref={recipientInput}
          isClearable={!isSending}
          readOnly={isSending}
          label={t('recipient.label')}
          placeholder={t('recipient.placeholder')}
          returnKeyType="done"
          value={form.value}
          error={form.error}
          onChangeText={form.setValue}
          style={styles.recipient}
        />
        <Preview recaps={recaps} />
      </FormScrollView>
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
