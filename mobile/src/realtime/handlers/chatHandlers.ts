import { cacheMessage, invalidateThread } from '@/api/chatCache'

import type { RealtimeEventHandlers } from '../types'

export const chatHandlers: RealtimeEventHandlers = {
  'chat.message': ({ groupId, message }, queryClient) => {
    if (groupId && message) cacheMessage(queryClient, groupId, message)
  },
  'chat.changed': ({ groupId, resourceId }, queryClient) => invalidateThread(queryClient, groupId, resourceId),
}
