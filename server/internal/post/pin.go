package post

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
	"cubby/server/internal/membership"
)

const maxPinnedCount = 20

var errTooManyPinnedPosts = apperror.Conflict(api.ErrorCodeTooManyPinnedPosts,
	fmt.Sprintf("a group has %d pinned posts at most", maxPinnedCount)).WithField("pinned")

// SetPostPin pins or unpins postID. Only admins may do so.
func (s *Service) SetPostPin(ctx context.Context, userID, postID uuid.UUID, isPinned bool) (api.Post, error) {
	return db.RunInTxWithResult(ctx, s.store, func(tx *db.Tx) (api.Post, error) {
		viewer, err := getViewer(ctx, tx.Queries, userID, postID)
		if err != nil {
			return api.Post{}, err
		}
		if err := s.setPinned(ctx, tx, viewer, isPinned); err != nil {
			return api.Post{}, err
		}
		return finishEdit(ctx, tx, userID, postID)
	})
}

func (s *Service) setPinned(ctx context.Context, tx *db.Tx, viewer db.PostViewer, isPinned bool) error {
	if !membership.IsAdmin(viewer.Role) {
		return membership.ErrAdminRequired
	}
	// The group's row lock serializes concurrent pins, so that they cannot exceed maxPinnedCount together.
	if _, err := membership.LockGroup(ctx, tx, viewer.GroupID); err != nil {
		return err
	}
	if err := tx.SetPostPinned(ctx, db.SetPostPinnedParams{ID: viewer.PostID, Pinned: isPinned}); err != nil {
		return fmt.Errorf("set pin of post %s: %w", viewer.PostID, err)
	}
	pinnedCount, err := tx.CountPinnedPosts(ctx, db.CountPinnedPostsParams{GroupID: viewer.GroupID, Now: s.clock.Now()})
	if err != nil {
		return fmt.Errorf("count pinned posts of group %s: %w", viewer.GroupID, err)
	}
	if isPinned && pinnedCount > maxPinnedCount {
		return errTooManyPinnedPosts
	}
	return nil
}
