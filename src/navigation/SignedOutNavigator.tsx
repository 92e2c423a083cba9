import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'

import { ResetPasswordScreen } from '@/screens/resetPassword/ResetPasswordScreen'
import { SignInScreen } from '@/screens/signIn/SignInScreen'

import type { RootStackParamList } from './types'
import { useReducedMotionOptions } from './useReducedMotionOptions'

const Stack = createNativeStackNavigator<RootStackParamList>()

export function SignedOutNavigator(): ReactElement {
  const motionOptions = useReducedMotionOptions()
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, ...motionOptions }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  )
}
