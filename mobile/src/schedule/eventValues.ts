import dayjs, { type Dayjs } from 'dayjs'

import type { Schemas } from '@/api/types'
import { getDeviceTimeZone } from '@/device/timeZone'

import { isSameValue, pickChangedFields } from './changedFields'
import { getEventDates, type EventTime } from './events'
import { buildRepeatRule, createRepeatValues, type RepeatValues } from './repeat'

const DEFAULT_DURATION_MIN = 60
const DEFAULT_START_HOUR = 9
const MIN_DEFAULT_LEAD_MIN = 30
const MINUTES_PER_HOUR = 60
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR

/** All members, or household ids. An empty list means that the user has not chosen yet. */
export type Invitees = 'all' | string[]

export interface EventTimeValues {
  isAllDay: boolean
  /** Only the calendar date of `startDate` and `endDate` counts, and only the time of day of the two times. */
  startDate: Date
  endDate: Date
  startTime: Date
  endTime: Date
}

export interface EventFormValues extends EventTimeValues, RepeatValues {
  title: string
  type: Schemas['EventType']
  location: string
  notes: string
  arrivalLeadMin: number
  /** As typed. Empty means no limit. */
  spots: string
  invitees: Invitees
}

/** What prefills the form: an event, a scanned item, or only a start. */
type EventPrefill = Pick<Schemas['Event'], 'start'> & Partial<Schemas['Event']>

export function createEventValues(prefill: EventPrefill, repeat?: Schemas['RepeatRule']): EventFormValues {
  const end = prefill.end ?? dayjs(prefill.start).add(DEFAULT_DURATION_MIN, 'minute').toISOString()
  const timeValues = createTimeValues({ ...prefill, end, isAllDay: prefill.isAllDay ?? false })
  return {
    ...createRepeatValues(timeValues.startDate, repeat),
    ...timeValues,
    title: prefill.title ?? '',
    type: prefill.type ?? 'practice',
    location: prefill.location ?? '',
    notes: prefill.notes ?? '',
    arrivalLeadMin: prefill.arrivalLeadMin ?? 0,
    spots: prefill.spots?.toString() ?? '',
    invitees: prefill.invitedHouseholdIds ?? 'all',
  }
}

/** Returns a blank form that starts at the next full hour, or in the morning of a later `date`. */
export function createBlankEventValues(date?: string): EventFormValues {
  const isLaterDate = date !== undefined && dayjs(date).isAfter(dayjs(), 'day')
  const start = isLaterDate ? dayjs(date).hour(DEFAULT_START_HOUR) : getNextStart()
  return createEventValues({ start: start.toISOString() })
}

/** Returns the first whole hour that is far enough ahead not to pass while the user fills in the form. */
function getNextStart(): dayjs.Dayjs {
  return dayjs().add(MIN_DEFAULT_LEAD_MIN, 'minute').add(1, 'hour').startOf('hour')
}

/** Returns the defaults of `series` on the date of its occurrence `event`. The times are in the series' own zone. */
export function createSeriesValues(series: Schemas['Series'], event: EventTime): EventFormValues {
  const start = dayjs(`${getEventDates(event).firstDate}T${series.startTime}`)
  const end = start.minute(start.minute() + series.durationMin)
  return createEventValues({ ...series, start: start.toISOString(), end: end.toISOString() }, series.repeat)
}

function createTimeValues(event: EventTime): EventTimeValues {
  const { firstDate, lastDate } = getEventDates(event)
  const startTime = event.isAllDay ? dayjs(firstDate).hour(DEFAULT_START_HOUR) : dayjs(event.start)
  const endTime = event.isAllDay ? startTime.add(DEFAULT_DURATION_MIN, 'minute') : dayjs(event.end)
  return {
    isAllDay: event.isAllDay,
    startDate: dayjs(firstDate).toDate(),
    endDate: (event.isAllDay ? dayjs(lastDate) : endTime.startOf('day')).toDate(),
    startTime: startTime.toDate(),
    endTime: endTime.toDate(),
  }
}

