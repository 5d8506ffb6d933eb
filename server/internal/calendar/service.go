// Package calendar merges the events and sign-ups of a user's groups into one schedule.
package calendar

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/db"
	"cubby/server/internal/event"
	"cubby/server/internal/membership"
	"cubby/server/internal/signup"
)

const pageSize = 1000

// Service reads schedules.
type Service struct {
	store *db.Store
}

// NewService returns a Service.
func NewService(store *db.Store) *Service {
	return &Service{store: store}
}

// GetSchedule returns a page of the events and sign-ups that userID sees and that overlap [params.From, params.To),
// in start order. It runs at most five statements, whatever the number of groups.
func (s *Service) GetSchedule(ctx context.Context, userID uuid.UUID, params api.GetScheduleParams) (api.ScheduleItemList, error) {
	if params.GroupID != nil {
		if _, err := membership.RequireActive(ctx, s.store.Queries, userID, *params.GroupID); err != nil {
			return api.ScheduleItemList{}, err
		}
	}
	cursor, err := event.ParseRangeCursor(params.From, params.To, params.Cursor)
	if err != nil {
		return api.ScheduleItemList{}, err
	}
	keys, err := s.store.ListScheduleKeys(ctx, db.ListScheduleKeysParams{
		UserID: userID, GroupID: params.GroupID, RangeStart: params.From, RangeEnd: params.To,
		CursorTime: cursor.Time, CursorID: cursor.ID, RowLimit: pageSize + 1,
	})
	if err != nil {
		return api.ScheduleItemList{}, fmt.Errorf("list schedule of user %s: %w", userID, err)
	}
	keys, nextCursor := db.TrimPage(keys, pageSize, func(key db.ListScheduleKeysRow) db.Cursor {
		return db.Cursor{Time: key.StartAt, ID: key.ID}
	})
	items, err := s.loadItems(ctx, userID, keys)
	return api.ScheduleItemList{Items: items, NextCursor: nextCursor}, err
}

func (s *Service) loadItems(ctx context.Context, userID uuid.UUID, keys []db.ListScheduleKeysRow) ([]api.ScheduleItem, error) {
	var eventIDs, signUpIDs []uuid.UUID
	for _, key := range keys {
		if key.IsEvent {
			eventIDs = append(eventIDs, key.ID)
		} else {
			signUpIDs = append(signUpIDs, key.ID)
		}
	}
	events, err := event.LoadEvents(ctx, s.store.Queries, userID, eventIDs)
	if err != nil {
		return nil, err
	}
	signUps, err := signup.LoadSignUps(ctx, s.store.Queries, userID, signUpIDs)
	if err != nil {
		return nil, err
	}
	overlapsByEvent, err := s.loadOverlaps(ctx, userID, events)
	if err != nil {
		return nil, err
	}
	return mergeItems(events, signUps, overlapsByEvent), nil
}

// mergeItems merges two lists that are in start order. An event precedes the sign-ups that share its start.
func mergeItems(events []api.Event, signUps []api.SignUp, overlapsByEvent map[uuid.UUID][]api.EventOverlap) []api.ScheduleItem {
	items := make([]api.ScheduleItem, 0, len(events)+len(signUps))
	for len(events) > 0 || len(signUps) > 0 {
		item := api.ScheduleItem{Overlaps: []api.EventOverlap{}}
		if len(signUps) == 0 || (len(events) > 0 && !events[0].Start.After(signUps[0].Start)) {
			item.Event, events = &events[0], events[1:]
			item.Overlaps = append(item.Overlaps, overlapsByEvent[item.Event.ID]...)
		} else {
			item.SignUp, signUps = &signUps[0], signUps[1:]
		}
		items = append(items, item)
	}
	return items
}
