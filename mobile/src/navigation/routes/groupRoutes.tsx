import type { TFunction } from 'i18next'

export type GroupParamList = {
  GroupPicker: undefined
  CreateGroup: undefined
  EditGroup: { groupId: string }
  Invite: { groupId: string }
  JoinWithCode: undefined
  JoinConfirm: { code: string }
  PendingApproval: { groupId: string }
  EditHousehold: { groupId: string }
  Members: { groupId: string }
}

export function renderGroupRoutes(_t: TFunction) {
  return null
}
