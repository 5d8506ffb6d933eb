package contentcache_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

// fixture is a group in which author has created content, and reader has not.
type fixture struct {
	apitest.Content
	group          *apitest.Group
	author, reader *apitest.Member
}

func createFixture(t *testing.T) fixture {
	t.Helper()
	group := apitest.NewGroup(t)
	author := group.CreateMember(t)
	return fixture{Content: group.CreateContent(t, author), group: group, author: author, reader: group.CreateMember(t)}
}

type cachedResponses struct {
	feed     api.Feed
	messages api.MessageList
}

func (f fixture) readResponses(t *testing.T, server *apitest.Server) cachedResponses {
	t.Helper()
	reader := f.reader.OnServer(server)
	return cachedResponses{feed: reader.GetFeed(t, f.group), messages: reader.ListMessages(t, f.Thread)}
}

// requireChangeIsServed fills the caches of one instance, and compares its next responses with those of a new instance.
func (f fixture) requireChangeIsServed(t *testing.T, sendChange func(*testing.T, fixture) *apitest.Response) {
	t.Helper()
	warmInstance := f.group.Server.StartInstance(t)
	before := f.readResponses(t, warmInstance)

	require.Less(t, sendChange(t, f).Status, http.StatusMultipleChoices)

	expected := f.readResponses(t, f.group.Server.StartInstance(t))
	require.NotEqual(t, expected, before, "the change does not affect the responses")
	require.Equal(t, expected, f.readResponses(t, warmInstance))
}

func renameAuthor(t *testing.T, f fixture) *apitest.Response {
	t.Helper()
	return f.author.Patch(t, "/me", api.UserPatch{DisplayName: new("Sam Rivera")})
}

func deleteAuthor(t *testing.T, f fixture) *apitest.Response {
	t.Helper()
	return f.author.Delete(t, "/me")
}

func TestChangeOnOneInstanceIsServedByAnother(t *testing.T) {
	t.Parallel()
	changes := map[string]func(*testing.T, fixture) *apitest.Response{
		"create post": func(t *testing.T, f fixture) *apitest.Response {
			t.Helper()
			return f.author.Post(t, f.group.Path("/posts"), api.PostInput{Text: "Field 2"})
		},
		"edit post": func(t *testing.T, f fixture) *apitest.Response {
			t.Helper()
			return f.author.Patch(t, apitest.FormatPostPath(f.Post, ""), api.PostPatch{Text: new("Which socks?")})
		},
		"remove attachment": func(t *testing.T, f fixture) *apitest.Response {
			t.Helper()
			return f.author.Patch(t, apitest.FormatPostPath(f.Post, ""), api.PostPatch{UploadIDs: &[]uuid.UUID{}})
		},
		"delete post": func(t *testing.T, f fixture) *apitest.Response {
			t.Helper()
			return f.author.Delete(t, apitest.FormatPostPath(f.Post, ""))
		},
		"vote": func(t *testing.T, f fixture) *apitest.Response {
			t.Helper()
			vote := api.VoteInput{OptionIDs: []uuid.UUID{f.Post.Poll.Options[1].ID}}
			return f.author.Put(t, apitest.FormatPostPath(f.Post, "/vote"), vote)
		},
		"delete comment": func(t *testing.T, f fixture) *apitest.Response {
			t.Helper()
			return f.author.Delete(t, "/comments/"+f.Comment.ID.String())
		},
		"create event": func(t *testing.T, f fixture) *apitest.Response {
			t.Helper()
			return f.author.Post(t, f.group.Path("/events"), apitest.NewEventInput())
		},
		"reply to event": func(t *testing.T, f fixture) *apitest.Response {
			t.Helper()
			return f.reader.Put(t, apitest.EventPath(f.Event, "/rsvp"), api.RsvpInput{Answer: api.RsvpAnswerNo})
		},
		"edit sign-up": func(t *testing.T, f fixture) *apitest.Response {
			t.Helper()
			return f.author.Patch(t, "/signups/"+f.SignUp.ID.String(), api.SignUpPatch{Title: new("Drinks"), Version: f.SignUp.Version})
		},
		"release claim": func(t *testing.T, f fixture) *apitest.Response {
			t.Helper()
			return f.author.Delete(t, "/slots/"+f.SignUp.Slots[0].ID.String()+"/claim")
		},
		"rename household": func(t *testing.T, f fixture) *apitest.Response {
			t.Helper()
			return f.author.Put(t, f.group.Path("/household"), api.HouseholdInput{Name: "Rivera"})
		},
		"set photo": func(t *testing.T, f fixture) *apitest.Response {
			t.Helper()
			return f.author.Patch(t, "/me", api.UserPatch{PhotoUploadID: nullable.NewNullableWithValue(f.author.CreatePhotoUpload(t))})
		},
		"block author": func(t *testing.T, f fixture) *apitest.Response {
			t.Helper()
			return f.reader.Put(t, "/me/blocks/"+f.author.ID.String(), nil)
		},
		"send message": func(t *testing.T, f fixture) *apitest.Response {
			t.Helper()
			return f.author.Put(t, apitest.FormatMessagePath(f.Thread, uuid.New()), api.MessageInput{Text: "One seat left"})
		},
		"delete message": func(t *testing.T, f fixture) *apitest.Response {
			t.Helper()
			return f.author.Delete(t, apitest.FormatMessagePath(f.Thread, f.MessageID))
		},
		"rename user":    renameAuthor,
		"delete account": deleteAuthor,
	}
	for name, sendChange := range changes {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			createFixture(t).requireChangeIsServed(t, sendChange)
		})
	}
}

func TestPollOfRepeatedCreateIsServed(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	input := api.PostInput{ID: new(uuid.New()), Text: "Jerseys", Poll: &api.PollInput{Options: []string{"White", "Blue"}}}
	f.author.CreatePost(t, f.group, input)

	input.Poll.Options = []string{"White", "Red"}

	f.requireChangeIsServed(t, func(t *testing.T, f fixture) *apitest.Response {
		t.Helper()
		return f.author.Post(t, f.group.Path("/posts"), input)
	})
}

func TestChangeToFormerMemberIsServed(t *testing.T) {
	t.Parallel()
	changes := map[string]func(*testing.T, fixture) *apitest.Response{"rename user": renameAuthor, "delete account": deleteAuthor}
	for name, sendChange := range changes {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := createFixture(t)
			// Without the post, only a message connects the author to the group.
			apitest.RequireStatus(t, f.author.Delete(t, apitest.FormatPostPath(f.Post, "")), http.StatusNoContent)
			apitest.RequireStatus(t, f.author.Delete(t, f.group.MemberPath(f.author)), http.StatusNoContent)

			f.requireChangeIsServed(t, sendChange)
		})
	}
}

func TestRsvpAndNewMessageKeepTheContentVersion(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	const query = "SELECT version FROM content_versions"
	expected := apitest.QueryColumn[uuid.UUID](t, f.group.Server, query)

	f.reader.SetRsvp(t, f.Event, api.RsvpAnswerGoing)
	f.reader.SendMessage(t, f.Thread, "On our way")

	require.Equal(t, expected, apitest.QueryColumn[uuid.UUID](t, f.group.Server, query))
}
