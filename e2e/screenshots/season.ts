import { unwrapResponse, type Backend } from '../support/backend'
import {
  claimSlot,
  createOrganizedGroup,
  createSignUp,
  createWeeklyRule,
  getLocalTime,
  listSchedule,
  setRsvp,
  updateEvent,
} from '../support/schedule'

const families = [
  { displayName: 'Priya Nair', childNames: ['Anaya'], answer: 'going' },
  { displayName: 'Marcus Okafor', childNames: ['Theo', 'Zuri'], answer: 'going' },
  { displayName: 'Lucía García', childNames: ['Mateo'], answer: 'going' },
  { displayName: 'Wei Chen', childNames: ['Lily'], answer: 'maybe' },
  { displayName: 'Alexandria Featherstonehaugh-Montgomery', childNames: ['Maximilian'], answer: undefined },
] as const

/** Creates a group whose schedule has an event or a sign-up in each state that the screens can show. */
export async function createSeason(backend: Backend) {
  const { admin, group, groupId } = await createOrganizedGroup(backend)
  const practice = await backend.createEvent(admin, groupId, {
    start: getLocalTime(1, '17:30'),
    end: getLocalTime(1, '18:45'),
    location: 'Riverside Park, Field 2',
    repeat: createWeeklyRule(1, 8),
  })
  const [, , thirdPractice] = (await listSchedule(admin)).events
  if (thirdPractice) await updateEvent(admin, thirdPractice, { location: 'School gym' })

  const game = await backend.createEvent(admin, groupId, {
    title: 'vs. Blue Comets',
    type: 'game',
    start: getLocalTime(2, '10:30'),
    location: 'Maple Middle School',
    notes: 'Gold jerseys. Park in the back lot, by the gym.',
    arrivalLeadMin: 20,
  })
  await updateEvent(admin, game, { start: getLocalTime(2, '09:00'), end: getLocalTime(2, '10:15') })
  await setRsvp(admin, game.id, 'going')
  const slots = [
    { label: 'Orange slices', capacity: 1 },
    { label: 'Water and cups', capacity: 1 },
    { label: 'Ride from school', capacity: 3 },
  ]
  const signUp = await createSignUp(admin, groupId, { eventDate: undefined, eventId: game.id, slots })
  await claimSlot(admin, signUp, 0)

  for (const [index, { displayName, childNames, answer }] of families.entries()) {
    const member = await backend.createMember(group, displayName, { children: childNames.map((name) => ({ name })) })
    if (answer) await setRsvp(member, game.id, answer)
    if (index < 2) await claimSlot(member, signUp, 2 - index, index === 0 ? 'Leaving at 8:15' : undefined)
  }

  await backend.createEvent(admin, groupId, {
    title: 'Tri-County Spring Invitational Cup, under-10 division',
    type: 'tournament',
    start: getLocalTime(3, '08:00'),
    end: getLocalTime(4, '17:00'),
    location: 'County Sports Complex',
    spots: 12,
  })
  const picnic = await backend.createEvent(admin, groupId, {
    title: 'Team picnic',
    type: 'other',
    start: getLocalTime(5, '12:00'),
    isAllDay: true,
  })
  await unwrapResponse(
    admin.api.PUT('/events/{eventId}/cancellation', {
      params: { path: { eventId: picnic.id } },
      body: { reason: 'Storms all day' },
    })
  )
  await createSignUp(admin, groupId, {
    title: 'Field set-up',
    repeat: createWeeklyRule(1, 6),
    slots: [{ label: 'Nets and flags', capacity: 2 }],
  })

  const otherGroup = await backend.createGroup(admin, { name: 'Pack 41' })
  await backend.createEvent(admin, otherGroup.id, {
    title: 'Pinewood Derby',
    type: 'other',
    start: getLocalTime(2, '10:00'),
  })
  return { admin, groupId, practice }
}
