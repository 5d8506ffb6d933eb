import { queryOptions, useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query'

import { api, unwrapResponse } from './client'
import { isNotFoundError } from './errors'
import { cachePost, findFeedPost, removeFeedPost, replaceFeedPost } from './postCache'
import { invalidateQueryKeys } from './queryClient'
import { queryKeys } from './queryKeys'
import type { Schemas } from './types'

function createPostQuery(postId: string) {
  return queryOptions({
    queryKey: queryKeys.post(postId),
    queryFn: async ({ client, signal }) => {
      try {
        const post = await unwrapResponse(api.GET('/posts/{postId}', { params: { path: { postId } } }))
        if (!signal.aborted) replaceFeedPost(client, post)
        return post
      } catch (error) {
        if (isNotFoundError(error)) removeFeedPost(client, postId)
        throw error
      }
    },
  })
}

/** Starts from the post's row in a cached feed, so that it opens at once and offline. */
export function usePost(postId: string) {
  const queryClient = useQueryClient()

  return useQuery({
    ...createPostQuery(postId),
    initialData: () => findFeedPost(queryClient, postId),
    initialDataUpdatedAt: 0,
  })
}

/** Fetches one post again, in place of the feed that contains it. Supersedes a request in flight. */
export async function refreshPost(queryClient: QueryClient, postId: string): Promise<void> {
  await queryClient.cancelQueries({ queryKey: queryKeys.post(postId) })
  await queryClient.prefetchQuery({ ...createPostQuery(postId), staleTime: 0 })
}

export function useCreatePost(groupId: string) {
  return usePostMutation((body: Schemas['PostInput']) =>
    unwrapResponse(api.POST('/groups/{groupId}/posts', { params: { path: { groupId } }, body }))
  )
}

export function useUpdatePost(postId: string) {
  return usePostMutation((body: Schemas['PostPatch']) =>
    unwrapResponse(api.PATCH('/posts/{postId}', { params: { path: { postId } }, body }))
  )
}

export function useSetPostPin() {
  return usePostMutation(({ postId, pinned }: { postId: string; pinned: boolean }) =>
    unwrapResponse(api.PUT('/posts/{postId}/pin', { params: { path: { postId } }, body: { pinned } }))
  )
}

export function useSetPollVote(postId: string) {
  // Each request replaces the whole selection, so requests must arrive in order.
  return usePostMutation(
    (optionIds: string[]) =>
      unwrapResponse(api.PUT('/posts/{postId}/vote', { params: { path: { postId } }, body: { optionIds } })),
    { id: `vote.${postId}` }
  )
}

export function useDeletePost() {
  const queryClient = useQueryClient()

  return useMutation({
    mutationFn: (postId: string) => unwrapResponse(api.DELETE('/posts/{postId}', { params: { path: { postId } } })),
    onSuccess: (_result, postId) => {
      removeFeedPost(queryClient, postId)
      void invalidateQueryKeys(queryClient, queryKeys.post(postId))
    },
  })
}

function usePostMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<Schemas['Post']>,
  scope?: { id: string }
) {
  const queryClient = useQueryClient()

  return useMutation({ mutationFn, scope, onSuccess: (post) => cachePost(queryClient, post) })
}
