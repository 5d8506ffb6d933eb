import { refreshEvent } from '@/api/events'
import { invalidateQueryKeys } from '@/api/queryClient'
import { queryKeys } from '@/api/queryKeys'
import { invalidateSchedule } from '@/api/scheduleCache'

import type { RealtimeEventHandlers } from '../types'

export const eventHandlers: RealtimeEventHandlers = {
  'event.changed': ({ groupId }, queryClient) => invalidateSchedule(queryClient, groupId),
  'rsvp.changed': ({ groupId, resourceId }, queryClient) => {
    if (!resourceId) return invalidateSchedule(queryClient, groupId)
    return Promise.all([
      refreshEvent(queryClient, resourceId),
      invalidateQueryKeys(queryClient, queryKeys.attendance(resourceId)),
    ])
  },
}
