import { refreshEvent } from '@/api/events'
import { invalidateQueryKeys } from '@/api/queryClient'
import { queryKeys } from '@/api/queryKeys'
import { invalidateSchedule } from '@/api/scheduleCache'

import type { RealtimeHandlers } from '../types'

export const eventHandlers: RealtimeHandlers = {
  'event.changed': ({ groupId }, queryClient) => invalidateSchedule(queryClient, groupId),
  'rsvp.changed': ({ groupId, resourceId }, queryClient) => {
    if (!resourceId) return invalidateSchedule(queryClient, groupId)
    return Promise.all([
      refreshEvent(queryClient, resourceId),
      invalidateQueryKeys(queryClient, queryKeys.attendance(resourceId)),
    ])
  },
}
