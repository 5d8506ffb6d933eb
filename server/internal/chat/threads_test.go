package chat_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

func createTopicThread(t *testing.T, member *apitest.Member, group *apitest.Group, title string) api.Thread {
	t.Helper()
	group.Server.Clock.Advance(time.Minute)
	return apitest.Decode[api.Thread](t, member.Post(t, group.Path("/threads"), api.ThreadInput{Title: title}))
}

func listThreadTitles(t *testing.T, group *apitest.Group) []string {
	t.Helper()
	var titles []string
	for _, thread := range apitest.Decode[api.ThreadList](t, group.Admin.Get(t, group.Path("/threads"))).Items {
		titles = append(titles, thread.Title)
	}
	return titles
}

func setReadMarker(t *testing.T, member *apitest.Member, thread api.Thread, sequence int64) {
	t.Helper()
	response := member.Put(t, apitest.FormatThreadPath(thread, "/read-marker"), api.ReadMarkerInput{Sequence: sequence})
	apitest.RequireStatus(t, response, http.StatusNoContent)
}

func TestListThreadsOrdersGroupWideThreadThenLatestActivity(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	carpool := createTopicThread(t, group.Admin, group, "Carpool")
	createTopicThread(t, group.Admin, group, "Snacks")
	createTopicThread(t, group.Admin, group, "Photos")
	group.Server.Clock.Advance(time.Minute)

	group.Admin.SendMessage(t, carpool, "Two seats free")

	require.Equal(t, []string{"", "Carpool", "Photos", "Snacks"}, listThreadTitles(t, group))
}

func TestListThreadsContinuesFromCursor(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	oldest := createTopicThread(t, group.Admin, group, "Oldest")
	for range 49 {
		createTopicThread(t, group.Admin, group, "Topic")
	}

	firstPage := apitest.Decode[api.ThreadList](t, group.Admin.Get(t, group.Path("/threads")))
	lastPage := apitest.Decode[api.ThreadList](t, group.Admin.Get(t, group.Path("/threads?cursor="+*firstPage.NextCursor)))

	require.Equal(t, api.ThreadList{Items: []api.Thread{oldest}}, lastPage)
}

func TestThreadShowsLatestMessageThatIsNotDeleted(t *testing.T) {
	t.Parallel()
	group, thread := createGroupWithThread(t)
	expected := group.Admin.SendMessage(t, thread, "Field 2")

	group.Admin.Delete(t, apitest.FormatMessagePath(thread, group.Admin.SendMessage(t, thread, "Wrong chat").ID))

	require.Equal(t, &expected, group.Admin.GetGroupWideThread(t, group).LastMessage)
}

func TestCreateThreadStoresRetryOnce(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := api.ThreadInput{ID: new(uuid.New()), Title: "Carpool"}

	for range 2 {
		apitest.RequireStatus(t, group.Admin.Post(t, group.Path("/threads"), input), http.StatusCreated)
	}

	require.Equal(t, []string{"", "Carpool"}, listThreadTitles(t, group))
}

func TestCreateThreadReplayStoresEditedTitle(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	threadID := new(uuid.New())
	group.Admin.Post(t, group.Path("/threads"), api.ThreadInput{ID: threadID, Title: "Carpol"})

	group.Admin.Post(t, group.Path("/threads"), api.ThreadInput{ID: threadID, Title: "Carpool"})

	require.Equal(t, []string{"", "Carpool"}, listThreadTitles(t, group))
}

