package apitest

import (
	"testing"

	"github.com/google/uuid"

	"cubby/server/api"
)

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

// FormatThreadPath returns the path of thread followed by suffix, such as "/messages".
func FormatThreadPath(thread api.Thread, suffix string) string {
	return "/threads/" + thread.ID.String() + suffix
}

// FormatMessagePath returns the path of messageID in thread.
func FormatMessagePath(thread api.Thread, messageID uuid.UUID) string {
	return FormatThreadPath(thread, "/messages/"+messageID.String())
}
