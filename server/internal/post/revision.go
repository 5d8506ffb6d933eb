package post

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
	"cubby/server/internal/membership"
	"cubby/server/internal/optional"
)

// revisePost gives the existing post input.ID the values of input. Comments stay, and so do the votes of an unchanged poll.
func (s *Service) revisePost(ctx context.Context, tx *db.Tx, userID, groupID uuid.UUID, input api.PostInput) (api.Post, error) {
	author, err := lockPost(ctx, tx, userID, *input.ID)
	if err != nil && !errors.Is(err, errPostNotFound) {
		return api.Post{}, err
	}
	if err != nil || author.GroupID != groupID || !optional.Is(author.AuthorID, userID) {
		return api.Post{}, apperror.ErrIDConflict
	}
	stored, err := loadPost(ctx, tx.Queries, userID, author.PostID)
	if err != nil {
		return api.Post{}, err
	}
	if err := s.reviseContent(ctx, tx, author, stored, input); err != nil {
		return api.Post{}, err
	}
	if err := s.setLink(ctx, tx, author, input.EventID, input.SignUpID); err != nil {
		return api.Post{}, err
	}
	if err := revisePoll(ctx, tx, stored, input.Poll); err != nil {
		return api.Post{}, err
	}
	// An author who is no admin cannot have pinned the post, so its pin stays.
	if isPinned := optional.Or(input.Pinned, false); isPinned != stored.Pinned && (isPinned || membership.IsAdmin(author.Role)) {
		if err := s.setPinned(ctx, tx, author, isPinned); err != nil {
			return api.Post{}, err
		}
	}
	return finishEdit(ctx, tx, userID, author.PostID)
}

// reviseContent stores the text and attachments of input, and marks the post as edited, if they differ from stored.
func (s *Service) reviseContent(ctx context.Context, tx *db.Tx, author db.PostViewer, stored api.Post, input api.PostInput) error {
	text, uploadIDs, linkURLs := strings.TrimSpace(input.Text), optional.Or(input.UploadIDs, nil), optional.Or(input.Links, nil)
	storedUploadIDs, storedLinkURLs := splitAttachments(stored.Attachments)
	if text == stored.Text && slices.Equal(uploadIDs, storedUploadIDs) && slices.EqualFunc(linkURLs, storedLinkURLs, isStoredAs) {
		return nil
	}
	if err := tx.SetPostText(ctx, db.SetPostTextParams{ID: stored.ID, Text: text, EditedAt: s.clock.Now()}); err != nil {
		return fmt.Errorf("set text of post %s: %w", stored.ID, err)
	}
	return setAttachments(ctx, tx, author, &uploadIDs, &linkURLs)
}

func revisePoll(ctx context.Context, tx *db.Tx, stored api.Post, input *api.PollInput) error {
	hasLabel := func(label string, option api.PollOption) bool { return isStoredAs(label, option.Label) }
	if input != nil && stored.Poll != nil && input.Multi == stored.Poll.Multi && slices.EqualFunc(input.Options, stored.Poll.Options, hasLabel) {
		return nil
	}
	if err := tx.DeletePoll(ctx, stored.ID); err != nil {
		return fmt.Errorf("delete poll of post %s: %w", stored.ID, err)
	}
	return createPoll(ctx, tx, stored.ID, input)
}

func splitAttachments(attachments []api.Attachment) (uploadIDs []uuid.UUID, linkURLs []string) {
	for _, attachment := range attachments {
		if attachment.UploadID != nil {
			uploadIDs = append(uploadIDs, *attachment.UploadID)
		} else {
			linkURLs = append(linkURLs, attachment.URL)
		}
	}
	return uploadIDs, linkURLs
}

func isStoredAs(inputText, storedText string) bool {
	return strings.TrimSpace(inputText) == storedText
}
