package signup

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/db"
	"cubby/server/internal/optional"
)

// reviseSignUps gives first, and the sign-ups that were created with it, the values of input, as an edit would.
// It returns all of them, including deleted ones.
func (s *Service) reviseSignUps(ctx context.Context, tx *db.Tx, write writeContext, first db.SignUp, input api.SignUpInput) ([]db.SignUp, error) {
	if isDeletedByUser(first) {
		return listReplayedSignUps(ctx, tx, write, first.ID)
	}
	// The input is validated as of the first attempt, because an unchanged date may have passed since.
	firstAttempt := write
	firstAttempt.now = first.CreatedAt
	rows, err := buildDraft(ctx, tx, firstAttempt, input)
	if err != nil {
		return nil, err
	}
	rows.signUps[0].ID = first.ID
	stored, err := lockCreatedSignUps(ctx, tx, write, first.ID)
	if err != nil {
		return nil, err
	}
	// A deletion may have committed before the lock was granted.
	if isDeletedByUser(findSignUp(stored, first.ID)) {
		return stored, nil
	}
	storedSlots, err := listCreatedSlots(ctx, tx, first)
	if err != nil {
		return nil, err
	}
	slots, err := parseSlots(reuseSlotKeys(input.Slots, storedSlots))
	if err != nil {
		return nil, err
	}
	keptSeriesID, err := keepOrDiscontinueSeries(ctx, tx, write, first.SeriesID, rows.series)
	if err != nil {
		return nil, err
	}
	if rows.series != nil {
		if err := storeRevisedSeries(ctx, tx, rows, slots, keptSeriesID); err != nil {
			return nil, err
		}
	}
	plan := revisionPlan{write: write, slots: slots, areSlotsChanged: !slices.Equal(slots, storedSlots), keepsSeries: keptSeriesID != nil}
	if err := plan.addSignUps(stored, rows.signUps); err != nil {
		return nil, err
	}
	if err := s.saveRevision(ctx, tx, plan); err != nil {
		return nil, err
	}
	return listReplayedSignUps(ctx, tx, write, first.ID)
}

func lockCreatedSignUps(ctx context.Context, tx *db.Tx, write writeContext, firstID uuid.UUID) ([]db.SignUp, error) {
	first, err := lockEditableSignUp(ctx, tx, write.actorID, firstID)
	if err != nil || first.SeriesID == nil {
		return []db.SignUp{first}, err
	}
	return lockOccurrences(ctx, tx, write.actorID, *first.SeriesID)
}

func listCreatedSlots(ctx context.Context, tx *db.Tx, first db.SignUp) ([]slotDefinition, error) {
	if first.SeriesID != nil {
		return listSeriesSlots(ctx, tx.Queries, *first.SeriesID)
	}
	slots, err := tx.ListSlots(ctx, first.ID)
	if err != nil {
		return nil, fmt.Errorf("list slots of sign-up %s: %w", first.ID, err)
	}
	return slots, nil
}

// reuseSlotKeys gives each input without a key that of a stored slot with its label, which then keeps its claims.
func reuseSlotKeys(inputs []api.SlotInput, stored []slotDefinition) []api.SlotInput {
	inputs, stored = slices.Clone(inputs), slices.Clone(stored)
	for inputIndex, input := range inputs {
		index := slices.IndexFunc(stored, func(slot slotDefinition) bool { return slot.Label == strings.TrimSpace(input.Label) })
		if input.Key == nil && index >= 0 {
			inputs[inputIndex].Key = new(stored[index].Key)
			stored = slices.Delete(stored, index, index+1)
		}
	}
	return inputs
}

// keepOrDiscontinueSeries returns storedID if requested follows the same event series as it, or neither follows one.
// Otherwise it discontinues storedID, so that its event series gives it no further dates, and returns nil.
func keepOrDiscontinueSeries(ctx context.Context, tx *db.Tx, write writeContext, storedID *uuid.UUID, requested *db.Series) (*uuid.UUID, error) {
	if storedID == nil {
		return nil, nil
	}
	stored, err := loadSeriesState(ctx, tx.Queries, write.actorID, *storedID)
	if err != nil {
		return nil, err
	}
	if requested != nil && optional.Equal(requested.EventSeriesID, stored.series.EventSeriesID) {
		return storedID, nil
	}
	if err := tx.DiscontinueSignUpSeries(ctx, *storedID); err != nil {
		return nil, fmt.Errorf("discontinue series %s: %w", *storedID, err)
	}
	return nil, nil
}

// storeRevisedSeries inserts rows.series, or updates the series storedID and moves rows.signUps to it.
func storeRevisedSeries(ctx context.Context, tx *db.Tx, rows draft, slots []slotDefinition, storedID *uuid.UUID) error {
	if storedID != nil {
		for index := range rows.signUps {
			rows.signUps[index].ID, rows.signUps[index].SeriesID = uuid.New(), storedID
		}
	}
	if err := tx.StoreSeries(ctx, *rows.series, storedID); err != nil {
		return err
	}
	return replaceSeriesSlots(ctx, tx, *rows.signUps[0].SeriesID, slots)
}

func (s *Service) saveRevision(ctx context.Context, tx *db.Tx, plan revisionPlan) error {
	if len(plan.updated) == 0 && len(plan.inserted) == 0 {
		return nil
	}
	notifiedIDs, err := s.notifyClaimersOfRevision(ctx, tx, plan)
	if err != nil {
		return err
	}
	if err := tx.DeleteClaimsOfSignUps(ctx, listIDs(plan.added)); err != nil {
		return fmt.Errorf("delete claims of %d sign-ups: %w", len(plan.added), err)
	}
	if err := updateSignUpsWithSlots(ctx, tx, plan.updated, plan.slots, plan.write.now); err != nil {
		return err
	}
	if err := insertSignUps(ctx, tx, plan.inserted, plan.slots); err != nil {
		return err
	}
	if err := s.notifyViewers(ctx, tx, plan.write, plan.added, notifiedIDs); err != nil {
		return err
	}
	return publishGroupChange(tx, plan.write.groupID)
}

// notifyClaimersOfRevision sends one notification to each user whose claim plan moves or deletes, and returns those users.
func (s *Service) notifyClaimersOfRevision(ctx context.Context, tx *db.Tx, plan revisionPlan) ([]uuid.UUID, error) {
	var movedUserIDs []uuid.UUID
	if plan.moved != nil {
		var err error
		movedUserIDs, err = s.notifyClaimersOfMove(ctx, tx, plan.write, *plan.moved, findSignUp(plan.updated, plan.moved.ID), plan.slots)
		if err != nil {
			return nil, err
		}
	}
	isDeleted := func(claim db.ListSignUpClaimsRow) bool {
		return plan.deletesClaim(claim) && !slices.Contains(movedUserIDs, claim.UserID)
	}
	otherUserIDs, err := s.notifyClaimersOfDeletion(ctx, tx, plan.write, plan.updated, isDeleted)
	return append(movedUserIDs, otherUserIDs...), err
}
