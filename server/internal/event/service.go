// Package event implements events, weekly event series, RSVPs and attendance.
//
// Every write computes a list of changes with pure functions and passes it to saveChanges, which stores the rows and
// derives the rest from them: cleared RSVPs, linked sign-ups, notifications and realtime events.
// Rows are locked in the order event series, event, sign-up series, sign-up.
package event

import (
	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/clock"
	"cubby/server/internal/db"
	"cubby/server/internal/notification"
)

const (
	statusScheduled = string(api.ScheduleStatusScheduled)
	statusCancelled = string(api.ScheduleStatusCancelled)
)

var (
	errEventNotFound  = apperror.NotFound("event")
	errSeriesNotFound = apperror.NotFound("series")
	errEventEnded     = apperror.Conflict(api.ErrorCodeEventEnded, "event has ended")
	errEventCancelled = apperror.Conflict(api.ErrorCodeEventCancelled, "event is cancelled")
)

// Service authorizes and performs the operations on events and their series.
type Service struct {
	store    *db.Store
	clock    clock.Clock
	notifier *notification.Notifier
}

// NewService returns a Service.
func NewService(store *db.Store, clock clock.Clock, notifier *notification.Notifier) *Service {
	return &Service{store: store, clock: clock, notifier: notifier}
}
