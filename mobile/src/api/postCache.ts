import type { InfiniteData, QueryClient } from '@tanstack/react-query'

import { invalidateQueryKeys, updateQueries } from './queryClient'
import { queryKeys } from './queryKeys'
import type { Schemas } from './types'

type Post = Schemas['Post']
type FeedItem = Schemas['FeedItem']
type FeedData = InfiniteData<Schemas['Feed']>

/** Returns the post with `postId` from a cached feed. */
export function findFeedPost(queryClient: QueryClient, postId: string): Post | undefined {
  return queryClient
    .getQueriesData<FeedData>({ queryKey: queryKeys.feed() })
    .flatMap(([, feed]) => feed?.pages ?? [])
    .flatMap((page) => page.items)
    .find((item) => item.post?.id === postId)?.post
}

/** Replaces the feed row of `post`. The server orders the feed, so a change of position refetches it. */
export function replaceFeedPost(queryClient: QueryClient, post: Post): void {
  const previous = findFeedPost(queryClient, post.id)
  if (!previous) return
  updateFeedItems(queryClient, post.groupId, (items) =>
    items.map((item) => (item.post?.id === post.id ? { ...item, post } : item))
  )
  if (previous.pinned !== post.pinned || previous.link?.start !== post.link?.start) {
    void invalidateQueryKeys(queryClient, queryKeys.feed(post.groupId))
  }
}

export function removeFeedPost(queryClient: QueryClient, postId: string): void {
  const post = findFeedPost(queryClient, postId)
  if (post) updateFeedItems(queryClient, post.groupId, (items) => items.filter((item) => item.post?.id !== postId))
}

/** Stores the `post` that a write returned. A post that the feed lacks refetches the feed. */
export function cachePost(queryClient: QueryClient, post: Post): void {
  queryClient.setQueryData(queryKeys.post(post.id), post)
  if (findFeedPost(queryClient, post.id)) replaceFeedPost(queryClient, post)
  else void invalidateQueryKeys(queryClient, queryKeys.feed(post.groupId))
}

function updateFeedItems(queryClient: QueryClient, groupId: string, update: (items: FeedItem[]) => FeedItem[]): void {
  updateQueries<FeedData>(queryClient, queryKeys.feed(groupId), (feed) => ({
    ...feed,
    pages: feed.pages.map((page) => ({ ...page, items: update(page.items) })),
  }))
}
