import { useFormik } from 'formik'
import { useTranslation } from 'react-i18next'

import { isValidEmail, normalizeEmail } from '@/features/auth/email'
import { useLocalWrite } from '@/features/recaps/useLocalWrite'
import { useAccount, useRecords } from '@/services/hooks'

export interface RecipientForm {
  value: string
  error: string | undefined
  submitCount: number
  /** The field holds typed text that has not been submitted. */
  hasUnsavedChanges: boolean
  setValue(text: string): void
  submit(): void
}

/** Starts with the default recipient. A valid submission becomes the new default. */
export function useRecipientForm(
  onSubmit: (recipient: string) => void
): RecipientForm {
  const { t } = useTranslation(['summary', 'common'])
  const { database } = useAccount()
  const awaitWrite = useLocalWrite()
  const defaultRecipient = useRecords(
    ({ settings }) => settings.defaultRecipient
  )

  const form = useFormik({
    initialValues: { recipient: defaultRecipient ?? '' },
    validate({ recipient }) {
      if (recipient.trim() === '') return { recipient: t('recipient.required') }
      return isValidEmail(recipient)
        ? {}
        : { recipient: t('common:errors.invalid_recipient') }
    },
    async onSubmit(values, { resetForm }) {
      const recipient = normalizeEmail(values.recipient)
      resetForm({ values: { recipient } })
      onSubmit(recipient)
      if (recipient !== defaultRecipient) {
        await awaitWrite(
          database.updateSettings({ defaultRecipient: recipient })
        )
      }
    },
  })

  return {
    value: form.values.recipient,
    error: form.submitCount > 0 ? form.errors.recipient : undefined,
    submitCount: form.submitCount,
    hasUnsavedChanges: form.dirty && form.values.recipient.trim() !== '',
    setValue: form.handleChange('recipient'),
    submit: form.submitForm,
  }
}
