package localtime

import "time"

// ResolveMidnight returns the first instant of date in zone.
func ResolveMidnight(date Date, zone *time.Location) time.Time {
	return Resolve(date, TimeOfDay{}, zone)
}
