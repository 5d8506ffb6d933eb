import type { TFunction } from 'i18next'

export type AuthParamList = {
  SignIn: undefined
  CreateAccount: undefined
  PhoneCode: { phone: string }
  ForgotPassword: { email: string }
  ResetPassword: { email: string }
}

export function renderAuthRoutes(_t: TFunction) {
  return null
}
