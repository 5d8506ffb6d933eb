import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'

import { api, unwrapResponse } from './client'
import { cacheGroup } from './groups'
import { queryKeys } from './queryKeys'
import type { Schemas } from './types'

export function fetchInvite(code: string): Promise<Schemas['Invite']> {
  return unwrapResponse(api.GET('/invites/{code}', { params: { path: { code } } }))
}

/** The result is not kept after its screen closes, because it includes the user's current membership status. */
export function useInvite(code: string) {
  return useQuery({ queryKey: queryKeys.invite(code), queryFn: () => fetchInvite(code), gcTime: 0 })
}

export function useAcceptInvite(code: string) {
  const queryClient = useQueryClient()

  return useMutation({
    mutationFn: (body: Schemas['InviteAcceptanceInput']) =>
      unwrapResponse(api.POST('/invites/{code}/accept', { params: { path: { code } }, body })),
    onSuccess: (group) => cacheGroup(queryClient, group),
  })
}

export function useResetInviteCode(groupId: string) {
  const queryClient = useQueryClient()

  return useMutation({
    mutationFn: () => unwrapResponse(api.POST('/groups/{groupId}/invite-code', { params: { path: { groupId } } })),
    onSuccess: (group) => cacheGroup(queryClient, group),
  })
}

/** Requests one code for each visit to the screen that shows it. */
export function useHouseholdInvite(groupId: string) {
  return useQuery({
    queryKey: queryKeys.householdInvite(groupId),
    queryFn: () => unwrapResponse(api.POST('/groups/{groupId}/household/invite', { params: { path: { groupId } } })),
    staleTime: 'static',
    gcTime: 0,
  })
}
