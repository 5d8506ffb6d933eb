import type { QueryClient } from '@tanstack/react-query'

import { evictGroup, findCachedGroup, invalidateMembership } from '@/api/groups'
import { invalidateQueryKeys } from '@/api/queryClient'
import { queryKeys } from '@/api/queryKeys'
import type { Schemas } from '@/api/types'

import type { RealtimeEventHandlers } from '../types'

async function refreshGroup({ groupId }: Schemas['RealtimeEvent'], queryClient: QueryClient): Promise<void> {
  const previousGroup = findCachedGroup(queryClient, groupId)
  await Promise.all([
    invalidateMembership(queryClient, groupId),
    invalidateQueryKeys(queryClient, queryKeys.reports(groupId)),
  ])
  if (!previousGroup) return

  const group = findCachedGroup(queryClient, groupId)
  if (!group) {
    evictGroup(queryClient, previousGroup.id)
  } else if (group.role !== previousGroup.role || group.status !== previousGroup.status) {
    // The user's role and status determine the content of almost every response.
    await queryClient.invalidateQueries()
  }
}

export const groupHandlers: RealtimeEventHandlers = {
  'group.changed': refreshGroup,
  'member.joined': refreshGroup,
}
