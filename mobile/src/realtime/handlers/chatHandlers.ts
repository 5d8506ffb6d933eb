import { invalidateQueryKeys } from '@/api/queryClient'
import { queryKeys } from '@/api/queryKeys'

import type { RealtimeHandlers } from '../types'

const invalidateThread: RealtimeHandlers['chat.changed'] = ({ groupId, resourceId }, queryClient) =>
  invalidateQueryKeys(queryClient, queryKeys.messages(resourceId), queryKeys.thread(resourceId), queryKeys.threads(groupId), queryKeys.groups())

export const chatHandlers: RealtimeHandlers = {
  'chat.message': invalidateThread,
  'chat.changed': invalidateThread,
}
