import type { TFunction } from 'i18next'

export type SignUpParamList = {
  SignUpDetail: { signUpId: string }
  /** Edits `signUpId`, or without it creates a sign-up, linked to `eventId` or on `date` if given. */
  SignUpForm: { groupId: string; signUpId?: string; eventId?: string; date?: string }
}

export function renderSignUpRoutes(_t: TFunction) {
  return null
}
