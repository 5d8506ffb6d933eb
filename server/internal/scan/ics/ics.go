// Package ics reads events from iCalendar (RFC 5545) files.
package ics

import (
	"context"
	"fmt"
	"slices"
	"strings"

	ical "github.com/arran4/golang-ical"

	"cubby/server/internal/scan/schedule"
)

const (
	firstLine         = "BEGIN:VCALENDAR"
	lastLine          = "END:VCALENDAR"
	maxLineCount      = 200_000
	maxParameterCount = 200
)

// ErrTooManyLines reports a calendar with more than maxLineCount lines.
var ErrTooManyLines = &schedule.LimitError{Name: "calendar line count", Maximum: maxLineCount, Unit: "lines"}

// IsCalendar reports whether text starts like an iCalendar file.
func IsCalendar(text string) bool {
	text = strings.TrimSpace(text)
	return strings.EqualFold(text[:min(len(text), len(firstLine))], firstLine)
}

var unfolder = strings.NewReplacer("\r\n ", "", "\r\n\t", "", "\n ", "", "\n\t", "")

// Unfold joins the lines that text continues with a leading space or tab.
func Unfold(text string) string {
	return unfolder.Replace(text)
}

// Read returns the occurrences of the events in text, without canceled and excluded ones.
// Beside upcoming occurrences, past ones are left out when they are over a year old or would take
// the result past schedule.MaxItemCount.
func Read(ctx context.Context, text string, options schedule.Options) ([]schedule.Item, error) {
	events, err := parseEvents(text, options)
	if err != nil {
		return nil, err
	}
	expansion := newExpansion(events, options)
	for _, current := range events {
		if err := ctx.Err(); err != nil {
			return nil, fmt.Errorf("expand calendar: %w", err)
		}
		if err := expansion.addEvent(current); err != nil {
			return nil, fmt.Errorf("event %.60q: %w", current.title, err)
		}
	}
	return schedule.Finalize(expansion.listItems(), options)
}

func parseEvents(text string, options schedule.Options) ([]event, error) {
	if strings.Count(text, "\n") > maxLineCount {
		return nil, ErrTooManyLines
	}
	text = strings.TrimSpace(text)
	// golang-ical accepts a truncated file, which would silently lose its last events.
	if !strings.EqualFold(text[max(0, len(text)-len(lastLine)):], lastLine) {
		return nil, fmt.Errorf("%w: calendar does not end with %s", schedule.ErrMalformed, lastLine)
	}
	calendar, err := ical.ParseCalendarWithOptions(strings.NewReader(text),
		ical.WithPropertyParser(parseProperty), ical.WithUnknownPropertyHandler(ical.AcceptUnknownPropertyHandler))
	if err != nil {
		return nil, fmt.Errorf("%w: parse calendar: %.200s", schedule.ErrMalformed, err.Error())
	}
	zones := newZoneResolver(calendar, options)
	var events []event
	for _, component := range calendar.Events() {
		parsed, err := parseEvent(component, zones)
		if err != nil {
			return nil, fmt.Errorf("%w: event %.60q: %w", schedule.ErrMalformed, parsed.title, err)
		}
		events = append(events, parsed)
	}
	return events, nil
}

// usedProperties are the properties that the reader uses.
var usedProperties = strings.Fields(
	"UID SUMMARY DESCRIPTION LOCATION CATEGORIES STATUS DTSTART DTEND DURATION RRULE RDATE EXDATE RECURRENCE-ID TZID TZOFFSETTO")

// parseProperty makes names case-insensitive, as RFC 5545 requires. It skips unused properties and
// the stray lines that an unescaped line break in a description leaves.
func parseProperty(line ical.ContentLine) (*ical.BaseProperty, error) {
	text := strings.TrimSpace(string(line))
	nameLength := max(0, strings.IndexAny(text, ":;"))
	name := strings.ToUpper(text[:nameLength])
	switch {
	case name == "BEGIN" || name == "END":
		return ical.ParseProperty(ical.ContentLine(strings.ToUpper(text)))
	case !slices.Contains(usedProperties, name):
		return nil, ical.ErrPropertySkipped
	case strings.Count(text, ";")-strings.Count(text, `\;`) > maxParameterCount:
		// golang-ical takes quadratic time in the number of parameters.
		return nil, fmt.Errorf("%s has more than %d parameters", name, maxParameterCount)
	default:
		return ical.ParseProperty(ical.ContentLine(name + text[nameLength:]))
	}
}
