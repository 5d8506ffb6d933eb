package event_test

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

func TestCreateEventDefaultsToOneHourForAllMembers(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)

	actual := group.CreateEvent(t, apitest.NewEventInput())

	require.Equal(t, api.Event{
		ID: actual.ID, GroupID: group.ID, Title: "Practice", Type: api.EventTypePractice, Location: "Riverside Park",
		Start: apitest.NewLocalTime(time.March, 2, 17, 30), End: apitest.NewLocalTime(time.March, 2, 18, 30), TimeZone: apitest.TimeZone,
		Status: api.ScheduleStatusScheduled, HouseholdRsvps: []api.HouseholdRsvp{}, RsvpCounts: &api.RsvpCounts{},
		IsInvited: true, CanEdit: true, CreatedBy: &group.Admin.ID, Version: 1,
	}, actual)
}

func TestCreateEventRejectsInvalidInput(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	otherGroup := group.Admin.CreateGroup(t, api.GroupInput{Name: "Room 12"})
	cases := map[string]struct {
		modify        func(*api.EventInput)
		expectedCode  api.ErrorCode
		expectedField string
	}{
		"start an hour ago":      {func(i *api.EventInput) { i.Start = apitest.StartTime.Add(-time.Hour) }, api.ErrorCodePastTime, "start"},
		"start now":              {func(i *api.EventInput) { i.Start = apitest.StartTime }, api.ErrorCodePastTime, "start"},
		"start in the year 9999": {func(i *api.EventInput) { i.Start = i.Start.AddDate(7972, 0, 0) }, api.ErrorCodeInvalidRequest, "start"},
		"end equal to start":     {func(i *api.EventInput) { i.End = &i.Start }, api.ErrorCodeEndBeforeStart, "end"},
		"blank title":            {func(i *api.EventInput) { i.Title = "  " }, api.ErrorCodeInvalidRequest, "title"},
		"NUL in the location":    {func(i *api.EventInput) { i.Location = new("a\x00b") }, api.ErrorCodeInvalidRequest, "location"},
		"unknown time zone":      {func(i *api.EventInput) { i.TimeZone = "Mars/Olympus" }, api.ErrorCodeInvalidTimeZone, "timeZone"},
		"0 spots":                {func(i *api.EventInput) { i.Spots = new(0) }, api.ErrorCodeInvalidRequest, "spots"},
		"100 spots":              {func(i *api.EventInput) { i.Spots = new(100) }, api.ErrorCodeInvalidRequest, "spots"},
		"53 dates":               {func(i *api.EventInput) { i.Repeat = apitest.NewWeeklyRule(53) }, api.ErrorCodeTooManyDates, "repeat.until"},
		"until before start":     {func(i *api.EventInput) { i.Repeat = apitest.NewWeeklyRule(0) }, api.ErrorCodeNoDates, "repeat.until"},
		"repeating for 8 days each": {
			func(i *api.EventInput) { i.Repeat, i.End = apitest.NewWeeklyRule(2), new(i.Start.AddDate(0, 0, 8)) },
			api.ErrorCodeInvalidRequest, "end",
		},
		"all day yesterday": {
			func(i *api.EventInput) { i.IsAllDay, i.Start = new(true), apitest.StartTime.AddDate(0, 0, -1) },
			api.ErrorCodePastTime, "start",
		},
		"household of another group": {
			func(i *api.EventInput) { i.InvitedHouseholdIDs = apitest.ListHouseholdIDs(otherGroup.Admin) },
			api.ErrorCodeInvalidRequest, "invitedHouseholdIds",
		},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			input := apitest.NewEventInput()
			testCase.modify(&input)

			response := group.Admin.Post(t, group.Path("/events"), input)

			apitest.RequireFieldError(t, response, testCase.expectedCode, testCase.expectedField)
			require.Zero(t, group.Server.CountRows(t, "events"))
		})
	}
}

func TestCreateSeriesKeepsLocalTimeAcrossDaylightSaving(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := apitest.NewEventInput()
	input.Start, input.Repeat = apitest.NewLocalTime(time.March, 9, 17, 30), apitest.NewWeeklyRule(3)

	events := group.Admin.CreateEvents(t, group, input)

	require.Equal(t, []time.Time{
		time.Date(2027, time.March, 9, 22, 30, 0, 0, time.UTC),
		time.Date(2027, time.March, 16, 21, 30, 0, 0, time.UTC),
	}, listStarts(events))
}

