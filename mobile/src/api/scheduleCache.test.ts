import type { InfiniteData } from '@tanstack/react-query'

import { createEventFixture } from '@/testing/scheduleFixtures'
import { createTestQueryClient } from '@/testing/testQueryClient'

import { queryKeys } from './queryKeys'
import { findCachedEvent, replaceListedEvent } from './scheduleCache'
import type { Schemas } from './types'

type FeedData = InfiniteData<Schemas['Feed']>

const event = createEventFixture()
const otherEvent = createEventFixture({ id: 'event-2' })
const answeredEvent = createEventFixture({ myRsvp: { answer: 'going' } })
const feedKey = queryKeys.feed(event.groupId)

function createClientWithFeed() {
  const queryClient = createTestQueryClient()
  const items = [event, otherEvent].map((listedEvent) => ({ section: 'upcoming' as const, event: listedEvent }))
  queryClient.setQueryData<FeedData>(feedKey, { pages: [{ items, hasMoreUpcoming: false }], pageParams: [undefined] })
  return {
    queryClient,
    getEvent: (index: number) => queryClient.getQueryData<FeedData>(feedKey)?.pages[0]?.items[index]?.event,
  }
}

describe('replaceListedEvent', () => {
  it('replaces the row of the event', () => {
    const { queryClient, getEvent } = createClientWithFeed()

    replaceListedEvent(queryClient, answeredEvent)

    expect(getEvent(0)).toEqual(answeredEvent)
  })

  it('keeps the identity of other rows', () => {
    const { queryClient, getEvent } = createClientWithFeed()

    replaceListedEvent(queryClient, answeredEvent)

    expect(getEvent(1)).toBe(otherEvent)
  })

  it('keeps an invalidated list invalidated', async () => {
    const { queryClient } = createClientWithFeed()
    await queryClient.invalidateQueries()

    replaceListedEvent(queryClient, answeredEvent)

    expect(queryClient.getQueryState(feedKey)?.isInvalidated).toBe(true)
  })
})

describe('findCachedEvent', () => {
  it('prefers the list that was fetched last', () => {
    const { queryClient } = createClientWithFeed()
    queryClient.setQueryData(queryKeys.schedule('all'), [{ event: answeredEvent }], { updatedAt: Date.now() + 1000 })

    expect(findCachedEvent(queryClient, event.id)).toEqual(answeredEvent)
  })
})
