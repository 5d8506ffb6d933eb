import type { QueryClient } from '@tanstack/react-query'

import { invalidateSchedule } from '@/api/scheduleCache'
import { refreshSignUp } from '@/api/signUps'

import type { RealtimeEvent, RealtimeEventHandlers } from '../types'

function refreshClaims({ groupId, resourceId }: RealtimeEvent, queryClient: QueryClient): Promise<void> {
  return resourceId ? refreshSignUp(queryClient, resourceId) : invalidateSchedule(queryClient, groupId)
}

export const signUpHandlers: RealtimeEventHandlers = {
  'signup.changed': ({ groupId }, queryClient) => invalidateSchedule(queryClient, groupId),
  'slot.claimed': refreshClaims,
  'slot.released': refreshClaims,
}
