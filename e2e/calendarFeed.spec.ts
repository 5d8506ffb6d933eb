import ICAL from 'ical.js'

import { unwrapResponse, type TestUser } from './support/backend'
import {
  claimSlot,
  createOrganizedGroup,
  createSignUp,
  createWeeklyRule,
  getLocalDate,
  getLocalTime,
  listSchedule,
} from './support/schedule'
import { createShareLink } from './support/shareLinks'
import { expect, test } from './support/test'

/** Reads the user's feed with ical.js, which shares no code with the server's encoder. */
async function parseFeed(user: TestUser) {
  const response = await fetch(await createShareLink(user, 'calendar'))
  expect(response.headers.get('Content-Type')).toBe('text/calendar; charset=utf-8')
  const calendar = ICAL.Component.fromString(await response.text())
  return calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component))
}

test('a year of weekly events parses to the same instants as the API reports', async ({ backend }) => {
  const { admin, groupId } = await createOrganizedGroup(backend)
  await backend.createEvent(admin, groupId, {
    start: `${getLocalDate(2)}T17:30:00-05:00`,
    timeZone: 'America/New_York',
    repeat: createWeeklyRule(2, 50),
  })
  const { events } = await listSchedule(admin)

  const entries = await parseFeed(admin)

  expect(entries).toHaveLength(50)
  expect(entries.map((entry) => [entry.uid, entry.startDate.toJSDate(), entry.endDate.toJSDate()])).toEqual(
    events.map((event) => [event.id, new Date(event.start), new Date(event.end)])
  )
})

test('commas, line breaks, backslashes and folded emoji parse to the same text', async ({ backend }) => {
  const { admin, groupId } = await createOrganizedGroup(backend)
  const title = `Pizza, cake; ${'🎉⚽ñ'.repeat(30)}`
  const location = 'Field 2, Riverside Park; gate "B"'
  const notes = `Bring:\n- water, snacks\nEND:VEVENT\nC:\\new\\photos ${'👨‍👩‍👧 '.repeat(20)}end`
  await backend.createEvent(admin, groupId, { title, location, notes })

  const entries = await parseFeed(admin)

  expect(entries.map((entry) => [entry.summary, entry.location, entry.description])).toEqual([
    [`${title} (U10 Hornets)`, location, notes],
  ])
})

test('an all-day event parses to dates with an exclusive end', async ({ backend }) => {
  const { admin, groupId } = await createOrganizedGroup(backend)
  const times = { start: getLocalTime(3, '12:00'), end: getLocalTime(4, '12:00') }
  await backend.createEvent(admin, groupId, { ...times, isAllDay: true })

  const [entry] = await parseFeed(admin)

  expect([entry?.startDate.toString(), entry?.endDate.toString()]).toEqual([getLocalDate(3), getLocalDate(5)])
})

test('a cancelled event keeps its UID and has a higher sequence', async ({ backend }) => {
  const { admin, groupId } = await createOrganizedGroup(backend)
  const event = await backend.createEvent(admin, groupId)
  const params = { path: { eventId: event.id } }
  await unwrapResponse(admin.api.PUT('/events/{eventId}/cancellation', { params, body: { reason: 'Rain' } }))

  const [entry] = await parseFeed(admin)

  expect(entry?.component.getFirstPropertyValue('status')).toBe('CANCELLED')
  expect([entry?.uid, entry?.sequence, entry?.description]).toEqual([event.id, 1, 'Rain'])
})

test('a claimed slot parses to an entry on its date', async ({ backend }) => {
  const { admin, groupId } = await createOrganizedGroup(backend)
  await claimSlot(admin, await createSignUp(admin, groupId), 0)

  const entries = await parseFeed(admin)

  expect(entries.map((entry) => [entry.summary, entry.startDate.toString()])).toEqual([
    ['Game day snacks: Orange slices (U10 Hornets)', getLocalDate(1)],
  ])
})
