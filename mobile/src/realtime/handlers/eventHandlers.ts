import { invalidateQueryKeys } from '@/api/queryClient'
import { queryKeys } from '@/api/queryKeys'

import type { RealtimeHandlers } from '../types'

export const eventHandlers: RealtimeHandlers = {
  'event.changed': ({ groupId, resourceId }, queryClient) =>
    invalidateQueryKeys(queryClient, queryKeys.event(resourceId), queryKeys.attendance(resourceId), queryKeys.series(), queryKeys.schedule(), queryKeys.feed(groupId)),
  'rsvp.changed': ({ groupId, resourceId }, queryClient) =>
    invalidateQueryKeys(queryClient, queryKeys.event(resourceId), queryKeys.attendance(resourceId), queryKeys.schedule(), queryKeys.feed(groupId)),
}
