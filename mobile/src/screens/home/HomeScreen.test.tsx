import { act, screen, userEvent, waitFor } from '@testing-library/react-native'

import * as scheduleEvents from '@/schedule/events'
import { dispatchRealtimeEvent } from '@/realtime/dispatchEvent'
import { TEST_GROUP_ID } from '@/testing/accountFixtures'
import { fakeApi } from '@/testing/fakeApi'
import { respondWithGroup } from '@/testing/groupFixtures'
import { createPostFixture, respondWithFeed } from '@/testing/postFixtures'
import { getCurrentRoute, renderElement } from '@/testing/renderScreen'
import { createEventFixture, setCurrentTime } from '@/testing/scheduleFixtures'

import { HomeScreen } from './HomeScreen'

const post = createPostFixture()
const postChange = { type: 'post.changed', groupId: TEST_GROUP_ID, resourceId: post.id } as const

async function renderHomeWithPost() {
  respondWithFeed([{ section: 'recent', post }])
  const result = renderElement(<HomeScreen />)
  await screen.findByText(post.text)
  return result
}

beforeEach(() => setCurrentTime())

it('offers a new organizer the invite screen', async () => {
  respondWithGroup({ role: 'admin' })
  respondWithFeed([])
  renderElement(<HomeScreen />, { otherRoutes: ['Invite'] })

  await userEvent.press(await screen.findByRole('button', { name: 'Invite families' }))

  expect(getCurrentRoute()).toEqual({ name: 'Invite', params: { groupId: TEST_GROUP_ID } })
})

it('offers a member no organizer action', async () => {
  respondWithFeed([])

  renderElement(<HomeScreen />)

  await screen.findByText('Nothing coming up')
  expect(screen.queryByRole('button', { name: /Invite families|Edit group/ })).toBeNull()
})

it('loads the feed again after a failure', async () => {
  fakeApi.dropConnection('get', '/groups/{groupId}/feed')
  renderElement(<HomeScreen />)
  const retryButton = await screen.findByRole('button', { name: 'Try again' })
  respondWithFeed([{ section: 'recent', post }])

  await userEvent.press(retryButton)

  expect(await screen.findByText(post.text)).toBeOnTheScreen()
})

it('renders only the answered event again after an RSVP', async () => {
  const answeredEvent = createEventFixture({ id: 'answered', title: 'Practice' })
  const otherEvent = createEventFixture({ id: 'other', title: 'Scrimmage', isInvited: false })
  respondWithFeed([answeredEvent, otherEvent].map((event) => ({ section: 'upcoming', event })))
  fakeApi.respond('put', '/events/{eventId}/rsvp', { ...answeredEvent, spots: 5, spotsLeft: 4 })
  renderElement(<HomeScreen />)
  const goingButton = await screen.findByRole('radio', { name: /^Going/ })
  // Each render of an EventCard formats its event's time.
  const formatEventTime = jest.spyOn(scheduleEvents, 'formatEventTime')

  await userEvent.press(goingButton)

  await screen.findByText('4 spots left')
  const renderedIds = formatEventTime.mock.calls.map(([event]) => 'id' in event && event.id)
  expect(new Set(renderedIds)).toEqual(new Set(['answered']))
})

it('updates a changed post without fetching the feed again', async () => {
  const { queryClient } = await renderHomeWithPost()
  fakeApi.respond('get', '/posts/{postId}', { ...post, commentCount: 3 })

  await act(async () => dispatchRealtimeEvent(postChange, queryClient))

  await screen.findByText('3 comments')
  expect(fakeApi.listRequests('get', '/groups/{groupId}/feed')).toHaveLength(1)
})

it('removes a post that was deleted elsewhere', async () => {
  const { queryClient } = await renderHomeWithPost()
  fakeApi.fail('get', '/posts/{postId}', 404, 'not_found')

  await act(async () => dispatchRealtimeEvent(postChange, queryClient))

  await waitFor(() => expect(screen.queryByText(post.text)).toBeNull())
})
