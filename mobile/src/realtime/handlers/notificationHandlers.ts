import { invalidateQueryKeys } from '@/api/queryClient'
import { queryKeys } from '@/api/queryKeys'

import type { RealtimeEventHandlers } from '../types'

export const notificationHandlers: RealtimeEventHandlers = {
  'notification.created': (_event, queryClient) => invalidateQueryKeys(queryClient, queryKeys.notifications()),
}
