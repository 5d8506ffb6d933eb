package signup

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/db"
	"cubby/server/internal/membership"
	"cubby/server/internal/recurrence"
)

// seriesState is a sign-up series as one user sees it.
type seriesState struct {
	series db.Series
	// rule is that of the event series, for a linked series.
	rule  recurrence.Rule
	slots []slotDefinition
	role  string
}

// GetSignUpSeries returns the rule and slots of seriesID.
func (s *Service) GetSignUpSeries(ctx context.Context, userID, seriesID uuid.UUID) (api.SignUpSeries, error) {
	return loadSeries(ctx, s.store.Queries, userID, seriesID)
}

// UpdateSignUpSeries applies patch to every upcoming occurrence that is not detached, and adds and removes occurrences
// to match its rule. A patch that changes nothing succeeds at any version, so that a retry is not a conflict.
func (s *Service) UpdateSignUpSeries(ctx context.Context, userID, seriesID uuid.UUID, patch api.SignUpSeriesPatch) (api.SignUpSeries, error) {
	return db.RunInTxWithResult(ctx, s.store, func(tx *db.Tx) (api.SignUpSeries, error) {
		if err := tx.LockSeries(ctx, db.LockSeriesParams{ID: seriesID, UserID: userID}); err != nil {
			return api.SignUpSeries{}, fmt.Errorf("lock series %s: %w", seriesID, err)
		}
		state, err := loadEditableSeriesState(ctx, tx.Queries, userID, seriesID)
		if err != nil {
			return api.SignUpSeries{}, err
		}
		if err := s.updateSeries(ctx, tx, s.newWriteContext(userID, state.series.GroupID), state, patch); err != nil {
			return api.SignUpSeries{}, err
		}
		return loadSeries(ctx, tx.Queries, userID, seriesID)
	})
}

func (s *Service) updateSeries(ctx context.Context, tx *db.Tx, write writeContext, state seriesState, patch api.SignUpSeriesPatch) error {
	occurrences, err := lockOccurrences(ctx, tx, write.actorID, state.series.ID)
	if err != nil {
		return err
	}
	plan, err := write.planSeriesUpdate(state, occurrences, patch)
	if err != nil || plan == nil {
		return err
	}
	notifiedIDs, err := s.notifyClaimersOfDeletion(ctx, tx, write, plan.updated, plan.deletesClaim)
	if err != nil {
		return err
	}
	if err := saveSeriesPlan(ctx, tx, write, plan); err != nil {
		return err
	}
	return s.notifyViewers(ctx, tx, write, plan.listAdded(), notifiedIDs)
}

func saveSeriesPlan(ctx context.Context, tx *db.Tx, write writeContext, plan *seriesPlan) error {
	if err := tx.UpdateSeries(ctx, db.NewUpdateSeriesParams(plan.series)); err != nil {
		return fmt.Errorf("update series %s: %w", plan.series.ID, err)
	}
	if err := replaceSeriesSlots(ctx, tx, plan.series.ID, plan.slots); err != nil {
		return err
	}
	if err := insertSignUps(ctx, tx, plan.inserted, plan.slots); err != nil {
		return err
	}
	if err := updateSignUpsWithSlots(ctx, tx, plan.updated, plan.slots, write.now); err != nil {
		return err
	}
	return publishGroupChange(tx, write.groupID)
}

func loadSeries(ctx context.Context, queries *db.Queries, userID, seriesID uuid.UUID) (api.SignUpSeries, error) {
	state, err := loadSeriesState(ctx, queries, userID, seriesID)
	if err != nil {
		return api.SignUpSeries{}, err
	}
	series := api.SignUpSeries{
		ID:       state.series.ID,
		Title:    state.series.Title,
		Repeat:   state.rule.ToAPI(),
		IsLinked: state.series.EventSeriesID != nil,
		Version:  state.series.Version,
	}
	for _, slot := range state.slots {
		series.Slots = append(series.Slots, api.SlotInput{Key: &slot.Key, Label: slot.Label, Capacity: slot.Capacity})
	}
	return series, nil
}

// loadEditableSeriesState loads seriesID for userID, who must be its creator or an admin.
func loadEditableSeriesState(ctx context.Context, queries *db.Queries, userID, seriesID uuid.UUID) (seriesState, error) {
	state, err := loadSeriesState(ctx, queries, userID, seriesID)
	if err == nil && !membership.IsAuthorOrAdmin(userID, state.role, state.series.CreatedBy) {
		return seriesState{}, membership.ErrEditorRequired
	}
	return state, err
}

func loadSeriesState(ctx context.Context, queries *db.Queries, userID, seriesID uuid.UUID) (seriesState, error) {
	row, err := queries.GetVisibleSignUpSeries(ctx, db.GetVisibleSignUpSeriesParams{ID: seriesID, UserID: userID})
	if db.IsNotFound(err) {
		return seriesState{}, errSeriesNotFound
	}
	if err != nil {
		return seriesState{}, fmt.Errorf("get sign-up series %s: %w", seriesID, err)
	}
	slots, err := listSeriesSlots(ctx, queries, seriesID)
	return seriesState{series: row.Series, rule: recurrence.NewRule(row.Weekdays, row.UntilDate), slots: slots, role: row.Role}, err
}
