package event

import (
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
	"cubby/server/internal/optional"
	"cubby/server/internal/recurrence"
)

// draft holds the rows that one EventInput creates.
type draft struct {
	// series is nil without a repeat rule.
	series *db.Series
	events []db.Event
}

// buildDraft validates input and returns its rows.
func (w writeContext) buildDraft(input api.EventInput) (draft, error) {
	requested, err := parseInputRange(input)
	if err != nil {
		return draft{}, err
	}
	event, err := w.buildInputEvent(input, requested)
	if err != nil {
		return draft{}, err
	}
	result := draft{events: []db.Event{event}}
	if input.Repeat != nil {
		if result, err = w.buildSeriesDraft(event, recurrence.FromAPI(*input.Repeat), requested.zone); err != nil {
			return draft{}, err
		}
	}
	result.events[0].ID = optional.Or(input.ID, result.events[0].ID)
	return result, nil
}

func (w writeContext) buildInputEvent(input api.EventInput, requested timeRange) (db.Event, error) {
	event, err := w.applyDetails(w.newEvent(), api.EventPatch{
		Title:               &input.Title,
		Type:                &input.Type,
		Location:            input.Location,
		Notes:               input.Notes,
		ArrivalLeadMin:      input.ArrivalLeadMin,
		Spots:               toNullable(input.Spots),
		InvitedHouseholdIDs: toNullable(input.InvitedHouseholdIDs),
	})
	if err != nil {
		return db.Event{}, err
	}
	if event, err = applyTimeRange(event, requested); err != nil {
		return db.Event{}, err
	}
	if err := validateStart(event, requested.zone, w.now); err != nil {
		return db.Event{}, err
	}
	return event, validateEnd(event, w.now)
}

// buildSeriesDraft repeats template on each date that rule selects, from the template's first day.
func (w writeContext) buildSeriesDraft(template db.Event, rule recurrence.Rule, zone *time.Location) (draft, error) {
	startDate := getFirstDay(template, zone)
	dates, err := rule.ListInitialDates(startDate)
	if err != nil {
		return draft{}, err
	}
	series := setSeriesDefaults(db.Series{
		ID: uuid.New(), GroupID: w.groupID, Kind: "event",
		Weekdays: rule.Weekdays, StartDate: startDate.UTC(), UntilDate: rule.Until.UTC(), TimeZone: template.TimeZone,
		Version: 1, CreatedBy: &w.actorID, CreatedAt: w.now,
	}, template)
	if series.IsAllDay = isAllDay(template); series.IsAllDay {
		series.DurationMin = countDays(template) * minutesPerDay
	} else {
		series.StartMinute = getMinuteOfDay(template.StartAt.In(zone))
		series.DurationMin = int(math.Ceil(template.EndAt.Sub(template.StartAt).Minutes()))
	}
	if series.DurationMin > maxSeriesDurationMin {
		return draft{}, apperror.Invalid("end", "a repeating event lasts 7 days at most")
	}

	events := make([]db.Event, len(dates))
	for index, date := range dates {
		events[index] = w.newOccurrence(series, date, zone)
	}
	return draft{series: &series, events: events}, nil
}

func toNullable[T any](pointer *T) nullable.Nullable[T] {
	if pointer == nil {
		return nullable.NewNullNullable[T]()
	}
	return nullable.NewNullableWithValue(*pointer)
}
