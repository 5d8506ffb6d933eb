package post_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

func newPollPostInput() api.PostInput {
	return api.PostInput{ID: new(uuid.New()), Text: "Jerseys", Poll: &api.PollInput{Options: []string{"White", "Blue"}}}
}

func TestCreatePostReplayStoresEditedTextAndKeepsVotes(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := newPollPostInput()
	sendVote(t, group.CreateMember(t), group.Admin.CreatePost(t, group, input), 0)

	input.Text = "Which jerseys?"
	post := group.Admin.CreatePost(t, group, input)

	require.Equal(t, "Which jerseys?", post.Text)
	require.Equal(t, []int{1, 0}, listVoteCounts(post))
}

func TestCreatePostReplayStoresEditedPoll(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := newPollPostInput()
	sendVote(t, group.CreateMember(t), group.Admin.CreatePost(t, group, input), 0)

	input.Poll.Options = []string{"Red", "Blue", "Green"}
	post := group.Admin.CreatePost(t, group, input)

	require.Equal(t, []int{0, 0, 0}, listVoteCounts(post))
}

func TestCreatePostReplayShowsEditedPollInFeedThatWasAlreadyRead(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := newPollPostInput()
	group.Admin.CreatePost(t, group, input)
	group.Admin.GetFeed(t, group)

	input.Poll.Multi = true
	group.Admin.CreatePost(t, group, input)

	require.True(t, group.Admin.GetFeed(t, group).Items[0].Post.Poll.Multi)
}

func TestCreatePostReplayDropsOmittedAttachments(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := api.PostInput{ID: new(uuid.New()), Text: "Photo day", UploadIDs: &[]uuid.UUID{group.Admin.UploadPhoto(t).ID}}
	group.Admin.CreatePost(t, group, input)

	input.UploadIDs = nil
	post := group.Admin.CreatePost(t, group, input)

	require.Empty(t, post.Attachments)
}

func TestCreatePostReplayStoresEditedPin(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := api.PostInput{ID: new(uuid.New()), Text: "Photo day"}
	group.Admin.CreatePost(t, group, input)

	input.Pinned = new(true)
	post := group.Admin.CreatePost(t, group, input)

	require.True(t, post.Pinned)
}

func TestCreatePostReplayOfMemberKeepsAdminsPin(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	author := group.CreateMember(t)
	input := api.PostInput{ID: new(uuid.New()), Text: "Photo day", Pinned: new(false)}
	group.Admin.Put(t, apitest.FormatPostPath(author.CreatePost(t, group, input), "/pin"), api.PinInput{Pinned: true})

	post := author.CreatePost(t, group, input)

	require.True(t, post.Pinned)
}
