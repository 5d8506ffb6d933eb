package event

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
	"cubby/server/internal/membership"
	"cubby/server/internal/notification"
	"cubby/server/internal/realtime"
)

const rsvpRequestInterval = 24 * time.Hour

var errAlreadyReminded = apperror.Conflict(api.ErrorCodeAlreadyReminded, "RSVPs were requested within the last 24 hours")

// GetAttendance returns the RSVPs to eventID and the invited households that have none. userID must be an admin.
func (s *Service) GetAttendance(ctx context.Context, userID, eventID uuid.UUID) (api.Attendance, error) {
	row, err := s.store.GetVisibleEvent(ctx, db.GetVisibleEventParams{ID: eventID, UserID: userID})
	if err := authorizeAdmin(row, err); err != nil {
		return api.Attendance{}, err
	}
	attendees, err := s.listAttendees(ctx, userID, eventID)
	if err != nil {
		return api.Attendance{}, err
	}
	households, err := s.store.ListUnansweredHouseholds(ctx, eventID)
	if err != nil {
		return api.Attendance{}, fmt.Errorf("list unanswered households of event %s: %w", eventID, err)
	}

	attendance := api.Attendance{
		Attendees:            attendees,
		UnansweredHouseholds: make([]api.HouseholdSummary, len(households)),
		RsvpRequestedAt:      row.Event.RsvpRequestedAt,
	}
	for index, household := range households {
		attendance.UnansweredHouseholds[index] = api.HouseholdSummary{ID: household.ID, Name: household.Name}
	}
	write := writeContext{actorID: userID, groupID: row.Event.GroupID, now: s.clock.Now()}
	if validateRsvpRequest(row.Event, write.now) == nil {
		attendance.RemindableHouseholdCount = write.planRsvpRequest(row.Event, households).householdCount
	}
	return attendance, nil
}

// RequestRsvps notifies the invited households that have no RSVP to eventID, at most once in rsvpRequestInterval.
// userID must be an admin.
func (s *Service) RequestRsvps(ctx context.Context, userID, eventID uuid.UUID) (api.RsvpRequestResult, error) {
	householdCount, err := db.RunInTxWithResult(ctx, s.store, func(tx *db.Tx) (int, error) {
		row, err := tx.LockVisibleEvent(ctx, db.LockVisibleEventParams{ID: eventID, UserID: userID})
		if err := authorizeAdmin(db.GetVisibleEventRow(row), err); err != nil {
			return 0, err
		}
		write := writeContext{actorID: userID, groupID: row.Event.GroupID, now: s.clock.Now()}
		if err := validateRsvpRequest(row.Event, write.now); err != nil {
			return 0, err
		}
		return s.sendRsvpRequest(ctx, tx, write, row.Event)
	})
	return api.RsvpRequestResult{HouseholdCount: householdCount}, err
}

// sendRsvpRequest returns the number of households that it notified.
func (s *Service) sendRsvpRequest(ctx context.Context, tx *db.Tx, write writeContext, event db.Event) (int, error) {
	households, err := tx.ListUnansweredHouseholds(ctx, event.ID)
	if err != nil {
		return 0, fmt.Errorf("list unanswered households of event %s: %w", event.ID, err)
	}
	planned := write.planRsvpRequest(event, households)
	if planned.householdCount == 0 {
		return 0, nil
	}
	if err := tx.SetRsvpRequestedAt(ctx, db.SetRsvpRequestedAtParams{ID: event.ID, Now: write.now}); err != nil {
		return 0, fmt.Errorf("record RSVP request for event %s: %w", event.ID, err)
	}
	if err := s.notifier.Notify(ctx, tx, planned.request); err != nil {
		return 0, err
	}
	return planned.householdCount, realtime.Publish(tx, realtime.Change{
		Type: api.RealtimeEventTypeRsvpChanged, GroupID: event.GroupID, ResourceID: event.ID, RowID: write.actorID,
	})
}

func (w writeContext) planRsvpRequest(event db.Event, households []db.ListUnansweredHouseholdsRow) plannedNotification {
	planned := plannedNotification{request: w.buildRequest(notification.TopicRsvpRequested, event)}
	for _, household := range households {
		if w.hasRecipient(household.UserIDs) {
			planned.request.RecipientIDs = append(planned.request.RecipientIDs, household.UserIDs...)
			planned.householdCount++
		}
	}
	return planned
}

func (s *Service) listAttendees(ctx context.Context, viewerID, eventID uuid.UUID) ([]api.Attendee, error) {
	rows, err := s.store.ListAttendees(ctx, db.ListAttendeesParams{EventID: eventID, ViewerID: viewerID})
	if err != nil {
		return nil, fmt.Errorf("list attendees of event %s: %w", eventID, err)
	}
	attendees := make([]api.Attendee, len(rows))
	for index, row := range rows {
		attendees[index] = api.Attendee{
			User:          api.NewPerson(row.UserID, row.DisplayName, row.PhotoUploadID),
			HouseholdName: row.HouseholdName,
			Answer:        api.RsvpAnswer(row.Answer),
			ChildNames:    row.ChildNames,
		}
	}
	return attendees, nil
}

// authorizeAdmin checks the result of a query for an event and the caller's role.
func authorizeAdmin(row db.GetVisibleEventRow, queryErr error) error {
	switch {
	case db.IsNotFound(queryErr) || row.Event.DeletedAt != nil:
		return errEventNotFound
	case queryErr != nil:
		return fmt.Errorf("get event: %w", queryErr)
	case !membership.IsAdmin(row.Role):
		return membership.ErrAdminRequired
	default:
		return nil
	}
}

func validateRsvpRequest(event db.Event, now time.Time) error {
	switch {
	case event.Status == statusCancelled:
		return errEventCancelled
	case hasEnded(event, now):
		return errEventEnded
	case event.RsvpRequestedAt != nil && now.Sub(*event.RsvpRequestedAt) < rsvpRequestInterval:
		return errAlreadyReminded
	default:
		return nil
	}
}
