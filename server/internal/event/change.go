package event

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
	"cubby/server/internal/notification"
	"cubby/server/internal/optional"
	"cubby/server/internal/realtime"
	"cubby/server/internal/signup"
)

// change is the state of one event before and after a write.
type change struct {
	// before is nil for a new row.
	before *db.Event
	after  db.Event
	// clearsRsvps is true when the event moves to another day or is deleted.
	clearsRsvps bool
}

// newEdit returns the change from before to after, which records the previous time and location where they differ.
// An event that stops being private has no previous values, because its new viewers could not see them.
func newEdit(before, after db.Event) change {
	if before.IsPrivate && !after.IsPrivate {
		after.PreviousStartAt, after.PreviousEndAt, after.PreviousLocation = nil, nil, nil
		return change{before: &before, after: after}
	}
	if !hasSameTime(before, after) {
		after.PreviousStartAt, after.PreviousEndAt = &before.StartAt, &before.EndAt
	}
	if before.Location != after.Location {
		after.PreviousLocation = optional.NonZero(before.Location)
	}
	return change{before: &before, after: after}
}

// newDeletion returns the change that deletes event. The row stays, so that nothing recreates it.
func (w writeContext) newDeletion(event db.Event, isRemovedByRule bool) change {
	after := event
	after.DeletedAt, after.IsRemovedByRule = &w.now, isRemovedByRule
	return change{before: &event, after: after, clearsRsvps: true}
}

// isAddition reports whether c puts a date on the schedule: a new row, or one that a rule change had removed.
func (c change) isAddition() bool {
	return c.before == nil || c.before.DeletedAt != nil
}

func (c change) changesInvitees() bool {
	return c.before != nil && !hasSameInvitees(*c.before, c.after)
}

// saveChanges stores the changes of one event or one series, which are in date order, with their consequences.
func (s *Service) saveChanges(ctx context.Context, tx *db.Tx, write writeContext, changes []change) error {
	return s.saveChangeSets(ctx, tx, write, [][]change{changes})
}

// saveChangeSets is saveChanges for several events or series, with one notification for all of them.
func (s *Service) saveChangeSets(ctx context.Context, tx *db.Tx, write writeContext, changeSets [][]change) error {
	changes := slices.Concat(changeSets...)
	if len(changes) == 0 {
		return nil
	}
	// The claims are read first, because the changes can delete them.
	claimers, err := tx.ListUninvitedClaimers(ctx, listEventIDs(changes, func(c change) bool { return !c.isAddition() }))
	if err != nil {
		return fmt.Errorf("list uninvited claimers of %d events: %w", len(changes), err)
	}
	for _, changeSet := range changeSets {
		if err := storeChanges(ctx, tx, write, changeSet); err != nil {
			return err
		}
	}
	plans := write.planNotifications(changes, notification.TopicEventDatesAdded)
	return s.announceChanges(ctx, tx, changes, write.addClaimerNotifications(plans, changes, claimers))
}

func storeChanges(ctx context.Context, tx *db.Tx, write writeContext, changes []change) error {
	if err := insertAddedEvents(ctx, tx, changes); err != nil {
		return err
	}
	if err := updateExistingEvents(ctx, tx, write, changes); err != nil {
		return err
	}
	if err := syncSignUps(ctx, tx, write, changes); err != nil {
		return err
	}
	if err := deleteClearedRsvps(ctx, tx, changes); err != nil {
		return err
	}
	return deleteUninvitedResponses(ctx, tx, changes)
}

func insertAddedEvents(ctx context.Context, tx *db.Tx, changes []change) error {
	var rows []db.InsertEventsParams
	for _, c := range changes {
		if c.before == nil {
			rows = append(rows, db.InsertEventsParams(c.after))
		}
	}
	if len(rows) == 0 {
		return nil
	}
	_, err := tx.InsertEvents(ctx, rows)
	if db.IsUniqueViolation(err) {
		return apperror.ErrIDConflict
	}
	if err != nil {
		return fmt.Errorf("insert %d events: %w", len(rows), err)
	}
	return nil
}

