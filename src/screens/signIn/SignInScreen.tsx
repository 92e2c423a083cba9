import { useRef } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import {
  Banner,
  Button,
  Footer,
  FormScrollView,
  Screen,
  TextButton,
  TextField,
} from '@/components'
import type { InputHandle } from '@/components'
import { EMAIL_INPUT_PROPS } from '@/features/auth/emailInputProps'
import { PasswordField } from '@/features/auth/PasswordField'
import { useSignInForm } from '@/features/auth/useSignInForm'
import { useExpiredAccountErasure } from '@/features/settings/useAccountActions'
import { useFailureText } from '@/i18n'
import { useSessionState } from '@/services/hooks'
import { spacing } from '@/theme'

import { SignInHeader } from './SignInHeader'

export function SignInScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common'])
  const getFailureText = useFailureText()
  const sessionState = useSessionState()
  const expiredEmail =
    sessionState.phase === 'signedOut' ? sessionState.expiredSessionEmail : null
  const { form, mode, pendingAction, failure, submit, selectMode } =
    useSignInForm(expiredEmail ?? '')
  const erasure = useExpiredAccountErasure()
  const emailInput = useRef<InputHandle>(null)
  const passwordInput = useRef<InputHandle>(null)

  const { email, password } = form.values
  const isSignUp = mode === 'signUp'
  const canRetry = failure?.action === mode
  const errors = form.submitCount > 0 ? form.errors : {}

  function startSignUp() {
    if (email !== '' && password !== '') return void submit('signUp')
    selectMode('signUp')
    const emptyInput = email === '' ? emailInput : passwordInput
    emptyInput.current?.focus()
  }

  return (
    <Screen edges={['bottom']}>
      <FormScrollView bounces={false} contentContainerStyle={styles.content}>
        <SignInHeader />
        <View style={styles.form}>
          {failure && (
            <Banner
              title={t(`failureTitles.${failure.action}`)}
              message={getFailureText(failure.error)}
            />
          )}
          {!failure && !isSignUp && expiredEmail !== null && (
            <Banner
              tone="accent"
              icon="clock"
              title={t('expired.title')}
              message={t('expired.message')}
              action={{ label: t('erase.action'), onPress: erasure.run }}
            />
          )}
          <TextField
            {...EMAIL_INPUT_PROPS}
            ref={emailInput}
            label={t('email.label')}
            placeholder={t('email.placeholder')}
            autoComplete="username"
            returnKeyType="next"
            submitBehavior="submit"
            value={email}
            error={errors.email}
            onChangeText={form.handleChange('email')}
            onSubmitEditing={() => passwordInput.current?.focus()}
          />
          <PasswordField
            ref={passwordInput}
            isNewPassword={isSignUp}
            label={t('password.label')}
            placeholder={t(
              isSignUp ? 'password.newPlaceholder' : 'password.placeholder'
            )}
            returnKeyType="go"
            value={password}
            error={errors.password}
            onChangeText={form.handleChange('password')}
            onSubmitEditing={() => submit(mode)}
          />
          {!isSignUp && (
            <TextButton
              label={t('forgotPassword')}
              isLoading={pendingAction === 'requestReset'}
              onPress={() => submit('requestReset')}
              style={styles.forgotPassword}
            />
          )}
        </View>
        <Footer>
          <Button
            label={canRetry ? t('common:retry') : t(mode)}
            icon={canRetry ? 'rotate-cw' : undefined}
            isLoading={pendingAction === mode}
            onPress={() => submit(mode)}
          />
          {isSignUp ? (
            <Button
              variant="secondary"
              label={t('haveAccount')}
              onPress={() => selectMode('signIn')}
            />
          ) : (
            <Button
              variant="secondary"
              label={t('signUp')}
              onPress={startSignUp}
            />
          )}
        </Footer>
      </FormScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  form: {
    gap: spacing.lg,
    paddingTop: spacing.xxxl,
    paddingHorizontal: spacing.gutter,
  },
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.sm },
})
