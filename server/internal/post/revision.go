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
	// An author who is no admin cannot have pinned the post, so its pin stays.
	if isPinned := optional.Or(input.Pinned, false); isPinned != stored.Pinned && (isPinned || membership.IsAdmin(author.Role)) {
		if err := s.setPinned(ctx, tx, author, isPinned); err != nil {
			return api.Post{}, err
		}
	}
	return finishEdit(ctx, tx, userID, author.PostID)
}

// reviseContent stores the text, attachments and poll of input, and marks the post as edited, if they differ from stored.
func (s *Service) reviseContent(ctx context.Context, tx *db.Tx, author db.PostViewer, stored api.Post, input api.PostInput) error {
	text, uploadIDs, linkURLs := strings.TrimSpace(input.Text), optional.Or(input.UploadIDs, nil), optional.Or(input.Links, nil)
	storedUploadIDs, storedLinkURLs := splitAttachments(stored.Attachments)
	hasSameAttachments := slices.Equal(uploadIDs, storedUploadIDs) && slices.EqualFunc(linkURLs, storedLinkURLs, isStoredAs)
	hasSamePoll := isSamePoll(input.Poll, stored.Poll)
	if text == stored.Text && hasSameAttachments && hasSamePoll {
		return nil
	}
	if err := tx.SetPostText(ctx, db.SetPostTextParams{ID: stored.ID, Text: text, EditedAt: s.clock.Now()}); err != nil {
		return fmt.Errorf("set text of post %s: %w", stored.ID, err)
	}
	if err := setAttachments(ctx, tx, author, &uploadIDs, &linkURLs); err != nil || hasSamePoll {
		return err
	}
	if err := tx.DeletePoll(ctx, stored.ID); err != nil {
		return fmt.Errorf("delete poll of post %s: %w", stored.ID, err)
	}
	return createPoll(ctx, tx, stored.ID, input.Poll)
}

func isSamePoll(input *api.PollInput, stored *api.Poll) bool {
	if input == nil || stored == nil {
		return input == nil && stored == nil
	}
	hasLabel := func(label string, option api.PollOption) bool { return isStoredAs(label, option.Label) }
	return input.Multi == stored.Multi && slices.EqualFunc(input.Options, stored.Options, hasLabel)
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
