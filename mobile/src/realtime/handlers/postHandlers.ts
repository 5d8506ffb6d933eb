import { findFeedPost } from '@/api/postCache'
import { refreshPost } from '@/api/posts'
import { invalidateQueryKeys } from '@/api/queryClient'
import { queryKeys } from '@/api/queryKeys'

import type { RealtimeEventHandlers } from '../types'

// A post shows the title and time of its linked event or sign-up.
const invalidatePosts: RealtimeEventHandlers['event.changed'] = (_event, queryClient) =>
  invalidateQueryKeys(queryClient, queryKeys.post())

export const postHandlers: RealtimeEventHandlers = {
  'post.changed': ({ groupId, resourceId }, queryClient) => {
    void invalidateQueryKeys(queryClient, queryKeys.comments(resourceId))
    // A vote or a comment on a listed post costs one small request, not one for each loaded feed page.
    if (resourceId && findFeedPost(queryClient, resourceId)) return refreshPost(queryClient, resourceId)
    return invalidateQueryKeys(queryClient, queryKeys.post(resourceId), queryKeys.feed(groupId))
  },
  'event.changed': invalidatePosts,
  'signup.changed': invalidatePosts,
}
