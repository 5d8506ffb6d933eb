package signup

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
	"cubby/server/internal/localtime"
	"cubby/server/internal/recurrence"
)

// newSignUp returns a scheduled sign-up without a date.
func newSignUp(groupID uuid.UUID, createdBy *uuid.UUID, title string, now time.Time) db.SignUp {
	return db.SignUp{
		ID:        uuid.New(),
		GroupID:   groupID,
		Title:     title,
		Status:    string(api.ScheduleStatusScheduled),
		Version:   1,
		CreatedBy: createdBy,
		CreatedAt: now,
		UpdatedAt: now,
	}
}

// newOccurrence returns the sign-up that series produces on date.
func newOccurrence(series db.Series, date localtime.Date, zone *time.Location, now time.Time) db.SignUp {
	signUp := newSignUp(series.GroupID, series.CreatedBy, series.Title, now)
	signUp.SeriesID, signUp.OccurrenceDate = &series.ID, new(date.UTC())
	return setDate(signUp, date, zone)
}

// newLinkedOccurrence returns the sign-up that series produces for an occurrence of the event series that it follows.
func newLinkedOccurrence(series db.Series, event db.Event, now time.Time) (db.SignUp, error) {
	signUp := newSignUp(series.GroupID, series.CreatedBy, series.Title, now)
	signUp.SeriesID, signUp.OccurrenceDate = &series.ID, event.OccurrenceDate
	return linkToEvent(signUp, event)
}

// setDate returns signUp covering the whole of date in zone.
func setDate(signUp db.SignUp, date localtime.Date, zone *time.Location) db.SignUp {
	signUp.EventDate, signUp.TimeZone = date.UTC(), zone.String()
	signUp.StartAt = localtime.ResolveMidnight(date, zone)
	signUp.EndAt = localtime.ResolveMidnight(date.AddDays(1), zone)
	return signUp
}

// linkToEvent returns signUp with the first day, start and status of event.
// It lasts until the end of that day, or until the end of event if that is later.
func linkToEvent(signUp db.SignUp, event db.Event) (db.SignUp, error) {
	zone, err := localtime.LoadZone(event.TimeZone)
	if err != nil {
		return db.SignUp{}, err
	}
	signUp = setDate(signUp, localtime.DateOf(event.StartAt.In(zone)), zone)
	signUp.EventID, signUp.StartAt, signUp.Status = &event.ID, event.StartAt, event.Status
	if event.EndAt.After(signUp.EndAt) {
		signUp.EndAt = event.EndAt
	}
	return signUp, nil
}

func markDeleted(signUp db.SignUp, now time.Time, isRemovedByRule bool) db.SignUp {
	signUp.DeletedAt, signUp.IsRemovedByRule = &now, isRemovedByRule
	return signUp
}

func markRestored(signUp db.SignUp) db.SignUp {
	signUp.DeletedAt, signUp.IsRemovedByRule = nil, false
	return signUp
}

// isDeletedByUser reports whether signUp is deleted and no rule change can restore it.
func isDeletedByUser(signUp db.SignUp) bool {
	return signUp.DeletedAt != nil && !signUp.IsRemovedByRule
}

// hasEnded reports whether the local day of signUp, and its linked event if any, are over.
func hasEnded(signUp db.SignUp, now time.Time) bool {
	return !signUp.EndAt.After(now)
}

// followsSeries reports whether "all upcoming dates" includes signUp. It includes one that a rule change removed,
// so that it is current when a later rule change restores it.
func followsSeries(signUp db.SignUp, now time.Time) bool {
	return !signUp.Detached && !hasEnded(signUp, now) && !isDeletedByUser(signUp)
}

// validateDate rejects a sign-up whose day is over. field names the input that set the day.
func validateDate(field string, signUp db.SignUp, now time.Time) error {
	if hasEnded(signUp, now) {
		return apperror.BadRequest(api.ErrorCodePastTime, field, "the sign-up's date must be today or later")
	}
	return recurrence.ValidateHorizon(field, signUp.StartAt, now)
}

func insertSignUps(ctx context.Context, tx *db.Tx, signUps []db.SignUp, slots []slotDefinition) error {
	if len(signUps) == 0 {
		return nil
	}
	rows := make([]db.InsertSignUpsParams, len(signUps))
	for index, signUp := range signUps {
		rows[index] = db.InsertSignUpsParams(signUp)
	}
	_, err := tx.InsertSignUps(ctx, rows)
	if db.IsUniqueViolation(err) {
		return apperror.ErrIDConflict
	}
	if err != nil {
		return fmt.Errorf("insert %d sign-ups: %w", len(rows), err)
	}
	return replaceSlots(ctx, tx, listIDs(signUps), slots)
}

// updateSignUps stores signUps, and deletes the claims of those that are deleted.
func updateSignUps(ctx context.Context, tx *db.Tx, signUps []db.SignUp, now time.Time) error {
	rows := make([]db.UpdateSignUpsParams, len(signUps))
	var deletedIDs []uuid.UUID
	for index, signUp := range signUps {
		rows[index] = db.UpdateSignUpsParams{
			ID: signUp.ID, Now: now, Detached: signUp.Detached, Title: signUp.Title, Status: signUp.Status,
			SeriesID: signUp.SeriesID, OccurrenceDate: signUp.OccurrenceDate, EventID: signUp.EventID,
			EventDate: signUp.EventDate, TimeZone: signUp.TimeZone, StartAt: signUp.StartAt, EndAt: signUp.EndAt,
			DeletedAt: signUp.DeletedAt, IsRemovedByRule: signUp.IsRemovedByRule, IsEdited: signUp.IsEdited,
		}
		if signUp.DeletedAt != nil {
			deletedIDs = append(deletedIDs, signUp.ID)
		}
	}
	if err := tx.UpdateSignUps(ctx, rows).Close(); err != nil {
		return fmt.Errorf("update %d sign-ups: %w", len(rows), err)
	}
	if err := tx.DeleteClaimsOfSignUps(ctx, deletedIDs); err != nil {
		return fmt.Errorf("delete claims of %d sign-ups: %w", len(deletedIDs), err)
	}
	return nil
}

func updateSignUpsWithSlots(ctx context.Context, tx *db.Tx, signUps []db.SignUp, slots []slotDefinition, now time.Time) error {
	if err := updateSignUps(ctx, tx, signUps, now); err != nil {
		return err
	}
	return replaceSlots(ctx, tx, listIDs(signUps), slots)
}

func listIDs(signUps []db.SignUp) []uuid.UUID {
	ids := make([]uuid.UUID, len(signUps))
	for index, signUp := range signUps {
		ids[index] = signUp.ID
	}
	return ids
}
