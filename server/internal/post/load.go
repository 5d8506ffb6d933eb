package post

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/db"
	"cubby/server/internal/membership"
	"cubby/server/internal/optional"
)

// postIndex maps post ids to the posts that are being loaded.
type postIndex map[uuid.UUID]*api.Post

// LoadPosts returns those of postIDs that userID may see, in no particular order. It runs four statements at most.
func LoadPosts(ctx context.Context, queries *db.Queries, userID uuid.UUID, postIDs []uuid.UUID) ([]api.Post, error) {
	if len(postIDs) == 0 {
		return nil, nil
	}
	rows, err := queries.ListPostDetails(ctx, db.ListPostDetailsParams{PostIds: postIDs, UserID: userID})
	if err != nil {
		return nil, fmt.Errorf("list posts: %w", err)
	}

	posts := make([]api.Post, len(rows))
	all, linked, polls := postIndex{}, postIndex{}, pollIndex{}
	for index, row := range rows {
		posts[index] = convertPost(row, userID)
		all[row.PostID] = &posts[index]
		if row.IsLinked {
			linked[row.PostID] = &posts[index]
		}
		if row.PollID != nil {
			polls[*row.PollID] = posts[index].Poll
		}
	}
	if err := loadAttachments(ctx, queries, all); err != nil {
		return nil, err
	}
	if err := loadLinks(ctx, queries, linked); err != nil {
		return nil, err
	}
	return posts, loadPollOptions(ctx, queries, userID, polls)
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
	post := api.Post{
		ID:           row.PostID,
		GroupID:      row.GroupID,
		Author:       api.NewOptionalPerson(row.AuthorID, row.AuthorName, row.AuthorPhotoUploadID),
		Text:         row.Text,
		Pinned:       row.Pinned,
		Attachments:  []api.Attachment{},
		CommentCount: row.CommentCount,
		CreatedAt:    row.CreatedAt,
		EditedAt:     row.EditedAt,
		CanEdit:      optional.Is(row.AuthorID, userID),
		CanDelete:    membership.IsAuthorOrAdmin(userID, row.Role, row.AuthorID),
	}
	if row.PollID != nil {
		post.Poll = &api.Poll{ID: *row.PollID, Multi: *row.PollMulti, VoterCount: row.VoterCount}
	}
	return post
}
