package feed_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

// createPrivatePost returns a post that is linked to an event for the admin's household only.
func createPrivatePost(t *testing.T, group *apitest.Group) api.Post {
	t.Helper()
	input := buildEventInput(group, "Dentist", day)
	input.InvitedHouseholdIDs = &[]uuid.UUID{group.Admin.HouseholdID}
	uploadID := group.Admin.CreateUpload(t, "Referral.txt", []byte("referral")).ID
	return createPost(t, group, api.PostInput{EventID: new(group.CreateEvent(t, input).ID), UploadIDs: &[]uuid.UUID{uploadID}})
}

func TestLinkedPostFollowsItsEvent(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := createEventAt(t, group, "Game", day)
	post := createPost(t, group, api.PostInput{Text: "Wear blue", EventID: &event.ID})
	start, end := event.Start.Add(day), event.End.Add(day)

	group.Admin.UpdateEvent(t, event, api.EventPatch{Start: &start, End: &end})

	actual := group.Admin.GetPost(t, post)
	require.Equal(t, &api.PostLink{EventID: &event.ID, Title: "Game", Start: start}, actual.Link)
	require.Equal(t, &end, actual.ExpiresAt)
}

func TestPinnedLinkedPostLeavesFeedWithItsEvent(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := createEventAt(t, group, "Game", day)
	createPost(t, group, api.PostInput{Text: "Wear blue", EventID: &event.ID, Pinned: new(true)})
	require.Equal(t, []string{"pinned: Wear blue", "upcoming: Game"}, listAllLabels(t, group))

	group.Server.Clock.Set(event.End)

	require.Empty(t, listAllLabels(t, group))
}

func TestExpiredPinsDoNotCountTowardLimit(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := createEventAt(t, group, "Game", day)
	for range 20 {
		createPost(t, group, api.PostInput{Text: "Wear blue", EventID: &event.ID, Pinned: new(true)})
	}
	group.Server.Clock.Set(event.End)

	createPost(t, group, api.PostInput{Text: "Parking", Pinned: new(true)})

	require.Equal(t, []string{"pinned: Parking"}, listAllLabels(t, group))
}

func TestLinkedPostLeavesFeedWhenItsEventIsDeleted(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := createEventAt(t, group, "Game", day)
	post := createPost(t, group, api.PostInput{Text: "Wear blue", EventID: &event.ID})

	group.Admin.DeleteEvent(t, event)

	require.Empty(t, listAllLabels(t, group))
	require.Nil(t, group.Admin.GetPost(t, post).Link)
}

func TestLinkedPostIsHiddenFromMembersWhoCannotSeeItsEvent(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	socket := member.OpenSocket(t)

	post := createPrivatePost(t, group)

	require.Empty(t, member.GetFeed(t, group).Items)
	require.Empty(t, member.ListNotificationKinds(t))
	require.Empty(t, socket.DrainEvents(t))
	apitest.RequireStatus(t, member.Get(t, apitest.FormatPostPath(post, "")), http.StatusNotFound)
	apitest.RequireStatus(t, member.Get(t, post.Attachments[0].URL), http.StatusNotFound)
}

func TestPostCannotLinkToHiddenEventOrToAnotherGroup(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	otherGroup := member.CreateGroup(t, api.GroupInput{Name: "Room 12"})

	for _, eventID := range []uuid.UUID{*createPrivatePost(t, group).Link.EventID, createEventAt(t, otherGroup, "Trip", day).ID} {
		response := member.Post(t, group.Path("/posts"), api.PostInput{Text: "About this", EventID: &eventID})

		apitest.RequireErrorCode(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestPostCannotLinkToEndedEvent(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := createEventAt(t, group, "Game", day)
	group.Server.Clock.Set(event.End)

	response := group.Admin.Post(t, group.Path("/posts"), api.PostInput{Text: "We won", EventID: &event.ID})

	apitest.RequireErrorCode(t, response, http.StatusConflict, api.ErrorCodeEventEnded)
}

func TestPatchReplacesEventLinkWithSignUpLink(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	post := createPost(t, group, api.PostInput{Text: "No nuts", EventID: new(createEventAt(t, group, "Game", day).ID)})
	signUp := createSignUpAt(t, group, day)

	response := group.Admin.Patch(t, apitest.FormatPostPath(post, ""), map[string]any{"signUpId": signUp.ID})

	expected := api.PostLink{SignUpID: &signUp.ID, Title: "Snacks", Start: signUp.Start, Date: &signUp.EventDate}
	require.Equal(t, &expected, apitest.Decode[api.Post](t, response).Link)
}

func TestPatchWithNullRemovesLink(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	post := createPost(t, group, api.PostInput{Text: "Wear blue", EventID: new(createEventAt(t, group, "Game", day).ID)})

	group.Admin.Patch(t, apitest.FormatPostPath(post, ""), map[string]any{"eventId": nil})

	require.Equal(t, []string{"recent: Wear blue", "upcoming: Game"}, listAllLabels(t, group))
}

func TestPostLinkedToSignUpHasTheViewersOfItsEvent(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	invitee, otherMember := group.CreateMember(t), group.CreateMember(t)
	eventInput, signUpInput := apitest.NewEventInput(), apitest.NewSignUpInput()
	eventInput.InvitedHouseholdIDs = apitest.ListHouseholdIDs(invitee)
	signUpInput.EventID, signUpInput.EventDate = new(group.CreateEvent(t, eventInput).ID), nil

	post := createPost(t, group, api.PostInput{Text: "No nuts", SignUpID: &group.CreateSignUps(t, signUpInput)[0].ID})

	apitest.RequireStatus(t, invitee.Get(t, apitest.FormatPostPath(post, "")), http.StatusOK)
	apitest.RequireStatus(t, otherMember.Get(t, apitest.FormatPostPath(post, "")), http.StatusNotFound)
}
