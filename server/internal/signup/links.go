package signup

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"cubby/server/internal/db"
)

// ExtendLinkedSeries gives a sign-up to each of addedEvents, which belong to one event series, in every sign-up series
// that follows it. It sends no notification, because the event's own covers the new dates.
func ExtendLinkedSeries(ctx context.Context, tx *db.Tx, addedEvents []db.Event, now time.Time) error {
	if len(addedEvents) == 0 {
		return nil
	}
	linkedSeries, err := tx.LockLinkedSignUpSeries(ctx, *addedEvents[0].SeriesID)
	if err != nil {
		return fmt.Errorf("lock sign-up series linked to %s: %w", *addedEvents[0].SeriesID, err)
	}
	for _, series := range linkedSeries {
		if err := extendSeries(ctx, tx, series, addedEvents, now); err != nil {
			return err
		}
	}
	return nil
}

func extendSeries(ctx context.Context, tx *db.Tx, series db.Series, addedEvents []db.Event, now time.Time) error {
	existingDates, err := tx.ListSeriesOccurrenceDates(ctx, series.ID)
	if err != nil {
		return fmt.Errorf("list dates of series %s: %w", series.ID, err)
	}
	var signUps []db.SignUp
	for _, event := range addedEvents {
		if slices.ContainsFunc(existingDates, event.OccurrenceDate.Equal) {
			continue
		}
		signUp, err := newLinkedOccurrence(series, event, now)
		if err != nil {
			return err
		}
		signUps = append(signUps, signUp)
	}
	slots, err := listSeriesSlots(ctx, tx.Queries, series.ID)
	if err != nil {
		return err
	}
	return insertSignUps(ctx, tx, signUps, slots)
}

// FollowEvents moves, cancels, deletes and restores the sign-ups linked to events, which are in one group, to match
// them. Claims stay unless the sign-up is deleted. It sends no notification, because the event's own covers it.
func FollowEvents(ctx context.Context, tx *db.Tx, events []db.Event, now time.Time) error {
	eventsByID := make(map[uuid.UUID]db.Event, len(events))
	eventIDs := make([]uuid.UUID, len(events))
	for index, event := range events {
		eventsByID[event.ID], eventIDs[index] = event, event.ID
	}
	signUps, err := tx.LockSignUpsOfEvents(ctx, eventIDs)
	if err != nil {
		return fmt.Errorf("lock sign-ups of %d events: %w", len(events), err)
	}
	signUps = slices.DeleteFunc(signUps, isDeletedByUser)
	if len(signUps) == 0 {
		return nil
	}

	var changed []db.SignUp
	for _, before := range signUps {
		after, err := followEvent(before, eventsByID[*before.EventID])
		if err != nil {
			return err
		}
		if !hasSameSchedule(before, after) {
			changed = append(changed, after)
		}
	}
	if err := updateSignUps(ctx, tx, changed, now); err != nil {
		return err
	}
	return publishGroupChange(tx, events[0].GroupID)
}

func followEvent(signUp db.SignUp, event db.Event) (db.SignUp, error) {
	if event.DeletedAt != nil {
		return markDeleted(signUp, *event.DeletedAt, event.IsRemovedByRule), nil
	}
	return linkToEvent(markRestored(signUp), event)
}

func hasSameSchedule(first, second db.SignUp) bool {
	return first.StartAt.Equal(second.StartAt) &&
		first.EndAt.Equal(second.EndAt) &&
		first.Status == second.Status &&
		(first.DeletedAt == nil) == (second.DeletedAt == nil)
}
