// Package signup implements sign-ups, their series, slots and claims.
//
// A sign-up stands alone or is linked to an event, whose date, status and viewers it then shares. The event package
// keeps linked sign-ups current through FollowEvents and ExtendLinkedSeries.
// Rows are locked in the order event series, event, sign-up series, sign-up.
package signup

import (
	"time"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/clock"
	"cubby/server/internal/db"
	"cubby/server/internal/notification"
)

var (
	errSignUpNotFound  = apperror.NotFound("sign-up")
	errSeriesNotFound  = apperror.NotFound("sign-up series")
	errSlotNotFound    = apperror.NotFound("slot")
	errEventNotFound   = apperror.NotFound("event")
	errSignUpEnded     = apperror.Conflict(api.ErrorCodeEventEnded, "the sign-up's date has passed")
	errSignUpCancelled = apperror.Conflict(api.ErrorCodeEventCancelled, "the linked event is cancelled")
)

// Service authorizes and performs the operations on sign-ups and claims.
type Service struct {
	store    *db.Store
	clock    clock.Clock
	notifier *notification.Notifier
}

// NewService returns a Service.
func NewService(store *db.Store, clock clock.Clock, notifier *notification.Notifier) *Service {
	return &Service{store: store, clock: clock, notifier: notifier}
}

// writeContext is the actor, group and time of one write.
type writeContext struct {
	actorID uuid.UUID
	groupID uuid.UUID
	now     time.Time
}

func (s *Service) newWriteContext(actorID, groupID uuid.UUID) writeContext {
	return writeContext{actorID: actorID, groupID: groupID, now: s.clock.Now()}
}
