import type { QueryClient } from '@tanstack/react-query'

import { invalidateQueryKeys } from '@/api/queryClient'
import { queryKeys } from '@/api/queryKeys'

import { chatHandlers } from './handlers/chatHandlers'
import { eventHandlers } from './handlers/eventHandlers'
import { groupHandlers } from './handlers/groupHandlers'
import { notificationHandlers } from './handlers/notificationHandlers'
import { postHandlers } from './handlers/postHandlers'
import { signUpHandlers } from './handlers/signUpHandlers'
import type { RealtimeEvent, RealtimeEventHandlers } from './types'

const featureHandlers: RealtimeEventHandlers[] = [
  { resync: (_event, queryClient) => invalidateQueryKeys(queryClient, queryKeys.all()) },
  groupHandlers,
  eventHandlers,
  signUpHandlers,
  postHandlers,
  chatHandlers,
  notificationHandlers,
]

export function dispatchRealtimeEvent(event: RealtimeEvent, queryClient: QueryClient): void {
  for (const handlers of featureHandlers) handlers[event.type]?.(event, queryClient)
}
