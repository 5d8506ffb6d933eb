import { queryOptions, useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query'

import { api, unwrapResponse } from './client'
import { invalidateQueryKeys } from './queryClient'
import { queryKeys } from './queryKeys'
import { findCachedEvent, replaceListedEvent } from './scheduleCache'
import type { Schemas } from './types'
import { useScheduleMutation } from './useScheduleMutation'

export function fetchEvent(eventId: string): Promise<Schemas['Event']> {
  return unwrapResponse(api.GET('/events/{eventId}', { params: { path: { eventId } } }))
}

function createEventQuery(eventId: string) {
  return queryOptions({
    queryKey: queryKeys.event(eventId),
    queryFn: async ({ client, signal }) => {
      const event = await fetchEvent(eventId)
      if (!signal.aborted) replaceListedEvent(client, event)
      return event
    },
  })
}

/** Starts from the event's row in a cached list, so that it opens at once and offline. An empty id is idle. */
export function useEvent(eventId: string) {
  const queryClient = useQueryClient()

  return useQuery({
    ...createEventQuery(eventId),
    initialData: () => findCachedEvent(queryClient, eventId),
    initialDataUpdatedAt: 0,
    enabled: eventId !== '',
  })
}

/** Fetches one cached event again, in place of the lists that contain it. Supersedes a request in flight. */
export async function refreshEvent(queryClient: QueryClient, eventId: string): Promise<void> {
  if (!findCachedEvent(queryClient, eventId)) return
  await queryClient.cancelQueries({ queryKey: queryKeys.event(eventId) })
  await queryClient.prefetchQuery({ ...createEventQuery(eventId), staleTime: 0 })
}

export function useCreateEvent(groupId: string) {
  return useScheduleMutation((body: Schemas['EventInput']) =>
    unwrapResponse(api.POST('/groups/{groupId}/events', { params: { path: { groupId } }, body }))
  )
}

/** Creates all of the events or none. */
export function useCreateEventBatch(groupId: string) {
  return useScheduleMutation((body: Schemas['EventBatchInput']) =>
    unwrapResponse(api.POST('/groups/{groupId}/event-batches', { params: { path: { groupId } }, body }))
  )
}

export function useUpdateEvent(eventId: string) {
  return useScheduleMutation((body: Schemas['EventPatch']) =>
    unwrapResponse(api.PATCH('/events/{eventId}', { params: { path: { eventId } }, body }))
  )
}

export function useDeleteEvent(eventId: string) {
  return useScheduleMutation((scope: Schemas['EditScope']) =>
    unwrapResponse(api.DELETE('/events/{eventId}', { params: { path: { eventId }, query: { scope } } }))
  )
}

export function useCancelEvent(eventId: string) {
  return useScheduleMutation((body: Schemas['CancellationInput']) =>
    unwrapResponse(api.PUT('/events/{eventId}/cancellation', { params: { path: { eventId } }, body }))
  )
}

export function useRestoreEvent(eventId: string) {
  return useScheduleMutation((scope: Schemas['EditScope']) =>
    unwrapResponse(api.DELETE('/events/{eventId}/cancellation', { params: { path: { eventId }, query: { scope } } }))
  )
}

export function useAttendance(eventId: string) {
  return useQuery({
    queryKey: queryKeys.attendance(eventId),
    queryFn: () => unwrapResponse(api.GET('/events/{eventId}/attendance', { params: { path: { eventId } } })),
  })
}

export function useRequestRsvps(eventId: string) {
  const queryClient = useQueryClient()

  return useMutation({
    mutationFn: () => unwrapResponse(api.POST('/events/{eventId}/rsvp-requests', { params: { path: { eventId } } })),
    onSettled: () => invalidateQueryKeys(queryClient, queryKeys.attendance(eventId)),
  })
}
