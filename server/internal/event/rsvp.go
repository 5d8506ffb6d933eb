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
)

// rsvpRefusals maps the refusal codes of the UpsertRsvp query to errors.
var rsvpRefusals = map[api.ErrorCode]error{
	api.ErrorCodeNotInvited:     apperror.New(http.StatusForbidden, api.ErrorCodeNotInvited, "the caller's household is not invited"),
	api.ErrorCodeEventCancelled: errEventCancelled,
	api.ErrorCodeEventEnded:     errEventEnded,
	api.ErrorCodeInvalidRequest: apperror.Invalid("childIds", "childIds names a child outside the caller's household"),
	api.ErrorCodeFull:           apperror.Conflict(api.ErrorCodeFull, "the going count has reached spots"),
}

// SetRsvp sets userID's RSVP to eventID and returns the event, in two round trips. It returns full for a new "going"
// when the going count has reached the event's spots; a user who is already going keeps their spot.
func (s *Service) SetRsvp(ctx context.Context, userID, eventID uuid.UUID, input api.RsvpInput) (api.Event, error) {
	refusalCode, err := s.store.SetRsvp(ctx, db.UpsertRsvpParams{
		EventID: eventID, UserID: userID, Answer: string(input.Answer), ChildIds: optional.Or(input.ChildIds, nil), Now: s.clock.Now(),
	})
	switch {
	case db.IsNotFound(err):
		return api.Event{}, errEventNotFound
	case err != nil:
		return api.Event{}, fmt.Errorf("set RSVP to event %s: %w", eventID, err)
	case refusalCode != "":
		return api.Event{}, rsvpRefusals[api.ErrorCode(refusalCode)]
	}
	return s.GetEvent(ctx, userID, eventID)
}
