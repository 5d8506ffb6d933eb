package group

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
	"cubby/server/internal/household"
	"cubby/server/internal/membership"
	"cubby/server/internal/normalize"
	"cubby/server/internal/optional"
	"cubby/server/internal/realtime"
	"cubby/server/internal/upload"
)

// CreateGroup creates a group with userID as its admin, their placeholder household and the group-wide thread.
// Repeating the call with the same input.ID gives the existing group the values of input.
func (s *Service) CreateGroup(ctx context.Context, userID uuid.UUID, input api.GroupInput) (api.Group, error) {
	name, err := normalize.RequiredText("name", input.Name)
	if err != nil {
		return api.Group{}, err
	}
	params := db.CreateGroupParams{
		ID:            optional.Or(input.ID, uuid.New()),
		Name:          name,
		Description:   strings.TrimSpace(optional.Or(input.Description, "")),
		PhotoUploadID: input.PhotoUploadID,
		Privacy:       string(optional.Or(input.Privacy, api.GroupPrivacyInviteOnly)),
		InviteCode:    generateInviteCode(),
		CreatedBy:     userID,
		CreatedAt:     s.clock.Now(),
	}
	return db.RunInTxWithResult(ctx, s.store, func(tx *db.Tx) (api.Group, error) {
		if err := insertGroup(ctx, tx, params); err != nil {
			return api.Group{}, err
		}
		return s.loadGroup(ctx, tx.Queries, userID, params.ID)
	})
}

func insertGroup(ctx context.Context, tx *db.Tx, params db.CreateGroupParams) error {
	if err := upload.RequireOwnPhoto(ctx, tx.Queries, params.CreatedBy, params.PhotoUploadID); err != nil {
		return err
	}
	insertedCount, err := tx.CreateGroup(ctx, params)
	if err != nil {
		return fmt.Errorf("create group %s: %w", params.ID, err)
	}
	if insertedCount == 0 {
		return reviseGroup(ctx, tx, params)
	}
	threadParams := db.CreateGroupWideThreadParams{GroupID: params.ID, CreatedAt: params.CreatedAt}
	if err := tx.CreateGroupWideThread(ctx, threadParams); err != nil {
		return fmt.Errorf("create thread of group %s: %w", params.ID, err)
	}
	target := household.Target{ID: uuid.New(), GroupID: params.ID, UserID: params.CreatedBy, Now: params.CreatedAt}
	if err := household.CreatePlaceholder(ctx, tx, target); err != nil {
		return err
	}
	return addMember(ctx, tx, target, api.RoleAdmin, api.MembershipStatusActive)
}

// reviseGroup stores params in the existing group params.ID, which the same user must have created and still administer.
func reviseGroup(ctx context.Context, tx *db.Tx, params db.CreateGroupParams) error {
	existing, err := membership.LockGroup(ctx, tx, params.ID)
	if err != nil {
		return err
	}
	if !optional.Is(existing.CreatedBy, params.CreatedBy) {
		return apperror.ErrIDConflict
	}
	if _, err := membership.RequireAdmin(ctx, tx.Queries, params.CreatedBy, params.ID); err != nil {
		return err
	}
	err = tx.UpdateGroup(ctx, db.UpdateGroupParams{
		ID: params.ID, Name: params.Name, Description: params.Description, Privacy: params.Privacy, PhotoUploadID: params.PhotoUploadID,
	})
	if err != nil {
		return fmt.Errorf("update group %s: %w", params.ID, err)
	}
	return realtime.Publish(tx, realtime.Change{Type: api.RealtimeEventTypeGroupChanged, GroupID: params.ID})
}

// addMember makes target's user a member of its group and household.
func addMember(ctx context.Context, tx *db.Tx, target household.Target, role api.Role, status api.MembershipStatus) error {
	err := tx.UpsertMembership(ctx, db.UpsertMembershipParams{
		GroupID:     target.GroupID,
		UserID:      target.UserID,
		HouseholdID: target.ID,
		Role:        string(role),
		Status:      string(status),
		JoinedAt:    target.Now,
	})
	if err != nil {
		return fmt.Errorf("add user %s to group %s: %w", target.UserID, target.GroupID, err)
	}
	return realtime.PublishMembershipChange(ctx, tx, target.UserID, target.GroupID)
}