func TestCreateSeriesUsesLocalWeekdaysAndIncludesUntil(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := apitest.NewEventInput()
	// 18:00 on Tuesday in Los Angeles is Wednesday in UTC.
	firstStart := time.Date(2027, time.April, 7, 1, 0, 0, 0, time.UTC)
	input.Start, input.TimeZone = firstStart, "America/Los_Angeles"
	input.Repeat = &api.RepeatRule{Weekdays: []int{int(time.Tuesday)}, Until: apitest.NewDate(time.April, 27)}

	events := group.Admin.CreateEvents(t, group, input)

	expected := []time.Time{firstStart, firstStart.AddDate(0, 0, 7), firstStart.AddDate(0, 0, 14), firstStart.AddDate(0, 0, 21)}
	require.Equal(t, expected, listStarts(events))
}

func TestCreateSeriesNotifiesEachInviteeOnce(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	group.Server.ClearNotifications(t)

	group.CreateWeeklySeries(t, 52)

	require.Equal(t, []string{"New: Practice, 52 dates starting Tue, Mar 2 at 5:30 PM."}, member.ListNotificationTexts(t))
	require.Empty(t, group.Admin.ListNotificationKinds(t))
}

func TestCreateAllDayEventCoversEachDayThatItTouches(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := apitest.NewEventInput()
	input.IsAllDay = new(true)
	input.Start, input.End = apitest.NewLocalTime(time.March, 13, 8, 0), new(apitest.NewLocalTime(time.March, 14, 17, 0))

	event := group.CreateEvent(t, input)

	require.Equal(t, new(apitest.NewDate(time.March, 13)), event.StartDate)
	require.Equal(t, new(apitest.NewDate(time.March, 14)), event.EndDate)
	require.Equal(t, apitest.NewLocalTime(time.March, 13, 0, 0), event.Start)
	require.Equal(t, apitest.NewLocalTime(time.March, 15, 0, 0), event.End)
}

func TestCreateAllDayEventAcceptsToday(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := apitest.NewEventInput()
	input.IsAllDay, input.Start = new(true), apitest.NewLocalTime(time.March, 1, 0, 0)

	event := group.CreateEvent(t, input)

	require.Equal(t, new(apitest.NewDate(time.March, 1)), event.EndDate)
}

func TestCreateSeriesReplayReturnsTheSameEventsAfterTheStartHasPassed(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	input := apitest.NewEventInput()
	input.ID, input.Repeat = new(uuid.New()), apitest.NewWeeklyRule(3)
	expected := group.Admin.CreateEvents(t, group, input)
	group.Server.Clock.Set(expected[0].End)

	actual := group.Admin.CreateEvents(t, group, input)

	require.Equal(t, expected, actual)
	require.Len(t, member.ListNotificationKinds(t), 1)
}

func TestConcurrentCreatesWithOneIDCreateOneEvent(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := apitest.NewEventInput()
	input.ID = new(uuid.New())

	statusCounts := apitest.SendConcurrently(slices.Repeat([]api.EventInput{input}, 8), func(input api.EventInput) *apitest.Response {
		return group.Admin.Post(t, group.Path("/events"), input)
	})

	require.Equal(t, map[int]int{http.StatusCreated: 8}, statusCounts)
	require.Equal(t, 1, group.Server.CountRows(t, "events"))
}

func TestCreateEventRejectsIDOfAnotherAuthor(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := apitest.NewEventInput()
	input.ID = new(group.CreateEvent(t, input).ID)

	response := group.CreateMember(t).Post(t, group.Path("/events"), input)

	apitest.RequireErrorCode(t, response, http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestCreateEventReplayDoesNotRestoreDeletedEvent(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := apitest.NewEventInput()
	input.ID = new(uuid.New())
	group.Admin.DeleteEvent(t, group.CreateEvent(t, input))

	group.Admin.CreateEvents(t, group, input)

	require.Empty(t, listEvents(t, group.Admin, group))
}
