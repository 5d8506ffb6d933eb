import type { InfiniteData, QueryClient } from '@tanstack/react-query'
import { waitFor } from '@testing-library/react-native'

import { cursorPagination, flattenPages } from '@/api/pagination'
import { queryKeys } from '@/api/queryKeys'
import type { Schemas } from '@/api/types'
import { useSessionStore } from '@/stores/sessionStore'
import { createGroupFixture, TEST_GROUP_ID, TEST_USER_ID } from '@/testing/accountFixtures'
import { createMessageFixture, createThreadFixture, TEST_THREAD_ID } from '@/testing/chatFixtures'
import { createTestQueryClient } from '@/testing/testQueryClient'

import { dispatchRealtimeEvent } from '../dispatchEvent'

const messagesKey = queryKeys.messages(TEST_THREAD_ID)
const threadsKey = queryKeys.threads(TEST_GROUP_ID)

let queryClient: QueryClient

function receiveMessage(message: Schemas['Message']): void {
  dispatchRealtimeEvent({ type: 'chat.message', groupId: TEST_GROUP_ID, message }, queryClient)
}

function listCachedSequences(): number[] | undefined {
  const data = queryClient.getQueryData<InfiniteData<Schemas['MessageList']>>(messagesKey)
  return data && flattenPages(data).map((message) => message.sequence)
}

const listCachedThreads = () => queryClient.getQueryData<Schemas['Thread'][]>(threadsKey)
const getGroupUnreadCount = () => queryClient.getQueryData<Schemas['Group'][]>(queryKeys.groups())?.[0]?.unreadCount

beforeEach(() => {
  useSessionStore.setState({ session: { token: 'test-token', userId: TEST_USER_ID } })
  queryClient = createTestQueryClient()
  queryClient.setQueryData(queryKeys.groups(), [createGroupFixture()])
  queryClient.setQueryData(threadsKey, [createThreadFixture()])
  queryClient.setQueryData(messagesKey, { pages: [{ items: [createMessageFixture(1)] }], pageParams: [undefined] })
})

it('orders messages by sequence, whatever their order of arrival', () => {
  receiveMessage(createMessageFixture(3))
  receiveMessage(createMessageFixture(2))

  expect(listCachedSequences()).toEqual([3, 2, 1])
})

it('applies a repeated message once', () => {
  receiveMessage(createMessageFixture(2))
  receiveMessage(createMessageFixture(2))

  expect(listCachedSequences()).toEqual([2, 1])
  expect(getGroupUnreadCount()).toBe(1)
})

it('keeps a message that arrives during a fetch with an older response', async () => {
  const response = { items: [createMessageFixture(2), createMessageFixture(1)] }
  const options = { ...cursorPagination, queryKey: messagesKey, staleTime: 0 }
  const request = queryClient.prefetchInfiniteQuery({
    ...options,
    queryFn: async (): Promise<Schemas['MessageList']> => response,
  })

  receiveMessage(createMessageFixture(3))
  await request

  await waitFor(() => expect(listCachedSequences()).toEqual([3, 2, 1]))
})

it("does not count the user's own message as unread", () => {
  receiveMessage(createMessageFixture(2, { author: { id: TEST_USER_ID, displayName: 'Dana Whitfield' } }))

  expect(listCachedThreads()).toMatchObject([{ unreadCount: 0, lastMessage: { sequence: 2 } }])
})

it("counts a muted thread's message on the thread but not on the group", () => {
  queryClient.setQueryData(threadsKey, [createThreadFixture({ isMuted: true })])

  receiveMessage(createMessageFixture(2))

  expect(listCachedThreads()).toMatchObject([{ unreadCount: 1 }])
  expect(getGroupUnreadCount()).toBe(0)
})

it('moves the active topic below the group-wide thread', () => {
  const otherThreads = [
    createThreadFixture({ id: 'everyone', isGroupWide: true }),
    createThreadFixture({ id: 'snacks' }),
  ]
  queryClient.setQueryData(threadsKey, [...otherThreads, createThreadFixture()])

  receiveMessage(createMessageFixture(2))

  expect(listCachedThreads()?.map((thread) => thread.id)).toEqual(['everyone', TEST_THREAD_ID, 'snacks'])
})

it('invalidates the groups for their unread count when the thread list is not cached', () => {
  queryClient.removeQueries({ queryKey: threadsKey })

  receiveMessage(createMessageFixture(2))

  expect(queryClient.getQueryState(queryKeys.groups())?.isInvalidated).toBe(true)
})
