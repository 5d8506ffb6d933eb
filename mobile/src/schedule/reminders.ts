import dayjs, { type Dayjs } from 'dayjs'

import { getEventDates, type EventTime } from './events'

const DAY_BEFORE_REMINDER_HOUR = 18

/** Returns when the server reminds a user of a claim or an all-day event on `date`, unless that time has passed. */
export function getDayBeforeReminderTime(date: string): Date | undefined {
  return keepFutureTime(dayjs(date).subtract(1, 'day').hour(DAY_BEFORE_REMINDER_HOUR))
}

/** Returns when the server reminds a user of `event`, unless that time has passed. */
export function getEventReminderTime(event: EventTime, reminderLeadMin: number): Date | undefined {
  if (event.isAllDay) return getDayBeforeReminderTime(getEventDates(event).firstDate)
  return keepFutureTime(dayjs(event.start).subtract(reminderLeadMin, 'minute'))
}

function keepFutureTime(time: Dayjs): Date | undefined {
  return time.isAfter(dayjs()) ? time.toDate() : undefined
}
