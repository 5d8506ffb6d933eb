import type { TFunction } from 'i18next'

export type ChatParamList = {
  Thread: { threadId: string }
  CreateThread: { groupId: string }
}

export function renderChatRoutes(_t: TFunction) {
  return null
}
