import { useMutation } from '@tanstack/react-query'
import { useFormik } from 'formik'
import type { FormikErrors, FormikProps } from 'formik'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { useHaptics, useToast } from '@/components'
import { useFailureText } from '@/i18n'
import { useSession } from '@/services/hooks'

import { validateNewPassword } from './password'
import { RESET_CODE_LENGTH } from './resetCode'

interface ResetPasswordValues {
  code: string
  password: string
}

interface ResetPasswordForm {
  form: FormikProps<ResetPasswordValues>
  isSaving: boolean
  failure: Error | null
  isResending: boolean
  resendCode(): void
}

export function useResetPasswordForm(email: string): ResetPasswordForm {
  const { t } = useTranslation(['auth', 'common'])
  const session = useSession()
  const haptics = useHaptics()
  const showToast = useToast()
  const getFailureText = useFailureText()

  function validate({ code, password }: ResetPasswordValues) {
    const errors: FormikErrors<ResetPasswordValues> = {}
    if (code.length < RESET_CODE_LENGTH) errors.code = t('reset.codeIncomplete')
    const passwordErrorCode = validateNewPassword(password)
    if (passwordErrorCode)
      errors.password = t(`common:errors.${passwordErrorCode}`)
    return errors
  }

  const confirmation = useMutation({
    mutationFn: ({ code, password }: ResetPasswordValues) =>
      session.confirmPasswordReset({ email, password }, code),
    onSuccess: () => showToast(t('reset.saved')),
    onError: () => haptics.trigger('warning'),
  })
  const form = useFormik<ResetPasswordValues>({
    initialValues: { code: '', password: '' },
    validate,
    onSubmit: (values) => {
      Keyboard.dismiss()
      if (!confirmation.isPending) confirmation.mutate(values)
    },
  })
  const resend = useMutation({
    mutationFn: () => session.requestPasswordReset(email),
    onSuccess: () => {
      confirmation.reset()
      form.resetForm({ values: { ...form.values, code: '' } })
      showToast(t('reset.codeResent'))
    },
    onError: (error) => showToast(getFailureText(error), 'warning'),
  })

  return {
    form,
    isSaving: confirmation.isPending,
    failure: confirmation.error,
    isResending: resend.isPending,
    resendCode: () => resend.mutate(),
  }
}
