import { useInfiniteQuery } from '@tanstack/react-query'

import { api, unwrapResponse } from './client'
import { cursorPagination } from './pagination'
import { queryKeys } from './queryKeys'

export function useFeed(groupId: string) {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.feed(groupId),
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET('/groups/{groupId}/feed', { params: { path: { groupId }, query: { cursor } } })),
  })
}
