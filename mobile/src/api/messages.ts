import { infiniteQueryOptions, useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'

import { dropOlderMessages, invalidateThread, removeMessage } from './chatCache'
import { api, unwrapResponse } from './client'
import { cursorPagination, flattenPages } from './pagination'
import { queryKeys } from './queryKeys'
import { useThreads } from './threads'

const PREFETCHED_THREAD_COUNT = 5

function createMessagesQuery(threadId: string) {
  return infiniteQueryOptions({
    ...cursorPagination,
    queryKey: queryKeys.messages(threadId),
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET('/threads/{threadId}/messages', { params: { path: { threadId }, query: { cursor } } })),
    // Structural sharing compares by index, so prepending one message would copy all others and re-render their rows.
    structuralSharing: false,
  })
}

/** The loaded messages of `threadId`, newest first. */
export function useMessages(threadId: string) {
  const queryClient = useQueryClient()
  // A refetch requests every cached page in sequence, so only the newest page outlives the screen.
  useEffect(() => () => dropOlderMessages(queryClient, threadId), [queryClient, threadId])

  return useInfiniteQuery({ ...createMessagesQuery(threadId), select: flattenPages })
}

/** Keeps the thread list of `groupId` and the newest page of its first threads in the cache, for offline reading. */
export function usePrefetchChat(groupId: string): void {
  const queryClient = useQueryClient()
  const { data: threads, dataUpdatedAt } = useThreads(groupId)

  useEffect(() => {
    for (const { id, lastMessage } of threads?.slice(0, PREFETCHED_THREAD_COUNT) ?? []) {
      const query = createMessagesQuery(id)
      const newestPage = queryClient.getQueryData(query.queryKey)?.pages[0]
      const isCurrent = newestPage !== undefined && newestPage.items[0]?.id === lastMessage?.id
      if (!isCurrent) void queryClient.prefetchInfiniteQuery({ ...query, staleTime: 0 })
    }
  }, [threads, dataUpdatedAt, queryClient])
}

export function useDeleteMessage(groupId: string, threadId: string) {
  const queryClient = useQueryClient()

  return useMutation({
    mutationFn: (messageId: string) =>
      unwrapResponse(
        api.DELETE('/threads/{threadId}/messages/{messageId}', { params: { path: { threadId, messageId } } })
      ),
    onSuccess: (_result, messageId) => {
      removeMessage(queryClient, threadId, messageId)
      void invalidateThread(queryClient, groupId, threadId)
    },
  })
}
