import { invalidateQueryKeys } from '@/api/queryClient'
import { queryKeys } from '@/api/queryKeys'

import type { RealtimeHandlers } from '../types'

export const notificationHandlers: RealtimeHandlers = {
  'notification.created': (_event, queryClient) => invalidateQueryKeys(queryClient, queryKeys.notifications()),
}
