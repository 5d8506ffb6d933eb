import dayjs from 'dayjs'

import type { Schemas } from '@/api/types'
import { formatIsoDate } from '@/i18n/format'
import { getEventDates } from '@/schedule/events'

type FeedItem = Schemas['FeedItem']

export type FeedRow = { key: string } & (
  | { kind: 'sectionHeading'; section: 'recent' | 'earlier' }
  | { kind: 'dayHeading'; date: string }
  | { kind: 'post'; post: Schemas['Post'] }
  | { kind: 'event'; event: Schemas['Event']; date: string }
  | { kind: 'signUp'; signUp: Schemas['SignUp'] }
  | { kind: 'nothingUpcoming' }
  | { kind: 'scheduleLink' }
)

/** Converts the feed to list rows with their headings. It omits items that have ended by `now`, since `pages` may be old. */
export function buildFeedRows(pages: Schemas['Feed'][], now: Date): FeedRow[] {
  const items = pages.flatMap((page) => page.items).filter((item) => !hasExpired(item, now))
  const hasMoreUpcoming = pages[0]?.hasMoreUpcoming ?? false
  if (items.length === 0 && !hasMoreUpcoming) return []

  return [
    ...buildPostRows(items, 'pinned'),
    ...buildPostRows(items, 'recent'),
    ...buildUpcomingRows(items, formatIsoDate(now), hasMoreUpcoming),
    ...buildPostRows(items, 'earlier'),
  ]
}

function hasExpired({ post, event, signUp }: FeedItem, now: Date): boolean {
  const end = event?.end ?? signUp?.end ?? post?.expiresAt
  return end !== undefined && !dayjs(now).isBefore(end)
}

function buildPostRows(items: FeedItem[], section: 'pinned' | 'recent' | 'earlier'): FeedRow[] {
  const rows = items.flatMap((item): FeedRow[] =>
    item.section === section && item.post ? [{ kind: 'post', key: item.post.id, post: item.post }] : []
  )
  if (rows.length === 0 || section === 'pinned') return rows
  return [{ kind: 'sectionHeading', key: section, section }, ...rows]
}

function buildUpcomingRows(items: FeedItem[], today: string, hasMoreUpcoming: boolean): FeedRow[] {
  const rowsByDate = new Map<string, FeedRow[]>()
  for (const item of items.filter(({ section }) => section === 'upcoming')) {
    // An item that started on an earlier day and has not ended is listed under today.
    const startDate = getStartDate(item)
    const date = startDate < today ? today : startDate
    rowsByDate.set(date, [...(rowsByDate.get(date) ?? []), ...buildItemRows(item, date)])
  }

  const rows = [...rowsByDate]
    .sort(([firstDate], [secondDate]) => firstDate.localeCompare(secondDate))
    .flatMap(([date, dayRows]): FeedRow[] => [{ kind: 'dayHeading', key: date, date }, ...dayRows])
  if (hasMoreUpcoming) return [...rows, { kind: 'scheduleLink', key: 'scheduleLink' }]
  return rows.length > 0 ? rows : [{ kind: 'nothingUpcoming', key: 'nothingUpcoming' }]
}

function buildItemRows({ post, event, signUp }: FeedItem, date: string): FeedRow[] {
  if (event) return [{ kind: 'event', key: event.id, event, date }]
  if (signUp) return [{ kind: 'signUp', key: signUp.id, signUp }]
  return post ? [{ kind: 'post', key: post.id, post }] : []
}

function getStartDate({ post, event, signUp }: FeedItem): string {
  if (event) return getEventDates(event).firstDate
  if (signUp) return signUp.eventDate
  return post?.link ? (post.link.date ?? formatIsoDate(post.link.start)) : ''
}
