import type { Page } from '@playwright/test'

import { unwrapResponse, type Backend, type Schemas, type TestUser } from './backend'
import { pickDateOrTime } from './device'
import { testTimeZone } from './environment'

const DAY_MS = 24 * 60 * 60 * 1000

/** Returns the calendar date ("2027-03-06") and the time of day ("17:30") of `instant` in the tests' time zone. */
export function splitLocalTime(instant: Date | string): { date: string; time: string } {
  const text = new Date(instant).toLocaleString('sv-SE', { timeZone: testTimeZone })
  return { date: text.slice(0, 10), time: text.slice(11, 16) }
}

/** Returns the calendar date that is `dayCount` days after today in the tests' time zone. */
export function getLocalDate(dayCount: number): string {
  return new Date(Date.parse(splitLocalTime(new Date()).date) + dayCount * DAY_MS).toISOString().slice(0, 10)
}

/** Returns the instant of the daytime `time` ("17:30") on the date that is `dayCount` days after today. */
export function getLocalTime(dayCount: number, time: string): string {
  const date = getLocalDate(dayCount)
  const reference = new Date(`${date}T12:00Z`)
  const localReference = splitLocalTime(reference)
  const offsetMs = Date.parse(`${localReference.date}T${localReference.time}Z`) - reference.getTime()
  return new Date(Date.parse(`${date}T${time}Z`) - offsetMs).toISOString()
}

/** Returns the rule of `dateCount` weekly dates, of which the first is `dayCount` days after today. */
export function createWeeklyRule(dayCount: number, dateCount: number): Schemas['RepeatRule'] {
  return {
    weekdays: [new Date(getLocalDate(dayCount)).getUTCDay()],
    until: getLocalDate(dayCount + (dateCount - 1) * 7),
  }
}

/** Creates a user and a group in which that user is the admin. */
export async function createOrganizedGroup(backend: Backend) {
  const admin = await backend.createUser()
  const group = await backend.createGroup(admin)
  const body = { name: 'Whitfield family', children: [{ name: 'Nora' }, { name: 'Eli' }] }
  await unwrapResponse(admin.api.PUT('/groups/{groupId}/household', { params: { path: { groupId: group.id } }, body }))
  return { admin, group, groupId: group.id }
}

/** Lists the items of the user's schedule from yesterday to a year from now. */
export async function listSchedule(
  user: TestUser
): Promise<{ events: Schemas['Event'][]; signUps: Schemas['SignUp'][] }> {
  const query = { from: getLocalTime(-1, '12:00'), to: getLocalTime(360, '12:00') }
  const { items } = await unwrapResponse(user.api.GET('/me/schedule', { params: { query } }))
  return { events: items.flatMap((item) => item.event ?? []), signUps: items.flatMap((item) => item.signUp ?? []) }
}

export function setRsvp(user: TestUser, eventId: string, answer: Schemas['RsvpAnswer']): Promise<Schemas['Event']> {
  return unwrapResponse(user.api.PUT('/events/{eventId}/rsvp', { params: { path: { eventId } }, body: { answer } }))
}

export function updateEvent(
  user: TestUser,
  event: Schemas['Event'],
  changes: Omit<Schemas['EventPatch'], 'version'>
): Promise<Schemas['Event']> {
  const body = { ...changes, version: event.version }
  return unwrapResponse(user.api.PATCH('/events/{eventId}', { params: { path: { eventId: event.id } }, body }))
}

/** Returns the sign-up, or the first occurrence of a series. By default it is tomorrow and has one spot. */
export async function createSignUp(
  user: TestUser,
  groupId: string,
  input: Partial<Schemas['SignUpInput']> = {}
): Promise<Schemas['SignUp']> {
  const defaults = {
    title: 'Game day snacks',
    eventDate: getLocalDate(1),
    timeZone: testTimeZone,
    slots: [{ label: 'Orange slices', capacity: 1 }],
  }
  const { items } = await unwrapResponse(
    user.api.POST('/groups/{groupId}/signups', { params: { path: { groupId } }, body: { ...defaults, ...input } })
  )
  if (!items[0]) throw new Error(`creating a sign-up in group ${groupId} returned no item`)
  return items[0]
}

export function claimSlot(
  user: TestUser,
  signUp: Schemas['SignUp'],
  slotIndex: number,
  note?: string
): Promise<Schemas['SignUp']> {
  const path = { slotId: signUp.slots[slotIndex]?.id ?? '' }
  return unwrapResponse(user.api.PUT('/slots/{slotId}/claim', { params: { path }, body: { note } }))
}

/** Opens a form from the floating "+" button. */
export async function openCreateForm(page: Page, name: 'Event' | 'Sign-up' | 'Scan'): Promise<void> {
  await page.getByRole('button', { name: 'Add', exact: true }).click()
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .click()
  await page.getByRole('dialog').waitFor({ state: 'hidden' })
}

/** Opens the event or sign-up whose card is at `index` among those that contain `title`. */
export async function openCard(page: Page, title: string, index = 0): Promise<void> {
  await page.getByRole('button', { name: title }).nth(index).click()
}

/** Sets the date or time field `label` to "2027-03-06" or "17:30". */
export async function setDateField(page: Page, label: string, value: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${label}, `) }).click()
  await pickDateOrTime(page, value)
}

/** Moves Schedule from today's month to that of `date`, which is in this month or the next. */
export async function showMonthOf(page: Page, date: string): Promise<void> {
  if (date.slice(0, 7) !== getLocalDate(0).slice(0, 7)) await page.getByRole('button', { name: 'Next month' }).click()
}
