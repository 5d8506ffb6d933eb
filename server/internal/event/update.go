package event

import (
	"context"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
	"cubby/server/internal/localtime"
)

// UpdateEvent applies patch to one date, and detaches it from its series.
// A patch that changes nothing succeeds at any version, so that a retry is not a conflict.
func (s *Service) UpdateEvent(ctx context.Context, userID, eventID uuid.UUID, patch api.EventPatch) (api.Event, error) {
	return s.editEvent(ctx, userID, eventID, func(_ *db.Tx, event db.Event, write writeContext) ([]change, error) {
		return write.planEventUpdate(event, patch)
	})
}

func (w writeContext) planEventUpdate(before db.Event, patch api.EventPatch) ([]change, error) {
	after, err := w.applyDetails(before, patch)
	if err != nil {
		return nil, err
	}
	if after, err = w.applyPatchTime(after, patch); err != nil {
		return nil, err
	}
	if hasSameDetails(before, after) && hasSameTime(before, after) {
		return nil, nil
	}
	if patch.Version != before.Version {
		return nil, apperror.ErrVersionConflict
	}
	zone, err := localtime.LoadZone(before.TimeZone)
	if err != nil {
		return nil, err
	}
	after.Detached, after.IsEdited = before.SeriesID != nil, true
	edit := newEdit(before, after)
	edit.clearsRsvps = getFirstDay(before, zone) != getFirstDay(after, zone)
	return []change{edit}, nil
}

// applyPatchTime returns event at the time that patch requests. An event in progress may keep its start.
func (w writeContext) applyPatchTime(event db.Event, patch api.EventPatch) (db.Event, error) {
	requested, err := parsePatchRange(event, patch)
	if err != nil {
		return db.Event{}, err
	}
	moved, err := applyTimeRange(event, requested)
	if err != nil || hasSameTime(event, moved) {
		return event, err
	}
	if !moved.StartAt.Equal(event.StartAt) {
		if err := validateStart(moved, requested.zone, w.now); err != nil {
			return db.Event{}, err
		}
	}
	return moved, validateEnd(moved, w.now)
}
