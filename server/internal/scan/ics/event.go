package ics

import (
	"errors"
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"time"

	ical "github.com/arran4/golang-ical"

	"cubby/server/internal/localtime"
	"cubby/server/internal/scan/schedule"
)

// dateTime is a DATE or DATE-TIME value.
type dateTime struct {
	// wallClock holds the reading in its UTC fields, so that arithmetic on it ignores daylight saving.
	wallClock time.Time
	zone      *time.Location
	isDate    bool
}

func (d dateTime) getDate() localtime.Date {
	return localtime.DateOf(d.wallClock)
}

func (d dateTime) resolve() time.Time {
	return localtime.Resolve(d.getDate(), localtime.TimeOfDayOf(d.wallClock), d.zone)
}

// event is one VEVENT.
type event struct {
	uid, title, location, sourceText string
	// eventType is "" when only the title can tell.
	eventType schedule.EventType

	start dateTime
	// duration is a whole number of days for an all-day event, and 0 when there is no end.
	duration   time.Duration
	isCanceled bool

	rule           string
	extraStarts    []dateTime
	excludedStarts []dateTime
	// replacedStarts holds the RECURRENCE-ID of an event that overrides one occurrence of a series.
	replacedStarts []dateTime
}

func parseEvent(component *ical.VEvent, zones *zoneResolver) (event, error) {
	result := event{
		uid:        getValue(&component.ComponentBase, ical.ComponentPropertyUniqueId),
		title:      getValue(&component.ComponentBase, ical.ComponentPropertySummary),
		location:   getValue(&component.ComponentBase, ical.ComponentPropertyLocation),
		eventType:  schedule.ClassifyCategory(getValue(&component.ComponentBase, ical.ComponentPropertyCategories)),
		rule:       getValue(&component.ComponentBase, ical.ComponentPropertyRrule),
		isCanceled: strings.EqualFold(getValue(&component.ComponentBase, ical.ComponentPropertyStatus), "CANCELLED"),
	}
	result.sourceText = result.title + "\n" + getValue(&component.ComponentBase, ical.ComponentPropertyDescription)
	starts, err := parseDateTimes(component, ical.ComponentPropertyDtStart, zones, zones.options.TimeZone)
	if err != nil {
		return result, err
	}
	if len(starts) == 0 {
		return result, errors.New("DTSTART is missing")
	}
	result.start = starts[0]

	ends, endErr := parseDateTimes(component, ical.ComponentPropertyDtEnd, zones, result.start.zone)
	var extraErr, excludedErr, replacedErr error
	result.extraStarts, extraErr = parseDateTimes(component, ical.ComponentPropertyRdate, zones, result.start.zone)
	result.excludedStarts, excludedErr = parseDateTimes(component, ical.ComponentPropertyExdate, zones, result.start.zone)
	result.replacedStarts, replacedErr = parseDateTimes(component, ical.ComponentPropertyRecurrenceId, zones, result.start.zone)
	switch {
	case len(ends) == 0:
		result.duration = parseDuration(getValue(&component.ComponentBase, ical.ComponentPropertyDuration))
	case result.start.isDate:
		result.duration = ends[0].wallClock.Sub(result.start.wallClock)
	default:
		result.duration = ends[0].resolve().Sub(result.start.resolve())
	}
	return result, errors.Join(endErr, extraErr, excludedErr, replacedErr)
}

func getValue(component *ical.ComponentBase, name ical.ComponentProperty) string {
	if property := component.GetProperty(name); property != nil {
		return strings.TrimSpace(property.Value)
	}
	return ""
}

// parseDateTimes returns the comma-separated values of every property called name.
// floatingZone is the zone of a value that names none.
func parseDateTimes(component *ical.VEvent, name ical.ComponentProperty, zones *zoneResolver, floatingZone *time.Location) ([]dateTime, error) {
	var values []dateTime
	for _, property := range component.GetProperties(name) {
		zone, err := zones.resolveProperty(property, floatingZone)
		if err != nil {
			return nil, err
		}
		for text := range strings.FieldsFuncSeq(property.Value, func(character rune) bool { return character == ',' }) {
			periodStart, _, _ := strings.Cut(text, "/")
			value, err := parseDateTime(periodStart, zone)
			if err != nil {
				return nil, fmt.Errorf("%s: %w", name, err)
			}
			values = append(values, value)
		}
	}
	return values, nil
}

func parseDateTime(text string, zone *time.Location) (dateTime, error) {
	const dateLayout, dateTimeLayout = "20060102", "20060102T150405"
	text, isUTC := strings.CutSuffix(strings.ToUpper(strings.TrimSpace(text)), "Z")
	if isUTC {
		zone = time.UTC
	}
	for _, layout := range []string{dateTimeLayout, dateLayout} {
		if wallClock, err := time.Parse(layout, text); err == nil {
			return dateTime{wallClock: wallClock, zone: zone, isDate: layout == dateLayout}, nil
		}
	}
	return dateTime{}, fmt.Errorf("value %.40q is neither YYYYMMDD nor YYYYMMDDTHHMMSS", text)
}

const day = 24 * time.Hour

var durationPattern = regexp.MustCompile(`(?i)^\+?P(?:(\d{1,3})W)?(?:(\d{1,4})D)?(?:T(?:(\d{1,4})H)?(?:(\d{1,6})M)?(?:(\d{1,8})S)?)?$`)

// parseDuration returns 0 for text that is not a positive DURATION value.
func parseDuration(text string) time.Duration {
	match := durationPattern.FindStringSubmatch(text)
	if match == nil {
		return 0
	}
	var duration time.Duration
	for index, unit := range []time.Duration{7 * day, day, time.Hour, time.Minute, time.Second} {
		count, _ := strconv.Atoi(match[index+1]) // An absent part counts as 0.
		duration += time.Duration(count) * unit
	}
	return duration
}
