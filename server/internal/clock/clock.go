// Package clock abstracts the current time, so that tests and the dev entry can set it.
package clock

import "time"

// Clock returns the current time. Every rule that depends on time reads it from a Clock.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now returns the current time in UTC at PostgreSQL's precision, so that a stored value equals the original.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}
