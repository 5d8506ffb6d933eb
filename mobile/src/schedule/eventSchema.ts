import dayjs from 'dayjs'
import { z } from 'zod'

import type { ApiError } from '@/api/errors'
import { createRequiredTextSchema, createTextSchema } from '@/components/form/schemas'
import { i18n } from '@/i18n'

import { getTimeRange, type EventFormValues, type EventTimeValues } from './eventValues'
import { repeatSchema, validateRepeat } from './repeat'

export const EVENT_TYPES = ['practice', 'game', 'tournament', 'other'] as const

/** Empty, or a whole number from 1 to 99. */
const SPOTS_PATTERN = /^([1-9]\d?)?$/

const fieldsSchema = repeatSchema.extend({
  title: createRequiredTextSchema(120),
  type: z.enum(EVENT_TYPES),
  isAllDay: z.boolean(),
  endDate: z.date(),
  startTime: z.date(),
  endTime: z.date(),
  location: createTextSchema(200),
  notes: createTextSchema(2000),
  arrivalLeadMin: z.number(),
  spots: z
    .string()
    .trim()
    .regex(SPOTS_PATTERN, { error: () => i18n.t('events:form.invalidSpots') }),
  invitees: z
    .union([z.literal('all'), z.array(z.string())])
    .refine((invitees) => invitees.length > 0, { error: () => i18n.t('events:invitees.required') }),
})

/** Reports whether the start has passed. An all-day event has no start time, so today is still valid. */
export function isStartPast(values: EventTimeValues): boolean {
  const { start } = getTimeRange(values)
  return values.isAllDay ? start.isBefore(dayjs(), 'day') : !start.isAfter(dayjs())
}

function validateStart(values: EventTimeValues, context: z.RefinementCtx): void {
  if (!isStartPast(values)) return
  const field = dayjs(values.startDate).isBefore(dayjs(), 'day') ? 'startDate' : 'startTime'
  context.addIssue({ code: 'custom', path: [field], message: i18n.t('errors:codes.past_time') })
}

function validateEnd(values: EventTimeValues, context: z.RefinementCtx): void {
  const { start, end } = getTimeRange(values)
  if (end.isAfter(start)) return
  const field = dayjs(values.endDate).isBefore(values.startDate, 'day') ? 'endDate' : 'endTime'
  context.addIssue({ code: 'custom', path: [field], message: i18n.t('errors:codes.end_before_start') })
}

export const newEventSchema = fieldsSchema.superRefine((values, context) => {
  validateStart(values, context)
  validateEnd(values, context)
  validateRepeat(values, true, context)
})

/** The schema of an edit to one date. An event in progress keeps its past start. */
export function createEventEditSchema(base: EventTimeValues) {
  return fieldsSchema.superRefine((values, context) => {
    if (!getTimeRange(values).start.isSame(getTimeRange(base).start)) validateStart(values, context)
    validateEnd(values, context)
  })
}

export const seriesEditSchema = fieldsSchema.superRefine((values, context) => {
  validateEnd(values, context)
  validateRepeat(values, false, context)
})

/** Maps the field of a server error to the form field that is visible for `values`. */
export function getEventErrorField({ field }: ApiError, values: EventFormValues): string | undefined {
  if (field === 'start') return values.isAllDay ? 'startDate' : 'startTime'
  if (field === 'end') return values.isAllDay ? 'endDate' : 'endTime'
  if (field?.startsWith('repeat')) return 'until'
  return field?.startsWith('invitedHouseholdIds') ? 'invitees' : field
}
