package feed_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

const day = 24 * time.Hour

// buildEventInput describes a one-hour event that starts at offset from the server's current time.
func buildEventInput(group *apitest.Group, title string, offset time.Duration) api.EventInput {
	return api.EventInput{Title: title, Type: api.EventTypeGame, Start: group.Server.Clock.Now().Add(offset), TimeZone: apitest.TimeZone}
}

func createEventAt(t testing.TB, group *apitest.Group, title string, offset time.Duration) api.Event {
	t.Helper()
	return group.CreateEvent(t, buildEventInput(group, title, offset))
}

// createSignUpAt creates a sign-up called "Snacks" on the date at offset from the server's current time.
func createSignUpAt(t testing.TB, group *apitest.Group, offset time.Duration) api.SignUp {
	t.Helper()
	input := apitest.NewSignUpInput()
	input.EventDate = &types.Date{Time: group.Server.Clock.Now().Add(offset)}
	return group.CreateSignUps(t, input)[0]
}

// createPost advances the clock, so that posts have distinct creation times.
func createPost(t testing.TB, group *apitest.Group, input api.PostInput) api.Post {
	t.Helper()
	group.Server.Clock.Advance(time.Second)
	return group.Admin.CreatePost(t, group, input)
}

// listLabels returns "section: title" for each item of feed. A post's title is its text.
func listLabels(feed api.Feed) []string {
	var labels []string
	for _, item := range feed.Items {
		var title string
		switch {
		case item.Post != nil:
			title = item.Post.Text
		case item.Event != nil:
			title = item.Event.Title
		default:
			title = item.SignUp.Title
		}
		labels = append(labels, string(item.Section)+": "+title)
	}
	return labels
}

// listAllLabels follows the feed's cursors to its end.
func listAllLabels(t *testing.T, group *apitest.Group) []string {
	t.Helper()
	page := group.Admin.GetFeed(t, group)
	labels := listLabels(page)
	for page.NextCursor != nil {
		page = apitest.Decode[api.Feed](t, group.Admin.Get(t, group.Path("/feed?cursor="+*page.NextCursor)))
		labels = append(labels, listLabels(page)...)
	}
	return labels
}

// createOneOfEachItem adds an event, a sign-up, and a linked post that has an attachment, a poll and a comment.
func createOneOfEachItem(t testing.TB, group *apitest.Group) {
	t.Helper()
	createSignUpAt(t, group, day)
	post := createPost(t, group, api.PostInput{
		EventID:   new(createEventAt(t, group, "Game", day).ID),
		UploadIDs: &[]uuid.UUID{group.Admin.CreatePhotoUpload(t)},
		Poll:      &api.PollInput{Options: []string{"Yes", "No"}},
	})
	group.Admin.CreateComment(t, post, "Vote today")
}
