import dayjs from 'dayjs'
import timezone from 'dayjs/plugin/timezone'
import utc from 'dayjs/plugin/utc'

dayjs.extend(utc)
dayjs.extend(timezone)

/** Returns the IANA name of the device's time zone. Zone conversion is left to the server. */
export function getDeviceTimeZone(): string {
  return dayjs.tz.guess()
}
