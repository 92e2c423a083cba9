import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'

import { ResetPasswordScreen } from '@/screens/resetPassword/ResetPasswordScreen'
import { SignInScreen } from '@/screens/signIn/SignInScreen'

import type { RootStackParamList } from './types'
import { LIGHT_STATUS_BAR, useStackOptions } from './useStackOptions'

const Stack = createNativeStackNavigator<RootStackParamList>()

export function SignedOutNavigator(): ReactElement {
  const { defaultOptions } = useStackOptions()
  return (
    <Stack.Navigator screenOptions={defaultOptions}>
      <Stack.Screen
        name="SignIn"
        component={SignInScreen}
        options={LIGHT_STATUS_BAR}
      />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  )
}
