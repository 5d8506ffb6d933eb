package event_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

func TestEventForSelectedHouseholdsIsVisibleToInviteesCreatorAndAdminsOnly(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	creator, invitee, other := group.CreateMember(t), group.CreateMember(t), group.CreateMember(t)
	input := apitest.NewEventInput()
	input.InvitedHouseholdIDs = apitest.ListHouseholdIDs(invitee)

	event := creator.CreateEvents(t, group, input)[0]

	require.True(t, invitee.GetEvent(t, event).IsInvited)
	require.False(t, creator.GetEvent(t, event).IsInvited)
	require.False(t, group.Admin.GetEvent(t, event).IsInvited)
	apitest.RequireStatus(t, other.Get(t, apitest.EventPath(event, "")), http.StatusNotFound)
	require.Empty(t, listEvents(t, other, group))
}

func TestSeriesForOwnHouseholdIsHiddenFromAdmins(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	creator := group.CreateMember(t)
	secondAdult := group.CreateSecondAdult(t, creator)
	input := apitest.NewEventInput()
	input.InvitedHouseholdIDs, input.Repeat = apitest.ListHouseholdIDs(creator), apitest.NewWeeklyRule(2)

	event := creator.CreateEvents(t, group, input)[0]

	require.True(t, secondAdult.GetEvent(t, event).IsPrivate)
	require.Empty(t, listEvents(t, group.Admin, group))
	for _, path := range []string{apitest.EventPath(event, ""), apitest.EventPath(event, "/attendance"), apitest.SeriesPath(event)} {
		apitest.RequireStatus(t, group.Admin.Get(t, path), http.StatusNotFound)
	}
}

func TestEventForAllMembersInvitesLaterMembers(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := group.CreateEvent(t, apitest.NewEventInput())

	actual := group.CreateMember(t).GetEvent(t, event)

	require.True(t, actual.IsInvited)
}

func TestListEventsIncludesMultiDayEventOnEachOfItsDays(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := apitest.NewEventInput()
	input.Start, input.End = apitest.NewLocalTime(time.March, 6, 8, 0), new(apitest.NewLocalTime(time.March, 7, 17, 0))
	group.CreateEvent(t, input)

	countsByDay := map[int]int{}
	for day := 5; day <= 8; day++ {
		countsByDay[day] = len(listEventsBetween(t, group.Admin, group, apitest.NewLocalTime(time.March, day, 0, 0), apitest.NewLocalTime(time.March, day+1, 0, 0)))
	}

	require.Equal(t, map[int]int{5: 0, 6: 1, 7: 1, 8: 0}, countsByDay)
}

func TestListEventsPagesThroughEventsWithEqualStarts(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	batch := api.EventBatchInput{Items: slices.Repeat([]api.EventInput{apitest.NewEventInput()}, 501)}
	expected := apitest.Decode[api.EventList](t, group.Admin.Post(t, group.Path("/event-batches"), batch)).Items
	path := group.Path("/events?" + apitest.FormatRangeQuery(apitest.StartTime, apitest.StartTime.AddDate(0, 1, 0)))

	firstPage := apitest.Decode[api.EventList](t, group.Admin.Get(t, path))
	secondPage := apitest.Decode[api.EventList](t, group.Admin.Get(t, path+"&cursor="+*firstPage.NextCursor))

	require.Equal(t, listIDs(expected...), listIDs(slices.Concat(firstPage.Items, secondPage.Items)...))
	require.Nil(t, secondPage.NextCursor)
}

func TestListEventsRejectsEmptyRange(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)

	response := group.Admin.Get(t, group.Path("/events?"+apitest.FormatRangeQuery(apitest.StartTime, apitest.StartTime)))

	apitest.RequireFieldError(t, response, api.ErrorCodeInvalidRequest, "to")
}
