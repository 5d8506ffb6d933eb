import type { TFunction } from 'i18next'

export type AccountParamList = {
  /** The Profile screen for a user who has no group, and therefore no tabs. */
  Account: undefined
  EditProfile: undefined
  ChangePassword: undefined
  DeleteAccount: undefined
  Notifications: undefined
  NotificationSettings: { groupId: string }
  Help: undefined
}

export function renderAccountRoutes(_t: TFunction) {
  return null
}
