package apitest

import (
	"bytes"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
)

// SendUpload posts content to /uploads under name.
func (u *User) SendUpload(t testing.TB, name string, content []byte) *Response {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	require.NoError(t, form.WriteField("name", name))
	part, err := form.CreateFormFile("file", "blob")
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	request := u.NewRequest(t, http.MethodPost, "/uploads", &body)
	request.Header.Set("Content-Type", form.FormDataContentType())
	return u.Do(t, request)
}

// CreateUpload is SendUpload for content that the server accepts.
func (u *User) CreateUpload(t testing.TB, name string, content []byte) api.Upload {
	t.Helper()
	return Decode[api.Upload](t, u.SendUpload(t, name, content))
}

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

// GetGroupWideThread returns the group-wide thread of group as u now sees it.
func (u *User) GetGroupWideThread(t testing.TB, group *Group) api.Thread {
	t.Helper()
	return Decode[api.ThreadList](t, u.Get(t, group.Path("/threads"))).Items[0]
}

// SendMessage adds a message by u to thread.
func (u *User) SendMessage(t testing.TB, thread api.Thread, text string) api.Message {
	t.Helper()
	return Decode[api.Message](t, u.Put(t, FormatMessagePath(thread, uuid.New()), api.MessageInput{Text: text}))
}

// ListMessages returns the first page of thread's messages.
func (u *User) ListMessages(t testing.TB, thread api.Thread) api.MessageList {
	t.Helper()
	return Decode[api.MessageList](t, u.Get(t, FormatThreadPath(thread, "/messages")))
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

// FormatThreadPath returns the path of thread followed by suffix, such as "/messages".
func FormatThreadPath(thread api.Thread, suffix string) string {
	return "/threads/" + thread.ID.String() + suffix
}

// FormatMessagePath returns the path of messageID in thread.
func FormatMessagePath(thread api.Thread, messageID uuid.UUID) string {
	return FormatThreadPath(thread, "/messages/"+messageID.String())
}
