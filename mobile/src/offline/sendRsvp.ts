import type { QueryClient } from '@tanstack/react-query'

import { api, unwrapResponse } from '@/api/client'
import { invalidateQueryKeys } from '@/api/queryClient'
import { queryKeys } from '@/api/queryKeys'

import type { RsvpWrite } from './queuedWrite'

export async function sendRsvp({ groupId, eventId, answer, childIds }: RsvpWrite, queryClient: QueryClient): Promise<void> {
  const event = await unwrapResponse(
    api.PUT('/events/{eventId}/rsvp', { params: { path: { eventId } }, body: { answer, childIds } })
  )
  queryClient.setQueryData(queryKeys.event(eventId), event)
  await invalidateQueryKeys(queryClient, queryKeys.feed(groupId), queryKeys.schedule(), queryKeys.attendance(eventId))
}
