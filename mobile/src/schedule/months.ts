import dayjs from 'dayjs'

import { formatIsoDate } from '@/i18n/format'

import { listWeekdays } from './weekdays'

export function getMonthStart(date: Date | string): string {
  return formatIsoDate(dayjs(date).startOf('month').toDate())
}

/** The instants to request for `month`. A day on each side covers the calendar dates of other time zones. */
export function getMonthRange(month: string): { from: string; to: string } {
  return {
    from: dayjs(month).subtract(1, 'day').toISOString(),
    to: dayjs(month).add(1, 'month').add(1, 'day').toISOString(),
  }
}

export function listMonthDates(month: string): string[] {
  const firstDay = dayjs(month)
  return Array.from({ length: firstDay.daysInMonth() }, (_, index) =>
    formatIsoDate(firstDay.add(index, 'day').toDate())
  )
}

/** Lays out the dates of `month` in the weeks of the device's calendar. A day outside the month is undefined. */
export function listMonthWeeks(month: string): (string | undefined)[][] {
  const weekdays = listWeekdays()
  const dates = listMonthDates(month)
  const firstColumn = weekdays.indexOf(dayjs(month).day())
  const weekCount = Math.ceil((firstColumn + dates.length) / weekdays.length)
  return Array.from({ length: weekCount }, (_week, row) =>
    weekdays.map((_weekday, column) => dates[row * weekdays.length + column - firstColumn])
  )
}
