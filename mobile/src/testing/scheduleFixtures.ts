import type { Schemas } from '@/api/types'

import { TEST_GROUP_ID, TEST_USER_ID } from './accountFixtures'

/** Fixes the date and keeps real timers. The default is noon on Thursday, March 4, two days before the fixtures. */
export function setCurrentTime(time = '2027-03-04T12:00:00-05:00'): void {
  jest.useFakeTimers({
    now: new Date(time),
    advanceTimers: true,
    doNotFake: [
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
      'setTimeout',
      'clearTimeout',
      'setInterval',
      'clearInterval',
      'requestAnimationFrame',
      'cancelAnimationFrame',
      'performance',
    ],
  })
}

/** A game on Saturday, March 6, 2027, from 9:00 to 10:15 in New York. */
export function createEventFixture(overrides: Partial<Schemas['Event']> = {}): Schemas['Event'] {
  return {
    id: 'event-1',
    groupId: TEST_GROUP_ID,
    detached: false,
    title: 'vs. Blue Comets',
    type: 'game',
    start: '2027-03-06T14:00:00Z',
    end: '2027-03-06T15:15:00Z',
    isAllDay: false,
    timeZone: 'America/New_York',
    location: 'Maple Middle School',
    notes: '',
    arrivalLeadMin: 0,
    isPrivate: false,
    status: 'scheduled',
    cancellationReason: '',
    householdRsvps: [],
    isInvited: true,
    canEdit: false,
    createdBy: TEST_USER_ID,
    version: 1,
    ...overrides,
  }
}

export function createSeriesFixture(overrides: Partial<Schemas['Series']> = {}): Schemas['Series'] {
  const { groupId, title, type, timeZone, location, notes, arrivalLeadMin } = createEventFixture()
  return {
    ...{ groupId, title, type, timeZone, location, notes, arrivalLeadMin },
    id: 'series-1',
    repeat: { weekdays: [6], until: '2027-04-24' },
    startTime: '09:00',
    durationMin: 75,
    isAllDay: false,
    version: 1,
    ...overrides,
  }
}

export function createSlotFixture(overrides: Partial<Schemas['Slot']> = {}): Schemas['Slot'] {
  return { id: 'slot-1', key: 'key-1', label: 'Orange slices', capacity: 1, claims: [], ...overrides }
}

export function createClaimFixture(userId: string, note = ''): Schemas['Claim'] {
  return { user: { id: userId, displayName: 'Priya Nair' }, householdName: 'Nair family', note }
}

export function createSignUpFixture(overrides: Partial<Schemas['SignUp']> = {}): Schemas['SignUp'] {
  return {
    id: 'sign-up-1',
    groupId: TEST_GROUP_ID,
    detached: false,
    title: 'Game day snacks',
    eventDate: '2027-03-06',
    timeZone: 'America/New_York',
    start: '2027-03-06T05:00:00Z',
    end: '2027-03-07T05:00:00Z',
    status: 'scheduled',
    slots: [createSlotFixture()],
    canEdit: false,
    version: 1,
    ...overrides,
  }
}
