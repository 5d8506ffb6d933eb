package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"cubby/server/api"
)

// CreatePost adds a post by u to group.
func (u *User) CreatePost(t testing.TB, group *Group, input api.PostInput) api.Post {
	t.Helper()
	return Decode[api.Post](t, u.Post(t, group.Path("/posts"), input))
}

// GetPost returns post as u now sees it.
func (u *User) GetPost(t testing.TB, post api.Post) api.Post {
	t.Helper()
	return Decode[api.Post](t, u.Get(t, FormatPostPath(post, "")))
}

// CreateComment adds a comment by u to post.
func (u *User) CreateComment(t testing.TB, post api.Post, text string) api.Comment {
	t.Helper()
	return Decode[api.Comment](t, u.Post(t, FormatPostPath(post, "/comments"), api.CommentInput{Text: text}))
}

// ListComments returns the first page of post's comments.
func (u *User) ListComments(t testing.TB, post api.Post) api.CommentList {
	t.Helper()
	return Decode[api.CommentList](t, u.Get(t, FormatPostPath(post, "/comments")))
}

// GetFeed returns the first page of group's feed.
func (u *User) GetFeed(t testing.TB, group *Group) api.Feed {
	t.Helper()
	return Decode[api.Feed](t, u.Get(t, group.Path("/feed")))
}

// BlockUser makes u block the user blockedUserID.
func (u *User) BlockUser(t testing.TB, blockedUserID uuid.UUID) {
	t.Helper()
	RequireStatus(t, u.Put(t, "/me/blocks/"+blockedUserID.String(), nil), http.StatusNoContent)
}

// FormatPostPath returns the path of post followed by suffix, such as "/comments".
func FormatPostPath(post api.Post, suffix string) string {
	return "/posts/" + post.ID.String() + suffix
}
