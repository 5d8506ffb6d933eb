package post_test

import (
	"net/http"
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

func createGroupWithPost(t *testing.T) (*apitest.Group, api.Post) {
	t.Helper()
	group := apitest.NewGroup(t)
	return group, group.Admin.CreatePost(t, group, api.PostInput{Text: "Who has the cones?"})
}

func TestListCommentsPagesNewestFirst(t *testing.T) {
	t.Parallel()
	group, post := createGroupWithPost(t)
	expected := make([]api.Comment, 51)
	for index := range expected {
		group.Server.Clock.Advance(time.Second)
		expected[index] = group.Admin.CreateComment(t, post, strconv.Itoa(index))
	}
	slices.Reverse(expected)

	firstPage := group.Admin.ListComments(t, post)
	lastPage := apitest.Decode[api.CommentList](t, group.Admin.Get(t, apitest.FormatPostPath(post, "/comments?cursor="+*firstPage.NextCursor)))

	require.Equal(t, expected[:50], firstPage.Items)
	require.Equal(t, api.CommentList{Items: expected[50:]}, lastPage)
}

func TestCreateCommentNotifiesAuthorAndEarlierCommenters(t *testing.T) {
	t.Parallel()
	group, post := createGroupWithPost(t)
	earlierCommenter, commenter, reader := group.CreateMember(t), group.CreateMember(t), group.CreateMember(t)
	earlierCommenter.CreateComment(t, post, "Not me")
	group.Server.Exec(t, "DELETE FROM notifications")

	commenter.CreateComment(t, post, "I do")

	expected := []api.NotificationKind{api.NotificationKindComment}
	require.Equal(t, expected, group.Admin.ListNotificationKinds(t))
	require.Equal(t, expected, earlierCommenter.ListNotificationKinds(t))
	require.Empty(t, commenter.ListNotificationKinds(t))
	require.Empty(t, reader.ListNotificationKinds(t))
}

func TestCreateCommentStoresRetryOnce(t *testing.T) {
	t.Parallel()
	group, post := createGroupWithPost(t)
	input := api.CommentInput{ID: new(uuid.New()), Text: "I do"}

	for range 2 {
		apitest.RequireStatus(t, group.Admin.Post(t, apitest.FormatPostPath(post, "/comments"), input), http.StatusCreated)
	}

	require.Equal(t, 1, group.Admin.GetPost(t, post).CommentCount)
}

func TestCreateCommentReplayStoresEditedText(t *testing.T) {
	t.Parallel()
	group, post := createGroupWithPost(t)
	path, commentID := apitest.FormatPostPath(post, "/comments"), new(uuid.New())
	group.Admin.Post(t, path, api.CommentInput{ID: commentID, Text: "See you at 5"})

	group.Admin.Post(t, path, api.CommentInput{ID: commentID, Text: "See you at 6"})

	comments := apitest.Decode[api.CommentList](t, group.Admin.Get(t, path)).Items
	require.Len(t, comments, 1)
	require.Equal(t, "See you at 6", comments[0].Text)
}

func TestCreateCommentRejectsIDOfAnotherAuthor(t *testing.T) {
	t.Parallel()
	group, post := createGroupWithPost(t)
	comment := group.Admin.CreateComment(t, post, "Anyone?")

	response := group.CreateMember(t).Post(t, apitest.FormatPostPath(post, "/comments"), api.CommentInput{ID: &comment.ID, Text: "I do"})

	apitest.RequireErrorCode(t, response, http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestCreateCommentRejectsBlankText(t *testing.T) {
	t.Parallel()
	group, post := createGroupWithPost(t)

	response := group.Admin.Post(t, apitest.FormatPostPath(post, "/comments"), api.CommentInput{Text: " \n"})

	apitest.RequireFieldError(t, response, api.ErrorCodeInvalidRequest, "text")
}

func TestDeleteCommentIsForAuthorAndAdmins(t *testing.T) {
	t.Parallel()
	group, post := createGroupWithPost(t)
	author := group.CreateMember(t)
	expectedStatusByMember := map[*apitest.Member]int{
		author: http.StatusNoContent, group.Admin: http.StatusNoContent, group.CreateMember(t): http.StatusForbidden,
	}

	for member, expectedStatus := range expectedStatusByMember {
		comment := author.CreateComment(t, post, "I do")

		apitest.RequireStatus(t, member.Delete(t, "/comments/"+comment.ID.String()), expectedStatus)
	}
	require.Equal(t, 1, author.GetPost(t, post).CommentCount)
}
