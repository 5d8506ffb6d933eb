import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query'

import { useSessionStore } from '@/stores/sessionStore'

import { invalidateQueryKeys, updateQueries } from './queryClient'
import { queryKeys } from './queryKeys'
import type { Schemas } from './types'

type Message = Schemas['Message']
type Thread = Schemas['Thread']
type MessagePages = InfiniteData<Schemas['MessageList']>

/** Adds `message` to its thread's history, preview and unread counts. Repeating the call has no effect. */
export function cacheMessage(queryClient: QueryClient, groupId: string, message: Message): void {
  patchQuery<MessagePages>(queryClient, queryKeys.messages(message.threadId), (data) => insertMessage(data, message))
  updateThread(queryClient, groupId, message.threadId, (thread) => applyMessage(thread, message))
}

export function removeMessage(queryClient: QueryClient, threadId: string, messageId: string): void {
  patchQuery<MessagePages>(queryClient, queryKeys.messages(threadId), (data) => ({
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: page.items.filter(({ id }) => id !== messageId) })),
  }))
}

export function dropOlderMessages(queryClient: QueryClient, threadId: string): void {
  updateQueries<MessagePages>(queryClient, queryKeys.messages(threadId), ({ pages, pageParams }) =>
    pages.length > 1 ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) } : undefined
  )
}

/** Applies the idempotent `update` to the thread and to its row in the list, and recounts its group's unread messages. */
export function updateThread(
  queryClient: QueryClient,
  groupId: string,
  threadId: string,
  update: (thread: Thread) => Thread
): void {
  patchQuery<Thread>(queryClient, queryKeys.thread(threadId), update)
  patchQuery<Thread[]>(queryClient, queryKeys.threads(groupId), (threads) => {
    const updatedThreads = threads.map((thread) => (thread.id === threadId ? update(thread) : thread))
    const hasNewActivity = updatedThreads.some((thread, index) => thread.lastMessage !== threads[index]?.lastMessage)
    return hasNewActivity ? moveThreadToFront(updatedThreads, threadId) : updatedThreads
  })
  updateGroupUnreadCount(queryClient, groupId)
}

/** Refetches everything that shows `threadId`. An undefined id stands for all groups or threads. */
export function invalidateThread(queryClient: QueryClient, groupId?: string, threadId?: string): Promise<void> {
  return invalidateQueryKeys(
    queryClient,
    queryKeys.messages(threadId),
    queryKeys.thread(threadId),
    queryKeys.threads(groupId),
    queryKeys.groups()
  )
}

export function findListedThread(queryClient: QueryClient, threadId: string): Thread | undefined {
  return queryClient
    .getQueriesData<Thread[]>({ queryKey: queryKeys.threads() })
    .flatMap(([, threads]) => threads ?? [])
    .find((thread) => thread.id === threadId)
}

/** Applies `update` now, and again after a fetch in flight, whose response may predate the change. */
function patchQuery<Data>(queryClient: QueryClient, queryKey: QueryKey, update: (data: Data) => Data | undefined) {
  const applyUpdate = () => updateQueries(queryClient, queryKey, update)
  const query = queryClient.getQueryCache().find({ queryKey })
  // A fetch that fails or is cancelled leaves the patched data in place.
  if (query?.state.fetchStatus === 'fetching') query.promise?.then(applyUpdate, () => undefined)
  applyUpdate()
}

function insertMessage(data: MessagePages, message: Message): MessagePages | undefined {
  const [newestPage, ...olderPages] = data.pages
  if (!newestPage || data.pages.some((page) => page.items.some(({ id }) => id === message.id))) return undefined
  const items = [message, ...newestPage.items].sort((first, second) => second.sequence - first.sequence)
  return { ...data, pages: [{ ...newestPage, items }, ...olderPages] }
}

function applyMessage(thread: Thread, message: Message): Thread {
  if (thread.lastMessage && thread.lastMessage.sequence >= message.sequence) return thread
  const isOwn = message.author?.id === useSessionStore.getState().session?.userId
  return { ...thread, lastMessage: message, unreadCount: thread.unreadCount + (isOwn ? 0 : 1) }
}

/** The group-wide thread stays first. */
function moveThreadToFront(threads: Thread[], threadId: string): Thread[] {
  const isInFront = (thread: Thread) => thread.isGroupWide || thread.id === threadId
  return [...threads.filter(isInFront), ...threads.filter((thread) => !isInFront(thread))]
}

/** Sums the cached thread list of `groupId`. Without a current list, the groups are refetched for the count. */
function updateGroupUnreadCount(queryClient: QueryClient, groupId: string): void {
  const state = queryClient.getQueryState<Thread[]>(queryKeys.threads(groupId))
  if (!state?.data || state.isInvalidated || state.fetchStatus === 'fetching') {
    void invalidateQueryKeys(queryClient, queryKeys.groups())
    return
  }
  const unreadCount = state.data.reduce((sum, thread) => sum + (thread.isMuted ? 0 : thread.unreadCount), 0)
  patchQuery<Schemas['Group'][]>(queryClient, queryKeys.groups(), (groups) =>
    groups.map((group) => (group.id === groupId ? { ...group, unreadCount } : group))
  )
}
