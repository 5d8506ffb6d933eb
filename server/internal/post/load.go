package post

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/db"
	"cubby/server/internal/membership"
	"cubby/server/internal/optional"
)

// Content is the part of a post that is the same for all its viewers.
type Content struct {
	// Post lacks the fields that BuildPost sets.
	Post api.Post
	// CommenterIDs has the author of each comment, or uuid.Nil for a deleted account.
	CommenterIDs []uuid.UUID
	Poll         *pollContent
}

// Viewer is what the rest of a post depends on.
type Viewer struct {
	UserID         uuid.UUID
	Role           string
	BlockedUserIDs []uuid.UUID
}

// BuildPost returns the post as viewer sees it.
func (c Content) BuildPost(viewer Viewer) api.Post {
	var authorID *uuid.UUID
	if c.Post.Author != nil {
		authorID = &c.Post.Author.ID
	}
	post := c.Post
	post.CanEdit = optional.Is(authorID, viewer.UserID)
	post.CanDelete = membership.IsAuthorOrAdmin(viewer.UserID, viewer.Role, authorID)
	for _, commenterID := range c.CommenterIDs {
		if !slices.Contains(viewer.BlockedUserIDs, commenterID) {
			post.CommentCount++
		}
	}
	if c.Poll != nil {
		post.Poll = c.Poll.buildPoll(viewer.UserID)
	}
	return post
}

// LoadContents returns the contents of those of postIDs that userID may see, by id, with one statement.
func LoadContents(ctx context.Context, queries *db.Queries, userID uuid.UUID, postIDs []uuid.UUID) (map[uuid.UUID]Content, error) {
	rows, err := queries.ListPostDetails(ctx, db.ListPostDetailsParams{PostIDs: postIDs, UserID: userID})
	if err != nil {
		return nil, fmt.Errorf("load %d posts: %w", len(postIDs), err)
	}
	contents := make(map[uuid.UUID]Content, len(rows))
	for _, row := range rows {
		if contents[row.PostID], err = decodeContent(row); err != nil {
			return nil, err
		}
	}
	return contents, nil
}

func loadPost(ctx context.Context, queries *db.Queries, userID, postID uuid.UUID) (api.Post, error) {
	rows, err := queries.ListPostDetails(ctx, db.ListPostDetailsParams{PostIDs: []uuid.UUID{postID}, UserID: userID})
	if err != nil {
		return api.Post{}, fmt.Errorf("load post %s: %w", postID, err)
	}
	if len(rows) == 0 {
		return api.Post{}, errPostNotFound
	}
	content, err := decodeContent(rows[0])
	return content.BuildPost(Viewer{UserID: userID, Role: rows[0].Role, BlockedUserIDs: rows[0].BlockedUserIDs}), err
}

func decodeContent(row db.ListPostDetailsRow) (Content, error) {
	content := Content{
		Post: api.Post{
			ID:        row.PostID,
			GroupID:   row.GroupID,
			Author:    api.NewOptionalPerson(row.AuthorID, row.AuthorName, row.AuthorPhotoUploadID),
			Text:      row.Text,
			Pinned:    row.Pinned,
			CreatedAt: row.CreatedAt,
			EditedAt:  row.EditedAt,
		},
		CommenterIDs: row.CommenterIDs,
	}
	err := errors.Join(decodeAttachments(row.Attachments, &content.Post), decodeLink(row.Link, &content.Post), decodePoll(row.Poll, &content))
	if err != nil {
		return Content{}, fmt.Errorf("decode post %s: %w", row.PostID, err)
	}
	return content, nil
}
