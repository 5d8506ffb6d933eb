package post

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
	"cubby/server/internal/optional"
)

// patchLink applies patch's eventId and signUpId. Setting one of them replaces a link of the other kind.
func (s *Service) patchLink(ctx context.Context, tx *db.Tx, author db.PostViewer, patch api.PostPatch) error {
	eventID, signUpID := optional.Patch(patch.EventID, nil), optional.Patch(patch.SignUpID, nil)
	if eventID == nil && signUpID == nil {
		eventID, signUpID = optional.Patch(patch.EventID, author.EventID), optional.Patch(patch.SignUpID, author.SignUpID)
	}
	return s.setLink(ctx, tx, author, eventID, signUpID)
}

// setLink links author's post to eventID or signUpID, or to neither. An unchanged link is valid even if it has expired.
func (s *Service) setLink(ctx context.Context, tx *db.Tx, author db.PostViewer, eventID, signUpID *uuid.UUID) error {
	var err error
	switch {
	case optional.Equal(eventID, author.EventID) && optional.Equal(signUpID, author.SignUpID):
		return nil
	case eventID != nil && signUpID != nil:
		err = apperror.Invalid("signUpId", "eventId and signUpId are mutually exclusive")
	case eventID != nil:
		err = s.validateLinkTarget(ctx, tx, author, "eventId", *eventID, true)
	case signUpID != nil:
		err = s.validateLinkTarget(ctx, tx, author, "signUpId", *signUpID, false)
	}
	if err != nil {
		return err
	}
	params := db.SetPostLinkParams{ID: author.PostID, EventID: eventID, SignUpID: signUpID, Now: s.clock.Now()}
	if err := tx.SetPostLink(ctx, params); err != nil {
		return fmt.Errorf("set link of post %s: %w", author.PostID, err)
	}
	return nil
}

// validateLinkTarget requires an event or sign-up of the post's group that author may see and that has not ended.
func (s *Service) validateLinkTarget(ctx context.Context, tx *db.Tx, author db.PostViewer, field string, targetID uuid.UUID, isEvent bool) error {
	end, err := tx.GetLinkTargetEnd(ctx, db.GetLinkTargetEndParams{ID: targetID, IsEvent: isEvent, GroupID: author.GroupID, UserID: author.UserID})
	if db.IsNotFound(err) {
		return apperror.NotFound(field).WithField(field)
	}
	if err != nil {
		return fmt.Errorf("get link target %s: %w", targetID, err)
	}
	if !end.After(s.clock.Now()) {
		return apperror.Conflict(api.ErrorCodeEventEnded, field+" has ended, so the post would not appear in the feed").WithField(field)
	}
	return nil
}

func loadLinks(ctx context.Context, queries *db.Queries, posts postIndex) error {
	if len(posts) == 0 {
		return nil
	}
	rows, err := queries.ListPostLinks(ctx, slices.Collect(maps.Keys(posts)))
	if err != nil {
		return fmt.Errorf("list post links: %w", err)
	}
	for _, row := range rows {
		post := posts[row.PostID]
		post.ExpiresAt = &row.ExpiresAt
		if row.DeletedAt == nil {
			post.Link = convertLink(row)
		}
	}
	return nil
}

func convertLink(row db.PostLink) *api.PostLink {
	link := api.PostLink{EventID: row.EventID, SignUpID: row.SignUpID, Title: row.Title, Start: row.StartAt}
	if row.Date != nil {
		link.Date = &types.Date{Time: *row.Date}
	}
	return &link
}
