import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'

import { api, unwrapResponse } from './client'
import { invalidateMembership } from './groups'
import { fetchAllPages } from './pagination'
import { queryKeys } from './queryKeys'
import type { Schemas } from './types'

/** All households of the group, so that they can be read and searched offline. */
export function useHouseholds(groupId: string) {
  return useQuery({
    queryKey: queryKeys.households(groupId),
    queryFn: () =>
      fetchAllPages((cursor) =>
        unwrapResponse(api.GET('/groups/{groupId}/households', { params: { path: { groupId }, query: { cursor } } }))
      ),
  })
}

export function useMyHousehold(groupId: string) {
  return useQuery({
    queryKey: queryKeys.myHousehold(groupId),
    queryFn: () => unwrapResponse(api.GET('/groups/{groupId}/household', { params: { path: { groupId } } })),
  })
}

/** Initial values for a household form, from the user's previous group or account. */
export function useHouseholdSuggestion(isEnabled = true) {
  return useQuery({
    queryKey: queryKeys.householdSuggestion(),
    queryFn: () => unwrapResponse(api.GET('/me/household-suggestion')),
    enabled: isEnabled,
    gcTime: 0,
  })
}

export function useUpdateMyHousehold(groupId: string) {
  const queryClient = useQueryClient()

  return useMutation({
    mutationFn: (body: Schemas['HouseholdInput']) =>
      unwrapResponse(api.PUT('/groups/{groupId}/household', { params: { path: { groupId } }, body })),
    onSuccess: (household) => {
      queryClient.setQueryData(queryKeys.myHousehold(groupId), household)
      void invalidateMembership(queryClient, groupId)
    },
  })
}
