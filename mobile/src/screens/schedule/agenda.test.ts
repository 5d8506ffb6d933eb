import type { Schemas } from '@/api/types'
import {
  createClaimFixture,
  createEventFixture,
  createSignUpFixture,
  createSlotFixture,
} from '@/testing/scheduleFixtures'

import { buildAgendaRows, groupItemsByDate, type AgendaFilter } from './agenda'

const marchFilter: AgendaFilter = { month: '2027-03-01', today: '2027-03-04', showsPast: false }

function listEventDates(overrides: Partial<Schemas['Event']>, filter: Partial<AgendaFilter> = {}): string[] {
  const item = { event: createEventFixture(overrides), overlaps: [] }
  return [...groupItemsByDate([item], { ...marchFilter, ...filter }).keys()]
}

describe('groupItemsByDate', () => {
  it('lists an event of several days on each day', () => {
    expect(listEventDates({ end: '2027-03-07T22:00:00Z' })).toEqual(['2027-03-06', '2027-03-07'])
  })

  it('does not list an event on the day whose midnight ends it', () => {
    expect(listEventDates({ end: '2027-03-07T05:00:00Z' })).toEqual(['2027-03-06'])
  })

  it('lists an evening event on its local date', () => {
    expect(listEventDates({ start: '2027-03-07T01:00:00Z', end: '2027-03-07T02:00:00Z' })).toEqual(['2027-03-06'])
  })

  it('lists an all-day event of another time zone on its calendar date', () => {
    const tokyoDay = { start: '2027-03-05T15:00:00Z', end: '2027-03-06T15:00:00Z' }

    expect(listEventDates({ ...tokyoDay, isAllDay: true, startDate: '2027-03-06', endDate: '2027-03-06' })).toEqual([
      '2027-03-06',
    ])
  })

  it('keeps an event through its last day', () => {
    expect(listEventDates({}, { today: '2027-03-06' })).toEqual(['2027-03-06'])
  })

  it('drops an event after its last day', () => {
    expect(listEventDates({}, { today: '2027-03-07' })).toEqual([])
  })

  it('lists a past event with showsPast', () => {
    expect(listEventDates({}, { today: '2027-03-07', showsPast: true })).toEqual(['2027-03-06'])
  })

  it('keeps only the sign-ups that claimerId has claimed', () => {
    const claimedItem = {
      signUp: createSignUpFixture({ slots: [createSlotFixture({ claims: [createClaimFixture('user-1')] })] }),
      overlaps: [],
    }
    const items = [
      { event: createEventFixture(), overlaps: [] },
      { signUp: createSignUpFixture(), overlaps: [] },
      claimedItem,
    ]

    expect(groupItemsByDate(items, { ...marchFilter, claimerId: 'user-1' }).get('2027-03-06')).toEqual([claimedItem])
  })
})

describe('buildAgendaRows', () => {
  it('marks a selected day that has no item, above the following days', () => {
    const itemsByDate = groupItemsByDate([{ event: createEventFixture(), overlaps: [] }], marchFilter)

    const rows = buildAgendaRows(itemsByDate, '2027-03-05', true)

    expect(rows.map((row) => row.kind)).toEqual(['heading', 'emptyDay', 'heading', 'item'])
  })
})
