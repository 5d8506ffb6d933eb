package ics

import (
	"cmp"
	"errors"
	"fmt"
	"strings"
	"time"

	ical "github.com/arran4/golang-ical"

	"cubby/server/internal/localtime"
	"cubby/server/internal/scan/schedule"
)

// ErrUnknownTimeZone reports a TZID that matches no zone, which leaves its times ambiguous.
var ErrUnknownTimeZone = errors.New("not a known time zone")

// commonZoneNames are compared by offset with a VTIMEZONE that has a name of its own.
var commonZoneNames = []string{
	"America/New_York", "America/Chicago", "America/Denver", "America/Phoenix", "America/Los_Angeles",
	"America/Anchorage", "Pacific/Honolulu", "America/Halifax", "Europe/London", "Europe/Berlin", "UTC",
}

// zoneResolver maps the TZIDs of one calendar to time zones.
type zoneResolver struct {
	options         schedule.Options
	definitionsByID map[string]*ical.VTimezone
	zonesByID       map[string]*time.Location
}

func newZoneResolver(calendar *ical.Calendar, options schedule.Options) *zoneResolver {
	resolver := &zoneResolver{options: options, definitionsByID: map[string]*ical.VTimezone{}, zonesByID: map[string]*time.Location{}}
	for _, definition := range calendar.Timezones() {
		resolver.definitionsByID[getValue(&definition.ComponentBase, ical.ComponentPropertyTzid)] = definition
	}
	return resolver
}

// resolveProperty returns the zone of the property's TZID, or floatingZone when it has none.
func (r *zoneResolver) resolveProperty(property *ical.IANAProperty, floatingZone *time.Location) (*time.Location, error) {
	for name, values := range property.ICalParameters {
		if strings.EqualFold(name, "TZID") {
			return r.resolveID(strings.Join(values, ","))
		}
	}
	return floatingZone, nil
}

func (r *zoneResolver) resolveID(id string) (*time.Location, error) {
	if r.zonesByID[id] == nil {
		r.zonesByID[id] = cmp.Or(loadIANAZone(id), ical.WindowsTimezoneToIANA(id), r.matchDefinition(id))
	}
	if r.zonesByID[id] == nil {
		return nil, fmt.Errorf("TZID %.60q is %w", id, ErrUnknownTimeZone)
	}
	return r.zonesByID[id], nil
}

// loadIANAZone accepts a vendor prefix, as in "/mozilla.org/20070129_1/America/Chicago".
func loadIANAZone(id string) *time.Location {
	const maxNamePartCount = 3
	parts := strings.Split(id, "/")
	for start := max(0, len(parts)-maxNamePartCount); start < len(parts); start++ {
		if zone, err := localtime.LoadZone(strings.Join(parts[start:], "/")); err == nil {
			return zone
		}
	}
	return nil
}

// matchDefinition returns the user's zone or a common zone with the offsets of the VTIMEZONE called id.
func (r *zoneResolver) matchDefinition(id string) *time.Location {
	definition, ok := r.definitionsByID[id]
	if !ok {
		return nil
	}
	var standardOffset, daylightOffset string
	for _, component := range definition.Components {
		switch observance := component.(type) {
		case *ical.Standard:
			standardOffset = getValue(&observance.ComponentBase, ical.ComponentProperty(ical.PropertyTzoffsetto))
		case *ical.Daylight:
			daylightOffset = getValue(&observance.ComponentBase, ical.ComponentProperty(ical.PropertyTzoffsetto))
		}
	}
	daylightOffset = cmp.Or(daylightOffset, standardOffset)
	for _, name := range append([]string{r.options.TimeZone.String()}, commonZoneNames...) {
		if zone := loadIANAZone(name); zone != nil && r.hasOffsets(zone, standardOffset, daylightOffset) {
			return zone
		}
	}
	return nil
}

func (r *zoneResolver) hasOffsets(zone *time.Location, standardOffset, daylightOffset string) bool {
	year := r.options.ReferenceTime.Year()
	january := time.Date(year, time.January, 1, 0, 0, 0, 0, zone).Format("-0700")
	july := time.Date(year, time.July, 1, 0, 0, 0, 0, zone).Format("-0700")
	return january == standardOffset && july == daylightOffset || july == standardOffset && january == daylightOffset
}
