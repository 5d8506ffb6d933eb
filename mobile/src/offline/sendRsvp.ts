import type { QueryClient } from '@tanstack/react-query'

import { api, unwrapResponse } from '@/api/client'
import { invalidateQueryKeys } from '@/api/queryClient'
import { queryKeys } from '@/api/queryKeys'
import { findCachedEvent, replaceListedEvent } from '@/api/scheduleCache'

import type { RsvpWrite } from './queuedWrite'

export async function sendRsvp({ eventId, answer, childIds }: RsvpWrite, queryClient: QueryClient): Promise<void> {
  const previousAnswer = findCachedEvent(queryClient, eventId)?.myRsvp?.answer
  const event = await unwrapResponse(
    api.PUT('/events/{eventId}/rsvp', { params: { path: { eventId } }, body: { answer, childIds } })
  )
  queryClient.setQueryData(queryKeys.event(eventId), event)
  replaceListedEvent(queryClient, event)

  void invalidateQueryKeys(queryClient, queryKeys.attendance(eventId))
  // A declined event overlaps nothing, so other rows of the schedule may change.
  if (answer === 'no' || previousAnswer === 'no') void invalidateQueryKeys(queryClient, queryKeys.schedule())
}
