import dayjs from 'dayjs'
import { z } from 'zod'

import type { Schemas } from '@/api/types'
import { i18n } from '@/i18n'
import { formatIsoDate, formatList, formatWeekday } from '@/i18n/format'

const DAYS_PER_WEEK = 7
const MAX_OCCURRENCE_COUNT = 52
const DEFAULT_OCCURRENCE_COUNT = 8

/** The fields that the event form and the sign-up form share. */
export const repeatSchema = z.object({
  startDate: z.date(),
  isRepeating: z.boolean(),
  weekdays: z.array(z.number()),
  until: z.date(),
})

export type RepeatValues = z.infer<typeof repeatSchema>

/** Returns the values of `rule`, or without it those of a single date with a weekly rule ready to switch on. */
export function createRepeatValues(date: Date | string, rule?: Schemas['RepeatRule']): RepeatValues {
  const startDate = dayjs(date).startOf('day')
  return {
    startDate: startDate.toDate(),
    isRepeating: rule !== undefined,
    weekdays: rule?.weekdays ?? [startDate.day()],
    until: (rule ? dayjs(rule.until) : startDate.add(DEFAULT_OCCURRENCE_COUNT - 1, 'week')).toDate(),
  }
}

export function buildRepeatRule({ isRepeating, weekdays, until }: RepeatValues): Schemas['RepeatRule'] | undefined {
  return isRepeating ? { weekdays, until: formatIsoDate(until) } : undefined
}

/** Counts the dates from `startDate` through `until` that fall on `weekdays`. */
export function countOccurrences({ startDate, weekdays, until }: Omit<RepeatValues, 'isRepeating'>): number {
  const firstDay = dayjs(startDate).startOf('day')
  const lastDayIndex = dayjs(until).startOf('day').diff(firstDay, 'day')
  return weekdays.reduce((count, weekday) => {
    const firstDayIndex = (weekday - firstDay.day() + DAYS_PER_WEEK) % DAYS_PER_WEEK
    return count + Math.max(0, Math.floor((lastDayIndex - firstDayIndex) / DAYS_PER_WEEK) + 1)
  }, 0)
}

/** Adds the issues of a repeat rule. The dates of an existing series are counted by the server, which knows its first. */
export function validateRepeat(values: RepeatValues, isNew: boolean, context: z.RefinementCtx): void {
  const addIssue = (field: keyof RepeatValues, message: string) =>
    context.addIssue({ code: 'custom', path: [field], message })

  if (!values.isRepeating) return
  if (values.weekdays.length === 0) return addIssue('weekdays', i18n.t('events:repeat.weekdaysRequired'))
  if (!isNew) return
  const occurrenceCount = countOccurrences(values)
  if (occurrenceCount === 0) addIssue('until', i18n.t('errors:codes.no_dates'))
  if (occurrenceCount > MAX_OCCURRENCE_COUNT) addIssue('until', i18n.t('errors:codes.too_many_dates'))
}

/** "Tuesday and Thursday" */
export function formatWeekdays(weekdays: number[]): string {
  return formatList(weekdays.map((weekday) => formatWeekday(weekday)))
}