func TestCreateThreadRejectsIDOfAnotherCreator(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	thread := createTopicThread(t, group.Admin, group, "Carpool")

	response := group.CreateMember(t).Post(t, group.Path("/threads"), api.ThreadInput{ID: &thread.ID, Title: "Other"})

	apitest.RequireErrorCode(t, response, http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestDeleteThreadDeletesItsMessages(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	thread := createTopicThread(t, group.Admin, group, "Carpool")
	group.Admin.SendMessage(t, thread, "Two seats free")

	response := group.Admin.Delete(t, apitest.FormatThreadPath(thread, ""))

	apitest.RequireStatus(t, response, http.StatusNoContent)
	require.Zero(t, group.Server.CountRows(t, "messages"))
}

func TestDeleteThreadIsForbiddenForMember(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)

	response := member.Delete(t, apitest.FormatThreadPath(createTopicThread(t, member, group, "Carpool"), ""))

	apitest.RequireErrorCode(t, response, http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestDeleteThreadIsForbiddenForGroupWideThread(t *testing.T) {
	t.Parallel()
	group, thread := createGroupWithThread(t)

	response := group.Admin.Delete(t, apitest.FormatThreadPath(thread, ""))

	apitest.RequireErrorCode(t, response, http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestChatOperationsAreNotFoundForRemovedMember(t *testing.T) {
	t.Parallel()
	group, thread := createGroupWithThread(t)
	member := group.CreateMember(t)
	messagePath := apitest.FormatMessagePath(thread, member.SendMessage(t, thread, "Hello").ID)
	group.RemoveMember(t, member)

	responses := []*apitest.Response{
		member.Get(t, group.Path("/threads")),
		member.Post(t, group.Path("/threads"), api.ThreadInput{Title: "Carpool"}),
		member.Get(t, apitest.FormatThreadPath(thread, "")),
		member.Delete(t, apitest.FormatThreadPath(thread, "")),
		member.Put(t, apitest.FormatThreadPath(thread, "/read-marker"), api.ReadMarkerInput{Sequence: 1}),
		member.Put(t, apitest.FormatThreadPath(thread, "/mute"), api.MuteInput{IsMuted: true}),
		member.Get(t, apitest.FormatThreadPath(thread, "/messages")),
		member.Put(t, apitest.FormatMessagePath(thread, uuid.New()), api.MessageInput{Text: "Hello"}),
		member.Put(t, messagePath, api.MessageInput{Text: "Hello"}),
		member.Delete(t, messagePath),
	}

	for _, response := range responses {
		apitest.RequireErrorCode(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestUnreadCountCoversOthersMessagesAfterReadMarker(t *testing.T) {
	t.Parallel()
	group, thread := createGroupWithThread(t)
	member := group.CreateMember(t)
	setReadMarker(t, member, thread, group.Admin.SendMessage(t, thread, "Read").Sequence)

	group.Admin.SendMessage(t, thread, "Unread")
	member.SendMessage(t, thread, "Own")

	require.Equal(t, 1, member.GetGroupWideThread(t, group).UnreadCount)
}

func TestUnreadCountOmitsMessagesFromBeforeJoining(t *testing.T) {
	t.Parallel()
	group, thread := createGroupWithThread(t)
	group.Admin.SendMessage(t, thread, "Last season")
	group.Server.Clock.Advance(time.Hour)

	member := group.CreateMember(t)

	require.Zero(t, member.GetGroupWideThread(t, group).UnreadCount)
}

func TestReadMarkerNeverMovesBack(t *testing.T) {
	t.Parallel()
	group, thread := createGroupWithThread(t)
	member := group.CreateMember(t)
	first, second := group.Admin.SendMessage(t, thread, "First"), group.Admin.SendMessage(t, thread, "Second")
	setReadMarker(t, member, thread, second.Sequence)

	setReadMarker(t, member, thread, first.Sequence)

	require.Zero(t, member.GetGroupWideThread(t, group).UnreadCount)
}

func TestReadMarkerDoesNotCoverFutureMessages(t *testing.T) {
	t.Parallel()
	group, thread := createGroupWithThread(t)
	member := group.CreateMember(t)
	setReadMarker(t, member, thread, 1_000_000)

	group.Admin.SendMessage(t, thread, "New")

	require.Equal(t, 1, member.GetGroupWideThread(t, group).UnreadCount)
}

func TestMutedThreadSendsNoPush(t *testing.T) {
	t.Parallel()
	group, thread := createGroupWithThread(t)
	member := group.CreateMember(t)
	member.RegisterDevice(t)
	member.Put(t, apitest.FormatThreadPath(thread, "/mute"), api.MuteInput{IsMuted: true})

	group.Admin.SendMessage(t, thread, "Hello")
	group.Server.RunJobs(t)

	require.True(t, member.GetGroupWideThread(t, group).IsMuted)
	require.Empty(t, member.ListPushes())
}
