import dayjs from 'dayjs'

import type { Schemas } from '@/api/types'
import { i18n } from '@/i18n'
import {
  countDaysFromToday,
  formatDateTime,
  formatLongDate,
  formatShortDate,
  formatTime,
  formatTimeRange,
} from '@/i18n/format'
import { formatEventTime, getEventDates, isOpen } from '@/schedule/events'

type Event = Schemas['Event']

/** "Saturday, March 6" or "Sat, Mar 6 – Sun, Mar 7". */
export function formatEventDates(event: Event): string {
  const { firstDate, lastDate } = getEventDates(event)
  return firstDate === lastDate
    ? formatLongDate(firstDate)
    : `${formatShortDate(firstDate)} – ${formatShortDate(lastDate)}`
}

/** "Today", "Tomorrow" or "In 6 days", or undefined for an event that is cancelled or has ended. */
export function formatCountdown(event: Event): string | undefined {
  if (!isOpen(event)) return undefined
  const dayCount = countDaysFromToday(getEventDates(event).firstDate)
  if (dayCount <= 0) return i18n.t('dates:today')
  return dayCount === 1 ? i18n.t('dates:tomorrow') : i18n.t('dates:inDays', { dayCount })
}

/** The times to show below `formatEventDates`. */
export function formatEventHours(event: Event): string {
  return event.isAllDay ? i18n.t('events:allDay') : formatEventTime(event)
}

/** Names only what differs from the current time: the day, the start, or else the end. */
export function formatPreviousTime({ start, end, isAllDay, previousStart, previousEnd }: Event): string | undefined {
  if (previousStart && !dayjs(previousStart).isSame(start, 'day')) {
    return isAllDay ? formatShortDate(previousStart) : formatDateTime(previousStart)
  }
  if (previousStart && !dayjs(previousStart).isSame(start)) return formatTime(previousStart)
  return previousEnd && !isAllDay && !dayjs(previousEnd).isSame(end) ? formatTimeRange(start, previousEnd) : undefined
}

/** "Arrive by 8:40 AM", or undefined for an event with no separate arrival time. */
export function formatArrivalTime({ start, arrivalLeadMin, isAllDay }: Event): string | undefined {
  if (arrivalLeadMin === 0 || isAllDay) return undefined
  return i18n.t('events:detail.arriveBy', {
    time: formatTime(dayjs(start).subtract(arrivalLeadMin, 'minute').toDate()),
  })
}

/** The event as plain text for the share sheet. It names no member. */
export function formatShareText(event: Event): string {
  const lines = [
    event.title,
    event.status === 'cancelled' && i18n.t('events:status.cancelled'),
    formatEventDates(event),
    formatEventHours(event),
    formatArrivalTime(event),
    event.location,
    event.notes,
  ]
  return lines.filter(Boolean).join('\n')
}
