package event

import (
	"time"

	"github.com/google/uuid"

	"cubby/server/internal/db"
	"cubby/server/internal/localtime"
)

const (
	minutesPerHour = 60
	minutesPerDay  = 24 * minutesPerHour
	// maxSeriesDurationMin matches the maximum of SeriesPatch.durationMin.
	maxSeriesDurationMin = 7 * minutesPerDay
)

// newEvent returns a scheduled event of the actor, without details or times.
func (w writeContext) newEvent() db.Event {
	return db.Event{
		ID:         uuid.New(),
		GroupID:    w.groupID,
		Status:     statusScheduled,
		Version:    1,
		CreatedBy:  &w.actorID,
		StartSetAt: w.now,
		CreatedAt:  w.now,
		UpdatedAt:  w.now,
	}
}

// newTemplate returns an event with the defaults of series, without times.
func (w writeContext) newTemplate(series db.Series) db.Event {
	event := w.newEvent()
	event.SeriesID = &series.ID
	event.CreatedBy = series.CreatedBy
	event.Title = series.Title
	event.Type = series.Type
	event.Location = series.Location
	event.Notes = series.Notes
	event.ArrivalLeadMin = series.ArrivalLeadMin
	event.Spots = series.Spots
	event.InvitedHouseholdIDs = series.InvitedHouseholdIDs
	event.IsPrivate = series.IsPrivate
	return event
}

// setSeriesDefaults is the inverse of newTemplate.
func setSeriesDefaults(series db.Series, template db.Event) db.Series {
	series.Title = template.Title
	series.Type = template.Type
	series.Location = template.Location
	series.Notes = template.Notes
	series.ArrivalLeadMin = template.ArrivalLeadMin
	series.Spots = template.Spots
	series.InvitedHouseholdIDs = template.InvitedHouseholdIDs
	series.IsPrivate = template.IsPrivate
	return series
}

// newOccurrence returns the event that series produces on date.
func (w writeContext) newOccurrence(series db.Series, date localtime.Date, zone *time.Location) db.Event {
	event := w.newTemplate(series)
	event.OccurrenceDate = new(date.UTC())
	return setSeriesTime(event, series, zone)
}

// setSeriesTime returns occurrence at the series' local start time on its occurrence date.
func setSeriesTime(occurrence db.Event, series db.Series, zone *time.Location) db.Event {
	date := localtime.DateOf(*occurrence.OccurrenceDate)
	if series.IsAllDay {
		return setDays(occurrence, date, date.AddDays((series.DurationMin-1)/minutesPerDay), zone)
	}
	start := localtime.Resolve(date, getStartTime(series), zone)
	return setInstants(occurrence, start, start.Add(time.Duration(series.DurationMin)*time.Minute), zone)
}

func getStartTime(series db.Series) localtime.TimeOfDay {
	return localtime.TimeOfDay{Hour: series.StartMinute / minutesPerHour, Minute: series.StartMinute % minutesPerHour}
}

// getMinuteOfDay returns the minutes after midnight that a clock in instant's location reads.
func getMinuteOfDay(instant time.Time) int {
	return instant.Hour()*minutesPerHour + instant.Minute()
}
