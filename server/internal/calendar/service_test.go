package calendar_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

var marchPath = "/me/schedule?" + apitest.FormatRangeQuery(apitest.NewLocalTime(time.March, 1, 0, 0), apitest.NewLocalTime(time.April, 1, 0, 0))

func getSchedule(t *testing.T, member *apitest.Member, path string) []api.ScheduleItem {
	t.Helper()
	return apitest.Decode[api.ScheduleItemList](t, member.Get(t, path)).Items
}

func listItemIDs(items []api.ScheduleItem) []uuid.UUID {
	var ids []uuid.UUID
	for _, item := range items {
		if item.Event != nil {
			ids = append(ids, item.Event.ID)
		} else {
			ids = append(ids, item.SignUp.ID)
		}
	}
	return ids
}

// newShiftedInput returns apitest.NewEventInput, starting offset later.
func newShiftedInput(offset time.Duration) api.EventInput {
	input := apitest.NewEventInput()
	input.Title, input.Start = "Pinewood Derby", input.Start.Add(offset)
	return input
}

func TestScheduleMergesEventsAndSignUpsOfAllGroupsInStartOrder(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	otherGroup := group.Admin.CreateGroup(t, api.GroupInput{Name: "Pack 41"})

	later := group.CreateEvent(t, newShiftedInput(2*time.Hour))
	earlier := otherGroup.CreateEvent(t, apitest.NewEventInput())
	signUp := group.CreateSignUps(t, apitest.NewSignUpInput())[0]

	require.Equal(t, []uuid.UUID{signUp.ID, earlier.ID, later.ID}, listItemIDs(getSchedule(t, group.Admin, marchPath)))
}

func TestScheduleOmitsHiddenAndDeletedEvents(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := apitest.NewEventInput()
	input.InvitedHouseholdIDs = apitest.ListHouseholdIDs(group.Admin)

	group.CreateEvent(t, input)
	group.Admin.DeleteEvent(t, group.CreateEvent(t, apitest.NewEventInput()))

	require.Empty(t, getSchedule(t, group.CreateMember(t), marchPath))
}

func TestScheduleKeepsEndedEventForTheRestOfItsLocalDay(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := apitest.NewEventInput()
	// 18:00 on April 6 in Los Angeles, whose day starts at 07:00 UTC.
	input.Start, input.TimeZone = time.Date(2027, time.April, 7, 1, 0, 0, 0, time.UTC), "America/Los_Angeles"
	event := group.CreateEvent(t, input)
	dayStart := time.Date(2027, time.April, 6, 7, 0, 0, 0, time.UTC)

	group.Server.Clock.Set(dayStart.Add(24*time.Hour - time.Minute))

	items := getSchedule(t, group.Admin, "/me/schedule?"+apitest.FormatRangeQuery(dayStart, dayStart.Add(24*time.Hour)))
	require.Equal(t, []uuid.UUID{event.ID}, listItemIDs(items))
}

func TestScheduleOfOneGroupFlagsOverlapWithAnotherGroup(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	group.CreateEvent(t, apitest.NewEventInput())
	derby := group.Admin.CreateGroup(t, api.GroupInput{Name: "Pack 41"}).CreateEvent(t, newShiftedInput(59*time.Minute))

	items := getSchedule(t, group.Admin, marchPath+"&groupId="+group.ID.String())

	require.Len(t, items, 1)
	require.Equal(t, []api.EventOverlap{{EventID: derby.ID, Title: "Pinewood Derby", GroupName: "Pack 41"}}, items[0].Overlaps)
}

func TestScheduleIgnoresAdjacentAllDayUninvitedCancelledAndDeclinedEvents(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	allDay, uninvited := apitest.NewEventInput(), apitest.NewEventInput()
	allDay.IsAllDay, uninvited.InvitedHouseholdIDs = new(true), apitest.ListHouseholdIDs(group.CreateMember(t))
	for _, input := range []api.EventInput{apitest.NewEventInput(), newShiftedInput(time.Hour), allDay, uninvited} {
		group.CreateEvent(t, input)
	}
	group.Admin.CancelEvent(t, group.CreateEvent(t, apitest.NewEventInput()))
	group.Admin.SetRsvp(t, group.CreateEvent(t, apitest.NewEventInput()), api.RsvpAnswerNo)

	items := getSchedule(t, group.Admin, marchPath)

	require.Len(t, items, 6)
	for _, item := range items {
		require.Empty(t, item.Overlaps)
	}
}

func TestScheduleOfTenGroupsRunsAsManyStatementsAsThatOfOne(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	fillGroup := func(group *apitest.Group) {
		group.CreateWeeklySeries(t, 5)
		group.CreateSignUps(t, apitest.NewSignUpInput())
	}
	fillGroup(group)
	expectedCount := group.Server.CountStatements(func() { getSchedule(t, group.Admin, marchPath) })
	for range 9 {
		fillGroup(group.Admin.CreateGroup(t, api.GroupInput{Name: "Pack 41"}))
	}

	actualCount := group.Server.CountStatements(func() { require.Len(t, getSchedule(t, group.Admin, marchPath), 60) })

	require.Equal(t, expectedCount, actualCount)
}

func TestSchedulePagesAfter1000Items(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	batch := api.EventBatchInput{Items: slices.Repeat([]api.EventInput{apitest.NewEventInput()}, 1000)}
	events := apitest.Decode[api.EventList](t, group.Admin.Post(t, group.Path("/event-batches"), batch)).Items
	group.CreateSignUps(t, apitest.NewSignUpInput())

	firstPage := apitest.Decode[api.ScheduleItemList](t, group.Admin.Get(t, marchPath))
	secondPage := getSchedule(t, group.Admin, marchPath+"&cursor="+*firstPage.NextCursor)

	require.Len(t, firstPage.Items, 1000)
	require.Equal(t, []uuid.UUID{events[999].ID}, listItemIDs(secondPage))
}

func TestScheduleOfAnotherUsersGroupIsNotFound(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)

	response := group.Server.CreateUser(t).Get(t, marchPath+"&groupId="+group.ID.String())

	apitest.RequireStatus(t, response, http.StatusNotFound)
}
