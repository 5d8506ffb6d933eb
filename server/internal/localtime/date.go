package localtime

import "time"

const day = 24 * time.Hour

// Date is a calendar date with no time zone. Dates are comparable with ==.
type Date struct {
	Year  int
	Month time.Month
	Day   int
}

// DateOf returns the calendar date of instant in its own location.
func DateOf(instant time.Time) Date {
	year, month, dayOfMonth := instant.Date()
	return Date{Year: year, Month: month, Day: dayOfMonth}
}

// UTC returns 00:00 UTC on d.
func (d Date) UTC() time.Time {
	return time.Date(d.Year, d.Month, d.Day, 0, 0, 0, 0, time.UTC)
}

// IsZero reports whether d is the zero value.
func (d Date) IsZero() bool {
	return d == Date{}
}

// IsValid reports whether d exists in the Gregorian calendar.
func (d Date) IsValid() bool {
	return DateOf(d.UTC()) == d
}

// Weekday returns the day of the week of d.
func (d Date) Weekday() time.Weekday {
	return d.UTC().Weekday()
}

// AddDays returns the date dayCount days after d. dayCount may be negative.
func (d Date) AddDays(dayCount int) Date {
	return DateOf(d.UTC().AddDate(0, 0, dayCount))
}

// DaysSince returns the number of days from other to d, negative when d is earlier.
func (d Date) DaysSince(other Date) int {
	return int((d.UTC().Unix() - other.UTC().Unix()) / int64(day.Seconds()))
}

// Before reports whether d is earlier than other.
func (d Date) Before(other Date) bool {
	return d.DaysSince(other) < 0
}

// After reports whether d is later than other.
func (d Date) After(other Date) bool {
	return d.DaysSince(other) > 0
}

// String formats d as YYYY-MM-DD.
func (d Date) String() string {
	return d.UTC().Format(time.DateOnly)
}
