import { act, waitFor } from '@testing-library/react-native'

import { queryKeys } from '@/api/queryKeys'
import { findCachedEvent } from '@/api/scheduleCache'
import { getMonthRange } from '@/schedule/months'
import { createGroupFixture } from '@/testing/accountFixtures'
import { createMessageFixture, createThreadFixture, TEST_THREAD_ID } from '@/testing/chatFixtures'
import { fakeApi } from '@/testing/fakeApi'
import { createHouseholdFixture } from '@/testing/groupFixtures'
import { respondWithFeed } from '@/testing/postFixtures'
import { renderElement } from '@/testing/renderScreen'
import { createEventFixture, setCurrentTime } from '@/testing/scheduleFixtures'

import { OfflinePrefetch } from './OfflinePrefetch'

const OTHER_GROUP_ID = 'group-2'
const MESSAGES_PATH = '/threads/{threadId}/messages'

async function renderPrefetch() {
  const { queryClient } = renderElement(<OfflinePrefetch />)
  await waitFor(() => expect(queryClient.getQueryData(queryKeys.messages(TEST_THREAD_ID))).toBeDefined())
  await waitFor(() => expect(queryClient.isFetching()).toBe(0))
  return queryClient
}

beforeEach(() => {
  setCurrentTime('2027-03-25T12:00:00-04:00')
  const message = createMessageFixture(1)
  fakeApi.respond('get', '/groups', { items: [createGroupFixture({ id: OTHER_GROUP_ID })] })
  fakeApi.respond('get', '/me/schedule', { items: [] })
  fakeApi.respond('get', '/groups/{groupId}/households', { items: [] })
  fakeApi.respond('get', '/groups/{groupId}/household', createHouseholdFixture())
  fakeApi.respond('get', '/groups/{groupId}/threads', { items: [createThreadFixture({ lastMessage: message })] })
  fakeApi.respond('get', MESSAGES_PATH, { items: [message] })
  respondWithFeed([])
})

it.each([
  ['feed', queryKeys.feed(OTHER_GROUP_ID)],
  ['current month', queryKeys.schedule(OTHER_GROUP_ID, getMonthRange('2027-03-01'))],
  ['next month', queryKeys.schedule(OTHER_GROUP_ID, getMonthRange('2027-04-01'))],
  ['directory', queryKeys.households(OTHER_GROUP_ID)],
  ['threads', queryKeys.threads(OTHER_GROUP_ID)],
])('caches the %s of a group that is not the active one', async (_name, queryKey) => {
  const queryClient = await renderPrefetch()

  expect(queryClient.getQueryData(queryKey)).toBeDefined()
})

it.each(['2027-03-01', '2027-04-01'])('caches the schedule of all groups for the month of %s', async (month) => {
  const queryClient = await renderPrefetch()

  expect(queryClient.getQueryData(queryKeys.schedule('all', getMonthRange(month)))).toBeDefined()
})

it('does not refetch the messages of a thread that has no new message', async () => {
  const queryClient = await renderPrefetch()

  await act(() => queryClient.invalidateQueries())

  expect(fakeApi.listRequests('get', MESSAGES_PATH)).toHaveLength(1)
})

it('supersedes the cached detail of an event that the feed reports as changed', async () => {
  const queryClient = await renderPrefetch()
  const movedEvent = createEventFixture({ location: 'Field 2' })
  queryClient.setQueryData(queryKeys.event(movedEvent.id), createEventFixture())
  respondWithFeed([{ section: 'upcoming', event: movedEvent }])

  await act(() => queryClient.invalidateQueries())

  expect(findCachedEvent(queryClient, movedEvent.id)).toEqual(movedEvent)
})
