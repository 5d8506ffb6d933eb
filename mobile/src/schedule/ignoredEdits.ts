import dayjs from 'dayjs'

import type { Schemas } from '@/api/types'

import { isSameValue } from './changedFields'

/** Reports whether `events`, the response to `inputs`, holds the values of an earlier request with the same ids. */
export function hasIgnoredEventEdit(inputs: Schemas['EventInput'][], events: Schemas['Event'][]): boolean {
  const eventsById = new Map(events.map((event) => [event.id, event]))
  return inputs.some((input) => {
    const event = eventsById.get(input.id ?? '')
    if (!event) return false
    return (
      event.title !== input.title ||
      event.location !== input.location ||
      event.invitedHouseholdIds?.length !== input.invitedHouseholdIds?.length ||
      // The first date of a series can be later than the start of its input.
      (!input.repeat && !dayjs(event.start).isSame(input.start))
    )
  })
}

/** Reports whether `signUps`, the response to `input`, holds the values of an earlier request with the same id. */
export function hasIgnoredSignUpEdit(input: Schemas['SignUpInput'], [signUp]: Schemas['SignUp'][]): boolean {
  if (!signUp) return false
  const listSlots = (slots: Schemas['SlotInput'][]) => slots.map(({ label, capacity }) => [label, capacity])
  const hasOwnDate = input.eventDate !== undefined && !input.repeat
  return (
    signUp.title !== input.title ||
    !isSameValue(listSlots(signUp.slots), listSlots(input.slots)) ||
    (hasOwnDate && signUp.eventDate !== input.eventDate)
  )
}
