import { getCalendars } from 'expo-localization'

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6]

/** Lists the weekdays in the order of the device's calendar, where 0 is Sunday. */
export function listWeekdays(): number[] {
  // expo-localization numbers the weekdays from 1.
  const firstWeekday = (getCalendars()[0].firstWeekday ?? 1) - 1
  return [...WEEKDAYS.slice(firstWeekday), ...WEEKDAYS.slice(0, firstWeekday)]
}
