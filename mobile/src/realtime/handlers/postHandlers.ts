import { invalidateQueryKeys } from '@/api/queryClient'
import { queryKeys } from '@/api/queryKeys'

import type { RealtimeHandlers } from '../types'

export const postHandlers: RealtimeHandlers = {
  'post.changed': ({ groupId, resourceId }, queryClient) =>
    invalidateQueryKeys(queryClient, queryKeys.post(resourceId), queryKeys.comments(resourceId), queryKeys.feed(groupId)),
  'group.changed': ({ groupId }, queryClient) => invalidateQueryKeys(queryClient, queryKeys.reports(groupId)),
}
