import { useInfiniteQuery } from '@tanstack/react-query'

import { api, unwrapResponse } from './client'
import { cursorPagination } from './pagination'
import { queryKeys } from './queryKeys'
import { evictListedDetails } from './scheduleCache'

export function useFeed(groupId: string) {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.feed(groupId),
    queryFn: async ({ client, pageParam: cursor }) => {
      const page = await unwrapResponse(
        api.GET('/groups/{groupId}/feed', { params: { path: { groupId }, query: { cursor } } })
      )
      evictListedDetails(client, page.items)
      return page
    },
  })
}
