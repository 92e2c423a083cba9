import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { useFormik } from 'formik'
import type { FormikErrors, FormikProps } from 'formik'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { resolveLanguage } from '@/features/languages/languages'
import { useDevice, useSession } from '@/services/hooks'
import type { Credentials } from '@/services/types'

import { isValidEmail, normalizeEmail } from './email'
import { validateNewPassword } from './password'

type SignInMode = 'signIn' | 'signUp'
type SignInAction = SignInMode | 'requestReset'

interface SignInRequest extends Credentials {
  action: SignInAction
}

interface SignInForm {
  form: FormikProps<Credentials>
  mode: SignInMode
  pendingAction: SignInAction | null
  failure: { action: SignInAction; error: Error } | null
  /** Validates the fields that `action` needs, then runs it. */
  submit(action: SignInAction): Promise<void>
  /** Keeps the typed text and clears the errors. */
  selectMode(mode: SignInMode): void
}

export function useSignInForm(initialEmail: string): SignInForm {
  const { t } = useTranslation(['auth', 'common'])
  const navigation = useNavigation()
  const session = useSession()
  const { locale, haptics } = useDevice()
  const [mode, setMode] = useState<SignInMode>('signIn')
  // A ref, because `submitForm` validates before a state change would be rendered.
  const submittedAction = useRef<SignInAction>(mode)

  async function runAction({ action, password, ...values }: SignInRequest) {
    const email = normalizeEmail(values.email)
    switch (action) {
      case 'signIn':
        return session.signIn({ email, password })
      case 'signUp':
        return session.signUp(
          { email, password },
          resolveLanguage(locale.languageTags)
        )
      case 'requestReset':
        await session.requestPasswordReset(email)
        navigation.navigate('ResetPassword', { email })
    }
  }

  function validate({ email, password }: Credentials) {
    const action = submittedAction.current
    const errors: FormikErrors<Credentials> = {}
    if (email.trim() === '')
      errors.email = t(
        action === 'requestReset' ? 'email.requiredForReset' : 'email.required'
      )
    else if (!isValidEmail(email))
      errors.email = t('common:errors.invalid_email')

    const passwordErrorCode =
      action === 'signUp' && validateNewPassword(password)
    if (passwordErrorCode)
      errors.password = t(`common:errors.${passwordErrorCode}`)
    else if (action === 'signIn' && password === '')
      errors.password = t('password.required')
    return errors
  }

  const request = useMutation({
    mutationFn: runAction,
    onError: () => haptics.trigger('warning'),
  })
  const form = useFormik<Credentials>({
    initialValues: { email: initialEmail, password: '' },
    validate,
    onSubmit: (values) => {
      Keyboard.dismiss()
      request.mutate({ ...values, action: submittedAction.current })
    },
  })

  return {
    form,
    mode,
    pendingAction: request.isPending ? request.variables.action : null,
    failure: request.isError
      ? { action: request.variables.action, error: request.error }
      : null,
    async submit(action) {
      if (request.isPending) return
      if (action !== 'requestReset') setMode(action)
      request.reset()
      submittedAction.current = action
      await form.submitForm()
    },
    selectMode(nextMode) {
      if (request.isPending) return
      request.reset()
      form.resetForm({ values: form.values })
      setMode(nextMode)
    },
  }
}
