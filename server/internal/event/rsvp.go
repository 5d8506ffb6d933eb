package event

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
	"cubby/server/internal/optional"
	"cubby/server/internal/realtime"
)

// rsvpRefusals maps the refusal codes of the UpsertRsvp query to errors.
var rsvpRefusals = map[api.ErrorCode]error{
	api.ErrorCodeNotInvited:     apperror.New(http.StatusForbidden, api.ErrorCodeNotInvited, "the caller's household is not invited"),
	api.ErrorCodeEventCancelled: errEventCancelled,
	api.ErrorCodeEventEnded:     errEventEnded,
	api.ErrorCodeInvalidRequest: apperror.Invalid("childIds", "childIds names a child outside the caller's household"),
	api.ErrorCodeFull:           apperror.Conflict(api.ErrorCodeFull, "the going count has reached spots"),
}

// SetRsvp sets userID's RSVP to eventID and returns the event. It returns full for a new "going" when the going count
// has reached the event's spots; a user who is already going keeps their spot.
func (s *Service) SetRsvp(ctx context.Context, userID, eventID uuid.UUID, input api.RsvpInput) (api.Event, error) {
	params := db.UpsertRsvpParams{
		EventID: eventID, UserID: userID, Answer: string(input.Answer), ChildIDs: optional.Or(input.ChildIDs, nil), Now: s.clock.Now(),
	}
	return db.RunInTxWithResult(ctx, s.store, func(tx *db.Tx) (api.Event, error) {
		if err := tx.LockEventForRsvp(ctx, db.LockEventForRsvpParams{EventID: eventID, UserID: userID}); err != nil {
			return api.Event{}, fmt.Errorf("lock event %s: %w", eventID, err)
		}
		if err := upsertRsvp(ctx, tx.Queries, params); err != nil {
			return api.Event{}, err
		}
		event, err := loadEvent(ctx, tx.Queries, userID, eventID)
		if err != nil {
			return api.Event{}, err
		}
		change := realtime.Change{Type: api.RealtimeEventTypeRsvpChanged, GroupID: event.GroupID, ResourceID: eventID, RowID: userID}
		return event, realtime.Publish(tx, change)
	})
}

func upsertRsvp(ctx context.Context, queries *db.Queries, params db.UpsertRsvpParams) error {
	refusalCode, err := queries.UpsertRsvp(ctx, params)
	switch {
	case db.IsNotFound(err):
		return errEventNotFound
	case err != nil:
		return fmt.Errorf("set RSVP to event %s: %w", params.EventID, err)
	case refusalCode != "":
		return rsvpRefusals[api.ErrorCode(refusalCode)]
	}
	return nil
}
