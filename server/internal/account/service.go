// Package account reads, edits and deletes the caller's account.
package account

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/clock"
	"cubby/server/internal/db"
	"cubby/server/internal/group"
	"cubby/server/internal/normalize"
	"cubby/server/internal/optional"
	"cubby/server/internal/realtime"
	"cubby/server/internal/upload"
)

var reminderLeadOptions = []int{15, 30, 60, 120, 1440}

// Service implements the account operations.
type Service struct {
	store  *db.Store
	clock  clock.Clock
	groups *group.Service
}

// NewService returns a Service.
func NewService(store *db.Store, clock clock.Clock, groups *group.Service) *Service {
	return &Service{store: store, clock: clock, groups: groups}
}

// GetUser returns userID's account.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (api.User, error) {
	user, err := s.store.GetUser(ctx, userID)
	if err != nil {
		return api.User{}, fmt.Errorf("get user %s: %w", userID, err)
	}
	return BuildUser(user), nil
}

// UpdateUser changes the fields that patch contains.
func (s *Service) UpdateUser(ctx context.Context, userID uuid.UUID, patch api.UserPatch) (api.User, error) {
	return db.RunInTxWithResult(ctx, s.store, func(tx *db.Tx) (api.User, error) {
		previous, err := tx.LockUser(ctx, userID)
		if err != nil {
			return api.User{}, fmt.Errorf("lock user %s: %w", userID, err)
		}
		params, err := s.applyPatch(previous, patch)
		if err != nil {
			return api.User{}, err
		}
		if err := upload.RequireOwnPhoto(ctx, tx.Queries, userID, params.PhotoUploadID); err != nil {
			return api.User{}, err
		}
		user, err := tx.UpdateUserProfile(ctx, params)
		if err != nil {
			return api.User{}, fmt.Errorf("update user %s: %w", userID, err)
		}
		if patch.DisplayName == nil && !patch.PhotoUploadID.IsSpecified() {
			return BuildUser(user), nil
		}
		return BuildUser(user), publishProfileChange(ctx, tx, userID)
	})
}

func (s *Service) applyPatch(user db.User, patch api.UserPatch) (db.UpdateUserProfileParams, error) {
	displayName, err := normalize.RequiredText("displayName", optional.Or(patch.DisplayName, user.DisplayName))
	if err != nil {
		return db.UpdateUserProfileParams{}, err
	}
	zone, err := normalize.TimeZone("timeZone", optional.Or(patch.TimeZone, user.TimeZone))
	if err != nil {
		return db.UpdateUserProfileParams{}, err
	}
	reminderLeadMin := optional.Or(patch.ReminderLeadMin, user.ReminderLeadMin)
	if !slices.Contains(reminderLeadOptions, reminderLeadMin) {
		return db.UpdateUserProfileParams{}, apperror.Invalid(
			"reminderLeadMin",
			fmt.Sprint("reminderLeadMin must be one of ", reminderLeadOptions),
		)
	}
	return db.UpdateUserProfileParams{
		ID:              user.ID,
		DisplayName:     displayName,
		PhotoUploadID:   optional.Patch(patch.PhotoUploadID, user.PhotoUploadID),
		ReminderLeadMin: reminderLeadMin,
		TimeZone:        zone.String(),
		Language:        string(optional.Or(patch.Language, api.Language(user.Language))),
		Now:             s.clock.Now(),
	}, nil
}

// profileEventTypes cover the resources that embed a user's name and photo.
var profileEventTypes = []api.RealtimeEventType{
	api.RealtimeEventTypeGroupChanged,
	api.RealtimeEventTypePostChanged,
	api.RealtimeEventTypeChatChanged,
	api.RealtimeEventTypeSignupChanged,
}

// publishProfileChange makes the members of userID's groups refetch everything that shows the name and photo.
func publishProfileChange(ctx context.Context, tx *db.Tx, userID uuid.UUID) error {
	groupIDs, err := tx.ListUserGroupIDs(ctx, userID)
	if err != nil {
		return fmt.Errorf("list groups of user %s: %w", userID, err)
	}
	for _, groupID := range groupIDs {
		for _, eventType := range profileEventTypes {
			if err := realtime.Publish(tx, realtime.Change{Type: eventType, GroupID: groupID}); err != nil {
				return err
			}
		}
	}
	return nil
}

// BuildUser returns the account as its owner sees it.
func BuildUser(user db.User) api.User {
	return api.User{
		ID:              user.ID,
		DisplayName:     user.DisplayName,
		PhotoURL:        api.FormatThumbnailURL(user.PhotoUploadID),
		Email:           user.Email,
		Phone:           user.Phone,
		ReminderLeadMin: user.ReminderLeadMin,
		TimeZone:        user.TimeZone,
		Language:        api.Language(user.Language),
		CreatedAt:       user.CreatedAt,
	}
}
