// Package group manages groups, their invites and their members.
package group

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/clock"
	"cubby/server/internal/db"
	"cubby/server/internal/membership"
	"cubby/server/internal/notification"
)

const pageSize = 200

// Service implements the group operations.
type Service struct {
	store         *db.Store
	clock         clock.Clock
	notifier      *notification.Notifier
	inviteBaseURL string
}

// NewService returns a Service whose invite links start with inviteBaseURL.
func NewService(store *db.Store, clock clock.Clock, notifier *notification.Notifier, inviteBaseURL string) *Service {
	return &Service{store: store, clock: clock, notifier: notifier, inviteBaseURL: inviteBaseURL}
}

// ListGroups returns a page of userID's active and pending groups, oldest membership first.
func (s *Service) ListGroups(ctx context.Context, userID uuid.UUID, params api.ListGroupsParams) (api.GroupList, error) {
	cursor, err := db.ParseCursor(params.Cursor, db.AscendingStart)
	if err != nil {
		return api.GroupList{}, err
	}
	rows, err := s.store.ListUserGroups(ctx, db.ListUserGroupsParams{
		UserID: userID, CursorTime: cursor.Time, CursorID: cursor.ID, RowLimit: pageSize + 1,
	})
	if err != nil {
		return api.GroupList{}, fmt.Errorf("list groups of user %s: %w", userID, err)
	}
	rows, nextCursor := db.TrimPage(rows, pageSize, func(row db.ListUserGroupsRow) db.Cursor {
		return db.Cursor{Time: row.JoinedAt, ID: row.Group.ID}
	})

	items := make([]api.Group, len(rows))
	for index, row := range rows {
		items[index] = s.buildGroup(row)
	}
	return api.GroupList{Items: items, NextCursor: nextCursor}, nil
}

// GetGroup returns groupID to an active or pending member.
func (s *Service) GetGroup(ctx context.Context, userID, groupID uuid.UUID) (api.Group, error) {
	return s.loadGroup(ctx, s.store.Queries, userID, groupID)
}

func (s *Service) loadGroup(ctx context.Context, queries *db.Queries, userID, groupID uuid.UUID) (api.Group, error) {
	rows, err := queries.ListUserGroups(ctx, db.ListUserGroupsParams{UserID: userID, GroupID: &groupID, RowLimit: 1})
	if err != nil {
		return api.Group{}, fmt.Errorf("get group %s: %w", groupID, err)
	}
	if len(rows) == 0 {
		return api.Group{}, membership.ErrGroupNotFound
	}
	return s.buildGroup(rows[0]), nil
}

func (s *Service) buildGroup(row db.ListUserGroupsRow) api.Group {
	group := api.Group{
		ID:                  row.Group.ID,
		Name:                row.Group.Name,
		Description:         row.Group.Description,
		PhotoURL:            api.FormatUploadURL(row.Group.PhotoUploadID),
		ThumbnailURL:        api.FormatThumbnailURL(row.Group.PhotoUploadID),
		Privacy:             api.GroupPrivacy(row.Group.Privacy),
		Role:                api.Role(row.Role),
		Status:              api.MembershipStatus(row.Status),
		HouseholdID:         row.HouseholdID,
		IsHouseholdComplete: row.IsHouseholdComplete,
		HouseholdCount:      row.HouseholdCount,
		MemberCount:         row.MemberCount,
		AdminCount:          row.AdminCount,
		PendingCount:        row.PendingCount,
		UnreadCount:         row.UnreadCount,
		CreatedAt:           row.Group.CreatedAt,
	}
	if membership.IsAdmin(row.Role) {
		group.InviteCode = &row.Group.InviteCode
		group.InviteURL = new(s.formatInviteURL(row.Group.InviteCode))
	}
	return group
}

// lockGroupAsAdmin locks groupID and requires userID to be one of its admins.
func lockGroupAsAdmin(ctx context.Context, tx *db.Tx, userID, groupID uuid.UUID) (db.Group, error) {
	group, err := membership.LockGroup(ctx, tx, groupID)
	if err != nil {
		return group, err
	}
	_, err = membership.RequireAdmin(ctx, tx.Queries, userID, groupID)
	return group, err
}
