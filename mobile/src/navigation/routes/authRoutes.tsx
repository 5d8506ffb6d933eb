import { CreateAccountScreen } from '@/screens/auth/CreateAccountScreen'
import { ForgotPasswordScreen } from '@/screens/auth/ForgotPasswordScreen'
import { PhoneCodeScreen } from '@/screens/auth/PhoneCodeScreen'
import { ResetPasswordScreen } from '@/screens/auth/ResetPasswordScreen'
import { SignInScreen } from '@/screens/auth/SignInScreen'

import { Stack } from '../Stack'
import type { RoutesTranslate } from '../types'

export type AuthParamList = {
  SignIn: undefined
  CreateAccount: undefined
  PhoneCode: { phone: string }
  ForgotPassword: { email: string }
  ResetPassword: { email: string }
}

export function renderAuthRoutes(t: RoutesTranslate) {
  return (
    <Stack.Group>
      <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: t('auth:signIn'), headerShown: false }} />
      <Stack.Screen
        name="CreateAccount"
        component={CreateAccountScreen}
        options={{ title: t('auth:createAccount.title') }}
      />
      <Stack.Screen name="PhoneCode" component={PhoneCodeScreen} options={{ title: t('auth:signIn') }} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} options={{ title: t('auth:reset.title') }} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} options={{ title: t('auth:reset.title') }} />
    </Stack.Group>
  )
}
