package post

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/segmentio/encoding/json"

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

// linkRow is the link column of ListPostDetails, a row of post_links.
type linkRow struct {
	EventID   *uuid.UUID  `json:"event_id"`
	SignUpID  *uuid.UUID  `json:"sign_up_id"`
	Title     string      `json:"title"`
	StartAt   time.Time   `json:"start_at"`
	Date      *types.Date `json:"date"`
	DeletedAt *time.Time  `json:"deleted_at"`
	ExpiresAt time.Time   `json:"expires_at"`
}

func decodeLink(encoded []byte, post *api.Post) error {
	if encoded == nil {
		return nil
	}
	var row linkRow
	if err := json.Unmarshal(encoded, &row); err != nil {
		return err
	}
	post.ExpiresAt = &row.ExpiresAt
	if row.DeletedAt == nil {
		post.Link = &api.PostLink{EventID: row.EventID, SignUpID: row.SignUpID, Title: row.Title, Start: row.StartAt, Date: row.Date}
	}
	return nil
}
