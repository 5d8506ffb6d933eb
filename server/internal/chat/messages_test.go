package chat_test

import (
	"net/http"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

func createGroupWithThread(t *testing.T) (*apitest.Group, api.Thread) {
	t.Helper()
	group := apitest.NewGroup(t)
	return group, group.Admin.GetGroupWideThread(t, group)
}

func TestSendMessageDeliversTextToOpenSockets(t *testing.T) {
	t.Parallel()
	group, thread := createGroupWithThread(t)
	socket := group.CreateMember(t).OpenSocket(t)

	message := group.Admin.SendMessage(t, thread, "Running late 🚗")

	expected := api.RealtimeEvent{Type: api.RealtimeEventTypeChatMessage, GroupID: &group.ID, ResourceID: &thread.ID, Message: &message}
	require.Equal(t, []api.RealtimeEvent{expected}, socket.DrainEvents(t))
}

func TestSendMessageDoesNotReachSocketOfRemovedMember(t *testing.T) {
	t.Parallel()
	group, thread := createGroupWithThread(t)
	member := group.CreateMember(t)
	socket := member.OpenSocket(t)
	group.RemoveMember(t, member)
	socket.DrainEvents(t)

	group.Admin.SendMessage(t, thread, "Gate code is 1234")

	require.Empty(t, socket.DrainEvents(t))
}

func TestSendMessageStoresAndPushesConcurrentRetriesOnce(t *testing.T) {
	t.Parallel()
	group, thread := createGroupWithThread(t)
	member := group.CreateMember(t)
	member.RegisterDevice(t)
	path := apitest.FormatMessagePath(thread, uuid.New())

	statusCounts := apitest.SendConcurrently(make([]int, 5), func(int) *apitest.Response {
		return group.Admin.Put(t, path, api.MessageInput{Text: "On our way"})
	})
	group.Server.RunJobs(t)

	require.Equal(t, map[int]int{http.StatusOK: 5}, statusCounts)
	require.Len(t, member.ListMessages(t, thread).Items, 1)
	require.Len(t, member.ListPushes(), 1)
}

func TestSendMessageRejectsIDOfAnotherAuthor(t *testing.T) {
	t.Parallel()
	group, thread := createGroupWithThread(t)
	message := group.Admin.SendMessage(t, thread, "Hello")

	response := group.CreateMember(t).Put(t, apitest.FormatMessagePath(thread, message.ID), api.MessageInput{Text: "Other"})

	apitest.RequireErrorCode(t, response, http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestSendMessageDoesNotRestoreDeletedMessage(t *testing.T) {
	t.Parallel()
	group, thread := createGroupWithThread(t)
	path := apitest.FormatMessagePath(thread, group.Admin.SendMessage(t, thread, "Wrong chat").ID)
	apitest.RequireStatus(t, group.Admin.Delete(t, path), http.StatusNoContent)

	response := group.Admin.Put(t, path, api.MessageInput{Text: "Wrong chat"})

	apitest.RequireErrorCode(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
	require.Empty(t, group.Admin.ListMessages(t, thread).Items)
}

func TestSendMessageRejectsBlankOrOverlongText(t *testing.T) {
	t.Parallel()
	group, thread := createGroupWithThread(t)

	for _, text := range []string{" \n", strings.Repeat("a", 4001)} {
		response := group.Admin.Put(t, apitest.FormatMessagePath(thread, uuid.New()), api.MessageInput{Text: text})

		apitest.RequireFieldError(t, response, api.ErrorCodeInvalidRequest, "text")
	}
}

func TestListMessagesPagesNewestFirst(t *testing.T) {
	t.Parallel()
	group, thread := createGroupWithThread(t)
	expected := make([]api.Message, 60)
	for index := range expected {
		expected[index] = group.Admin.SendMessage(t, thread, strconv.Itoa(index))
	}
	slices.Reverse(expected)

	firstPage := group.Admin.ListMessages(t, thread)
	lastPage := apitest.Decode[api.MessageList](t, group.Admin.Get(t, apitest.FormatThreadPath(thread, "/messages?cursor="+*firstPage.NextCursor)))

	require.Equal(t, expected[:30], firstPage.Items)
	require.Equal(t, api.MessageList{Items: expected[30:]}, lastPage)
}

func TestListMessagesRejectsMalformedCursor(t *testing.T) {
	t.Parallel()
	group, thread := createGroupWithThread(t)

	response := group.Admin.Get(t, apitest.FormatThreadPath(thread, "/messages?cursor=abc"))

	apitest.RequireFieldError(t, response, api.ErrorCodeInvalidRequest, "cursor")
}

func TestRepeatedListMessagesRunsOneStatementBesidesAuthentication(t *testing.T) {
	t.Parallel()
	group, thread := createGroupWithThread(t)
	for _, member := range group.CreateMembers(t, 5) {
		member.SendMessage(t, thread, "Here")
	}
	group.Admin.ListMessages(t, thread)

	statementCount := group.Server.CountStatements(func() { group.Admin.ListMessages(t, thread) })

	require.LessOrEqual(t, statementCount, 2)
}

func TestDeleteMessageIsForAuthorAndAdmins(t *testing.T) {
	t.Parallel()
	group, thread := createGroupWithThread(t)
	author := group.CreateMember(t)
	expectedStatusByMember := map[*apitest.Member]int{
		author: http.StatusNoContent, group.Admin: http.StatusNoContent, group.CreateMember(t): http.StatusForbidden,
	}

	for member, expectedStatus := range expectedStatusByMember {
		message := author.SendMessage(t, thread, "Wrong chat")

		apitest.RequireStatus(t, member.Delete(t, apitest.FormatMessagePath(thread, message.ID)), expectedStatus)
	}
	require.Len(t, author.ListMessages(t, thread).Items, 1)
}

func TestDeleteMessageErasesItsText(t *testing.T) {
	t.Parallel()
	group, thread := createGroupWithThread(t)
	message := group.Admin.SendMessage(t, thread, "Gate code is 1234")

	group.Admin.Delete(t, apitest.FormatMessagePath(thread, message.ID))

	require.Equal(t, []string{""}, apitest.QueryColumn[string](t, group.Server, "SELECT text FROM messages"))
}

func TestDeleteMessageThroughThreadOfAnotherGroupIsNotFound(t *testing.T) {
	t.Parallel()
	group, thread := createGroupWithThread(t)
	message := group.Admin.SendMessage(t, thread, "Hello")
	otherGroup := group.CreateMember(t).CreateGroup(t, api.GroupInput{Name: "Room 12"})

	response := otherGroup.Admin.Delete(t, apitest.FormatMessagePath(otherGroup.Admin.GetGroupWideThread(t, otherGroup), message.ID))

	apitest.RequireErrorCode(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}
