import { cacheMessage, invalidateThread } from '@/api/chatCache'

import type { RealtimeHandlers } from '../types'

export const chatHandlers: RealtimeHandlers = {
  'chat.message': ({ groupId, message }, queryClient) => {
    if (groupId && message) cacheMessage(queryClient, groupId, message)
  },
  'chat.changed': ({ groupId, resourceId }, queryClient) => invalidateThread(queryClient, groupId, resourceId),
}
