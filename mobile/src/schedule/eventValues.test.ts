import { createEventFixture, createSeriesFixture, setCurrentTime } from '@/testing/scheduleFixtures'

import {
  buildEventChanges,
  buildEventInput,
  buildSeriesChanges,
  createBlankEventValues,
  createEventValues,
  createSeriesValues,
  shiftEnd,
} from './eventValues'

describe('buildEventInput', () => {
  it('ends a draft with no end 60 minutes after its start', () => {
    const input = buildEventInput(createEventValues({ start: '2027-03-06T14:00:00Z' }))

    expect(input.end).toBe('2027-03-06T15:00:00.000Z')
  })

  it('ends an all-day event at the local midnight after its last day, across a daylight saving change', () => {
    const values = createEventValues(
      createEventFixture({ isAllDay: true, startDate: '2027-03-13', endDate: '2027-03-14' })
    )

    expect(buildEventInput(values)).toMatchObject({
      start: '2027-03-13T05:00:00.000Z',
      end: '2027-03-15T04:00:00.000Z',
    })
  })

  it('keeps the end of an event that ends at midnight', () => {
    const values = createEventValues(createEventFixture({ end: '2027-03-07T05:00:00Z' }))

    expect(buildEventInput(values).end).toBe('2027-03-07T05:00:00.000Z')
  })
})

describe('buildEventChanges', () => {
  it('has only the edited field', () => {
    const base = createEventValues(createEventFixture())

    expect(buildEventChanges(base, { ...base, location: 'Field 2' })).toEqual({ location: 'Field 2' })
  })

  it('clears the spots and the invitees with null', () => {
    const base = createEventValues(createEventFixture({ spots: 4, invitedHouseholdIds: ['household-2'] }))

    expect(buildEventChanges(base, { ...base, spots: '', invitees: 'all' })).toEqual({
      spots: null,
      invitedHouseholdIds: null,
    })
  })
})

describe('buildSeriesChanges', () => {
  it('has only the start time when the end moves with it', () => {
    const base = createSeriesValues(createSeriesFixture(), createEventFixture())
    const moved = { ...base, startTime: new Date('2027-03-06T10:30') }

    expect(buildSeriesChanges(base, { ...moved, ...shiftEnd(base, moved) })).toEqual({ startTime: '10:30' })
  })

  it('measures the duration on the wall clock on the day of a daylight saving change', () => {
    const event = createEventFixture({ start: '2027-03-14T06:00:00Z', end: '2027-03-14T08:00:00Z' })
    const base = createSeriesValues(createSeriesFixture({ startTime: '01:00', durationMin: 180 }), event)

    expect(buildSeriesChanges(base, { ...base, endTime: new Date('2027-03-14T05:00') })).toEqual({ durationMin: 240 })
  })
})

describe('createBlankEventValues', () => {
  it('skips a whole hour that is about to pass', () => {
    setCurrentTime('2027-03-04T14:58:00-05:00')

    expect(createBlankEventValues().startTime).toEqual(new Date('2027-03-04T16:00:00-05:00'))
  })
})
