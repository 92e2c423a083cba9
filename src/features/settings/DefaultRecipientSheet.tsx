import { useFormik } from 'formik'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { BottomSheet, Button, TextField } from '@/components'
import { isValidEmail, normalizeEmail } from '@/features/auth/email'
import { EMAIL_INPUT_PROPS } from '@/features/auth/emailInputProps'
import { useRecords } from '@/services/hooks'

import { useSaveSettings } from './useSaveSettings'

export function DefaultRecipientSheet({
  onClose,
}: {
  onClose(): void
}): ReactElement {
  const { t } = useTranslation(['settings', 'common'])
  const defaultRecipient = useRecords(
    (state) => state.settings.defaultRecipient
  )
  const saveSettings = useSaveSettings(onClose)
  const form = useFormik({
    initialValues: { recipient: defaultRecipient ?? '' },
    validate: ({ recipient }) =>
      recipient.trim() === '' || isValidEmail(recipient)
        ? {}
        : { recipient: t('common:errors.invalid_email') },
    onSubmit: ({ recipient }) =>
      saveSettings({ defaultRecipient: normalizeEmail(recipient) || null }),
  })

  return (
    <BottomSheet
      title={t('defaultRecipient.title')}
      hasUnsavedChanges={form.dirty}
      onClose={onClose}
      footer={<Button label={t('common:save')} onPress={form.submitForm} />}
    >
      <TextField
        {...EMAIL_INPUT_PROPS}
        isClearable
        autoFocus
        label={t('defaultRecipient.label')}
        placeholder={t('defaultRecipient.placeholder')}
        hint={t('defaultRecipient.hint')}
        returnKeyType="done"
        value={form.values.recipient}
        error={form.submitCount > 0 ? form.errors.recipient : undefined}
        onChangeText={form.handleChange('recipient')}
        onSubmitEditing={form.submitForm}
      />
    </BottomSheet>
  )
}
