import type { Page } from '@playwright/test'

import { unwrapResponse, type Schemas, type TestUser } from './backend'

export const PHOTO_PATHS = ['mobile/assets/icon.png', 'mobile/assets/splash-icon.png']

export function createPdfFile(name: string, sizeBytes = 240_000) {
  const buffer = Buffer.alloc(sizeBytes, ' ')
  buffer.write('%PDF-1.4\n')
  return { name, mimeType: 'application/pdf', buffer }
}

export function createPost(user: TestUser, groupId: string, body: Schemas['PostInput']): Promise<Schemas['Post']> {
  return unwrapResponse(user.api.POST('/groups/{groupId}/posts', { params: { path: { groupId } }, body }))
}

export function createComment(user: TestUser, postId: string, text: string): Promise<Schemas['Comment']> {
  return unwrapResponse(user.api.POST('/posts/{postId}/comments', { params: { path: { postId } }, body: { text } }))
}

/** Opens the Post Composer from Home. */
export async function openComposer(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Add', exact: true }).click()
  await page.getByRole('dialog').getByRole('button', { name: /^Post/ }).click()
}
