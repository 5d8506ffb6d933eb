import { getCalendars } from 'expo-localization'

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6]

/** Returns the weekday that starts a week on this device, where 0 is Sunday. */
export function getFirstWeekday(): number {
  // expo-localization numbers the weekdays from 1.
  return (getCalendars()[0].firstWeekday ?? 1) - 1
}

/** Lists the weekdays in the order of the device's calendar. */
export function listWeekdays(): number[] {
  const firstWeekday = getFirstWeekday()
  return [...WEEKDAYS.slice(firstWeekday), ...WEEKDAYS.slice(0, firstWeekday)]
}
