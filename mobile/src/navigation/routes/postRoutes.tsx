import type { TFunction } from 'i18next'

export type PostParamList = {
  PostDetail: { postId: string }
  /** Edits `postId`, or without it creates a post. */
  PostComposer: { groupId: string; postId?: string }
  PhotoViewer: { urls: string[]; initialIndex: number }
}

export function renderPostRoutes(_t: TFunction) {
  return null
}
