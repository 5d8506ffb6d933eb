package household

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/db"
	"cubby/server/internal/normalize"
	"cubby/server/internal/optional"
)

// Target identifies the household that a user writes.
type Target struct {
	ID      uuid.UUID
	GroupID uuid.UUID
	UserID  uuid.UUID
	Now     time.Time
}

// CreatePlaceholder creates an incomplete household that is named after its user.
func CreatePlaceholder(ctx context.Context, tx *db.Tx, target Target) error {
	user, err := tx.GetUser(ctx, target.UserID)
	if err != nil {
		return fmt.Errorf("get user %s: %w", target.UserID, err)
	}
	err = tx.UpsertHousehold(ctx, db.UpsertHouseholdParams{
		ID:            target.ID,
		GroupID:       target.GroupID,
		UserID:        target.UserID,
		Now:           target.Now,
		Name:          user.DisplayName,
		ShareChildren: true,
	})
	if err != nil {
		return fmt.Errorf("create household %s: %w", target.ID, err)
	}
	return nil
}

// Save creates or replaces a household. fieldPrefix is the path of input in the request body, such as "household.".
func Save(ctx context.Context, tx *db.Tx, target Target, input api.HouseholdInput, fieldPrefix string) error {
	params, err := buildHouseholdParams(target, input, fieldPrefix)
	if err != nil {
		return err
	}
	if err := tx.UpsertHousehold(ctx, params); err != nil {
		return fmt.Errorf("save household %s: %w", target.ID, err)
	}
	return replaceChildren(ctx, tx, target.ID, optional.Or(input.Children, nil), fieldPrefix)
}

// RemoveAdult removes userID's part of householdID, after their membership has been deleted.
// It deletes the household if no other adult is in it.
func RemoveAdult(ctx context.Context, tx *db.Tx, householdID, userID uuid.UUID) error {
	// The departing adult may hold an unused code.
	if err := tx.DeleteHouseholdInvites(ctx, householdID); err != nil {
		return fmt.Errorf("delete invites of household %s: %w", householdID, err)
	}
	if err := tx.DeleteHouseholdIfEmpty(ctx, householdID); err != nil {
		return fmt.Errorf("delete household %s: %w", householdID, err)
	}
	params := db.RemoveAdultFromHouseholdParams{HouseholdID: householdID, UserID: userID}
	if err := tx.RemoveAdultFromHousehold(ctx, params); err != nil {
		return fmt.Errorf("remove user %s from household %s: %w", userID, householdID, err)
	}
	return nil
}

func buildHouseholdParams(target Target, input api.HouseholdInput, fieldPrefix string) (db.UpsertHouseholdParams, error) {
	name, err := normalize.RequiredText(fieldPrefix+"name", input.Name)
	if err != nil {
		return db.UpsertHouseholdParams{}, err
	}
	phone, email := strings.TrimSpace(optional.Or(input.Phone, "")), strings.TrimSpace(optional.Or(input.Email, ""))
	if phone != "" {
		if phone, err = normalize.Phone(fieldPrefix+"phone", phone, input.Region); err != nil {
			return db.UpsertHouseholdParams{}, err
		}
	}
	if email != "" {
		if email, err = normalize.Email(fieldPrefix+"email", email); err != nil {
			return db.UpsertHouseholdParams{}, err
		}
	}
	return db.UpsertHouseholdParams{
		ID:            target.ID,
		GroupID:       target.GroupID,
		UserID:        target.UserID,
		Now:           target.Now,
		Name:          name,
		Phone:         optional.NonZero(phone),
		Email:         optional.NonZero(email),
		SharePhone:    optional.Or(input.SharePhone, false),
		ShareEmail:    optional.Or(input.ShareEmail, false),
		ShareChildren: optional.Or(input.ShareChildren, true),
		IsComplete:    true,
	}, nil
}

// replaceChildren stores children in order. A child keeps its id, which RSVPs refer to, only if it was in householdID.
func replaceChildren(
	ctx context.Context,
	tx *db.Tx,
	householdID uuid.UUID,
	children []api.ChildInput,
	fieldPrefix string,
) error {
	previousIDs, err := tx.DeleteChildren(ctx, householdID)
	if err != nil {
		return fmt.Errorf("delete children of household %s: %w", householdID, err)
	}
	params := db.CreateChildrenParams{HouseholdID: householdID}
	for index, child := range children {
		name, err := normalize.RequiredText(fmt.Sprintf("%schildren.%d.name", fieldPrefix, index), child.Name)
		if err != nil {
			return err
		}
		childID := optional.Or(child.ID, uuid.Nil)
		if !slices.Contains(previousIDs, childID) || slices.Contains(params.IDs, childID) {
			childID = uuid.New()
		}
		params.IDs, params.Names = append(params.IDs, childID), append(params.Names, name)
	}
	if err := tx.CreateChildren(ctx, params); err != nil {
		return fmt.Errorf("create children of household %s: %w", householdID, err)
	}
	deletedIDs := slices.DeleteFunc(previousIDs, func(childID uuid.UUID) bool { return slices.Contains(params.IDs, childID) })
	return removeChildrenFromRsvps(ctx, tx, householdID, deletedIDs)
}

// removeChildrenFromRsvps keeps each stored RSVP valid as input, because the app resends its childIds with a new answer.
func removeChildrenFromRsvps(ctx context.Context, tx *db.Tx, householdID uuid.UUID, childIDs []uuid.UUID) error {
	if len(childIDs) == 0 {
		return nil
	}
	if err := tx.RemoveChildrenFromRsvps(ctx, db.RemoveChildrenFromRsvpsParams{HouseholdID: householdID, ChildIDs: childIDs}); err != nil {
		return fmt.Errorf("remove %d children from RSVPs of household %s: %w", len(childIDs), householdID, err)
	}
	return nil
}
