import dayjs from 'dayjs'
import { getCalendars, getLocales } from 'expo-localization'

import { getLanguage, i18n } from './index'

/** An instant (a Date or an RFC 3339 string) or a calendar date ("2027-03-06"), read in the device's time zone. */
export type DateInput = Date | string

const MINUTES_PER_HOUR = 60
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR
const DAYS_PER_WEEK = 7

const formatterCache = new Map<string, Intl.DateTimeFormat>()

/** Returns the app's language with the device's region, such as "es-US". */
export function getLocale(): string {
  const { regionCode } = getLocales()[0]
  return regionCode ? `${getLanguage()}-${regionCode}` : getLanguage()
}

/** Formats `value` in the user's locale. Formatters are cached because Hermes constructs them slowly. */
export function formatDate(value: DateInput, options: Intl.DateTimeFormatOptions): string {
  // A formatter keeps the zone that it was constructed in, so the key includes the current UTC offset.
  const cacheKey = JSON.stringify([getLanguage(), new Date().getTimezoneOffset(), options])
  let formatter = formatterCache.get(cacheKey)
  if (!formatter) {
    const hourCycle = options.hour && getCalendars()[0].uses24hourClock ? 'h23' : undefined
    formatter = new Intl.DateTimeFormat(getLocale(), { hourCycle, ...options })
    formatterCache.set(cacheKey, formatter)
  }
  return formatter.format(dayjs(value).toDate())
}

/** "2027-03-06", the API's format for calendar dates. */
export function formatIsoDate(value: DateInput): string {
  return dayjs(value).format('YYYY-MM-DD')
}

/** "5:30 PM" */
export function formatTime(value: DateInput): string {
  return formatDate(value, { hour: 'numeric', minute: '2-digit' })
}

/** "5:30 – 6:45 PM", or "11:00 AM – 1:00 PM" when the day periods differ. */
export function formatTimeRange(start: DateInput, end: DateInput): string {
  const startText = formatTime(start)
  const endText = formatTime(end)
  const endDayPeriod = /\D+$/.exec(endText)?.[0]
  const sharesDayPeriod = endDayPeriod !== undefined && startText.endsWith(endDayPeriod)
  return `${sharesDayPeriod ? startText.slice(0, -endDayPeriod.length) : startText} – ${endText}`
}

/** "Thu, Mar 4", with the year when it is not the current one. */
export function formatShortDate(value: DateInput): string {
  return formatDate(value, { weekday: 'short', month: 'short', day: 'numeric', year: getYearFormat(value) })
}

/** "Saturday, March 6", with the year when it is not the current one. */
export function formatLongDate(value: DateInput): string {
  return capitalize(formatDate(value, { weekday: 'long', month: 'long', day: 'numeric', year: getYearFormat(value) }))
}

/** "Mar 4", with the year when it is not the current one. */
export function formatMonthDay(value: DateInput): string {
  return formatDate(value, { month: 'short', day: 'numeric', year: getYearFormat(value) })
}

/** "March 2027" */
export function formatMonthYear(value: DateInput): string {
  return capitalize(formatDate(value, { month: 'long', year: 'numeric' }))
}

/** "Thu, Mar 4, 5:30 PM" */
export function formatDateTime(value: DateInput): string {
  return `${formatShortDate(value)}, ${formatTime(value)}`
}

/** Names `weekday`, where 0 is Sunday. */
export function formatWeekday(weekday: number, width: 'long' | 'short' | 'narrow' = 'long'): string {
  return formatDate(dayjs().day(weekday).toDate(), { weekday: width })
}

/** Counts calendar days from today to `value`; the count is negative for a past day. */
export function countDaysFromToday(value: DateInput): number {
  return dayjs(value).startOf('day').diff(dayjs().startOf('day'), 'day')
}

/** "Yesterday", "Today", "Tomorrow", "Saturday" within the next week, and otherwise "Saturday, March 6". */
export function formatDayHeading(value: DateInput): string {
  const dayOffset = countDaysFromToday(value)
  if (dayOffset === -1) return i18n.t('dates:yesterday')
  if (dayOffset === 0) return i18n.t('dates:today')
  if (dayOffset === 1) return i18n.t('dates:tomorrow')
  if (dayOffset > 1 && dayOffset < DAYS_PER_WEEK) return capitalize(formatDate(value, { weekday: 'long' }))
  return formatLongDate(value)
}

/** "Just now", "5 min ago", "3 h ago", "Yesterday", and otherwise "Mar 4". */
export function formatTimeAgo(value: DateInput): string {
  const minuteCount = dayjs().diff(value, 'minute')
  if (minuteCount < 1) return i18n.t('dates:justNow')
  if (minuteCount < MINUTES_PER_HOUR) return i18n.t('dates:minutesAgo', { count: minuteCount })
  const dayOffset = countDaysFromToday(value)
  if (dayOffset === 0) return i18n.t('dates:hoursAgo', { count: Math.floor(minuteCount / MINUTES_PER_HOUR) })
  return dayOffset === -1 ? i18n.t('dates:yesterday') : formatMonthDay(value)
}

/** "30 min", "2 hours" or "1 day", in the largest unit that divides `minuteCount`. */
export function formatDuration(minuteCount: number): string {
  if (minuteCount === 0 || minuteCount % MINUTES_PER_HOUR !== 0) return i18n.t('dates:minutes', { count: minuteCount })
  if (minuteCount % MINUTES_PER_DAY !== 0) return i18n.t('dates:hours', { count: minuteCount / MINUTES_PER_HOUR })
  return i18n.t('dates:days', { count: minuteCount / MINUTES_PER_DAY })
}

/** "Theo, Zuri and Nora". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('')
  return i18n.t('dates:listEnd', { head: items.slice(0, -1).join(', '), last: items.at(-1) })
}

function getYearFormat(value: DateInput): 'numeric' | undefined {
  return dayjs(value).isSame(dayjs(), 'year') ? undefined : 'numeric'
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1)
}
