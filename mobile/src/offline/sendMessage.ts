import type { QueryClient } from '@tanstack/react-query'

import { cacheMessage } from '@/api/chatCache'
import { api, unwrapResponse } from '@/api/client'

import type { MessageWrite } from './queuedWrite'

export async function sendMessage(write: MessageWrite, queryClient: QueryClient): Promise<void> {
  const { groupId, threadId, messageId, text } = write
  const message = await unwrapResponse(
    api.PUT('/threads/{threadId}/messages/{messageId}', { params: { path: { threadId, messageId } }, body: { text } })
  )
  cacheMessage(queryClient, groupId, message)
}
