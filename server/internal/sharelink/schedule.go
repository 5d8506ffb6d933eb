package sharelink

import (
	"context"
	"fmt"
	"slices"
	"time"

	"cubby/server/api"
	"cubby/server/internal/db"
	"cubby/server/internal/localtime"
)

const maxScheduleEventCount = 200

// Schedule is the content of a schedule link. Its times are in the owner's time zone.
type Schedule struct {
	Now    time.Time
	Events []ScheduleEvent
	// IsTruncated is true when Events omits later events because of its size limit.
	IsTruncated bool
}

// ScheduleEvent holds the only fields of an event that a schedule link exposes. It omits the notes and the
// cancellation reason, which often contain names and phone numbers.
type ScheduleEvent struct {
	Title     string
	Type      api.EventType
	GroupName string
	Location  string
	// Start and End of an all-day event are the starts of its first and last day.
	Start time.Time
	End   time.Time
	// Arrival is zero when the event has no arrival time.
	Arrival     time.Time
	IsAllDay    bool
	IsCancelled bool
}

// GetSchedule returns, in start order, the events that the owner of token is invited to, that have not ended and that
// are not private.
func (s *Service) GetSchedule(ctx context.Context, token string) (Schedule, error) {
	owner, err := s.findOwner(ctx, api.ShareLinkKindSchedule, token)
	if err != nil {
		return Schedule{}, err
	}
	now := s.clock.Now().In(owner.zone)
	rows, err := s.store.ListInvitedEvents(ctx, db.ListInvitedEventsParams{
		UserID: owner.id, IncludePrivate: false, RangeStart: now, Now: now, RowLimit: maxScheduleEventCount + 1,
	})
	if err != nil {
		return Schedule{}, fmt.Errorf("list events of user %s: %w", owner.id, err)
	}
	events := make([]ScheduleEvent, min(len(rows), maxScheduleEventCount))
	for index := range events {
		events[index] = convertScheduleEvent(rows[index], owner.zone)
	}
	// The query orders an all-day event by midnight in its own time zone, which can differ from the owner's.
	slices.SortStableFunc(events, func(a, b ScheduleEvent) int { return a.Start.Compare(b.Start) })
	return Schedule{Now: now, Events: events, IsTruncated: len(rows) > len(events)}, nil
}

func convertScheduleEvent(row db.ListInvitedEventsRow, zone *time.Location) ScheduleEvent {
	event := ScheduleEvent{
		Title:       row.Title,
		Type:        api.EventType(row.Type),
		GroupName:   row.GroupName,
		Location:    row.Location,
		Start:       row.StartAt.In(zone),
		End:         row.EndAt.In(zone),
		IsAllDay:    row.StartDate != nil,
		IsCancelled: isCancelled(row.Status),
	}
	if event.IsAllDay {
		event.Start = localtime.ResolveMidnight(localtime.DateOf(*row.StartDate), zone)
		event.End = localtime.ResolveMidnight(localtime.DateOf(*row.EndDate), zone)
	} else if row.ArrivalLeadMin > 0 {
		event.Arrival = event.Start.Add(-time.Duration(row.ArrivalLeadMin) * time.Minute)
	}
	return event
}
