import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'

import { findListedThread, invalidateThread, updateThread } from './chatCache'
import { api, unwrapResponse } from './client'
import { fetchAllPages } from './pagination'
import { invalidateQueryKeys, updateQueries } from './queryClient'
import { queryKeys } from './queryKeys'
import type { Schemas } from './types'

type Thread = Schemas['Thread']

/** The group-wide thread, then the topic threads by latest activity. */
export function useThreads(groupId: string) {
  return useQuery({
    queryKey: queryKeys.threads(groupId),
    queryFn: () =>
      fetchAllPages((cursor) =>
        unwrapResponse(api.GET('/groups/{groupId}/threads', { params: { path: { groupId }, query: { cursor } } }))
      ),
  })
}

/** Starts from the thread's row in a cached list, so that it opens at once and offline. */
export function useThread(threadId: string) {
  const queryClient = useQueryClient()

  return useQuery({
    queryKey: queryKeys.thread(threadId),
    queryFn: () => unwrapResponse(api.GET('/threads/{threadId}', { params: { path: { threadId } } })),
    initialData: () => findListedThread(queryClient, threadId),
    initialDataUpdatedAt: 0,
  })
}

export function useCreateThread(groupId: string) {
  const queryClient = useQueryClient()

  return useMutation({
    mutationFn: (body: Schemas['ThreadInput']) =>
      unwrapResponse(api.POST('/groups/{groupId}/threads', { params: { path: { groupId } }, body })),
    onSuccess: (thread) => {
      queryClient.setQueryData(queryKeys.thread(thread.id), thread)
      void invalidateQueryKeys(queryClient, queryKeys.threads(groupId))
    },
  })
}

export function useDeleteThread({ id: threadId, groupId }: Thread) {
  const queryClient = useQueryClient()

  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/threads/{threadId}', { params: { path: { threadId } } })),
    onSuccess: () => {
      updateQueries<Thread[]>(queryClient, queryKeys.threads(groupId), (threads) =>
        threads.filter((thread) => thread.id !== threadId)
      )
      void invalidateThread(queryClient, groupId, threadId)
    },
  })
}

export function useSetThreadMute({ id: threadId, groupId }: Thread) {
  const queryClient = useQueryClient()

  return useMutation({
    mutationFn: (isMuted: boolean) =>
      unwrapResponse(api.PUT('/threads/{threadId}/mute', { params: { path: { threadId } }, body: { isMuted } })),
    onSuccess: (_result, isMuted) => updateThread(queryClient, groupId, threadId, (thread) => ({ ...thread, isMuted })),
  })
}

export function useSetReadMarker({ id: threadId, groupId }: Thread) {
  const queryClient = useQueryClient()

  return useMutation({
    mutationFn: (sequence: number) =>
      unwrapResponse(
        api.PUT('/threads/{threadId}/read-marker', { params: { path: { threadId } }, body: { sequence } })
      ),
    onSuccess: (_result, sequence) =>
      updateThread(queryClient, groupId, threadId, (thread) =>
        (thread.lastMessage?.sequence ?? 0) > sequence ? thread : { ...thread, unreadCount: 0 }
      ),
  })
}
