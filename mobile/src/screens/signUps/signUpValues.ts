import dayjs from 'dayjs'
import { z } from 'zod'

import type { ApiError } from '@/api/errors'
import type { Schemas } from '@/api/types'
import { createRequiredTextSchema } from '@/components/form/schemas'
import { getDeviceTimeZone } from '@/device/timeZone'
import { i18n } from '@/i18n'
import { formatIsoDate } from '@/i18n/format'
import { isSameValue, pickChangedFields, rebaseFields } from '@/schedule/changedFields'
import { buildRepeatRule, createRepeatValues, repeatSchema, validateRepeat } from '@/schedule/repeat'

export const MAX_SLOT_COUNT = 50
export const MAX_CAPACITY = 50

const slotSchema = z.object({
  /** Present for a stored slot. */
  key: z.string().optional(),
  label: createRequiredTextSchema(80),
  capacity: z.number().int().min(1).max(MAX_CAPACITY),
})

const fieldsSchema = repeatSchema.extend({
  title: createRequiredTextSchema(120),
  isLinked: z.boolean(),
  /** Empty until the user chooses the event of a linked sign-up. */
  eventId: z.string(),
  isForEventSeries: z.boolean(),
  slots: z.array(slotSchema).min(1).max(MAX_SLOT_COUNT),
})

export type SignUpFormValues = z.infer<typeof fieldsSchema>

type SlotValues = z.infer<typeof slotSchema>

export interface SignUpSource {
  signUp: Schemas['SignUp']
  series?: Schemas['SignUpSeries']
}

/** The schema of a new sign-up, or with `base` that of an edit. A sign-up lasts its whole day, so today is valid. */
export function createSignUpSchema(base?: SignUpFormValues) {
  return fieldsSchema.superRefine((values, context) => {
    if (values.isLinked) {
      if (!values.eventId)
        context.addIssue({ code: 'custom', path: ['eventId'], message: i18n.t('signUps:form.chooseEvent') })
      return
    }
    const hasNewDate = !base || !dayjs(values.startDate).isSame(base.startDate, 'day')
    if (hasNewDate && dayjs(values.startDate).isBefore(dayjs(), 'day')) {
      context.addIssue({ code: 'custom', path: ['startDate'], message: i18n.t('errors:codes.past_time') })
    }
    validateRepeat(values, !base, context)
  })
}

export function createBlankSignUpValues({ date, eventId }: { date?: string; eventId?: string }): SignUpFormValues {
  return {
    ...createRepeatValues(date && dayjs(date).isAfter(dayjs()) ? date : new Date()),
    title: '',
    isLinked: eventId !== undefined,
    eventId: eventId ?? '',
    isForEventSeries: false,
    slots: [{ label: '', capacity: 1 }],
  }
}

export function createSignUpValues({ signUp, series }: SignUpSource, scope: Schemas['EditScope']): SignUpFormValues {
  const editedSeries = scope === 'allUpcoming' ? series : undefined
  const { title, slots } = editedSeries ?? signUp
  return {
    ...createRepeatValues(signUp.eventDate, editedSeries?.repeat),
    title,
    isLinked: signUp.eventId !== undefined,
    eventId: signUp.eventId ?? '',
    isForEventSeries: false,
    slots: slots.map(({ key, label, capacity }) => ({ key, label, capacity })),
  }
}

export function buildSignUpInput(values: SignUpFormValues): Schemas['SignUpInput'] {
  const input = { title: values.title, slots: values.slots, timeZone: getDeviceTimeZone() }
  if (!values.isLinked) return { ...input, eventDate: formatIsoDate(values.startDate), repeat: buildRepeatRule(values) }
  return { ...input, eventId: values.eventId, eventScope: values.isForEventSeries ? 'allUpcoming' : 'thisDate' }
}

/** Returns the edited fields only: with `eventDate` for one date, and with `repeat` for all upcoming dates. */
export function buildSignUpChanges(base: SignUpFormValues, values: SignUpFormValues, scope: Schemas['EditScope']) {
  const buildFields = (source: SignUpFormValues) => ({
    title: source.title,
    slots: source.slots,
    eventDate: scope === 'thisDate' ? formatIsoDate(source.startDate) : undefined,
    repeat: scope === 'allUpcoming' ? buildRepeatRule(source) : undefined,
  })
  return pickChangedFields(buildFields(base), buildFields(values))
}

export function rebaseSignUpValues(
  current: SignUpFormValues,
  previousBase: SignUpFormValues,
  nextBase: SignUpFormValues
): SignUpFormValues {
  return {
    ...rebaseFields(current, previousBase, nextBase),
    slots: rebaseSlots(current.slots, previousBase.slots, nextBase.slots),
  }
}

/** Merges slot by slot: a save deletes every omitted slot with its claims, so one that another editor added must stay. */
function rebaseSlots(current: SlotValues[], previousBase: SlotValues[], nextBase: SlotValues[]): SlotValues[] {
  const findSlot = (slots: SlotValues[], key?: string) => slots.find((slot) => slot.key === key)
  const keptSlots = current.flatMap((slot) => {
    const previousSlot = findSlot(previousBase, slot.key)
    if (!previousSlot) return [slot]
    const nextSlot = findSlot(nextBase, slot.key)
    if (nextSlot) return [rebaseFields(slot, previousSlot, nextSlot)]
    // The slot no longer exists. If the user has edited it, it stays as a new one.
    return isSameValue(slot, previousSlot) ? [] : [{ label: slot.label, capacity: slot.capacity }]
  })
  return [...keptSlots, ...nextBase.filter((slot) => !findSlot(previousBase, slot.key))]
}

/** Maps the field of a server error to a form field. Other errors show above the submit button. */
export function getSignUpErrorField({ field }: ApiError): string | undefined {
  if (field === 'eventDate') return 'startDate'
  if (field?.startsWith('repeat')) return 'until'
  return field === 'title' || field?.endsWith('.label') ? field : undefined
}
