package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"cubby/server/api"
)

// Content is one resource of each kind in a group, for tests that cover every domain.
type Content struct {
	Event     api.Event
	SignUp    api.SignUp
	Photo     api.Upload
	Post      api.Post
	Comment   api.Comment
	Thread    api.Thread
	MessageID uuid.UUID
}

// CreateContent makes author create an event series, a sign-up series, a post with a photo and a poll, a comment,
// a thread and a message. author also replies Going, claims the slot and votes. The dates follow StartTime.
func (g *Group) CreateContent(t testing.TB, author *Member) Content {
	t.Helper()
	content := Content{Photo: author.UploadPhoto(t), MessageID: uuid.New()}
	content.Event = Decode[api.EventList](t, author.Post(t, g.Path("/events"), RawJSON(`{
		"title": "Practice", "type": "practice", "start": "2027-03-02T22:30:00Z", "timeZone": "America/New_York",
		"repeat": {"weekdays": [2], "until": "2027-03-09"}}`))).Items[0]
	content.SignUp = Decode[api.SignUpList](t, author.Post(t, g.Path("/signups"), RawJSON(`{
		"title": "Snacks", "eventDate": "2027-03-02", "timeZone": "America/New_York",
		"slots": [{"label": "Fruit", "capacity": 5}], "repeat": {"weekdays": [2], "until": "2027-03-09"}}`))).Items[0]
	content.Post = Decode[api.Post](t, author.Post(t, g.Path("/posts"), api.PostInput{
		Text:      "Which jersey?",
		UploadIDs: &[]uuid.UUID{content.Photo.ID},
		Poll:      &api.PollInput{Options: []string{"Blue", "Gold"}},
	}))
	postPath := "/posts/" + content.Post.ID.String()
	content.Comment = Decode[api.Comment](t, author.Post(t, postPath+"/comments", api.CommentInput{Text: "Vote by Friday"}))
	content.Thread = Decode[api.Thread](t, author.Post(t, g.Path("/threads"), api.ThreadInput{Title: "Carpool"}))

	messagePath := "/threads/" + content.Thread.ID.String() + "/messages/" + content.MessageID.String()
	vote := api.VoteInput{OptionIDs: []uuid.UUID{content.Post.Poll.Options[0].ID}}
	RequireStatus(t, author.Put(t, messagePath, api.MessageInput{Text: "Two seats free"}), http.StatusOK)
	RequireStatus(t, author.Put(t, postPath+"/vote", vote), http.StatusOK)
	RequireStatus(
		t,
		author.Put(t, "/events/"+content.Event.ID.String()+"/rsvp", api.RsvpInput{Answer: api.RsvpAnswerGoing}),
		http.StatusOK,
	)
	RequireStatus(t, author.Put(t, "/slots/"+content.SignUp.Slots[0].ID.String()+"/claim", api.ClaimInput{}), http.StatusOK)
	return content
}
