package post_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

func createPhotoUploads(t *testing.T, author *apitest.Member, count int) []uuid.UUID {
	t.Helper()
	uploadIDs := make([]uuid.UUID, count)
	for index := range uploadIDs {
		uploadIDs[index] = author.CreatePhotoUpload(t)
	}
	return uploadIDs
}

func listAttachmentURLs(post api.Post) []string {
	var urls []string
	for _, attachment := range post.Attachments {
		urls = append(urls, attachment.URL)
	}
	return urls
}

func TestCreatePostStoresTextAsWritten(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	text := "⚽ مرحبا <b>team</b>\n'; --"

	post := group.Admin.CreatePost(t, group, api.PostInput{Text: " " + text + "\n"})

	require.Equal(t, api.Post{
		ID:          post.ID,
		GroupID:     group.ID,
		Author:      &api.Person{ID: group.Admin.ID, DisplayName: group.Admin.DisplayName},
		Text:        text,
		Attachments: []api.Attachment{},
		CreatedAt:   apitest.StartTime,
	}, group.CreateMember(t).GetPost(t, post))
}

func TestCreatePostCountsTextLimitInCharacters(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)

	atLimit := group.Admin.Post(t, group.Path("/posts"), api.PostInput{Text: strings.Repeat("😀", 4000)})
	overLimit := group.Admin.Post(t, group.Path("/posts"), api.PostInput{Text: strings.Repeat("a", 4001)})

	apitest.RequireStatus(t, atLimit, http.StatusCreated)
	apitest.RequireFieldError(t, overLimit, api.ErrorCodeInvalidRequest, "text")
}

func TestCreatePostKeepsAttachmentOrder(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	file, photoID := group.Admin.CreateUpload(t, "Roster.txt", []byte("roster")), group.Admin.CreatePhotoUpload(t)
	links := []string{"https://b.example/z", "http://a.example"}

	post := group.Admin.CreatePost(t, group, api.PostInput{UploadIDs: &[]uuid.UUID{file.ID, photoID}, Links: &links})

	require.Equal(t, []string{file.URL, "/uploads/" + photoID.String(), links[0], links[1]}, listAttachmentURLs(post))
}

func TestCreatePostRejectsInvalidInputAndStoresNothing(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	var fileIDs []uuid.UUID
	for range 6 {
		fileIDs = append(fileIDs, group.Admin.CreateUpload(t, "notes.txt", []byte("notes")).ID)
	}
	cases := []struct {
		input         api.PostInput
		expectedCode  api.ErrorCode
		expectedField string
	}{
		{api.PostInput{Text: " \n"}, api.ErrorCodeEmptyPost, "text"},
		{api.PostInput{Links: &[]string{"https://a.example", "javascript:alert(1)"}}, api.ErrorCodeInvalidLink, "links.1"},
		{api.PostInput{Links: &[]string{"javascript://a.example/%0aalert(1)"}}, api.ErrorCodeInvalidLink, "links.0"},
		{api.PostInput{Links: &[]string{"https://"}}, api.ErrorCodeInvalidLink, "links.0"},
		{api.PostInput{Links: &[]string{"https://school.example@other.example"}}, api.ErrorCodeInvalidLink, "links.0"},
		{api.PostInput{UploadIDs: new(createPhotoUploads(t, group.Admin, 11))}, api.ErrorCodeTooManyPhotos, "uploadIds"},
		{api.PostInput{UploadIDs: &fileIDs}, api.ErrorCodeTooManyFiles, "uploadIds"},
		{api.PostInput{UploadIDs: &[]uuid.UUID{fileIDs[0], fileIDs[0]}}, api.ErrorCodeInvalidRequest, "uploadIds"},
		{api.PostInput{UploadIDs: new(createPhotoUploads(t, group.CreateMember(t), 1))}, api.ErrorCodeInvalidRequest, "uploadIds"},
		{api.PostInput{Poll: &api.PollInput{Options: []string{"Yes", " "}}}, api.ErrorCodeInvalidRequest, "poll.options.1"},
	}

	for _, testCase := range cases {
		response := group.Admin.Post(t, group.Path("/posts"), testCase.input)

		apitest.RequireFieldError(t, response, testCase.expectedCode, testCase.expectedField)
	}
	require.Zero(t, group.Server.CountRows(t, "posts"))
}

