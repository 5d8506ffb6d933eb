import { formatDayHeading, formatDuration, formatList, formatLongDate, formatTimeAgo, formatTimeRange } from './format'
import { i18n } from './index'

/** ICU versions differ in the space that precedes "PM". */
const normalizeSpaces = (text: string) => text.replace(/\s/g, ' ')

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-03-11T15:00:00-05:00') })
  await i18n.changeLanguage('en')
})

afterEach(() => jest.useRealTimers())

it.each([
  ['2027-03-11T17:30:00-05:00', '2027-03-11T18:45:00-05:00', '5:30 – 6:45 PM'],
  ['2027-03-11T11:00:00-05:00', '2027-03-11T13:00:00-05:00', '11:00 AM – 1:00 PM'],
])('formats the range from %s to %s', (start, end, expected) => {
  expect(normalizeSpaces(formatTimeRange(start, end))).toBe(expected)
})

it('reads a calendar date as a local day', () => {
  expect(formatLongDate('2027-03-06')).toBe('Saturday, March 6')
})

it('adds the year to a date in another year', () => {
  expect(formatLongDate('2028-01-04')).toBe('Tuesday, January 4, 2028')
})

it('formats dates in Spanish', async () => {
  await i18n.changeLanguage('es')

  expect(formatLongDate('2027-03-06')).toBe('Sábado, 6 de marzo')
})

// Daylight saving time starts on March 14.
it.each([
  ['2027-03-10', 'Yesterday'],
  ['2027-03-11', 'Today'],
  ['2027-03-12', 'Tomorrow'],
  ['2027-03-17', 'Wednesday'],
  ['2027-03-18', 'Thursday, March 18'],
])('heads %s with %s', (date, expected) => {
  expect(formatDayHeading(date)).toBe(expected)
})

it.each([
  ['2027-03-11T15:00:30-05:00', 'Just now'],
  ['2027-03-11T14:55:00-05:00', '5 min ago'],
  ['2027-03-11T12:00:00-05:00', '3 h ago'],
  ['2027-03-10T23:00:00-05:00', 'Yesterday'],
  ['2027-03-04T12:00:00-05:00', 'Mar 4'],
])('describes %s as %s', (time, expected) => {
  expect(formatTimeAgo(time)).toBe(expected)
})

it('formats a duration in the largest unit that divides it', () => {
  expect([15, 60, 90, 120, 1440].map(formatDuration)).toEqual(['15 min', '1 hour', '90 min', '2 hours', '1 day'])
})

it('joins names into a sentence', () => {
  expect([[], ['Theo'], ['Theo', 'Zuri', 'Nora']].map(formatList)).toEqual(['', 'Theo', 'Theo, Zuri and Nora'])
})
