package safety

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
)

// BlockUser hides blockedUserID's posts, comments and messages from userID in every group.
// blockedUserID must be someone that userID has met in a group. Repeating the call has no effect.
func (s *Service) BlockUser(ctx context.Context, userID, blockedUserID uuid.UUID) error {
	if userID == blockedUserID {
		return apperror.Invalid("userId", "userId is the caller")
	}
	canBlock, err := s.store.CanBlockUser(ctx, db.CanBlockUserParams{UserID: userID, BlockedUserID: blockedUserID})
	if err != nil {
		return fmt.Errorf("find a group shared with user %s: %w", blockedUserID, err)
	}
	if !canBlock {
		return apperror.NotFound("user")
	}
	if err := s.store.CreateBlock(ctx, db.CreateBlockParams{UserID: userID, BlockedUserID: blockedUserID, CreatedAt: s.clock.Now()}); err != nil {
		return fmt.Errorf("block user %s: %w", blockedUserID, err)
	}
	return nil
}

// UnblockUser removes userID's block of blockedUserID, if there is one.
func (s *Service) UnblockUser(ctx context.Context, userID, blockedUserID uuid.UUID) error {
	if err := s.store.DeleteBlock(ctx, db.DeleteBlockParams{UserID: userID, BlockedUserID: blockedUserID}); err != nil {
		return fmt.Errorf("unblock user %s: %w", blockedUserID, err)
	}
	return nil
}

// ListBlockedUsers returns a page of the users that userID has blocked, most recent first.
func (s *Service) ListBlockedUsers(ctx context.Context, userID uuid.UUID, encodedCursor *string) (api.PersonList, error) {
	cursor, err := db.ParseCursor(encodedCursor, db.DescendingStart)
	if err != nil {
		return api.PersonList{}, err
	}
	rows, err := s.store.ListBlockedUsers(ctx, db.ListBlockedUsersParams{
		UserID: userID, CursorTime: cursor.Time, CursorID: cursor.ID, RowLimit: pageSize + 1,
	})
	if err != nil {
		return api.PersonList{}, fmt.Errorf("list blocked users: %w", err)
	}

	rows, nextCursor := db.TrimPage(rows, pageSize, func(row db.ListBlockedUsersRow) db.Cursor {
		return db.Cursor{Time: row.CreatedAt, ID: row.ID}
	})
	people := make([]api.Person, len(rows))
	for index, row := range rows {
		people[index] = api.NewPerson(row.ID, row.DisplayName, row.PhotoUploadID)
	}
	return api.PersonList{Items: people, NextCursor: nextCursor}, nil
}
