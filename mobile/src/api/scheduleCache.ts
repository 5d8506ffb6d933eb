import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query'

import { invalidateQueryKeys, updateQueries } from './queryClient'
import { queryKeys } from './queryKeys'
import type { Schemas } from './types'

/** The part that a feed item and a schedule item have in common. */
type ListItem = Pick<Schemas['ScheduleItem'], 'event' | 'signUp'>
type FeedData = InfiniteData<Schemas['Feed']>
type Resource = Schemas['Event'] | Schemas['SignUp']

/** Returns the cached event with `eventId`, from its own query or from a list. */
export function findCachedEvent(queryClient: QueryClient, eventId: string): Schemas['Event'] | undefined {
  return (
    queryClient.getQueryData<Schemas['Event']>(queryKeys.event(eventId)) ??
    listCachedItems(queryClient).find((item) => item.event?.id === eventId)?.event
  )
}

/** Returns the cached sign-up with `signUpId`, from its own query or from a list. */
export function findCachedSignUp(queryClient: QueryClient, signUpId: string): Schemas['SignUp'] | undefined {
  return (
    queryClient.getQueryData<Schemas['SignUp']>(queryKeys.signUp(signUpId)) ??
    listCachedItems(queryClient).find((item) => item.signUp?.id === signUpId)?.signUp
  )
}

/**
 * Drops the unobserved detail queries of `items`, which were just fetched. A detail screen then starts from the new row,
 * and not from an older response that it could not refresh offline.
 */
export function evictListedDetails(queryClient: QueryClient, items: Omit<Schemas['FeedItem'], 'section'>[]): void {
  const listedIds = new Set<unknown>(items.map(({ event, signUp, post }) => (event ?? signUp ?? post)?.id))
  for (const queryKey of [queryKeys.event(), queryKeys.signUp(), queryKeys.post()]) {
    queryClient.removeQueries({
      queryKey,
      fetchStatus: 'idle',
      predicate: (query) => query.getObserversCount() === 0 && listedIds.has(query.queryKey[1]),
    })
  }
}

/** Replaces `event` in the cached lists. Other rows keep their identity, so they do not render again. */
export function replaceListedEvent(queryClient: QueryClient, event: Schemas['Event']): void {
  replaceListedResource(queryClient, 'event', event)
}

/** Replaces `signUp` in the cached lists. Other rows keep their identity, so they do not render again. */
export function replaceListedSignUp(queryClient: QueryClient, signUp: Schemas['SignUp']): void {
  replaceListedResource(queryClient, 'signUp', signUp)
  if (!signUp.eventId) return
  updateQueries<Schemas['SignUp'][]>(queryClient, queryKeys.eventSignUps(signUp.eventId), (signUps) =>
    signUps.map((other) => (other.id === signUp.id ? signUp : other))
  )
}

/** Invalidates all that a write to an event, a sign-up or a series can change. Resolves when the screens have it. */
export function invalidateSchedule(queryClient: QueryClient, groupId?: string): Promise<void> {
  return invalidateQueryKeys(
    queryClient,
    queryKeys.feed(groupId),
    queryKeys.schedule(),
    queryKeys.event(),
    queryKeys.attendance(),
    queryKeys.series(),
    queryKeys.signUp(),
    queryKeys.eventSignUps(),
    queryKeys.signUpSeries()
  )
}

/** Lists the rows of the cached lists, starting with the list that was fetched last. */
function listCachedItems(queryClient: QueryClient): ListItem[] {
  const readLists = <Data>(queryKey: QueryKey, listItems: (data: Data) => ListItem[]) =>
    queryClient
      .getQueryCache()
      .findAll({ queryKey })
      .map(({ state }) => ({ items: state.data ? listItems(state.data as Data) : [], updatedAt: state.dataUpdatedAt }))

  return [
    ...readLists<FeedData>(queryKeys.feed(), (feed) => feed.pages.flatMap((page) => page.items)),
    ...readLists<ListItem[]>(queryKeys.schedule(), (items) => items),
    ...readLists<Schemas['SignUp'][]>(queryKeys.eventSignUps(), (signUps) => signUps.map((signUp) => ({ signUp }))),
  ]
    .sort((first, second) => second.updatedAt - first.updatedAt)
    .flatMap((list) => list.items)
}

function replaceListedResource(queryClient: QueryClient, field: keyof ListItem, resource: Resource): void {
  const isMatch = (item: ListItem) => item[field]?.id === resource.id
  const replaceItem = <Item extends ListItem>(item: Item): Item =>
    isMatch(item) ? { ...item, [field]: resource } : item

  updateQueries<ListItem[]>(queryClient, queryKeys.schedule(), (items) =>
    items.some(isMatch) ? items.map(replaceItem) : undefined
  )
  updateQueries<FeedData>(queryClient, queryKeys.feed(resource.groupId), (feed) => ({
    ...feed,
    pages: feed.pages.map((page) => ({ ...page, items: page.items.map(replaceItem) })),
  }))
}
