package post

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/db"
	"cubby/server/internal/membership"
	"cubby/server/internal/optional"
)

// LoadPosts returns those of postIDs that userID may see, in no particular order, with one statement.
func LoadPosts(ctx context.Context, queries *db.Queries, userID uuid.UUID, postIDs []uuid.UUID) ([]api.Post, error) {
	if len(postIDs) == 0 {
		return nil, nil
	}
	rows, err := queries.ListPostDetails(ctx, db.ListPostDetailsParams{PostIDs: postIDs, UserID: userID})
	if err != nil {
		return nil, fmt.Errorf("list posts: %w", err)
	}
	posts := make([]api.Post, len(rows))
	for index, row := range rows {
		posts[index] = convertPost(row, userID)
		post := &posts[index]
		if err := errors.Join(decodeAttachments(row.Attachments, post), decodePoll(row.Poll, post), decodeLink(row.Link, post)); err != nil {
			return nil, fmt.Errorf("decode post %s: %w", row.PostID, err)
		}
	}
	return posts, nil
}

func loadPost(ctx context.Context, queries *db.Queries, userID, postID uuid.UUID) (api.Post, error) {
	posts, err := LoadPosts(ctx, queries, userID, []uuid.UUID{postID})
	if err != nil {
		return api.Post{}, err
	}
	if len(posts) == 0 {
		return api.Post{}, errPostNotFound
	}
	return posts[0], nil
}

func convertPost(row db.ListPostDetailsRow, userID uuid.UUID) api.Post {
	return api.Post{
		ID:           row.PostID,
		GroupID:      row.GroupID,
		Author:       api.NewOptionalPerson(row.AuthorID, row.AuthorName, row.AuthorPhotoUploadID),
		Text:         row.Text,
		Pinned:       row.Pinned,
		CommentCount: row.CommentCount,
		CreatedAt:    row.CreatedAt,
		EditedAt:     row.EditedAt,
		CanEdit:      optional.Is(row.AuthorID, userID),
		CanDelete:    membership.IsAuthorOrAdmin(userID, row.Role, row.AuthorID),
	}
}
