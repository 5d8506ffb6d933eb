import type { Schemas } from '@/api/types'
import { createPostFixture } from '@/testing/postFixtures'
import { createEventFixture, createSignUpFixture } from '@/testing/scheduleFixtures'

import { buildFeedRows } from './feedRows'

const THURSDAY_NOON = '2027-03-04T12:00:00-05:00'

const createPostItem = (section: Schemas['FeedSection'], overrides: Partial<Schemas['Post']> = {}) => ({
  section,
  post: createPostFixture({ id: `${section}-post`, ...overrides }),
})

const tournament: Schemas['FeedItem'] = {
  section: 'upcoming',
  event: createEventFixture({ id: 'tournament', start: '2027-03-06T08:00:00-05:00', end: '2027-03-07T17:00:00-05:00' }),
}

function listRowKeys(items: Schemas['FeedItem'][], now = THURSDAY_NOON, hasMoreUpcoming = false): string[] {
  return buildFeedRows([{ items, hasMoreUpcoming }], new Date(now)).map((row) => row.key)
}

it('orders pinned, recent, upcoming and earlier items under their headings', () => {
  const items = [createPostItem('pinned'), createPostItem('recent'), tournament, createPostItem('earlier')]

  const expected = ['pinned-post', 'recent', 'recent-post', '2027-03-06', 'tournament', 'earlier', 'earlier-post']
  expect(listRowKeys(items)).toEqual(expected)
})

it('lists the items of one day under one heading', () => {
  const signUp = createSignUpFixture({ id: 'snacks', eventDate: '2027-03-06' })
  const linkedPost = createPostItem('upcoming', { link: { title: 'Cup', start: '2027-03-06T23:00:00-05:00' } })

  const actual = listRowKeys([tournament, { section: 'upcoming', signUp }, linkedPost])

  expect(actual).toEqual(['2027-03-06', 'tournament', 'snacks', 'upcoming-post'])
})

it('lists an event that started on an earlier day under today', () => {
  expect(listRowKeys([tournament], '2027-03-07T10:00:00-05:00')).toEqual(['2027-03-07', 'tournament'])
})

it('omits an event from the moment it ends', () => {
  expect(listRowKeys([tournament], '2027-03-07T17:00:00-05:00')).toEqual([])
})

it('omits a pinned post whose linked event has ended', () => {
  expect(listRowKeys([createPostItem('pinned', { expiresAt: THURSDAY_NOON })])).toEqual([])
})

it('marks the absence of upcoming items in a feed of posts', () => {
  expect(listRowKeys([createPostItem('pinned')])).toEqual(['pinned-post', 'nothingUpcoming'])
})

it('links to the schedule when the feed omits dates', () => {
  expect(listRowKeys([tournament], THURSDAY_NOON, true)).toEqual(['2027-03-06', 'tournament', 'scheduleLink'])
})
