import { useInfiniteQuery, useMutation, useQueryClient, type InfiniteData } from '@tanstack/react-query'

import { api, unwrapResponse } from './client'
import { cursorPagination, flattenPages } from './pagination'
import { refreshPost } from './posts'
import { invalidateQueryKeys } from './queryClient'
import { queryKeys } from './queryKeys'
import type { Schemas } from './types'

const selectOldestFirst = (data: InfiniteData<Schemas['CommentList']>) => flattenPages(data).reverse()

/** Lists the newest comments, oldest first. The next page holds earlier comments. */
export function useComments(postId: string) {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.comments(postId),
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET('/posts/{postId}/comments', { params: { path: { postId }, query: { cursor } } })),
    select: selectOldestFirst,
  })
}

export function useCreateComment(postId: string) {
  return useCommentMutation(postId, (body: Schemas['CommentInput']) =>
    unwrapResponse(api.POST('/posts/{postId}/comments', { params: { path: { postId } }, body }))
  )
}

export function useDeleteComment(postId: string) {
  return useCommentMutation(postId, (commentId: string) =>
    unwrapResponse(api.DELETE('/comments/{commentId}', { params: { path: { commentId } } }))
  )
}

/** The mutation resolves when the list shows its result. It also refreshes the post, for its comment count. */
function useCommentMutation<Variables>(postId: string, mutationFn: (variables: Variables) => Promise<unknown>) {
  const queryClient = useQueryClient()

  return useMutation({
    mutationFn,
    onSuccess: () => {
      void refreshPost(queryClient, postId)
      return invalidateQueryKeys(queryClient, queryKeys.comments(postId))
    },
  })
}
