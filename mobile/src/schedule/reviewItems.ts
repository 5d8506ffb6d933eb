import { randomUUID } from 'expo-crypto'

import type { Schemas } from '@/api/types'
import { i18n } from '@/i18n'
import { createSearchMatcher } from '@/i18n/search'

import { createEventValues, getTimeRange, type EventFormValues, type Invitees } from './eventValues'
import { countOccurrences } from './repeat'

const GUESSES = ['isAllDayGuessed', 'isMeridiemGuessed', 'isDateOrderGuessed', 'isRepeatUnbounded'] as const

export type Guess = (typeof GUESSES)[number]

/** A scanned event that has not been saved. */
export interface ReviewItem {
  /** The id that the event gets. It never changes, so that a repeated save creates no second event. */
  id: string
  values: EventFormValues
  sourceText: string
  guesses: Guess[]
  isAppointment: boolean
  isDuplicate: boolean
  /** A removed item keeps its index, so that Undo restores it there. */
  isRemoved: boolean
}

/** An appointment starts as private to `householdId`. Any other item starts with no invitees. */
export function createReviewItem(item: Schemas['ScanItem'], householdId: string): ReviewItem {
  return {
    id: randomUUID(),
    values: createEventValues({
      ...item,
      title: item.title || i18n.t(`scan:defaultTitle.${item.type}`),
      invitedHouseholdIds: item.isAppointment ? [householdId] : [],
    }),
    sourceText: item.sourceText,
    guesses: GUESSES.filter((guess) => item[guess]),
    isAppointment: item.isAppointment,
    isDuplicate: item.isDuplicate,
    isRemoved: false,
  }
}

/** Returns `item` with the `values` that the user confirmed in the form, which resolves its guesses. */
export function applyFormValues(item: ReviewItem, values: EventFormValues): ReviewItem {
  const hasSameStart = getTimeRange(values).start.isSame(getTimeRange(item.values).start)
  return { ...item, values, guesses: [], isDuplicate: item.isDuplicate && hasSameStart }
}

export function hasInvitees(invitees: Invitees): boolean {
  return invitees === 'all' || invitees.length > 0
}

/** Returns the items whose title or source text contains every word of `filter`. */
export function filterItems(items: ReviewItem[], filter: string): ReviewItem[] {
  if (filter.trim() === '') return items
  const isMatch = createSearchMatcher(filter)
  return items.filter((item) => isMatch(`${item.values.title} ${item.sourceText}`))
}

/** Returns the items that "Choose invitees for all" changes. It never shares an appointment along with other events. */
export function listBulkInviteeItems(items: ReviewItem[]): ReviewItem[] {
  const groupEvents = items.filter((item) => !item.isAppointment)
  return groupEvents.length > 0 ? groupEvents : items
}

/** Counts each date of a repeating item. */
export function countDates(items: ReviewItem[]): number {
  return items.reduce((count, { values }) => count + (values.isRepeating ? countOccurrences(values) : 1), 0)
}
