package event

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/db"
	"cubby/server/internal/membership"
	"cubby/server/internal/optional"
)

// lockEditableEvent locks eventID and its series for userID, who must be its creator or an admin.
// It returns a deleted event too.
func (s *Service) lockEditableEvent(ctx context.Context, tx *db.Tx, userID, eventID uuid.UUID) (db.Event, writeContext, error) {
	row, err := lockVisibleEvent(ctx, tx, userID, eventID)
	if err != nil {
		return db.Event{}, writeContext{}, err
	}
	if !membership.IsAuthorOrAdmin(userID, row.Role, row.Event.CreatedBy) {
		return db.Event{}, writeContext{}, membership.ErrEditorRequired
	}
	write, err := s.loadWriteContext(ctx, tx.Queries, userID, row.Event.GroupID)
	return row.Event, write, err
}

// lockVisibleEvent locks the series of eventID and then the event. It returns a deleted event too.
func lockVisibleEvent(ctx context.Context, tx *db.Tx, userID, eventID uuid.UUID) (db.LockVisibleEventRow, error) {
	if err := tx.LockSeriesOfEvent(ctx, db.LockSeriesOfEventParams{EventID: eventID, UserID: userID}); err != nil {
		return db.LockVisibleEventRow{}, fmt.Errorf("lock series of event %s: %w", eventID, err)
	}
	row, err := tx.LockVisibleEvent(ctx, db.LockVisibleEventParams{ID: eventID, UserID: userID})
	if db.IsNotFound(err) {
		return row, errEventNotFound
	}
	if err != nil {
		return row, fmt.Errorf("lock event %s: %w", eventID, err)
	}
	return row, nil
}

// editEvent saves the changes that planChanges returns for eventID, which must not have ended, and returns the event.
func (s *Service) editEvent(
	ctx context.Context, userID, eventID uuid.UUID, planChanges func(*db.Tx, db.Event, writeContext) ([]change, error),
) (api.Event, error) {
	return db.RunInTxWithResult(ctx, s.store, func(tx *db.Tx) (api.Event, error) {
		event, write, err := s.lockEditableEvent(ctx, tx, userID, eventID)
		switch {
		case err != nil:
			return api.Event{}, err
		case event.DeletedAt != nil:
			return api.Event{}, errEventNotFound
		case hasEnded(event, write.now):
			return api.Event{}, errEventEnded
		}
		changes, err := planChanges(tx, event, write)
		if err != nil {
			return api.Event{}, err
		}
		if err := s.saveChanges(ctx, tx, write, changes); err != nil {
			return api.Event{}, err
		}
		return loadEvent(ctx, tx.Queries, userID, eventID)
	})
}

// listEventsInScope returns event and, for allUpcoming, the other upcoming occurrences that are not detached.
func listEventsInScope(ctx context.Context, tx *db.Tx, write writeContext, event db.Event, scope *api.EditScope) ([]db.Event, error) {
	if event.SeriesID == nil || !optional.Is(scope, api.EditScopeAllUpcoming) {
		return []db.Event{event}, nil
	}
	rows, err := tx.ListSeriesEvents(ctx, db.ListSeriesEventsParams{SeriesID: *event.SeriesID, UserID: write.actorID})
	if err != nil {
		return nil, fmt.Errorf("list occurrences of series %s: %w", *event.SeriesID, err)
	}
	var events []db.Event
	for _, row := range rows {
		isUpcoming := row.Event.DeletedAt == nil && !hasStarted(row.Event, write.now)
		if row.Event.ID == event.ID || (isUpcoming && row.IsVisible && !row.Event.Detached) {
			events = append(events, row.Event)
		}
	}
	return events, nil
}
