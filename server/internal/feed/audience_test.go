package feed_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

// createRestrictedGame creates a game for invitee's household, with a sign-up that has a linked post.
func createRestrictedGame(t *testing.T, group *apitest.Group, invitee *apitest.Member) api.Event {
	t.Helper()
	eventInput := buildEventInput(group, "Game", time.Hour)
	eventInput.InvitedHouseholdIDs = apitest.ListHouseholdIDs(invitee)
	game := group.CreateEvent(t, eventInput)
	signUpInput := apitest.NewSignUpInput()
	signUpInput.EventID, signUpInput.EventDate = &game.ID, nil
	createPost(t, group, api.PostInput{Text: "No nuts", SignUpID: &group.CreateSignUps(t, signUpInput)[0].ID})
	return game
}

func TestFeedOfInviteeIsNotSharedWithOtherMember(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	invitee, other := group.CreateMember(t), group.CreateMember(t)
	createRestrictedGame(t, group, invitee)

	require.Len(t, invitee.GetFeed(t, group).Items, 3)
	require.Empty(t, other.GetFeed(t, group).Items)
}

func TestFeedOfOtherMemberIsNotSharedWithInvitee(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	invitee, other := group.CreateMember(t), group.CreateMember(t)
	createRestrictedGame(t, group, invitee)

	require.Empty(t, other.GetFeed(t, group).Items)
	require.Len(t, invitee.GetFeed(t, group).Items, 3)
}

func TestSignUpOfEndedRestrictedEventIsNotSharedWithOtherMember(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	invitee, other := group.CreateMember(t), group.CreateMember(t)
	group.Server.Clock.Set(createRestrictedGame(t, group, invitee).End.Add(3 * time.Hour))

	require.Equal(t, []string{"upcoming: Snacks", "upcoming: No nuts"}, listLabels(invitee.GetFeed(t, group)))
	require.Empty(t, other.GetFeed(t, group).Items)
}

func TestFeedOmitsBlockedAuthorAfterAnotherMemberLoadedIt(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	blocker, other := group.CreateMember(t), group.CreateMember(t)
	createPost(t, group, api.PostInput{Text: "Pinned", Pinned: new(true)})
	createPost(t, group, api.PostInput{Text: "Recent"})
	blocker.BlockUser(t, group.Admin.ID)

	require.Len(t, other.GetFeed(t, group).Items, 2)
	require.Empty(t, blocker.GetFeed(t, group).Items)
}

func TestFeedPostEqualsTheViewersOwnPostAfterAnotherMemberLoadedIt(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	viewer, commenter := group.CreateMember(t), group.CreateMember(t)
	post := createPost(t, group, api.PostInput{Poll: &api.PollInput{Options: []string{"Yes", "No"}}})
	vote := api.VoteInput{OptionIDs: []uuid.UUID{post.Poll.Options[0].ID}}
	apitest.RequireStatus(t, group.Admin.Put(t, apitest.FormatPostPath(post, "/vote"), vote), http.StatusOK)
	commenter.CreateComment(t, post, "Yes please")
	viewer.BlockUser(t, commenter.ID)
	group.Admin.GetFeed(t, group)

	actual := viewer.GetFeed(t, group).Items[0].Post

	require.Equal(t, viewer.GetPost(t, post), *actual)
}

func TestFeedSignUpIsNotEditableByMemberAfterAdminLoadedIt(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	createSignUpAt(t, group, day)

	require.True(t, group.Admin.GetFeed(t, group).Items[0].SignUp.CanEdit)
	require.False(t, member.GetFeed(t, group).Items[0].SignUp.CanEdit)
}

func TestSecondMemberRunsTwoStatementsBesidesAuthentication(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	createOneOfEachItem(t, group)
	group.Admin.GetFeed(t, group)

	statementCount := group.Server.CountStatements(func() { member.GetFeed(t, group) })

	require.Equal(t, 3, statementCount)
}