func updateExistingEvents(ctx context.Context, tx *db.Tx, write writeContext, changes []change) error {
	var rows []db.UpdateEventsParams
	for _, c := range changes {
		if c.before == nil {
			continue
		}
		event := c.after
		rows = append(rows, db.UpdateEventsParams{
			ID: event.ID, Now: write.now, Detached: event.Detached, Title: event.Title, Type: event.Type,
			SeriesID: event.SeriesID, OccurrenceDate: event.OccurrenceDate,
			StartAt: event.StartAt, EndAt: event.EndAt, StartDate: event.StartDate, EndDate: event.EndDate,
			TimeZone: event.TimeZone, Location: event.Location, Notes: event.Notes,
			ArrivalLeadMin: event.ArrivalLeadMin, Spots: event.Spots,
			InvitedHouseholdIDs: event.InvitedHouseholdIDs, IsPrivate: event.IsPrivate,
			Status: event.Status, CancellationReason: event.CancellationReason,
			PreviousStartAt: event.PreviousStartAt, PreviousEndAt: event.PreviousEndAt, PreviousLocation: event.PreviousLocation,
			DeletedAt: event.DeletedAt, IsRemovedByRule: event.IsRemovedByRule, IsEdited: event.IsEdited,
		})
	}
	if err := tx.UpdateEvents(ctx, rows).Close(); err != nil {
		return fmt.Errorf("update %d events: %w", len(rows), err)
	}
	return nil
}

func syncSignUps(ctx context.Context, tx *db.Tx, write writeContext, changes []change) error {
	var addedEvents, events []db.Event
	for _, c := range changes {
		events = append(events, c.after)
		if c.isAddition() && c.after.SeriesID != nil {
			addedEvents = append(addedEvents, c.after)
		}
	}
	if err := signup.ExtendLinkedSeries(ctx, tx, addedEvents, write.now); err != nil {
		return err
	}
	return signup.FollowEvents(ctx, tx, events, write.now)
}

func deleteClearedRsvps(ctx context.Context, tx *db.Tx, changes []change) error {
	eventIDs := listEventIDs(changes, func(c change) bool { return c.clearsRsvps })
	if len(eventIDs) == 0 {
		return nil
	}
	if err := tx.DeleteRsvpsOfEvents(ctx, eventIDs); err != nil {
		return fmt.Errorf("delete RSVPs of %d events: %w", len(eventIDs), err)
	}
	return nil
}

// deleteUninvitedResponses deletes the RSVPs and claims of the households that the changes no longer invite.
func deleteUninvitedResponses(ctx context.Context, tx *db.Tx, changes []change) error {
	isUninviting := func(c change) bool { return !c.isAddition() && c.changesInvitees() }
	eventIDs := listEventIDs(changes, isUninviting)
	if len(eventIDs) == 0 {
		return nil
	}
	if err := tx.DeleteUninvitedRsvps(ctx, eventIDs); err != nil {
		return fmt.Errorf("delete RSVPs of uninvited households: %w", err)
	}
	// The occurrences that one write edits all had the same invitees.
	previousIDs := changes[slices.IndexFunc(changes, isUninviting)].before.InvitedHouseholdIDs
	params := db.DeleteUninvitedClaimsParams{EventIDs: eventIDs, PreviousHouseholdIDs: previousIDs}
	if err := tx.DeleteUninvitedClaims(ctx, params); err != nil {
		return fmt.Errorf("delete claims of uninvited households: %w", err)
	}
	return nil
}

// announceChanges sends the notifications in plans, and one realtime event for changes.
func (s *Service) announceChanges(ctx context.Context, tx *db.Tx, changes []change, plans []*plannedNotification) error {
	for _, planned := range plans {
		if err := s.notifier.Notify(ctx, tx, planned.request); err != nil {
			return err
		}
	}
	return realtime.Publish(tx, buildRealtimeChange(changes))
}

func listEventIDs(changes []change, isIncluded func(change) bool) []uuid.UUID {
	var eventIDs []uuid.UUID
	for _, c := range changes {
		if isIncluded(c) {
			eventIDs = append(eventIDs, c.after.ID)
		}
	}
	return eventIDs
}
