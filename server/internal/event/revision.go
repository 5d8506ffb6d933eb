package event

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/db"
	"cubby/server/internal/optional"
)

// replay is a repeated create of the actor's event, or of the series that was created with it.
type replay struct {
	event db.Event
	// input holds the values to store. It is nil for an item that was removed from a batch.
	input     *api.EventInput
	itemIndex int
}

// addRemovals returns replays with a removal for each of the actor's events that they do not cover.
func (w writeContext) addRemovals(replays []replay, events []db.Event) []replay {
	for _, event := range events {
		if w.isCreatedByActor(event) && !containsReplayOf(replays, event) {
			replays = append(replays, replay{event: event})
		}
	}
	return replays
}

func (w writeContext) isCreatedByActor(event db.Event) bool {
	return event.GroupID == w.groupID && optional.Is(event.CreatedBy, w.actorID)
}

// containsReplayOf reports whether one of replays is of event or of its series.
func containsReplayOf(replays []replay, event db.Event) bool {
	return slices.ContainsFunc(replays, func(r replay) bool { return r.event.ID == event.ID || isInSameSeries(r.event, event) })
}

// reviseEvents gives the stored events of replays the values of their inputs, as an edit would.
func (s *Service) reviseEvents(ctx context.Context, tx *db.Tx, write writeContext, replays []replay) error {
	var changeSets [][]change
	changeCount := 0
	for _, r := range replays {
		changes, err := prepareRevision(ctx, tx, write, r)
		if err != nil {
			return &itemError{index: r.itemIndex, cause: err}
		}
		if changeCount += len(changes); changeCount > maxBatchEventCount {
			return errTooManyEvents
		}
		if len(changes) > 0 {
			changeSets = append(changeSets, changes)
		}
	}
	return s.saveChangeSets(ctx, tx, write, changeSets)
}

// prepareRevision stores the series that r requests, and returns the changes to its events.
// A removal has no effect once one of the events has been edited.
func prepareRevision(ctx context.Context, tx *db.Tx, write writeContext, r replay) ([]change, error) {
	first, stored, err := lockCreatedEvents(ctx, tx, write, r.event.ID)
	if err != nil || isDeletedByUser(first) {
		return nil, err
	}
	if r.input == nil {
		if slices.ContainsFunc(stored, func(event db.Event) bool { return event.IsEdited }) {
			return nil, nil
		}
		return write.planRemovals(stored), nil
	}
	// The input is validated as of the first attempt, because an unchanged start may have passed since.
	firstAttempt := write
	firstAttempt.now = first.CreatedAt
	rows, err := firstAttempt.buildDraft(*r.input)
	if err != nil {
		return nil, err
	}
	if rows.series != nil {
		if err := storeRevisedSeries(ctx, tx, rows, first.SeriesID); err != nil {
			return nil, err
		}
	}
	return write.planRevision(stored, rows.events)
}

// lockCreatedEvents returns eventID, and all events that were created with it, including itself and deleted ones.
func lockCreatedEvents(ctx context.Context, tx *db.Tx, write writeContext, eventID uuid.UUID) (db.Event, []db.Event, error) {
	row, err := lockVisibleEvent(ctx, tx, write.actorID, eventID)
	if err != nil || row.Event.SeriesID == nil {
		return row.Event, []db.Event{row.Event}, err
	}
	occurrences, err := tx.ListSeriesEvents(ctx, db.ListSeriesEventsParams{SeriesID: *row.Event.SeriesID, UserID: write.actorID})
	if err != nil {
		return db.Event{}, nil, fmt.Errorf("list occurrences of series %s: %w", *row.Event.SeriesID, err)
	}
	events := make([]db.Event, len(occurrences))
	for index, occurrence := range occurrences {
		events[index] = occurrence.Event
	}
	return row.Event, events, nil
}

// storeRevisedSeries inserts rows.series, or updates the series storedID and moves rows.events to it.
func storeRevisedSeries(ctx context.Context, tx *db.Tx, rows draft, storedID *uuid.UUID) error {
	if storedID != nil {
		for index := range rows.events {
			rows.events[index].ID, rows.events[index].SeriesID = uuid.New(), storedID
		}
	}
	return tx.StoreSeries(ctx, *rows.series, storedID)
}
