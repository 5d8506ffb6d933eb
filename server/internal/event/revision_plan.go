package event

import (
	"slices"

	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
	"cubby/server/internal/localtime"
	"cubby/server/internal/optional"
)

// planRevision returns the changes that turn stored into requested. A date that is in both keeps its id and RSVPs.
// It returns apperror.ErrAlreadyEdited if a change would overwrite an edit.
func (w writeContext) planRevision(stored, requested []db.Event) ([]change, error) {
	var changes []change
	for _, after := range requested {
		var before *db.Event
		if index := slices.IndexFunc(stored, func(event db.Event) bool { return isSameOccurrence(event, after) }); index >= 0 {
			before = new(stored[index])
			stored = slices.Delete(stored, index, index+1)
		}
		if before != nil && !w.needsRevision(*before, after) {
			continue
		}
		revision, err := w.newRevision(before, after)
		if err != nil {
			return nil, err
		}
		changes = append(changes, revision)
	}
	changes = append(changes, w.planRemovals(stored)...)
	if slices.ContainsFunc(changes, func(c change) bool { return c.before != nil && c.before.IsEdited }) {
		return nil, apperror.ErrAlreadyEdited
	}
	return changes, nil
}

func isSameOccurrence(stored, requested db.Event) bool {
	return stored.ID == requested.ID || (isInSameSeries(stored, requested) && stored.OccurrenceDate.Equal(*requested.OccurrenceDate))
}

func isInSameSeries(first, second db.Event) bool {
	return first.SeriesID != nil && optional.Equal(first.SeriesID, second.SeriesID)
}

// needsRevision is false for an occurrence that a series edit would not change either.
func (w writeContext) needsRevision(before, after db.Event) bool {
	switch {
	case before.DeletedAt != nil:
		return before.IsRemovedByRule
	case !optional.Equal(before.SeriesID, after.SeriesID):
		return true
	case before.SeriesID != nil && (before.Detached || hasStarted(before, w.now)):
		return false
	default:
		return !hasSameDetails(before, after) || !hasSameTime(before, after)
	}
}

// newRevision returns the change from before, which is nil for a new date, to the requested values in after.
func (w writeContext) newRevision(before *db.Event, after db.Event) (change, error) {
	zone, err := localtime.LoadZone(after.TimeZone)
	if err != nil {
		return change{}, err
	}
	if before != nil {
		after.ID = before.ID
	}
	revision := change{before: before, after: after}
	if revision.isAddition() {
		return revision, validateStart(after, zone, w.now)
	}
	if hasEnded(*before, w.now) {
		return change{}, errEventEnded
	}
	after.Status, after.CancellationReason = before.Status, before.CancellationReason
	after.PreviousStartAt, after.PreviousEndAt, after.PreviousLocation = before.PreviousStartAt, before.PreviousEndAt, before.PreviousLocation
	revision = newEdit(*before, after)
	revision.clearsRsvps = getFirstDay(*before, zone) != getFirstDay(after, zone)
	if before.StartAt.Equal(after.StartAt) {
		return revision, validateEnd(after, w.now)
	}
	return revision, validateStart(after, zone, w.now)
}

// planRemovals deletes the events that have not started, such that a later replay can restore them.
// A cancelled event stays, because restoring it would undo the cancellation.
func (w writeContext) planRemovals(events []db.Event) []change {
	var changes []change
	for _, event := range events {
		if event.DeletedAt == nil && !event.Detached && event.Status == statusScheduled && !hasStarted(event, w.now) {
			changes = append(changes, w.newDeletion(event, true))
		}
	}
	return changes
}

func isDeletedByUser(event db.Event) bool {
	return event.DeletedAt != nil && !event.IsRemovedByRule
}
