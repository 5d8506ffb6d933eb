import type { z } from 'zod'

import { createEventFixture, setCurrentTime } from '@/testing/scheduleFixtures'

import { createEventEditSchema, newEventSchema } from './eventSchema'
import { createEventValues, type EventFormValues } from './eventValues'

function listErrors(schema: z.ZodType, overrides: Partial<EventFormValues>): string[] {
  const issues = schema.safeParse({ ...createEventValues(createEventFixture()), ...overrides }).error?.issues ?? []
  return issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`)
}

describe('newEventSchema', () => {
  beforeEach(() => setCurrentTime())

  it('refuses a start that has passed today', () => {
    setCurrentTime('2027-03-06T10:00:00-05:00')

    expect(listErrors(newEventSchema, {})).toEqual(['startTime: Pick a future time'])
  })

  it('accepts an all-day event today', () => {
    setCurrentTime('2027-03-06T10:00:00-05:00')

    expect(listErrors(newEventSchema, { isAllDay: true })).toEqual([])
  })

  it('refuses an end that equals the start', () => {
    expect(listErrors(newEventSchema, { endTime: new Date('2027-03-06T09:00') })).toEqual([
      'endTime: The end must be after the start',
    ])
  })

  it.each(['0', '100', '1.5', '-1', 'ten'])('refuses %s spots', (spots) => {
    expect(listErrors(newEventSchema, { spots })).toEqual([expect.stringMatching(/^spots: /)])
  })

  it('accepts 52 dates', () => {
    expect(listErrors(newEventSchema, { isRepeating: true, until: new Date('2028-02-26T00:00') })).toEqual([])
  })

  it('refuses a 53rd date', () => {
    expect(listErrors(newEventSchema, { isRepeating: true, until: new Date('2028-03-04T00:00') })).toEqual([
      'until: A series can have up to 52 dates',
    ])
  })

  it('refuses an event whose invitees are not chosen', () => {
    expect(listErrors(newEventSchema, { invitees: [] })).toEqual(['invitees: Choose who’s invited'])
  })
})

describe('createEventEditSchema', () => {
  const schema = createEventEditSchema(createEventValues(createEventFixture()))

  beforeEach(() => setCurrentTime('2027-03-06T09:30:00-05:00'))

  it('accepts the past start of an event in progress', () => {
    expect(listErrors(schema, { location: 'Field 2' })).toEqual([])
  })

  it('refuses a start that is moved into the past', () => {
    expect(listErrors(schema, { startTime: new Date('2027-03-06T09:15') })).toEqual(['startTime: Pick a future time'])
  })
})
