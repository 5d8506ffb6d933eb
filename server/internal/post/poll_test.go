package post_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

func createPoll(t *testing.T, group *apitest.Group, isMulti bool) api.Post {
	t.Helper()
	return group.Admin.CreatePost(t, group, api.PostInput{Poll: &api.PollInput{Options: []string{"Pizza", "Tacos", "Pasta"}, Multi: isMulti}})
}

func sendVote(t *testing.T, member *apitest.Member, post api.Post, optionIndexes ...int) *apitest.Response {
	t.Helper()
	optionIDs := []uuid.UUID{}
	for _, index := range optionIndexes {
		optionIDs = append(optionIDs, post.Poll.Options[index].ID)
	}
	return member.Put(t, apitest.FormatPostPath(post, "/vote"), api.VoteInput{OptionIDs: optionIDs})
}

func listVoteCounts(post api.Post) []int {
	var counts []int
	for _, option := range post.Poll.Options {
		counts = append(counts, option.VoteCount)
	}
	return counts
}

func TestMultiChoicePollCountsVotesAndVoters(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	post := createPoll(t, group, true)
	sendVote(t, group.CreateMember(t), post, 0, 2)

	actual := apitest.Decode[api.Post](t, sendVote(t, group.Admin, post, 0))

	options := post.Poll.Options
	require.Equal(t, &api.Poll{ID: post.Poll.ID, Multi: true, VoterCount: 2, Options: []api.PollOption{
		{ID: options[0].ID, Label: "Pizza", VoteCount: 2, IsSelected: true},
		{ID: options[1].ID, Label: "Tacos"},
		{ID: options[2].ID, Label: "Pasta", VoteCount: 1},
	}}, actual.Poll)
}

func TestVoteReplacesEarlierVote(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	post := createPoll(t, group, false)
	sendVote(t, group.Admin, post, 0)

	actual := apitest.Decode[api.Post](t, sendVote(t, group.Admin, post, 1))

	require.Equal(t, []int{0, 1, 0}, listVoteCounts(actual))
}

func TestEmptyVoteWithdrawsEarlierVote(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	post := createPoll(t, group, false)
	apitest.RequireStatus(t, sendVote(t, group.Admin, post, 0), http.StatusOK)

	actual := apitest.Decode[api.Post](t, sendVote(t, group.Admin, post))

	require.Equal(t, post.Poll, actual.Poll)
}

func TestSingleChoicePollRejectsTwoOptions(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)

	response := sendVote(t, group.Admin, createPoll(t, group, false), 0, 1)

	apitest.RequireFieldError(t, response, api.ErrorCodeInvalidRequest, "optionIds")
}

func TestVoteRejectsOptionOfAnotherPoll(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	post := createPoll(t, group, false)
	post.Poll = createPoll(t, group, false).Poll

	response := sendVote(t, group.Admin, post, 0)

	apitest.RequireFieldError(t, response, api.ErrorCodeInvalidRequest, "optionIds")
}

func TestVoteOnPostWithoutPollIsNotFound(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)

	response := sendVote(t, group.Admin, group.Admin.CreatePost(t, group, api.PostInput{Text: "No poll"}))

	apitest.RequireErrorCode(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestConcurrentVotesOfOneUserLeaveOneVote(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	post := createPoll(t, group, false)

	apitest.SendConcurrently([]int{0, 1, 2, 0, 1, 2}, func(index int) *apitest.Response { return sendVote(t, group.Admin, post, index) })

	require.Equal(t, 1, group.Server.CountRows(t, "poll_votes"))
}

func TestVoteReachesOpenSockets(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	post, voter := createPoll(t, group, false), group.CreateMember(t)
	socket := group.Admin.OpenSocket(t)

	sendVote(t, voter, post, 0)

	require.Equal(t, &post.ID, socket.WaitForEvent(t, api.RealtimeEventTypePostChanged).ResourceID)
}
