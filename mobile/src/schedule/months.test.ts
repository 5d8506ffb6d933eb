import { getCalendars } from 'expo-localization'

import { listMonthWeeks } from './months'

describe('listMonthWeeks', () => {
  it('puts the first date under its weekday', () => {
    const [firstWeek] = listMonthWeeks('2027-05-01')

    expect(firstWeek).toEqual([...Array(6).fill(undefined), '2027-05-01'])
  })

  it('pads the last week', () => {
    const lastWeek = listMonthWeeks('2027-05-01').at(-1)

    expect(lastWeek).toEqual(['2027-05-30', '2027-05-31', ...Array(5).fill(undefined)])
  })

  it('starts a week on Monday when the device does', () => {
    jest.mocked(getCalendars).mockReturnValueOnce([{ ...getCalendars()[0], firstWeekday: 2 }])

    const firstDates = listMonthWeeks('2027-02-01').map((week) => week[0])

    expect(firstDates).toEqual(['2027-02-01', '2027-02-08', '2027-02-15', '2027-02-22'])
  })
})
