import { createSignUpFixture, setCurrentTime } from '@/testing/scheduleFixtures'

import { buildSignUpInput, createSignUpSchema, createSignUpValues, rebaseSignUpValues } from './signUpValues'

const base = createSignUpValues({ signUp: createSignUpFixture() }, 'thisDate')
const oranges = { key: 'key-1', label: 'Orange slices', capacity: 1 }
const water = { key: 'key-2', label: 'Water', capacity: 1 }

describe('createSignUpSchema', () => {
  it('accepts today until midnight', () => {
    setCurrentTime('2027-03-06T23:50:00-05:00')

    expect(createSignUpSchema().safeParse(base).success).toBe(true)
  })

  it('refuses yesterday', () => {
    setCurrentTime('2027-03-07T00:10:00-05:00')

    expect(createSignUpSchema().safeParse(base).error?.issues).toMatchObject([{ message: 'Pick a future time' }])
  })
})

describe('buildSignUpInput', () => {
  it('sends the event in place of the date and the rule for a linked sign-up', () => {
    const input = buildSignUpInput({
      ...base,
      isRepeating: true,
      isLinked: true,
      eventId: 'event-1',
      isForEventSeries: true,
    })

    expect(input).toEqual({
      title: base.title,
      slots: base.slots,
      timeZone: 'America/New_York',
      eventId: 'event-1',
      eventScope: 'allUpcoming',
    })
  })
})

describe('rebaseSignUpValues', () => {
  it('keeps a slot that another editor added, beside the edited one', () => {
    const current = { ...base, slots: [{ ...oranges, capacity: 3 }] }

    const { slots } = rebaseSignUpValues(current, base, { ...base, slots: [oranges, water] })

    expect(slots).toEqual([{ ...oranges, capacity: 3 }, water])
  })

  it('drops an unedited slot that another editor deleted', () => {
    expect(rebaseSignUpValues(base, base, { ...base, slots: [water] }).slots).toEqual([water])
  })

  it('keeps an edited slot that another editor deleted, as a new slot', () => {
    const current = { ...base, slots: [{ ...oranges, label: 'Apples' }] }

    const { slots } = rebaseSignUpValues(current, base, { ...base, slots: [water] })

    expect(slots).toEqual([{ label: 'Apples', capacity: 1 }, water])
  })
})
