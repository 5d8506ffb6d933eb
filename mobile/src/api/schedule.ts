import { useQuery } from '@tanstack/react-query'

import { api, unwrapResponse } from './client'
import { fetchAllPages } from './pagination'
import { queryKeys } from './queryKeys'
import { evictListedDetails } from './scheduleCache'

/** The instants [from, to). Align them to days or months, because they are part of the query key. */
interface TimeRange {
  from: string
  to: string
}

/** Lists the events and sign-ups that overlap `range`, in `groupId` or else in all of the user's groups. */
export function useSchedule(range: TimeRange, groupId?: string) {
  return useQuery({
    queryKey: queryKeys.schedule(groupId ?? 'all', range),
    queryFn: async ({ client }) => {
      const items = await fetchAllPages((cursor) =>
        unwrapResponse(api.GET('/me/schedule', { params: { query: { ...range, groupId, cursor } } }))
      )
      evictListedDetails(client, items)
      return items
    },
  })
}
