import { useRef } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import {
  Banner,
  Button,
  Footer,
  FormScrollView,
  NavBar,
  Screen,
  Text,
  TextButton,
} from '@/components'
import type { InputHandle } from '@/components'
import { PasswordField } from '@/features/auth/PasswordField'
import { RESET_CODE_LENGTH } from '@/features/auth/resetCode'
import { useResetPasswordForm } from '@/features/auth/useResetPasswordForm'
import { useFailureText } from '@/i18n'
import type { ScreenProps } from '@/navigation/types'
import { spacing } from '@/theme'

import { CodeField } from './CodeField'

export function ResetPasswordScreen({
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const { email } = route.params
  const { t } = useTranslation('auth')
  const getFailureText = useFailureText()
  const { form, isSaving, failure, isResending, resendCode } =
    useResetPasswordForm(email)
  const passwordInput = useRef<InputHandle>(null)
  const errors = form.submitCount > 0 ? form.errors : {}

  function handleCodeChange(code: string) {
    void form.setFieldValue('code', code)
    if (code.length === RESET_CODE_LENGTH) passwordInput.current?.focus()
  }

  return (
    <Screen>
      <NavBar />
      <FormScrollView contentContainerStyle={styles.content}>
        <Text role="heading" variant="title" style={styles.title}>
          {t('reset.title')}
        </Text>
        <Text tone="muted">{t('reset.instruction')}</Text>
        <Text weight="medium">{email}</Text>
        {failure && (
          <Banner
            title={t('reset.failureTitle')}
            message={getFailureText(failure)}
            style={styles.banner}
          />
        )}
        <View style={styles.codeHeader}>
          <Text aria-hidden variant="callout" weight="semibold" tone="muted">
            {t('reset.codeLabel')}
          </Text>
          <TextButton
            icon="rotate-cw"
            label={t('reset.resend')}
            isLoading={isResending}
            onPress={resendCode}
          />
        </View>
        <CodeField
          label={t('reset.codeLabel')}
          code={form.values.code}
          error={errors.code}
          onChange={handleCodeChange}
        />
        <PasswordField
          ref={passwordInput}
          isNewPassword
          label={t('reset.passwordLabel')}
          returnKeyType="done"
          value={form.values.password}
          error={errors.password}
          onChangeText={form.handleChange('password')}
          onSubmitEditing={form.submitForm}
          style={styles.password}
        />
      </FormScrollView>
      <Footer>
        <Button
          label={t('reset.submit')}
          isLoading={isSaving}
          onPress={form.submitForm}
        />
      </Footer>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
  title: { marginBottom: 10 },
  banner: { marginTop: spacing.xl },
  codeHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    marginTop: spacing.lg,
  },
  password: { marginTop: spacing.xxl },
})
