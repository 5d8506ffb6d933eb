// Package household stores households and serves the directory. Unshared fields never leave this package,
// except to the household's own adults.
package household

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/clock"
	"cubby/server/internal/db"
	"cubby/server/internal/membership"
	"cubby/server/internal/realtime"
)

// Service implements the household operations.
type Service struct {
	store *db.Store
	clock clock.Clock
}

// NewService returns a Service.
func NewService(store *db.Store, clock clock.Clock) *Service {
	return &Service{store: store, clock: clock}
}

// GetOwnHousehold returns userID's household in groupID, with its unshared fields.
func (s *Service) GetOwnHousehold(ctx context.Context, userID, groupID uuid.UUID) (api.Household, error) {
	member, err := membership.RequireActive(ctx, s.store.Queries, userID, groupID)
	if err != nil {
		return api.Household{}, err
	}
	return loadOwnHousehold(ctx, s.store.Queries, member.HouseholdID)
}

// UpdateOwnHousehold replaces userID's household in groupID with input.
func (s *Service) UpdateOwnHousehold(
	ctx context.Context,
	userID, groupID uuid.UUID,
	input api.HouseholdInput,
) (api.Household, error) {
	return db.RunInTxWithResult(ctx, s.store, func(tx *db.Tx) (api.Household, error) {
		// The group lock keeps a concurrent removal from deleting the household, which the save would then restore.
		member, err := membership.LockGroupAsMember(ctx, tx, userID, groupID)
		if err != nil {
			return api.Household{}, err
		}
		target := Target{ID: member.HouseholdID, GroupID: groupID, UserID: userID, Now: s.clock.Now()}
		if err := Save(ctx, tx, target, input, ""); err != nil {
			return api.Household{}, err
		}
		change := realtime.Change{Type: api.RealtimeEventTypeGroupChanged, GroupID: groupID}
		if err := realtime.Publish(tx, change); err != nil {
			return api.Household{}, err
		}
		return loadOwnHousehold(ctx, tx.Queries, member.HouseholdID)
	})
}

// GetSuggestion returns the initial values of a household form, from userID's latest complete household or else their
// account. Phone and email are unshared in it, because consent to share them in one group does not extend to another.
func (s *Service) GetSuggestion(ctx context.Context, userID uuid.UUID) (api.HouseholdInput, error) {
	latest, err := s.store.GetLatestCompleteHousehold(ctx, userID)
	if db.IsNotFound(err) {
		return s.suggestFromAccount(ctx, userID)
	}
	if err != nil {
		return api.HouseholdInput{}, fmt.Errorf("get latest household of user %s: %w", userID, err)
	}
	children, err := s.store.ListChildrenOfHouseholds(ctx, []uuid.UUID{latest.ID})
	if err != nil {
		return api.HouseholdInput{}, fmt.Errorf("list children of household %s: %w", latest.ID, err)
	}
	return buildSuggestion(latest, children), nil
}

func (s *Service) suggestFromAccount(ctx context.Context, userID uuid.UUID) (api.HouseholdInput, error) {
	user, err := s.store.GetUser(ctx, userID)
	if err != nil {
		return api.HouseholdInput{}, fmt.Errorf("get user %s: %w", userID, err)
	}
	return buildSuggestion(
		db.Household{Name: user.DisplayName, Phone: user.Phone, Email: user.Email, ShareChildren: true},
		nil,
	), nil
}

func buildSuggestion(source db.Household, children []db.Child) api.HouseholdInput {
	childInputs := make([]api.ChildInput, len(children))
	for index, child := range children {
		childInputs[index] = api.ChildInput{Name: child.Name}
	}
	return api.HouseholdInput{
		Name:          source.Name,
		Children:      &childInputs,
		Phone:         source.Phone,
		Email:         source.Email,
		SharePhone:    new(false),
		ShareEmail:    new(false),
		ShareChildren: &source.ShareChildren,
	}
}

func loadOwnHousehold(ctx context.Context, queries *db.Queries, householdID uuid.UUID) (api.Household, error) {
	row, err := queries.GetHousehold(ctx, householdID)
	if err != nil {
		return api.Household{}, fmt.Errorf("get household %s: %w", householdID, err)
	}
	households, err := loadHouseholds(ctx, queries, []db.Household{row}, householdID)
	if err != nil {
		return api.Household{}, err
	}
	return households[0], nil
}
