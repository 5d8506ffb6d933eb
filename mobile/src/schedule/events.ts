import dayjs from 'dayjs'

import type { Schemas } from '@/api/types'
import type { Tone } from '@/constants/colors'
import { i18n } from '@/i18n'
import {
  formatDateTime,
  formatIsoDate,
  formatShortDate,
  formatTime,
  formatTimeRange,
  formatWeekday,
} from '@/i18n/format'

export type EventTime = Pick<Schemas['Event'], 'start' | 'end' | 'isAllDay' | 'startDate' | 'endDate'>

export const eventTones: Record<Schemas['EventType'], Tone> = {
  practice: 'practice',
  game: 'primary',
  tournament: 'tournament',
  other: 'neutral',
}

/** Returns the first and last calendar dates of `event` on this device. An all-day event has the same in any zone. */
export function getEventDates(event: EventTime): { firstDate: string; lastDate: string } {
  return {
    firstDate: event.startDate ?? formatIsoDate(event.start),
    // `end` is exclusive, so an event that ends at midnight does not reach the next day.
    lastDate: event.endDate ?? formatIsoDate(dayjs(event.end).subtract(1, 'millisecond').toDate()),
  }
}

export function hasEnded(item: { end: string }): boolean {
  return !dayjs().isBefore(item.end)
}

/** Reports whether an event or a sign-up still takes RSVPs or claims. */
export function isOpen(item: { end: string; status: Schemas['ScheduleStatus'] }): boolean {
  return item.status === 'scheduled' && !hasEnded(item)
}

/** "5:30 – 6:45 PM" or "All day". An event of several days names its first and last day. */
export function formatEventTime(event: EventTime): string {
  const { firstDate, lastDate } = getEventDates(event)
  if (firstDate === lastDate) return event.isAllDay ? i18n.t('events:allDay') : formatTimeRange(event.start, event.end)
  if (event.isAllDay) return `${formatShortDate(firstDate)} – ${formatShortDate(lastDate)}`
  const formatInstant = dayjs(lastDate).diff(firstDate, 'week') === 0 ? formatWeekdayAndTime : formatDateTime
  return `${formatInstant(event.start)} – ${formatInstant(event.end)}`
}

function formatWeekdayAndTime(instant: string): string {
  return `${formatWeekday(dayjs(instant).day(), 'short')} ${formatTime(instant)}`
}

/** "New time", "New place", both, or undefined for an event that has not changed. */
export function formatEventChange(event: Schemas['Event']): string | undefined {
  const hasNewTime = event.previousStart !== undefined || event.previousEnd !== undefined
  const hasNewPlace = event.previousLocation !== undefined
  if (hasNewTime) return i18n.t(hasNewPlace ? 'events:status.newTimeAndPlace' : 'events:status.newTime')
  return hasNewPlace ? i18n.t('events:status.newPlace') : undefined
}

/** "3 spots left", "No spots left", "5 of 4 spots taken", or undefined for an event with no limit. */
export function formatSpotsLeft({ spots, spotsLeft }: Schemas['Event']): string | undefined {
  if (spots === undefined || spotsLeft === undefined) return undefined
  if (spotsLeft < 0) return i18n.t('events:spotsTaken', { taken: spots - spotsLeft, total: spots })
  return spotsLeft === 0 ? i18n.t('events:noSpotsLeft') : i18n.t('events:spotsLeft', { count: spotsLeft })
}

/** "8 going · 1 maybe", or undefined when the user may not see the counts or nobody has replied. */
export function formatRsvpCounts({ rsvpCounts, isPrivate }: Schemas['Event']): string | undefined {
  if (!rsvpCounts || isPrivate) return undefined
  const answers = (['going', 'maybe', 'no'] as const).filter((answer) => rsvpCounts[answer] > 0)
  return (
    answers.map((answer) => i18n.t(`events:counts.${answer}`, { count: rsvpCounts[answer] })).join(' · ') || undefined
  )
}