func TestCreatePostNotifiesOtherMembersOnceWhenRetried(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	input := api.PostInput{ID: new(uuid.New()), Text: "Photo day"}

	first, retried := group.Admin.CreatePost(t, group, input), group.Admin.CreatePost(t, group, input)

	require.Equal(t, first, retried)
	require.Equal(t, []api.NotificationKind{api.NotificationKindPost}, member.ListNotificationKinds(t))
	require.NotContains(t, group.Admin.ListNotificationKinds(t), api.NotificationKindPost)
}

func TestCreatePostRejectsIDOfAnotherAuthor(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	post := group.Admin.CreatePost(t, group, api.PostInput{Text: "Photo day"})

	response := group.CreateMember(t).Post(t, group.Path("/posts"), api.PostInput{ID: &post.ID, Text: "Other"})

	apitest.RequireErrorCode(t, response, http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestPostOperationsAreNotFoundForRemovedAuthor(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	post := member.CreatePost(t, group, api.PostInput{Poll: &api.PollInput{Options: []string{"Yes", "No"}}})
	comment := member.CreateComment(t, post, "Vote today")
	group.RemoveMember(t, member)

	responses := []*apitest.Response{
		member.Post(t, group.Path("/posts"), api.PostInput{Text: "Hello"}),
		member.Get(t, apitest.FormatPostPath(post, "")),
		member.Patch(t, apitest.FormatPostPath(post, ""), api.PostPatch{Text: new("Hello")}),
		member.Delete(t, apitest.FormatPostPath(post, "")),
		sendPin(t, member, post, true),
		sendVote(t, member, post, 0),
		member.Get(t, apitest.FormatPostPath(post, "/comments")),
		member.Post(t, apitest.FormatPostPath(post, "/comments"), api.CommentInput{Text: "Hello"}),
		member.Delete(t, "/comments/"+comment.ID.String()),
	}

	for _, response := range responses {
		apitest.RequireErrorCode(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestUpdatePostChangesOnlyGivenFields(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := api.PostInput{Text: "Draft", UploadIDs: new(createPhotoUploads(t, group.Admin, 1)), Links: &[]string{"https://a.example"}}
	post := group.Admin.CreatePost(t, group, input)

	response := group.Admin.Patch(t, apitest.FormatPostPath(post, ""), api.PostPatch{Text: new("Final"), Links: &[]string{}})

	expected := post
	expected.Text, expected.Attachments, expected.EditedAt = "Final", post.Attachments[:1], &apitest.StartTime
	require.Equal(t, expected, apitest.Decode[api.Post](t, response))
}

func TestUpdatePostRejectsEditThatLeavesNothing(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	post := group.Admin.CreatePost(t, group, api.PostInput{UploadIDs: new(createPhotoUploads(t, group.Admin, 1))})

	response := group.Admin.Patch(t, apitest.FormatPostPath(post, ""), api.PostPatch{UploadIDs: &[]uuid.UUID{}})

	apitest.RequireFieldError(t, response, api.ErrorCodeEmptyPost, "text")
	require.Equal(t, post, group.Admin.GetPost(t, post))
}

func TestUpdatePostIsForbiddenForAdminWhoIsNotAuthor(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	post := group.CreateMember(t).CreatePost(t, group, api.PostInput{Text: "Mine"})

	response := group.Admin.Patch(t, apitest.FormatPostPath(post, ""), api.PostPatch{Text: new("Changed")})

	apitest.RequireErrorCode(t, response, http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestDeletePostIsForAuthorAndAdmins(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	author := group.CreateMember(t)
	expectedStatusByMember := map[*apitest.Member]int{
		author: http.StatusNoContent, group.Admin: http.StatusNoContent, group.CreateMember(t): http.StatusForbidden,
	}

	for member, expectedStatus := range expectedStatusByMember {
		post := author.CreatePost(t, group, api.PostInput{Text: "Lost jacket"})

		apitest.RequireStatus(t, member.Delete(t, apitest.FormatPostPath(post, "")), expectedStatus)
	}
	require.Equal(t, 1, group.Server.CountRows(t, "posts"))
}

func TestPostOfDeletedAccountHasNoAuthor(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	post := member.CreatePost(t, group, api.PostInput{Text: "Goodbye"})

	apitest.RequireStatus(t, member.Delete(t, "/me"), http.StatusNoContent)

	require.Nil(t, group.Admin.GetPost(t, post).Author)
}

func TestDeletePostReachesOpenSockets(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	post := group.Admin.CreatePost(t, group, api.PostInput{Text: "Photo day"})
	socket := group.CreateMember(t).OpenSocket(t)

	group.Admin.Delete(t, apitest.FormatPostPath(post, ""))

	require.Equal(t, &post.ID, socket.WaitForEvent(t, api.RealtimeEventTypePostChanged).ResourceID)
}
