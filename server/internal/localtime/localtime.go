// Package localtime converts between wall-clock readings and instants.
package localtime

import (
	"errors"
	"fmt"
	"regexp"
	"time"
	_ "time/tzdata" // Zone names resolve on hosts without a zone database.
)

// ErrUnknownZone reports a name that is not an IANA time zone.
var ErrUnknownZone = errors.New("unknown IANA time zone")

var zoneNamePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*)*$`)

// LoadZone returns the IANA time zone called name. Unlike time.LoadLocation, it rejects "", "Local" and the other
// paths of the host's zone directory, such as "localtime" and "./UTC", which another instance or a phone cannot load.
func LoadZone(name string) (*time.Location, error) {
	zone, err := time.LoadLocation(name)
	if err != nil || name == "Local" || !zoneNamePattern.MatchString(name) {
		return nil, fmt.Errorf("%w: %q", ErrUnknownZone, name)
	}
	return zone, nil
}

// TimeOfDay is a 24-hour wall-clock reading. The zero value is midnight.
type TimeOfDay struct {
	Hour   int
	Minute int
}

// TimeOfDayOf returns the wall-clock reading of instant in its own location.
func TimeOfDayOf(instant time.Time) TimeOfDay {
	return TimeOfDay{Hour: instant.Hour(), Minute: instant.Minute()}
}

// SinceMidnight returns the wall-clock duration from 00:00 to t.
func (t TimeOfDay) SinceMidnight() time.Duration {
	return time.Duration(t.Hour)*time.Hour + time.Duration(t.Minute)*time.Minute
}

// String formats t as HH:MM.
func (t TimeOfDay) String() string {
	return fmt.Sprintf("%02d:%02d", t.Hour, t.Minute)
}

// Resolve returns the instant at which clocks in zone read timeOfDay on date.
// A reading inside a daylight saving gap moves forward by the length of the gap.
// A reading that occurs twice resolves to its first occurrence.
func Resolve(date Date, timeOfDay TimeOfDay, zone *time.Location) time.Time {
	wallClock := date.UTC().Add(timeOfDay.SinceMidnight())
	earlierOffset := getOffset(wallClock.Add(-day), zone)
	laterOffset := getOffset(wallClock.Add(day), zone)

	withEarlierOffset := wallClock.Add(-earlierOffset)
	withLaterOffset := wallClock.Add(-laterOffset)
	if getOffset(withEarlierOffset, zone) != earlierOffset && getOffset(withLaterOffset, zone) == laterOffset {
		return withLaterOffset.In(zone)
	}
	return withEarlierOffset.In(zone)
}

// ResolveMidnight returns the first instant of date in zone.
func ResolveMidnight(date Date, zone *time.Location) time.Time {
	return Resolve(date, TimeOfDay{}, zone)
}

func getOffset(instant time.Time, zone *time.Location) time.Duration {
	_, seconds := instant.In(zone).Zone()
	return time.Duration(seconds) * time.Second
}
