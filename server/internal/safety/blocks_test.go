package safety_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

// createGroupWithBlock returns a group and a member whom its admin has blocked.
func createGroupWithBlock(t *testing.T) (*apitest.Group, *apitest.Member) {
	t.Helper()
	group := apitest.NewGroup(t)
	blocked := group.CreateMember(t)
	group.Admin.BlockUser(t, blocked.ID)
	return group, blocked
}

func TestBlockHidesPostsFromBlockerOnly(t *testing.T) {
	t.Parallel()
	group, blocked := createGroupWithBlock(t)

	post := blocked.CreatePost(t, group, api.PostInput{Text: "For sale"})

	require.Empty(t, group.Admin.GetFeed(t, group).Items)
	apitest.RequireStatus(t, group.Admin.Get(t, apitest.FormatPostPath(post, "")), http.StatusNotFound)
	require.Len(t, group.CreateMember(t).GetFeed(t, group).Items, 1)
}

func TestBlockHidesPinnedPost(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	member.BlockUser(t, group.Admin.ID)

	group.Admin.CreatePost(t, group, api.PostInput{Text: "Parking", Pinned: new(true)})

	require.Empty(t, member.GetFeed(t, group).Items)
}

func TestBlockHidesCommentsAndTheirCount(t *testing.T) {
	t.Parallel()
	group, blocked := createGroupWithBlock(t)
	post := group.Admin.CreatePost(t, group, api.PostInput{Text: "Photo day"})

	blocked.CreateComment(t, post, "For sale")

	require.Empty(t, group.Admin.ListComments(t, post).Items)
	require.Zero(t, group.Admin.GetPost(t, post).CommentCount)
}

func TestBlockHidesMessagesAndTheirCount(t *testing.T) {
	t.Parallel()
	group, blocked := createGroupWithBlock(t)
	emptyThread := group.Admin.GetGroupWideThread(t, group)

	blocked.SendMessage(t, emptyThread, "For sale")

	require.Empty(t, group.Admin.ListMessages(t, emptyThread).Items)
	require.Equal(t, emptyThread, group.Admin.GetGroupWideThread(t, group))
}

func TestBlockStopsRealtimeEventsAndPushes(t *testing.T) {
	t.Parallel()
	group, blocked := createGroupWithBlock(t)
	group.Server.RunJobs(t)
	group.Admin.RegisterDevice(t)
	socket := group.Admin.OpenSocket(t)

	blocked.SendMessage(t, blocked.GetGroupWideThread(t, group), "For sale")
	blocked.CreatePost(t, group, api.PostInput{Text: "For sale"})
	group.Server.RunJobs(t)

	require.Empty(t, socket.DrainEvents(t))
	require.Empty(t, group.Admin.ListPushes())
}

func TestBlockStopsCommentNotifications(t *testing.T) {
	t.Parallel()
	group, blocked := createGroupWithBlock(t)

	blocked.CreateComment(t, group.Admin.CreatePost(t, group, api.PostInput{Text: "Photo day"}), "For sale")

	require.NotContains(t, group.Admin.ListNotificationKinds(t), api.NotificationKindComment)
}

func TestBlockDoesNotHideScheduleChanges(t *testing.T) {
	t.Parallel()
	group, blocked := createGroupWithBlock(t)
	event := blocked.CreateEvents(t, group, apitest.NewEventInput())[0]

	blocked.UpdateEvent(t, event, api.EventPatch{Location: new("Field 2")})

	require.Equal(t, "Field 2", group.Admin.GetFeed(t, group).Items[0].Event.Location)
	require.Contains(t, group.Admin.ListNotificationKinds(t), api.NotificationKindEventChanged)
}

func TestUnblockShowsContentAgain(t *testing.T) {
	t.Parallel()
	group, blocked := createGroupWithBlock(t)
	blocked.CreatePost(t, group, api.PostInput{Text: "For sale"})

	apitest.RequireStatus(t, group.Admin.Delete(t, "/me/blocks/"+blocked.ID.String()), http.StatusNoContent)

	require.Len(t, group.Admin.GetFeed(t, group).Items, 1)
}

func TestRepeatedBlockIsListedOnce(t *testing.T) {
	t.Parallel()
	group, blocked := createGroupWithBlock(t)

	group.Admin.BlockUser(t, blocked.ID)

	expected := api.PersonList{Items: []api.Person{{ID: blocked.ID, DisplayName: blocked.DisplayName}}}
	require.Equal(t, expected, apitest.Decode[api.PersonList](t, group.Admin.Get(t, "/me/blocks")))
}

func TestBlockAcceptsAuthorWhoHasLeftTheGroup(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	member.CreatePost(t, group, api.PostInput{Text: "For sale"})
	apitest.RequireStatus(t, member.Delete(t, group.MemberPath(member)), http.StatusNoContent)

	group.Admin.BlockUser(t, member.ID)

	require.Empty(t, group.Admin.GetFeed(t, group).Items)
}

func TestBlockOfUserWithNoSharedGroupIsNotFound(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)

	response := group.Admin.Put(t, "/me/blocks/"+group.Server.CreateUser(t).ID.String(), nil)

	apitest.RequireErrorCode(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestBlockRejectsCaller(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)

	response := group.Admin.Put(t, "/me/blocks/"+group.Admin.ID.String(), nil)

	apitest.RequireFieldError(t, response, api.ErrorCodeInvalidRequest, "userId")
}
