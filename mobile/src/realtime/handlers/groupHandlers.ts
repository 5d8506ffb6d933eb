import type { QueryClient } from '@tanstack/react-query'

import { evictGroup, groupsQuery, invalidateMembership } from '@/api/groups'
import { invalidateQueryKeys } from '@/api/queryClient'
import { queryKeys } from '@/api/queryKeys'
import type { Schemas } from '@/api/types'

import type { RealtimeHandlers } from '../types'

function getCachedGroup(queryClient: QueryClient, groupId: string | undefined): Schemas['Group'] | undefined {
  return queryClient.getQueryData(groupsQuery.queryKey)?.find((group) => group.id === groupId)
}

async function refreshGroup({ groupId }: Schemas['RealtimeEvent'], queryClient: QueryClient): Promise<void> {
  const previousGroup = getCachedGroup(queryClient, groupId)
  await Promise.all([
    invalidateMembership(queryClient, groupId),
    invalidateQueryKeys(queryClient, queryKeys.reports(groupId)),
  ])
  if (!previousGroup) return

  const group = getCachedGroup(queryClient, groupId)
  if (!group) {
    evictGroup(queryClient, previousGroup.id)
  } else if (group.role !== previousGroup.role || group.status !== previousGroup.status) {
    // The user's role and status determine the content of almost every response.
    await queryClient.invalidateQueries()
  }
}

export const groupHandlers: RealtimeHandlers = {
  'group.changed': refreshGroup,
  'member.joined': refreshGroup,
}