/** Returns the instants [start, end) of `values` in the device's time zone. */
export function getTimeRange(values: EventTimeValues): { start: Dayjs; end: Dayjs } {
  if (values.isAllDay) {
    return { start: dayjs(values.startDate).startOf('day'), end: dayjs(values.endDate).add(1, 'day').startOf('day') }
  }
  return {
    start: combineDateAndTime(values.startDate, values.startTime),
    end: combineDateAndTime(values.endDate, values.endTime),
  }
}

function combineDateAndTime(date: Date, time: Date): Dayjs {
  return dayjs(date).startOf('day').hour(time.getHours()).minute(time.getMinutes())
}

/** Returns the length of `values` on the wall clock, which a daylight saving change does not affect. */
function getDurationMin(values: EventTimeValues): number {
  const getMinuteOfDay = (time: Date) => time.getHours() * MINUTES_PER_HOUR + time.getMinutes()
  const dayCount = dayjs(values.endDate).startOf('day').diff(dayjs(values.startDate).startOf('day'), 'day')
  if (values.isAllDay) return (dayCount + 1) * MINUTES_PER_DAY
  return dayCount * MINUTES_PER_DAY + getMinuteOfDay(values.endTime) - getMinuteOfDay(values.startTime)
}

/** Returns the end that keeps the length of `previous` after its start has moved to that of `current`. */
export function shiftEnd(
  previous: EventTimeValues,
  current: EventTimeValues
): Pick<EventTimeValues, 'endDate' | 'endTime'> {
  const previousDurationMin = getDurationMin({ ...previous, isAllDay: false })
  const start = combineDateAndTime(current.startDate, current.startTime)
  const end = start.minute(start.minute() + (previousDurationMin > 0 ? previousDurationMin : DEFAULT_DURATION_MIN))
  return { endDate: end.startOf('day').toDate(), endTime: end.toDate() }
}

/** The fields that an event, its patch and a series patch share. `null` clears a value. */
function buildDetails(values: EventFormValues) {
  return {
    title: values.title.trim(),
    type: values.type,
    location: values.location.trim(),
    notes: values.notes.trim(),
    arrivalLeadMin: values.isAllDay ? 0 : values.arrivalLeadMin,
    spots: values.spots.trim() === '' ? null : Number(values.spots),
    invitedHouseholdIds: values.invitees === 'all' ? null : [...values.invitees].sort(),
  }
}

function buildTime(values: EventTimeValues) {
  const { start, end } = getTimeRange(values)
  return {
    start: start.toISOString(),
    end: end.toISOString(),
    isAllDay: values.isAllDay,
    timeZone: getDeviceTimeZone(),
  }
}

export function buildEventInput(values: EventFormValues): Schemas['EventInput'] {
  const details = buildDetails(values)
  return {
    ...details,
    ...buildTime(values),
    spots: details.spots ?? undefined,
    invitedHouseholdIds: details.invitedHouseholdIds ?? undefined,
    repeat: buildRepeatRule(values),
  }
}

/** Returns the edited fields only. The time fields depend on each other, so they are sent together. */
export function buildEventChanges(
  base: EventFormValues,
  values: EventFormValues
): Omit<Schemas['EventPatch'], 'version'> {
  const hasNewTime = !isSameValue(buildTime(base), buildTime(values))
  return { ...pickChangedFields(buildDetails(base), buildDetails(values)), ...(hasNewTime && buildTime(values)) }
}

/** Returns the edited fields only, so that the other fields of each occurrence stay as they are. */
export function buildSeriesChanges(
  base: EventFormValues,
  values: EventFormValues
): Omit<Schemas['SeriesPatch'], 'version'> {
  return pickChangedFields(buildSeriesFields(base), buildSeriesFields(values))
}

function buildSeriesFields(values: EventFormValues) {
  return {
    ...buildDetails(values),
    startTime: values.isAllDay ? undefined : dayjs(values.startTime).format('HH:mm'),
    durationMin: getDurationMin(values),
    repeat: buildRepeatRule(values),
  }
}
