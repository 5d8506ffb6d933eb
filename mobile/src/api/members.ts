import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'

import { api, unwrapResponse } from './client'
import { invalidateMembership } from './groups'
import { fetchAllPages } from './pagination'
import { queryKeys } from './queryKeys'
import type { Schemas } from './types'

export function useMembers(groupId: string) {
  return useQuery({
    queryKey: queryKeys.members(groupId),
    queryFn: () =>
      fetchAllPages((cursor) =>
        unwrapResponse(api.GET('/groups/{groupId}/members', { params: { path: { groupId }, query: { cursor } } }))
      ),
  })
}

export function useApproveMember(groupId: string) {
  return useMembershipMutation(groupId, (userId: string) =>
    unwrapResponse(api.PUT('/groups/{groupId}/members/{userId}/approval', { params: { path: { groupId, userId } } }))
  )
}

export function useSetMemberRole(groupId: string) {
  return useMembershipMutation(groupId, ({ userId, role }: { userId: string; role: Schemas['Role'] }) =>
    unwrapResponse(
      api.PUT('/groups/{groupId}/members/{userId}/role', { params: { path: { groupId, userId } }, body: { role } })
    )
  )
}

/** Removes an active member or declines a pending one. */
export function useRemoveMember(groupId: string) {
  return useMembershipMutation(groupId, (userId: string) => deleteMembership(groupId, userId))
}

export function deleteMembership(groupId: string, userId: string): Promise<void> {
  return unwrapResponse(api.DELETE('/groups/{groupId}/members/{userId}', { params: { path: { groupId, userId } } }))
}

/** Refetches after a refusal too, which usually means that another admin changed the same member. */
function useMembershipMutation<Variables>(groupId: string, mutationFn: (variables: Variables) => Promise<void>) {
  const queryClient = useQueryClient()

  return useMutation({ mutationFn, onSettled: () => invalidateMembership(queryClient, groupId) })
}
