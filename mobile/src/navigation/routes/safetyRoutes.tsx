import type { TFunction } from 'i18next'

export type SafetyParamList = {
  Reports: { groupId: string }
  BlockedMembers: undefined
}

export function renderSafetyRoutes(_t: TFunction) {
  return null
}
