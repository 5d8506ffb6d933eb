import { countOccurrences } from './repeat'

describe('countOccurrences', () => {
  it.each([
    { name: 'includes the until date', until: '2027-03-23', weekdays: [2], expected: 4 },
    { name: 'stops before a weekday that follows the until date', until: '2027-03-22', weekdays: [2], expected: 3 },
    { name: 'adds up several weekdays', until: '2027-03-15', weekdays: [1, 4], expected: 4 },
    { name: 'is 0 when until precedes the start', until: '2027-02-01', weekdays: [2], expected: 0 },
  ])('$name', ({ until, weekdays, expected }) => {
    const startDate = new Date('2027-03-02T00:00')

    expect(countOccurrences({ startDate, weekdays, until: new Date(`${until}T00:00`) })).toBe(expected)
  })
})
