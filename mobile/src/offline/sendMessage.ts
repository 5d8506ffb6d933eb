import type { QueryClient } from '@tanstack/react-query'

import { api, unwrapResponse } from '@/api/client'
import { invalidateQueryKeys } from '@/api/queryClient'
import { queryKeys } from '@/api/queryKeys'

import type { MessageWrite } from './queuedWrite'

export async function sendMessage({ groupId, threadId, messageId, text }: MessageWrite, queryClient: QueryClient): Promise<void> {
  await unwrapResponse(
    api.PUT('/threads/{threadId}/messages/{messageId}', { params: { path: { threadId, messageId } }, body: { text } })
  )
  await invalidateQueryKeys(queryClient, queryKeys.messages(threadId), queryKeys.threads(groupId))
}
