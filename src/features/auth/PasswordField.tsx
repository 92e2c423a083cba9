import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { MIN_PASSWORD_LENGTH } from '@/api/limits'
import { IconButton, TextField } from '@/components'
import type { TextFieldProps } from '@/components'

interface PasswordFieldProps extends TextFieldProps {
  /** States the minimum length, and lets password managers suggest a password. */
  isNewPassword: boolean
}

export function PasswordField({
  isNewPassword,
  ...props
}: PasswordFieldProps): ReactElement {
  const { t } = useTranslation('auth')
  const [isRevealed, setIsRevealed] = useState(false)
  return (
    <TextField
      {...props}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      hint={
        isNewPassword
          ? t('password.hint', { length: MIN_PASSWORD_LENGTH })
          : undefined
      }
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off' : 'eye'}
          iconSize={20}
          tone="muted"
          label={t(isRevealed ? 'password.hide' : 'password.show')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  )
}
