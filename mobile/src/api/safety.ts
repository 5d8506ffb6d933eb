import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'

import { api, unwrapResponse } from './client'
import { fetchAllPages } from './pagination'
import { invalidateQueryKeys } from './queryClient'
import { queryKeys } from './queryKeys'
import type { Schemas } from './types'

/** The unresolved reports of `groupId`, newest first. Only an admin may read them. */
export function useReports(groupId: string) {
  return useQuery({
    queryKey: queryKeys.reports(groupId),
    queryFn: () =>
      fetchAllPages((cursor) =>
        unwrapResponse(api.GET('/groups/{groupId}/reports', { params: { path: { groupId }, query: { cursor } } }))
      ),
  })
}

export function useCreateReport(groupId: string) {
  return useMutation({
    mutationFn: (body: Schemas['ReportInput']) =>
      unwrapResponse(api.POST('/groups/{groupId}/reports', { params: { path: { groupId } }, body })),
  })
}

/** Refetches the list after a refusal too, which usually means that another admin resolved the report. */
export function useResolveReport(groupId: string, reportId: string) {
  const queryClient = useQueryClient()

  return useMutation({
    mutationFn: (resolution: Schemas['ReportResolution']) =>
      unwrapResponse(
        api.PUT('/reports/{reportId}/resolution', { params: { path: { reportId } }, body: { resolution } })
      ),
    onSettled: () => invalidateQueryKeys(queryClient, queryKeys.reports(groupId)),
  })
}

export function useBlockedUsers() {
  return useQuery({
    queryKey: queryKeys.blockedUsers(),
    queryFn: () => fetchAllPages((cursor) => unwrapResponse(api.GET('/me/blocks', { params: { query: { cursor } } }))),
  })
}

export function useSetBlock() {
  const queryClient = useQueryClient()

  return useMutation({
    mutationFn: ({ userId, isBlocked }: { userId: string; isBlocked: boolean }) => {
      const options = { params: { path: { userId } } }
      return unwrapResponse(
        isBlocked ? api.PUT('/me/blocks/{userId}', options) : api.DELETE('/me/blocks/{userId}', options)
      )
    },
    // A block filters posts, comments, messages and unread counts in every group, and publishes no realtime event.
    onSuccess: () => queryClient.invalidateQueries(),
  })
}
