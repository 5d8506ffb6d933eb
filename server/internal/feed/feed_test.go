package feed_test

import (
	"net/http"
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

func TestFeedOfNewGroupIsEmpty(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)

	require.Equal(t, api.Feed{Items: []api.FeedItem{}}, group.Admin.GetFeed(t, group))
}

func TestFeedOrdersItsSections(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	createPost(t, group, api.PostInput{Text: "Old pin", Pinned: new(true)})
	createPost(t, group, api.PostInput{Text: "Welcome"})
	group.Server.Clock.Advance(3 * day)
	game := createEventAt(t, group, "Game", 3*day)
	createEventAt(t, group, "Practice", day)
	snacks := createSignUpAt(t, group, 2*day)
	createPost(t, group, api.PostInput{Text: "Wear blue", EventID: &game.ID})
	createPost(t, group, api.PostInput{Text: "No nuts", SignUpID: &snacks.ID})
	createPost(t, group, api.PostInput{Text: "Lost jacket"})
	createPost(t, group, api.PostInput{Text: "Found jacket"})
	createPost(t, group, api.PostInput{Text: "New pin", Pinned: new(true)})

	actual := group.Admin.GetFeed(t, group)

	require.Equal(t, []string{
		"pinned: New pin", "pinned: Old pin",
		"recent: Found jacket", "recent: Lost jacket",
		"upcoming: Practice", "upcoming: Snacks", "upcoming: No nuts", "upcoming: Game", "upcoming: Wear blue",
		"earlier: Welcome",
	}, listLabels(actual))
	require.False(t, actual.HasMoreUpcoming)
}

func TestFeedKeepsEventUntilItsEnd(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := buildEventInput(group, "Tournament", day)
	input.End = new(input.Start.Add(33 * time.Hour))
	event := group.CreateEvent(t, input)

	group.Server.Clock.Set(event.End.Add(-time.Minute))
	beforeEnd := group.Admin.GetFeed(t, group)
	group.Server.Clock.Set(event.End.Add(time.Minute))
	afterEnd := group.Admin.GetFeed(t, group)

	require.Equal(t, []string{"upcoming: Tournament"}, listLabels(beforeEnd))
	require.Empty(t, afterEnd.Items)
}

func TestFeedKeepsSignUpUntilLocalMidnight(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	createSignUpAt(t, group, 0)
	midnightInNewYork := time.Date(2027, time.March, 2, 5, 0, 0, 0, time.UTC)

	group.Server.Clock.Set(midnightInNewYork.Add(-time.Minute))
	beforeMidnight := group.Admin.GetFeed(t, group)
	group.Server.Clock.Set(midnightInNewYork)
	atMidnight := group.Admin.GetFeed(t, group)

	require.Equal(t, []string{"upcoming: Snacks"}, listLabels(beforeMidnight))
	require.Empty(t, atMidnight.Items)
}

func TestFeedShowsEveryItemOfTheNextSevenDays(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	for index := range 27 {
		createEventAt(t, group, "Game", time.Duration(index+1)*6*time.Hour)
	}

	require.Len(t, group.Admin.GetFeed(t, group).Items, 27)
}

func TestFeedShowsTenItemsBeyondSevenDays(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	for index := range 11 {
		createEventAt(t, group, strconv.Itoa(index), time.Duration(8+index)*day)
	}

	actual := group.Admin.GetFeed(t, group)

	require.Len(t, actual.Items, 10)
	require.Equal(t, "9", actual.Items[9].Event.Title)
	require.True(t, actual.HasMoreUpcoming)
}

func TestFeedShowsOneOccurrenceOfSeriesBeyondSevenDays(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := buildEventInput(group, "Practice", day)
	input.Repeat = &api.RepeatRule{Weekdays: []int{2, 4}, Until: types.Date{Time: input.Start.Add(60 * day)}}
	group.Admin.CreateEvents(t, group, input)
	createEventAt(t, group, "Party", 50*day)

	actual := group.Admin.GetFeed(t, group)

	require.Equal(t, []string{"upcoming: Practice", "upcoming: Practice", "upcoming: Practice", "upcoming: Party"}, listLabels(actual))
	require.True(t, actual.HasMoreUpcoming)
}

func TestFeedShowsEveryPostOfTheLastThreeDaysBeforeUpcoming(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	createEventAt(t, group, "Game", day)
	for range 25 {
		createPost(t, group, api.PostInput{Text: "News"})
	}

	actual := group.Admin.GetFeed(t, group)

	require.Equal(t, append(slices.Repeat([]string{"recent: News"}, 25), "upcoming: Game"), listLabels(actual))
}

func TestFeedDropsEventThatEndsWithinTheHourOfAnEarlierRequest(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := createEventAt(t, group, "Game", 30*time.Minute)
	group.Server.Clock.Set(event.End.Add(-time.Second))
	require.Len(t, group.Admin.GetFeed(t, group).Items, 1)

	group.Server.Clock.Set(event.End)

	require.Empty(t, group.Admin.GetFeed(t, group).Items)
}

func TestFeedPagesListEveryPostOnce(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	expected := make([]string, 45)
	for index := range slices.Backward(expected) {
		createPost(t, group, api.PostInput{Text: strconv.Itoa(index)})
		expected[index] = "earlier: " + strconv.Itoa(index)
	}
	group.Server.Clock.Advance(3 * day)

	require.Len(t, group.Admin.GetFeed(t, group).Items, 20)
	require.Equal(t, expected, listAllLabels(t, group))
}

func TestFeedReachesEarlierPostsWhenUpcomingFillsFirstPage(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	createPost(t, group, api.PostInput{Text: "First"})
	createPost(t, group, api.PostInput{Text: "Second"})
	group.Server.Clock.Advance(4 * day)
	for range 20 {
		createEventAt(t, group, "Game", day)
	}

	actual := listAllLabels(t, group)

	require.Equal(t, []string{"earlier: Second", "earlier: First"}, actual[20:])
}

func TestFeedIsNotFoundForPendingMemberAndOutsider(t *testing.T) {
	t.Parallel()
	group := apitest.NewServer(t).CreateUser(t).CreateGroup(t, api.GroupInput{Name: "Room 12", Privacy: new(api.GroupPrivacyAdminApproval)})
	createPost(t, group, api.PostInput{Text: "Gate code", Pinned: new(true)})
	createOneOfEachItem(t, group)

	for _, user := range []*apitest.User{group.CreateMember(t).User, group.Server.CreateUser(t)} {
		apitest.RequireErrorCode(t, user.Get(t, group.Path("/feed")), http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestFeedStatementCountDoesNotGrowWithItems(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	getFeed := func() { group.Admin.GetFeed(t, group) }
	createOneOfEachItem(t, group)
	expected := group.Server.CountStatements(getFeed)

	for range 9 {
		createOneOfEachItem(t, group)
	}

	require.Equal(t, expected, group.Server.CountStatements(getFeed))
}
