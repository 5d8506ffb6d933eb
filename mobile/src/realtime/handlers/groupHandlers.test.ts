import { QueryObserver } from '@tanstack/react-query'

import { groupsQuery } from '@/api/groups'
import { queryKeys } from '@/api/queryKeys'
import { createGroupFixture, TEST_GROUP_ID } from '@/testing/accountFixtures'
import { fakeApi } from '@/testing/fakeApi'
import { respondWithGroup } from '@/testing/groupFixtures'
import { createTestQueryClient } from '@/testing/testQueryClient'

import { groupHandlers } from './groupHandlers'

/** Returns the state of the group's cached feed after a group.changed event. */
async function receiveGroupChange() {
  const queryClient = createTestQueryClient()
  queryClient.setQueryData(groupsQuery.queryKey, [createGroupFixture({ role: 'member' })])
  queryClient.setQueryData(queryKeys.feed(TEST_GROUP_ID), { pages: [] })
  const unsubscribe = new QueryObserver(queryClient, { ...groupsQuery, staleTime: Infinity }).subscribe(() => {})

  await groupHandlers['group.changed']?.({ type: 'group.changed', groupId: TEST_GROUP_ID }, queryClient)

  unsubscribe()
  return queryClient.getQueryState(queryKeys.feed(TEST_GROUP_ID))
}

it('removes the cached content of a group that removed the user', async () => {
  fakeApi.respond('get', '/groups', { items: [] })

  expect(await receiveGroupChange()).toBeUndefined()
})

it("invalidates cached content when the user's role changes", async () => {
  respondWithGroup({ role: 'admin' })

  expect(await receiveGroupChange()).toMatchObject({ isInvalidated: true })
})

it('keeps cached content when only the name changes', async () => {
  respondWithGroup({ role: 'member', name: 'U11 Hornets' })

  expect(await receiveGroupChange()).toMatchObject({ isInvalidated: false })
})
