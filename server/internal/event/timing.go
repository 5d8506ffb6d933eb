package event

import (
	"time"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
	"cubby/server/internal/localtime"
	"cubby/server/internal/normalize"
	"cubby/server/internal/optional"
	"cubby/server/internal/recurrence"
)

const defaultDuration = time.Hour

var (
	errPastStart      = apperror.BadRequest(api.ErrorCodePastTime, "start", "start must be in the future")
	errPastEnd        = apperror.BadRequest(api.ErrorCodePastTime, "end", "end must be in the future")
	errEndBeforeStart = apperror.BadRequest(api.ErrorCodeEndBeforeStart, "end", "end must be later than start")
)

// timeRange is the requested time of an event.
type timeRange struct {
	start    time.Time
	end      time.Time
	isAllDay bool
	zone     *time.Location
}

// applyTimeRange returns event at the requested time. An all-day event covers each local day that the range touches.
func applyTimeRange(event db.Event, requested timeRange) (db.Event, error) {
	// PostgreSQL stores microseconds.
	start := requested.start.Truncate(time.Microsecond).In(requested.zone)
	end := requested.end.Truncate(time.Microsecond).In(requested.zone)
	if !end.After(start) {
		return db.Event{}, errEndBeforeStart
	}
	if requested.isAllDay {
		return setDays(event, localtime.DateOf(start), localtime.DateOf(end.Add(-time.Microsecond)), requested.zone), nil
	}
	return setInstants(event, start, end, requested.zone), nil
}

func setInstants(event db.Event, start, end time.Time, zone *time.Location) db.Event {
	event.StartAt, event.EndAt = start.UTC(), end.UTC()
	event.StartDate, event.EndDate = nil, nil
	event.TimeZone = zone.String()
	return event
}

func setDays(event db.Event, firstDay, lastDay localtime.Date, zone *time.Location) db.Event {
	event = setInstants(event, localtime.ResolveMidnight(firstDay, zone), localtime.ResolveMidnight(lastDay.AddDays(1), zone), zone)
	event.StartDate, event.EndDate = new(firstDay.UTC()), new(lastDay.UTC())
	return event
}

// parseInputRange returns the time that input requests.
func parseInputRange(input api.EventInput) (timeRange, error) {
	zone, err := normalize.TimeZone("timeZone", input.TimeZone)
	if err != nil {
		return timeRange{}, err
	}
	requested := timeRange{start: input.Start, isAllDay: optional.Or(input.IsAllDay, false), zone: zone}
	defaultEnd := input.Start.Add(defaultDuration)
	if requested.isAllDay {
		defaultEnd = addLocalDays(input.Start, 1, zone)
	}
	requested.end = optional.Or(input.End, defaultEnd)
	return requested, nil
}

// parsePatchRange returns the time that patch requests for event. A start without an end keeps the event's length.
// The patch's time zone applies only with a start, since an editor in another zone must not shift an all-day event.
func parsePatchRange(event db.Event, patch api.EventPatch) (timeRange, error) {
	zone, err := normalize.TimeZone("timeZone", optional.Or(patch.TimeZone, event.TimeZone))
	if err == nil && patch.Start == nil {
		zone, err = localtime.LoadZone(event.TimeZone)
	}
	if err != nil {
		return timeRange{}, err
	}
	start := optional.Or(patch.Start, event.StartAt)
	requested := timeRange{start: start, isAllDay: optional.Or(patch.IsAllDay, isAllDay(event)), zone: zone}
	defaultEnd := start.Add(event.EndAt.Sub(event.StartAt))
	if requested.isAllDay && isAllDay(event) {
		defaultEnd = addLocalDays(start, countDays(event), zone)
	}
	requested.end = optional.Or(patch.End, defaultEnd)
	return requested, nil
}

// validateStart rejects a start that has passed. An all-day event may start today.
func validateStart(event db.Event, zone *time.Location, now time.Time) error {
	deadline := event.StartAt
	if isAllDay(event) {
		deadline = addLocalDays(event.StartAt, 1, zone)
	}
	if !deadline.After(now) {
		return errPastStart
	}
	return recurrence.ValidateHorizon("start", event.StartAt, now)
}

func validateEnd(event db.Event, now time.Time) error {
	if hasEnded(event, now) {
		return errPastEnd
	}
	return recurrence.ValidateHorizon("end", event.EndAt, now)
}

// addLocalDays returns the midnight in zone that is dayCount days after the start of instant's local day.
func addLocalDays(instant time.Time, dayCount int, zone *time.Location) time.Time {
	return localtime.ResolveMidnight(localtime.DateOf(instant.In(zone)).AddDays(dayCount), zone)
}

// countDays returns the number of days of an all-day event.
func countDays(event db.Event) int {
	return localtime.DateOf(*event.EndDate).DaysSince(localtime.DateOf(*event.StartDate)) + 1
}

// getFirstDay returns the calendar date on which event starts, using zone for a timed event.
func getFirstDay(event db.Event, zone *time.Location) localtime.Date {
	if isAllDay(event) {
		return localtime.DateOf(*event.StartDate)
	}
	return localtime.DateOf(event.StartAt.In(zone))
}

func isAllDay(event db.Event) bool {
	return event.StartDate != nil
}

func hasStarted(event db.Event, now time.Time) bool {
	return !event.StartAt.After(now)
}

func hasEnded(event db.Event, now time.Time) bool {
	return !event.EndAt.After(now)
}

func hasSameTime(first, second db.Event) bool {
	return first.StartAt.Equal(second.StartAt) && first.EndAt.Equal(second.EndAt) && isAllDay(first) == isAllDay(second)
}
