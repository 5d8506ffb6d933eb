package calendar

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/db"
)

const (
	// maxOverlapCount limits the overlaps that one event lists.
	maxOverlapCount = 5
	// maxBusyEventCount limits the events that one page is compared with.
	maxBusyEventCount = 5 * pageSize
)

// loadOverlaps returns the overlaps of events, which are in start order, with userID's events in any group.
func (s *Service) loadOverlaps(ctx context.Context, userID uuid.UUID, events []api.Event) (map[uuid.UUID][]api.EventOverlap, error) {
	if len(events) == 0 {
		return nil, nil
	}
	lastToEnd := slices.MaxFunc(events, func(first, second api.Event) int { return first.End.Compare(second.End) })
	busyEvents, err := s.store.ListBusyEvents(ctx, db.ListBusyEventsParams{
		UserID: userID, RangeStart: events[0].Start, RangeEnd: lastToEnd.End, RowLimit: maxBusyEventCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list busy events of user %s: %w", userID, err)
	}
	return findOverlaps(busyEvents), nil
}

// findOverlaps pairs the events, which are in start order, whose times intersect. Adjacent events do not.
func findOverlaps(events []db.ListBusyEventsRow) map[uuid.UUID][]api.EventOverlap {
	overlapsByEvent := map[uuid.UUID][]api.EventOverlap{}
	addOverlap := func(eventID uuid.UUID, other db.ListBusyEventsRow) {
		if overlaps := overlapsByEvent[eventID]; len(overlaps) < maxOverlapCount {
			overlapsByEvent[eventID] = append(overlaps, api.EventOverlap{EventID: other.ID, Title: other.Title, GroupName: other.GroupName})
		}
	}
	for index, earlier := range events {
		for _, later := range events[index+1:] {
			if !later.StartAt.Before(earlier.EndAt) {
				break
			}
			addOverlap(earlier.ID, later)
			addOverlap(later.ID, earlier)
		}
	}
	return overlapsByEvent
}
