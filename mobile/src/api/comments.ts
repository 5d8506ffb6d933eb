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

/** Repeating `body.id` with another text replaces the comment, so an edit after a lost response makes no duplicate. */
export function useCreateComment(postId: string) {
  return useCommentMutation(postId, async (body: Schemas['CommentInput']) => {
    const comment = await createComment(postId, body)
    if (comment.text === body.text) return
    await deleteComment(comment.id)
    await createComment(postId, body)
  })
}

export function useDeleteComment(postId: string) {
  return useCommentMutation(postId, deleteComment)
}

function createComment(postId: string, body: Schemas['CommentInput']): Promise<Schemas['Comment']> {
  return unwrapResponse(api.POST('/posts/{postId}/comments', { params: { path: { postId } }, body }))
}

function deleteComment(commentId: string): Promise<void> {
  return unwrapResponse(api.DELETE('/comments/{commentId}', { params: { path: { commentId } } }))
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
