import { queryOptions, useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query'

import { useActiveGroupId } from '@/stores/activeGroupStore'

import { api, unwrapResponse } from './client'
import { fetchAllPages } from './pagination'
import { invalidateQueryKeys } from './queryClient'
import { queryKeys } from './queryKeys'
import type { Schemas } from './types'

type Group = Schemas['Group']

export const groupsQuery = queryOptions({
  queryKey: queryKeys.groups(),
  queryFn: () => fetchAllPages((cursor) => unwrapResponse(api.GET('/groups', { params: { query: { cursor } } }))),
})

/** The user's active and pending groups. Every other group hook reads this one list. */
export function useGroups() {
  return useQuery(groupsQuery)
}

/** Its data is null when the user is not a member of `groupId`. */
export function useGroup(groupId: string | null) {
  return useQuery({ ...groupsQuery, select: (groups) => groups.find((group) => group.id === groupId) ?? null })
}

/** The group that the tabs show. */
export function useActiveGroup(): Group | undefined {
  const group = useGroup(useActiveGroupId()).data
  return group?.status === 'active' ? group : undefined
}

/** Reports whether the user must promote another member before leaving `group`. */
export function isLastAdmin(group: Group): boolean {
  return group.role === 'admin' && group.adminCount === 1 && group.memberCount > 1
}

export function useCreateGroup() {
  const queryClient = useQueryClient()

  return useMutation({
    mutationFn: (body: Schemas['GroupInput']) => unwrapResponse(api.POST('/groups', { body })),
    onSuccess: (group) => cacheGroup(queryClient, group),
  })
}

export function useUpdateGroup(groupId: string) {
  const queryClient = useQueryClient()

  return useMutation({
    mutationFn: (body: Schemas['GroupPatch']) =>
      unwrapResponse(api.PATCH('/groups/{groupId}', { params: { path: { groupId } }, body })),
    onSuccess: (group) => cacheGroup(queryClient, group),
  })
}

export function deleteGroup(groupId: string): Promise<void> {
  return unwrapResponse(api.DELETE('/groups/{groupId}', { params: { path: { groupId } } }))
}

export function findCachedGroup(queryClient: QueryClient, groupId: string | undefined): Group | undefined {
  return queryClient.getQueryData(groupsQuery.queryKey)?.find((group) => group.id === groupId)
}

/** Adds `group` to the cached list, or replaces its entry. */
export async function cacheGroup(queryClient: QueryClient, group: Group): Promise<void> {
  // A list request that started before the write would overwrite the entry.
  await queryClient.cancelQueries({ queryKey: queryKeys.groups() })
  queryClient.setQueryData(groupsQuery.queryKey, (groups = []) =>
    groups.some(({ id }) => id === group.id)
      ? groups.map((cachedGroup) => (cachedGroup.id === group.id ? group : cachedGroup))
      : [...groups, group]
  )
  void invalidateQueryKeys(queryClient, queryKeys.groups())
}

/** Removes the list entry and the cached content of a group that the user can no longer see. */
export function evictGroup(queryClient: QueryClient, groupId: string): void {
  queryClient.setQueryData(groupsQuery.queryKey, (groups) => groups?.filter((group) => group.id !== groupId))
  queryClient.removeQueries({ predicate: (query) => query.queryKey.includes(groupId) })
  void queryClient.invalidateQueries()
}

/** Refetches everything that shows the members or households of `groupId`. */
export function invalidateMembership(queryClient: QueryClient, groupId: string | undefined): Promise<void> {
  return invalidateQueryKeys(
    queryClient,
    queryKeys.groups(),
    queryKeys.members(groupId),
    queryKeys.households(groupId),
    queryKeys.myHousehold(groupId)
  )
}
