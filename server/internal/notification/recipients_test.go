package notification_test

import (
	"net/http"
	"testing"

	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

func TestNotificationIsHiddenFromMemberWhoNoLongerSeesItsPost(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := apitest.NewEventInput()
	input.InvitedHouseholdIDs = apitest.ListHouseholdIDs(group.CreateMember(t))
	event := group.CreateEvent(t, input)
	uninvited := group.CreateMember(t)
	post := group.Admin.CreatePost(t, group, api.PostInput{Text: "Party soon"})
	require.Len(t, uninvited.ListNotificationTexts(t), 1)

	patch := api.PostPatch{Text: new("The door code is 4821"), EventID: nullable.NewNullableWithValue(event.ID)}
	apitest.RequireStatus(t, group.Admin.Patch(t, apitest.FormatPostPath(post, ""), patch), http.StatusOK)

	require.Empty(t, uninvited.ListNotificationTexts(t))
}

func TestBlockHidesEarlierCommentNotification(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	author, commenter := group.CreateMember(t), group.CreateMember(t)
	commenter.CreateComment(t, author.CreatePost(t, group, api.PostInput{Text: "Parking"}), "Rude remark")
	require.Len(t, author.ListNotificationTexts(t), 1)

	author.BlockUser(t, commenter.ID)

	require.Empty(t, author.ListNotificationTexts(t))
}

func TestWriteSucceedsWhileOneOfItsRecipientsLeaves(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	leaver := group.CreateMember(t)
	sendEvent := func() *apitest.Response { return group.Admin.Post(t, group.Path("/events"), apitest.NewEventInput()) }

	response := group.Server.SendDuringTransaction(t, sendEvent, "DELETE FROM memberships WHERE user_id = $1", leaver.ID)

	apitest.RequireStatus(t, response, http.StatusCreated)
}
